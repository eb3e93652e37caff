import type { LocationFix } from '@libreta/domain';
import type { LocalDatabase } from '../../database';
import { applyFixes } from './active-walk-store';

/** Holds fixes outside SQLite, across a restart. */
export interface FixBackup {
  readFixes(): Promise<LocationFix[]>;
  writeFixes(fixes: LocationFix[]): Promise<void>;
  removeFixes(): Promise<void>;
}

export interface FixQueue {
  /** Resolves after the commit. After a failure the fixes stay queued for the next call. */
  addFixes(fixes: readonly LocationFix[]): Promise<void>;
  /** Commits what the backup or a failed write left in the queue. */
  flushFixes(): Promise<void>;
  /** Hands the uncommitted fixes to the backup before it returns. */
  backUpFixes(): void;
}

/** Commits every fix that is waiting for the database in one transaction, after those that `backup` holds. */
export function createFixQueue(database: LocalDatabase, backup: FixBackup): FixQueue {
  const queuedFixes = new Set<LocationFix>();
  /** The commit whose transaction has not started yet. */
  let waitingCommit: Promise<void> | null = null;
  let hasBackup = false;

  const restorePromise = backup.readFixes().then(
    (fixes) => {
      hasBackup ||= fixes.length > 0;
      for (const fix of fixes) queuedFixes.add(fix);
    },
    () => undefined,
  );

  async function commitFixes(): Promise<void> {
    await restorePromise;
    let batch: LocationFix[] = [];
    try {
      await database.runTransaction((transaction) => {
        waitingCommit = null;
        // The filter ignores a fix that it has already seen, so overlapping batches count nothing twice.
        batch = [...queuedFixes].sort((first, second) => first.t - second.t);
        return applyFixes(transaction, batch);
      });
    } catch (error) {
      waitingCommit = null;
      throw error;
    }
    for (const fix of batch) queuedFixes.delete(fix);
    if (!hasBackup || queuedFixes.size > 0) return;
    hasBackup = false;
    await backup.removeFixes();
  }

  const flushFixes = (): Promise<void> => (waitingCommit ??= commitFixes());

  return {
    flushFixes,
    addFixes(fixes) {
      for (const fix of fixes) queuedFixes.add(fix);
      return flushFixes();
    },
    backUpFixes() {
      if (queuedFixes.size === 0) return;
      hasBackup = true;
      // After a failure the fixes are still queued.
      backup.writeFixes([...queuedFixes]).catch(() => undefined);
    },
  };
}
