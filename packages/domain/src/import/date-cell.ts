import { addDaysToDate, isCalendarDate, type CalendarDate } from '../dates/calendar-date';
import { getDateInTimeZone } from '../dates/time-zone';
import { MAX_DATE, MIN_DATE } from '../limits';
import { normalizeSearchText } from '../text';
import { visitIncrementally, type IncrementalTask } from './incremental-task';
import type { Table } from './table';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface AmbiguousDate extends Record<DateOrder, CalendarDate> {
  text: string;
}

export interface DateOrderDetection {
  dateOrder: DateOrder;
  /** A date with two interpretations. It is null when the file's own dates settle the order. */
  ambiguousDate: AmbiguousDate | null;
}

const MONTH_NAMES = [
  'enero january',
  'febrero february',
  'marzo march',
  'abril april',
  'mayo may',
  'junio june',
  'julio july',
  'agosto august',
  'septiembre setiembre september',
  'octubre october',
  'noviembre november',
  'diciembre december',
].map((names) => names.split(' '));

const MAX_DATE_CELL_LENGTH = 80;
const TIME_SUFFIX = /(?:t|[\s,]+)\d{1,2}:\d{2}[\d:.\s+-]*(?:[ap]\.?\s?m\.?|hs?\.?|z|utc|gmt|art)?[\d:\s+-]*$/;
const FILLER_WORDS = /\b(?:de|del|of)\b/g;
const WEEKDAY_NAME = /^(?:lun|mar|mie|jue|vie|sab|dom|mon|tue|wed|thu|fri|sat|sun)[a-z]*$/;
const ZONED_TIMESTAMP = /^\d{4}-\d\d-\d\dT(?!00:00:00)[\d:.]+(?:Z|[+-]\d\d:\d\d)$/;
const SPREADSHEET_EPOCH_DATE = '1899-12-30';

/** The rows of a file share few dates. */
function memoizeByText<Result>(compute: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    if (!results.has(text)) results.set(text, compute(text));
    return results.get(text) as Result;
  };
}

function restrictToRange(date: string): CalendarDate | null {
  return date >= MIN_DATE && date <= MAX_DATE && isCalendarDate(date) ? date : null;
}

function buildDate(year: string, month: string, day: string): CalendarDate | null {
  const fullYear = year.length === 2 ? `${year < '70' ? 20 : 19}${year}` : year;
  const monthNumber =
    month.length > 2 ? MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(month))) + 1 : month;
  return restrictToRange(`${fullYear}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`);
}

function splitDateParts(cell: string): string[] {
  const parts = normalizeSearchText(cell.trim())
    .replace(TIME_SUFFIX, '')
    .replace(FILLER_WORDS, ' ')
    .replace(/(\d)(?:st|nd|rd|th|º|°)/, '$1')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .split(/[\s,./'-]+/)
    .filter(Boolean);
  return parts.length === 4 && WEEKDAY_NAME.test(parts[0] ?? '') ? parts.slice(1) : parts;
}

/** Returns the date that `cell` denotes under each order. */
function interpretDate(cell: string): Record<DateOrder, CalendarDate | null> {
  const [first, second, third, extraPart] = cell.length > MAX_DATE_CELL_LENGTH ? [] : splitDateParts(cell);
  if (!first || !second || !third || extraPart) return { dayFirst: null, monthFirst: null };
  if (/^\d{4}$/.test(first)) {
    const date = buildDate(first, second, third);
    return { dayFirst: date, monthFirst: date };
  }
  const dayFirst = buildDate(third, second, first);
  const monthFirst = buildDate(third, first, second);
  const namedMonthDate = /[a-z]/.test(first + second) ? (dayFirst ?? monthFirst) : null;
  return { dayFirst: namedMonthDate ?? dayFirst, monthFirst: namedMonthDate ?? monthFirst };
}

export function isDateCell(cell: string): boolean {
  const { dayFirst, monthFirst } = interpretDate(cell);
  return Boolean(dayFirst ?? monthFirst);
}

/** A timestamp with an offset is dated in `timeZone`, except at midnight, which is how programs write a plain date. */
function parseDateCell(cell: string, dateOrder: DateOrder, timeZone: string): CalendarDate | null {
  const text = cell.trim();
  const serialNumber = /^(\d{5})(?:[.,]\d+)?$/.exec(text)?.[1];
  if (serialNumber) return restrictToRange(addDaysToDate(SPREADSHEET_EPOCH_DATE, Number(serialNumber)));
  const date = interpretDate(text)[dateOrder];
  const epochMs = date && ZONED_TIMESTAMP.test(text) ? Date.parse(text) : NaN;
  return Number.isNaN(epochMs) ? date : restrictToRange(getDateInTimeZone(epochMs, timeZone));
}

export function createDateCellParser(dateOrder: DateOrder, timeZone: string): (cell: string) => CalendarDate | null {
  return memoizeByText((cell) => parseDateCell(cell, dateOrder, timeZone));
}

/** Decides one order for the whole column, from the dates that are valid in only one. A tie is day first. */
export function* detectDateOrder(rows: Table, columnIndex: number): IncrementalTask<DateOrderDetection> {
  const counts = { dayFirst: 0, monthFirst: 0 };
  let ambiguousDate: AmbiguousDate | null = null;
  const interpretText = memoizeByText(interpretDate);
  yield* visitIncrementally(rows, (cells) => {
    const text = cells[columnIndex]?.trim() ?? '';
    const { dayFirst, monthFirst } = interpretText(text);
    if (dayFirst === monthFirst) return;
    if (dayFirst && monthFirst) ambiguousDate ??= { text, dayFirst, monthFirst };
    else counts[dayFirst ? 'dayFirst' : 'monthFirst']++;
  });
  const isSettled = counts.dayFirst > 0 !== counts.monthFirst > 0;
  return {
    dateOrder: counts.monthFirst > counts.dayFirst ? 'monthFirst' : 'dayFirst',
    ambiguousDate: isSettled ? null : ambiguousDate,
  };
}
