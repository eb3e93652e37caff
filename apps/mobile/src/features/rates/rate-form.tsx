import { createStringField, parseRate, toRateDraft, type AppliedRate } from '@libreta/domain';
import type { ReactNode } from 'react';
import { object } from 'yup';
import { useDateFormatter } from '../../i18n';
import { useAccount, useToday } from '../../state';
import { AmountInput, Button, FormLoader, FormScreen, ListGroup, ListRow, Text, useForm } from '../../ui';
import { formatRate } from './format-rate';
import { useEditedRates } from './queries';
import { saveOwnRate, type Rates } from './stored-rates';
import { useTranslate } from './translations';

const rateFormSchema = object({ rate: createStringField('rate_invalid', (text) => parseRate(text) !== null) });

function RateRow({ source, rates }: { source: AppliedRate['source']; rates: Rates }): ReactNode {
  const t = useTranslate();
  const today = useToday();
  const { formatDay } = useDateFormatter();
  const rate = source === 'user' ? rates.ownRate : rates.operatorRate;
  if (!rate) return <ListRow title={t(source)} subtitle={t('notSet')} />;
  const isApplied = rates.appliedRate?.source === source;
  return (
    <ListRow
      title={t(source)}
      subtitle={[formatDay(rate.date, today), isApplied && t('inUse')].filter(Boolean).join(' · ')}
      subtitleColor={isApplied ? 'brandText' : undefined}
      value={formatRate(rate.usdArs)}
    />
  );
}

function RateForm({ rates }: { rates: Rates }): ReactNode {
  const t = useTranslate();
  const account = useAccount();
  const form = useForm({
    schema: rateFormSchema,
    initialValues: { rate: rates.ownRate ? toRateDraft(rates.ownRate.usdArs) : '' },
    onSubmit: ({ rate }) => saveOwnRate(account, account.user.id, parseRate(rate)),
  });
  return (
    <FormScreen form={form} title={t('title')} submitLabel={t('saveOwnRate')}>
      <AmountInput autoFocus label={t('pesosPerDollar')} currency="ARS" {...form.getFieldProps('rate')} />
      <ListGroup>
        <RateRow source="user" rates={rates} />
        <RateRow source="operator" rates={rates} />
      </ListGroup>
      <Text variant="footnote" color="textSecondary">
        {t('explanation')}
      </Text>
      {rates.ownRate && (
        <Button
          label={t('removeOwnRate')}
          variant="secondary"
          onPress={() => form.completeWith(() => saveOwnRate(account, account.user.id, null))}
        />
      )}
    </FormScreen>
  );
}

export function RateScreen(): ReactNode {
  return (
    <FormLoader title={useTranslate()('title')} query={useEditedRates()}>
      {(rates) => <RateForm rates={rates} />}
    </FormLoader>
  );
}
