import { getBaseVersion, type BaseVersion, type EntityName, type Note } from '@libreta/domain';
import { and, count, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { isAnyOf, outbox, type Reader, type Transaction } from '../database';

export type OutboxEntry = typeof outbox.$inferSelect;
export type OutboxVersion = Pick<OutboxEntry, 'entity' | 'recordId' | 'updatedAt'>;

export interface OutboxCounts {
  /** Rejected records included. */
  unsentCount: number;
  rejectedCount: number;
}

/** Queues `entries`, replacing earlier entries of the same records and clearing their rejections. */
export async function queueEntries(
  transaction: Transaction,
  entries: (OutboxVersion & Partial<BaseVersion>)[],
): Promise<void> {
  const rows = entries.map((entry) => [
    entry.entity,
    entry.recordId,
    entry.updatedAt,
    entry.baseUpdatedAt,
    entry.baseTextHash,
  ]);
  await transaction.run(sql`
    insert or replace into ${outbox} (entity, record_id, updated_at, base_updated_at, base_text_hash)
    select value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 from json_each(${JSON.stringify(rows)})
  `);
}

export async function findOutboxEntries(
  reader: Reader,
  entity: EntityName,
  recordIds: string[],
): Promise<Map<string, OutboxEntry>> {
  const entries = await reader
    .select()
    .from(outbox)
    .where(and(eq(outbox.entity, entity), isAnyOf(outbox.recordId, recordIds)));
  return new Map(entries.map((entry) => [entry.recordId, entry]));
}

/** Matches the entries that still hold `versions`, and so were not queued again since those were read. */
export function matchesVersions(versions: OutboxVersion[]): SQL {
  const rows = versions.map(({ entity, recordId, updatedAt }) => [entity, recordId, updatedAt]);
  return sql`(${outbox.entity}, ${outbox.recordId}, ${outbox.updatedAt})
    in (select value ->> 0, value ->> 1, value ->> 2 from json_each(${JSON.stringify(rows)}))`;
}

/** Returns, by note id, the base of an edit that starts now: that of the queued entry, or else the note itself. */
export async function readBaseVersions(reader: Reader, notes: Note[]): Promise<Map<string, BaseVersion>> {
  const entries = await findOutboxEntries(
    reader,
    'notes',
    notes.map(({ id }) => id),
  );
  return new Map(
    notes.map((note) => {
      const { baseUpdatedAt, baseTextHash } = entries.get(note.id) ?? getBaseVersion(note);
      return [note.id, { baseUpdatedAt, baseTextHash }];
    }),
  );
}

export async function countOutboxEntries(reader: Reader): Promise<OutboxCounts> {
  const [counts] = await reader
    .select({ unsentCount: count(), rejectedCount: count(outbox.rejectionCode) })
    .from(outbox);
  return counts ?? { unsentCount: 0, rejectedCount: 0 };
}

export async function hasSendableEntries(reader: Reader): Promise<boolean> {
  return (await reader.select().from(outbox).where(isNull(outbox.rejectionCode)).limit(1)).length > 0;
}
