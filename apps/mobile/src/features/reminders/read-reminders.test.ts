import { addDaysToDate, DEFAULT_TIME_ZONE } from '@libreta/domain';
import { expect, it } from 'vitest';
import { createNodeSqliteStorage } from '../../../../../test/support/node-sqlite-storage';
import { buildDebt, buildTask } from '../../../../../test/support/records';
import { openLocalDatabase } from '../../database';
import { writeRecords } from '../../sync';
import { listReminders } from './read-reminders';

const NOW_MS = Date.parse('2027-03-15T22:00-03:00');

async function listTriggerTimes(tasks, debts = []) {
  const database = await openLocalDatabase(await createNodeSqliteStorage().openConnection('test.db'), 'test.db');
  await writeRecords({ database, getDeviceNowMs: () => NOW_MS }, async (writer) => {
    await writer.saveRecords('tasks', tasks.map(buildTask));
    await writer.saveRecords('debts', debts.map(buildDebt));
  });
  return (await listReminders(database.reader, NOW_MS, DEFAULT_TIME_ZONE)).map(({ triggerEpochMs }) => triggerEpochMs);
}

it('lists open timed tasks and open debts in order, from an hour ago', async () => {
  const triggerTimes = await listTriggerTimes(
    [
      { date: '2027-03-16', time: '10:00' },
      { time: '22:30' },
      { time: '21:30' },
      { time: '20:00' },
      { time: '23:00', status: 'done' },
      { time: '23:00', deleted: true },
      { date: '2027-03-16' },
    ],
    [
      { dueDate: '2027-03-16' },
      { dueDate: '2027-03-15' },
      { dueDate: '2027-03-17', status: 'paid' },
      { dueDate: '2027-03-17', deleted: true },
      { dueDate: null },
    ],
  );
  const expectedTimes = ['15T21:30', '15T22:30', '16T09:00', '16T10:00'];
  expect(triggerTimes).toEqual(expectedTimes.map((time) => Date.parse(`2027-03-${time}-03:00`)));
});

it('lists the next week of a repeating task whose stored occurrence is overdue', async () => {
  const triggerTimes = await listTriggerTimes([
    { date: '2027-03-10', time: '08:00', repeat: 'daily' },
    { date: '2027-03-10', repeat: 'daily' },
  ]);
  expect(triggerTimes).toEqual([16, 17, 18, 19, 20, 21, 22].map((day) => Date.parse(`2027-03-${day}T08:00-03:00`)));
});

it('keeps the 64 earliest however many have already passed today', async () => {
  const futureTasks = Array.from({ length: 70 }, (_, index) => ({
    date: addDaysToDate('2027-03-16', index),
    time: '08:00',
  }));
  expect(await listTriggerTimes([...Array(70).fill({ time: '08:00' }), ...futureTasks.toReversed()])).toEqual(
    futureTasks.slice(0, 64).map(({ date }) => Date.parse(`${date}T08:00-03:00`)),
  );
});
