import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { SqliteDriver, SqlValue } from './sql-connection';

export const expoSqliteDriver: SqliteDriver = {
  deleteDatabase: (databaseName) => deleteDatabaseAsync(databaseName),

  async openDatabase(databaseName) {
    const database = await openDatabaseAsync(databaseName);
    // Temporary files stay in memory because the web build has a fixed pool of six files.
    await database.execAsync('pragma temp_store = memory; pragma cache_size = -24000');
    return {
      close: () => database.closeAsync(),
      async execute(sql, parameters) {
        if (!parameters) return database.execAsync(sql).then(() => []);
        const statement = await database.prepareAsync(sql);
        try {
          const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
          return await result.getAllAsync();
        } finally {
          await statement.finalizeAsync();
        }
      },
    };
  },
};
