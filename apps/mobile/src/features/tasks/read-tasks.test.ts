import { expect, it } from 'vitest';
import { createNodeSqliteStorage } from '../../../../../test/support/node-sqlite-storage';
import { buildTask } from '../../../../../test/support/records';
import { openLocalDatabase } from '../../database';
import { writeRecords } from '../../sync';
import { listCompletedTasks, listDayTasks, listDueTasks, listTasksByDate } from './read-tasks';

const DATE = '2027-03-15';
const MARCH = { startDate: '2027-03-01', endDate: '2027-03-31' };

/** Returns a reader over `taskFields`, and the query plan of each later select on the tasks table. */
async function createReader(taskFields) {
  const connection = await createNodeSqliteStorage().openConnection('test.db');
  const queryPlans = [];
  const explainSelects = (execute) => async (sql, parameters) => {
    if (sql.startsWith('select')) queryPlans.push((await execute(`explain query plan ${sql}`, parameters)).join(' '));
    return execute(sql, parameters);
  };
  const database = await openLocalDatabase((work) => connection((execute) => work(explainSelects(execute))), 'test.db');
  await writeRecords({ database, getDeviceNowMs: () => Date.parse(DATE) }, (writer) =>
    writer.saveRecords('tasks', taskFields.map(buildTask)),
  );
  queryPlans.length = 0;
  return { reader: database.reader, queryPlans };
}

const listTitles = (tasks) => tasks.map(({ title }) => title);

it('lists overdue, open and completed tasks, each by priority and then time', async () => {
  const expectedTasks = [
    { title: 'Overdue high', date: '2027-03-14', priority: 3 },
    { title: 'Overdue low', date: '2027-03-01', priority: 1 },
    { title: 'High', priority: 3 },
    { title: 'Morning', time: '08:00' },
    { title: 'Evening', time: '20:00' },
    { title: 'Untimed' },
    { title: 'Low', priority: 1, time: '06:00' },
    { title: 'Completed', priority: 3, status: 'done' },
    {
      title: 'Completed late',
      date: '2027-03-01',
      status: 'done',
      completedAt: `${DATE}T12:00:00.000Z`,
      closedDate: DATE,
    },
  ];
  const unlistedTasks = [{ deleted: true }, { date: '2027-03-16' }, { date: '2027-03-14', status: 'done' }];
  const { reader } = await createReader([...expectedTasks.toReversed(), ...unlistedTasks]);
  const titles = listTitles(expectedTasks);

  expect(listTitles(await listDayTasks(reader, { date: DATE, today: DATE, includesOverdue: true }, 20))).toEqual(
    titles,
  );
  expect(listTitles(await listDayTasks(reader, { date: DATE, today: DATE, includesOverdue: false }, 20))).toEqual(
    titles.slice(2, -1),
  );
  expect(listTitles(await listDueTasks(reader, DATE, 20))).toEqual(titles.slice(0, -2));
  expect(listTitles(await listDueTasks(reader, DATE, 3))).toEqual(titles.slice(0, 3));
});

it('pages through completed tasks newest first, with equal and absent completion times', async () => {
  const completionTimes = [null, ...['02', '03', '02', '01'].map((day) => `2027-03-${day}T12:00:00.000Z`)];
  const { reader } = await createReader(
    completionTimes.map((completedAt, index) => ({ title: `${index}`, status: 'done', completedAt })),
  );
  const pages = await Promise.all([0, 2, 4].map((offset) => listCompletedTasks(reader, 2, offset)));
  expect(listTitles(pages.flat())).toEqual(['2', '3', '1', '4', '0']);
});

it('lists the tasks of each day of a month, open first and then by priority', async () => {
  const date = MARCH.endDate;
  const expectedTasks = [
    { date, title: 'High', priority: 3 },
    { date, title: 'Medium' },
    { date, title: 'Completed', status: 'done', priority: 3 },
  ];
  const { reader } = await createReader([...expectedTasks.toReversed(), { date: '2027-04-01' }, { deleted: true }]);
  expect(Object.entries(await listTasksByDate(reader, MARCH, DATE))).toMatchObject([[date, expectedTasks]]);
});

it('projects a repeating task onto its dates after today', async () => {
  const { reader } = await createReader([{ repeat: 'weekly', date: '2027-03-01' }]);
  expect(Object.keys(await listTasksByDate(reader, MARCH, DATE))).toEqual(['2027-03-01', '2027-03-22', '2027-03-29']);
  expect(await listDayTasks(reader, { date: '2027-03-29', today: DATE }, 20)).toMatchObject([{ isProjected: true }]);
});

it('projects a series once when a reopened occurrence has an edited successor', async () => {
  const task = buildTask({ repeat: 'weekly' });
  const { reader } = await createReader([task, { repeat: 'weekly', date: '2027-03-22', previousTaskId: task.id }]);
  const dates = Object.values(await listTasksByDate(reader, MARCH, DATE))
    .flat()
    .map(({ date }) => date);
  expect(dates).toEqual([DATE, '2027-03-22', '2027-03-29']);
});

it('reads each view from an index range and never sorts all overdue or completed tasks', async () => {
  const { reader, queryPlans } = await createReader([]);
  await listDayTasks(reader, { date: DATE, today: DATE, includesOverdue: true }, 20);
  await listCompletedTasks(reader, 20, 0);
  expect(queryPlans.filter((plan) => !plan.includes('date=?')).join()).not.toContain('TEMP B-TREE FOR ORDER BY');
  await listTasksByDate(reader, MARCH, DATE);
  const expectedTexts = [
    'priority=? AND date<?',
    'date=?',
    'date=?',
    'completed_at>?',
    'tasks_status_completion',
    'tasks_open_series',
    'date>? AND date<?',
  ];
  expect(queryPlans).toEqual(expectedTexts.map((text) => expect.stringContaining(text)));
  expect(queryPlans.join()).not.toContain('SCAN');
});
