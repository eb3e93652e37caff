import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { formatISO } from 'date-fns/formatISO';
import { isExists } from 'date-fns/isExists';
import { parseISO } from 'date-fns/parseISO';

/** A day without a time or a zone, as `YYYY-MM-DD`. String order is chronological order. */
export type CalendarDate = string;

export function isCalendarDate(text: string): boolean {
  return (
    /^\d{4}-\d{2}-\d{2}$/.test(text) &&
    isExists(Number(text.slice(0, 4)), Number(text.slice(5, 7)) - 1, Number(text.slice(8)))
  );
}

/** Returns midnight of `date` in the runtime's zone, the form that date-fns and the native pickers take. */
export function toLocalDate(date: CalendarDate): Date {
  return parseISO(date);
}

export function toCalendarDate(localDate: Date): CalendarDate {
  return formatISO(localDate, { representation: 'date' });
}

export function addDaysToDate(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(toLocalDate(date), dayCount));
}

/** Clamps to the last day of a shorter month. */
export function addMonthsToDate(date: CalendarDate, monthCount: number): CalendarDate {
  return toCalendarDate(addMonths(toLocalDate(date), monthCount));
}

export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(toLocalDate(endDate), toLocalDate(startDate));
}

export function countMonthsBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarMonths(toLocalDate(endDate), toLocalDate(startDate));
}

export function getLaterDate(date: CalendarDate, otherDate: CalendarDate | null | undefined): CalendarDate {
  return otherDate && otherDate > date ? otherDate : date;
}

export function getEarlierDate(date: CalendarDate, otherDate: CalendarDate | null | undefined): CalendarDate {
  return otherDate && otherDate < date ? otherDate : date;
}

/** Returns the `YYYY-MM` prefix of `date`. */
export function getMonthKey(date: CalendarDate): string {
  return date.slice(0, 7);
}
