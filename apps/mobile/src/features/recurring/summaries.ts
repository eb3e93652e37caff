import { useToday } from '../../state';
import { useInstallmentOverview, useRecurringOverview, type ListedRule } from './queries';
import { useTranslate } from './translations';

function countActiveRules(rules: ListedRule[]): number {
  return rules.filter(({ nextPosting }) => nextPosting).length;
}

export function useRecurringSummary(): string | undefined {
  const t = useTranslate();
  const overview = useRecurringOverview(useToday()).data;
  return overview && t('activeRuleCount', { count: countActiveRules(overview.rules) });
}

export function useInstallmentsSummary(): string | undefined {
  const t = useTranslate();
  const overview = useInstallmentOverview(useToday()).data;
  return overview && t('activePlanCount', { count: countActiveRules(overview.plans) });
}
