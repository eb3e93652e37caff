import {
  ENTITY_NAMES,
  groupByKey,
  RECORD_GENERATORS,
  reconcileSources,
  type EntityName,
  type EntityRecord,
  type RecordChanges,
} from '@libreta/domain';
import { sql } from 'drizzle-orm';
import {
  createRecordRepository,
  outbox,
  recurringRules,
  syncState,
  unreconciledSources,
  type Transaction,
} from '../database';
import { findOutboxEntries } from './outbox';
import { readSyncState, type Replica } from './sync-state';

/** Remembers the sources among `records`, and the sources that produced any of them. */
export async function markSourcesUnreconciled(
  transaction: Transaction,
  entity: EntityName,
  records: EntityRecord[],
): Promise<void> {
  for (const { sourceEntity, targetEntity, sourceIdField } of RECORD_GENERATORS) {
    const idFields = [...(entity === sourceEntity ? ['id'] : []), ...(entity === targetEntity ? [sourceIdField] : [])];
    const sourceIds = idFields.flatMap((field) => records.map((record) => record[field as 'id'])).filter(Boolean);
    if (sourceIds.length === 0) continue;
    await transaction.run(sql`
      insert or ignore into ${unreconciledSources} (entity, record_id)
      select ${sourceEntity}, value from json_each(${JSON.stringify([...new Set(sourceIds)])})
    `);
  }
}

/** Stores the server's version of each record, except where a local version is still in the outbox. */
export async function applyServerRecords(transaction: Transaction, changes: RecordChanges): Promise<void> {
  const changedEntities = ENTITY_NAMES.filter((entity) => changes[entity]?.length);
  if (changedEntities.length === 0) return;
  const isOutboxEmpty = (await transaction.select().from(outbox).limit(1)).length === 0;
  for (const entity of changedEntities) {
    let records: EntityRecord[] = changes[entity] ?? [];
    if (!isOutboxEmpty) {
      const queuedEntries = await findOutboxEntries(
        transaction,
        entity,
        records.map(({ id }) => id),
      );
      records = records.filter(({ id }) => !queuedEntries.has(id));
    }
    await createRecordRepository(transaction).upsertRecords(entity, records);
    await markSourcesUnreconciled(transaction, entity, records);
  }
}

/** Reconciles the marked sources. It runs only when a pull is complete, because records arrive in any order. */
export async function reconcileMarkedSources(transaction: Transaction, deviceNowMs: number): Promise<void> {
  const sources = await transaction.select().from(unreconciledSources);
  if (sources.length === 0) return;
  const { today } = await readSyncState(transaction, deviceNowMs);
  for (const [entity, entitySources] of groupByKey(sources, (source) => source.entity)) {
    const sourceIds = entitySources.map(({ recordId }) => recordId);
    await reconcileSources(createRecordRepository(transaction), entity, sourceIds, today);
  }
  await transaction.delete(unreconciledSources);
}

/** Posts what the recurring rules owe up to today. It does nothing until the date differs from its last run's. */
export function postDueOccurrences({ database, getDeviceNowMs }: Replica): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const { today, reconciledDate } = await readSyncState(transaction, getDeviceNowMs());
    if (today === reconciledDate) return;
    const rules = await transaction.select({ id: recurringRules.id }).from(recurringRules);
    await reconcileSources(
      createRecordRepository(transaction),
      'recurringRules',
      rules.map(({ id }) => id),
      today,
    );
    await transaction.update(syncState).set({ reconciledDate: today });
  });
}
