import {
  addDaysToDate,
  getDateInTimeZone,
  getErrorCode,
  produceRuleMovements,
  reconcileGeneratedRecords,
  splitIntoChunks,
  type CalendarDate,
} from '@libreta/domain';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { enqueueJobs } from '../jobs/enqueue-jobs';
import { selectRecords } from '../sync/entity-tables';
import { writeUserRecords, type RecordWriter } from '../sync/record-writer';
import { preferences, recurringRules } from '../sync/tables';
import { updateRuleProgress } from './rule-progress';

const USERS_PER_QUERY = 10_000;
const USERS_PER_JOB = 100;

/** Enqueues `post_due_rules` for the users who have a rule that is due in their own time zone. */
export async function enqueueDueRules({ database, getNowMs }: ServerContext): Promise<void> {
  const nowMs = getNowMs();
  // Zones are resolved here: PostgreSQL lacks some names that `Intl` accepts, and inverts the sign of offsets.
  const datesByTimeZone: Record<string, CalendarDate> = {};
  const getToday = (timeZone: string): CalendarDate =>
    (datesByTimeZone[timeZone] ??= getDateInTimeZone(nowMs, timeZone));
  const isDueInAnyZone = lte(recurringRules.nextDueDate, addDaysToDate(getToday('UTC'), 1));

  let lastUserId: string | undefined;
  do {
    const candidates = await database
      .select({
        userId: recurringRules.userId,
        timeZone: preferences.timeZone,
        dueDate: sql<CalendarDate>`min(${recurringRules.nextDueDate})`,
      })
      .from(recurringRules)
      .innerJoin(preferences, eq(preferences.userId, recurringRules.userId))
      .where(and(isDueInAnyZone, lastUserId ? gt(recurringRules.userId, lastUserId) : undefined))
      .groupBy(recurringRules.userId, preferences.timeZone)
      .orderBy(recurringRules.userId)
      .limit(USERS_PER_QUERY);
    const dueUserIds = candidates
      .filter(({ dueDate, timeZone }) => dueDate <= getToday(timeZone))
      .map(({ userId }) => userId);
    await enqueueJobs(
      database,
      splitIntoChunks(dueUserIds, USERS_PER_JOB).map((userIds) => ({
        name: 'post_due_rules',
        payload: { userIds },
        key: `post_due_rules:${userIds[0]}`,
      })),
    );
    lastUserId = candidates[USERS_PER_QUERY - 1]?.userId;
  } while (lastUserId);
}

/** Writes only the occurrences after `lastPostedDate`, so the cost does not grow with a rule's age. */
async function postUserRules(writer: RecordWriter): Promise<void> {
  const today = await writer.getToday();
  const rules = await selectRecords(
    writer.transaction,
    writer.userId,
    'recurringRules',
    lte(recurringRules.nextDueDate, today),
  );
  if (rules.length === 0) return;
  const producedMovements = rules.flatMap((rule) => produceRuleMovements(rule, today, rule.lastPostedDate));
  const producedIds = producedMovements.map(({ id }) => id);
  const storedMovements = await writer.findRecords('movements', 'id', producedIds);
  await writer.upsertRecords('movements', reconcileGeneratedRecords('movements', producedMovements, storedMovements));
  await updateRuleProgress(writer, rules, today);
}

/**
 * Posts the due rules of `userIds`, one transaction per user. The rules are read under the user's lock, so a
 * concurrent or repeated job finds none due. A failure for one user is thrown after the others are posted.
 */
export async function postDueRules(context: ServerContext, { userIds }: { userIds: string[] }): Promise<void> {
  const errors: unknown[] = [];
  for (const userId of userIds) {
    await writeUserRecords(context, userId, postUserRules).catch((error: unknown) => {
      // `unauthorized` means that the account was deleted after the job was enqueued.
      if (getErrorCode(error) !== 'unauthorized') errors.push(error);
    });
  }
  if (errors.length > 0) {
    throw new Error(`Posting failed for ${errors.length} of ${userIds.length} users`, { cause: errors[0] });
  }
}
