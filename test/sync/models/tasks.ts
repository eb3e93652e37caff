import {
  addDaysToDate,
  createTaskDraft,
  EPOCH_TIMESTAMP,
  groupByKey,
  TASK_REPEATS,
  toTaskDraft,
} from '@libreta/domain';
import { selectRecords } from '@libreta/mobile/src/database';
import {
  completeTask,
  deleteTask,
  moveTaskToTomorrow,
  reopenTask,
  restoreTasks,
  saveTask,
} from '@libreta/mobile/src/features/tasks/mutations';
import { expect } from 'vitest';
import { chooseRecord, createRecordId } from './define-edits';

function defineTaskEdit(status, applyEdit) {
  return async (edit) => {
    const task = await chooseRecord(edit, 'tasks', (candidate) => !status || candidate.status === status);
    if (task) await applyEdit(edit, task);
  };
}

const chooseScope = (choice) => (choice < 300 ? 'series' : 'occurrence');

export const TASK_EDITS = {
  createTask: ({ writer, choice, sequenceNumber }) =>
    saveTask(writer, createRecordId(sequenceNumber), {
      ...createTaskDraft(addDaysToDate(writer.today, (choice % 45) - 22)),
      title: `Task ${sequenceNumber}`,
      repeat: TASK_REPEATS[choice % TASK_REPEATS.length],
    }),
  editTask: defineTaskEdit(null, ({ writer, choice, sequenceNumber }, task) => {
    const repeat = choice > 800 ? TASK_REPEATS[choice % TASK_REPEATS.length] : task.repeat;
    const draft = { ...toTaskDraft(task), title: `Edit ${sequenceNumber}`, repeat };
    return saveTask(writer, task.id, draft, chooseScope(choice));
  }),
  completeTask: defineTaskEdit('open', ({ writer }, { id }) => completeTask(writer, id)),
  reopenTask: defineTaskEdit('done', ({ writer }, { id }) => reopenTask(writer, id)),
  postponeTask: defineTaskEdit('open', ({ writer }, { id }) => moveTaskToTomorrow(writer, id)),
  deleteTask: defineTaskEdit(null, ({ writer, choice }, { id, status }) =>
    deleteTask(writer, id, status === 'open' ? chooseScope(choice) : 'occurrence'),
  ),
  async restoreTask({ writer, choice }) {
    const tombstones = (await selectRecords(writer.transaction, 'tasks')).filter(
      ({ deleted, updatedAt }) => deleted && updatedAt !== EPOCH_TIMESTAMP,
    );
    if (tombstones.length > 0) await restoreTasks(writer, [tombstones[choice % tombstones.length].id]);
  },
};

function expectOneSuccessorPerClosedTask({ serverRecords }) {
  const successorsById = groupByKey(serverRecords.tasks, (task) => task.previousTaskId);
  for (const task of serverRecords.tasks) {
    const successors = successorsById.get(task.id) ?? [];
    const untouchedSuccessors = successors.filter(({ updatedAt }) => updatedAt === EPOCH_TIMESTAMP);
    if (task.repeat === 'none' || (task.status === 'open' && !task.skippedAt)) {
      expect(untouchedSuccessors.filter(({ deleted }) => !deleted)).toEqual([]);
      continue;
    }
    expect(successors).toHaveLength(1);
    for (const successor of untouchedSuccessors) {
      expect(successor).toMatchObject({ deleted: false, status: 'open', title: task.series.title });
      expect(successor.date > task.date && successor.date >= task.closedDate).toBe(true);
    }
  }
}

export const TASK_INVARIANTS = [expectOneSuccessorPerClosedTask];
