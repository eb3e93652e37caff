import { groupByKey, indexById, type EntityName } from '@libreta/domain';
import { isNotNull } from 'drizzle-orm';
import { ENTITY_TABLES, isAnyOf, outbox, selectRecords } from '../../database';
import { defineQuery } from '../../state';
import { countOutboxEntries } from '../../sync';

const MAX_LISTED_REJECTION_COUNT = 50;
const LABEL_FIELDS = ['title', 'name', 'counterpart', 'note'];

export interface RejectedChange {
  entity: EntityName;
  id: string;
  code: string | null;
  updatedAt: string;
  /** The user's own words for the record, when it has any. */
  label: string | undefined;
}

export const useOutboxCounts = defineQuery('outboxCounts', [outbox], ({ database }) =>
  countOutboxEntries(database.reader),
);

export const useRejectedChanges = defineQuery('rejectedChanges', [outbox], async ({ database: { reader } }) => {
  const entries = await reader
    .select()
    .from(outbox)
    .where(isNotNull(outbox.rejectionCode))
    .limit(MAX_LISTED_REJECTION_COUNT);
  const changes: RejectedChange[] = [];
  for (const [entity, entityEntries] of groupByKey(entries, (entry) => entry.entity)) {
    const ids = entityEntries.map(({ recordId }) => recordId);
    const records = indexById(await selectRecords(reader, entity, isAnyOf(ENTITY_TABLES[entity].id, ids)));
    for (const { recordId: id, rejectionCode: code, updatedAt } of entityEntries) {
      const fields = records.get(id) as Record<string, string> | undefined;
      changes.push({ entity, id, code, updatedAt, label: LABEL_FIELDS.map((field) => fields?.[field]).find(Boolean) });
    }
  }
  return changes;
});
