import { v5 as createUuidV5 } from 'uuid';
import { addDaysToDate, getLaterDate } from '../dates/calendar-date';
import { getNextOccurrenceDate } from '../dates/recurrence';
import { getTimestampDate } from '../dates/time-zone';
import { EPOCH_TIMESTAMP } from '../sync/entity-definition';
import { taskDefinition, type Task, type TaskSeries } from './task';

/** Starts a series whose template is `task` and whose anchor is its date. */
export function createTaskSeries(task: Omit<TaskSeries, 'anchorDate'> & Pick<Task, 'date'>): TaskSeries {
  const { title, notes, time, priority, color, syncCalendar, date } = task;
  return { title, notes, time, priority, color, syncCalendar, anchorDate: date };
}

/**
 * A completed or skipped repeating task produces its successor: the first date of the series that is after
 * this occurrence and not before the day on which it was closed.
 */
export function produceNextTasks(task: Task): Task[] {
  const closedAt = task.status === 'done' ? (task.completedAt ?? task.updatedAt) : task.deleted && task.skippedAt;
  if (task.repeat === 'none' || !closedAt) return [];

  const series = task.series ?? createTaskSeries(task);
  const { anchorDate, ...template } = series;
  const dayBeforeClosing = addDaysToDate(task.closedDate ?? getTimestampDate(closedAt), -1);
  const afterDate = getLaterDate(getLaterDate(task.date, task.occurrenceDate), dayBeforeClosing);
  const date = getNextOccurrenceDate({ frequency: task.repeat, startDate: anchorDate }, afterDate);
  if (!date) return [];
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
