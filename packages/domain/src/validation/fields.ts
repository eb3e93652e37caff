import {
  boolean,
  mixed,
  number,
  setLocale,
  string,
  type MixedSchema,
  type NumberSchema,
  type Schema,
  type StringSchema,
} from 'yup';
import { isCalendarDate } from '../dates/calendar-date';
import { MAX_AMOUNT_MINOR, MAX_DATE, MIN_DATE } from '../limits';
import { CURRENCIES } from '../money/currency';
import { parseAmount } from '../money/parse-amount';
import { removeUnstorableCharacters } from '../text';
import { listValidationIssues } from './validate';

// Validation messages are error codes. A failure that keeps yup's own message is reported as `invalid_value`.

// yup's own message serializes the value, which overflows the stack or the heap when it is deep or large.
setLocale({ mixed: { notType: 'invalid_value' } });

const UUID_PATTERN = /^[0-9a-f]{8}-[0-9a-f]{4}-[1-8][0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$/;
const TIMESTAMP_PATTERN = /^.{10}T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;

export function isRecordId(value: unknown): value is string {
  return typeof value === 'string' && UUID_PATTERN.test(value);
}

function isTimestamp(text: string): boolean {
  return TIMESTAMP_PATTERN.test(text) && text >= MIN_DATE && isCalendarDate(text.slice(0, 10));
}

/** A string that fails with `code` unless `isValid` accepts it. */
export function createStringField(code: string, isValid: (text: string) => boolean): StringSchema<string> {
  return string()
    .defined()
    .test({ name: code, message: code, skipAbsent: true, test: (text) => isValid(text) });
}

export function createTextField(maxLength: number): StringSchema<string> {
  return createStringField('text_invalid', (text) => removeUnstorableCharacters(text) === text).max(
    maxLength,
    'text_too_long',
  );
}

export function createRequiredTextField(maxLength: number): StringSchema<string> {
  return createTextField(maxLength).matches(/\S/, 'text_required');
}

export function createEnumField<Value extends string>(values: readonly Value[]): StringSchema<Value> {
  return string().defined().oneOf(values);
}

export function createIntegerField(minValue: number, maxValue: number): NumberSchema<number> {
  return number().defined().integer().min(minValue, 'number_too_small').max(maxValue, 'number_too_large');
}

/** Checks the length first and stops at the first invalid item; yup's `array` builds an error for every item. */
export function createListField<Item>(
  itemSchema: Schema<Item>,
  maxLength: number,
  lengthCode = 'invalid_value',
): MixedSchema<Item[]> {
  return mixed((value): value is Item[] => Array.isArray(value))
    .defined()
    .test('items', (items, { path, createError }) => {
      if (items.length > maxLength) return createError({ message: lengthCode, params: { max: maxLength } });
      for (const [index, item] of items.entries()) {
        const [issue] = listValidationIssues(itemSchema, item);
        if (!issue) continue;
        const issuePath = `${path}[${index}]${issue.path && `.${issue.path}`}`;
        return createError({ path: issuePath, message: issue.code, params: { max: issue.limit } });
      }
      return true;
    });
}

export const idField = createStringField('id_invalid', isRecordId);
export const booleanField = boolean().defined();
export const currencyField = createEnumField(CURRENCIES);
export const colorField = createStringField('color_invalid', (text) => /^#[0-9A-Fa-f]{6}$/.test(text));

/** ISO 8601 UTC with milliseconds, so that string order is chronological order. */
export const timestampField = createStringField('timestamp_invalid', isTimestamp);
export const timeOfDayField = createStringField('time_invalid', (text) => /^([01]\d|2[0-3]):[0-5]\d$/.test(text));
export const dateField = createStringField(
  'date_invalid',
  (text) => isCalendarDate(text) && text >= MIN_DATE && text <= MAX_DATE,
);

export const amountMinorField = number()
  .defined()
  .integer('amount_invalid')
  .min(1, 'amount_not_positive')
  .max(MAX_AMOUNT_MINOR, 'amount_too_large');

/** The text of an amount input. A form validates it in place of `amountMinorField`. */
export const amountDraftField = string()
  .defined()
  .test('amount', (text, context) => {
    const parsedAmount = parseAmount(text);
    return parsedAmount.ok || context.createError({ message: parsedAmount.code });
  });

/** Pesos per dollar as an exact decimal with a point, such as `1450.50`. */
export const usdArsField = createStringField(
  'rate_invalid',
  (text) => /^\d{1,9}(\.\d{1,4})?$/.test(text) && /[1-9]/.test(text),
);
