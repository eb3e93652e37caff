import { CodedError } from '../errors';
import { ENTITY_DEFINITIONS, type EntityName, type EntityRecord } from '../sync/entities';
import { EPOCH_TIMESTAMP } from '../sync/entity-definition';
import { RECORD_GENERATORS } from '../sync/generated-records';
import type { CalendarDate } from '../dates/calendar-date';
import type { RecordChanges } from '../sync/protocol';
import { isRecordId, timestampField } from '../validation/fields';

const BACKUP_FORMAT = 'libreta-backup';
/** Increases when a field is removed or changes its meaning. A new entity or a new defaulted field needs no increase. */
const BACKUP_VERSION = 1;

/** Just under the longest string that V8 can hold. */
export const MAX_BACKUP_BYTES = 500 * 1024 * 1024;

export interface Backup {
  createdAt: string;
  userId: string;
  /** Only `id` and `updatedAt` are checked on parsing; the other fields are validated when they are written. */
  records: RecordChanges;
}

/** A tombstone is kept only when other records depend on it: it still produces some, or it suppresses a derived one. */
export function belongsInBackup(entity: EntityName, record: EntityRecord, today: CalendarDate): boolean {
  if (!record.deleted) return true;
  if (record.updatedAt === EPOCH_TIMESTAMP || ('importId' in record && (record.importId ?? record.groupId)))
    return false;
  const hasDerivedId = record.id[14] === '5';
  return (
    (hasDerivedId && entity === 'categories') ||
    RECORD_GENERATORS.some(
      (generator) =>
        (hasDerivedId && generator.targetEntity === entity) ||
        (generator.sourceEntity === entity && generator.produceRecords(record, today).length > 0),
    )
  );
}

/** Assembles the file from records that are already JSON text, one per line. */
export function formatBackup(
  metadata: Omit<Backup, 'records'>,
  serializedRecords: ReadonlyMap<EntityName, string[]>,
): string {
  const header = JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...metadata }).slice(1, -1);
  const lists = [...serializedRecords].map(([entity, lines]) => `"${entity}":[\n${lines.join(',\n')}\n]`);
  return `{${header},"records":{\n${lists.join(',\n')}\n}}\n`;
}

function isPlainObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** An unknown entity or field is refused, because restoring the rest would silently drop it. */
function assertRecordList(entity: string, records: unknown): void {
  if (!Object.hasOwn(ENTITY_DEFINITIONS, entity))
    throw new CodedError('backup_too_new', 'records has an unknown entity');
  if (!Array.isArray(records)) throw new CodedError('backup_invalid', `records.${entity} is not an array`);
  const { fields } = ENTITY_DEFINITIONS[entity as EntityName].schema;
  records.forEach((record: unknown, index) => {
    if (
      !isPlainObject(record) ||
      !isRecordId(record.id) ||
      typeof record.updatedAt !== 'string' ||
      !(Date.parse(record.updatedAt) >= 0)
    ) {
      throw new CodedError('backup_invalid', `records.${entity}[${index}] lacks a valid id or updatedAt`);
    }
    if (Object.keys(record).some((field) => !(field in fields))) {
      throw new CodedError('backup_too_new', `records.${entity}[${index}] has an unknown field`);
    }
  });
}

export function parseBackup(text: string): Backup {
  // Parsing some other large JSON file could exhaust memory.
  if (!text.includes(BACKUP_FORMAT)) throw new CodedError('backup_invalid', `text lacks format=${BACKUP_FORMAT}`);
  let content: unknown;
  try {
    content = JSON.parse(text);
  } catch {
    // The SyntaxError quotes the text, so it is not kept as the cause.
    throw new CodedError('backup_invalid', 'text is not JSON');
  }
  const { format, version, createdAt, userId, records } = isPlainObject(content)
    ? content
    : ({} as Record<string, unknown>);
  if (format !== BACKUP_FORMAT || typeof version !== 'number') {
    throw new CodedError('backup_invalid', `format must be ${BACKUP_FORMAT} and version must be a number`);
  }
  if (version > BACKUP_VERSION) throw new CodedError('backup_too_new', `version=${version} exceeds ${BACKUP_VERSION}`);
  if (!isRecordId(userId) || !timestampField.isValidSync(createdAt, { strict: true }) || !isPlainObject(records)) {
    throw new CodedError('backup_invalid', 'userId, createdAt or records is malformed');
  }
  for (const [entity, list] of Object.entries(records)) assertRecordList(entity, list);
  return { createdAt, userId, records };
}
