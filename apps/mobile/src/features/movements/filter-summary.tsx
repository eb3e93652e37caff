import { computeMoneyTotals, CURRENCIES } from '@libreta/domain';
import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactNode } from 'react';
import { AmountText, Row, Text } from '../../ui';
import { useOpenDebts } from '../debts';
import { canMatchDebts, TYPE_GROUPS, type MovementFilter } from './movement-filter';
import { useMovementSums } from './queries';
import { useTranslate } from './translations';
import { useMovementsSummary } from './use-movements-summary';

function useDebtCountText(filter: MovementFilter): string | undefined {
  const t = useTranslate();
  const includesDebts = canMatchDebts(filter);
  const count = useOpenDebts(includesDebts ? filter : skipToken).data?.length;
  return includesDebts && count ? t('openDebtCount', { count }) : undefined;
}

/**
 * The count of what matches and its total: the plain sum for one type, the effect on balance and savings together
 * for a group of types, and the effect on the balance without a type filter. Open debts are in no total.
 */
export function FilterSummary({ filter }: { filter: MovementFilter }): ReactNode {
  const movementCountText = useMovementsSummary(filter);
  const debtCountText = useDebtCountText(filter);
  const { data: sums = [], error } = useMovementSums(filter);
  const totals = computeMoneyTotals(sums);
  const isSigned = !filter.type || TYPE_GROUPS[filter.type].length > 1;
  // After an `error`, `sums` are still those of the previous filter.
  if (error || (sums.length === 0 && !debtCountText)) return null;

  const amounts = (filter.currency ? [filter.currency] : CURRENCIES).flatMap((currency) => {
    const currencySum = sums.find((sum) => sum.currency === currency);
    const effectMinor = totals[currency].balanceMinor + (filter.type ? totals[currency].savingsMinor : 0);
    if (!currencySum && effectMinor === 0) return [];
    return { currency, amountMinor: currencySum && !isSigned ? currencySum.amountMinor : effectMinor };
  });
  const nonZeroAmounts = amounts.filter(({ amountMinor }) => amountMinor !== 0);
  return (
    <Row isSpread isWrapping gap="sm" role="status" testID="filter-summary">
      <Text variant="secondary" color="textSecondary">
        {[sums.length > 0 && movementCountText, debtCountText].filter(Boolean).join(' · ')}
      </Text>
      <Row isWrapping gap="md" style={{ flexShrink: 1 }}>
        {(nonZeroAmounts.length > 0 ? nonZeroAmounts : amounts).map((amount) => (
          <AmountText key={amount.currency} {...amount} hasPlusSign={isSigned} />
        ))}
      </Row>
    </Row>
  );
}
