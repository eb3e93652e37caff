import {
  getDateInTimeZone,
  type CalendarDate,
  type EntityName,
  type EntityRecord,
  type Preferences,
  type RecordRepository,
} from '@libreta/domain';
import { sql } from 'drizzle-orm';
import { createUnauthorizedError } from '../auth/require-session';
import type { ServerContext } from '../context';
import type { QueryRunner } from '../database/connection';
import { getOnlyRow } from '../database/rows';
import { runUserTransaction } from '../database/user-transaction';
import { BatchWriter } from './batch-writer';
import { getRecordColumn, selectRecords } from './entity-tables';

/** Reads and writes the records of one user, while its transaction holds the lock on that user's row. */
export class RecordWriter implements RecordRepository {
  readonly transaction: QueryRunner;
  readonly nowMs: number;

  private constructor(
    readonly batch: BatchWriter,
    readonly userId: string,
  ) {
    this.transaction = batch.transaction;
    this.nowMs = batch.nowMs;
  }

  /** Locks the user's row in `transaction`, runs `work`, and wakes the user's devices if it wrote anything. */
  static runLocked<Result>(
    transaction: QueryRunner,
    userId: string,
    nowMs: number,
    work: (writer: RecordWriter) => Promise<Result>,
  ): Promise<Result> {
    return BatchWriter.runLocked(transaction, { userIds: [userId], nowMs }, (batch) => {
      if (batch.listLockedUserIds().length === 0) throw createUnauthorizedError();
      return work(new RecordWriter(batch, userId));
    });
  }

  async findRecords<Name extends EntityName>(
    entity: Name,
    field: string,
    values: readonly string[],
  ): Promise<EntityRecord<Name>[]> {
    if (values.length === 0) return [];
    const condition = sql`${getRecordColumn(entity, field)} = any(${sql.param(values)})`;
    return selectRecords(this.transaction, this.userId, entity, condition);
  }

  /** The ids of `records` must be distinct. */
  upsertRecords<Name extends EntityName>(entity: Name, records: readonly EntityRecord<Name>[]): Promise<void> {
    return this.batch.upsertRecords(
      entity,
      records.map((record) => ({ userId: this.userId, record })),
    );
  }

  async getPreferences(): Promise<Preferences> {
    return getOnlyRow(await this.findRecords('preferences', 'id', [this.userId]));
  }

  async getToday(): Promise<CalendarDate> {
    return getDateInTimeZone(this.nowMs, (await this.getPreferences()).timeZone);
  }
}

/** Runs `work` in a new transaction that holds the lock on the user's row. */
export function writeUserRecords<Result>(
  { database, getNowMs }: ServerContext,
  userId: string,
  work: (writer: RecordWriter) => Promise<Result>,
): Promise<Result> {
  return runUserTransaction(database, userId, (transaction) =>
    RecordWriter.runLocked(transaction, userId, getNowMs(), work),
  );
}
