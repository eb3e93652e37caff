import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { MAX_DATE, MIN_DATE } from '../limits';
import { getEarlierDate, getLaterDate, toCalendarDate, type CalendarDate } from './calendar-date';

export const DEFAULT_TIME_ZONE = 'America/Argentina/Buenos_Aires';

export function getDateInTimeZone(epochMs: number, timeZone: string): CalendarDate {
  return toCalendarDate(toZonedTime(epochMs, timeZone));
}

export function isTimeZone(name: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', { timeZone: name }));
  } catch {
    return false;
  }
}

/** Dates a record that carries only a `timestamp`. The zone is fixed so that every replica derives the same day. */
export function getTimestampDate(timestamp: string): CalendarDate {
  return getEarlierDate(getLaterDate(getDateInTimeZone(Date.parse(timestamp), DEFAULT_TIME_ZONE), MIN_DATE), MAX_DATE);
}
