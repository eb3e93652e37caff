import { CodedError, DEBT_MOVEMENT_TYPES, type Debt } from '@libreta/domain';
import { findLiveRecord } from '../../database';
import type { RecordWriter } from '../../sync';

export type DebtInput = Pick<Debt, 'id' | 'direction' | 'counterpart' | 'amountMinor' | 'currency'> &
  Partial<Pick<Debt, 'date' | 'dueDate' | 'paidDate' | 'note'>>;

/** `id` is that of the paid debt which the payment becomes. */
export type PartialPayment = Pick<Debt, 'id' | 'amountMinor'>;

async function getLiveDebt(writer: RecordWriter, id: string): Promise<Debt> {
  const debt = await findLiveRecord(writer.transaction, 'debts', id);
  if (!debt) throw new CodedError('not_found', `No live debt has id=${id}`);
  return debt;
}

/** Creates an open debt or edits a stored one, whose `status` it keeps. */
export async function saveDebt(writer: RecordWriter, input: DebtInput): Promise<void> {
  const status = (await writer.findRecord('debts', input.id))?.status ?? 'open';
  await writer.saveRecords('debts', [{ ...input, status, ...(status === 'open' && { paidDate: null }) }]);
}

/** Saves the ordinary movement for the money that leaves or arrives when `debt` arises. */
export async function saveLoanMovement(
  writer: RecordWriter,
  debt: DebtInput,
  movement: { id: string; note: string },
): Promise<void> {
  const { direction, amountMinor, currency, date } = debt;
  const type = DEBT_MOVEMENT_TYPES[direction].loan;
  await writer.saveRecords('movements', [
    { ...movement, type, amountMinor, currency, date: date ?? writer.today, createdAt: writer.now },
  ]);
}

/** Marks the debt `id` paid today, which produces its movement, or open again, which removes it. */
export async function setDebtStatus(writer: RecordWriter, id: string, status: Debt['status']): Promise<void> {
  const debt = await getLiveDebt(writer, id);
  if (debt.status === status) return;
  const payment = status === 'paid' ? { paidAt: writer.now, paidDate: writer.today } : { paidAt: null, paidDate: null };
  await writer.saveRecords('debts', [{ ...debt, ...payment, status }]);
}

/** Splits the open `debt` into a debt of `payment`, paid today, and the remainder, which stays open. */
export async function savePartialPayment(
  writer: RecordWriter,
  debt: DebtInput,
  payment: PartialPayment,
): Promise<void> {
  if ((await getLiveDebt(writer, debt.id)).status === 'paid') {
    throw new CodedError('debt_already_paid', `The debt id=${debt.id} has status=paid`);
  }
  await saveDebt(writer, { ...debt, amountMinor: debt.amountMinor - payment.amountMinor });
  await saveDebt(writer, { ...debt, ...payment });
  await setDebtStatus(writer, payment.id, 'paid');
}

/** Deletes the debt `paymentId` and adds its amount back to the debt `debtId`. */
export async function revertPartialPayment(writer: RecordWriter, debtId: string, paymentId: string): Promise<void> {
  const [debt, payment] = [await getLiveDebt(writer, debtId), await getLiveDebt(writer, paymentId)];
  await writer.saveRecords('debts', [{ ...debt, amountMinor: debt.amountMinor + payment.amountMinor }]);
  await writer.deleteRecords('debts', [paymentId]);
}
