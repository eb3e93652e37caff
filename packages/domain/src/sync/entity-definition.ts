import type { ObjectSchema } from 'yup';
import { booleanField, idField, timestampField } from '../validation/fields';

export interface SyncRecord {
  id: string;
  updatedAt: string;
  /** A tombstone keeps all its other fields. */
  deleted: boolean;
}

export const syncRecordFields = { id: idField, updatedAt: timestampField, deleted: booleanField };

/** The `updatedAt` of a generated record; any user edit is later. */
export const EPOCH_TIMESTAMP = '1970-01-01T00:00:00.000Z';

/** Returns `max(nowMs, previousTimestamp + 1 ms)`, so that a version always follows the one it replaces. */
export function getNextTimestamp(previousTimestamp: string | undefined, nowMs: number): string {
  return new Date(Math.max(nowMs, Date.parse(previousTimestamp ?? EPOCH_TIMESTAMP) + 1)).toISOString();
}

export interface EntityDefinition<Entity extends SyncRecord> {
  schema: ObjectSchema<Entity>;
  /** Fields that a write may omit: they keep their stored value, or take this one on insert. */
  defaults: Partial<Entity>;
  /** Fields that only the server writes. Each needs an entry in `defaults`. */
  serverOwnedFields?: readonly (keyof Entity)[];
}
