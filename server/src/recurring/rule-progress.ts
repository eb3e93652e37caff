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
import type { RecordWriter } from '../sync/record-writer';
import { recurringRules } from '../sync/tables';

/** Stores `lastPostedDate` and `nextDueDate` of `rules`, whose movements are already reconciled. */
export async function updateRuleProgress(
  writer: RecordWriter,
  rules: RecurringRule[],
  today: CalendarDate,
): Promise<void> {
  const changedRules: RecurringRule[] = [];
  const dueDates: { id: string; date: string | null }[] = [];
  for (const rule of rules) {
    const schedule = getRuleSchedule(rule);
    const postedThroughDate = getPostedThroughDate(rule, today);
    const postedCount = countOccurrences(schedule, postedThroughDate);
    const lastPostedDate = postedCount > 0 ? getOccurrenceDate(schedule, postedCount - 1) : null;
    if (lastPostedDate !== rule.lastPostedDate) changedRules.push({ ...rule, lastPostedDate });
    dueDates.push({ id: rule.id, date: getNextOccurrenceDate(schedule, postedThroughDate) });
  }

  await writer.upsertRecords('recurringRules', changedRules);
  await writer.transaction.execute(sql`
    update ${recurringRules} set next_due_date = due.date
    from json_to_recordset(${JSON.stringify(dueDates)}) as due(id uuid, date date)
    where ${recurringRules.userId} = ${writer.userId} and ${recurringRules.id} = due.id
  `);
}
