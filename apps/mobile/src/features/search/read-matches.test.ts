import { expect, it } from 'vitest';
import { createNodeSqliteStorage } from '../../../../../test/support/node-sqlite-storage';
import { buildDebt, buildTask } from '../../../../../test/support/records';
import { openLocalDatabase } from '../../database';
import { writeRecords } from '../../sync';
import { listMatchingDebts, listMatchingTasks, PAGE_SIZE } from './read-matches';

async function createReader(entity, records) {
  const database = await openLocalDatabase(await createNodeSqliteStorage().openConnection('test.db'), 'test.db');
  const replica = { database, getDeviceNowMs: () => Date.parse('2027-03-15') };
  await writeRecords(replica, (writer) => writer.saveRecords(entity, records));
  return database.reader;
}

it('matches debts by name, note and amount, open ones first', async () => {
  const reader = await createReader('debts', [
    buildDebt({ counterpart: 'Ramón', status: 'paid', paidAt: '2027-03-01T12:00:00.000Z' }),
    buildDebt({ counterpart: 'Carla', note: 'Regalo de Ramon', amountMinor: 150_000 }),
    buildDebt({ counterpart: 'Ramona', deleted: true }),
  ]);
  const listNames = async (text) => (await listMatchingDebts(reader, text, 0)).map((debt) => debt.counterpart);
  expect(await listNames('RAMON')).toEqual(['Carla', 'Ramón']);
  expect(await listNames('ramón 1.500')).toEqual(['Carla']);
  expect(await listNames('$ 1.500')).toEqual(['Carla']);
  expect(await listNames('%')).toEqual([]);
});

it('lists open tasks earliest first, then completed tasks latest first', async () => {
  const expectedTasks = [
    { title: 'Puré', date: '2027-03-01' },
    { title: 'Dinner', notes: 'con pure', date: '2027-04-01' },
    { title: 'Puré', date: '2027-02-01', status: 'done' },
    { title: 'Puré', date: '2027-01-01', status: 'done' },
  ];
  const otherTasks = [{ title: 'Rent' }, { title: 'Puré', deleted: true }];
  const reader = await createReader('tasks', [...otherTasks, ...expectedTasks].reverse().map(buildTask));
  expect(await listMatchingTasks(reader, 'pure', 0)).toMatchObject(expectedTasks);
});

it('pages through tasks of one date without a gap or a duplicate', async () => {
  const tasks = Array.from({ length: PAGE_SIZE + 5 }, () => buildTask());
  const reader = await createReader('tasks', tasks);
  const pages = await Promise.all([0, PAGE_SIZE].map((offset) => listMatchingTasks(reader, 'plants', offset)));
  const listSortedIds = (records) => records.map(({ id }) => id).sort();
  expect(listSortedIds(pages.flat())).toEqual(listSortedIds(tasks));
});
