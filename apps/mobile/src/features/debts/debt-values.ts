import { amountDraftField, debtSchema, parseAmountOrZero, type CalendarDate, type Debt } from '@libreta/domain';
import { router } from 'expo-router';
import type { Account } from '../../state';
import { writeRecords } from '../../sync';
import { showToast } from '../../ui';
import { saveDebt, saveLoanMovement, type DebtInput } from './mutations';
import { translate } from './translations';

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

/** Saves a new debt and says so, because it changes no total on the screen behind the form. */
export async function submitNewDebt(
  account: Account,
  values: DebtValues,
  debtId: string,
  movementId: string,
): Promise<void> {
  const debt = toDebtInput(debtId, values);
  const note = translate(`${debt.direction}_loan`, { name: debt.counterpart });
  await writeRecords(account, async (writer) => {
    await saveDebt(writer, debt);
    if (values.hasLoanMovement) await saveLoanMovement(writer, debt, { id: movementId, note });
  });
  showToast(translate('saved'), { label: translate('seeDebts'), onPress: () => router.navigate('/debts') });
}
