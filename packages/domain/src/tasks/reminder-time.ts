import type { CalendarDate } from '../dates/calendar-date';
import { getEpochMsInTimeZone } from '../dates/time-zone';

/** The reminder time of a due date that has no time of day. */
const DEFAULT_REMINDER_TIME = '09:00';

/** Returns the instant of `time`, as `HH:mm`, on `date` in `timeZone`. */
export function getReminderEpochMs(date: CalendarDate, time: string | null, timeZone: string): number {
  return getEpochMsInTimeZone(date, time ?? DEFAULT_REMINDER_TIME, timeZone);
}
