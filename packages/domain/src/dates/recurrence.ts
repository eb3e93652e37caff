import { MAX_DATE } from '../limits';
import {
  addDaysToDate,
  addMonthsToDate,
  countDaysBetween,
  countMonthsBetween,
  getEarlierDate,
  type CalendarDate,
} from './calendar-date';

type Frequency = 'daily' | 'weekly' | 'monthly' | 'yearly';

export interface Schedule {
  frequency: Frequency;
  startDate: CalendarDate;
  endDate?: CalendarDate | null;
}

const DAY_UNIT = { addUnits: addDaysToDate, countUnits: countDaysBetween };
const MONTH_UNIT = { addUnits: addMonthsToDate, countUnits: countMonthsBetween };
const INTERVALS = {
  daily: { ...DAY_UNIT, unitCount: 1 },
  weekly: { ...DAY_UNIT, unitCount: 7 },
  monthly: { ...MONTH_UNIT, unitCount: 1 },
  yearly: { ...MONTH_UNIT, unitCount: 12 },
};

/** Counts from `startDate` every time, so day 31 returns after being clamped in a shorter month. */
export function getOccurrenceDate({ frequency, startDate }: Schedule, occurrenceIndex: number): CalendarDate {
  const { addUnits, unitCount } = INTERVALS[frequency];
  return addUnits(startDate, occurrenceIndex * unitCount);
}

/** Counts the occurrences from `startDate` to the earlier of `endDate` and `currentDate`, inclusive. */
export function countOccurrences(schedule: Schedule, currentDate: CalendarDate): number {
  const lastDate = getEarlierDate(currentDate, schedule.endDate);
  if (lastDate < schedule.startDate) return 0;
  const { countUnits, unitCount } = INTERVALS[schedule.frequency];
  const lastIndex = Math.floor(countUnits(schedule.startDate, lastDate) / unitCount);
  return getOccurrenceDate(schedule, lastIndex) <= lastDate ? lastIndex + 1 : lastIndex;
}

export function listOccurrenceDates(schedule: Schedule, currentDate: CalendarDate): CalendarDate[] {
  return Array.from({ length: countOccurrences(schedule, currentDate) }, (_, index) =>
    getOccurrenceDate(schedule, index),
  );
}

/** Returns the first occurrence strictly after `afterDate`, or null when the schedule has none. */
export function getNextOccurrenceDate(schedule: Schedule, afterDate: CalendarDate): CalendarDate | null {
  const date = getOccurrenceDate(schedule, countOccurrences(schedule, afterDate));
  return date <= (schedule.endDate ?? MAX_DATE) ? date : null;
}
