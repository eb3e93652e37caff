import {
  listCardPayments,
  matchCardPayments,
  matchStoredPayments,
  type DatedAmount,
  type Statement,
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
  /** The user's choices. Without one, a payment that matches a statement exactly is omitted. */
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

interface ComparedFile extends Pick<Statement, 'rows' | 'isCardStatement'> {
  newRows: (StatementRow & { id: string })[];
  storedMovements: StoredMovement[];
}

/** Finds the card payments that would count a card's purchases a second time, whichever of the two is stored already. */
export async function planCardPayments(
  reader: Reader,
  { rows, isCardStatement, newRows, storedMovements }: ComparedFile,
  { importId, isOmittedByPaymentId }: CardPaymentOptions,
  signal?: AbortSignal,
): Promise<CardPaymentPlan> {
  const planPayment = (payment: Payment, statement: StatementMatch | undefined): PlannedPayment => ({
    ...payment,
    statement,
    isOmitted: isOmittedByPaymentId?.[payment.id] ?? (statement?.isExact || undefined),
  });
  const replacedPayments = await listReplacedPayments(reader);
  const replacedIds = new Set(replacedPayments.map(({ id }) => id));
  const replacedRows = newRows.filter(({ id, sourceId }) => replacedIds.has(id) || replacedIds.has(sourceId));
  const omittedRowIds = new Set(replacedRows.map(({ id }) => id));
  const externalRows = newRows.filter(({ id, sourceId }) => !sourceId && !omittedRowIds.has(id));
  if (externalRows.length === 0) return { origin: 'file', payments: [], omittedRowIds };

  if (!rows.some((row) => row.isCardPayment)) {
    const file = { importId, amounts: rows, isCardStatement };
    const matches = await runInTimeSlices(matchStoredPayments(storedMovements, file), signal);
    return { origin: 'account', payments: [...matches].map((match) => planPayment(...match)), omittedRowIds };
  }

  const newPayments = externalRows.filter((row) => row.isCardPayment);
  const storedPayments = await runInTimeSlices(listCardPayments(storedMovements), signal);
  // An earlier payment takes part in the matching, because a statement that it paid in full has no other.
  const earlierPayments = [...replacedPayments, ...storedPayments];
  const bankImportIds = new Set(earlierPayments.map((payment) => payment.importId));
  const candidates = (await listImportAmounts(reader)).filter((candidate) => !bankImportIds.has(candidate.importId));
  const matches = await runInTimeSlices(matchCardPayments([...earlierPayments, ...newPayments], candidates), signal);
  const payments = newPayments.map((payment) => planPayment(payment, matches.get(payment)));
  for (const { id, isOmitted } of payments) if (isOmitted) omittedRowIds.add(id);
  return { origin: 'file', payments, omittedRowIds };
}
