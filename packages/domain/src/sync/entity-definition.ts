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

/** A later time has a year of six digits, which is not a valid timestamp. */
const MAX_TIMESTAMP_MS = Date.parse('9999-12-31T23:59:59.999Z');

/** Returns `max(nowMs, previousTimestamp + 1 ms)`, so that a version always follows the one it replaces. */
export function getNextTimestamp(previousTimestamp: string | undefined, nowMs: number): string {
  const previousMs = previousTimestamp ? Date.parse(previousTimestamp) : 0;
  return new Date(Math.min(Math.max(nowMs, previousMs + 1), MAX_TIMESTAMP_MS)).toISOString();
}

export interface EntityDefinition<Entity extends SyncRecord> {
  schema: ObjectSchema<Entity>;
  /** Fields that a write may omit: they keep their stored value, or take this one on insert. */
  defaults: Partial<Entity>;
  /** Fields that only the server writes. Each needs an entry in `defaults`. */
  serverOwnedFields?: readonly (keyof Entity)[];
}
