import { selectBudgetAlerts } from '@libreta/domain';
import type { ReactNode } from 'react';
import { useCommonTranslate } from '../../i18n';
import { useToday } from '../../state';
import { ErrorNotice, getLinkProps, Section } from '../../ui';
import { BudgetSection } from './budget-section';
import { useBudgets } from './queries';
import { useTranslate } from './translations';

/** The Dashboard's section: this month's budgets that are near or over their limit. */
export function BudgetAlerts(): ReactNode {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const { data: budgets = [], error, refetch } = useBudgets(useToday());
  if (error) {
    return (
      <Section title={t('title')}>
        <ErrorNotice error={error} onRetry={refetch} />
      </Section>
    );
  }
  return (
    <BudgetSection
      title={t('title')}
      action={{ label: tCommon('seeAll'), ...getLinkProps('/budgets') }}
      budgets={selectBudgetAlerts(budgets)}
    />
  );
}
