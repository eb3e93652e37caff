import { userInfo } from 'node:os';
import pg from 'pg';

const MISSING_DATABASE_CODE = '3D000';

/** Returns `DATABASE_URL` or the local default, with `databaseName` in place of its database when given. */
export function getDatabaseUrl(databaseName?: string): string {
  const userName = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  const url = new URL(process.env.DATABASE_URL || `postgres://${userName}@localhost:5432/libreta_dev`);
  if (databaseName) url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs `statement` on a connection of its own; by default in the maintenance database. */
export async function runStatement(statement: string, databaseUrl = getDatabaseUrl('postgres')): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    const advice = 'Start it, or set DATABASE_URL=postgres://user:password@host:5432/libreta_dev';
    throw new Error(
      `Cannot use PostgreSQL at ${client.host}:${client.port} (${cause.message || cause.code}). ${advice}`,
      { cause },
    );
  });
  await client.query(statement).finally(() => client.end());
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  await runStatement('select 1', databaseUrl).catch((error: Error) => {
    if ((error.cause as pg.DatabaseError | undefined)?.code !== MISSING_DATABASE_CODE) throw error;
    return runStatement(
      `create database ${pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)))}`,
    );
  });
}
