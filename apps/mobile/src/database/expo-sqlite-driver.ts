import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import type { SqliteDriver, SqlValue } from './sql-connection';

const MAX_CACHED_STATEMENT_COUNT = 200;

/** A cached statement keeps its bound values in memory. */
const MAX_CACHED_PARAMETER_LENGTH = 10_000;

export const expoSqliteDriver: SqliteDriver = {
  deleteDatabase: (databaseName) => deleteDatabaseAsync(databaseName),

  async openDatabase(databaseName) {
    const database = await openDatabaseAsync(databaseName);
    // Temporary files stay in memory because the web build has a fixed pool of six files. Large pages, which
    // apply to a new file, mean fewer writes through the browser's file API.
    await database.execAsync('pragma page_size = 16384; pragma temp_store = memory; pragma cache_size = -24000');
    // Preparing and finalizing are each a round trip to SQLite's thread.
    const cachedStatements = new Map<string, SQLiteStatement>();
    return {
      async close() {
        for (const statement of cachedStatements.values()) await statement.finalizeAsync();
        cachedStatements.clear();
        await database.closeAsync();
      },
      async execute(sql, parameters) {
        if (!parameters) return database.execAsync(sql).then(() => []);
        const statement = cachedStatements.get(sql) ?? (await database.prepareAsync(sql));
        cachedStatements.delete(sql);
        try {
          const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
          const rows = await result.getAllAsync();
          const isSmall = parameters.every((value) => String(value).length <= MAX_CACHED_PARAMETER_LENGTH);
          // An overlapping run of the same text may have cached its own statement.
          const hasFreeEntry = !cachedStatements.has(sql) && cachedStatements.size < MAX_CACHED_STATEMENT_COUNT;
          if (isSmall && hasFreeEntry) cachedStatements.set(sql, statement);
          return rows;
        } finally {
          if (cachedStatements.get(sql) !== statement) await statement.finalizeAsync();
        }
      },
    };
  },
};
