import {
  CodedError,
  completeRecord,
  createBatchValidator,
  ENTITY_DEFINITIONS,
  getNextTimestamp,
  indexById,
  InvalidValueError,
  reconcileSources,
  type BaseVersion,
  type CalendarDate,
  type EntityName,
  type EntityRecord,
  type Note,
  type RecordInput,
  type RecordRepository,
} from '@libreta/domain';
import { createRecordRepository, type Transaction } from '../database';
import { queueEntries, readBaseVersions } from './outbox';
import { readSyncState, type Replica } from './sync-state';

interface SaveOptions {
  /** For a note whose editor is open: the version that the editor loaded. */
  baseVersion?: BaseVersion;
  /** For a restore: a record keeps its own `updatedAt` when that is in the past and follows the stored version. */
  preservesUpdatedAt?: boolean;
}

/** Makes the user's edits inside one transaction. Each is validated, stamped, queued and reconciled. */
export class RecordWriter {
  private readonly repository: RecordRepository;

  constructor(
    readonly transaction: Transaction,
    /** Server-corrected time, as an ISO timestamp. */
    readonly now: string,
    readonly today: CalendarDate,
  ) {
    this.repository = createRecordRepository(transaction);
  }

  /** Returns the record `id`, which may be a tombstone. */
  async findRecord<Name extends EntityName>(entity: Name, id: string): Promise<EntityRecord<Name> | undefined> {
    return (await this.repository.findRecords(entity, 'id', [id]))[0];
  }

  /** Creates or replaces records. An omitted optional field keeps its stored value. */
  async saveRecords<Name extends EntityName>(
    entity: Name,
    inputs: readonly (RecordInput<Name> | EntityRecord<Name>)[],
    { baseVersion, preservesUpdatedAt }: SaveOptions = {},
  ): Promise<EntityRecord<Name>[]> {
    if (inputs.length === 0) return [];
    const ids = inputs.map(({ id }) => id);
    const storedRecords = await this.repository.findRecords(entity, 'id', ids);
    const storedRecordsById = indexById(storedRecords);
    const nowMs = Date.parse(this.now);
    const records = inputs.map((input) => {
      const storedRecord = storedRecordsById.get(input.id);
      const editTimeMs = preservesUpdatedAt && input.updatedAt ? Math.min(Date.parse(input.updatedAt), nowMs) : nowMs;
      const updatedAt = getNextTimestamp(storedRecord?.updatedAt, editTimeMs);
      return completeRecord(entity, { deleted: false, ...(input as object), updatedAt }, storedRecord);
    });
    const [issue] = records.flatMap(createBatchValidator(ENTITY_DEFINITIONS[entity].schema, records));
    if (issue) throw new InvalidValueError(issue);

    const baseVersions =
      entity === 'notes' ? await readBaseVersions(this.transaction, storedRecords as EntityRecord[] as Note[]) : null;
    await this.repository.upsertRecords(entity, records);
    await queueEntries(
      this.transaction,
      records.map(({ id, updatedAt }) => ({
        entity,
        recordId: id,
        updatedAt,
        ...(baseVersion ?? baseVersions?.get(id)),
      })),
    );
    await reconcileSources(this.repository, entity, ids, this.today);
    return records;
  }

  async updateRecord<Name extends EntityName>(
    entity: Name,
    id: string,
    changedFields: Partial<EntityRecord<Name>>,
  ): Promise<void> {
    const storedRecord = await this.findRecord(entity, id);
    if (!storedRecord) throw new CodedError('not_found', `No record of entity=${entity} has id=${id}`);
    await this.saveRecords(entity, [{ ...storedRecord, ...changedFields }]);
  }

  /** Turns the live records among `ids` into tombstones. */
  async deleteRecords(entity: EntityName, ids: readonly string[]): Promise<void> {
    const liveRecords = (await this.repository.findRecords(entity, 'id', ids)).filter(({ deleted }) => !deleted);
    await this.saveRecords(
      entity,
      liveRecords.map((record) => ({ ...record, deleted: true })),
    );
  }
}

/** Runs `work` in one transaction and resolves after its commit. `work` can run more than once. */
export function writeRecords<Result>(
  replica: Replica,
  work: (writer: RecordWriter) => Promise<Result>,
): Promise<Result> {
  return replica.database.runTransaction(async (transaction) => {
    const { nowMs, today } = await readSyncState(transaction, replica.getDeviceNowMs());
    return work(new RecordWriter(transaction, new Date(nowMs).toISOString(), today));
  });
}
