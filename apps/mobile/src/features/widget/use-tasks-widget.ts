import { addDaysToDate, type CalendarDate, type Language } from '@libreta/domain';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { Platform } from 'react-native';
import { tasks, type Reader } from '../../database';
import { getDateFormatter, useLanguage } from '../../i18n';
import { defineExternalCopy, defineQuery, usePreferences, useToday } from '../../state';
import { listDueTasks } from '../tasks';
import { translate } from './translations';
import type { WidgetDay, WidgetSnapshot } from './widget-snapshot';
import { updateWidget } from './widget-updates';

const WIDGET_TASK_COUNT = 5;

/** The number of days for which the widget stays correct while the app is closed. */
const SNAPSHOT_DAY_COUNT = 14;

/** Returns what the widget shows on `date` if no task changes until then. */
async function readWidgetDay(reader: Reader, date: CalendarDate): Promise<WidgetDay> {
  const dueTasks = await listDueTasks(reader, date, WIDGET_TASK_COUNT);
  return {
    title: translate('dayTitle', { day: getDateFormatter().formatDate(date, 'weekdayDay') }),
    message: dueTasks.length === 0 ? translate('empty') : undefined,
    tasks: dueTasks.map((task) => {
      const isOverdue = task.date < date;
      return { title: task.title, color: task.color, isOverdue, detail: isOverdue ? translate('overdue') : task.time };
    }),
  };
}

/** `language` is part of the cache key, because the snapshot holds translated texts. */
const useWidgetSnapshot = defineQuery(
  'widgetSnapshot',
  [tasks],
  async ({ database }, { today, timeZone }: { today: CalendarDate; timeZone: string; language: Language }) => {
    const snapshot: WidgetSnapshot = { timeZone, expiredMessage: translate('expired'), days: {} };
    for (let dayOffset = 0; dayOffset < SNAPSHOT_DAY_COUNT; dayOffset++) {
      const date = addDaysToDate(today, dayOffset);
      snapshot.days[date] = await readWidgetDay(database.reader, date);
    }
    return snapshot;
  },
);

const useWidgetCopy = defineExternalCopy<WidgetSnapshot>({
  writeData: updateWidget,
  removeData: () => updateWidget(null),
});

/** Rewrites the widget's snapshot after every change to the tasks, local or pulled, and when the date changes. */
export function useTasksWidget(): void {
  const argument = { today: useToday(), timeZone: usePreferences().timeZone, language: useLanguage() };
  useWidgetCopy(useWidgetSnapshot(Platform.OS === 'android' ? argument : skipToken).data);
}
