import type { CalendarLinkRequest } from '@libreta/domain';
import { and, eq, isNotNull, type SQL } from 'drizzle-orm';
import { createUnauthorizedError } from '../auth/require-session';
import { users } from '../auth/tables';
import type { QueryRunner } from '../database/connection';
import { enqueueJobs } from '../jobs/enqueue-jobs';
import { writeUserRecords, type RecordWriter } from '../sync/record-writer';
import type { CalendarDependencies } from './calendar-client';
import { requestCalendarExport } from './export-requests';
import { calendarLinks } from './tables';
import { decryptToken, encryptToken } from './token-cipher';

interface StoredGrant {
  googleSub: string;
  encryptedRefreshToken: string;
}

export type ActiveLink = typeof calendarLinks.$inferSelect & StoredGrant;

/** Returns the link of the user that matches `userCondition`, unless it is disconnected or revoked. */
export async function findActiveLink(queryRunner: QueryRunner, userCondition: SQL): Promise<ActiveLink | undefined> {
  const [row] = await queryRunner
    .select({ link: calendarLinks, googleSub: users.googleSub })
    .from(calendarLinks)
    .innerJoin(users, eq(users.id, calendarLinks.userId))
    .where(and(userCondition, isNotNull(calendarLinks.encryptedRefreshToken)));
  return row && ({ ...row.link, googleSub: row.googleSub } as ActiveLink);
}

/** Preferences are written even when `calendarLinked` keeps its value, so that the user's devices pull. */
export async function saveLinkState(
  writer: RecordWriter,
  state: { encryptedRefreshToken: string | null; isRevoked: boolean },
): Promise<void> {
  const fields = { ...state, exportedTimeZone: null };
  await writer.transaction
    .insert(calendarLinks)
    .values({ userId: writer.userId, ...fields })
    .onConflictDoUpdate({ target: calendarLinks.userId, set: fields });
  const calendarLinked = state.encryptedRefreshToken !== null;
  await writer.upsertRecords('preferences', [{ ...(await writer.getPreferences()), calendarLinked }]);
}

/** A replaced token is dropped and never revoked, because revoking it would revoke the new one too. */
export async function linkCalendar(
  dependencies: CalendarDependencies,
  userId: string,
  request: CalendarLinkRequest,
): Promise<void> {
  const [user] = await dependencies.database.select().from(users).where(eq(users.id, userId));
  if (!user) throw createUnauthorizedError();
  const refreshToken = await dependencies.calendarClient.exchangeCode(request, user.googleSub);
  const encryptedRefreshToken = encryptToken(dependencies.tokenEncryptionKey, user.googleSub, refreshToken);
  await writeUserRecords(dependencies, userId, async (writer) => {
    await saveLinkState(writer, { encryptedRefreshToken, isRevoked: false });
    await requestCalendarExport(writer);
  });
}

/** The job carries the grant itself, so it also runs after `transaction` has deleted the user. */
export async function requestGrantRevocation(transaction: QueryRunner, userId: string): Promise<void> {
  const link = await findActiveLink(transaction, eq(users.id, userId));
  if (!link) return;
  const payload: StoredGrant = { googleSub: link.googleSub, encryptedRefreshToken: link.encryptedRefreshToken };
  await enqueueJobs(transaction, [{ name: 'revoke_calendar_grant', payload }]);
}

export function unlinkCalendar(dependencies: CalendarDependencies, userId: string): Promise<void> {
  return writeUserRecords(dependencies, userId, async (writer) => {
    await requestGrantRevocation(writer.transaction, userId);
    await saveLinkState(writer, { encryptedRefreshToken: null, isRevoked: false });
  });
}

/** Does nothing once the same Google account has linked again, because Google revokes all its tokens together. */
export async function revokeCalendarGrant(
  { database, calendarClient, tokenEncryptionKey }: CalendarDependencies,
  { googleSub, encryptedRefreshToken }: StoredGrant,
): Promise<void> {
  if (await findActiveLink(database, eq(users.googleSub, googleSub))) return;
  await calendarClient.revokeGrant(decryptToken(tokenEncryptionKey, googleSub, encryptedRefreshToken));
}
