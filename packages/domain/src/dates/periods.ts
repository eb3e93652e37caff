import { addDaysToDate, addMonthsToDate, type CalendarDate } from './calendar-date';

export const PERIOD_KINDS = ['month', 'quarter', 'semester', 'year'] as const;
export type PeriodKind = (typeof PERIOD_KINDS)[number];

/** Both bounds are inclusive. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

const MONTH_COUNTS: Record<PeriodKind, number> = { month: 1, quarter: 3, semester: 6, year: 12 };

/** Returns the calendar period that contains `date`, shifted by `periodOffset` periods. */
export function getPeriodRange(kind: PeriodKind, date: CalendarDate, periodOffset = 0): DateRange {
  const monthCount = MONTH_COUNTS[kind];
  const periodIndex = Math.floor((Number(date.slice(5, 7)) - 1) / monthCount) + periodOffset;
  const startDate = addMonthsToDate(`${date.slice(0, 4)}-01-01`, periodIndex * monthCount);
  return { startDate, endDate: addDaysToDate(addMonthsToDate(startDate, monthCount), -1) };
}

/** Returns the kind of calendar period that has exactly these bounds, if there is one. */
export function findPeriodKind({ startDate, endDate }: DateRange): PeriodKind | undefined {
  return PERIOD_KINDS.find((kind) => {
    const range = getPeriodRange(kind, startDate);
    return range.startDate === startDate && range.endDate === endDate;
  });
}

/** Returns the day of the previous period that corresponds to `date`, clamped to the end of a shorter month. */
export function getPreviousPeriodDate(kind: PeriodKind, date: CalendarDate): CalendarDate {
  return addMonthsToDate(date, -MONTH_COUNTS[kind]);
}
