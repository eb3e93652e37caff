import type { CalendarDate } from '../dates/calendar-date';
import type { Currency } from '../money/currency';
import type { Movement, MovementType } from '../money/movement';
import { MOVEMENT_EFFECTS } from '../money/movement-effects';
import { hasUsdMark, parseAmountCell, parseCurrencyCell, type AmountCellError } from './amount-cell';
import { AMOUNT_ROLES, type AmountRole, type ColumnRole, type StatementColumns } from './statement-columns';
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
  | 'too_many_cells';

/** What is decided once for the whole file. */
export interface StatementFormat extends StatementColumns {
  /** Applies to rows that name no currency. */
  currency: Currency;
  /** The sign that an expense has in each amount column; 0 when the column's sign carries no meaning. */
  expenseSigns: Record<AmountRole, number>;
  hasNegativeAmounts: boolean;
  isMostlyPositive: boolean;
}

const MAX_NOTE_LENGTH = 200;
const MAX_CATEGORY_NAME_LENGTH = 30;

function parseInstallmentCell(cell: string): string | null {
  const match = /^(?:c\.?\s?)?(\d{1,3})\s?(?:\/|de|of)\s?(\d{1,3})$/i.exec(cell);
  return match && `${Number(match[1])}/${Number(match[2])}`;
}

function inferType(role: AmountRole, signedMinor: number, { expenseSigns }: StatementFormat): MovementType {
  if (expenseSigns[role] === 0) return role === 'credit' ? 'income' : 'expense';
  return Math.sign(signedMinor) === expenseSigns[role] ? 'expense' : 'income';
}

export function parseStatementRow(
  cells: string[],
  rowNumber: number,
  date: CalendarDate,
  format: StatementFormat,
): StatementRow | StatementRowError {
  const { columnIndexes, headers } = format;
  const getCell = (role: ColumnRole, row = cells): string => row[columnIndexes[role] ?? row.length]?.trim() ?? '';
  // An unquoted delimiter inside a value, such as a decimal comma, shifts every later cell.
  if (headers.length > 0 && !isBlankRow(cells.slice(headers.length))) return 'too_many_cells';

  const amounts = AMOUNT_ROLES.filter((role) => getCell(role) !== '')
    .map((role) => ({ role, signedMinor: parseAmountCell(getCell(role)) }))
    .filter(({ signedMinor }) => signedMinor !== 0);
  if (!amounts[0]) return 'amount_not_positive';
  const { role, signedMinor } = amounts[0];
  if (typeof signedMinor === 'string') return signedMinor;
  if (amounts.length > 1) return 'amount_conflict';

  const isUsd = role === 'usdAmount' || hasUsdMark(getCell(role)) || hasUsdMark(getCell(role, headers));
  const defaultCurrency = /\bar[s$]|pesos/i.test(`${getCell(role)} ${getCell(role, headers)}`)
    ? 'ARS'
    : format.currency;
  const currency = isUsd ? 'USD' : getCell('currency') ? parseCurrencyCell(getCell('currency')) : defaultCurrency;
  if (!currency) return 'currency_unsupported';

  const isDirectional = role === 'debit' || role === 'credit';
  const canInferType = isDirectional || format.hasNegativeAmounts || columnIndexes.type === undefined;
  // Among negative purchases, a positive one is a refund.
  const isRefund = signedMinor > 0 && !format.isMostlyPositive && isPurchaseLabel(getCell('type'));
  let statedType = isDirectional || isRefund ? undefined : parseTypeCell(getCell('type'));
  let counterAmountMinor: number | null = null;
  if (statedType && MOVEMENT_EFFECTS[statedType].counterBalance !== 0) {
    const counterMinor = parseAmountCell(getCell('counterAmount'));
    if (typeof counterMinor === 'number' && counterMinor !== 0 && currency === 'USD') {
      counterAmountMinor = Math.abs(counterMinor);
    } else if (columnIndexes.counterAmount === undefined) statedType = undefined;
    else return 'exchange_invalid';
  }
  if (!statedType && !canInferType) return 'type_unknown';
  if (statedType === 'income' && signedMinor < 0) return 'sign_conflict';

  const noteParts = [getCell('note'), getCell('detail')].map((cell) => parseTextCell(cell, MAX_NOTE_LENGTH));
  const [note = '', detail] = new Set(noteParts.filter(Boolean));
  return {
    rowNumber,
    date,
    type: statedType ?? inferType(role, signedMinor, format),
    amountMinor: Math.abs(signedMinor),
    currency,
    note: detail ? parseTextCell(`${note} · ${detail}`, MAX_NOTE_LENGTH) : note,
    counterAmountMinor,
    installmentLabel: parseInstallmentCell(getCell('installment')),
    categoryName: parseTextCell(getCell('category'), MAX_CATEGORY_NAME_LENGTH),
    sourceId: getCell('sourceId').toLowerCase(),
  };
}
