import { DEBT_DIRECTIONS, type Debt, type DebtDirection } from '@libreta/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../state';
import {
  Button,
  CurrencyTotals,
  EmptyState,
  IconButton,
  PagedList,
  runAction,
  Screen,
  SPACING,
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

/** A phone has no room for both a tile and a button, so the button takes the position of the tile, as in a task's row. */
function OpenDebtRow({ debt }: { debt: Debt }): ReactNode {
  const t = useTranslate();
  const account = useAccount();
  const buttonProps = {
    label: t('markPaid'),
    'aria-label': `${t('markPaid')}: ${debt.counterpart}`,
    ignoresDoubleTap: true,
    onPress: () => runAction(() => markDebtPaid(account, debt)),
  };
  return useIsWideLayout() ? (
    <DebtRow debt={debt} trailingControl={<TextButton {...buttonProps} containerStyle={styles.textButton} />} />
  ) : (
    <DebtRow
      debt={debt}
      leadingControl={
        <IconButton {...buttonProps} icon="ellipse-outline" color="brandText" containerStyle={styles.tileButton} />
      }
    />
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
        renderRow={(debt) => (debt.status === 'open' ? <OpenDebtRow debt={debt} /> : <DebtRow debt={debt} />)}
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

const styles = StyleSheet.create({
  textButton: { marginLeft: SPACING.md },
  // Aligns the title with those of the rows that have a tile.
  tileButton: { marginHorizontal: 6 },
});
