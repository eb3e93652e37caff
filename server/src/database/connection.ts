import { sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase, PgTransactionConfig } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

const MAX_CONNECTION_COUNT = 10;
const CONNECTION_TIMEOUT_MS = 30_000;
const KEEP_ALIVE_DELAY_MS = 30_000;

/** Frees the row locks of a process that froze or lost its network inside a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

/** Runs queries, on the pool or inside a transaction. Transactions start through `runTransaction`. */
export type QueryRunner = Omit<PgDatabase<NodePgQueryResultHKT>, 'transaction'>;
export type Database = QueryRunner & { $client: pg.Pool };

export function openDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  });
  // Without both listeners a dropped connection, idle or in use, is an uncaught exception.
  const logConnectionError = (error: Error): void => logger.warn({ err: error }, 'Database connection failed');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return drizzle(pool, { casing: 'snake_case' });
}

/** Each Drizzle instance converts every column name once, so one is kept for the life of its client. */
const connectionsByClient = new WeakMap<pg.PoolClient, NodePgDatabase>();

/** Runs `work` on one connection of the pool. */
async function runOnConnection<Result>(
  database: Database,
  work: (connection: NodePgDatabase) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect().catch((cause: unknown) => {
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(`Cannot connect to PostgreSQL at DATABASE_URL: ${message || code}`, { cause });
  });
  try {
    const connection = connectionsByClient.get(client) ?? drizzle(client, { casing: 'snake_case' });
    connectionsByClient.set(client, connection);
    return await work(connection);
  } finally {
    client.release();
  }
}

/** Runs `work` on one connection that holds the advisory lock `lockName`, waiting for any other holder. */
export function runWithAdvisoryLock<Result>(
  database: Database,
  lockName: string,
  work: (connection: NodePgDatabase) => Promise<Result>,
): Promise<Result> {
  return runOnConnection(database, async (connection) => {
    await connection.execute(sql`select pg_advisory_lock(hashtextextended(${lockName}, 0))`);
    try {
      return await work(connection);
    } finally {
      await connection.execute(sql`select pg_advisory_unlock(hashtextextended(${lockName}, 0))`);
    }
  });
}

/** Checks the connection out itself, so that it returns to the pool even when BEGIN fails. */
export function runTransaction<Result>(
  database: Database,
  work: (transaction: QueryRunner) => Promise<Result>,
  config?: PgTransactionConfig,
): Promise<Result> {
  return runOnConnection(database, (connection) => connection.transaction(work, config));
}

/** Runs the queries of `work` against one snapshot. */
export function readSnapshot<Result>(
  database: Database,
  work: (snapshot: QueryRunner) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, work, { isolationLevel: 'repeatable read', accessMode: 'read only' });
}
