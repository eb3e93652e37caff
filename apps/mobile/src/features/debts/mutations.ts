import { CodedError, DEBT_MOVEMENT_TYPES, type Debt } from '@libreta/domain';
import { findLiveRecord } from '../../database';
import type { RecordWriter } from '../../sync';

export type DebtInput = Pick<Debt, 'id' | 'direction' | 'counterpart' | 'amountMinor' | 'currency'> &
  Partial<Pick<Debt, 'date' | 'dueDate' | 'paidDate' | 'note'>>;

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
  const debt = await findLiveRecord(writer.transaction, 'debts', id);
  if (!debt) throw new CodedError('not_found', `No live debt has id=${id}`);
  if (debt.status === status) return;
  const payment = status === 'paid' ? { paidAt: writer.now, paidDate: writer.today } : { paidAt: null, paidDate: null };
  await writer.saveRecords('debts', [{ ...debt, ...payment, status }]);
}
