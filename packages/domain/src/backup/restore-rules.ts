import { dequal as isDeepEqual } from 'dequal/lite';
import { indexById } from '../collections';
import type { Budget } from '../money/budget';
import { createBudgetId } from '../money/budget-progress';
import type { Category } from '../money/category';
import { createDefaultCategories } from '../money/default-categories';
import { completeRecord, ENTITY_DEFINITIONS, type EntityName, type EntityRecord } from '../sync/entities';
import { EPOCH_TIMESTAMP, getNextTimestamp } from '../sync/entity-definition';
import { normalizeSearchText } from '../text';
import { validateValue } from '../validation/validate';
import type { Backup } from './backup-format';

/** The `updatedAt` of the preferences and the default categories until the user edits them. */
const INITIAL_TIMESTAMP = getNextTimestamp(EPOCH_TIMESTAMP, 0);
/** Deeper than any valid record. */
const MAX_RECORD_DEPTH = 10;

/** The account that receives a restore, as it is before the first write. */
export interface RestoreTarget {
  userId: string;
  /** Tombstones included. */
  categories: Category[];
  /** The groups whose shares the server writes, or once wrote, into this account. */
  groupIds: ReadonlySet<string | null>;
  /** Whether it has no live record besides its preferences and categories. */
  isEmpty: boolean;
}

interface RestoreRules {
  /** Rewrites a record of the backup for the target account; null when it must be left out. */
  adaptRecord(entity: EntityName, record: EntityRecord): EntityRecord | null;
  /** Returns what to write for an adapted record, or null to keep `storedRecord`. */
  resolveRecord(entity: EntityName, record: EntityRecord, storedRecord: EntityRecord | undefined): EntityRecord | null;
}

function hasEqualContent(record: object, otherRecord: object): boolean {
  return isDeepEqual({ ...record, updatedAt: null }, { ...otherRecord, updatedAt: null });
}

/** Maps the ids that derive from the user's id, and those of categories that the target has under the same name. */
function buildIdMap(backup: Backup, target: RestoreTarget): Map<string, string> {
  const idMap = new Map([[backup.userId, target.userId]]);
  const getKey = ({ kind, name }: Category): string => `${kind}:${normalizeSearchText(name)}`;
  const storedCategories = indexById(target.categories);
  const backupCategories = indexById(backup.records.categories ?? []);
  const targetDefaults = createDefaultCategories(target.userId, 'en');
  const defaultIds = new Set(targetDefaults.map(({ id }) => id));
  const customIdsByKey = new Map(
    target.categories
      .filter(({ id, deleted }) => !deleted && !defaultIds.has(id) && !backupCategories.has(id))
      .map((category) => [getKey(category), category.id]),
  );
  for (const category of backupCategories.values()) {
    const existingId = customIdsByKey.get(getKey(category));
    if (existingId && !category.deleted && !storedCategories.has(category.id)) idMap.set(category.id, existingId);
  }
  createDefaultCategories(backup.userId, 'en').forEach(({ id }, index) =>
    idMap.set(id, targetDefaults[index]?.id ?? id),
  );
  return idMap;
}

/** Replaces nested ids too, so that a reference inside a rule's template or a later entity is not missed. */
function replaceIds(value: unknown, idMap: ReadonlyMap<string, string>, depth = 0): unknown {
  if (depth > MAX_RECORD_DEPTH) return value;
  if (typeof value === 'string') return idMap.get(value) ?? value;
  if (Array.isArray(value)) return value.map((item) => replaceIds(item, idMap, depth + 1));
  if (typeof value !== 'object' || value === null) return value;
  // An object is copied only when it changes, which the points of walks never do.
  let fields = value as Record<string, unknown>;
  for (const key in value) {
    const item = replaceIds(fields[key], idMap, depth + 1);
    if (item !== fields[key]) fields = { ...fields, [key]: item };
  }
  return fields;
}

export function createRestoreRules(backup: Backup, target: RestoreTarget): RestoreRules {
  const isSameAccount = backup.userId === target.userId;
  // Ids are derived from these records' fields before the writer validates them.
  for (const entity of ['categories', 'budgets'] as const) {
    for (const record of backup.records[entity] ?? []) {
      validateValue<unknown>(ENTITY_DEFINITIONS[entity].schema, completeRecord(entity, record, undefined));
    }
  }
  const idMap = buildIdMap(backup, target);

  function shouldReplace(entity: EntityName, record: EntityRecord, storedRecord: EntityRecord): boolean {
    const isUnedited = storedRecord.updatedAt === INITIAL_TIMESTAMP;
    // The only deletion that a restore applies is that of a default category which nothing can be using.
    if (record.deleted) return entity === 'categories' && isUnedited && target.isEmpty;
    // A device edits the preferences by itself when it reports its time zone.
    if (entity === 'preferences' && target.isEmpty && !isSameAccount) return true;
    return isUnedited || storedRecord.deleted || record.updatedAt > storedRecord.updatedAt;
  }

  return {
    adaptRecord(entity, record) {
      // The server maintains a member's group shares. Elsewhere they become ordinary movements, which keeps the totals.
      const groupId = 'groupId' in record ? record.groupId : null;
      if (groupId && target.groupIds.has(groupId)) return null;
      const adaptedRecord = completeRecord(
        entity,
        isSameAccount ? record : (replaceIds(record, idMap) as object),
        undefined,
      );
      if (entity === 'preferences') adaptedRecord.id = target.userId;
      if (entity === 'budgets' && !isSameAccount)
        adaptedRecord.id = createBudgetId(target.userId, adaptedRecord as Budget);
      return adaptedRecord;
    },

    resolveRecord(entity, record, storedRecord) {
      // A generated record is derived again from its source, unless the user has edited or deleted it since.
      if (!storedRecord || storedRecord.updatedAt === EPOCH_TIMESTAMP) {
        return record.updatedAt === EPOCH_TIMESTAMP ? null : record;
      }
      const deviceFields = 'timeZone' in storedRecord && { timeZone: storedRecord.timeZone };
      const replacement = completeRecord(entity, { ...record, ...deviceFields }, storedRecord);
      return shouldReplace(entity, record, storedRecord) && !hasEqualContent(replacement, storedRecord)
        ? replacement
        : null;
    },
  };
}
