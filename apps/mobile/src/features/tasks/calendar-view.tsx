import { addMonthsToDate, getPeriodRange, type CalendarDate } from '@libreta/domain';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { capitalizeText, useDateFormatter } from '../../i18n';
import { playHaptic } from '../../platform/haptics';
import { useToday } from '../../state';
import {
  Card,
  Column,
  ErrorNotice,
  IconButton,
  MIN_TARGET_SIZE,
  Row,
  SPACING,
  Text,
  useContentPadding,
} from '../../ui';
import { MonthGrid } from './month-grid';
import { useTasksByDate } from './queries';
import { DueTasksSection } from './today-tasks';
import { useTranslate } from './translations';

/** Seven cells of the minimum target size. On a narrow phone the card takes this width from the screen's padding. */
const MIN_CARD_WIDTH = 7 * MIN_TARGET_SIZE;

interface CalendarViewProps {
  /** Any date of the month to show. */
  date: CalendarDate;
  onChangeDate: (date: CalendarDate) => void;
  onOpenDay: (date: CalendarDate) => void;
}

export function CalendarView({ date, onChangeDate, onOpenDay }: CalendarViewProps): ReactNode {
  const t = useTranslate();
  const { formatDate, formatDayTitle } = useDateFormatter();
  const today = useToday();
  const query = useTasksByDate({ ...getPeriodRange('month', date), today });
  const stepMonth = (offset: number): void => {
    playHaptic('selection');
    onChangeDate(addMonthsToDate(date, offset));
  };

  return (
    <ScrollView contentContainerStyle={[styles.content, useContentPadding()]}>
      <ErrorNotice error={query.error} onRetry={query.refetch} />
      <Card style={styles.card}>
        <Row style={styles.monthHeader}>
          <Text variant="heading" headingLevel={2} aria-live="polite" style={styles.monthTitle}>
            {capitalizeText(formatDate(date, 'monthYear'))}
          </Text>
          <IconButton icon="chevron-back" label={t('previousMonth')} onPress={() => stepMonth(-1)} />
          <IconButton icon="chevron-forward" label={t('nextMonth')} onPress={() => stepMonth(1)} />
        </Row>
        <Column style={styles.grid}>
          <MonthGrid date={date} tasksByDate={query.data} onOpenDay={onOpenDay} />
        </Column>
      </Card>
      <DueTasksSection
        title={formatDayTitle(today, today)}
        action={{ label: t('seeDay'), onPress: () => onOpenDay(today) }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
  card: { alignSelf: 'center', width: '100%', minWidth: MIN_CARD_WIDTH, gap: 0, padding: 0, paddingBottom: SPACING.sm },
  monthHeader: { padding: SPACING.xs, paddingLeft: SPACING.lg },
  monthTitle: { flex: 1 },
  grid: { alignSelf: 'center', width: '98%', minWidth: MIN_CARD_WIDTH },
});
