import { randomUUID } from 'node:crypto';
import {
  addDaysToDate,
  createTaskDraft,
  DEFAULT_TIME_ZONE,
  getDateInTimeZone,
  toSeriesDraft,
  toTaskDraft,
} from '@libreta/domain';
import { expect, it } from 'vitest';
import { createTestDevice } from '../../../../../test/support/test-device';
import { createTestServer } from '../../../../../test/support/test-server';
import {
  completeTask,
  deleteTask,
  moveOverdueTasksToToday,
  moveTasks,
  moveTaskToTomorrow,
  reopenTask,
  restoreTasks,
  saveTask,
  saveTaskSeries,
} from './mutations';

const testServer = await createTestServer();
const getDate = (dayOffset) => addDaysToDate(getDateInTimeZone(testServer.clock.nowMs, DEFAULT_TIME_ZONE), dayOffset);

async function createTaskDevice(user) {
  const device = await createTestDevice(testServer, user);
  return {
    ...device,
    runMutation: (mutation, ...parameters) => device.writeRecords((writer) => mutation(writer, ...parameters)),
    listOpenTasks: async () => (await device.listLiveRecords('tasks')).filter(({ status }) => status === 'open'),
  };
}

async function createSeries(fields) {
  const user = await testServer.signIn();
  const device = await createTaskDevice(user);
  const id = randomUUID();
  const draft = { ...createTaskDraft(getDate(0)), title: 'Water', repeat: 'weekly', ...fields };
  await device.runMutation(saveTask, id, draft);
  return { user, device, id, draft };
}

it('does not pass an edit of one occurrence to the next', async () => {
  const { device, id, draft } = await createSeries();
  await device.runMutation(saveTask, id, { ...draft, title: 'Prune', priority: 3, time: '10:00', date: getDate(2) });
  expect(await device.runMutation(completeTask, id)).toBe(getDate(7));
  expect(await device.listOpenTasks()).toMatchObject([{ ...draft, date: getDate(7) }]);
});

it('does not repeat the date of an occurrence that was moved earlier', async () => {
  const { device, id } = await createSeries({ date: getDate(3) });
  await device.runMutation(moveTasks, [{ id, date: getDate(0) }]);
  expect(await device.runMutation(completeTask, id)).toBe(getDate(10));
});

it('moves an overdue task to the day after today', async () => {
  const { device, id } = await createSeries({ date: getDate(-3) });
  await device.runMutation(moveTaskToTomorrow, id);
  expect(await device.listOpenTasks()).toMatchObject([{ date: getDate(1) }]);
  expect(await device.runMutation(completeTask, id)).toBe(getDate(4));
});

it('moves only open overdue tasks to today, keeps their schedules and undoes it', async () => {
  const { device, id, draft } = await createSeries({ date: getDate(-3) });
  const [completedId, futureId] = [randomUUID(), randomUUID()];
  await device.runMutation(saveTask, completedId, { ...draft, repeat: 'none', date: getDate(-1) });
  await device.runMutation(completeTask, completedId);
  await device.runMutation(saveTask, futureId, { ...draft, date: getDate(2) });
  const listDates = async () => (await device.listLiveRecords('tasks')).map(({ date }) => date).sort();

  const previousDates = await device.runMutation(moveOverdueTasksToToday);
  expect(await listDates()).toEqual([-1, 0, 2].map(getDate));
  await device.runMutation(moveTasks, previousDates);
  expect(await listDates()).toEqual([-3, -1, 2].map(getDate));
  await device.runMutation(moveOverdueTasksToToday);
  expect(await device.runMutation(completeTask, id)).toBe(getDate(4));
});

it('keeps the anchor day when the series is edited in a shorter month', async () => {
  const { device, id } = await createSeries({ repeat: 'monthly', date: '2030-01-31' });
  await device.runMutation(completeTask, id);
  const [february] = await device.listOpenTasks();
  await device.runMutation(saveTask, february.id, { ...toTaskDraft(february), title: 'Rent' }, 'series');
  await device.runMutation(completeTask, february.id);
  expect(await device.listOpenTasks()).toMatchObject([{ title: 'Rent', date: '2030-03-31' }]);
});

it.each([
  ['series', { date: getDate(2) }, getDate(9)],
  ['occurrence', { repeat: 'daily' }, getDate(1)],
  ['occurrence', { repeat: 'none' }, null],
])('reschedules after a save with scope %s of %j', async (scope, changedFields, expectedDate) => {
  const { device, id, draft } = await createSeries();
  await device.runMutation(saveTask, id, { ...draft, ...changedFields }, scope);
  expect(await device.runMutation(completeTask, id)).toBe(expectedDate);
});

it.each([
  [{ time: '10:00' }, getDate(2), getDate(7)],
  [{ date: getDate(1) }, getDate(1), getDate(8)],
  [{ repeat: 'daily' }, getDate(2), getDate(3)],
])('changes %j in a series, and keeps the edits of its open task out of the next', async (fields, date, nextDate) => {
  const { device, id, draft } = await createSeries();
  await device.runMutation(saveTask, id, { ...draft, notes: 'Only once', date: getDate(2) });
  await device.runMutation(saveTaskSeries, id, { ...toSeriesDraft((await device.listOpenTasks())[0]), ...fields });
  expect(await device.listOpenTasks()).toMatchObject([{ ...fields, notes: 'Only once', date }]);
  await device.runMutation(completeTask, id);
  expect(await device.listOpenTasks()).toMatchObject([{ ...fields, notes: '', date: nextDate }]);
});

it('removes an untouched successor on reopening and keeps an edited one', async () => {
  const { device, id } = await createSeries();
  await device.runMutation(completeTask, id);
  await device.runMutation(reopenTask, id);
  expect(await device.listOpenTasks()).toMatchObject([{ id, completedAt: null }]);

  await device.runMutation(completeTask, id);
  await device.runMutation(moveTasks, [{ ...(await device.listOpenTasks())[0], date: getDate(8) }]);
  await device.runMutation(reopenTask, id);
  expect(await device.runMutation(completeTask, id)).toBe(getDate(8));
  expect(await device.listOpenTasks()).toHaveLength(1);
});

it.each([
  ['occurrence', [{ date: getDate(7) }]],
  ['series', []],
])('deletes with scope %s and undoes it', async (scope, expectedTasks) => {
  const { device, id } = await createSeries();
  const [{ updatedAt, ...originalTask }] = await device.listOpenTasks();
  const deletedIds = await device.runMutation(deleteTask, id, scope);
  await device.runSync();
  expect(await device.listOpenTasks()).toMatchObject(expectedTasks);
  await device.runMutation(restoreTasks, deletedIds);
  await device.runSync();
  expect(await device.listOpenTasks()).toMatchObject([originalTask]);
});

it('stops the whole series from a reopened earlier occurrence and keeps completed ones', async () => {
  const { device, id } = await createSeries();
  await device.runMutation(completeTask, id);
  await device.runMutation(completeTask, (await device.listOpenTasks())[0].id);
  await device.runMutation(reopenTask, id);
  await device.runMutation(deleteTask, id, 'series');
  expect(await device.listLiveRecords('tasks')).toMatchObject([{ status: 'done', date: getDate(7) }]);
});

it('keeps the completion and the successor when a completed task is edited, deleted and restored', async () => {
  const { device, id, draft } = await createSeries();
  await device.runMutation(completeTask, id);
  await device.runMutation(saveTask, id, { ...draft, notes: 'Used rainwater' });
  await device.runMutation(deleteTask, id, 'occurrence');
  expect(await device.listLiveRecords('tasks')).toMatchObject([{ date: getDate(7), notes: '' }]);
  await device.runMutation(restoreTasks, [id]);
  expect(await device.listLiveRecords('tasks')).toMatchObject([
    { id, status: 'done', completedAt: expect.any(String) },
    { date: getDate(7) },
  ]);
});

it('makes one successor when two devices complete the same task offline', async () => {
  const { user, device, id } = await createSeries();
  const devices = [device, await createTaskDevice(user)];
  for (const { runSync } of devices) await runSync();
  for (const { runMutation } of devices) await runMutation(completeTask, id);
  for (const { runSync } of [...devices, ...devices]) await runSync();
  for (const { listOpenTasks } of devices) expect(await listOpenTasks()).toMatchObject([{ date: getDate(7) }]);
  expect(await user.pullRecords('tasks')).toHaveLength(2);
});
