import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatMoney, formatNumber, useCommonTranslate } from '../../i18n';
import { Column, FittedText, getLinkProps, ProgressBar, Row, SPACING, Text, Touchable } from '../../ui';
import { CategoryTile } from '../categories';
import type { ListedBudget } from './read-budgets';
import { useTranslate } from './translations';

const STATUS_COLORS = {
  normal: { bar: 'brandText', text: 'textSecondary' },
  warning: { bar: 'warning', text: 'warning' },
  exceeded: { bar: 'danger', text: 'danger' },
} as const;

export function BudgetRow({ budget }: { budget: ListedBudget }): ReactNode {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const { id, category, amountMinor, currency, remainingMinor, usedPercent, status } = budget;
  const statusColors = STATUS_COLORS[status];
  const statusText = t(remainingMinor === 0 ? 'limitReached' : remainingMinor > 0 ? 'remaining' : 'exceeded', {
    amount: formatMoney(Math.abs(remainingMinor), currency),
    limit: formatMoney(amountMinor, currency),
  });
  return (
    <Touchable testID="budget-row" feedback="tint" style={styles.row} {...getLinkProps(`/budgets/${id}`)}>
      <CategoryTile category={category} fallbackIcon="speedometer-outline" />
      <Column isFlexible gap="xs">
        <Row isSpread isWrapping style={styles.titleRow}>
          <Text>{category?.name ?? t('allExpenses')}</Text>
          <Text isTabular variant="secondary" weight="semibold" color={statusColors.text}>
            {tCommon('percent', { percent: formatNumber(usedPercent) })}
          </Text>
        </Row>
        <ProgressBar ratio={usedPercent / 100} color={statusColors.bar} />
        <FittedText container="row" variant="footnote" color={statusColors.text}>
          {statusText}
        </FittedText>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  titleRow: { columnGap: SPACING.sm },
});
