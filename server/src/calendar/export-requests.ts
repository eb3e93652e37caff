import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { QueryRunner } from '../database/connection';
import { enqueueJobs } from '../jobs/enqueue-jobs';
import type { RecordWriter } from '../sync/record-writer';
import { preferences, tasks } from '../sync/tables';
import { calendarLinks } from './tables';

/** Enqueues `export_calendar` for each link that matches `condition` and has something to export. */
async function enqueuePendingExports(queryRunner: QueryRunner, condition?: SQL): Promise<void> {
  const { userId, encryptedRefreshToken, exportedSyncedAt, exportedTimeZone } = calendarLinks;
  const isPending = sql`(${exportedTimeZone} is distinct from ${preferences.timeZone}
    or exists (select from ${tasks} where ${tasks.userId} = ${userId} and ${tasks.syncedAt} > ${exportedSyncedAt}))`;
  const links = await queryRunner
    .select({ userId })
    .from(calendarLinks)
    .innerJoin(preferences, eq(preferences.userId, userId))
    .where(and(isNotNull(encryptedRefreshToken), isPending, condition));
  await enqueueJobs(
    queryRunner,
    links.map((payload) => ({ name: 'export_calendar', payload, key: `export_calendar:${payload.userId}` })),
  );
}

/** Runs in the transaction that changes a task or the time zone, so the job exists exactly when the change does. */
export function requestCalendarExport({
  transaction,
  userId,
}: Pick<RecordWriter, 'transaction' | 'userId'>): Promise<void> {
  return enqueuePendingExports(transaction, eq(calendarLinks.userId, userId));
}

/** Replaces a job that ran out of attempts, or that a killed process left locked. */
export function resumeCalendarExports({ database }: ServerContext): Promise<void> {
  return enqueuePendingExports(database);
}
