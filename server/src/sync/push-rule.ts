import type { EntityName, EntityRecord, SyncRecord } from '@libreta/domain';
import type { RecordWriter } from './record-writer';

export interface PushedVersion<Entity> {
  /** Valid, and completed with the stored or default value of each omitted field. */
  pushedRecord: Entity;
  storedRecord: Entity | undefined;
  /** The record as it arrived, with any field that is not part of the entity. */
  input: object;
}

export interface Resolution<Entity> {
  id: string;
  writes?: Entity[];
  /** What the device must store in place of the record that it pushed. */
  supersedingRecord?: Entity;
  rejectionCode?: string;
}

/** What an entity adds to last write wins. */
export interface PushRule<Name extends EntityName> {
  resolveVersions?(
    versions: PushedVersion<EntityRecord<Name>>[],
    writer: RecordWriter,
    deviceId: string,
  ): Resolution<EntityRecord<Name>>[] | Promise<Resolution<EntityRecord<Name>>[]>;
  /** Runs in the push's transaction, after the records `pushedIds` and those that they generate are written. */
  afterPush?(writer: RecordWriter, pushedIds: string[]): Promise<void>;
}

export function resolveByLastWrite<Entity extends SyncRecord>({
  pushedRecord,
  storedRecord,
}: Omit<PushedVersion<Entity>, 'input'>): Resolution<Entity> {
  return storedRecord && storedRecord.updatedAt >= pushedRecord.updatedAt
    ? { id: pushedRecord.id, supersedingRecord: storedRecord }
    : { id: pushedRecord.id, writes: [pushedRecord] };
}
