import { getErrorCode } from '@libreta/domain';
import { and, eq } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { users } from '../auth/tables';
import { runWithAdvisoryLock, type QueryRunner } from '../database/connection';
import { getOnlyRow } from '../database/rows';
import { selectRecords } from '../sync/entity-tables';
import { RecordWriter } from '../sync/record-writer';
import type { CalendarDependencies, CalendarSession } from './calendar-client';
import { requestCalendarExport } from './export-requests';
import { exportTask } from './export-task';
import { findActiveLink, saveLinkState, type ActiveLink } from './links';
import { readPendingBatch } from './pending-tasks';
import { calendarEvents, calendarLinks } from './tables';
import { decryptToken } from './token-cipher';

const CALENDAR_NAME = 'Libreta';

interface ExportJob extends Pick<CalendarDependencies, 'logger' | 'getNowMs'> {
  connection: NodePgDatabase;
  session: CalendarSession;
}

function writeRecords(job: ExportJob, userId: string, work: (writer: RecordWriter) => Promise<void>): Promise<void> {
  return job.connection.transaction((transaction) => RecordWriter.runLocked(transaction, userId, job.getNowMs(), work));
}

/** Changes nothing, and resolves to false, when the user has disconnected or linked again since `link` was read. */
async function updateLink(queryRunner: QueryRunner, link: ActiveLink, fields: Partial<ActiveLink>): Promise<boolean> {
  const hasSameGrant = eq(calendarLinks.encryptedRefreshToken, link.encryptedRefreshToken);
  const { rowCount } = await queryRunner
    .update(calendarLinks)
    .set(fields)
    .where(and(eq(calendarLinks.userId, link.userId), hasSameGrant));
  return rowCount === 1;
}

async function createCalendar({ connection, session }: ExportJob, userId: string, timeZone: string): Promise<string> {
  const calendarId = await session.createCalendar(CALENDAR_NAME, timeZone);
  await connection.update(calendarLinks).set({ calendarId }).where(eq(calendarLinks.userId, userId));
  return calendarId;
}

/** Exports one batch of tasks, and enqueues the next job when more are waiting. */
async function exportBatch(job: ExportJob, link: ActiveLink): Promise<void> {
  const { connection } = job;
  const { userId } = link;
  const { timeZone } = getOnlyRow(await selectRecords(connection, userId, 'preferences'));
  const isFullExport = link.exportedTimeZone !== timeZone || link.calendarId === null;
  if (isFullExport) {
    await connection.update(calendarEvents).set({ contentHash: null }).where(eq(calendarEvents.userId, userId));
    await updateLink(connection, link, { exportedSyncedAt: 0, exportedTimeZone: timeZone });
  }
  const calendarId = link.calendarId ?? (await createCalendar(job, userId, timeZone));

  const batch = await readPendingBatch(connection, userId, isFullExport ? 0 : link.exportedSyncedAt);
  const changedEventIds = new Map<string, string | null>();
  for (const { task, eventState } of batch.rows) {
    const eventId = await exportTask({ ...job, userId, calendarId, timeZone }, task, eventState ?? undefined);
    if (eventId !== task.calendarEventId) changedEventIds.set(task.id, eventId);
  }

  await writeRecords(job, userId, async (writer) => {
    // Read again under the user's lock, because a push may have changed them during the calls to Google.
    const tasks = await writer.findRecords('tasks', 'id', [...changedEventIds.keys()]);
    await writer.upsertRecords(
      'tasks',
      tasks.map((task) => ({ ...task, calendarEventId: changedEventIds.get(task.id) ?? null })),
    );
    await updateLink(writer.transaction, link, { exportedSyncedAt: batch.exportedSyncedAt });
    await requestCalendarExport(writer);
  });
}

/** Brings the user's calendar up to date. No transaction is open during a call to Google, so no push waits for one. */
export function exportCalendar(dependencies: CalendarDependencies, { userId }: { userId: string }): Promise<void> {
  const { database, calendarClient, tokenEncryptionKey, logger, getNowMs } = dependencies;
  // Unlike a queue of graphile-worker, which stays locked for four hours, this lock ends with a killed process.
  return runWithAdvisoryLock(database, `export_calendar:${userId}`, async (connection) => {
    const link = await findActiveLink(connection, eq(users.id, userId));
    if (!link) return;
    const refreshToken = decryptToken(tokenEncryptionKey, link.googleSub, link.encryptedRefreshToken);
    const job = { connection, logger, getNowMs, session: calendarClient.openSession(refreshToken) };
    try {
      await exportBatch(job, link).catch((error: unknown) => {
        if (getErrorCode(error) !== 'calendar_missing') throw error;
        return exportBatch(job, { ...link, calendarId: null });
      });
    } catch (error) {
      if (getErrorCode(error) !== 'calendar_revoked') throw error;
      await writeRecords(job, userId, async (writer) => {
        const isSameGrant = await updateLink(writer.transaction, link, { isRevoked: true });
        if (isSameGrant) await saveLinkState(writer, { encryptedRefreshToken: null, isRevoked: true });
      });
    }
  });
}
