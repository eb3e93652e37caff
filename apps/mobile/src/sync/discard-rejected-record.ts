import type { EntityName } from '@libreta/domain';
import { and, eq, isNotNull } from 'drizzle-orm';
import { createRecordRepository, ENTITY_TABLES, outbox, syncState, type LocalDatabase } from '../database';
import { markSourcesUnreconciled } from './server-records';

/**
 * Drops the local version of a rejected record. The cursor is reset, because pulls skipped the server's version
 * while the record was queued. No sync cycle may be running.
 */
export function discardRejectedRecord(database: LocalDatabase, entity: EntityName, id: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const isRejectedEntry = and(eq(outbox.entity, entity), eq(outbox.recordId, id), isNotNull(outbox.rejectionCode));
    if ((await transaction.$count(outbox, isRejectedEntry)) === 0) return;
    const records = await createRecordRepository(transaction).findRecords(entity, 'id', [id]);
    await markSourcesUnreconciled(transaction, entity, records);
    await transaction.delete(outbox).where(isRejectedEntry);
    await transaction.delete(ENTITY_TABLES[entity]).where(eq(ENTITY_TABLES[entity].id, id));
    await transaction.update(syncState).set({ cursor: null });
  });
}
