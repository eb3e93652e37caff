import { getPeriodRange, indexById } from '@libreta/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { formatNumber, useCommonTranslate } from '../../i18n';
import { AmountText, ListGroup, ListRow, QueryView, Section } from '../../ui';
import { CategoryTile, useCategories } from '../categories';
import { NO_CATEGORY_ID } from '../movements';
import { formatShare } from './chart-labels';
import type { MetricsReport } from './read-metrics';
import { useTranslate } from './translations';

export function TopCategories({ flow, report }: { flow: 'expense' | 'income'; report: MetricsReport }): ReactNode {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const categoriesQuery = useCategories();
  const categoriesById = indexById(categoriesQuery.data ?? []);
  const { period, date, view, totals, topCategories } = report;
  const openMovements = (categoryId?: string): void =>
    router.push({
      pathname: '/movements',
      params: {
        type: flow,
        ...getPeriodRange(period, date),
        ...(categoryId && { categoryId }),
        ...(!view.usdArs && { currency: view.currency }),
      },
    });

  const rows = topCategories[flow].map(({ categoryId, amountMinor, movementCount: count }) => {
    const category = categoriesById.get(categoryId ?? NO_CATEGORY_ID);
    const countText = t('movementCount', { count, formattedCount: formatNumber(count) });
    return (
      <ListRow
        key={categoryId ?? NO_CATEGORY_ID}
        role="link"
        testID={`top-${flow}-row`}
        title={category?.name ?? t('noCategory')}
        subtitle={`${countText} · ${t('percent', { percent: formatShare(amountMinor, totals[flow]) })}`}
        leading={<CategoryTile category={category} />}
        value={<AmountText amountMinor={amountMinor} currency={view.currency} />}
        onPress={() => openMovements(categoryId ?? NO_CATEGORY_ID)}
      />
    );
  });
  return (
    <Section title={t(`${flow}Ranking`)} action={{ label: tCommon('seeAll'), onPress: () => openMovements() }}>
      <QueryView query={categoriesQuery}>{() => <ListGroup>{rows}</ListGroup>}</QueryView>
    </Section>
  );
}
