import { dequal as isDeepEqual } from 'dequal/lite';
import { indexById, splitIntoChunks } from '../collections';
import type { CalendarDate } from '../dates/calendar-date';
import { produceDebtMovements } from '../money/debt';
import { produceRuleMovements } from '../money/rule-postings';
import { produceNextTasks } from '../tasks/task-series';
import { completeRecord, type EntityName, type EntityRecord } from './entities';
import { EPOCH_TIMESTAMP } from './entity-definition';

/** Derives records of `targetEntity` from each record of `sourceEntity`, identically on every replica. */
export interface RecordGenerator<Source extends EntityName = EntityName, Target extends EntityName = EntityName> {
  sourceEntity: Source;
  targetEntity: Target;
  /** The field of a produced record that holds the id of its source. */
  sourceIdField: string;
  /** Sources read at once. */
  batchSize: number;
  produceRecords(source: EntityRecord<Source>, today: CalendarDate): EntityRecord<Target>[];
}

const ruleGenerator: RecordGenerator<'recurringRules', 'movements'> = {
  sourceEntity: 'recurringRules',
  targetEntity: 'movements',
  sourceIdField: 'recurringRuleId',
  batchSize: 20,
  produceRecords: produceRuleMovements,
};

const debtGenerator: RecordGenerator<'debts', 'movements'> = {
  sourceEntity: 'debts',
  targetEntity: 'movements',
  sourceIdField: 'debtId',
  batchSize: 2_000,
  produceRecords: produceDebtMovements,
};

const taskGenerator: RecordGenerator<'tasks', 'tasks'> = {
  sourceEntity: 'tasks',
  targetEntity: 'tasks',
  sourceIdField: 'previousTaskId',
  batchSize: 2_000,
  produceRecords: produceNextTasks,
};

export const RECORD_GENERATORS: readonly RecordGenerator[] = [ruleGenerator, debtGenerator, taskGenerator];

/**
 * Returns the writes that make `storedRecords` match `producedRecords`: what is missing, what differs, and a
 * tombstone for what is no longer produced. It never touches an edited record or a server-owned field.
 */
export function reconcileGeneratedRecords<Name extends EntityName>(
  entity: Name,
  producedRecords: readonly EntityRecord<Name>[],
  storedRecords: readonly EntityRecord<Name>[],
): EntityRecord<Name>[] {
  const unmatchedRecords = indexById(storedRecords);
  const writes: EntityRecord<Name>[] = [];
  for (const producedRecord of producedRecords) {
    const storedRecord = unmatchedRecords.get(producedRecord.id);
    unmatchedRecords.delete(producedRecord.id);
    if (storedRecord && storedRecord.updatedAt !== EPOCH_TIMESTAMP) continue;
    const expectedRecord = completeRecord(entity, producedRecord, storedRecord);
    if (!isDeepEqual(expectedRecord, storedRecord)) writes.push(expectedRecord);
  }
  for (const record of unmatchedRecords.values()) {
    if (record.updatedAt === EPOCH_TIMESTAMP && !record.deleted) writes.push({ ...record, deleted: true });
  }
  return writes;
}

/** One user's records inside a transaction, tombstones included. SQLite and PostgreSQL each implement it. */
export interface RecordRepository {
  findRecords<Name extends EntityName>(
    entity: Name,
    field: string,
    values: readonly string[],
  ): Promise<EntityRecord<Name>[]>;
  upsertRecords<Name extends EntityName>(entity: Name, records: readonly EntityRecord<Name>[]): Promise<void>;
}

/** Produced records are written once this many have accumulated, which bounds memory and the time between awaits. */
const FLUSH_RECORD_COUNT = 2_000;

async function writeProducedRecords(
  repository: RecordRepository,
  { targetEntity, sourceIdField }: RecordGenerator,
  sourceIds: readonly string[],
  producedRecords: readonly EntityRecord[],
): Promise<void> {
  const linkedRecords = await repository.findRecords(targetEntity, sourceIdField, sourceIds);
  // An edit may have cleared `sourceIdField`; such a record still owns its id.
  const linkedIds = new Set(linkedRecords.map((record) => record.id));
  const unlinkedIds = producedRecords.map((record) => record.id).filter((id) => !linkedIds.has(id));
  const storedRecords = linkedRecords.concat(await repository.findRecords(targetEntity, 'id', unlinkedIds));
  await repository.upsertRecords(targetEntity, reconcileGeneratedRecords(targetEntity, producedRecords, storedRecords));
}

/** Reconciles what the records `sourceIds` of `sourceEntity` produce. A source that is absent produces nothing. */
export async function reconcileSources(
  repository: RecordRepository,
  sourceEntity: EntityName,
  sourceIds: readonly string[],
  today: CalendarDate,
): Promise<void> {
  const generator = RECORD_GENERATORS.find((candidate) => candidate.sourceEntity === sourceEntity);
  if (!generator) return;

  for (const batchIds of splitIntoChunks([...new Set(sourceIds)], generator.batchSize)) {
    const sources = indexById(await repository.findRecords(sourceEntity, 'id', batchIds));
    const pendingIds: string[] = [];
    const pendingRecords: EntityRecord[] = [];
    for (const id of batchIds) {
      const source = sources.get(id);
      pendingIds.push(id);
      if (source) pendingRecords.push(...generator.produceRecords(source, today));
      if (pendingRecords.length >= FLUSH_RECORD_COUNT || id === batchIds.at(-1)) {
        await writeProducedRecords(repository, generator, pendingIds.splice(0), pendingRecords.splice(0));
      }
    }
  }
}
