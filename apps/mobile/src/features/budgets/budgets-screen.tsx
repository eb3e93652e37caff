import { addMonthsToDate, dateField, getMonthKey } from '@libreta/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { capitalizeText, useDateFormatter } from '../../i18n';
import { usePreferences, useToday } from '../../state';
import { Button, EmptyState, IconButton, PeriodStepper, QueryView, Screen, Text } from '../../ui';
import { BudgetSection } from './budget-section';
import { useBudgets } from './queries';
import { RemainingAmount } from './remaining-amount';
import { useTranslate } from './translations';

export function BudgetsScreen(): ReactNode {
  const t = useTranslate();
  const { formatDate } = useDateFormatter();
  const today = useToday();
  const { defaultCurrency } = usePreferences();
  const parameters = useLocalSearchParams();
  const date = dateField.isValidSync(parameters.date, { strict: true }) ? parameters.date : today;
  const query = useBudgets(date);
  const overallBudgets = query.data?.filter(({ category }) => !category) ?? [];
  const mainBudget = overallBudgets.find(({ currency }) => currency === defaultCurrency) ?? overallBudgets[0];
  const stepMonth = (offset: number): void => {
    const newDate = addMonthsToDate(date, offset);
    if (dateField.isValidSync(newDate)) router.setParams({ date: newDate });
  };
  const addAction = { label: t('newBudget'), onPress: () => router.push('/budgets/new') };
  return (
    <Screen title={t('title')} actions={<IconButton icon="add" {...addAction} />}>
      <QueryView query={query}>
        {(budgets) =>
          budgets.length === 0 ? (
            <EmptyState icon="speedometer-outline" title={t('emptyTitle')} message={t('emptyMessage')}>
              <Button icon="add" {...addAction} label={t('createBudget')} />
            </EmptyState>
          ) : (
            <>
              <PeriodStepper
                title={capitalizeText(formatDate(date, 'monthYear'))}
                previousLabel={t('previousMonth')}
                nextLabel={t('nextMonth')}
                onStep={stepMonth}
              />
              {mainBudget && <RemainingAmount budget={mainBudget} date={date} />}
              <BudgetSection title={t('overall')} budgets={overallBudgets} />
              <BudgetSection title={t('byCategory')} budgets={budgets.filter(({ category }) => category)} />
              {getMonthKey(date) < getMonthKey(today) && (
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
