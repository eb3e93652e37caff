import { CodedError } from '@libreta/domain';
import { createTabLock } from '../platform/tabs';
import type { SqliteStorage } from './sql-connection';
import { sendToHost } from './web/host-client';
import { HOST_CHANGED, type HostCommand, type HostResult } from './web/host-protocol';

const runWithAccessLock = createTabLock('libreta.sqlite.access');

/** Runs `work` with exclusive access across tabs, from its start again whenever the hosting tab closes. */
function runLease<Result>(
  work: (send: (command: HostCommand) => Promise<HostResult>) => Promise<Result>,
): Promise<Result> {
  return runWithAccessLock(async () => {
    for (;;) {
      const lease = { id: crypto.randomUUID(), commandCount: 0, isBroken: false };
      const result = work((command) =>
        sendToHost({ ...command, leaseId: lease.id, isLeaseStart: lease.commandCount++ === 0 }).catch(
          (error: Error) => {
            lease.isBroken ||= error.message === HOST_CHANGED;
            throw error;
          },
        ),
      );
      await Promise.allSettled([result]);
      if (!lease.isBroken) return result;
    }
  });
}

/** Only one tab can open the SQLite files, so every tab sends its statements to that one. */
export const deviceSqliteStorage: SqliteStorage = {
  async checkAvailability() {
    try {
      // Private windows of Firefox and WebKit deny OPFS. Outside a secure context both APIs are undefined.
      await navigator.storage.getDirectory();
      await navigator.locks.query();
    } catch (cause) {
      throw new CodedError('storage_unavailable', 'OPFS or Web Locks is unavailable', { cause });
    }
  },
  async openConnection(databaseName) {
    await runLease((send) => send({ kind: 'open', databaseName }));
    return (work) =>
      runLease((send) => work((sql, parameters) => send({ kind: 'execute', databaseName, sql, parameters })));
  },
  async deleteDatabase(databaseName) {
    await runLease((send) => send({ kind: 'delete', databaseName }));
  },
};
