import { countOccurrences, getRuleSchedule, listRulePostings, MAX_DATE, type RuleTerms } from '@libreta/domain';
import type { ReactNode } from 'react';
import { formatMoney, useDateFormatter } from '../../i18n';
import { useToday } from '../../state';
import { Notice } from '../../ui';
import { useTranslate } from './translations';

/** Says how much each installment of `plan` is, once it has an amount. */
function useInstallmentsText(plan: RuleTerms): string | undefined {
  const t = useTranslate();
  const installments = plan.installmentCount && plan.template.amountMinor ? listRulePostings(plan, MAX_DATE) : [];
  const amounts = installments.map(({ amountMinor, currency }) => formatMoney(amountMinor, currency));
  const groups = [...new Set(amounts)].map((amount) =>
    t('installmentGroup', { amount, installmentCount: amounts.filter((candidate) => candidate === amount).length }),
  );
  return groups.length > 0 ? t('installmentsSummary', { groups: groups.join(' + ') }) : undefined;
}

/** Says how many movements saving `rule` posts at once, or else when its first one is due. */
export function PostingNotice({ rule }: { rule: RuleTerms }): ReactNode {
  const t = useTranslate();
  const { formatDate } = useDateFormatter();
  const count = countOccurrences(getRuleSchedule(rule), useToday());
  const values = { count, date: formatDate(rule.startDate, 'dayMonthYear') };
  const sentences = [useInstallmentsText(rule), t(count > 0 ? 'willPost' : 'willPostLater', values)];
  return <Notice tone={count > 1 ? 'warning' : 'neutral'} message={sentences.filter(Boolean).join(' ')} />;
}
