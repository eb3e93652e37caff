import { ENTITY_NAMES, EPOCH_TIMESTAMP, indexById } from '@libreta/domain';
import { expect } from 'vitest';

/** A replica that never derived a record needs no tombstone for it. */
function indexComparableRecords(records) {
  return indexById(records.filter(({ deleted, updatedAt }) => !deleted || updatedAt !== EPOCH_TIMESTAMP));
}

async function expectEqualReplicas({ devices, serverRecords }) {
  for (const device of devices) {
    expect(await device.countOutboxEntries()).toEqual({ unsentCount: 0, rejectedCount: 0 });
    for (const entity of ENTITY_NAMES) {
      expect(indexComparableRecords(await device.listRecords(entity))).toEqual(
        indexComparableRecords(serverRecords[entity]),
      );
    }
  }
}

/** Entities whose stored version can combine two edits; their own invariants cover them. */
const MERGED_ENTITIES = ['recurringRules', 'notes'];

function expectLatestEditsKept({ userWrites, serverRecords }) {
  for (const { entity, record } of userWrites) {
    const storedRecord = serverRecords[entity].find(({ id }) => id === record.id);
    expect(storedRecord.updatedAt >= record.updatedAt).toBe(true);
    if (!MERGED_ENTITIES.includes(entity)) expect(userWrites.map((write) => write.record)).toContainEqual(storedRecord);
  }
}

export const REPLICA_INVARIANTS = [expectEqualReplicas, expectLatestEditsKept];
