import type { CalendarDate } from '../dates/calendar-date';
import type { Movement, MovementType } from '../money/movement';
import { MOVEMENT_EFFECTS } from '../money/movement-effects';
import { parseAmountCell, type AmountCellError } from './amount-cell';
import type { AmountColumn } from './amount-columns';
import type { ColumnRole } from './column-roles';
import { findNamedCurrency, parseCurrencyCell } from './currency-labels';
import type { StatementFormat } from './statement-format';
import { isBlankRow, parseTextCell } from './table';
import { isPurchaseLabel, parseTypeCell } from './type-cell';

export type MovementContent = Pick<
  Movement,
  'date' | 'type' | 'amountMinor' | 'currency' | 'note' | 'counterAmountMinor' | 'installmentLabel'
>;

export interface StatementRow extends MovementContent {
  rowNumber: number;
  categoryName: string;
  /** The id of the movement that this row was exported from; empty in files from elsewhere. */
  sourceId: string;
}

export type StatementRowError =
  | AmountCellError
  | 'date_invalid'
  | 'amount_not_positive'
  | 'amount_conflict'
  | 'currency_unsupported'
  | 'type_unknown'
  | 'sign_conflict'
  | 'exchange_invalid'
  | 'too_many_cells'
  | 'not_completed'
  | 'balance_row'
  | 'card_payment';

const MAX_NOTE_LENGTH = 200;
const MAX_CATEGORY_NAME_LENGTH = 30;
const FAILED_STATUS = /rechaz|anulad|cancel|fallid|expir|rejected|declined|failed|void/i;
const BALANCE_NOTE =
  /^(?:saldo (?:anterior|inicial|final|actual|al \d.*)|(?:sub ?)?total(?:es)?(?: (?:del? |a pagar|general|consumos|gastos|ingresos).*)?|initial_available_balance):?$/i;
const CARD_PAYMENT_NOTE = /^su pago\b/i;
const REVERSED_TYPES: Partial<Record<MovementType, MovementType>> = { expense: 'income', saving: 'withdrawal' };

function parseInstallmentCell(cell: string): string | null {
  const match = /^(?:c\.?\s?)?(\d{1,3})\s?(?:\/|de|of)\s?(\d{1,3})$/i.exec(cell);
  return match && `${Number(match[1])}/${Number(match[2])}`;
}

/** A row with the less frequent sign of its type is a refund, or a withdrawal from savings. */
function readStatedType(cell: string, signedMinor: number, format: StatementFormat): MovementType | undefined {
  if (signedMinor > 0 && !format.isMostlyPositive && isPurchaseLabel(cell)) return 'income';
  const type = parseTypeCell(cell);
  return type && signedMinor * (format.signSumsByType[type] ?? 0) < 0 ? (REVERSED_TYPES[type] ?? type) : type;
}

/** Returns undefined when the file has a type column and its signs do not tell expenses from incomes. */
function inferType(role: AmountColumn['role'], signedMinor: number, format: StatementFormat): MovementType | undefined {
  const { expenseSigns, columnIndexes, hasNegativeAmounts, signSumsByType, sectionType } = format;
  if (role === 'saving') return signedMinor > 0 ? 'saving' : 'withdrawal';
  if (role === 'amount' || role === 'usdAmount') {
    if (columnIndexes.type !== undefined && (!hasNegativeAmounts || (signSumsByType.expense ?? 0) > 0))
      return undefined;
    if (sectionType && signedMinor > 0) return sectionType;
  }
  return signedMinor * expenseSigns[role] >= 0 ? 'expense' : 'income';
}

export function parseStatementRow(
  cells: string[],
  rowNumber: number,
  date: CalendarDate,
  format: StatementFormat,
): StatementRow | StatementRowError {
  const { columnIndexes, headers } = format;
  const getCell = (role: ColumnRole): string => cells[columnIndexes[role] ?? cells.length]?.trim() ?? '';
  // An unquoted delimiter inside a value, such as a decimal comma, shifts every later cell.
  if (headers.length > 0 && !isBlankRow(cells.slice(headers.length))) return 'too_many_cells';
  if (FAILED_STATUS.test(getCell('status'))) return 'not_completed';

  const amounts = format.amountColumns
    .map(({ role, index }) => ({ role, index, signedMinor: cells[index] ? parseAmountCell(cells[index]) : 0 }))
    .filter(({ signedMinor }) => signedMinor !== 0);
  if (!amounts[0]) return 'amount_not_positive';
  const { role, index, signedMinor } = amounts[0];
  if (typeof signedMinor === 'string') return signedMinor;
  if (amounts.length > 1) return 'amount_conflict';

  const columnCurrency = role === 'usdAmount' ? 'USD' : columnIndexes.usdAmount === undefined ? format.currency : 'ARS';
  const currency =
    findNamedCurrency(cells[index] ?? '') ??
    format.headerCurrencies[index] ??
    (getCell('currency') ? parseCurrencyCell(getCell('currency')) : columnCurrency);
  if (currency === 'unsupported') return 'currency_unsupported';

  const isDirectional = role !== 'amount' && role !== 'usdAmount';
  let statedType = isDirectional ? undefined : readStatedType(getCell('type'), signedMinor, format);
  let counterAmountMinor: number | null = null;
  if (statedType && MOVEMENT_EFFECTS[statedType].counterBalance !== 0) {
    const counterMinor = parseAmountCell(getCell('counterAmount'));
    if (typeof counterMinor === 'number' && counterMinor !== 0 && currency === 'USD') {
      counterAmountMinor = Math.abs(counterMinor);
    } else if (columnIndexes.counterAmount === undefined) statedType = undefined;
    else return 'exchange_invalid';
  }

  const noteParts = [getCell('note'), getCell('detail')].map((cell) => parseTextCell(cell, MAX_NOTE_LENGTH));
  const [note = '', detail] = new Set(noteParts.filter(Boolean));
  const type = statedType ?? inferType(role, signedMinor, format);
  if (!statedType && (note ? [note] : cells).some((cell) => BALANCE_NOTE.test(cell))) return 'balance_row';
  if (signedMinor < 0 && type === 'income' && CARD_PAYMENT_NOTE.test(note)) return 'card_payment';
  if (signedMinor < 0 && statedType && parseTypeCell(getCell('type')) === 'income') return 'sign_conflict';
  if (!type) return 'type_unknown';
  return {
    rowNumber,
    date,
    type,
    amountMinor: Math.abs(signedMinor),
    currency,
    note: detail ? parseTextCell(`${note} · ${detail}`, MAX_NOTE_LENGTH) : note,
    counterAmountMinor,
    installmentLabel: parseInstallmentCell(getCell('installment')),
    categoryName: parseTextCell(getCell('category'), MAX_CATEGORY_NAME_LENGTH),
    sourceId: getCell('sourceId').toLowerCase(),
  };
}
