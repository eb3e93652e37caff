import { ValidationError, type AnyObjectSchema } from 'yup';
import { listValidationIssues, type ValidationIssue } from './validate';

type Fields = Record<string, unknown>;

/** Below this, deriving a schema takes longer than it saves. */
const MIN_BATCH_SIZE = 20;

/** Whether `field` of `record` is valid without any of its tests reading another field. */
function isValidInIsolation(schema: AnyObjectSchema, record: Fields, field: string): boolean {
  let readsOtherField = false;
  const observedRecord = new Proxy(record, {
    get(target, key: string) {
      readsOtherField ||= key !== field;
      return target[key];
    },
  });
  try {
    schema.validateSyncAt(field, observedRecord, { strict: true });
    return !readsOtherField;
  } catch (error) {
    if (ValidationError.isError(error)) return false;
    throw error;
  }
}

/**
 * Returns `listValidationIssues` for the elements of `records`. yup's time is proportional to the number of fields, so
 * a field that has one value in all of `records` is validated once.
 */
export function createBatchValidator(
  schema: AnyObjectSchema,
  records: readonly object[],
): (record: object) => ValidationIssue[] {
  if (records.length < MIN_BATCH_SIZE) return (record) => listValidationIssues(schema, record);
  const firstRecord = records[0] as Fields;
  const constantFields = Object.keys(schema.fields).filter(
    (field) =>
      records.every((record) => (record as Fields)[field] === firstRecord[field]) &&
      isValidInIsolation(schema, firstRecord, field),
  );
  const reducedSchema = schema.omit(constantFields);
  return (record) =>
    listValidationIssues(reducedSchema, record).length > 0 ? listValidationIssues(schema, record) : [];
}
