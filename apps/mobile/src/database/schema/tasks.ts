import type { Task, TaskSeries } from '@libreta/domain';
import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { flag, syncColumns } from './columns';

export const tasks = sqliteTable(
  'tasks',
  {
    ...syncColumns,
    title: text().notNull(),
    notes: text().notNull(),
    date: text().notNull(),
    time: text(),
    priority: integer().$type<Task['priority']>().notNull(),
    color: text().notNull(),
    repeat: text().$type<Task['repeat']>().notNull(),
    status: text().$type<Task['status']>().notNull(),
    completedAt: text(),
    calendarEventId: text(),
    syncCalendar: flag(),
    series: text({ mode: 'json' }).$type<TaskSeries>(),
    occurrenceDate: text(),
    previousTaskId: text(),
    skippedAt: text(),
    closedDate: text(),
    searchText: text().notNull(),
  },
  (table) => [
    index('tasks_status_date').on(table.deleted, table.status, table.date),
    index('tasks_status_priority').on(table.deleted, table.status, sql`priority desc`, table.date),
    index('tasks_status_completion').on(table.deleted, table.status, table.completedAt),
    index('tasks_open_series')
      .on(table.deleted, table.status)
      .where(sql`repeat <> 'none'`),
    index('tasks_previous')
      .on(table.previousTaskId)
      .where(sql`previous_task_id is not null`),
  ],
);
