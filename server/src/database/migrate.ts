import path from 'node:path';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type { ServerContext } from '../context';
import { createJobLogger } from '../jobs/job-logger';
import { SERVER_DIRECTORY } from '../server-directory';
import { runWithAdvisoryLock } from './connection';

/** Applies pending migrations. An advisory lock lets several API processes start at once. */
export function migrateDatabase({ database, logger }: Omit<ServerContext, 'getNowMs'>): Promise<void> {
  return runWithAdvisoryLock(database, 'migrations', async (connection) => {
    await migrate(connection, { migrationsFolder: path.join(SERVER_DIRECTORY, 'migrations') });
    await runMigrations({ pgPool: database.$client, logger: createJobLogger(logger) });
  });
}
