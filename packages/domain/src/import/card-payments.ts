import { v5 as createUuidV5 } from 'uuid';
import { addDaysToDate, getLaterDate, type CalendarDate } from '../dates/calendar-date';
import type { Currency } from '../money/currency';
import type { Movement } from '../money/movement';
import { computeMoneyTotals } from '../money/movement-effects';
import type { StoredMovement } from './duplicates';
import { visitIncrementally, type IncrementalTask } from './incremental-task';
import { findTransferKind } from './transfer-notes';

/** A statement is due within this many days of its last row, and the next statement is due later. */
const DUE_DAY_COUNT = 35;

/** A payment of a statement's total may still be its own this many days after the last row, as on a rarely used card. */
export const MAX_PAYMENT_DELAY_DAY_COUNT = 62;

export type DatedAmount = Pick<Movement, 'date' | 'type' | 'currency' | 'amountMinor'>;

/** An import that may be a credit card's statement, because it has no card payment among its rows. */
export interface StatementCandidate {
  importId: string;
  /** Sums by date, type and currency. */
  amounts: readonly DatedAmount[];
}

export interface StatementMatch {
  importId: string;
  /** Whether the payment is due and equals the statement's total. Any other match needs the user's confirmation. */
  isExact: boolean;
}

/** A share of a group's expense belongs to the server. */
function isOwnExpense({ type, groupId }: StoredMovement): boolean {
  return type === 'expense' && groupId === null;
}

export function* listCardPayments(movements: readonly StoredMovement[]): IncrementalTask<StoredMovement[]> {
  const payments: StoredMovement[] = [];
  yield* visitIncrementally(movements, (movement) => {
    if (isOwnExpense(movement) && findTransferKind(movement.note) === 'card_payment') payments.push(movement);
  });
  return payments;
}

export function* sumByDate(amounts: readonly DatedAmount[]): IncrementalTask<DatedAmount[]> {
  const sums = new Map<string, DatedAmount>();
  yield* visitIncrementally(amounts, ({ date, type, currency, amountMinor }) => {
    const key = date + type + currency;
    sums.set(key, { date, type, currency, amountMinor: amountMinor + (sums.get(key)?.amountMinor ?? 0) });
  });
  return [...sums.values()];
}

function sumCharges(amounts: readonly DatedAmount[], currency: Currency): number {
  return -computeMoneyTotals(amounts)[currency].balanceMinor;
}

function findLastDate(amounts: readonly DatedAmount[]): CalendarDate {
  return amounts.reduce((lastDate, { date }) => getLaterDate(lastDate, date), '');
}

function createTotalTest(amounts: readonly DatedAmount[]): (payment: DatedAmount) => boolean {
  const totals = computeMoneyTotals(amounts);
  const lastDate = findLastDate(amounts);
  const endDate = addDaysToDate(lastDate, MAX_PAYMENT_DELAY_DAY_COUNT);
  return ({ date, currency, amountMinor }) =>
    amountMinor === -totals[currency].balanceMinor && date >= lastDate && date <= endDate;
}

/** Finds a payment whatever its note says, as after the user edited it. */
export function listExpensesOfTotal(
  movements: readonly StoredMovement[],
  amounts: readonly DatedAmount[],
): StoredMovement[] {
  return movements.filter(createTotalTest(amounts)).filter(isOwnExpense);
}

/** A card's statement has at most some refunds, whereas about as much enters an account as leaves it. */
function isMostlyPurchases(amounts: readonly DatedAmount[], currency: Currency): boolean {
  const purchases = amounts.filter(({ type }) => type === 'expense');
  return 2 * sumCharges(amounts, currency) > sumCharges(purchases, currency) && purchases.length > 0;
}

/** A payment dated among the rows pays the previous statement, unless the file also has the purchases before it. */
function isDuePayment(payment: DatedAmount, amounts: readonly DatedAmount[], lastDate: CalendarDate): boolean {
  const startDate = addDaysToDate(payment.date, -DUE_DAY_COUNT);
  if (lastDate <= payment.date) return lastDate >= startDate;
  const dueAmounts = amounts.filter(({ date }) => date >= startDate && date <= payment.date);
  return 2 * sumCharges(dueAmounts, payment.currency) >= payment.amountMinor;
}

/** Finds the statement that each of `payments` may pay: of those that are due, the one with the closest total. */
export function* matchCardPayments<Payment extends DatedAmount>(
  payments: readonly Payment[],
  candidates: readonly StatementCandidate[],
): IncrementalTask<Map<Payment, StatementMatch>> {
  const sortedPayments = [...payments].sort((first, second) => first.date.localeCompare(second.date));
  const matches = new Map<Payment, StatementMatch & { differenceMinor: number }>();
  for (const { importId, amounts } of candidates) {
    const totals = computeMoneyTotals(amounts);
    const lastDate = findLastDate(amounts);
    const equalsTotal = createTotalTest(amounts);
    const isDue = (payment: Payment): boolean => isDuePayment(payment, amounts, lastDate);
    const exactPayments: Partial<Record<Currency, Payment>> = {};
    for (const payment of sortedPayments.filter(equalsTotal).filter(isDue)) {
      if (!matches.get(payment)?.isExact) exactPayments[payment.currency] ??= payment;
    }
    yield* visitIncrementally(sortedPayments, (payment) => {
      const exactPayment = exactPayments[payment.currency];
      const differenceMinor = Math.abs(payment.amountMinor + totals[payment.currency].balanceMinor);
      if (exactPayment === payment) matches.set(payment, { importId, isExact: true, differenceMinor });
      if (exactPayment || differenceMinor >= (matches.get(payment)?.differenceMinor ?? Infinity)) return;
      if (equalsTotal(payment) || (isDue(payment) && isMostlyPurchases(amounts, payment.currency))) {
        matches.set(payment, { importId, isExact: false, differenceMinor });
      }
    });
  }
  return matches;
}

/** The id depends on the payment's version, so that any later write to the payment ends its replacement. */
export function getReplacementMarkerId(payment: Pick<Movement, 'id' | 'updatedAt'>, statementImportId: string): string {
  return createUuidV5(`payment:${payment.id}|${payment.updatedAt}`, statementImportId);
}
