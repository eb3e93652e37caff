import { MAX_SYNC_BYTES, type EntityName } from '@libreta/domain';
import { and, eq, sql, sum } from 'drizzle-orm';
import { HttpError } from '../http/http-error';
import { ENTITY_TABLES } from './entity-tables';
import type { RecordWriter } from './record-writer';

const MAX_STORED_BYTES = 2 * MAX_SYNC_BYTES;
const LARGE_ENTITIES: readonly EntityName[] = ['notes', 'walks', 'recurringRules'];

/** A push loads the stored version of each id, which can be far larger than the pushed one. A device halves on 413. */
export async function assertStoredSize(writer: RecordWriter, entity: EntityName, ids: string[]): Promise<void> {
  if (ids.length < 2 || !LARGE_ENTITIES.includes(entity)) return;
  const table = ENTITY_TABLES[entity];
  const [row] = await writer.transaction
    .select({ byteCount: sum(table.byteCount) })
    .from(table)
    .where(and(eq(table.userId, writer.userId), sql`${table.id} = any(${sql.param(ids)})`));
  if (Number(row?.byteCount) > MAX_STORED_BYTES) {
    throw new HttpError(413, 'body_too_large', `The stored ${entity} of this push exceed ${MAX_STORED_BYTES} bytes`);
  }
}
