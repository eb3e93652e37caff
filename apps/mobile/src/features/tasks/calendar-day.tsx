import type { CalendarDate } from '@libreta/domain';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDateFormatter } from '../../i18n';
import { ColorSchemeContext, defineStyles, RADII, resolveRecordColor, Row, Text, Touchable } from '../../ui';
import type { DaySummary } from './read-tasks';
import { useTranslate } from './translations';

const MAX_DOT_COUNT = 4;
const DOT_SIZE = 6;

interface CalendarDayProps {
  date: CalendarDate;
  isToday: boolean;
  summary?: DaySummary;
  onPress: () => void;
}

export function CalendarDay({ date, isToday, summary, onPress }: CalendarDayProps): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const colorScheme = use(ColorSchemeContext);
  const { formatDate } = useDateFormatter();
  const { open: openCount = 0, done: doneCount = 0 } = summary?.taskCounts ?? {};
  const labelParts = [
    formatDate(date, 'full'),
    openCount > 0 && t('openCount', { count: openCount }),
    doneCount > 0 && t('doneCount', { count: doneCount }),
  ];
  return (
    <Touchable
      testID={`calendar-day-${date}`}
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-current={isToday ? 'date' : undefined}
      feedback="tint"
      style={[styles.day, isToday && styles.today]}
      onPress={onPress}
    >
      <Text
        isTabular
        variant="secondary"
        weight={isToday ? 'bold' : 'regular'}
        color={isToday ? 'brandText' : 'textPrimary'}
        maxFontSizeMultiplier={1.6}
      >
        {Number(date.slice(8))}
      </Text>
      <Row style={styles.dots}>
        {summary?.markers.slice(0, MAX_DOT_COUNT).map(({ status, color }) => {
          const colorValue = resolveRecordColor(color, colorScheme);
          const fillStyle = status === 'open' && { backgroundColor: colorValue };
          return (
            <View key={status + color} testID="task-dot" style={[styles.dot, { borderColor: colorValue }, fillStyle]} />
          );
        })}
      </Row>
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  day: { minHeight: 46, gap: 2, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.tile },
  today: { backgroundColor: colors.brandTint },
  dots: { height: DOT_SIZE, gap: 2 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderWidth: 1, borderRadius: RADII.pill },
}));
