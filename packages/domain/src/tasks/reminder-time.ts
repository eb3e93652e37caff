import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import type { CalendarDate } from '../dates/calendar-date';

/** The reminder time of a due date that has no time of day. */
const DEFAULT_REMINDER_TIME = '09:00';

/** Returns the instant of `time`, as `HH:mm`, on `date` in `timeZone`. */
export function getReminderEpochMs(date: CalendarDate, time: string | null, timeZone: string): number {
  return fromZonedTime(`${date}T${time ?? DEFAULT_REMINDER_TIME}:00`, timeZone).getTime();
}
