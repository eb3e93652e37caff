import { formatMoney } from '../../i18n';
import { usePreferences, useToday } from '../../state';
import { useMetrics } from './queries';
import { useTranslate } from './translations';

export function useMetricsSummary(): string | undefined {
  const t = useTranslate();
  const today = useToday();
  const view = { currency: usePreferences().defaultCurrency };
  const report = useMetrics([{ period: 'month', date: today, today, view }]).data?.[0];
  return report && t('spentThisMonth', { amount: formatMoney(report.totals.expense, report.view.currency) });
}
