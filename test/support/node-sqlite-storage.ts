import { createSqliteStorage } from '@libreta/mobile/src/database/sql-connection';
import Database from 'better-sqlite3';

/** Real SQLite, in memory unless `getFilePath` names a file for each database. */
export function createNodeSqliteDriver(getFilePath = (_databaseName) => ':memory:') {
  return {
    deleteDatabase: async () => undefined,
    async openDatabase(databaseName) {
      const database = new Database(getFilePath(databaseName));
      return {
        close: async () => void database.close(),
        async execute(sql, parameters) {
          if (!parameters) return database.exec(sql) && [];
          // better-sqlite3 binds every number as a float; expo-sqlite binds whole numbers as integers.
          const values = parameters.map((value) => (Number.isInteger(value) ? BigInt(value) : value));
          const statement = database.prepare(sql);
          if (statement.reader) return statement.raw().all(values);
          statement.run(values);
          return [];
        },
      };
    },
  };
}

export function createNodeSqliteStorage(getFilePath) {
  return createSqliteStorage(createNodeSqliteDriver(getFilePath));
}
