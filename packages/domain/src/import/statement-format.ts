import type { Currency } from '../money/currency';
import type { MovementType } from '../money/movement';
import { parseAmountCell } from './amount-cell';
import { AMOUNT_ROLES, listAmountColumns, type AmountColumn, type AmountRole } from './amount-columns';
import { findNamedCurrency, findTitleCurrency, type NamedCurrency } from './currency-labels';
import { visitIncrementally, type IncrementalTask } from './incremental-task';
import type { StatementColumns } from './statement-columns';
import { isBlankRow, isSummaryRow, type Table } from './table';
import { parseTypeCell } from './type-cell';

export interface FormatOptions extends StatementColumns {
  /** Applies to rows that name no currency. */
  currency: Currency;
  /** The type of a positive amount in a signed column; `income` by default. Card statements use `expense`. */
  positiveType?: 'income' | 'expense';
}

/** What is decided once for the whole file, or for one of its sections. */
export interface StatementFormat extends StatementColumns {
  /** Applies when neither a row nor its header names a currency. */
  currency: NamedCurrency;
  amountColumns: AmountColumn[];
  /** The currency that each header names, by column index. */
  headerCurrencies: (NamedCurrency | undefined)[];
  /** The sign that an expense has in each amount column; 0 when the column's sign carries no meaning. */
  expenseSigns: Record<AmountRole, number>;
  /** Positive rows minus negative rows, for each type that the type column states. */
  signSumsByType: Partial<Record<MovementType, number>>;
  /** The type of positive amounts under a title such as "Ingresos". */
  sectionType?: MovementType;
  hasNegativeAmounts: boolean;
  isMostlyPositive: boolean;
}

export function* detectFormat(table: Table, options: FormatOptions): IncrementalTask<StatementFormat> {
  const { firstRowIndex, headers, columnIndexes } = options;
  const roles = AMOUNT_ROLES.filter((role) => role !== 'credit' && columnIndexes[role] !== undefined);
  const signSums = { amount: 0, usdAmount: 0, debit: 0, credit: 0 };
  const signSumsByType: StatementFormat['signSumsByType'] = {};
  let hasNegativeAmounts = false;
  yield* visitIncrementally(table.slice(firstRowIndex), (cells) => {
    const type = parseTypeCell(cells[columnIndexes.type ?? cells.length] ?? '');
    for (const role of roles) {
      const amount = parseAmountCell(cells[columnIndexes[role] ?? cells.length] ?? '');
      if (typeof amount === 'string') continue;
      signSums[role] += Math.sign(amount);
      hasNegativeAmounts ||= amount < 0 && role !== 'debit';
      if (type) signSumsByType[type] = (signSumsByType[type] ?? 0) + Math.sign(amount);
    }
  });

  const expenseSign = options.positiveType === 'expense' ? 1 : -1;
  const titleCurrency = findTitleCurrency(listTitleRows(table, options));
  return {
    ...options,
    currency: titleCurrency === 'unsupported' ? titleCurrency : options.currency,
    amountColumns: [...listAmountColumns(columnIndexes), ...options.extraColumns],
    headerCurrencies: headers.map(findNamedCurrency),
    // Banks write debits with either sign; the less frequent one marks a reversal.
    expenseSigns: { amount: expenseSign, usdAmount: expenseSign, debit: Math.sign(signSums.debit), credit: -1 },
    signSumsByType,
    hasNegativeAmounts,
    isMostlyPositive: signSums.amount + signSums.usdAmount > 0,
  };
}

export function listTitleRows(table: Table, { firstRowIndex, headers }: StatementColumns): Table {
  return table.slice(0, headers.length > 0 ? firstRowIndex - 1 : firstRowIndex);
}

/** Returns the format of the rows below a blank row, total, repeated header or section title; null for any other. */
export function applyUndatedRow(format: StatementFormat, cells: string[]): StatementFormat | null {
  if (isBlankRow(cells) || isSummaryRow(cells)) return format;
  const dateIndex = format.columnIndexes.date ?? 0;
  if (cells[dateIndex] && cells[dateIndex] === format.headers[dateIndex]) {
    return { ...format, headerCurrencies: cells.map(findNamedCurrency) };
  }
  const [title = '', ...otherCells] = cells.filter((cell) => cell.trim());
  if (AMOUNT_ROLES.some((role) => /\d/.test(cells[format.columnIndexes[role] ?? cells.length] ?? ''))) return null;
  const currency = findTitleCurrency([cells]);
  const sectionType = (['expense', 'income', 'saving'] as const).find((type) => type === parseTypeCell(title));
  // Any other title ends a typed section. Text with a digit may be a damaged movement, so it is reported.
  const isSectionTitle = (sectionType ?? format.sectionType) && otherCells.length === 0 && !/\d/.test(title);
  return currency || isSectionTitle ? { ...format, currency: currency ?? format.currency, sectionType } : null;
}
