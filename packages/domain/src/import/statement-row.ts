import type { CalendarDate } from '../dates/calendar-date';
import type { Movement, MovementType } from '../money/movement';
import { MOVEMENT_EFFECTS } from '../money/movement-effects';
import { parseAmountCell, type AmountCellError } from './amount-cell';
import type { AmountColumn } from './amount-columns';
import type { ColumnRole } from './column-roles';
import { findNamedCurrency, parseCurrencyCell } from './currency-labels';
import type { StatementFormat } from './statement-format';
import { isBlankRow, parseTextCell } from './table';
import { findTransferKind, isCardCredit } from './transfer-notes';
import { isPurchaseLabel, isResultTypeLabel, parseTypeCell } from './type-cell';

export type MovementContent = Pick<
  Movement,
  'date' | 'type' | 'amountMinor' | 'currency' | 'note' | 'counterAmountMinor' | 'installmentLabel'
>;

export interface StatementRow extends MovementContent {
  rowNumber: number;
  categoryName: string;
  /** The id of the movement that this row was exported from; empty in files from elsewhere. */
  sourceId: string;
  /** One account's side of an exchange or of a transfer between the user's accounts. Its type is an adjustment. */
  isTransferSide: boolean;
  /** An expense that pays a credit card's statement, in a file that Libreta did not export. */
  isCardPayment: boolean;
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
const REVERSED_TYPES: Partial<Record<MovementType, MovementType>> = { expense: 'income', saving: 'withdrawal' };
const TRANSFER_SIDE_TYPES: Partial<Record<MovementType, MovementType>> = {
  expense: 'balance_decrease',
  income: 'balance_increase',
};

type RowAmount = Pick<MovementContent, 'type' | 'amountMinor' | 'currency' | 'counterAmountMinor'>;

interface AmountCell extends AmountColumn {
  signedMinor: number | AmountCellError;
}

function getCell(cells: string[], role: ColumnRole, { columnIndexes }: StatementFormat): string {
  return cells[columnIndexes[role] ?? cells.length]?.trim() ?? '';
}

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

/** Reads a row that has both sides of an exchange: pesos and dollars with opposite signs. */
function readExchangeAmounts(amounts: AmountCell[], format: StatementFormat): RowAmount | 'amount_conflict' {
  const [arsMinor = 0, usdMinor = 0] = ['amount', 'usdAmount'].map((role) =>
    Number(amounts.find((amount) => amount.role === role)?.signedMinor),
  );
  if (amounts.length > 2 || !(arsMinor * usdMinor < 0)) return 'amount_conflict';
  return {
    type: usdMinor * format.expenseSigns.usdAmount < 0 ? 'usd_purchase' : 'usd_sale',
    amountMinor: Math.abs(usdMinor),
    currency: 'USD',
    counterAmountMinor: Math.abs(arsMinor),
  };
}

function readRowAmount(cells: string[], note: string, format: StatementFormat): RowAmount | StatementRowError {
  const { columnIndexes } = format;
  const typeCell = getCell(cells, 'type', format);
  const amounts = format.amountColumns
    .map(({ role, index }) => ({ role, index, signedMinor: cells[index] ? parseAmountCell(cells[index]) : 0 }))
    .filter(({ signedMinor }) => signedMinor !== 0);
  if (!amounts[0]) return 'amount_not_positive';
  const { role, index, signedMinor } = amounts[0];
  if (typeof signedMinor === 'string') return signedMinor;
  if (amounts.length > 1) {
    const isExchange = [note, typeCell].map(findTransferKind).includes('exchange');
    return isExchange ? readExchangeAmounts(amounts, format) : 'amount_conflict';
  }

  const currencyCell = getCell(cells, 'currency', format);
  const columnCurrency = role === 'usdAmount' ? 'USD' : columnIndexes.usdAmount === undefined ? format.currency : 'ARS';
  const currency =
    findNamedCurrency(cells[index] ?? '') ??
    format.headerCurrencies[index] ??
    (currencyCell ? parseCurrencyCell(currencyCell) : columnCurrency);
  if (currency === 'unsupported') return 'currency_unsupported';
  const amountMinor = Math.abs(signedMinor);

  const isDirectional = role !== 'amount' && role !== 'usdAmount';
  let statedType = isDirectional ? undefined : readStatedType(typeCell, signedMinor, format);
  if (statedType && MOVEMENT_EFFECTS[statedType].counterBalance !== 0) {
    const counterMinor = parseAmountCell(getCell(cells, 'counterAmount', format));
    if (typeof counterMinor === 'number' && counterMinor !== 0 && currency === 'USD') {
      return { type: statedType, amountMinor, currency, counterAmountMinor: Math.abs(counterMinor) };
    }
    if (columnIndexes.counterAmount !== undefined) return 'exchange_invalid';
    statedType = undefined;
  }

  const type = statedType ?? inferType(role, signedMinor, format);
  if (!statedType && (note ? [note] : cells).some((cell) => BALANCE_NOTE.test(cell))) return 'balance_row';
  const isCredit = type === 'income' && (signedMinor < 0 || !isResultTypeLabel(typeCell));
  if (isCredit && isCardCredit(note, signedMinor)) return 'card_payment';
  if (signedMinor < 0 && statedType && parseTypeCell(typeCell) === 'income') return 'sign_conflict';
  return type ? { type, amountMinor, currency, counterAmountMinor: null } : 'type_unknown';
}

export function parseStatementRow(
  cells: string[],
  rowNumber: number,
  date: CalendarDate,
  format: StatementFormat,
): StatementRow | StatementRowError {
  const { headers } = format;
  // An unquoted delimiter inside a value, such as a decimal comma, shifts every later cell.
  if (headers.length > 0 && !isBlankRow(cells.slice(headers.length))) return 'too_many_cells';
  if (FAILED_STATUS.test(getCell(cells, 'status', format))) return 'not_completed';

  const readText = (role: ColumnRole, maxLength = MAX_NOTE_LENGTH): string =>
    parseTextCell(getCell(cells, role, format), maxLength);
  const [description = '', detail] = new Set([readText('note'), readText('detail')].filter(Boolean));
  const amount = readRowAmount(cells, description, format);
  if (typeof amount === 'string') return amount;

  const note = detail ? parseTextCell(`${description} · ${detail}`, MAX_NOTE_LENGTH) : description;
  const typeLabel = readText('type');
  const sourceId = getCell(cells, 'sourceId', format).toLowerCase();
  const transferKind = findTransferKind(`${typeLabel} ${note}`);
  const isTransfer = (transferKind === 'exchange' || transferKind === 'own_account') && !isResultTypeLabel(typeLabel);
  const transferSideType = isTransfer ? TRANSFER_SIDE_TYPES[amount.type] : undefined;
  return {
    rowNumber,
    date,
    type: transferSideType ?? amount.type,
    amountMinor: amount.amountMinor,
    currency: amount.currency,
    counterAmountMinor: amount.counterAmountMinor,
    note,
    installmentLabel: parseInstallmentCell(getCell(cells, 'installment', format)),
    categoryName: readText('category', MAX_CATEGORY_NAME_LENGTH),
    sourceId,
    isTransferSide: transferSideType !== undefined,
    isCardPayment: transferKind === 'card_payment' && amount.type === 'expense' && !sourceId,
  };
}
