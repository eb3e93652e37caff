import { dateField, getMonthKey, type CalendarDate } from '@libreta/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCommonTranslate } from '../../i18n';
import { useToday } from '../../state';
import {
  Column,
  getLinkProps,
  IconButton,
  Screen,
  SegmentedControl,
  SPACING,
  TextButton,
  useIsWideLayout,
} from '../../ui';
import { CalendarRevokedBanner } from '../calendar';
import { CalendarView } from './calendar-view';
import { DayView } from './day-view';
import { HistoryView } from './history-view';
import { QuickAddField } from './quick-add-field';
import { parseTaskRouteParams, TASK_VIEWS, type TaskView } from './route-params';
import { useTranslate } from './translations';

export function TasksScreen(): ReactNode {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const today = useToday();
  const isWide = useIsWideLayout();
  const [draftTitle, setDraftTitle] = useState('');
  const { view, date = today } = parseTaskRouteParams(useLocalSearchParams());
  const showView = (nextView: TaskView, nextDate = date): void => {
    if (!dateField.isValidSync(nextDate)) return;
    router.setParams({ view: nextView, date: nextDate === today ? undefined : nextDate });
  };
  const showDay = (nextDate: CalendarDate): void => showView('day', nextDate);
  const includesToday = { day: date === today, calendar: getMonthKey(date) === getMonthKey(today), history: true }[
    view
  ];

  return (
    <Screen
      title={t('title')}
      level="tab"
      isScrollable={false}
      actions={
        <>
          {!includesToday && <TextButton label={tCommon('today')} onPress={() => showView(view, today)} />}
          <IconButton icon="search-outline" label={tCommon('search')} {...getLinkProps('/search?kind=tasks')} />
          {isWide && <IconButton icon="add" label={t('newTask')} onPress={() => router.navigate('/tasks/new')} />}
        </>
      }
    >
      <Column gap="md" style={styles.controls}>
        <SegmentedControl
          label={t('view')}
          options={TASK_VIEWS.map((value) => ({ value, label: t(value) }))}
          value={view}
          onChange={showView}
        />
        <CalendarRevokedBanner />
      </Column>
      {view === 'day' && (
        <DayView
          date={date}
          quickAddField={<QuickAddField date={date} initialTitle={draftTitle} onUnmount={setDraftTitle} />}
          onChangeDate={showDay}
        />
      )}
      {view === 'calendar' && (
        <CalendarView date={date} onChangeDate={(nextDate) => showView(view, nextDate)} onOpenDay={showDay} />
      )}
      {view === 'history' && <HistoryView />}
    </Screen>
  );
}

const styles = StyleSheet.create({ controls: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.sm } });
