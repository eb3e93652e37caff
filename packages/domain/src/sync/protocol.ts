import type { BaseVersion } from '../notes/note';
import type { EntityName, EntityRecord } from './entities';

export type RecordChanges = { [Name in EntityName]?: EntityRecord<Name>[] };

export interface PushRequest {
  deviceId: string;
  changes: { [Name in EntityName]?: (EntityRecord<Name> & Partial<BaseVersion>)[] };
}

export interface RejectedRecord {
  entity: string;
  /** Null when the pushed record had no usable id. */
  id: string | null;
  code: string;
}

export interface PushResponse {
  supersededRecords: RecordChanges;
  rejectedRecords: RejectedRecord[];
  serverTime: string;
}

export interface PullResponse {
  changes: RecordChanges;
  nextCursor: string;
  hasMore: boolean;
  serverTime: string;
  calendarError?: 'calendar_revoked';
  /** When the database was last restored from a backup. A device that sees a new value uploads its records again. */
  restoredAt?: string;
}

export interface SyncEventsResponse {
  /** Whether a pull from the request's `since` would return records. */
  hasRecordChanges: boolean;
  /** Increases whenever one of the user's groups changes. */
  groupsVersion: number;
}

/** Adds `records` to the list of `entity` in `changes`, creating the list on first use. */
export function appendChanges<Name extends EntityName>(
  changes: RecordChanges,
  entity: Name,
  records: readonly EntityRecord<Name>[],
): void {
  const lists = changes as Partial<Record<Name, EntityRecord<Name>[]>>;
  for (const record of records) (lists[entity] ??= []).push(record);
}
