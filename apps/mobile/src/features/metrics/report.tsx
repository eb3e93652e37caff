import { CASH_FLOWS } from '@libreta/domain';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { Button, Column, EmptyState, Text } from '../../ui';
import { DistributionCard } from './distribution-card';
import { MonthResultsCard } from './month-results-card';
import { PeriodComparison } from './period-comparison';
import type { MetricsReport } from './read-metrics';
import { ResponsiveColumns } from './responsive-columns';
import { TopCategories } from './top-categories';
import { useTranslate } from './translations';

interface ReportProps {
  report: MetricsReport;
  /** Names the currency, for a screen that shows one report per currency. */
  hasHeading: boolean;
}

export const Report = memo(function Report({ report, hasHeading }: ReportProps): ReactNode {
  const t = useTranslate();
  const { totals, previousTotals, categoryTotals, monthResults, view } = report;
  const hasIncomes = categoryTotals.income.length > 0;
  const hasPreviousTotals = CASH_FLOWS.some((flow) => previousTotals[flow] !== 0);
  return (
    <>
      {hasHeading && (
        <Text variant="title" headingLevel={2}>
          {t(view.currency)}
        </Text>
      )}
      <ResponsiveColumns>
        {CASH_FLOWS.some((flow) => totals[flow] !== 0) ? (
          <DistributionCard report={report} />
        ) : (
          <EmptyState
            icon="pie-chart-outline"
            title={t(view.usdArs ? 'emptyTitle' : `emptyTitle${view.currency}`)}
            message={t('emptyMessage')}
          >
            <Button
              label={t('addMovement')}
              icon="add"
              variant="secondary"
              onPress={() => router.push('/movements/new')}
            />
          </EmptyState>
        )}
        {monthResults.some(({ resultMinor }) => resultMinor) && <MonthResultsCard report={report} />}
      </ResponsiveColumns>
      <ResponsiveColumns>
        {categoryTotals.expense.length > 0 && <TopCategories flow="expense" report={report} />}
        {(hasIncomes || hasPreviousTotals) && (
          <Column gap="lg">
            {hasIncomes && <TopCategories flow="income" report={report} />}
            {hasPreviousTotals && <PeriodComparison report={report} />}
          </Column>
        )}
      </ResponsiveColumns>
    </>
  );
});
