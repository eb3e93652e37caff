import {
  getDateInTimeZone,
  type CalendarDate,
  type EntityName,
  type EntityRecord,
  type Preferences,
  type RecordRepository,
} from '@libreta/domain';
import { eq, sql } from 'drizzle-orm';
import { CasingCache } from 'drizzle-orm/casing';
import { createUnauthorizedError } from '../auth/require-session';
import { users } from '../auth/tables';
import type { ServerContext } from '../context';
import { runTransaction, type QueryRunner } from '../database/connection';
import { getOnlyRow } from '../database/rows';
import { notifyUsers } from './change-notifications';
import { ENTITY_TABLES, getRecordColumn, getRecordColumns, selectRecords } from './entity-tables';

const columnNames = new CasingCache('snake_case');

/** The only writer of personal records. It exists while its transaction holds the lock on the user's row. */
export class RecordWriter implements RecordRepository {
  private readonly writtenIds = new Map<EntityName, Set<string>>();

  private constructor(
    readonly transaction: QueryRunner,
    readonly userId: string,
    readonly nowMs: number,
    private lastSyncedAt: number,
  ) {}

  /** Locks the user's row in `transaction`, runs `work`, and wakes the user's devices if it wrote anything. */
  static async runLocked<Result>(
    transaction: QueryRunner,
    userId: string,
    nowMs: number,
    work: (writer: RecordWriter) => Promise<Result>,
  ): Promise<Result> {
    const isUser = eq(users.id, userId);
    const [user] = await transaction.select().from(users).where(isUser).for('no key update');
    if (!user) throw createUnauthorizedError();

    const writer = new RecordWriter(transaction, userId, nowMs, user.lastSyncedAt);
    const result = await work(writer);
    if (writer.lastSyncedAt > user.lastSyncedAt) {
      await transaction.update(users).set({ lastSyncedAt: writer.lastSyncedAt }).where(isUser);
      await notifyUsers(transaction, [userId]);
    }
    return result;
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

  /** Writes `records`, whose ids must be distinct, in one statement; each gets its own `syncedAt`. */
  async upsertRecords<Name extends EntityName>(entity: Name, records: readonly EntityRecord<Name>[]): Promise<void> {
    if (records.length === 0) return;
    const columns = Object.entries(getRecordColumns(entity));
    const names = [
      'synced_at',
      'byte_count',
      ...columns.map(([, column]) => `"${columnNames.getColumnCasing(column)}"`),
    ];
    const fieldTypes = columns.map(([field, column]) => `"${field}" ${column.getSQLType()}`);
    const baseSyncedAt = Math.max(this.lastSyncedAt, this.nowMs * 1000);

    await this.transaction.execute(sql`
      insert into ${ENTITY_TABLES[entity]} (user_id, ${sql.raw(names.join(', '))})
      select ${this.userId}, ${baseSyncedAt} + element.ordinality, octet_length(element.value::text), record.*
      from jsonb_array_elements(${JSON.stringify(records)}) with ordinality as element,
        jsonb_to_record(element.value) as record(${sql.raw(fieldTypes.join(', '))})
      on conflict (user_id, id) do update set ${sql.raw(names.map((name) => `${name} = excluded.${name}`).join(', '))}
    `);
    this.lastSyncedAt = baseSyncedAt + records.length;
    const ids = this.writtenIds.get(entity) ?? new Set();
    for (const record of records) ids.add(record.id);
    this.writtenIds.set(entity, ids);
  }

  /** Returns the ids of `entity` written so far in this transaction, generated records included. */
  listWrittenIds(entity: EntityName): string[] {
    return [...(this.writtenIds.get(entity) ?? [])];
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
  return runTransaction(database, (transaction) => RecordWriter.runLocked(transaction, userId, getNowMs(), work));
}
