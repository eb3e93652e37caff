import { v5 as createUuidV5 } from 'uuid';
import { addDaysToDate, getEarlierDate, type CalendarDate } from '../dates/calendar-date';
import { MAX_DATE } from '../limits';
import { getNextTimestamp } from '../sync/entity-definition';
import type { Movement } from './movement';
import type { MovementTemplate, RecurringRule } from './recurring-rule';
import { createTemplateResolver, getPostedThroughDate, listRulePostings, mergeTemplateChanges } from './rule-postings';

/** The fields that an edit changes in each posting. `amountMinor` is that of one posting, also for installments. */
export type PostingChange = Partial<MovementTemplate>;

/** Returns the fields that differ. A type goes with its category, and an amount with its currency. */
export function computePostingChange(
  previous: Pick<Movement, keyof MovementTemplate>,
  { type, categoryId, amountMinor, currency, note }: MovementTemplate,
): PostingChange {
  return {
    ...((type !== previous.type || categoryId !== previous.categoryId) && { type, categoryId }),
    ...(amountMinor !== previous.amountMinor && { amountMinor, currency }),
    ...(currency !== previous.currency && { currency }),
    ...(note !== previous.note && { note }),
  };
}

export function getLatestTemplate(rule: RecurringRule): MovementTemplate {
  return createTemplateResolver(rule)(MAX_DATE);
}

/** Returns `rule` with `change` applied to the postings that are not yet due. */
export function applyPostingChange(
  rule: RecurringRule,
  change: PostingChange,
  { now, today }: { now: string; today: CalendarDate },
): RecurringRule {
  if (Object.keys(change).length === 0) return rule;
  const template = { ...getLatestTemplate(rule), ...change };
  if (change.amountMinor) template.amountMinor = change.amountMinor * (rule.installmentCount ?? 1);
  const previousChanges = mergeTemplateChanges(rule.templateChanges);
  const updatedAt = getNextTimestamp(previousChanges.at(-1)?.updatedAt, Date.parse(now));
  return {
    ...rule,
    templateChanges: [...previousChanges, { template, afterDate: getPostedThroughDate(rule, today), updatedAt }],
  };
}

/** The `endDate` that stops `rule` on `today`. It keeps what is posted and never moves an end later. */
export function getStopDate(rule: RecurringRule, today: CalendarDate): CalendarDate {
  return getEarlierDate(getPostedThroughDate(rule, today), rule.endDate);
}

/** True when `rule` has posted on or after `startDate`, so that a new schedule from that date would post twice. */
export function hasPostedSince(rule: RecurringRule, startDate: CalendarDate, today: CalendarDate): boolean {
  return listRulePostings(rule, getPostedThroughDate(rule, today), addDaysToDate(startDate, -1)).length > 0;
}

/** Derived from the schedule, so that two devices that reschedule `ruleId` alike create one rule. */
export function getRescheduledRuleId(
  ruleId: string,
  { frequency, startDate }: Pick<RecurringRule, 'frequency' | 'startDate'>,
): string {
  return createUuidV5(`${frequency} ${startDate}`, ruleId);
}
