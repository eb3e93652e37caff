import { addDaysToDate, getMonthKey, listMonthWeeks, type CalendarDate } from '@libreta/domain';
import { useRef, useState, type KeyboardEvent, type ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, type View } from 'react-native';
import { capitalizeText, useDateFormatter } from '../../i18n';
import { useToday } from '../../state';
import { Column, defineStyles, Row, SPACING, Text, useScaledWidth } from '../../ui';
import { CalendarDay } from './calendar-day';
import type { CalendarTask } from './read-tasks';

/** From this window width, times the font scale, a cell has room for the start of a title. */
const MIN_WIDTH_WITH_TITLES = 720;

const DAY_OFFSETS_BY_KEY: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1, ArrowUp: -7, ArrowDown: 7 };

interface MonthGridProps {
  /** Any date of the month to show. */
  date: CalendarDate;
  tasksByDate?: Record<CalendarDate, CalendarTask[]>;
  onOpenDay: (date: CalendarDate) => void;
}

/** In a browser the grid is one Tab stop, and the arrow keys move the focus between its days. */
export function MonthGrid({ date, tasksByDate, onOpenDay }: MonthGridProps): ReactNode {
  const styles = useStyles();
  const { formatDate } = useDateFormatter();
  const today = useToday();
  const hasTitles = useWindowDimensions().width >= useScaledWidth(MIN_WIDTH_WITH_TITLES);
  const cellsRef = useRef<Record<CalendarDate, View | null>>({});
  const [focusedDate, setFocusedDate] = useState(date);
  const isInMonth = (cellDate: CalendarDate): boolean => getMonthKey(cellDate) === getMonthKey(date);
  const tabStopDate = isInMonth(focusedDate) ? focusedDate : date;
  const weeks = listMonthWeeks(date);

  const moveFocus = (cellDate: CalendarDate, event: KeyboardEvent): void => {
    const dayOffset = DAY_OFFSETS_BY_KEY[event.key];
    if (!dayOffset || event.altKey || event.metaKey) return;
    event.preventDefault();
    const nextDate = addDaysToDate(cellDate, dayOffset);
    if (!isInMonth(nextDate)) return;
    setFocusedDate(nextDate);
    cellsRef.current[nextDate]?.focus();
  };
  const renderCell = (cellDate: CalendarDate): ReactNode => (
    <CalendarDay
      ref={(cell) => void (cellsRef.current[cellDate] = cell)}
      date={cellDate}
      isToday={cellDate === today}
      hasTitles={hasTitles}
      tasks={tasksByDate?.[cellDate]}
      onPress={() => onOpenDay(cellDate)}
      {...(Platform.OS === 'web' && {
        tabIndex: cellDate === tabStopDate ? 0 : -1,
        onKeyDown: (event: KeyboardEvent) => moveFocus(cellDate, event),
      })}
    />
  );

  return (
    <>
      <Row aria-hidden>
        {weeks[0]?.map((cellDate) => (
          <Text key={cellDate} variant="footnote" color="textSecondary" style={styles.weekday}>
            {capitalizeText(formatDate(cellDate, hasTitles ? 'weekdayShort' : 'weekdayInitial'))}
          </Text>
        ))}
      </Row>
      {weeks.map((week) => (
        <Row key={week[0]} style={[styles.week, hasTitles && styles.separatedWeek]}>
          {week.map((cellDate) => (
            <Column key={cellDate} isFlexible>
              {isInMonth(cellDate) && renderCell(cellDate)}
            </Column>
          ))}
        </Row>
      ))}
    </>
  );
}

const useStyles = defineStyles((colors) => ({
  weekday: { flex: 1, paddingBottom: SPACING.xs, textAlign: 'center' },
  week: { alignItems: 'flex-start' },
  separatedWeek: { paddingVertical: 2, borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
}));
