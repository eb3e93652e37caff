import { CATEGORY_KINDS, getLatestTemplate, sumByCurrency, type RulePosting } from '@libreta/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useDateFormatter } from '../../i18n';
import { useToday } from '../../state';
import { Button, CurrencyTotals, EmptyState, IconButton, PagedList, Screen, Section } from '../../ui';
import { getRuleStatus, useRecurringOverview, type ListedRule } from './queries';
import { RuleRow } from './rule-row';
import { useTranslate } from './translations';

function ListedRuleRow({ rule }: { rule: ListedRule }): ReactNode {
  const t = useTranslate();
  const { formatDate } = useDateFormatter();
  const { id, frequency, endDate, nextPosting } = rule;
  const endText = !nextPosting && endDate && t('untilDate', { date: formatDate(endDate, 'dayMonthYear') });
  return (
    <RuleRow
      ruleId={id}
      posting={nextPosting ?? getLatestTemplate(rule)}
      detail={[t(frequency), endText].filter(Boolean).join(' · ')}
    />
  );
}

function UpcomingTotals({ postings }: { postings: RulePosting[] }): ReactNode {
  const t = useTranslate();
  const totals = CATEGORY_KINDS.map((kind) => ({
    label: t(`${kind}Total`),
    amounts: sumByCurrency(postings.filter(({ type }) => type === kind)),
  }));
  return (
    <Section title={t('next30Days')}>
      <CurrencyTotals totals={totals} />
    </Section>
  );
}

export function RecurringScreen(): ReactNode {
  const t = useTranslate();
  const query = useRecurringOverview(useToday());
  const { rules, upcomingPostings = [] } = query.data ?? {};
  const addAction = { label: t('newRule'), onPress: () => router.push('/movements/new?repeat=recurring') };
  return (
    <Screen title={t('title')} isScrollable={false} actions={<IconButton icon="add" {...addAction} />}>
      <PagedList
        query={{ ...query, data: rules }}
        renderRow={(rule) => <ListedRuleRow rule={rule} />}
        getSectionKey={getRuleStatus}
        formatSectionTitle={(status) => t(status === 'active' ? 'activeRules' : 'endedRules')}
        sectionTitleSize="large"
        header={upcomingPostings.length > 0 && <UpcomingTotals postings={upcomingPostings} />}
        emptyState={
          <EmptyState icon="repeat-outline" title={t('emptyTitle')} message={t('emptyMessage')}>
            <Button icon="add" {...addAction} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
