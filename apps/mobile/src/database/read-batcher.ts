import type { SqlConnection, SqlExecutor, SqlValue } from './sql-connection';

interface ReadBatch {
  statements: Parameters<SqlExecutor>[];
  outcomes: Promise<PromiseSettledResult<SqlValue[][]>[]>;
}

interface ReadBatcher {
  executeRead: SqlExecutor;
  /** Runs after the reads that were requested before it, and before those that are requested after it. */
  runExclusive: SqlConnection;
}

/**
 * Joins the reads that wait for `connection` into one batch. They share their round trips to SQLite's thread, see
 * the same data and resolve together, so a screen renders once for all of them.
 */
export function createReadBatcher(connection: SqlConnection): ReadBatcher {
  let waitingBatch: ReadBatch | undefined;

  function queueBatch(statement: Parameters<SqlExecutor>): ReadBatch {
    const statements = [statement];
    const outcomes = connection((execute) => {
      if (waitingBatch?.statements === statements) waitingBatch = undefined;
      return Promise.allSettled(statements.map(([sql, parameters]) => execute(sql, parameters)));
    });
    return { statements, outcomes };
  }

  return {
    async executeRead(...statement) {
      waitingBatch?.statements.push(statement);
      const { statements, outcomes } = (waitingBatch ??= queueBatch(statement));
      const outcome = (await outcomes)[statements.indexOf(statement)];
      if (outcome?.status !== 'fulfilled') throw outcome?.reason;
      return outcome.value;
    },
    runExclusive(work) {
      waitingBatch = undefined;
      return connection(work);
    },
  };
}
