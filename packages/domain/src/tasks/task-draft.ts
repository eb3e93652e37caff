import type { InferType } from 'yup';
import { RECORD_COLORS } from '../colors';
import type { CalendarDate } from '../dates/calendar-date';
import { taskSchema, type Task } from './task';
import { createTaskSeries } from './task-series';

/** The fields of a task that its form edits. */
export const taskDraftSchema = taskSchema.pick([
  'title',
  'notes',
  'date',
  'time',
  'priority',
  'color',
  'repeat',
  'syncCalendar',
]);
export type TaskDraft = InferType<typeof taskDraftSchema>;

/** Whether a change to a repeating task affects one occurrence or also the following ones. */
export type TaskScope = 'occurrence' | 'series';

export function createTaskDraft(date: CalendarDate): TaskDraft {
  const color = RECORD_COLORS.blue.light;
  return { title: '', notes: '', date, time: null, priority: 2, color, repeat: 'none', syncCalendar: false };
}

export function toTaskDraft({ title, notes, date, time, priority, color, repeat, syncCalendar }: Task): TaskDraft {
  return { title, notes, date, time, priority, color, repeat, syncCalendar };
}

/** Returns the template of the series of `task`, with the date and the repetition of `task`. */
export function toSeriesDraft(task: Task): TaskDraft {
  return toTaskDraft({ ...task, ...task.series });
}

/** Returns the draft of `task` with only the fields in which `seriesDraft` differs from its template replaced. */
export function applySeriesDraft(task: Task, seriesDraft: TaskDraft): TaskDraft {
  const storedDraft: Record<string, unknown> = toSeriesDraft(task);
  const changedEntries = Object.entries(seriesDraft).filter(([field, value]) => value !== storedDraft[field]);
  return { ...toTaskDraft(task), ...Object.fromEntries(changedEntries) };
}

/** Returns the series fields to save with `draft`. A new task, or a change of `repeat`, starts a series. */
export function resolveSeriesFields(
  draft: TaskDraft,
  storedTask: Task | undefined,
  scope: TaskScope,
): Pick<Task, 'series' | 'occurrenceDate'> {
  if (draft.repeat === 'none') return { series: null, occurrenceDate: null };
  const draftSeries = createTaskSeries(draft);
  if (storedTask?.repeat !== draft.repeat || (scope === 'series' && draft.date !== storedTask.date)) {
    return { series: draftSeries, occurrenceDate: draft.date };
  }
  const storedSeries = storedTask.series ?? createTaskSeries(storedTask);
  return {
    series: scope === 'series' ? { ...draftSeries, anchorDate: storedSeries.anchorDate } : storedSeries,
    occurrenceDate: storedTask.occurrenceDate ?? storedTask.date,
  };
}
