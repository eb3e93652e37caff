import type { SqlValue } from '../sql-connection';

/** The error message for a request whose lease began under another host. Its open transaction is rolled back. */
export const HOST_CHANGED = 'The tab that hosts SQLite changed during the lease';

export type HostCommand =
  | { kind: 'open' | 'delete'; databaseName: string }
  | { kind: 'execute'; databaseName: string; sql: string; parameters?: SqlValue[] };

/** A lease is one period of exclusive access: a single query or a whole transaction. */
export type HostRequest = HostCommand & { leaseId: string; isLeaseStart: boolean };

export type HostResult = SqlValue[][];

export type HostMessage =
  | { kind: 'ready' }
  | { kind: 'request'; requestId: string; request: HostRequest }
  | { kind: 'result'; requestId: string; result: HostResult }
  | { kind: 'failure'; requestId: string; errorMessage: string };
