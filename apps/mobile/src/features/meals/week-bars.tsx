import { addDaysToDate, countDaysBetween, type CalendarDate } from '@libreta/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { capitalizeText, formatNumber, useDateFormatter } from '../../i18n';
import { useToday } from '../../state';
import { defineStyles, MIN_TARGET_SIZE, RADII, Row, SPACING, Text, Touchable } from '../../ui';
import { formatKcal } from './meal-format';
import { useKcalByDate } from './queries';
import { useTranslate } from './translations';

const DAY_COUNT = 7;
/** Below this width a day is narrower than a touch target. */
export const MIN_WEEK_BARS_WIDTH = DAY_COUNT * MIN_TARGET_SIZE;
const MAX_BAR_HEIGHT = 56;
const MIN_BAR_HEIGHT = 3;

interface WeekBarsProps {
  selectedDate: CalendarDate;
  onSelectDate: (date: CalendarDate) => void;
}

/** A day has room for four digits. */
function formatBarLabel(kcal: number): string {
  return kcal < 10_000 ? formatNumber(kcal) : `${Math.round(kcal / 1_000)}k`;
}

/** The last seven days. The window moves a whole week at a time, so a bar stays in place when it is selected. */
export function WeekBars({ selectedDate, onSelectDate }: WeekBarsProps): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const today = useToday();
  const { formatDate } = useDateFormatter();
  const endDate = addDaysToDate(today, DAY_COUNT * Math.ceil(countDaysBetween(today, selectedDate) / DAY_COUNT));
  const startDate = addDaysToDate(endDate, 1 - DAY_COUNT);
  const kcalByDate = useKcalByDate({ startDate, endDate }).data ?? {};
  const maxKcal = Math.max(0, ...Object.values(kcalByDate));
  if (maxKcal === 0) return null;

  return (
    <Row role="radiogroup" aria-label={t('caloriesByDay')} style={styles.chart}>
      {Array.from({ length: DAY_COUNT }, (_, index) => {
        const date = addDaysToDate(startDate, index);
        const kcal = kcalByDate[date] ?? 0;
        const isSelected = date === selectedDate;
        const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * kcal) / maxKcal);
        const labelProps = {
          variant: 'caption',
          color: isSelected ? 'textPrimary' : 'textSecondary',
          weight: isSelected ? 'bold' : 'regular',
          maxFontSizeMultiplier: 1.2,
          numberOfLines: 1,
        } as const;
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${formatDate(date, 'weekdayDayMonth')}: ${formatKcal(kcal)}`}
            feedback="tint"
            containerStyle={styles.slot}
            style={styles.column}
            onPress={() => onSelectDate(date)}
          >
            {kcal > 0 && <Text {...labelProps}>{formatBarLabel(kcal)}</Text>}
            <View style={[styles.bar, isSelected && styles.selectedBar, { height }]} />
            <Text {...labelProps}>{capitalizeText(formatDate(date, 'weekdayShort'))}</Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = defineStyles((colors) => ({
  chart: { alignItems: 'stretch', marginHorizontal: -SPACING.lg },
  slot: { flex: 1 },
  column: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    borderRadius: RADII.segment,
  },
  bar: { width: '60%', maxWidth: 44, borderRadius: 6, backgroundColor: colors.textTertiary, opacity: 0.3 },
  selectedBar: { backgroundColor: colors.brandText, opacity: 1 },
}));
