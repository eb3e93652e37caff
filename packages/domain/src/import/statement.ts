import { DEFAULT_TIME_ZONE } from '../dates/time-zone';
import { CodedError } from '../errors';
import { MAX_IMPORT_BYTES } from '../limits';
import type { Currency } from '../money/currency';
import { parseAmountCell } from './amount-cell';
import { parseCsv } from './csv';
import { detectDateOrder, parseDateCell, type AmbiguousDate, type DateOrder } from './date-cell';
import { runToCompletion, visitIncrementally, type IncrementalTask } from './incremental-task';
import {
  AMOUNT_ROLES,
  detectColumns,
  hasRequiredColumns,
  type AmountRole,
  type StatementColumns,
} from './statement-columns';
import { parseStatementRow, type StatementFormat, type StatementRow, type StatementRowError } from './statement-row';
import { assertRowCount, isBlankRow, isSummaryRow, type RowError, type Table } from './table';

export interface StatementOptions extends StatementColumns {
  /** Applies to rows that name no currency. */
  currency: Currency;
  timeZone: string;
  /** Applies when the file's dates do not settle the order. */
  dateOrder?: DateOrder;
  /** The type of a positive amount in a signed column; `income` by default. Card statements use `expense`. */
  positiveType?: 'income' | 'expense';
}

export interface Statement {
  rows: StatementRow[];
  errors: RowError<StatementRowError>[];
  ambiguousDate: AmbiguousDate | null;
  /** Whether `positiveType` decides the types: there is an amount column and no type column. */
  isTypedBySign: boolean;
  /** True of a card statement and of a list of expenses, where positive amounts are not incomes. */
  isMostlyPositive: boolean;
}

function isRepeatedHeader(cells: string[], { headers, columnIndexes: { date = 0 } }: StatementColumns): boolean {
  return Boolean(headers[date]) && cells[date] === headers[date];
}

function* countSigns(
  rows: Table,
  { columnIndexes }: StatementColumns,
): IncrementalTask<Record<'positive' | 'negative', Record<AmountRole, number>>> {
  const zeroCounts = { amount: 0, usdAmount: 0, debit: 0, credit: 0 };
  const counts = { positive: { ...zeroCounts }, negative: { ...zeroCounts } };
  const roles = AMOUNT_ROLES.filter((role) => columnIndexes[role] !== undefined);
  yield* visitIncrementally(rows, (cells) => {
    for (const role of roles) {
      const amount = parseAmountCell(cells[columnIndexes[role] ?? -1] ?? '');
      if (typeof amount === 'number' && amount !== 0) counts[amount > 0 ? 'positive' : 'negative'][role]++;
    }
  });
  return counts;
}

export function* readStatement(table: Table, options: StatementOptions): IncrementalTask<Statement> {
  const { firstRowIndex, columnIndexes, timeZone } = options;
  const dataRows = table.slice(firstRowIndex);
  const dateIndex = columnIndexes.date ?? -1;
  const { ambiguousDate, dateOrder: detectedOrder } = yield* detectDateOrder(dataRows, dateIndex);
  const dateOrder = (ambiguousDate && options.dateOrder) ?? detectedOrder;
  const { positive, negative } = yield* countSigns(dataRows, options);
  const negativeCount = negative.amount + negative.usdAmount;
  const isMostlyPositive = positive.amount + positive.usdAmount > negativeCount;
  const expenseSign = options.positiveType === 'expense' ? 1 : -1;
  const format: StatementFormat = {
    ...options,
    hasNegativeAmounts: negativeCount > 0,
    isMostlyPositive,
    // Banks write debits with either sign; the less frequent one marks a reversal.
    expenseSigns: {
      amount: expenseSign,
      usdAmount: expenseSign,
      debit: Math.sign(positive.debit - negative.debit),
      credit: -1,
    },
  };

  const rows: StatementRow[] = [];
  const errors: Statement['errors'] = [];
  yield* visitIncrementally(dataRows, (cells, index) => {
    const rowNumber = firstRowIndex + index + 1;
    const date = parseDateCell(cells[dateIndex] ?? '', dateOrder, timeZone);
    if (!date && (isBlankRow(cells) || isSummaryRow(cells) || isRepeatedHeader(cells, options))) return;
    const result = date ? parseStatementRow(cells, rowNumber, date, format) : 'date_invalid';
    if (typeof result === 'string') errors.push({ rowNumber, code: result });
    else rows.push(result);
  });
  assertRowCount(rows.length + errors.length);
  const isTypedBySign =
    columnIndexes.type === undefined && (columnIndexes.amount ?? columnIndexes.usdAmount) !== undefined;
  return { rows, errors, ambiguousDate, isTypedBySign, isMostlyPositive };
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
