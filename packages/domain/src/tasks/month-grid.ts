import { splitIntoChunks } from '../collections';
import { addDaysToDate, countDaysBetween, toLocalDate, type CalendarDate } from '../dates/calendar-date';
import { getPeriodRange } from '../dates/periods';

const DAYS_PER_WEEK = 7;

/** Returns the weeks, Monday to Sunday, that cover the month of `date`, including dates of adjacent months. */
export function listMonthWeeks(date: CalendarDate): CalendarDate[][] {
  const { startDate, endDate } = getPeriodRange('month', date);
  const firstMonday = addDaysToDate(startDate, -((toLocalDate(startDate).getDay() + 6) % DAYS_PER_WEEK));
  const weekCount = Math.ceil((countDaysBetween(firstMonday, endDate) + 1) / DAYS_PER_WEEK);
  const dates = Array.from({ length: weekCount * DAYS_PER_WEEK }, (_, index) => addDaysToDate(firstMonday, index));
  return splitIntoChunks(dates, DAYS_PER_WEEK);
}
