import { runTransaction, type Database, type QueryRunner } from './connection';

/** The last transaction that this process has queued for each user. It never rejects. */
const queueTails = new Map<string, Promise<unknown>>();

/**
 * Runs a transaction that locks a user's row, after this process's earlier ones with the same `userKey`. Waiting for
 * the lock in PostgreSQL would hold a connection, so the requests behind one long push could take the whole pool.
 */
export async function runUserTransaction<Result>(
  database: Database,
  userKey: string,
  work: (transaction: QueryRunner) => Promise<Result>,
): Promise<Result> {
  const resultPromise = Promise.resolve(queueTails.get(userKey)).then(() => runTransaction(database, work));
  const queueTail = resultPromise.catch(() => undefined);
  queueTails.set(userKey, queueTail);
  try {
    return await resultPromise;
  } finally {
    if (queueTails.get(userKey) === queueTail) queueTails.delete(userKey);
  }
}
