import { randomBytes } from 'node:crypto';
import { getDatabaseUrl, runStatement } from '@libreta/server/database/local-postgres';

export async function createTemporaryDatabase() {
  const name = `libreta_test_${randomBytes(6).toString('hex')}`;
  await runStatement(`create database ${name} template template0 encoding 'UTF8'`);
  return { databaseUrl: getDatabaseUrl(name), dropDatabase: () => runStatement(`drop database ${name} with (force)`) };
}
