import { createServer } from '@libreta/server/create-server';
import { openDatabase } from '@libreta/server/database/connection';
import { migrateDatabase } from '@libreta/server/database/migrate';
import { createRunnerOptions } from '@libreta/server/jobs/job-runner';
import { createLogger } from '@libreta/server/logger';
import { runOnce } from 'graphile-worker';
import { afterAll } from 'vitest';
import { createFakeDependencies } from '../../dev/server/fake-dependencies';
import { signInApiUser } from './api-user';
import { createTemporaryDatabase } from './temporary-database';

export const TEST_START_MS = Date.parse('2027-03-15T15:00:00.000Z');

/**
 * Builds the real server in process over a new database, which is dropped after the test file.
 * Call it at the top level of the file. Tests move time through `clock.nowMs`.
 */
export async function createTestServer(overrides = {}) {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  const clock = { nowMs: TEST_START_MS };
  const logger = createLogger('error');
  const database = openDatabase(databaseUrl, logger);
  const dependencies = { ...createFakeDependencies(), database, logger, getNowMs: () => clock.nowMs, ...overrides };
  await migrateDatabase(dependencies);
  const server = await createServer(dependencies);
  afterAll(async () => {
    await server.close();
    await database.$client.end();
    await dropDatabase();
  });

  async function fetchInProcess(url, { method, headers, body } = {}) {
    const response = await server.inject({ url, method, headers, body });
    return new Response(response.body || null, { status: response.statusCode });
  }

  return {
    server,
    dependencies,
    database,
    databaseUrl,
    clock,
    fetch: fetchInProcess,
    /** Signs in a new user, or the existing user `name`. */
    signIn: (name, deviceSettings) => signInApiUser(fetchInProcess, name, deviceSettings),
    /** Runs the jobs that are due, and those that they enqueue. */
    runJobs: () => runOnce(createRunnerOptions(dependencies)),
  };
}
