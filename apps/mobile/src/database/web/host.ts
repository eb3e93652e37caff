import { Mutex } from 'async-mutex';
import type { SqlConnection, SqliteStorage } from '../sql-connection';
import { HOST_CHANGED, type HostRequest, type HostResult } from './host-protocol';

export type Host = (request: HostRequest) => Promise<HostResult>;

/** Serves the requests of every tab against `storage`, in arrival order. */
export function createHost(storage: SqliteStorage): Host {
  const mutex = new Mutex();
  const deletedNames = new Set<string>();
  let currentLeaseId: string | undefined;
  let transactionConnection: SqlConnection | undefined;

  /** A transaction that is still open belongs to a tab that closed before committing. */
  async function startLease(leaseId: string): Promise<void> {
    await transactionConnection?.((execute) => execute('rollback')).catch(() => undefined);
    transactionConnection = undefined;
    currentLeaseId = leaseId;
  }

  async function handleRequest(request: HostRequest): Promise<HostResult> {
    const { databaseName } = request;
    if (request.isLeaseStart) await startLease(request.leaseId);
    if (request.leaseId !== currentLeaseId) throw new Error(HOST_CHANGED);

    if (request.kind === 'delete') {
      await storage.deleteDatabase(databaseName);
      deletedNames.add(databaseName);
      return [];
    }
    if (request.kind === 'open') deletedNames.delete(databaseName);
    // A late query from another tab must not create the file again.
    if (deletedNames.has(databaseName)) throw new Error(`Database ${databaseName} was deleted`);
    const connection = await storage.openConnection(databaseName);
    if (request.kind !== 'execute') return [];

    const rows = await connection((execute) => execute(request.sql, request.parameters));
    if (request.sql === 'begin') transactionConnection = connection;
    if (request.sql === 'commit' || request.sql === 'rollback') transactionConnection = undefined;
    return rows;
  }

  return (request) => mutex.runExclusive(() => handleRequest(request));
}
