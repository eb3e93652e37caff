import type { CalendarDate, DateRange, Task } from '@libreta/domain';
import { and, between, count, desc, eq, inArray, lt, max, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { isLive, tasks, type Reader } from '../../database';

const LISTED_COLUMNS = {
  id: tasks.id,
  title: tasks.title,
  date: tasks.date,
  time: tasks.time,
  priority: tasks.priority,
  color: tasks.color,
  repeat: tasks.repeat,
  status: tasks.status,
  completedAt: tasks.completedAt,
};

export type ListedTask = Pick<Task, keyof typeof LISTED_COLUMNS>;

export interface DayFilter {
  date: CalendarDate;
  /** Lists the open tasks of earlier dates first. */
  includesOverdue: boolean;
}

export interface DaySummary {
  taskCounts: Record<Task['status'], number>;
  /** One per status and color: open first, then by priority. */
  markers: Pick<Task, 'status' | 'color'>[];
}

const INSERTION_ORDER = sql`rowid`;
const TIME_ORDER = [sql`${tasks.time} nulls last`, INSERTION_ORDER];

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

/** Concatenates one index range per section, so that no query sorts every overdue task. */
async function selectSections(reader: Reader, sections: [Task['status'], SQL][], limit: number): Promise<ListedTask[]> {
  const order = [desc(tasks.priority), tasks.date, ...TIME_ORDER];
  const rows: ListedTask[] = [];
  for (const [status, dateCondition] of sections) {
    if (rows.length === limit) break;
    const conditions = [eq(tasks.status, status), HAS_ANY_PRIORITY, dateCondition];
    rows.push(...(await selectTasks(reader, conditions, order, limit - rows.length)));
  }
  return rows;
}

/** Returns the first `limit` open tasks as of `date`: the overdue ones, then that day's, each by priority and time. */
export function listDueTasks(reader: Reader, date: CalendarDate, limit: number): Promise<ListedTask[]> {
  return selectSections(
    reader,
    [
      ['open', lt(tasks.date, date)],
      ['open', eq(tasks.date, date)],
    ],
    limit,
  );
}

/** Returns the first `limit` tasks of a day: overdue, open, then completed. */
export function listDayTasks(
  reader: Reader,
  { date, includesOverdue }: DayFilter,
  limit: number,
): Promise<ListedTask[]> {
  const sections: [Task['status'], SQL][] = [
    ['open', lt(tasks.date, date)],
    ['open', eq(tasks.date, date)],
    ['done', eq(tasks.date, date)],
  ];
  return selectSections(reader, sections.slice(includesOverdue ? 0 : 1), limit);
}

/** Returns completed tasks, newest first. */
export function listCompletedTasks(reader: Reader, limit: number, offset: number): Promise<ListedTask[]> {
  const order = [desc(tasks.completedAt), desc(INSERTION_ORDER)];
  return selectTasks(reader, [eq(tasks.status, 'done')], order, limit, offset);
}

/** Returns a summary for each date of `range` that has tasks. */
export async function summarizeDays(reader: Reader, range: DateRange): Promise<Record<CalendarDate, DaySummary>> {
  const { date, status, color } = tasks;
  const rows = await reader
    .select({ date, status, color, taskCount: count() })
    .from(tasks)
    .where(and(isLive(tasks), inArray(status, ['open', 'done']), between(date, range.startDate, range.endDate)))
    .groupBy(status, date, color)
    .orderBy(desc(status), desc(max(tasks.priority)), color);
  const summaries: Record<CalendarDate, DaySummary> = {};
  for (const row of rows) {
    const summary = (summaries[row.date] ??= { taskCounts: { open: 0, done: 0 }, markers: [] });
    summary.taskCounts[row.status] += row.taskCount;
    summary.markers.push({ status: row.status, color: row.color });
  }
  return summaries;
}
