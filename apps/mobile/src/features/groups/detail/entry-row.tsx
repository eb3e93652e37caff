import {
  computeNetChanges,
  getEntryTransfer,
  RECORD_COLORS,
  type GroupDetail,
  type GroupEntry,
  type Transfer,
} from '@libreta/domain';
import type { ReactNode } from 'react';
import { formatMoney } from '../../../i18n';
import { useAccount } from '../../../state';
import { AmountText, confirmDestructiveAction, getLinkProps, IconTile, ListRow, runAction } from '../../../ui';
import { describeTransfer, getMemberName } from '../members';
import { sendGroupWrite } from '../server-data/mutations';
import { useTranslate } from '../translations';
import { CaptionedValue } from './captioned-value';

interface EntryRowProps {
  group: GroupDetail;
  entry: GroupEntry;
}

function PaymentRow({ group, entry, transfer }: EntryRowProps & { transfer: Transfer }): ReactNode {
  const t = useTranslate();
  const account = useAccount();
  const title = describeTransfer(group, transfer, 'paid');
  const confirmAndUndo = async (): Promise<void> => {
    const message = `${title} ${formatMoney(entry.amountMinor, group.currency)}. ${t('balancesChangeMessage')}`;
    if (await confirmDestructiveAction({ title: t('undoPaymentTitle'), message, confirmLabel: t('undoPayment') })) {
      runAction(() => sendGroupWrite(account, 'DELETE', `/groups/${group.id}/payments/${entry.id}`));
    }
  };
  return (
    <ListRow
      testID="entry-row"
      title={title}
      subtitle={t('payment')}
      leading={<IconTile icon="swap-horizontal-outline" color={RECORD_COLORS.green.light} />}
      value={<AmountText amountMinor={entry.amountMinor} currency={group.currency} color="savings" />}
      onPress={() => void confirmAndUndo()}
    />
  );
}

function ExpenseRow({ group, entry }: EntryRowProps): ReactNode {
  const t = useTranslate();
  const { memberId } = group.membership;
  const effectMinor = computeNetChanges([entry]).get(memberId);
  const neutralKey = effectMinor === undefined ? 'notInvolved' : 'noBalance';
  return (
    <ListRow
      testID="entry-row"
      title={entry.description}
      subtitle={t(entry.payerMemberId === memberId ? 'youPaid' : 'memberPaid', {
        name: getMemberName(group, entry.payerMemberId),
        amount: formatMoney(entry.amountMinor, group.currency),
      })}
      leading={<IconTile icon="receipt-outline" />}
      value={
        <CaptionedValue caption={t(effectMinor ? (effectMinor > 0 ? 'youLent' : 'youOwe') : neutralKey)}>
          {effectMinor ? (
            <AmountText
              amountMinor={Math.abs(effectMinor)}
              currency={group.currency}
              color={effectMinor > 0 ? 'success' : undefined}
            />
          ) : null}
        </CaptionedValue>
      }
      {...getLinkProps(`/groups/${group.id}/expenses/${entry.id}`)}
    />
  );
}

export function EntryRow(props: EntryRowProps): ReactNode {
  const transfer = getEntryTransfer(props.entry);
  return transfer ? <PaymentRow {...props} transfer={transfer} /> : <ExpenseRow {...props} />;
}
