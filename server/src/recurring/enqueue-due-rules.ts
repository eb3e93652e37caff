import { addDaysToDate, splitIntoChunks, type CalendarDate } from '@libreta/domain';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { enqueueJobs } from '../jobs/enqueue-jobs';
import { preferences, recurringRules } from '../sync/tables';
import { createTodayResolver } from './today-resolver';

const USERS_PER_QUERY = 10_000;
const USERS_PER_JOB = 100;

/** Enqueues `post_due_rules` for the users who have a rule that is due in their own time zone. */
export async function enqueueDueRules({ database, getNowMs }: ServerContext): Promise<void> {
  const getToday = createTodayResolver(getNowMs());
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
