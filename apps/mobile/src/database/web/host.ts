import { Mutex } from 'async-mutex';
import { cacheOpenDatabases, type SqlExecutor, type SqliteDriver } from '../sql-connection';
import { HOST_CHANGED, type HostRequest, type HostResult } from './host-protocol';

export type Host = (request: HostRequest) => Promise<HostResult>;

/** Serves the requests of every tab against `driver`. They start in arrival order, and only those of one lease overlap. */
export function createHost(driver: SqliteDriver): Host {
  const { openDatabase, deleteDatabase } = cacheOpenDatabases(driver);
  const mutex = new Mutex();
  const deletedNames = new Set<string>();
  const runningStatements = new Set<Promise<HostResult>>();
  let currentLeaseId: string | undefined;
  let executeInTransaction: SqlExecutor | undefined;

  /** A transaction that is still open belongs to a tab that closed before committing. */
  async function startLease(leaseId: string): Promise<void> {
    await Promise.allSettled(runningStatements);
    await executeInTransaction?.('rollback').catch(() => undefined);
    executeInTransaction = undefined;
    currentLeaseId = leaseId;
  }

  async function runStatement(
    execute: SqlExecutor,
    ...[sql, parameters]: Parameters<SqlExecutor>
  ): Promise<HostResult> {
    const rows = await execute(sql, parameters);
    if (sql === 'begin') executeInTransaction = execute;
    if (sql === 'commit' || sql === 'rollback') executeInTransaction = undefined;
    return rows;
  }

  /** Resolves when a statement has started, and when any other request has ended. */
  async function startRequest(request: HostRequest): Promise<{ statement?: Promise<HostResult> }> {
    const { databaseName } = request;
    if (request.isLeaseStart) await startLease(request.leaseId);
    if (request.leaseId !== currentLeaseId) throw new Error(HOST_CHANGED);

    if (request.kind === 'delete') {
      await deleteDatabase(databaseName);
      deletedNames.add(databaseName);
      return {};
    }
    if (request.kind === 'open') deletedNames.delete(databaseName);
    // A late query from another tab must not create the file again.
    if (deletedNames.has(databaseName)) throw new Error(`Database ${databaseName} was deleted`);
    const { execute } = await openDatabase(databaseName);
    if (request.kind !== 'execute') return {};

    const statement = runStatement(execute, request.sql, request.parameters);
    runningStatements.add(statement);
    return { statement: statement.finally(() => runningStatements.delete(statement)) };
  }

  return async (request) => (await mutex.runExclusive(() => startRequest(request))).statement ?? [];
}
