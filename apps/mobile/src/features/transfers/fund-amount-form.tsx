import { fundAmountDraftField, FUNDS, movementSchema, parseAmountOrZero, type Fund } from '@libreta/domain';
import type { ReactNode } from 'react';
import { formatLabelWithAmount, formatMoney, useCommonTranslate } from '../../i18n';
import { useAccount, usePreferences, useToday } from '../../state';
import {
  AmountInput,
  ErrorNotice,
  FormScreen,
  ListGroup,
  ListRow,
  Notice,
  SegmentedControl,
  Text,
  TextRow,
  useForm,
} from '../../ui';
import { adjustFund } from './mutations';
import { useFundAmounts } from './queries';
import { useTranslate } from './translations';

const formSchema = movementSchema.pick(['currency', 'note']).shape({ amount: fundAmountDraftField });

/** Takes the amount that a fund holds now and records the difference as an adjustment. */
export function FundAmountForm(): ReactNode {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const account = useAccount();
  const form = useForm({
    schema: formSchema,
    initialValues: { fund: 'balance' as Fund, amount: '', currency: usePreferences().defaultCurrency, note: '' },
    onSubmit: ({ amount, note, ...values }) =>
      adjustFund(account, {
        ...values,
        userId: account.user.id,
        targetMinor: parseAmountOrZero(amount),
        note: note.trim(),
      }),
  });

  const { fund, amount, currency } = form.values;
  const { currentData: amounts, error, refetch } = useFundAmounts({ fund, currency, today: useToday() });
  const hasTarget = fundAmountDraftField.isValidSync(amount);
  const targetMinor = parseAmountOrZero(amount);
  const formatChange = (changeMinor: number): string =>
    formatMoney(changeMinor, currency, { hasPlusSign: true, isInSentence: true });
  return (
    <FormScreen
      form={form}
      title={t('adjustment')}
      submitLabel={formatLabelWithAmount(tCommon('save'), targetMinor, currency)}
    >
      <SegmentedControl
        label={t('fund')}
        options={FUNDS.map((value) => ({ value, label: t(value) }))}
        {...form.getFieldProps('fund')}
      />
      <AmountInput
        autoFocus
        currency={currency}
        onCurrencyChange={form.getFieldProps('currency').onChange}
        {...form.getFieldProps('amount')}
      />
      <ErrorNotice error={error} onRetry={refetch} />
      <ListGroup>
        <ListRow title={t('recordedAmount')} value={amounts && formatMoney(amounts.currentMinor, currency)} />
        <ListRow
          title={t('difference')}
          value={amounts && hasTarget ? formatChange(targetMinor - amounts.currentMinor) : '—'}
        />
        <TextRow icon="create-outline" label={tCommon('noteOptional')} {...form.getFieldProps('note')} />
      </ListGroup>
      {amounts && amounts.futureMinor !== 0 && (
        <Notice message={t('futureMovements', { amount: formatChange(amounts.futureMinor) })} />
      )}
      <Text variant="footnote" color="textSecondary">
        {t('adjustmentNote')}
      </Text>
    </FormScreen>
  );
}
