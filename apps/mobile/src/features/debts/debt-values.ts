import { amountDraftField, debtSchema, parseAmountOrZero, type CalendarDate, type Debt } from '@libreta/domain';
import type { DebtInput } from './mutations';

export interface DebtValues extends Pick<Debt, 'direction' | 'counterpart' | 'currency' | 'dueDate' | 'note'> {
  amount: string;
  date: CalendarDate;
  /** Also saves an ordinary movement for the money that leaves or arrives now. */
  hasLoanMovement: boolean;
}

export const INITIAL_DEBT_VALUES = {
  direction: 'i_owe',
  counterpart: '',
  dueDate: null,
  hasLoanMovement: false,
} as const;

export const debtFormSchema = debtSchema
  .pick(['direction', 'counterpart', 'currency', 'date', 'dueDate', 'note'])
  .shape({ amount: amountDraftField });

export function toDebtInput(
  id: string,
  { direction, counterpart, amount, currency, date, dueDate, note }: DebtValues,
): DebtInput {
  const amountMinor = parseAmountOrZero(amount);
  return { id, direction, counterpart: counterpart.trim(), amountMinor, currency, date, dueDate, note: note.trim() };
}
