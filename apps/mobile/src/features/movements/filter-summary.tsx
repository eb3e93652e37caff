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
  const sums = useMovementSums(filter).data ?? [];
  const totals = computeMoneyTotals(sums);
  const isSigned = !filter.type || TYPE_GROUPS[filter.type].length > 1;
  if (sums.length === 0 && !debtCountText) return null;

  return (
    <Row isSpread isWrapping gap="sm" role="status" testID="filter-summary">
      <Text variant="secondary" color="textSecondary">
        {[sums.length > 0 && movementCountText, debtCountText].filter(Boolean).join(' · ')}
      </Text>
      <Row isWrapping gap="md" style={{ flexShrink: 1 }}>
        {(filter.currency ? [filter.currency] : CURRENCIES).map((currency) => {
          const currencySum = sums.find((sum) => sum.currency === currency);
          const effectMinor = totals[currency].balanceMinor + (filter.type ? totals[currency].savingsMinor : 0);
          if (!currencySum && effectMinor === 0) return null;
          const amountMinor = currencySum && !isSigned ? currencySum.amountMinor : effectMinor;
          return <AmountText key={currency} amountMinor={amountMinor} currency={currency} hasPlusSign={isSigned} />;
        })}
      </Row>
    </Row>
  );
}
