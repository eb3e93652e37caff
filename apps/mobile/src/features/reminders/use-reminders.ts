import type { CalendarDate } from '@libreta/domain';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { router } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { debts, tasks } from '../../database';
import { formatMoney } from '../../i18n';
import { notificationScheduler } from '../../platform/notifications';
import type { LocalNotification } from '../../platform/notifications.types';
import { defineExternalCopy, defineQuery, usePreferences, useToday } from '../../state';
import { listReminders, type Reminder } from './read-reminders';
import { translate, useTranslate } from './translations';

/** `today` is part of the cache key, so that each day schedules further ahead. */
const useUpcomingReminders = defineQuery(
  'upcomingReminders',
  [tasks, debts],
  ({ database, getDeviceNowMs }, { timeZone }: { timeZone: string; today: CalendarDate }) =>
    listReminders(database.reader, getDeviceNowMs(), timeZone),
);

const useScheduledNotifications = defineExternalCopy<LocalNotification[]>({
  async writeData(notifications) {
    if (!notificationScheduler) return;
    if (notifications.length > 0) {
      await notificationScheduler.configureChannel(translate('channelName'));
      if ((await notificationScheduler.getPermission()) === 'undetermined') {
        await notificationScheduler.requestPermission();
      }
    }
    const isGranted = (await notificationScheduler.getPermission()) === 'granted';
    await notificationScheduler.replaceScheduled(isGranted ? notifications : []);
  },
  removeData: async () => notificationScheduler?.removeAll(),
});

function buildNotification(reminder: Reminder, t: typeof translate): LocalNotification {
  const { triggerEpochMs } = reminder;
  if ('task' in reminder) {
    const { id, title, date, time } = reminder.task;
    return {
      id,
      title,
      body: t('taskBody', { time: time ?? '' }),
      triggerEpochMs,
      path: `/tasks?view=day&date=${date}`,
    };
  }
  const { id, direction, counterpart, amountMinor, currency } = reminder.debt;
  const body = t(direction, { counterpart, amount: formatMoney(amountMinor, currency) });
  return { id, title: t('debtTitle'), body, triggerEpochMs, path: '/debts' };
}

/** Keeps the phone's scheduled notifications equal to the user's timed tasks and due debts. */
export function useReminders(): void {
  const t = useTranslate();
  const today = useToday();
  const { timeZone } = usePreferences();
  const { data: reminders } = useUpcomingReminders(notificationScheduler ? { timeZone, today } : skipToken);
  useScheduledNotifications(
    useMemo(() => reminders?.map((reminder) => buildNotification(reminder, t)), [reminders, t]),
  );
}

/** Opens the screen of a tapped reminder. Call it inside the router, which drops navigation until it has mounted. */
export function useReminderNavigation(): void {
  useEffect(() => notificationScheduler?.subscribeToTaps((path) => router.navigate(path)), []);
}
