import { hash } from 'node:crypto';
import { buildCalendarEvent, getErrorCode, type CalendarEvent, type Task } from '@libreta/domain';
import { and, eq } from 'drizzle-orm';
import type { Logger } from 'pino';
import type { QueryRunner } from '../database/connection';
import { CalendarError, type CalendarSession } from './calendar-client';
import { calendarEvents } from './tables';

/** Event ids tried for one task in one job; a retry continues from the last one. */
const MAX_ID_ATTEMPT_COUNT = 5;

type EventState = typeof calendarEvents.$inferSelect;

export interface ExportContext {
  /** Not in a transaction: each statement commits at once. */
  connection: QueryRunner;
  logger: Logger;
  session: CalendarSession;
  userId: string;
  calendarId: string;
  timeZone: string;
}

/** The id derives from the task, so a repeated insert cannot duplicate the event. Google allows `[a-v0-9]`. */
function getEventId({ taskId, retiredIdCount }: EventState): string {
  return taskId.replaceAll('-', '') + (retiredIdCount > 0 ? `v${retiredIdCount}` : '');
}

async function saveEventState({ connection }: ExportContext, state: EventState): Promise<void> {
  await connection
    .insert(calendarEvents)
    .values(state)
    .onConflictDoUpdate({ target: [calendarEvents.userId, calendarEvents.taskId], set: state });
}

/** Resolves to false when `eventId` is taken by an event that cannot be restored. */
async function upsertEvent(
  { session, calendarId }: ExportContext,
  eventId: string,
  event: CalendarEvent,
  mayExist: boolean,
): Promise<boolean> {
  const insertEvent = (): Promise<boolean> => session.insertEvent(calendarId, eventId, event);
  const updateEvent = (): Promise<boolean> => session.updateEvent(calendarId, eventId, event);
  return mayExist ? (await updateEvent()) || insertEvent() : (await insertEvent()) || updateEvent();
}

async function writeEvent(
  context: ExportContext,
  taskId: string,
  event: CalendarEvent,
  storedState: EventState | undefined,
): Promise<string> {
  const contentHash = hash('sha256', JSON.stringify(event));
  if (storedState?.contentHash === contentHash) return getEventId(storedState);

  for (let attemptIndex = 0; attemptIndex < MAX_ID_ATTEMPT_COUNT; attemptIndex++) {
    const retiredIdCount = (storedState?.retiredIdCount ?? 0) + attemptIndex;
    const state = { userId: context.userId, taskId, retiredIdCount, contentHash: null };
    // Committed first: after a crash the next job knows of the event even if the task was deleted or reverted since.
    await saveEventState(context, state);
    if (await upsertEvent(context, getEventId(state), event, Boolean(storedState) && attemptIndex === 0)) {
      await saveEventState(context, { ...state, contentHash });
      return getEventId(state);
    }
  }
  throw new CalendarError('google_unavailable');
}

/** Makes Google's event match `task`, and returns the task's `calendarEventId`. It is safe to repeat. */
export async function exportTask(
  context: ExportContext,
  task: Task,
  storedState: EventState | undefined,
): Promise<string | null> {
  const { connection, session, calendarId, userId } = context;
  const event = buildCalendarEvent(task, context.timeZone);
  if (event) {
    return writeEvent(context, task.id, event, storedState).catch((error: unknown) => {
      if (getErrorCode(error) !== 'calendar_event_refused') throw error;
      // A retry would get the same answer and block the user's other tasks. The task's next edit tries again.
      context.logger.warn({ err: error, taskId: task.id }, 'Google refused a calendar event');
      return task.calendarEventId;
    });
  }
  if (storedState) {
    await saveEventState(context, { ...storedState, contentHash: null });
    await session.deleteEvent(calendarId, getEventId(storedState));
    await connection
      .delete(calendarEvents)
      .where(and(eq(calendarEvents.userId, userId), eq(calendarEvents.taskId, task.id)));
  }
  return null;
}
