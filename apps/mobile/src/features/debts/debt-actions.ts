import { DEBT_MOVEMENT_TYPES, type Debt } from '@libreta/domain';
import { formatMoney, translateCommon } from '../../i18n';
import type { Account } from '../../state';
import { writeRecords } from '../../sync';
import { runAction, showToast } from '../../ui';
import { setDebtStatus, type DebtInput } from './mutations';
import { translate } from './translations';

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
  showToast(translate(`${DEBT_MOVEMENT_TYPES[direction].payment}Recorded`, { amount }), {
    label: translateCommon('undo'),
    onPress: () => runAction(() => changeDebtStatus(account, id, 'open')),
  });
}
