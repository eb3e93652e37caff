import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatMoney, formatNumber } from '../../i18n';
import { Column, defineStyles, RADII, Row, SPACING, Text, Touchable, useColors } from '../../ui';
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
  const styles = useStyles();
  const { id, category, amountMinor, currency, remainingMinor, usedPercent, status } = budget;
  const statusColors = STATUS_COLORS[status];
  const backgroundColor = useColors()[statusColors.bar];
  const statusText = t(remainingMinor === 0 ? 'limitReached' : remainingMinor > 0 ? 'remaining' : 'exceeded', {
    amount: formatMoney(Math.abs(remainingMinor), currency),
    limit: formatMoney(amountMinor, currency),
  });
  return (
    <Touchable testID="budget-row" feedback="tint" style={styles.row} onPress={() => router.push(`/budgets/${id}`)}>
      <CategoryTile category={category} fallbackIcon="speedometer-outline" />
      <Column isFlexible gap="xs">
        <Row isSpread gap="sm">
          <Text numberOfLines={2} style={styles.name}>
            {category?.name ?? t('allExpenses')}
          </Text>
          <Text isTabular variant="secondary" weight="semibold" color={statusColors.text}>
            {t('percent', { percent: formatNumber(usedPercent) })}
          </Text>
        </Row>
        <View style={styles.track}>
          <View style={[styles.bar, { backgroundColor, width: `${Math.min(usedPercent, 100)}%` }]} />
        </View>
        <Text variant="footnote" color={statusColors.text}>
          {statusText}
        </Text>
      </Column>
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  name: { flexShrink: 1 },
  track: { borderRadius: RADII.pill, backgroundColor: colors.border },
  bar: { height: 4, borderRadius: RADII.pill },
}));
