import { MOVEMENT_EFFECTS, sumByCurrency } from '@libreta/domain';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '../../state';
import { Chip, CurrencyTotals, EmptyState, getLinkProps, PagedList, Row, Screen } from '../../ui';
import { useUpcomingItems, type UpcomingItem } from './queries';
import { useTranslate } from './translations';
import { UpcomingRow } from './upcoming-row';

const SOURCE_SCREENS = ['recurring', 'installments', 'debts'] as const;

export function UpcomingScreen(): ReactNode {
  const t = useTranslate();
  const today = useToday();
  const query = useUpcomingItems(today);
  const getSectionKey = useCallback(({ date }: UpcomingItem) => (date < today ? 'overdue' : 'next30Days'), [today]);
  const sumItems = (balanceSign: number) =>
    sumByCurrency((query.data ?? []).filter(({ type }) => MOVEMENT_EFFECTS[type].balance === balanceSign));
  const totals = [
    { label: t('toPay'), amounts: sumItems(-1) },
    { label: t('toReceive'), amounts: sumItems(1) },
  ];
  return (
    <Screen title={t('title')} isScrollable={false}>
      <PagedList
        query={query}
        renderRow={(item) => <UpcomingRow item={item} />}
        getSectionKey={getSectionKey}
        formatSectionTitle={(sectionKey) => t(sectionKey === 'overdue' ? 'overdue' : 'next30Days')}
        header={
          <>
            <CurrencyTotals totals={totals} />
            <Row isWrapping gap="sm">
              {SOURCE_SCREENS.map((name) => (
                <Chip key={name} label={t(name)} containerStyle={styles.link} {...getLinkProps(`/${name}`)} />
              ))}
            </Row>
          </>
        }
        emptyState={<EmptyState icon="calendar-outline" title={t('emptyTitle')} message={t('emptyMessage')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ link: { flexGrow: 1 } });
