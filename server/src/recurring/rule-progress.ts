import {
  countOccurrences,
  getNextOccurrenceDate,
  getOccurrenceDate,
  getPostedThroughDate,
  getRuleSchedule,
  type CalendarDate,
  type RecurringRule,
} from '@libreta/domain';
import { sql } from 'drizzle-orm';
import type { BatchWriter } from '../sync/batch-writer';
import { recurringRules } from '../sync/tables';

export interface UserRules {
  userId: string;
  today: CalendarDate;
  rules: RecurringRule[];
}

/** Stores `lastPostedDate` and `nextDueDate` of rules whose movements are already reconciled. */
export async function updateRuleProgress(batch: BatchWriter, ruleLists: UserRules[]): Promise<void> {
  const rows = ruleLists.flatMap(({ userId, today, rules }) =>
    rules.map((rule) => {
      const schedule = getRuleSchedule(rule);
      const postedThroughDate = getPostedThroughDate(rule, today);
      const postedCount = countOccurrences(schedule, postedThroughDate);
      const lastPostedDate = postedCount > 0 ? getOccurrenceDate(schedule, postedCount - 1) : null;
      // `nextDueDate` is not on the wire, so only a new `lastPostedDate` needs a pull.
      const syncedAt = lastPostedDate === rule.lastPostedDate ? null : batch.allocateSyncedAt(userId);
      const nextDueDate = getNextOccurrenceDate(schedule, postedThroughDate);
      return { userId, id: rule.id, lastPostedDate, nextDueDate, syncedAt };
    }),
  );
  await batch.transaction.execute(sql`
    update ${recurringRules}
    set last_posted_date = "lastPostedDate", next_due_date = "nextDueDate", synced_at = coalesce("syncedAt", synced_at)
    from json_to_recordset(${JSON.stringify(rows)})
      as progress("userId" uuid, id uuid, "lastPostedDate" date, "nextDueDate" date, "syncedAt" bigint)
    where ${recurringRules.userId} = progress."userId" and ${recurringRules.id} = progress.id
  `);
}
