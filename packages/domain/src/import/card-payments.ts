import { v5 as createUuidV5 } from 'uuid';
import type { CalendarDate } from '../dates/calendar-date';
import { CURRENCIES, type Currency } from '../money/currency';
import type { Movement } from '../money/movement';
import { MOVEMENT_EFFECTS } from '../money/movement-effects';
import type { StoredMovement } from './duplicates';
import { visitIncrementally, type IncrementalTask } from './incremental-task';
import { findTransferKind } from './transfer-notes';

/** A statement is due within this many days of its last row, and the next statement is due later. */
const DUE_DAY_COUNT = 35;

const TYPICAL_DUE_DAY_COUNT = 10;

/** Taxes and dollars paid in pesos make a full payment differ from the total by up to this fraction. */
const MAX_RELATIVE_DIFFERENCE = 0.25;

/** A payment of a statement's total may still be its own this many days after the last row, as on a rarely used card. */
export const MAX_PAYMENT_DELAY_DAY_COUNT = 62;

/** The age of the purchases that a payment covers. More recent ones are billed on the next statement. */
const BILLED_AGE_DAY_COUNTS = { min: 14, max: 45 };

/** Multiples of these amounts are often equal by coincidence. */
const ROUND_AMOUNTS_MINOR: Record<Currency, number> = { ARS: 100_000, USD: 5_000 };

const DAY_MS = 86_400_000;

export type DatedAmount = Pick<Movement, 'date' | 'type' | 'currency' | 'amountMinor'>;

/** A file or an earlier import that has no card payment among its rows. */
export interface StatementCandidate {
  importId: string;
  /** Its rows, or sums of rows that differ only in their amount. */
  amounts: readonly (DatedAmount & Pick<Movement, 'installmentLabel'>)[];
  /** Undefined for an earlier import, whose file is not stored. */
  isCardStatement?: boolean;
}

export interface StatementMatch {
  importId: string;
  /** Whether the payment is due and its amount identifies the statement. Any other match needs confirmation. */
  isExact: boolean;
}

/** Of one candidate in one currency. A refund lowers the charges. */
interface ChargeSummary {
  totalMinor: number;
  purchasesMinor: number;
  amountCount: number;
  /** Of the last row in any currency. */
  lastDayNumber: number;
  /** Without installments, which a statement dates at their purchase, months before it bills them. */
  chargesByDayNumber: Map<number, number>;
}

function getDayNumber(date: CalendarDate): number {
  return Date.parse(date) / DAY_MS;
}

/** A share of a group's expense belongs to the server, and a paid debt's movement to its debt. */
function isReplaceableExpense({ type, groupId, debtId }: StoredMovement): boolean {
  return type === 'expense' && groupId === null && debtId === null;
}

export function* listCardPayments(movements: readonly StoredMovement[]): IncrementalTask<StoredMovement[]> {
  const payments: StoredMovement[] = [];
  yield* visitIncrementally(movements, (movement) => {
    if (isReplaceableExpense(movement) && findTransferKind(movement.note) === 'card_payment') payments.push(movement);
  });
  return payments;
}

function* summarizeCharges({ amounts }: StatementCandidate, currency: Currency): IncrementalTask<ChargeSummary> {
  const chargesByDayNumber = new Map<number, number>();
  const summary = { totalMinor: 0, purchasesMinor: 0, amountCount: 0, lastDayNumber: 0, chargesByDayNumber };
  yield* visitIncrementally(amounts, (amount) => {
    const dayNumber = getDayNumber(amount.date);
    summary.lastDayNumber = Math.max(summary.lastDayNumber, dayNumber);
    if (amount.currency !== currency) return;
    const chargeMinor = -MOVEMENT_EFFECTS[amount.type].balance * amount.amountMinor;
    summary.amountCount++;
    summary.totalMinor += chargeMinor;
    if (amount.type === 'expense') summary.purchasesMinor += chargeMinor;
    if (amount.installmentLabel) return;
    chargesByDayNumber.set(dayNumber, (chargesByDayNumber.get(dayNumber) ?? 0) + chargeMinor);
  });
  return summary;
}

function equalsTotal(payment: DatedAmount, charges: ChargeSummary, maxDelayDayCount: number): boolean {
  if (payment.amountMinor !== charges.totalMinor) return false;
  const delayDayCount = getDayNumber(payment.date) - charges.lastDayNumber;
  return delayDayCount >= 0 && delayDayCount <= maxDelayDayCount;
}

function mayBeCoincidence({ amountMinor, currency }: DatedAmount, { isCardStatement }: StatementCandidate): boolean {
  return !isCardStatement && amountMinor % ROUND_AMOUNTS_MINOR[currency] === 0;
}

/** A payment dated among the rows pays the previous statement, unless the rows include the purchases that it covers. */
function isDuePayment(payment: DatedAmount, { lastDayNumber, chargesByDayNumber }: ChargeSummary): boolean {
  const dayNumber = getDayNumber(payment.date);
  if (dayNumber >= lastDayNumber) return dayNumber - lastDayNumber <= DUE_DAY_COUNT;
  let billedMinor = 0;
  for (let ageDayCount = BILLED_AGE_DAY_COUNTS.min; ageDayCount <= BILLED_AGE_DAY_COUNTS.max; ageDayCount++) {
    billedMinor += chargesByDayNumber.get(dayNumber - ageDayCount) ?? 0;
  }
  return 2 * billedMinor >= payment.amountMinor;
}

/** Below 1 for a similar amount. A partial payment's amount identifies no statement, so its date ranks it. */
function computeDistance(payment: DatedAmount, { totalMinor, lastDayNumber }: ChargeSummary): number {
  const relativeDifference = Math.abs(payment.amountMinor - totalMinor) / payment.amountMinor;
  if (relativeDifference <= MAX_RELATIVE_DIFFERENCE) return relativeDifference;
  return 1 + Math.abs(Math.max(0, getDayNumber(payment.date) - lastDayNumber) - TYPICAL_DUE_DAY_COUNT);
}

/** Finds the statement that each of `payments` may pay: of those that are due, the one at the least distance. */
export function* matchCardPayments<Payment extends DatedAmount>(
  payments: readonly Payment[],
  candidates: readonly StatementCandidate[],
): IncrementalTask<Map<Payment, StatementMatch>> {
  const matches = new Map<Payment, StatementMatch & { distance: number }>();
  for (const currency of CURRENCIES) {
    let openPayments = payments
      .filter((payment) => payment.currency === currency)
      .sort((first, second) => first.date.localeCompare(second.date));
    if (openPayments.length === 0) continue;
    const statements: (StatementCandidate & ChargeSummary)[] = [];
    for (const candidate of candidates)
      statements.push({ ...candidate, ...(yield* summarizeCharges(candidate, currency)) });

    // Statements with equal totals take their payments in the order of their dates.
    for (const statement of statements.sort((first, second) => first.lastDayNumber - second.lastDayNumber)) {
      const { importId, isCardStatement, totalMinor, purchasesMinor } = statement;
      const fullPayment = openPayments.find((payment) => equalsTotal(payment, statement, DUE_DAY_COUNT));
      if (fullPayment) {
        matches.set(fullPayment, { importId, isExact: !mayBeCoincidence(fullPayment, statement), distance: 0 });
        openPayments = openPayments.filter((payment) => payment !== fullPayment);
        continue;
      }
      // A card's statement has at most some refunds, whereas about as much enters an account as leaves it.
      const allowsOtherAmount = (isCardStatement ?? true) && purchasesMinor > 0 && 2 * totalMinor > purchasesMinor;
      yield* visitIncrementally(openPayments, (payment) => {
        const distance = computeDistance(payment, statement);
        if (distance >= (matches.get(payment)?.distance ?? Infinity)) return;
        const isLatePayment = equalsTotal(payment, statement, MAX_PAYMENT_DELAY_DAY_COUNT);
        if (isLatePayment || (allowsOtherAmount && isDuePayment(payment, statement))) {
          matches.set(payment, { importId, isExact: false, distance });
        }
      });
    }
  }
  return matches;
}

/**
 * Finds the `movements` that may pay the rows of `file`. An expense that equals a sum of several rows counts whatever
 * its note says, as after an edit; one that equals a single row is more likely the same charge a month later.
 */
export function* matchStoredPayments(
  movements: readonly StoredMovement[],
  file: StatementCandidate,
): IncrementalTask<Map<StoredMovement, StatementMatch>> {
  const matches = yield* matchCardPayments(yield* listCardPayments(movements), [file]);
  for (const currency of CURRENCIES) {
    const charges = yield* summarizeCharges(file, currency);
    const paysTotal = (movement: StoredMovement): boolean =>
      movement.currency === currency && equalsTotal(movement, charges, MAX_PAYMENT_DELAY_DAY_COUNT);
    if (charges.amountCount < 2 || [...matches.keys()].some(paysTotal)) continue;
    for (const expense of movements.filter(paysTotal).filter(isReplaceableExpense)) {
      if (!mayBeCoincidence(expense, file)) matches.set(expense, { importId: file.importId, isExact: false });
    }
  }
  return matches;
}

/** The id depends on the payment's version, so that any later write to the payment ends its replacement. */
export function getReplacementMarkerId(payment: Pick<Movement, 'id' | 'updatedAt'>, statementImportId: string): string {
  return createUuidV5(`payment:${payment.id}|${payment.updatedAt}`, statementImportId);
}
