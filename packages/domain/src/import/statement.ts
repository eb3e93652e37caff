import { DEFAULT_TIME_ZONE } from '../dates/time-zone';
import { CodedError } from '../errors';
import { MAX_IMPORT_BYTES } from '../limits';
import { parseCsv } from './csv';
import { createDateCellParser, detectDateOrder, type AmbiguousDate, type DateOrder } from './date-cell';
import { runToCompletion, visitIncrementally, type IncrementalTask } from './incremental-task';
import { detectColumns, hasRequiredColumns } from './statement-columns';
import { applyUndatedRow, detectFormat, listTitleRows, type FormatOptions } from './statement-format';
import { parseStatementRow, type StatementRow, type StatementRowError } from './statement-row';
import { assertRowCount, type RowError, type Table } from './table';
import { isCardTitle } from './transfer-notes';

export interface StatementOptions extends FormatOptions {
  timeZone: string;
  /** Applies when the file's dates do not settle the order. */
  dateOrder?: DateOrder;
  /** The names of the file and of its worksheet. */
  sourceNames?: string[];
}

export interface Statement {
  rows: StatementRow[];
  errors: RowError<StatementRowError>[];
  ambiguousDate: AmbiguousDate | null;
  /** Whether `positiveType` decides the types: there is an amount column and no type column. */
  isTypedBySign: boolean;
  /** True of a card statement and of a list of expenses, where positive amounts are not incomes. */
  isMostlyPositive: boolean;
  isCardStatement: boolean;
}

/** A card's statement lists its previous payment, names the card, or has installments and no user-made categories. */
function detectCardStatement(table: Table, options: StatementOptions, errors: Statement['errors']): boolean {
  const { columnIndexes, sourceNames = [] } = options;
  return (
    errors.some(({ code }) => code === 'card_payment') ||
    [...sourceNames, ...listTitleRows(table, options).map((cells) => cells.join(' '))].some(isCardTitle) ||
    (columnIndexes.installment !== undefined && columnIndexes.category === undefined)
  );
}

export function* readStatement(table: Table, options: StatementOptions): IncrementalTask<Statement> {
  const { firstRowIndex, columnIndexes, timeZone } = options;
  const dataRows = table.slice(firstRowIndex);
  const dateIndex = columnIndexes.date ?? -1;
  const { ambiguousDate, dateOrder: detectedOrder } = yield* detectDateOrder(dataRows, dateIndex);
  const parseDateCell = createDateCellParser((ambiguousDate && options.dateOrder) ?? detectedOrder, timeZone);
  let format = yield* detectFormat(table, options);

  const rows: StatementRow[] = [];
  const errors: Statement['errors'] = [];
  yield* visitIncrementally(dataRows, (cells, index) => {
    const rowNumber = firstRowIndex + index + 1;
    const date = parseDateCell(cells[dateIndex] ?? '');
    const nextFormat = date ? null : applyUndatedRow(format, cells);
    if (nextFormat) {
      format = nextFormat;
      return;
    }
    const result = date ? parseStatementRow(cells, rowNumber, date, format) : 'date_invalid';
    if (typeof result === 'string') errors.push({ rowNumber, code: result });
    else rows.push(result);
  });
  assertRowCount(rows.length + errors.length);
  const isTypedBySign =
    columnIndexes.type === undefined && (columnIndexes.amount ?? columnIndexes.usdAmount) !== undefined;
  const isCardStatement = detectCardStatement(table, options, errors);
  return { rows, errors, ambiguousDate, isTypedBySign, isMostlyPositive: format.isMostlyPositive, isCardStatement };
}

interface ParsedStatement {
  rows: Pick<StatementRow, 'date' | 'type' | 'amountMinor' | 'note'>[];
  /** A fault of the whole file is reported at row 1. */
  errors: RowError[];
}

/** Parses CSV `text` in one call. Ambiguous dates are day first, and a positive amount without a type is an income. */
export function parseStatement(text: string): ParsedStatement {
  const rejectFile = (code: string): ParsedStatement => ({ rows: [], errors: [{ rowNumber: 1, code }] });
  if (text.length > MAX_IMPORT_BYTES) return rejectFile('file_too_large');
  try {
    const table = runToCompletion(parseCsv(text));
    const columns = detectColumns(table);
    if (!hasRequiredColumns(columns.columnIndexes)) return rejectFile('columns_missing');
    const options = { ...columns, currency: 'ARS', timeZone: DEFAULT_TIME_ZONE } as const;
    const { rows, errors } = runToCompletion(readStatement(table, options));
    return { rows: rows.map(({ date, type, amountMinor, note }) => ({ date, type, amountMinor, note })), errors };
  } catch (error) {
    if (error instanceof CodedError) return rejectFile(error.code);
    throw error;
  }
}
