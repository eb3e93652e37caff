import { computeMoneyTotals, CURRENCIES } from '@libreta/domain';
import type { ReactNode } from 'react';
import { AmountText, Row, Text } from '../../ui';
import type { MovementFilter } from './movement-filter';
import { useMovementSums } from './queries';
import { useMovementsSummary } from './use-movements-summary';

/** The count of what matches and its total: the plain sum for one type, and the effect on the balance for several. */
export function FilterSummary({ filter }: { filter: MovementFilter }): ReactNode {
  const countText = useMovementsSummary(filter);
  const sums = useMovementSums(filter).data ?? [];
  const totals = computeMoneyTotals(sums);
  if (sums.length === 0) return null;

  return (
    <Row isSpread isWrapping gap="sm" role="status" testID="filter-summary">
      <Text variant="secondary" color="textSecondary">
        {countText}
      </Text>
      <Row isWrapping gap="md" style={{ flexShrink: 1 }}>
        {CURRENCIES.map((currency) => {
          const currencySum = sums.find((sum) => sum.currency === currency);
          if (!currencySum) return null;
          const amountMinor = filter.type ? currencySum.amountMinor : totals[currency].balanceMinor;
          return <AmountText key={currency} amountMinor={amountMinor} currency={currency} hasPlusSign={!filter.type} />;
        })}
      </Row>
    </Row>
  );
}
