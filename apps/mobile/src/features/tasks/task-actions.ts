import type { CalendarDate, TaskScope } from '@libreta/domain';
import { getDateFormatter } from '../../i18n';
import { writeRecords, type Replica } from '../../sync';
import { askChoice, showToast, showUndoToast } from '../../ui';
import {
  completeTask,
  deleteTask,
  moveOverdueTasksToToday,
  moveTasks,
  moveTaskToTomorrow,
  reopenTask,
  restoreTasks,
} from './mutations';
import type { ListedTask } from './read-tasks';
import { translate } from './translations';

export async function toggleTaskStatus(replica: Replica, task: ListedTask, today: CalendarDate): Promise<void> {
  const { formatInlineDay } = getDateFormatter();
  if (task.status === 'done') {
    await writeRecords(replica, (writer) => reopenTask(writer, task.id));
    return showToast(translate('reopened', { day: formatInlineDay(task.date, today) }));
  }
  const nextDate = await writeRecords(replica, (writer) => completeTask(writer, task.id));
  const message = nextDate
    ? translate('completedWithNext', { day: formatInlineDay(nextDate, today) })
    : translate('completed');
  showUndoToast(message, () => writeRecords(replica, (writer) => reopenTask(writer, task.id)));
}

export async function postponeTask(replica: Replica, id: string): Promise<void> {
  const previousDates = await writeRecords(replica, (writer) => moveTaskToTomorrow(writer, id));
  showUndoToast(translate('movedToTomorrow'), () =>
    writeRecords(replica, (writer) => moveTasks(writer, previousDates)),
  );
}

export async function rescheduleOverdueTasks(replica: Replica): Promise<void> {
  const previousDates = await writeRecords(replica, moveOverdueTasksToToday);
  // The second tap of a double tap moves nothing, and must not replace the toast that can undo the first.
  if (previousDates.length === 0) return;
  const message = translate('movedToToday', { count: previousDates.length });
  showUndoToast(message, () => writeRecords(replica, (writer) => moveTasks(writer, previousDates)));
}

async function askDeletionScope({ title, repeat, status, isProjected }: ListedTask): Promise<TaskScope | null> {
  if (repeat === 'none' || status === 'done') return 'occurrence';
  const seriesChoice = { value: 'series', label: translate('deleteSeries'), isDestructive: true } as const;
  return askChoice<TaskScope>({
    title: translate('deleteTitle', { title }),
    message: translate('deleteMessage'),
    // A projected occurrence has the id of the open task, so skipping it would delete that task instead.
    choices: isProjected
      ? [seriesChoice]
      : [{ value: 'occurrence', label: translate('deleteOccurrence'), isDestructive: true }, seriesChoice],
  });
}

/** Deletes `task` and offers undo. Resolves to false when the user cancels the question about its series. */
export async function requestTaskDeletion(replica: Replica, task: ListedTask): Promise<boolean> {
  const scope = await askDeletionScope(task);
  if (!scope) return false;
  const deletedIds = await writeRecords(replica, (writer) => deleteTask(writer, task.id, scope));
  showUndoToast(translate('deleted'), () => writeRecords(replica, (writer) => restoreTasks(writer, deletedIds)));
  return true;
}
