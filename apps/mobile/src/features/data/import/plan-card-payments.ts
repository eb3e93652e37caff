import {
  listCardPayments,
  listExpensesOfTotal,
  matchCardPayments,
  sumByDate,
  type DatedAmount,
  type StatementMatch,
  type StatementRow,
  type StoredMovement,
} from '@libreta/domain/import';
import type { Reader } from '../../../database';
import { runInTimeSlices } from '../event-loop';
import { listReplacedPayments } from './replaced-payments';
import { listImportAmounts } from './stored-movements';

export interface CardPaymentOptions {
  importId: string;
  /** The user's choices. Without one, a payment that equals a statement's total is omitted. */
  isOmittedByPaymentId?: Record<string, boolean>;
}

type Payment = DatedAmount & Pick<StoredMovement, 'id' | 'note'>;

export interface PlannedPayment extends Payment {
  /** The import whose purchases it may pay. */
  statement: StatementMatch | undefined;
  /** Undefined until the user decides. */
  isOmitted: boolean | undefined;
}

export interface CardPaymentPlan {
  /** The payments are rows of the `file`, or else movements of the `account` that may pay the file's purchases. */
  origin: 'file' | 'account';
  payments: PlannedPayment[];
  /** The rows of the file that are not imported as expenses. */
  omittedRowIds: Set<string>;
}

interface ComparedFile {
  rows: StatementRow[];
  newRows: (StatementRow & { id: string })[];
  storedMovements: StoredMovement[];
}

/** Finds the card payments that would count a card's purchases a second time, whichever of the two is stored already. */
export async function planCardPayments(
  reader: Reader,
  { rows, newRows, storedMovements }: ComparedFile,
  { importId, isOmittedByPaymentId }: CardPaymentOptions,
  signal?: AbortSignal,
): Promise<CardPaymentPlan> {
  const planPayment = (payment: Payment, statement: StatementMatch | undefined): PlannedPayment => ({
    ...payment,
    statement,
    isOmitted: isOmittedByPaymentId?.[payment.id] ?? (statement?.isExact || undefined),
  });
  if (newRows.every(({ sourceId }) => sourceId)) return { origin: 'file', payments: [], omittedRowIds: new Set() };

  const storedPayments = await runInTimeSlices(listCardPayments(storedMovements), signal);
  if (!rows.some((row) => row.isCardPayment)) {
    const amounts = await runInTimeSlices(sumByDate(rows), signal);
    const matches = await runInTimeSlices(matchCardPayments(storedPayments, [{ importId, amounts }]), signal);
    if (rows.length > 1 && ![...matches.values()].some(({ isExact }) => isExact)) {
      for (const expense of listExpensesOfTotal(storedMovements, amounts))
        matches.set(expense, { importId, isExact: false });
    }
    return {
      origin: 'account',
      payments: [...matches].map((match) => planPayment(...match)),
      omittedRowIds: new Set(),
    };
  }

  const replacedPayments = await listReplacedPayments(reader);
  const replacedIds = new Set(replacedPayments.map(({ id }) => id));
  const newPayments = newRows.filter((row) => row.isCardPayment && !replacedIds.has(row.id));
  // An earlier payment takes part in the matching, because a statement that it paid in full has no other.
  const earlierPayments = [...replacedPayments, ...storedPayments];
  const bankImportIds = new Set(earlierPayments.map((payment) => payment.importId));
  const candidates = (await listImportAmounts(reader)).filter((candidate) => !bankImportIds.has(candidate.importId));
  const matches = await runInTimeSlices(matchCardPayments([...earlierPayments, ...newPayments], candidates), signal);
  const payments = newPayments.map((payment) => planPayment(payment, matches.get(payment)));
  const omittedIds = payments.filter(({ isOmitted }) => isOmitted).map(({ id }) => id);
  return { origin: 'file', payments, omittedRowIds: new Set([...replacedIds, ...omittedIds]) };
}
