import { expoSqliteDriver } from './expo-sqlite-driver';
import { createSqliteStorage, type SqliteStorage } from './sql-connection';

export const deviceSqliteStorage: SqliteStorage = createSqliteStorage(expoSqliteDriver);
