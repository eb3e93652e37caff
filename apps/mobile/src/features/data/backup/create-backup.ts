import { CodedError, countUtf8Bytes, ENTITY_NAMES, type EntityName } from '@libreta/domain';
import { belongsInBackup, formatBackup, MAX_BACKUP_BYTES } from '@libreta/domain/backup';
import { sql } from 'drizzle-orm';
import { ENTITY_TABLES, selectRecords } from '../../../database';
import { READ_CHUNK_SIZES, readSyncState, type Replica } from '../../../sync';
import { yieldToEventLoop, type ProgressListener } from '../event-loop';

const DEFAULT_PAGE_SIZE = 1_000;

/** Returns the text of a backup of every personal entity, read in one transaction. */
export function createBackup(replica: Replica, userId: string, onProgress?: ProgressListener): Promise<string> {
  return replica.database.runTransaction(async (transaction) => {
    const { nowMs, today } = await readSyncState(transaction, replica.getDeviceNowMs());
    const serializedRecords = new Map<EntityName, string[]>();
    let totalCount = 0;
    let readCount = 0;
    let byteCount = 0;
    for (const entity of ENTITY_NAMES) totalCount += await transaction.$count(ENTITY_TABLES[entity]);

    for (const entity of ENTITY_NAMES) {
      const table = ENTITY_TABLES[entity];
      const pageSize = READ_CHUNK_SIZES[entity] ?? DEFAULT_PAGE_SIZE;
      const lines: string[] = [];
      serializedRecords.set(entity, lines);
      for (let lastId: string | undefined = ''; lastId !== undefined;) {
        const pageIds = sql`select id from ${table} where id > ${lastId} order by id limit ${pageSize}`;
        const records = await selectRecords(transaction, entity, sql`${table.id} in (${pageIds})`);
        const pageLines = records
          .filter((record) => belongsInBackup(entity, record, today))
          .map((record) => JSON.stringify(record));
        lines.push(...pageLines);
        byteCount += countUtf8Bytes(pageLines.join(',\n'));
        if (byteCount > MAX_BACKUP_BYTES)
          throw new CodedError('backup_too_large', `byteCount exceeds ${MAX_BACKUP_BYTES}`);
        const ids: string[] = records.map(({ id }) => id);
        lastId = ids.sort().at(-1);
        readCount += records.length;
        onProgress?.(readCount / Math.max(totalCount, 1));
        await yieldToEventLoop();
      }
    }
    return formatBackup({ createdAt: new Date(nowMs).toISOString(), userId }, serializedRecords);
  });
}
