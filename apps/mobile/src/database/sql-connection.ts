import { Mutex } from 'async-mutex';

export type SqlValue = string | number | null;

/** Runs one statement and returns its rows as arrays. Without `parameters`, `sql` is a script that returns none. */
export type SqlExecutor = (sql: string, parameters?: SqlValue[]) => Promise<SqlValue[][]>;

/**
 * Gives `work` exclusive use of the database. All access is serialized, because expo-sqlite shares one
 * connection between queries and transactions. On web `work` runs again if the hosting tab closes meanwhile.
 */
export type SqlConnection = <Result>(work: (execute: SqlExecutor) => Promise<Result>) => Promise<Result>;

export interface SqliteStorage {
  openConnection(databaseName: string): Promise<SqlConnection>;
  deleteDatabase(databaseName: string): Promise<void>;
}

/** The SQLite engine, with no serialization of its own. */
export interface SqliteDriver {
  openDatabase(databaseName: string): Promise<{ execute: SqlExecutor; close(): Promise<void> }>;
  deleteDatabase(databaseName: string): Promise<void>;
}

/** Opening this database starts the engine without creating a file. */
export const IN_MEMORY_DATABASE_NAME = ':memory:';

export function getDatabaseName(userId: string): string {
  return `libreta-${userId}.db`;
}

/** Opens each database once and queues all access to it, for a process that is the files' only user. */
export function createSqliteStorage(driver: SqliteDriver): SqliteStorage {
  const mutex = new Mutex();
  const openDatabases = new Map<string, Awaited<ReturnType<SqliteDriver['openDatabase']>>>();
  return {
    openConnection: (databaseName) =>
      mutex.runExclusive(async (): Promise<SqlConnection> => {
        const database = openDatabases.get(databaseName) ?? (await driver.openDatabase(databaseName));
        openDatabases.set(databaseName, database);
        return (work) => mutex.runExclusive(() => work(database.execute));
      }),
    deleteDatabase: (databaseName) =>
      mutex.runExclusive(async () => {
        await openDatabases.get(databaseName)?.close();
        openDatabases.delete(databaseName);
        await driver.deleteDatabase(databaseName);
      }),
  };
}
