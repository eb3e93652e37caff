import {
  appendChanges,
  countUtf8Bytes,
  groupByKey,
  indexById,
  splitIntoChunks,
  type EntityName,
  type PushRequest,
} from '@libreta/domain';
import { isNull } from 'drizzle-orm';
import { createRecordRepository, outbox, type Transaction } from '../database';
import type { OutboxVersion } from './outbox';

/** Far below the protocol's bound, so that a slow connection makes progress. A larger record travels alone. */
const MAX_BATCH_BYTES = 1_000_000;

/** Records that can reach a megabyte are read a few at a time, which bounds memory. */
export const READ_CHUNK_SIZES: Partial<Record<EntityName, number>> = { notes: 25, walks: 5 };

export interface PushBatch {
  changes: PushRequest['changes'];
  versions: OutboxVersion[];
  byteCount: number;
}

/** Reads up to `maxRecordCount` queued records that fit one push. Rejected records are left out. */
export async function readPushBatch(transaction: Transaction, maxRecordCount: number): Promise<PushBatch> {
  const repository = createRecordRepository(transaction);
  const entries = await transaction.select().from(outbox).where(isNull(outbox.rejectionCode)).limit(maxRecordCount);
  const batch: PushBatch = { changes: {}, versions: [], byteCount: 0 };

  for (const [entity, entityEntries] of groupByKey(entries, (entry) => entry.entity)) {
    for (const chunk of splitIntoChunks(entityEntries, READ_CHUNK_SIZES[entity] ?? maxRecordCount)) {
      const records = indexById(
        await repository.findRecords(
          entity,
          'id',
          chunk.map(({ recordId }) => recordId),
        ),
      );
      for (const entry of chunk) {
        const { recordId, baseUpdatedAt, baseTextHash } = entry;
        const record = records.get(recordId);
        if (!record) throw new Error(`The outbox entry of entity=${entity} id=${recordId} has no record`);
        const pushedRecord = baseUpdatedAt ? { ...record, baseUpdatedAt, baseTextHash } : record;
        const byteCount = batch.byteCount + countUtf8Bytes(JSON.stringify(pushedRecord)) + 1;
        if (byteCount > MAX_BATCH_BYTES && batch.versions.length > 0) return batch;
        appendChanges(batch.changes, entity, [pushedRecord]);
        batch.versions.push(entry);
        batch.byteCount = byteCount;
      }
    }
  }
  return batch;
}
