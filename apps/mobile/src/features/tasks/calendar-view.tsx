import { addMonthsToDate, getMonthKey, getPeriodRange, listMonthWeeks, type CalendarDate } from '@libreta/domain';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { capitalizeText, useDateFormatter } from '../../i18n';
import { useToday } from '../../state';
import { Card, Column, ErrorNotice, IconButton, Row, SPACING, Text, useContentPadding } from '../../ui';
import { CalendarDay } from './calendar-day';
import { useDaySummaries } from './queries';
import { DueTasksSection } from './today-tasks';
import { useTranslate } from './translations';

interface CalendarViewProps {
  /** Any date of the month to show. */
  date: CalendarDate;
  onChangeDate: (date: CalendarDate) => void;
  onOpenDay: (date: CalendarDate) => void;
}

export function CalendarView({ date, onChangeDate, onOpenDay }: CalendarViewProps): ReactNode {
  const t = useTranslate();
  const { formatDate } = useDateFormatter();
  const today = useToday();
  const summariesQuery = useDaySummaries(getPeriodRange('month', date));
  const weeks = listMonthWeeks(date);
  const stepMonth = (offset: number): void => onChangeDate(addMonthsToDate(date, offset));

  return (
    <ScrollView contentContainerStyle={[styles.content, useContentPadding()]}>
      <ErrorNotice error={summariesQuery.error} onRetry={summariesQuery.refetch} />
      <Card style={styles.card}>
        <Row>
          <Text variant="heading" headingLevel={2} aria-live="polite" style={styles.monthTitle}>
            {capitalizeText(formatDate(date, 'monthYear'))}
          </Text>
          <IconButton icon="chevron-back" label={t('previousMonth')} onPress={() => stepMonth(-1)} />
          <IconButton icon="chevron-forward" label={t('nextMonth')} onPress={() => stepMonth(1)} />
        </Row>
        <Row aria-hidden>
          {weeks[0]?.map((weekDate) => (
            <Text key={weekDate} variant="footnote" color="textSecondary" style={styles.weekday}>
              {capitalizeText(formatDate(weekDate, 'weekdayInitial'))}
            </Text>
          ))}
        </Row>
        {weeks.map((week) => (
          <Row key={week[0]}>
            {week.map((weekDate) => (
              <Column key={weekDate} isFlexible>
                {getMonthKey(weekDate) === getMonthKey(date) && (
                  <CalendarDay
                    date={weekDate}
                    isToday={weekDate === today}
                    summary={summariesQuery.data?.[weekDate]}
                    onPress={() => onOpenDay(weekDate)}
                  />
                )}
              </Column>
            ))}
          </Row>
        ))}
      </Card>
      <DueTasksSection
        title={t('todayTitle', { day: formatDate(today, 'weekdayDay') })}
        action={{ label: t('seeDay'), onPress: () => onOpenDay(today) }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
  card: { gap: 0, padding: SPACING.xs, paddingBottom: SPACING.md },
  monthTitle: { flex: 1, paddingLeft: SPACING.md },
  weekday: { flex: 1, paddingBottom: SPACING.xs, textAlign: 'center' },
});
