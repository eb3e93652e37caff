import { addDaysToDate, getLaterDate, groupByKey, type CalendarDate, type DateRange, type Task } from '@libreta/domain';
import { and, between, desc, eq, gte, inArray, lt, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { isLive, tasks, type Reader } from '../../database';
import { listProjectedTasks } from '../task-series';

const LISTED_COLUMNS = {
  id: tasks.id,
  title: tasks.title,
  notes: tasks.notes,
  date: tasks.date,
  time: tasks.time,
  priority: tasks.priority,
  color: tasks.color,
  repeat: tasks.repeat,
  status: tasks.status,
  completedAt: tasks.completedAt,
};

export interface ListedTask extends Pick<Task, keyof typeof LISTED_COLUMNS> {
  /** Marks a later occurrence of the repeating task `id`, which is not stored yet. */
  isProjected?: boolean;
}

export interface DayFilter {
  date: CalendarDate;
  today: CalendarDate;
  /** Also lists the tasks of earlier dates that are open, or were completed on `date`. */
  includesOverdue: boolean;
}

export type CalendarTask = Pick<Task, 'date' | 'title' | 'priority' | 'color' | 'status'>;

const INSERTION_ORDER = sql`rowid`;
const PRIORITY_ORDER = [desc(tasks.priority), tasks.date, sql`${tasks.time} nulls last`, INSERTION_ORDER];

/** Listing the priorities lets SQLite seek by date within each one in the index `tasks_status_priority`. */
const HAS_ANY_PRIORITY = sql`${tasks.priority} in (1, 2, 3)`;

function selectTasks(
  reader: Reader,
  conditions: SQL[],
  order: (SQL | SQLiteColumn)[],
  limit: number,
  offset = 0,
): Promise<ListedTask[]> {
  return reader
    .select(LISTED_COLUMNS)
    .from(tasks)
    .where(and(isLive(tasks), ...conditions))
    .orderBy(...order)
    .limit(limit)
    .offset(offset);
}

/** Reads one index range in its own order, so that no query sorts every overdue task. */
function selectSection(
  reader: Reader,
  status: Task['status'],
  dateCondition: SQL,
  limit: number,
): Promise<ListedTask[]> {
  return selectTasks(reader, [eq(tasks.status, status), HAS_ANY_PRIORITY, dateCondition], PRIORITY_ORDER, limit);
}

/** Returns the first `limit` open tasks as of `date`: the overdue ones, then that day's, each by priority and time. */
export async function listDueTasks(reader: Reader, date: CalendarDate, limit: number): Promise<ListedTask[]> {
  const sections = await Promise.all([
    selectSection(reader, 'open', lt(tasks.date, date), limit),
    selectSection(reader, 'open', eq(tasks.date, date), limit),
  ]);
  return sections.flat().slice(0, limit);
}

/** Reads the tasks of earlier dates that were completed on `date`. */
function selectCompletedOverdue(reader: Reader, date: CalendarDate, limit: number): Promise<ListedTask[]> {
  // The bound on `completedAt` holds in every time zone. The unary plus keeps SQLite from seeking by `date` instead.
  const isRecent = gte(tasks.completedAt, addDaysToDate(date, -1));
  const conditions = [eq(tasks.status, 'done'), isRecent, eq(tasks.closedDate, date), sql`+${tasks.date} < ${date}`];
  return selectTasks(reader, conditions, [tasks.completedAt], limit);
}

/** Leaves out `today`, whose list has the overdue occurrence of the series instead. */
async function listFutureOccurrences(reader: Reader, range: DateRange, today: CalendarDate): Promise<ListedTask[]> {
  if (range.endDate <= today) return [];
  const startDate = getLaterDate(range.startDate, addDaysToDate(today, 1));
  return (await listProjectedTasks(reader, { ...range, startDate }))
    .map((task) => ({ ...task, isProjected: true }))
    .sort((first, second) => second.priority - first.priority);
}

/** Returns the first `limit` tasks of a day: overdue, open, projected, then completed. */
export async function listDayTasks(
  reader: Reader,
  { date, today, includesOverdue }: DayFilter,
  limit: number,
): Promise<ListedTask[]> {
  const sections = await Promise.all([
    includesOverdue ? selectSection(reader, 'open', lt(tasks.date, date), limit) : [],
    selectSection(reader, 'open', eq(tasks.date, date), limit),
    listFutureOccurrences(reader, { startDate: date, endDate: date }, today),
    selectSection(reader, 'done', eq(tasks.date, date), limit),
    includesOverdue ? selectCompletedOverdue(reader, date, limit) : [],
  ]);
  return sections.flat().slice(0, limit);
}

/** Returns completed tasks, newest first. */
export function listCompletedTasks(reader: Reader, limit: number, offset: number): Promise<ListedTask[]> {
  const order = [desc(tasks.completedAt), desc(INSERTION_ORDER)];
  return selectTasks(reader, [eq(tasks.status, 'done')], order, limit, offset);
}

/** Returns the stored and projected tasks of each date of `range` that has any: open first, then by priority. */
export async function listTasksByDate(
  reader: Reader,
  range: DateRange,
  today: CalendarDate,
): Promise<Record<CalendarDate, CalendarTask[]>> {
  const { date, title, priority, color, status } = tasks;
  const [storedTasks, projectedTasks] = await Promise.all([
    reader
      .select({ date, title, priority, color, status })
      .from(tasks)
      .where(and(isLive(tasks), inArray(status, ['open', 'done']), between(date, range.startDate, range.endDate))),
    listFutureOccurrences(reader, range, today),
  ]);
  const sortedTasks = [...storedTasks, ...projectedTasks].sort(
    (first, second) =>
      Number(first.status === 'done') - Number(second.status === 'done') || second.priority - first.priority,
  );
  return Object.fromEntries(groupByKey(sortedTasks, (task) => task.date));
}
