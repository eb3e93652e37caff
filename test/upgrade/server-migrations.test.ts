import { randomUUID } from 'node:crypto';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { openDatabase } from '@libreta/server/database/connection';
import { migrateDatabase } from '@libreta/server/database/migrate';
import { createLogger } from '@libreta/server/logger';
import { SERVER_DIRECTORY } from '@libreta/server/server-directory';
import { selectRecords } from '@libreta/server/sync/entity-tables';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase } from '../support/temporary-database';

async function applyFirstMigration(database) {
  const migrationsFolder = mkdtempSync(path.join(tmpdir(), 'libreta-migrations-'));
  cpSync(path.join(SERVER_DIRECTORY, 'migrations'), migrationsFolder, { recursive: true });
  const journalPath = path.join(migrationsFolder, 'meta/_journal.json');
  const journal = JSON.parse(readFileSync(journalPath, 'utf8'));
  writeFileSync(journalPath, JSON.stringify({ ...journal, entries: journal.entries.slice(0, 1) }));
  await migrate(database, { migrationsFolder });
  rmSync(migrationsFolder, { recursive: true });
}

it('keeps the records of the first schema when two processes migrate it at once', async () => {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  const logger = createLogger('error');
  const database = openDatabase(databaseUrl, logger);
  onTestFinished(() => database.$client.end().then(dropDatabase));
  await applyFirstMigration(database);
  const userId = randomUUID();
  await database.$client.query(`
    insert into users values ('${userId}', 'subject', 'Ana', now(), 2);
    insert into preferences values ('${userId}', '${userId}', now(), 1, 200, false, 'USD', 'dark', 'es', 'UTC', false);
    insert into movements values
      ('${userId}', '${randomUUID()}', now(), 2, 300, false, 'expense', 99999999999, 'ARS', null, '2026-05-01', 'Puré', null, null, now());
  `);

  await Promise.all([migrateDatabase({ database, logger }), migrateDatabase({ database, logger })]);
  expect(await selectRecords(database, userId, 'preferences')).toMatchObject([{ theme: 'dark', ownUsdArs: null }]);
  expect(await selectRecords(database, userId, 'movements')).toMatchObject([
    { amountMinor: 99_999_999_999, date: '2026-05-01', note: 'Puré', counterAmountMinor: null },
  ]);
});
