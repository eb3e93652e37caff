import {
  CodedError,
  ENTITY_NAMES,
  indexById,
  InvalidValueError,
  MAX_RECURRING_RULE_COUNT,
  type EntityRecord,
} from '@libreta/domain';
import { createRestoreRules, type Backup, type RestoreTarget } from '@libreta/domain/backup';
import {
  createRecordRepository,
  ENTITY_TABLES,
  isLive,
  movements,
  recurringRules,
  selectRecords,
  type Reader,
} from '../../../database';
import { READ_CHUNK_SIZES, writeRecords, type RecordWriter, type Replica } from '../../../sync';
import { processInChunks, type ProgressListener } from '../event-loop';

async function readRestoreTarget(reader: Reader, userId: string): Promise<RestoreTarget> {
  let liveCount = 0;
  for (const entity of ENTITY_NAMES.filter((name) => name !== 'preferences' && name !== 'categories')) {
    liveCount += await reader.$count(ENTITY_TABLES[entity], isLive(ENTITY_TABLES[entity]));
  }
  const groupRows = await reader.selectDistinct({ groupId: movements.groupId }).from(movements);
  return {
    userId,
    categories: await selectRecords(reader, 'categories'),
    groupIds: new Set(groupRows.map(({ groupId }) => groupId)),
    isEmpty: liveCount === 0,
  };
}

/** Checked first, because each rule posts up to thousands of movements and the server would reject the excess. */
async function assertRuleCount(reader: Reader, { records }: Backup): Promise<void> {
  const storedRules = await reader.select({ id: recurringRules.id }).from(recurringRules).where(isLive(recurringRules));
  const backupRules = (records.recurringRules ?? []).filter(({ deleted }) => !deleted);
  const ruleCount = indexById([...storedRules, ...backupRules]).size;
  if (ruleCount > Math.max(storedRules.length, MAX_RECURRING_RULE_COUNT)) {
    throw new CodedError('too_many_rules', `ruleCount=${ruleCount} would exceed ${MAX_RECURRING_RULE_COUNT}`);
  }
}

async function writeBackupRecords(
  writer: RecordWriter,
  userId: string,
  backup: Backup,
  onProgress?: ProgressListener,
): Promise<number> {
  await assertRuleCount(writer.transaction, backup);
  const repository = createRecordRepository(writer.transaction);
  const rules = createRestoreRules(backup, await readRestoreTarget(writer.transaction, userId));
  const totalCount = Object.values(backup.records).reduce((count, records) => count + records.length, 0);
  let processedCount = 0;
  let restoredCount = 0;

  for (const entity of ENTITY_NAMES) {
    const restoreChunk = async (chunk: EntityRecord[]): Promise<void> => {
      const records = indexById(chunk.flatMap((record) => rules.adaptRecord(entity, record) ?? []));
      const storedRecords = indexById(await repository.findRecords(entity, 'id', [...records.keys()]));
      const writes = [...records].flatMap(
        ([id, record]) => rules.resolveRecord(entity, record, storedRecords.get(id)) ?? [],
      );
      await writer.saveRecords(entity, writes, { preservesUpdatedAt: true });
      restoredCount += writes.length;
      processedCount += chunk.length;
      onProgress?.(processedCount / totalCount);
    };
    await processInChunks<EntityRecord>(backup.records[entity] ?? [], restoreChunk, {
      chunkSize: READ_CHUNK_SIZES[entity],
    });
  }
  return restoredCount;
}

/** Merges `backup` into the account `userId` in one transaction, and returns the number of records written. */
export async function restoreBackup(
  replica: Replica,
  userId: string,
  backup: Backup,
  onProgress?: ProgressListener,
): Promise<number> {
  try {
    return await writeRecords(replica, (writer) => writeBackupRecords(writer, userId, backup, onProgress));
  } catch (cause) {
    throw cause instanceof InvalidValueError ? new CodedError('backup_invalid', cause.message, { cause }) : cause;
  }
}
