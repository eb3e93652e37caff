import { ENTITY_NAMES, EPOCH_TIMESTAMP, type PullResponse } from '@libreta/domain';
import { sql } from 'drizzle-orm';
import { defineLocalValue, ENTITY_TABLES, outbox, preferences, syncState } from '../database';
import type { Reader, Transaction } from '../database';

/** What the last pull reported besides records. */
type ServerStatus = Pick<PullResponse, 'calendarError' | 'restoredAt'>;

const storedStatus = defineLocalValue<ServerStatus>('serverStatus');

export async function readServerStatus(reader: Reader): Promise<ServerStatus> {
  return (await storedStatus.read(reader)) ?? {};
}

export async function writeServerStatus(transaction: Transaction, status: ServerStatus): Promise<void> {
  const { calendarError, restoredAt } = status;
  await storedStatus.write(transaction, { calendarError, restoredAt });
  // The pulled preferences say the same, but are skipped while a local edit of them is queued.
  if (calendarError) await transaction.update(preferences).set({ calendarLinked: false });
}

/**
 * Queues every record that is not generated, with its `updatedAt` unchanged, and resets the cursor: the device cannot
 * tell which versions a restored server lacks. A note is marked as unedited by a `baseUpdatedAt` equal to `updatedAt`.
 */
export async function queueFullResync(transaction: Transaction): Promise<void> {
  for (const entity of ENTITY_NAMES) {
    await transaction.run(sql`
      insert or ignore into ${outbox} (entity, record_id, updated_at, base_updated_at)
      select ${entity}, id, updated_at, ${entity === 'notes' ? sql`updated_at` : null}
      from ${ENTITY_TABLES[entity]} where updated_at > ${EPOCH_TIMESTAMP}
    `);
  }
  await transaction.update(syncState).set({ cursor: null, reconciledDate: null });
}
