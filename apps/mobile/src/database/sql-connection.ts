import { Mutex } from 'async-mutex';

export type SqlValue = string | number | null;

/** Runs one statement and returns its rows as arrays. Without `parameters`, `sql` is a script that returns none. */
export type SqlExecutor = (sql: string, parameters?: SqlValue[]) => Promise<SqlValue[][]>;

/**
 * Queues `work` and then gives it exclusive use of the database, because expo-sqlite shares one
 * connection between queries and transactions. On web `work` runs again if the hosting tab closes meanwhile.
 */
export type SqlConnection = <Result>(work: (execute: SqlExecutor) => Promise<Result>) => Promise<Result>;

export interface SqliteStorage {
  /** Rejects with `storage_unavailable` in a browser that lacks or denies an API that SQLite needs. */
  checkAvailability?(): Promise<void>;
  openConnection(databaseName: string): Promise<SqlConnection>;
  deleteDatabase(databaseName: string): Promise<void>;
}

/** The SQLite engine, with no serialization of its own. */
export interface SqliteDriver {
  openDatabase(databaseName: string): Promise<{ execute: SqlExecutor; close(): Promise<void> }>;
  deleteDatabase(databaseName: string): Promise<void>;
}

export function getDatabaseName(userId: string): string {
  return `libreta-${userId}.db`;
}

/** Returns a driver that opens each database once, and closes it before deleting it. Its calls must not overlap. */
export function cacheOpenDatabases(driver: SqliteDriver): SqliteDriver {
  const openDatabases = new Map<string, Awaited<ReturnType<SqliteDriver['openDatabase']>>>();
  return {
    async openDatabase(databaseName) {
      const database = openDatabases.get(databaseName) ?? (await driver.openDatabase(databaseName));
      openDatabases.set(databaseName, database);
      return database;
    },
    async deleteDatabase(databaseName) {
      await openDatabases.get(databaseName)?.close();
      openDatabases.delete(databaseName);
      await driver.deleteDatabase(databaseName);
    },
  };
}

/** Queues all access to the databases of `driver`, for a process that is the files' only user. */
export function createSqliteStorage(driver: SqliteDriver): SqliteStorage {
  const { openDatabase, deleteDatabase } = cacheOpenDatabases(driver);
  const mutex = new Mutex();
  return {
    async openConnection(databaseName) {
      const { execute } = await mutex.runExclusive(() => openDatabase(databaseName));
      return (work) => mutex.runExclusive(() => work(execute));
    },
    deleteDatabase: (databaseName) => mutex.runExclusive(() => deleteDatabase(databaseName)),
  };
}
