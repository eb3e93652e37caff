import { getPeriodRange, indexById, type CategoryTotal } from '@libreta/domain';
import { useState, type ReactNode } from 'react';
import { useCommonTranslate } from '../../i18n';
import {
  AmountText,
  getLinkProps,
  IconTile,
  ListGroup,
  ListRow,
  QueryView,
  Section,
  type ListRowProps,
} from '../../ui';
import { CategoryTile, useCategories } from '../categories';
import { getMovementsPath, NO_CATEGORY_ID, useMovementCountFormatter } from '../movements';
import { formatShare } from './chart-labels';
import type { MetricsReport } from './read-metrics';
import { useTranslate } from './translations';

const TOP_CATEGORY_COUNT = 5;

/** The largest categories of `flow`, followed by a row that sums the others and expands to list them. */
export function TopCategories({ flow, report }: { flow: 'expense' | 'income'; report: MetricsReport }): ReactNode {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const formatMovementCount = useMovementCountFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const categoriesQuery = useCategories();
  const categoriesById = indexById(categoriesQuery.data ?? []);
  const { period, date, view, totals, categoryTotals } = report;
  const otherTotals = categoryTotals[flow].slice(TOP_CATEGORY_COUNT);
  const filter = { type: flow, ...getPeriodRange(period, date), currency: view.usdArs ? undefined : view.currency };

  const getSumProps = (summedTotals: CategoryTotal[]): Pick<ListRowProps, 'subtitle' | 'value'> => {
    const amountMinor = summedTotals.reduce((sum, total) => sum + total.amountMinor, 0);
    const count = summedTotals.reduce((sum, total) => sum + total.movementCount, 0);
    return {
      subtitle: `${formatMovementCount(count)} · ${tCommon('percent', { percent: formatShare(amountMinor, totals[flow]) })}`,
      value: <AmountText amountMinor={amountMinor} currency={view.currency} />,
    };
  };
  const renderRow = (total: CategoryTotal): ReactNode => {
    const categoryId = total.categoryId ?? NO_CATEGORY_ID;
    const category = categoriesById.get(categoryId);
    return (
      <ListRow
        key={categoryId}
        testID={`top-${flow}-row`}
        title={category?.name ?? t('noCategory')}
        leading={<CategoryTile category={category} />}
        {...getSumProps([total])}
        {...getLinkProps(getMovementsPath({ ...filter, categoryId }))}
      />
    );
  };
  return (
    <Section
      title={t(`${flow}Ranking`)}
      action={{ label: tCommon('seeAll'), ...getLinkProps(getMovementsPath(filter)) }}
    >
      <QueryView query={categoriesQuery}>
        {() => (
          <ListGroup>
            {categoryTotals[flow].slice(0, TOP_CATEGORY_COUNT).map(renderRow)}
            {otherTotals.length > 0 && (
              <ListRow
                aria-expanded={isExpanded}
                title={t('otherCategories', { count: otherTotals.length })}
                leading={<IconTile icon={isExpanded ? 'chevron-up' : 'chevron-down'} />}
                {...getSumProps(otherTotals)}
                onPress={() => setIsExpanded(!isExpanded)}
              />
            )}
            {isExpanded && otherTotals.map(renderRow)}
          </ListGroup>
        )}
      </QueryView>
    </Section>
  );
}
