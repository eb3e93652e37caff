import { useOpenDebtTotals } from './queries';
import { useTranslate } from './translations';

export function useDebtsSummary(): string | undefined {
  const t = useTranslate();
  const totals = useOpenDebtTotals().data;
  return totals && t('openCount', { count: totals.reduce((sum, { debtCount }) => sum + debtCount, 0) });
}
