import { expect, it } from 'vitest';
import { createNodeSqliteStorage } from '../../../../test/support/node-sqlite-storage';
import { movementTotals, openLocalDatabase, outbox, selectRecords } from '.';
import migrations from './migrations.generated.json';

/** The first two migrations create the first complete schema. */
const FIRST_VERSION = 2;
const FIRST_VERSION_ROWS = [
  `insert into movements values ('m', 'u', 0, 'expense', 99999999999, 'ARS', 'c', '2026-05-01', 'Puré', null, null, 't', 'pure')`,
  `insert into recurring_rules values ('r', 'u', 0, '{"amountMinor":5}', '[]', 'monthly', '2026-01-31', null, null)`,
  `insert into preferences values ('p', 'u', 0, 'USD', 'dark', 'es', 'UTC', 0)`,
  `insert into outbox values ('movements', 'm', 'u', null, null, null)`,
];

async function createDatabaseAtVersion(version) {
  const connection = await createNodeSqliteStorage().openConnection('test.db');
  const statements = [migrations.slice(0, FIRST_VERSION), FIRST_VERSION_ROWS, migrations.slice(FIRST_VERSION, version)];
  for (const statement of [...statements.flat(2), `pragma user_version = ${version}`]) {
    await connection((execute) => execute(statement));
  }
  return connection;
}

const earlierVersions = [...migrations.keys()].slice(FIRST_VERSION);

it.each(earlierVersions)('opens a database of version %i with its records, totals and outbox', async (version) => {
  const { reader } = await openLocalDatabase(await createDatabaseAtVersion(version), 'test.db');
  expect(await selectRecords(reader, 'movements')).toMatchObject([{ note: 'Puré', counterAmountMinor: null }]);
  expect(await selectRecords(reader, 'recurringRules')).toMatchObject([
    { template: { amountMinor: 5 }, installmentCount: null },
  ]);
  expect(await selectRecords(reader, 'preferences')).toMatchObject([{ theme: 'dark', ownUsdArs: null }]);
  expect(await reader.select().from(movementTotals)).toMatchObject([
    { amountMinor: 99_999_999_999, counterAmountMinor: 0 },
  ]);
  expect(await reader.select().from(outbox)).toMatchObject([{ recordId: 'm' }]);
});

it('refuses a database that a newer app wrote', async () => {
  const connection = await createDatabaseAtVersion(migrations.length + 1);
  await expect(openLocalDatabase(connection, 'test.db')).rejects.toMatchObject({ code: 'app_outdated' });
});
