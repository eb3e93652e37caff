import { DEBT_DIRECTIONS, type Debt, type DebtDirection } from '@libreta/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAccount } from '../../state';
import {
  Button,
  CurrencyTotals,
  EmptyState,
  IconButton,
  PagedList,
  runAction,
  Screen,
  TextButton,
  useIsWideLayout,
} from '../../ui';
import { markDebtPaid } from './debt-actions';
import { DebtRow } from './debt-row';
import { useDebtPages, useOpenDebtTotals } from './queries';
import { useTranslate } from './translations';

type SectionKey = DebtDirection | 'paid';

function getSectionKey({ status, direction }: Debt): SectionKey {
  return status === 'paid' ? status : direction;
}

function MarkPaidButton({ debt }: { debt: Debt }): ReactNode {
  const t = useTranslate();
  const account = useAccount();
  const buttonProps = {
    label: t('markPaid'),
    'aria-label': `${t('markPaid')}: ${debt.counterpart}`,
    onPress: () => runAction(() => markDebtPaid(account, debt)),
  };
  return useIsWideLayout() ? (
    <TextButton {...buttonProps} />
  ) : (
    <IconButton {...buttonProps} icon="checkmark-circle-outline" color="textSecondary" />
  );
}

export function DebtsScreen(): ReactNode {
  const t = useTranslate();
  const openTotals = useOpenDebtTotals().data ?? [];
  const totals = DEBT_DIRECTIONS.map((direction) => ({
    label: t(direction),
    amounts: openTotals.filter((total) => total.direction === direction),
  }));
  const addAction = { label: t('newDebt'), onPress: () => router.push('/movements/new?type=debt') };
  return (
    <Screen title={t('title')} level="section" isScrollable={false} actions={<IconButton icon="add" {...addAction} />}>
      <PagedList
        query={useDebtPages()}
        renderRow={(debt) => (
          <DebtRow debt={debt} trailingControl={debt.status === 'open' && <MarkPaidButton debt={debt} />} />
        )}
        getSectionKey={getSectionKey}
        formatSectionTitle={(sectionKey) => t(sectionKey as SectionKey)}
        header={openTotals.length > 0 && <CurrencyTotals totals={totals} />}
        emptyState={
          <EmptyState icon="swap-vertical-outline" title={t('emptyTitle')} message={t('emptyMessage')}>
            <Button icon="add" {...addAction} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

export function useDebtsSummary(): string | undefined {
  const t = useTranslate();
  const totals = useOpenDebtTotals().data;
  return totals && t('openCount', { count: totals.reduce((sum, { debtCount }) => sum + debtCount, 0) });
}
