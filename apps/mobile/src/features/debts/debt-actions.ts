import { DEBT_MOVEMENT_TYPES, type Debt } from '@libreta/domain';
import { router } from 'expo-router';
import { formatMoney } from '../../i18n';
import type { Account } from '../../state';
import { writeRecords } from '../../sync';
import { showToast, showUndoToast } from '../../ui';
import { toDebtInput, type DebtValues } from './debt-values';
import { saveDebt, saveLoanMovement, setDebtStatus, type DebtInput } from './mutations';
import { translate } from './translations';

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

export function changeDebtStatus(account: Account, id: string, status: Debt['status']): Promise<void> {
  return writeRecords(account, (writer) => setDebtStatus(writer, id, status));
}

/** Marks `debt` paid, says which movement that created, and offers to undo it. */
export async function markDebtPaid(
  account: Account,
  { id, direction, amountMinor, currency }: DebtInput,
): Promise<void> {
  await changeDebtStatus(account, id, 'paid');
  const amount = formatMoney(amountMinor, currency);
  showUndoToast(translate(`${DEBT_MOVEMENT_TYPES[direction].payment}Recorded`, { amount }), () =>
    changeDebtStatus(account, id, 'open'),
  );
}
