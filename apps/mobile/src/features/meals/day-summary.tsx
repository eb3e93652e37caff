import { sumKcal, type CalendarDate, type MealEntry } from '@libreta/domain';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { formatNumber } from '../../i18n';
import { Card, Column, LargeQuantity, SPACING, Text } from '../../ui';
import { useTranslate } from './translations';
import { MIN_WEEK_BARS_WIDTH, WeekBars } from './week-bars';

interface DaySummaryProps {
  date: CalendarDate;
  entries: MealEntry[];
  onSelectDate: (date: CalendarDate) => void;
}

export function DaySummary({ date, entries, onSelectDate }: DaySummaryProps): ReactNode {
  const t = useTranslate();
  const isNarrow = useWindowDimensions().width < MIN_WEEK_BARS_WIDTH + 2 * SPACING.xl;
  return (
    <Card style={isNarrow && styles.fullWidthCard}>
      <Column style={isNarrow && styles.alignedTexts}>
        <Text variant="footnote" weight="semibold" color="textSecondary">
          {t('dayTotal')}
        </Text>
        <LargeQuantity value={formatNumber(sumKcal(entries))} unit="kcal" testID="day-calories" />
        {entries.length === 0 && (
          <Text variant="secondary" color="textSecondary">
            {t('emptyDay')}
          </Text>
        )}
      </Column>
      <WeekBars selectedDate={date} onSelectDate={onSelectDate} />
    </Card>
  );
}

const styles = StyleSheet.create({
  fullWidthCard: { marginHorizontal: -SPACING.xl, borderRadius: 0 },
  alignedTexts: { paddingHorizontal: SPACING.xl - SPACING.lg },
});
