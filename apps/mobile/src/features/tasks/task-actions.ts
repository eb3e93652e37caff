import type { CalendarDate, TaskScope } from '@libreta/domain';
import { getDateFormatter, translateCommon } from '../../i18n';
import { writeRecords, type RecordWriter, type Replica } from '../../sync';
import { askChoice, runAction, showToast } from '../../ui';
import { completeTask, deleteTask, moveTask, moveTaskToTomorrow, reopenTask, restoreTasks } from './mutations';
import type { ListedTask } from './read-tasks';
import { translate } from './translations';

function showUndoToast(replica: Replica, message: string, undoWrite: (writer: RecordWriter) => Promise<void>): void {
  showToast(message, {
    label: translateCommon('undo'),
    onPress: () => runAction(() => writeRecords(replica, undoWrite)),
  });
}

export async function toggleTaskStatus(replica: Replica, task: ListedTask, today: CalendarDate): Promise<void> {
  const { formatDay } = getDateFormatter();
  if (task.status === 'done') {
    await writeRecords(replica, (writer) => reopenTask(writer, task.id));
    return showToast(translate('reopened', { day: formatDay(task.date, today) }));
  }
  const nextDate = await writeRecords(replica, (writer) => completeTask(writer, task.id));
  const message = nextDate
    ? translate('completedWithNext', { day: formatDay(nextDate, today) })
    : translate('completed');
  showUndoToast(replica, message, (writer) => reopenTask(writer, task.id));
}

export async function postponeTask(replica: Replica, { id, date }: ListedTask): Promise<void> {
  await writeRecords(replica, (writer) => moveTaskToTomorrow(writer, id));
  showUndoToast(replica, translate('moved'), (writer) => moveTask(writer, id, date));
}

async function askDeletionScope({ title, repeat, status }: ListedTask): Promise<TaskScope | null> {
  if (repeat === 'none' || status === 'done') return 'occurrence';
  return askChoice<TaskScope>({
    title: translate('deleteTitle', { title }),
    message: translate('deleteMessage'),
    choices: [
      { value: 'occurrence', label: translate('deleteOccurrence') },
      { value: 'series', label: translate('deleteSeries'), isDestructive: true },
    ],
  });
}

/** Deletes `task` and offers undo. Resolves to false when the user cancels the question about its series. */
export async function requestTaskDeletion(replica: Replica, task: ListedTask): Promise<boolean> {
  const scope = await askDeletionScope(task);
  if (!scope) return false;
  const deletedIds = await writeRecords(replica, (writer) => deleteTask(writer, task.id, scope));
  showUndoToast(replica, translate('deleted'), (writer) => restoreTasks(writer, deletedIds));
  return true;
}
