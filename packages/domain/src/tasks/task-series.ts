import { v5 as createUuidV5 } from 'uuid';
import { addDaysToDate, getLaterDate, type CalendarDate } from '../dates/calendar-date';
import type { DateRange } from '../dates/periods';
import { getNextOccurrenceDate } from '../dates/recurrence';
import { getTimestampDate } from '../dates/time-zone';
import { EPOCH_TIMESTAMP } from '../sync/entity-definition';
import { taskDefinition, type Task, type TaskSeries } from './task';

/** Starts a series whose template is `task` and whose anchor is its date. */
export function createTaskSeries(task: Omit<TaskSeries, 'anchorDate'> & Pick<Task, 'date'>): TaskSeries {
  const { title, notes, time, priority, color, syncCalendar, date } = task;
  return { title, notes, time, priority, color, syncCalendar, anchorDate: date };
}

/** Returns the first date of the series that is after the occurrence `task` and not before `minDate`. */
function getNextSeriesDate(task: Task, minDate: CalendarDate): CalendarDate | null {
  if (task.repeat === 'none') return null;
  const afterDate = getLaterDate(getLaterDate(task.date, task.occurrenceDate), addDaysToDate(minDate, -1));
  return getNextOccurrenceDate({ frequency: task.repeat, startDate: task.series?.anchorDate ?? task.date }, afterDate);
}

/**
 * A completed or skipped repeating task produces its successor: the first date of the series that is after
 * this occurrence and not before the day on which it was closed.
 */
export function produceNextTasks(task: Task): Task[] {
  const closedAt = task.status === 'done' ? (task.completedAt ?? task.updatedAt) : task.deleted && task.skippedAt;
  if (task.repeat === 'none' || !closedAt) return [];
  const date = getNextSeriesDate(task, task.closedDate ?? getTimestampDate(closedAt));
  if (!date) return [];

  const series = task.series ?? createTaskSeries(task);
  const { anchorDate, ...template } = series;
  return [
    {
      ...taskDefinition.defaults,
      ...template,
      id: createUuidV5('next', task.id),
      updatedAt: EPOCH_TIMESTAMP,
      deleted: false,
      date,
      repeat: task.repeat,
      status: 'open',
      series,
      occurrenceDate: date,
      previousTaskId: task.id,
    },
  ];
}

/** Returns the occurrences in `range` that follow the open `task`. They are not records, so they keep its `id`. */
export function projectOccurrences(task: Task, range: DateRange): Task[] {
  const { anchorDate, ...template } = task.series ?? createTaskSeries(task);
  const occurrences: Task[] = [];
  let date = getNextSeriesDate(task, range.startDate);
  while (date && date <= range.endDate) {
    occurrences.push({ ...task, ...template, date });
    date = getNextSeriesDate(task, addDaysToDate(date, 1));
  }
  return occurrences;
}
