import { RECORD_COLORS } from '../colors';
import { addDaysToDate, type CalendarDate } from '../dates/calendar-date';
import { getEpochMsInTimeZone } from '../dates/time-zone';
import type { Task } from './task';

const TIMED_EVENT_DURATION_MS = 30 * 60_000;

/** Google's event colors are "1" to "11". */
const EVENT_COLOR_IDS: Record<string, string> = {
  [RECORD_COLORS.blue.light]: '9',
  [RECORD_COLORS.sky.light]: '7',
  [RECORD_COLORS.teal.light]: '2',
  [RECORD_COLORS.green.light]: '10',
  [RECORD_COLORS.olive.light]: '2',
  [RECORD_COLORS.yellow.light]: '5',
  [RECORD_COLORS.orange.light]: '6',
  [RECORD_COLORS.red.light]: '11',
  [RECORD_COLORS.pink.light]: '4',
  [RECORD_COLORS.violet.light]: '3',
  [RECORD_COLORS.gray.light]: '8',
};

type EventTime = { date: CalendarDate } | { dateTime: string; timeZone: string };

/** The fields of Google Calendar's event resource that a task determines. */
export interface CalendarEvent {
  summary: string;
  /** Google reads it as HTML. */
  description: string;
  colorId: string | undefined;
  start: EventTime;
  /** Exclusive. */
  end: EventTime;
}

function computeEventTimes({ date, time }: Task, timeZone: string): Pick<CalendarEvent, 'start' | 'end'> {
  if (!time) return { start: { date }, end: { date: addDaysToDate(date, 1) } };
  const startMs = getEpochMsInTimeZone(date, time, timeZone);
  return {
    start: { dateTime: new Date(startMs).toISOString(), timeZone },
    end: { dateTime: new Date(startMs + TIMED_EVENT_DURATION_MS).toISOString(), timeZone },
  };
}

/** Returns the event that represents `task`, or null when the task must have none. */
export function buildCalendarEvent(task: Task, timeZone: string): CalendarEvent | null {
  if (task.deleted || !task.syncCalendar) return null;
  return {
    summary: task.status === 'done' ? `✓ ${task.title}` : task.title,
    description: task.notes.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;'),
    colorId: EVENT_COLOR_IDS[task.color.toUpperCase()],
    ...computeEventTimes(task, timeZone),
  };
}
