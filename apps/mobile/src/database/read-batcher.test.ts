import { expect, it, vi } from 'vitest';
import { createNodeSqliteStorage } from '../../../../test/support/node-sqlite-storage';
import { createReadBatcher } from './read-batcher';

async function openBatcher() {
  const connection = vi.fn(await createNodeSqliteStorage().openConnection('test'));
  return { connection, ...createReadBatcher(connection) };
}

it('runs waiting reads in one batch and rejects only the one that fails', async () => {
  const { connection, executeRead } = await openBatcher();
  const reads = ['select 1', 'select * from absent_table', 'select 3'].map((sql) => executeRead(sql, []));

  expect(await Promise.allSettled(reads)).toMatchObject([{ value: [[1]] }, { status: 'rejected' }, { value: [[3]] }]);
  expect(connection).toHaveBeenCalledTimes(1);
  expect(await executeRead('select 4', [])).toEqual([[4]]);
});

it('keeps reads in request order around a write', async () => {
  const { executeRead, runExclusive } = await openBatcher();
  await runExclusive((execute) => execute('create table items (id)'));
  const countItems = () => executeRead('select count(*) from items', []);
  const insertItem = () => runExclusive((execute) => execute('insert into items values (1)'));

  expect(await Promise.all([countItems(), insertItem(), countItems()])).toEqual([[[0]], [], [[1]]]);
});
