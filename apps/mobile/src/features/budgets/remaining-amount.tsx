import { computeDailyLimit, getMonthKey, type CalendarDate } from '@libreta/domain';
import type { ReactNode } from 'react';
import { formatMoney } from '../../i18n';
import { useToday } from '../../state';
import { Column, LargeAmount, Text } from '../../ui';
import type { ListedBudget } from './read-budgets';
import { useTranslate } from './translations';

/** What is left of `budget` in the month of `date` and, in the current month, how much that is per day. */
export function RemainingAmount({ budget, date }: { budget: ListedBudget; date: CalendarDate }): ReactNode {
  const t = useTranslate();
  const today = useToday();
  const { remainingMinor, currency, status } = budget;
  const dailyLimitMinor = getMonthKey(date) === getMonthKey(today) ? computeDailyLimit(remainingMinor, today) : 0;
  return (
    <Column accessible testID="budget-remainder">
      <Text variant="footnote" color="textSecondary">
        {t(status === 'exceeded' ? 'overLimit' : 'unspent')}
      </Text>
      <LargeAmount
        amountMinor={Math.abs(remainingMinor)}
        currency={currency}
        color={status === 'exceeded' ? 'danger' : undefined}
      />
      {dailyLimitMinor > 0 && (
        <Text variant="footnote" color="textSecondary">
          {t('dailyLimit', { amount: formatMoney(dailyLimitMinor, currency) })}
        </Text>
      )}
    </Column>
  );
}
