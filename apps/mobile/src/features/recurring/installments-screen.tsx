import { getLatestTemplate, sumByCurrency, type InstallmentMonth } from '@libreta/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { capitalizeText, useCommonTranslate, useDateFormatter } from '../../i18n';
import { useToday } from '../../state';
import {
  AmountText,
  Button,
  Column,
  CurrencyTotals,
  EmptyState,
  IconButton,
  ListGroup,
  ListRow,
  PagedList,
  Screen,
  Section,
  SPACING,
} from '../../ui';
import { PlanProgress } from './plan-progress';
import { getRuleStatus, useInstallmentOverview, type ListedPlan } from './queries';
import { RuleRow } from './rule-row';
import { useTranslate } from './translations';

const COLLAPSED_MONTH_COUNT = 3;

function PlanRow({ plan }: { plan: ListedPlan }): ReactNode {
  const t = useTranslate();
  const { id, nextPosting, postedCount, postedAmounts } = plan;
  const rowProps = { ruleId: id, fallbackIcon: 'card-outline' } as const;
  if (!nextPosting) {
    const detail = t('planProgress', { postedCount, installmentCount: plan.installmentCount ?? 0 });
    return (
      <RuleRow
        {...rowProps}
        posting={{ ...getLatestTemplate(plan), amountMinor: 0, ...postedAmounts[0] }}
        detail={detail}
      />
    );
  }
  return (
    <>
      <RuleRow
        {...rowProps}
        posting={nextPosting}
        detail={t('installmentLabel', { label: nextPosting.installmentLabel ?? '' })}
      />
      <PlanProgress plan={plan} style={styles.progress} />
    </>
  );
}

function RemainingInstallments({ months }: { months: InstallmentMonth[] }): ReactNode {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const { formatDate } = useDateFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const toggleAction = {
    label: isExpanded ? t('seeFewer') : tCommon('seeAll'),
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <Column gap="lg">
      <CurrencyTotals
        totals={[{ label: t('remainingTotal'), amounts: sumByCurrency(months.flatMap(({ amounts }) => amounts)) }]}
      />
      <Section title={t('comingMonths')} action={months.length > COLLAPSED_MONTH_COUNT ? toggleAction : undefined}>
        <ListGroup>
          {months
            .slice(0, isExpanded ? undefined : COLLAPSED_MONTH_COUNT)
            .map(({ month, installmentCount, amounts }) => (
              <ListRow
                key={month}
                testID="installment-month"
                title={capitalizeText(formatDate(`${month}-01`, 'monthYear'))}
                subtitle={t('installmentCount', { count: installmentCount })}
                value={
                  <Column style={styles.amounts}>
                    {amounts.map((amount) => (
                      <AmountText key={amount.currency} {...amount} />
                    ))}
                  </Column>
                }
              />
            ))}
        </ListGroup>
      </Section>
    </Column>
  );
}

export function InstallmentsScreen(): ReactNode {
  const t = useTranslate();
  const query = useInstallmentOverview(useToday());
  const { plans, months = [] } = query.data ?? {};
  const addAction = { label: t('newPlan'), onPress: () => router.push('/movements/new?repeat=installments') };
  return (
    <Screen title={t('installmentsTitle')} isScrollable={false} actions={<IconButton icon="add" {...addAction} />}>
      <PagedList
        query={{ ...query, data: plans }}
        renderRow={(plan) => <PlanRow plan={plan} />}
        getSectionKey={getRuleStatus}
        formatSectionTitle={(status) => t(status === 'active' ? 'activePlans' : 'endedPlans')}
        sectionTitleSize="large"
        header={months.length > 0 && <RemainingInstallments months={months} />}
        emptyState={
          <EmptyState icon="card-outline" title={t('noPlansTitle')} message={t('noPlansMessage')}>
            <Button icon="add" {...addAction} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  amounts: { alignItems: 'flex-end' },
});
