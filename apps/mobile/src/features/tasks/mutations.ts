import {
  addDaysToDate,
  applySeriesDraft,
  resolveSeriesFields,
  toTaskDraft,
  type CalendarDate,
  type Task,
  type TaskDraft,
  type TaskScope,
} from '@libreta/domain';
import { and, eq, lt, sql } from 'drizzle-orm';
import { findLiveRecord, isAnyOf, isLive, selectRecords, tasks } from '../../database';
import type { RecordWriter } from '../../sync';

const OPEN_FIELDS = { deleted: false, status: 'open', completedAt: null, skippedAt: null, closedDate: null } as const;

/** Creates or edits a task. It keeps the stored completion, and restores a task that another device has deleted. */
export async function saveTask(
  writer: RecordWriter,
  id: string,
  input: TaskDraft,
  scope: TaskScope = 'occurrence',
): Promise<void> {
  const storedTask = await writer.findRecord('tasks', id);
  const draft = { ...input, title: input.title.trim() };
  const statusFields = storedTask?.status === 'done' ? { status: storedTask.status } : OPEN_FIELDS;
  await writer.saveRecords('tasks', [
    { id, ...draft, ...statusFields, ...resolveSeriesFields(draft, storedTask, scope) },
  ]);
}

/** Makes `seriesDraft` the template. The task `id` keeps its own edits to the fields that this leaves unchanged. */
export async function saveTaskSeries(writer: RecordWriter, id: string, seriesDraft: TaskDraft): Promise<void> {
  const storedTask = await writer.findRecord('tasks', id);
  await saveTask(writer, id, seriesDraft, 'series');
  if (storedTask) await saveTask(writer, id, applySeriesDraft(storedTask, seriesDraft), 'occurrence');
}

type TaskDate = Pick<Task, 'id' | 'date'>;

/** Moves occurrences, whose series keep their schedules. Returns the previous dates, which undo it. */
export async function moveTasks(writer: RecordWriter, taskDates: readonly TaskDate[]): Promise<TaskDate[]> {
  const datesById = new Map(taskDates.map(({ id, date }) => [id, date]));
  const condition = and(isLive(tasks), isAnyOf(tasks.id, [...datesById.keys()]));
  const storedTasks = await selectRecords(writer.transaction, 'tasks', condition);
  const movedTasks = storedTasks.map((task) => {
    const movedTask = { ...task, date: datesById.get(task.id) ?? task.date };
    return { ...movedTask, ...resolveSeriesFields(movedTask, task, 'occurrence') };
  });
  await writer.saveRecords('tasks', movedTasks);
  return storedTasks;
}

export function moveTaskToTomorrow(writer: RecordWriter, id: string): Promise<TaskDate[]> {
  return moveTasks(writer, [{ id, date: addDaysToDate(writer.today, 1) }]);
}

export async function moveOverdueTasksToToday(writer: RecordWriter): Promise<TaskDate[]> {
  const overdueTasks = await writer.transaction
    .select({ id: tasks.id })
    .from(tasks)
    .where(and(isLive(tasks), eq(tasks.status, 'open'), lt(tasks.date, writer.today)));
  return moveTasks(
    writer,
    overdueTasks.map(({ id }) => ({ id, date: writer.today })),
  );
}

/** Returns the date of the task's open successor, or null when it has none. */
export async function completeTask(writer: RecordWriter, id: string): Promise<CalendarDate | null> {
  const task = await findLiveRecord(writer.transaction, 'tasks', id);
  if (task?.status === 'open') {
    await writer.saveRecords('tasks', [{ ...task, status: 'done', completedAt: writer.now, closedDate: writer.today }]);
  }
  const successors = await selectRecords(writer.transaction, 'tasks', eq(tasks.previousTaskId, id));
  return successors.find(({ deleted, status }) => !deleted && status === 'open')?.date ?? null;
}

export async function reopenTask(writer: RecordWriter, id: string): Promise<void> {
  const task = await findLiveRecord(writer.transaction, 'tasks', id);
  if (task?.status === 'done') await writer.saveRecords('tasks', [{ ...task, ...OPEN_FIELDS }]);
}

/** An open task has later occurrences when it was reopened after its successor had been edited or completed. */
async function listOpenDescendantIds(writer: RecordWriter, id: string): Promise<string[]> {
  const rows = await writer.transaction.values<[string]>(sql`
    with recursive descendants (id, deleted, status) as (
      select id, deleted, status from tasks where previous_task_id = ${id}
      union
      select tasks.id, tasks.deleted, tasks.status from descendants join tasks on previous_task_id = descendants.id
    )
    select id from descendants where not deleted and status = 'open'
  `);
  return rows.flat();
}

/** Scope `occurrence` skips an open repeating task, and `series` ends its series. Returns the deleted ids. */
export async function deleteTask(writer: RecordWriter, id: string, scope: TaskScope): Promise<string[]> {
  const task = await findLiveRecord(writer.transaction, 'tasks', id);
  if (!task) return [];
  if (scope === 'occurrence' && task.repeat !== 'none' && task.status === 'open') {
    await writer.saveRecords('tasks', [{ ...task, deleted: true, skippedAt: writer.now, closedDate: writer.today }]);
    return [id];
  }
  const ids = scope === 'series' ? [id, ...(await listOpenDescendantIds(writer, id))] : [id];
  await writer.deleteRecords('tasks', ids);
  return ids;
}

/** Undoes `deleteTask`. */
export async function restoreTasks(writer: RecordWriter, ids: readonly string[]): Promise<void> {
  for (const id of ids) {
    const task = await writer.findRecord('tasks', id);
    if (task?.deleted) await saveTask(writer, id, toTaskDraft(task));
  }
}
