import { setTimeout as sleep } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { createNodeSqliteDriver } from '../../../../../test/support/node-sqlite-storage';
import { createHost } from './host';
import { HOST_CHANGED } from './host-protocol';

function startLease(host, leaseId) {
  let statementCount = 0;
  return (sql) =>
    host({ kind: 'execute', databaseName: 'a', sql, parameters: [], leaseId, isLeaseStart: statementCount++ === 0 });
}

it('rolls back the transaction of a closed tab and refuses its late statements', async () => {
  const host = createHost(createNodeSqliteDriver());
  const executeInClosedTab = startLease(host, 'closed tab');
  for (const sql of ['create table items (id)', 'begin', 'insert into items values (1)']) await executeInClosedTab(sql);

  expect(await startLease(host, 'open tab')('select count(*) from items')).toEqual([[0]]);
  await expect(executeInClosedTab('insert into items values (2)')).rejects.toThrow(HOST_CHANGED);
});

it('starts a lease only after the running statement of the previous one has ended', async () => {
  const { execute } = await createNodeSqliteDriver().openDatabase('a');
  const executeWithDelay = (sql, parameters) => execute(sql, parameters).finally(() => sleep(5));
  const host = createHost({ openDatabase: async () => ({ execute: executeWithDelay }) });

  const statements = [startLease(host, 'closed tab')('begin'), startLease(host, 'open tab')('begin')];
  await expect(Promise.all(statements)).resolves.toEqual([[], []]);
});
