import { addMonthsToDate } from '@libreta/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { capitalizeText, useDateFormatter } from '../../i18n';
import { useToday } from '../../state';
import { Button, EmptyState, IconButton, PeriodStepper, QueryView, Screen, Text } from '../../ui';
import { BudgetSection } from './budget-section';
import { useBudgets } from './queries';
import { useTranslate } from './translations';

export function BudgetsScreen(): ReactNode {
  const t = useTranslate();
  const { formatDate } = useDateFormatter();
  const [monthOffset, setMonthOffset] = useState(0);
  const date = addMonthsToDate(useToday(), monthOffset);
  const addAction = { label: t('newBudget'), onPress: () => router.push('/budgets/new') };
  return (
    <Screen title={t('title')} actions={<IconButton icon="add" {...addAction} />}>
      <QueryView query={useBudgets(date)}>
        {(budgets) =>
          budgets.length === 0 ? (
            <EmptyState icon="speedometer-outline" title={t('emptyTitle')} message={t('emptyMessage')}>
              <Button {...addAction} label={t('createBudget')} />
            </EmptyState>
          ) : (
            <>
              <PeriodStepper
                title={capitalizeText(formatDate(date, 'monthYear'))}
                previousLabel={t('previousMonth')}
                nextLabel={t('nextMonth')}
                onStep={(offset) => setMonthOffset(monthOffset + offset)}
              />
              <BudgetSection title={t('overall')} budgets={budgets.filter(({ category }) => !category)} />
              <BudgetSection title={t('byCategory')} budgets={budgets.filter(({ category }) => category)} />
              {monthOffset < 0 && (
                <Text variant="footnote" color="textSecondary">
                  {t('pastMonthNote')}
                </Text>
              )}
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
