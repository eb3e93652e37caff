import path from 'node:path';
import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type { ServerContext } from '../context';
import { createJobLogger } from '../jobs/job-logger';
import { SERVER_DIRECTORY } from '../server-directory';
import { runOnConnection } from './connection';

const MIGRATION_LOCK = sql`hashtext('libreta_migrations')`;

/** Applies pending migrations. An advisory lock lets several API processes start at once. */
export function migrateDatabase({ database, logger }: Omit<ServerContext, 'getNowMs'>): Promise<void> {
  return runOnConnection(database, async (connection) => {
    await connection.execute(sql`select pg_advisory_lock(${MIGRATION_LOCK})`);
    try {
      await migrate(connection, { migrationsFolder: path.join(SERVER_DIRECTORY, 'migrations') });
      await runMigrations({ pgPool: database.$client, logger: createJobLogger(logger) });
    } finally {
      await connection.execute(sql`select pg_advisory_unlock(${MIGRATION_LOCK})`);
    }
  });
}
