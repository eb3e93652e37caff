import {
  amountDraftField,
  findTransfer,
  groupPaymentSchema,
  MAX_AMOUNT_MINOR,
  parseAmountOrZero,
  toAmountDraft,
  type GroupDetail,
} from '@libreta/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { formatLabelWithAmount, formatMoney, useCommonTranslate } from '../../../i18n';
import { useAccount, useRecordId, useToday } from '../../../state';
import { AmountInput, DateRow, ListGroup, Notice, SelectRow, showUndoToast, useForm } from '../../../ui';
import { GroupFormLoader } from '../load-states';
import { toMemberOption } from '../members';
import { sendGroupWrite } from '../server-data/mutations';
import { useTranslate } from '../translations';
import { GroupFormScreen } from './group-form-screen';

const paymentFormSchema = groupPaymentSchema
  .pick(['fromMemberId', 'toMemberId', 'date'])
  .shape({ amount: amountDraftField });

function PaymentForm({ group }: { group: GroupDetail }): ReactNode {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const account = useAccount();
  const today = useToday();
  const id = useRecordId();
  const [isRecorded, setIsRecorded] = useState(false);
  const { members, membership, settlement, currency } = group;
  const parameters = useLocalSearchParams<{ from?: string; to?: string }>();
  const fromMemberId = parameters.from ?? membership.memberId;
  const toMemberId = parameters.to ?? members.find((member) => member.id !== fromMemberId)?.id ?? fromMemberId;
  const requestedTransfer = parameters.to ? findTransfer(settlement, { fromMemberId, toMemberId }) : undefined;
  const initialAmount = requestedTransfer
    ? toAmountDraft(Math.min(requestedTransfer.amountMinor, MAX_AMOUNT_MINOR))
    : '';
  const paymentsPath = `/groups/${group.id}/payments`;
  const form = useForm({
    schema: paymentFormSchema,
    initialValues: { fromMemberId, toMemberId, amount: initialAmount, date: today },
    async onSubmit({ amount, ...values }) {
      await sendGroupWrite(account, 'POST', paymentsPath, { ...values, id, amountMinor: parseAmountOrZero(amount) });
      setIsRecorded(true);
      showUndoToast(t('paymentRecorded'), () => sendGroupWrite(account, 'DELETE', `${paymentsPath}/${id}`));
    },
  });

  const amountMinor = parseAmountOrZero(form.values.amount);
  const transfer = findTransfer(settlement, form.values);
  // Once the payment is stored, the settlement that arrives has it deducted already.
  const remainingMinor = transfer && !form.isSubmitting && !isRecorded ? transfer.amountMinor - amountMinor : 0;
  const memberOptions = members.map((member) => toMemberOption(group, member));
  const isTransferOutdated = Boolean(parameters.to) && !requestedTransfer && !form.isSubmitting && !isRecorded;
  const title = t('recordPayment');
  return (
    <GroupFormScreen form={form} title={title} submitLabel={formatLabelWithAmount(title, amountMinor, currency)}>
      <AmountInput autoFocus={!parameters.to} currency={currency} {...form.getFieldProps('amount')} />
      <ListGroup>
        <SelectRow
          icon="arrow-up-outline"
          label={t('paidBy')}
          options={memberOptions}
          {...form.getFieldProps('fromMemberId')}
        />
        <SelectRow
          icon="arrow-down-outline"
          label={t('paidTo')}
          options={memberOptions}
          {...form.getFieldProps('toMemberId')}
        />
        <DateRow label={tCommon('date')} today={today} {...form.getFieldProps('date')} />
      </ListGroup>
      {remainingMinor > 0 && <Notice message={t('stillOwed', { amount: formatMoney(remainingMinor, currency) })} />}
      {remainingMinor < 0 && (
        <Notice tone="warning" message={t('overpaid', { amount: formatMoney(-remainingMinor, currency) })} />
      )}
      {isTransferOutdated && <Notice tone="warning" message={t('transferGone')} />}
    </GroupFormScreen>
  );
}

export function NewPaymentScreen(): ReactNode {
  return (
    <GroupFormLoader title={useTranslate()('recordPayment')}>
      {(group) => <PaymentForm group={group} />}
    </GroupFormLoader>
  );
}
