import { CodedError } from '@libreta/domain';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { drizzle, type SqliteRemoteResult } from 'drizzle-orm/sqlite-proxy';
import { createTabChannel } from '../platform/tabs';
import { applyMigrations } from './migrate';
import { createReadBatcher } from './read-batcher';
import type { SqlConnection, SqlExecutor, SqlValue } from './sql-connection';

export type Transaction = Omit<BaseSQLiteDatabase<'async', SqliteRemoteResult>, 'transaction'>;
export type Reader = Pick<Transaction, 'select' | 'selectDistinct' | 'values' | '$count'>;

export interface LocalDatabase {
  /** Runs single queries. Inside `runTransaction` use the transaction: `reader` would wait for it to end. */
  reader: Reader;
  /** Resolves after the commit. `work` can run more than once, so it must do nothing but SQL. */
  runTransaction<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Reports the tables that each committed transaction wrote, in any tab. Returns the function that unsubscribes. */
  subscribeToChanges(listener: (tableNames: string[]) => void): () => void;
}

const WRITE_STATEMENT = /^\s*(?:insert (?:or \w+ )?into|update|delete from) "(\w+)"/;

function createQueryBuilder(execute: SqlExecutor): Transaction {
  return drizzle(
    async (sql, parameters, method) => {
      const rows = await execute(sql, parameters as SqlValue[]);
      return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
    },
    undefined,
    { casing: 'snake_case' },
  );
}

async function runSqlTransaction<Result>(execute: SqlExecutor, work: () => Promise<Result>): Promise<Result> {
  try {
    await execute('begin');
    const result = await work();
    await execute('commit');
    return result;
  } catch (error) {
    // After a full disk or an I/O error SQLite has already rolled back, and this statement fails.
    await execute('rollback').catch(() => undefined);
    if (error instanceof CodedError) throw error;
    throw new CodedError('storage_failed', 'The SQLite transaction was rolled back', { cause: error });
  }
}

/** Migrates the database behind `connection` and wraps it for Drizzle. */
export async function openLocalDatabase(connection: SqlConnection, databaseName: string): Promise<LocalDatabase> {
  await connection((execute) => runSqlTransaction(execute, () => applyMigrations(execute)));
  const { executeRead, runExclusive } = createReadBatcher(connection);
  const changeChannel = createTabChannel<string[]>(`${databaseName}.changes`);

  return {
    reader: createQueryBuilder(executeRead),
    subscribeToChanges: (listener) => changeChannel.subscribe(listener),
    async runTransaction(work) {
      const writtenTables = new Set<string>();
      const result = await runExclusive((execute) => {
        const transaction = createQueryBuilder((sql, parameters) => {
          const tableName = WRITE_STATEMENT.exec(sql)?.[1];
          if (tableName) writtenTables.add(tableName);
          return execute(sql, parameters);
        });
        return runSqlTransaction(execute, () => work(transaction));
      });
      if (writtenTables.size > 0) changeChannel.publish([...writtenTables]);
      return result;
    },
  };
}
