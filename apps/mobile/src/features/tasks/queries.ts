import type { CalendarDate, DateRange } from '@libreta/domain';
import { tasks } from '../../database';
import { createPage, definePagedQuery, defineQuery, defineRecordQuery } from '../../state';
import { listCompletedTasks, listDayTasks, listDueTasks, listTasksByDate, type DayFilter } from './read-tasks';

const PAGE_SIZE = 60;
const DUE_TASK_COUNT = 5;

export const useStoredTask = defineRecordQuery('tasks');

export const useDueTasks = defineQuery('dueTasks', [tasks], ({ database }, today: CalendarDate) =>
  listDueTasks(database.reader, today, DUE_TASK_COUNT),
);

export const useDayTaskPages = definePagedQuery(
  'dayTaskPages',
  [tasks],
  async ({ database }, filter: DayFilter, offset: number | null) => {
    const nextOffset = (offset ?? 0) + PAGE_SIZE;
    const rows = await listDayTasks(database.reader, filter, nextOffset);
    return createPage(rows.slice(offset ?? 0), PAGE_SIZE, () => nextOffset);
  },
);

export const useCompletedTaskPages = definePagedQuery(
  'completedTaskPages',
  [tasks],
  async ({ database }, _: void, offset: number | null) => {
    const rows = await listCompletedTasks(database.reader, PAGE_SIZE, offset ?? 0);
    return createPage(rows, PAGE_SIZE, () => (offset ?? 0) + PAGE_SIZE);
  },
);

export const useTasksByDate = defineQuery(
  'tasksByDate',
  [tasks],
  ({ database }, { today, ...range }: DateRange & { today: CalendarDate }) =>
    listTasksByDate(database.reader, range, today),
);
