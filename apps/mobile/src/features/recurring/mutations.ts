import {
  applyPostingChange,
  CodedError,
  EPOCH_TIMESTAMP,
  findRuleLimitCode,
  getLatestTemplate,
  getLaterDate,
  getRescheduledRuleId,
  getRuleSchedule,
  getStopDate,
  hasPostedSince,
  MAX_DATE,
  type CalendarDate,
  type Movement,
  type PostingChange,
  type RecordInput,
  type RecurringRule,
} from '@libreta/domain';
import { and, count, eq, gt, ne } from 'drizzle-orm';
import { findLiveRecord, isLive, movements, recurringRules, selectRecords, type Reader } from '../../database';
import type { RecordWriter } from '../../sync';

/** What the user changed. An absent field keeps its stored value. */
export interface RuleChange {
  posting?: PostingChange;
  endDate?: CalendarDate | null;
  schedule?: Pick<RecurringRule, 'frequency' | 'startDate'>;
}

/** Returns the live movements of the rule `ruleId`; with `afterDate`, only those dated strictly after it. */
export function listRuleMovements(reader: Reader, ruleId: string, afterDate?: CalendarDate): Promise<Movement[]> {
  const isAfterDate = afterDate ? gt(movements.date, afterDate) : undefined;
  return selectRecords(reader, 'movements', and(eq(movements.recurringRuleId, ruleId), isLive(movements), isAfterDate));
}

async function getLiveRule(writer: RecordWriter, id: string): Promise<RecurringRule> {
  const rule = await findLiveRecord(writer.transaction, 'recurringRules', id);
  if (!rule) throw new CodedError('not_found', `No live recurring rule has id=${id}`);
  return rule;
}

/** Saves a new rule and posts its occurrences up to today. */
export async function createRule(writer: RecordWriter, input: RecordInput<'recurringRules'>): Promise<void> {
  const [{ ruleCount } = { ruleCount: 0 }] = await writer.transaction
    .select({ ruleCount: count() })
    .from(recurringRules)
    .where(and(isLive(recurringRules), ne(recurringRules.id, input.id)));
  const { endDate } = getRuleSchedule({ endDate: null, installmentCount: null, ...input });
  const code =
    endDate && endDate > MAX_DATE ? 'date_invalid' : findRuleLimitCode(input.startDate, ruleCount, writer.today);
  if (code) throw new CodedError(code, `Refused a rule with startDate=${input.startDate}, ruleCount=${ruleCount}`);
  await writer.saveRecords('recurringRules', [input]);
}

export async function endRule(writer: RecordWriter, id: string): Promise<void> {
  await writer.updateRecord('recurringRules', id, {
    endDate: getStopDate(await getLiveRule(writer, id), writer.today),
  });
}

/** The tombstone still produces the movements up to its `endDate`. */
export async function deleteRule(writer: RecordWriter, id: string): Promise<void> {
  const endDate = getStopDate(await getLiveRule(writer, id), writer.today);
  await writer.updateRecord('recurringRules', id, { endDate, deleted: true });
}

/** Deletes the movements of the rule `ruleId`; with `afterDate`, only those dated strictly after it. */
export async function deleteRuleMovements(
  writer: RecordWriter,
  ruleId: string,
  afterDate?: CalendarDate,
): Promise<void> {
  const ids = (await listRuleMovements(writer.transaction, ruleId, afterDate)).map(({ id }) => id);
  await writer.deleteRecords('movements', ids);
}

/** Changes what the rule `id` posts from now on. A later or null `endDate` restarts a rule that has ended. */
export async function updateRule(writer: RecordWriter, id: string, change: RuleChange): Promise<void> {
  const rule = applyPostingChange(await getLiveRule(writer, id), change.posting ?? {}, writer);
  const { schedule, endDate = rule.endDate } = change;
  if (schedule) {
    if (hasPostedSince(rule, schedule.startDate, writer.today)) {
      throw new CodedError('date_already_posted', `The rule id=${id} has posted since startDate=${schedule.startDate}`);
    }
    await deleteRule(writer, id);
    return createRule(writer, {
      ...schedule,
      id: getRescheduledRuleId(id, schedule),
      template: getLatestTemplate(rule),
      endDate,
    });
  }

  const stopDate = getStopDate(rule, writer.today);
  await writer.saveRecords('recurringRules', [{ ...rule, endDate: endDate && getLaterDate(endDate, stopDate) }]);
  // A restart deletes the occurrences since the rule ended, so that no replica posts them.
  const skippedIds = (await listRuleMovements(writer.transaction, id, stopDate))
    .filter(({ updatedAt }) => updatedAt === EPOCH_TIMESTAMP)
    .map((movement) => movement.id);
  await writer.deleteRecords('movements', skippedIds);
}

/** Applies `change` to the posted movements of `ruleId` dated after `afterDate`, and to those not yet due. */
export async function updateFuturePostings(
  writer: RecordWriter,
  ruleId: string,
  afterDate: CalendarDate,
  change: PostingChange,
): Promise<void> {
  await updateRule(writer, ruleId, { posting: change });
  const laterMovements = await listRuleMovements(writer.transaction, ruleId, afterDate);
  const changedMovements = laterMovements.map((movement) => ({ ...movement, ...change }));
  await writer.saveRecords('movements', changedMovements);
}

/** Ends the rule `ruleId` and deletes its posted movements dated after `afterDate`. */
export async function deleteFuturePostings(
  writer: RecordWriter,
  ruleId: string,
  afterDate: CalendarDate,
): Promise<void> {
  await endRule(writer, ruleId);
  await deleteRuleMovements(writer, ruleId, afterDate);
}
