import type { WalkPoint } from '@libreta/domain';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { syncColumns } from './columns';

/** `points` comes last, so that reading a list does not read its overflow pages. */
export const walks = sqliteTable(
  'walks',
  {
    ...syncColumns,
    startedAt: text().notNull(),
    endedAt: text().notNull(),
    distanceM: integer().notNull(),
    durationS: integer().notNull(),
    previewPoints: text({ mode: 'json' }).$type<WalkPoint[]>().notNull(),
    points: text({ mode: 'json' }).$type<WalkPoint[]>().notNull(),
  },
  (table) => [index('walks_start').on(table.deleted, table.startedAt)],
);
