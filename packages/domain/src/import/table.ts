import { CodedError } from '../errors';
import { MAX_IMPORT_ROW_COUNT } from '../limits';
import { normalizeSearchText, removeUnstorableCharacters } from '../text';

/** The cells of a CSV file or a worksheet. Index 0 is the row that a spreadsheet numbers 1. */
export type Table = string[][];

export interface RowError<Code extends string = string> {
  rowNumber: number;
  code: Code;
}

/** The header must be within this many rows of the top. */
export const MAX_PREAMBLE_ROW_COUNT = 100;

/** The height of a worksheet. It bounds blank rows, which the row limit does not count. */
export const MAX_ROW_NUMBER = 2 ** 20;

export function assertRowCount(rowCount: number): void {
  if (rowCount <= MAX_IMPORT_ROW_COUNT) return;
  throw new CodedError('too_many_rows', `rowCount=${rowCount} exceeds ${MAX_IMPORT_ROW_COUNT}`);
}

/** Refuses a table while it is being read, before its header is known. */
export function assertTableSize(rowCount: number, filledRowCount: number): void {
  assertRowCount(rowCount > MAX_ROW_NUMBER + 1 ? rowCount : filledRowCount - MAX_PREAMBLE_ROW_COUNT);
}

export function isBlankRow(cells: readonly string[]): boolean {
  return cells.every((cell) => cell.trim() === '');
}

/** Reduces a header or an enumerated value to unaccented lower-case words. */
export function normalizeLabel(text: string): string {
  return normalizeSearchText(text)
    .replace(/[^a-z0-9$]+/g, ' ')
    .trim();
}

export function isSummaryRow(cells: readonly string[]): boolean {
  const firstLabel = normalizeLabel(cells.find((cell) => cell.trim() !== '') ?? '');
  return /^(?:sub ?|grand )?total(?:es|s)?\b|^(?:saldo|balance|suma?)\b/.test(firstLabel);
}

export function listColumnValues(rows: Table, columnIndex: number): string[] {
  return rows.map((cells) => cells[columnIndex]?.trim() ?? '').filter(Boolean);
}

/** A spreadsheet evaluates a CSV cell that starts like this, unless an apostrophe precedes it. */
const FORMULA_PREFIX = /^['\s]*[=+\-@]/;

export function escapeFormula(text: string): string {
  return FORMULA_PREFIX.test(text) ? `'${text}` : text;
}

/** Inverts `escapeFormula`, and returns one storable line of at most `maxLength` characters. */
export function parseTextCell(cell: string, maxLength: number): string {
  if (cell === '') return cell;
  const text = cell.startsWith("'") && FORMULA_PREFIX.test(cell) ? cell.slice(1) : cell;
  return removeUnstorableCharacters(text.replace(/\s+/g, ' ').trim().normalize().slice(0, maxLength)).trim();
}
