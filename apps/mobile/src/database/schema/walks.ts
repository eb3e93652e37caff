import type { ActiveWalk, WalkPoint } from '@libreta/domain';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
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

/** The walk in progress: at most one row, which never syncs. */
export const activeWalk = sqliteTable('active_walk', {
  id: text().primaryKey(),
  startedAtMs: integer().notNull(),
  distanceM: real().notNull(),
  pointCount: integer().notNull(),
  segmentCount: integer().notNull(),
  completedDurationMs: integer().notNull(),
  interval: text({ mode: 'json' }).$type<ActiveWalk['interval']>(),
});

/** One row per point of the walk in progress, so that storing a fix never rewrites the route. */
export const activeWalkPoints = sqliteTable('active_walk_points', {
  pointIndex: integer().primaryKey(),
  segmentIndex: integer().notNull(),
  lat: real().notNull(),
  lng: real().notNull(),
  t: integer().notNull(),
});
