import type { InstallmentProgress, RecurringRule } from '@libreta/domain';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { formatMoney } from '../../i18n';
import { Column, ProgressBar, Text } from '../../ui';
import { useTranslate } from './translations';

interface PlanProgressProps {
  plan: RecurringRule & InstallmentProgress;
  style?: StyleProp<ViewStyle>;
}

/** How many installments of `plan` are posted, and what is left to pay. */
export function PlanProgress({ plan, style }: PlanProgressProps): ReactNode {
  const t = useTranslate();
  const { postedCount, remainingAmounts } = plan;
  const installmentCount = plan.installmentCount ?? 1;
  const amount = remainingAmounts.map(({ amountMinor, currency }) => formatMoney(amountMinor, currency)).join(' + ');
  return (
    <Column gap="xs" style={style}>
      <ProgressBar ratio={postedCount / installmentCount} />
      <Text variant="footnote" color="textSecondary">
        {`${t('planProgress', { postedCount, installmentCount })} · ${t('planRemainder', { amount })}`}
      </Text>
    </Column>
  );
}
