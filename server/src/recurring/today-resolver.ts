import { getDateInTimeZone, type CalendarDate } from '@libreta/domain';

/** Zones are not resolved in SQL: PostgreSQL lacks some names that `Intl` accepts, and inverts the sign of offsets. */
export function createTodayResolver(nowMs: number): (timeZone: string) => CalendarDate {
  const datesByTimeZone: Record<string, CalendarDate> = {};
  return (timeZone) => (datesByTimeZone[timeZone] ??= getDateInTimeZone(nowMs, timeZone));
}
