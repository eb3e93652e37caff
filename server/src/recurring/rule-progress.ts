import {
  countOccurrences,
  getNextOccurrenceDate,
  getOccurrenceDate,
  getPostedThroughDate,
  type RecurringRule,
} from '@libreta/domain';
import { sql } from 'drizzle-orm';
import type { RecordWriter } from '../sync/record-writer';
import { recurringRules } from '../sync/tables';

/** Stores `lastPostedDate` and `nextDueDate` of the rules `ruleIds`, whose movements are already reconciled. */
export async function updateRuleProgress(writer: RecordWriter, ruleIds: string[]): Promise<void> {
  const today = await writer.getToday();
  const changedRules: RecurringRule[] = [];
  const dueDates: { id: string; date: string | null }[] = [];
  for (const rule of await writer.findRecords('recurringRules', 'id', ruleIds)) {
    const postedThroughDate = getPostedThroughDate(rule, today);
    const postedCount = countOccurrences(rule, postedThroughDate);
    const lastPostedDate = postedCount > 0 ? getOccurrenceDate(rule, postedCount - 1) : null;
    if (lastPostedDate !== rule.lastPostedDate) changedRules.push({ ...rule, lastPostedDate });
    dueDates.push({ id: rule.id, date: getNextOccurrenceDate(rule, postedThroughDate) });
  }

  await writer.upsertRecords('recurringRules', changedRules);
  await writer.transaction.execute(sql`
    update ${recurringRules} set next_due_date = due.date
    from json_to_recordset(${JSON.stringify(dueDates)}) as due(id uuid, date date)
    where ${recurringRules.userId} = ${writer.userId} and ${recurringRules.id} = due.id
  `);
}
