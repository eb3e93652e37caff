import { countDaysBetween, type CalendarDate } from './calendar-date';

const DUE_SOON_DAY_COUNT = 3;

export function getDueStatus(dueDate: CalendarDate, today: CalendarDate): 'overdue' | 'soon' | 'later' {
  if (dueDate < today) return 'overdue';
  return countDaysBetween(today, dueDate) <= DUE_SOON_DAY_COUNT ? 'soon' : 'later';
}
