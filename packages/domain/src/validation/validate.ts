import { ValidationError, type Schema } from 'yup';
import { CodedError } from '../errors';

export interface ValidationIssue {
  path: string;
  code: string;
  /** The bound that was crossed, for codes such as `text_too_long`. */
  limit?: number;
}

function toValidationIssue({ path = '', message, params }: ValidationError): ValidationIssue {
  const limit = params?.max ?? params?.min;
  return {
    path,
    code: /^[a-z_]+$/.test(message) ? message : 'invalid_value',
    ...(typeof limit === 'number' && { limit }),
  };
}

/** Validates `value` without casting it. The result is empty when `value` is valid. */
export function listValidationIssues(schema: Schema, value: unknown): ValidationIssue[] {
  try {
    schema.validateSync(value, { strict: true, abortEarly: false, disableStackTrace: true });
    return value === undefined ? [{ path: '', code: 'invalid_value' }] : [];
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return (error.inner.length > 0 ? error.inner : [error]).map(toValidationIssue);
  }
}

/** A value that a schema refused. The message names the path and never the value, which may be user text. */
export class InvalidValueError extends CodedError {
  readonly limit: number | undefined;

  constructor({ path, code, limit }: ValidationIssue) {
    super(code, `${path || 'value'} failed validation with ${code}${limit === undefined ? '' : `, limit=${limit}`}`);
    this.limit = limit;
  }
}

/** Returns `value` typed by `schema`, or throws an `InvalidValueError` for its first issue. */
export function validateValue<Value>(schema: Schema<Value>, value: unknown): Value {
  const [issue] = listValidationIssues(schema, value);
  if (issue) throw new InvalidValueError(issue);
  return value as Value;
}
