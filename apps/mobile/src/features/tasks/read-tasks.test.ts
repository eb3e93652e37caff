import { expect, it } from 'vitest';
import { createNodeSqliteStorage } from '../../../../../test/support/node-sqlite-storage';
import { buildTask } from '../../../../../test/support/records';
import { openLocalDatabase } from '../../database';
import { writeRecords } from '../../sync';
import { listCompletedTasks, listDayTasks, listDueTasks, summarizeDays } from './read-tasks';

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
  ];
  const unlistedTasks = [{ deleted: true }, { date: '2027-03-16' }, { date: '2027-03-14', status: 'done' }];
  const { reader } = await createReader([...expectedTasks.toReversed(), ...unlistedTasks]);
  const titles = listTitles(expectedTasks);

  expect(listTitles(await listDayTasks(reader, { date: DATE, includesOverdue: true }, 20))).toEqual(titles);
  expect(listTitles(await listDayTasks(reader, { date: DATE, includesOverdue: false }, 20))).toEqual(titles.slice(2));
  expect(listTitles(await listDueTasks(reader, DATE, 20))).toEqual(titles.slice(0, -1));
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

it('summarizes each day of a month with one marker per status and color', async () => {
  const [red, blue] = ['#B3432E', '#2557D6'];
  const date = MARCH.endDate;
  const { reader } = await createReader([
    { date, color: red, status: 'done', priority: 3 },
    { date, color: blue },
    { date, color: blue },
    { date, color: red, priority: 3 },
    { date: '2027-04-01' },
    { deleted: true },
  ]);
  expect(await summarizeDays(reader, MARCH)).toEqual({
    [date]: {
      taskCounts: { open: 3, done: 1 },
      markers: [
        { status: 'open', color: red },
        { status: 'open', color: blue },
        { status: 'done', color: red },
      ],
    },
  });
});

it('reads each view from an index range and never sorts all overdue or completed tasks', async () => {
  const { reader, queryPlans } = await createReader([]);
  await listDayTasks(reader, { date: DATE, includesOverdue: true }, 20);
  await listCompletedTasks(reader, 20, 0);
  expect(queryPlans.filter((plan) => !plan.includes('date=?')).join()).not.toContain('TEMP B-TREE FOR ORDER BY');
  await summarizeDays(reader, MARCH);
  expect(queryPlans).toEqual(
    ['priority=? AND date<?', 'date=?', 'date=?', 'tasks_status_completion', 'date>? AND date<?'].map((text) =>
      expect.stringContaining(text),
    ),
  );
});
