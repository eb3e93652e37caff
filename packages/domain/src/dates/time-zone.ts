import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { MAX_DATE, MIN_DATE } from '../limits';
import { getEarlierDate, getLaterDate, toCalendarDate, type CalendarDate } from './calendar-date';

export const DEFAULT_TIME_ZONE = 'America/Argentina/Buenos_Aires';

/** Chromium reports these zones under their former names, which Hermes on iOS rejects. */
const FORMER_ARGENTINE_NAME_PATTERN = /^America\/(Buenos_Aires|Catamarca|Cordoba|Jujuy|Mendoza)$/;

const resolvedTimeZones = new Map<string, string>();

/** Returns this runtime's name for the zone `name`, or undefined when it has none. */
export function findCanonicalTimeZone(name: string): string | undefined {
  const timeZone = name.replace(FORMER_ARGENTINE_NAME_PATTERN, 'America/Argentina/$1');
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return undefined;
  }
}

export function isTimeZone(name: string): boolean {
  return findCanonicalTimeZone(name) !== undefined;
}

/** Another device can store a `name` that this runtime does not know. The runtime's own zone then replaces it. */
function resolveTimeZone(name: string): string {
  const timeZone =
    resolvedTimeZones.get(name) ?? findCanonicalTimeZone(name) ?? new Intl.DateTimeFormat().resolvedOptions().timeZone;
  resolvedTimeZones.set(name, timeZone);
  return timeZone;
}

export function getDateInTimeZone(epochMs: number, timeZone: string): CalendarDate {
  return toCalendarDate(toZonedTime(epochMs, resolveTimeZone(timeZone)));
}

/** Returns the instant of `time`, as `HH:mm`, on `date` in `timeZone`. */
export function getEpochMsInTimeZone(date: CalendarDate, time: string, timeZone: string): number {
  return fromZonedTime(`${date}T${time}:00`, resolveTimeZone(timeZone)).getTime();
}

/** Dates a record that carries only a `timestamp`. The zone is fixed so that every replica derives the same day. */
export function getTimestampDate(timestamp: string): CalendarDate {
  return getEarlierDate(getLaterDate(getDateInTimeZone(Date.parse(timestamp), DEFAULT_TIME_ZONE), MIN_DATE), MAX_DATE);
}
