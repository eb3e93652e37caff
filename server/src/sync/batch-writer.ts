import type { EntityName } from '@libreta/domain';
import { inArray, sql } from 'drizzle-orm';
import { CasingCache } from 'drizzle-orm/casing';
import { users } from '../auth/tables';
import type { QueryRunner } from '../database/connection';
import { CHANGE_CHANNEL } from './change-notifications';
import { ENTITY_TABLES, getRecordColumns, type OwnedRecord } from './entity-tables';

const columnNames = new CasingCache('snake_case');

interface LockRequest {
  userIds: readonly string[];
  nowMs: number;
  /** Leaves out the users whose row another transaction has locked, in place of waiting for them. */
  skipsLocked?: boolean;
}

/** The only writer of personal records. It exists while its transaction holds the lock on each user's row. */
export class BatchWriter {
  /** The greatest `syncedAt` allocated in this transaction, by user id. */
  private readonly allocatedSyncedAts = new Map<string, number>();

  private constructor(
    readonly transaction: QueryRunner,
    readonly nowMs: number,
    private readonly storedSyncedAts: ReadonlyMap<string, number>,
  ) {}

  /** Locks the users' rows in `transaction`, runs `work`, and wakes the devices of each user that it wrote for. */
  static async runLocked<Result>(
    transaction: QueryRunner,
    { userIds, nowMs, skipsLocked }: LockRequest,
    work: (batch: BatchWriter) => Promise<Result>,
  ): Promise<Result> {
    const rows = await transaction
      .select({ id: users.id, lastSyncedAt: users.lastSyncedAt })
      .from(users)
      .where(inArray(users.id, userIds))
      .for('no key update', skipsLocked ? { skipLocked: true } : {});
    const batch = new BatchWriter(transaction, nowMs, new Map(rows.map((row) => [row.id, row.lastSyncedAt])));
    const result = await work(batch);
    await batch.publishChanges();
    return result;
  }

  /** A deleted account, and a skipped one, is not among them. */
  listLockedUserIds(): string[] {
    return [...this.storedSyncedAts.keys()];
  }

  /** Returns the next `syncedAt` of `userId`. A row that is stamped with it is in the user's next pull. */
  allocateSyncedAt(userId: string): number {
    const previousSyncedAt = this.allocatedSyncedAts.get(userId) ?? this.storedSyncedAts.get(userId);
    if (previousSyncedAt === undefined) throw new Error(`The row of userId=${userId} is not locked`);
    const syncedAt = Math.max(previousSyncedAt, this.nowMs * 1000) + 1;
    this.allocatedSyncedAts.set(userId, syncedAt);
    return syncedAt;
  }

  /** Writes `rows` in one statement. The record ids of one user must be distinct. */
  async upsertRecords<Name extends EntityName>(entity: Name, rows: readonly OwnedRecord<Name>[]): Promise<void> {
    if (rows.length === 0) return;
    const columns = Object.entries(getRecordColumns(entity));
    const names = [
      'synced_at',
      'byte_count',
      ...columns.map(([, column]) => `"${columnNames.getColumnCasing(column)}"`),
    ];
    const fieldTypes = columns.map(([field, column]) => `"${field}" ${column.getSQLType()}`);

    await this.transaction.execute(sql`
      insert into ${ENTITY_TABLES[entity]} (user_id, ${sql.raw(names.join(', '))})
      select element.user_id, element.synced_at, octet_length(element.value::text), record.*
      from rows from (
          unnest(${sql.param(rows.map(({ userId }) => userId))}::uuid[]),
          unnest(${sql.param(rows.map(({ userId }) => this.allocateSyncedAt(userId)))}::bigint[]),
          jsonb_array_elements(${JSON.stringify(rows.map(({ record }) => record))})
        ) as element(user_id, synced_at, value),
        jsonb_to_record(element.value) as record(${sql.raw(fieldTypes.join(', '))})
      on conflict (user_id, id) do update set ${sql.raw(names.map((name) => `${name} = excluded.${name}`).join(', '))}
    `);
  }

  private async publishChanges(): Promise<void> {
    if (this.allocatedSyncedAts.size === 0) return;
    const userIds = sql`${sql.param([...this.allocatedSyncedAts.keys()])}::uuid[]`;
    const syncedAts = sql`${sql.param([...this.allocatedSyncedAts.values()])}::bigint[]`;
    await this.transaction.execute(sql`
      update ${users} set last_synced_at = change.synced_at
      from unnest(${userIds}, ${syncedAts}) as change(user_id, synced_at)
      where ${users.id} = change.user_id
      returning pg_notify(${CHANGE_CHANNEL}, change.user_id::text)
    `);
  }
}
