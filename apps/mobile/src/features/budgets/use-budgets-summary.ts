import { useToday } from '../../state';
import { useBudgets } from './queries';
import { useTranslate } from './translations';

export function useBudgetsSummary(): string | undefined {
  const t = useTranslate();
  const budgets = useBudgets(useToday()).data;
  if (!budgets) return undefined;
  if (budgets.length === 0) return t('emptyTitle');
  const exceededCount = budgets.filter(({ status }) => status === 'exceeded').length;
  const countText = t('budgetCount', { count: budgets.length });
  return exceededCount > 0 ? `${countText} · ${t('exceededCount', { count: exceededCount })}` : countText;
}
