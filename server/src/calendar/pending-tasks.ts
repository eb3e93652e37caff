import type { Task } from '@libreta/domain';
import { and, eq, gt, isNotNull, not, or } from 'drizzle-orm';
import type { QueryRunner } from '../database/connection';
import { readChangeState } from '../sync/change-notifications';
import { tasks } from '../sync/tables';
import { calendarEvents } from './tables';

/** Bounds how long one job holds a worker and delays a shutdown. */
const BATCH_SIZE = 20;

interface PendingBatch {
  rows: { task: Task; eventState: typeof calendarEvents.$inferSelect | null }[];
  /** The link's `exportedSyncedAt` once `rows` are exported. */
  exportedSyncedAt: number;
}

/** Reads the first tasks written after `since` that need an event or may have one. */
export async function readPendingBatch(queryRunner: QueryRunner, userId: string, since: number): Promise<PendingBatch> {
  // Read first, so that a task committed between the two queries stays ahead of the cursor.
  const { lastSyncedAt } = await readChangeState(queryRunner, userId);
  const needsEvent = and(eq(tasks.syncCalendar, true), not(tasks.deleted));
  const mayHaveEvent = or(isNotNull(calendarEvents.taskId), isNotNull(tasks.calendarEventId));
  const rows = await queryRunner
    .select({ task: tasks, eventState: calendarEvents })
    .from(tasks)
    .leftJoin(calendarEvents, and(eq(calendarEvents.userId, tasks.userId), eq(calendarEvents.taskId, tasks.id)))
    .where(and(eq(tasks.userId, userId), gt(tasks.syncedAt, since), or(needsEvent, mayHaveEvent)))
    .orderBy(tasks.syncedAt)
    .limit(BATCH_SIZE);
  return { rows, exportedSyncedAt: rows[BATCH_SIZE - 1]?.task.syncedAt ?? lastSyncedAt };
}
