import { v5 as createUuidV5 } from 'uuid';
import { addMonthsToDate, getEarlierDate, getLaterDate, type CalendarDate } from '../dates/calendar-date';
import { countOccurrences, getNextOccurrenceDate, getOccurrenceDate, type Schedule } from '../dates/recurrence';
import { splitAmountEqually } from '../groups/splits';
import { MAX_RECURRING_RULE_COUNT, MAX_RULE_AGE_YEARS } from '../limits';
import { EPOCH_TIMESTAMP, type SyncRecord } from '../sync/entity-definition';
import { movementDefinition, type Movement } from './movement';
import type { MovementTemplate, RecurringRule, TemplateChange } from './recurring-rule';

/** The fields that decide what a rule posts. */
export type RuleTerms = Omit<RecurringRule, keyof SyncRecord | 'lastPostedDate'>;

/** One occurrence of a rule. */
export interface RulePosting extends MovementTemplate {
  date: CalendarDate;
  installmentLabel: string | null;
}

/** Orders changes by `updatedAt` first; the remaining fields break ties identically on every replica. */
function getChangeKey({ updatedAt, afterDate, template }: TemplateChange): string {
  return `${updatedAt} ${afterDate} ${JSON.stringify(template, Object.keys(template).sort())}`;
}

/** Returns the union of the lists, oldest change first. */
export function mergeTemplateChanges(...changeLists: TemplateChange[][]): TemplateChange[] {
  const changesByKey = new Map(changeLists.flat().map((change) => [getChangeKey(change), change]));
  return [...changesByKey].sort(([key], [otherKey]) => (key < otherKey ? -1 : 1)).map(([, change]) => change);
}

/** Returns a function that gives the template in force on a date: the newest change with an earlier `afterDate`. */
export function createTemplateResolver(
  rule: Pick<RecurringRule, 'template' | 'templateChanges'>,
): (date: CalendarDate) => MovementTemplate {
  const newestFirstChanges = mergeTemplateChanges(rule.templateChanges).reverse();
  return (date) => newestFirstChanges.find((change) => change.afterDate < date)?.template ?? rule.template;
}

/** The last date that counts as posted. `lastPostedDate` keeps a device whose clock is behind from unposting. */
export function getPostedThroughDate(rule: RecurringRule, today: CalendarDate): CalendarDate {
  return getLaterDate(today, rule.lastPostedDate);
}

/** The schedule of an installment plan ends with its last installment, or earlier at its `endDate`. */
export function getRuleSchedule(rule: Omit<RuleTerms, 'template' | 'templateChanges'>): Schedule {
  if (!rule.installmentCount) return rule;
  return { ...rule, endDate: getEarlierDate(getOccurrenceDate(rule, rule.installmentCount - 1), rule.endDate) };
}

/** Returns the postings of `rule` up to `lastDate`, inclusive; with `afterDate`, only those strictly after it. */
export function listRulePostings(
  rule: RuleTerms,
  lastDate: CalendarDate,
  afterDate?: CalendarDate | null,
): RulePosting[] {
  const { installmentCount } = rule;
  const schedule = getRuleSchedule(rule);
  const resolveTemplate = createTemplateResolver(rule);
  const sharesByTotal: Record<number, number[]> = {};
  const startIndex = afterDate ? countOccurrences(schedule, afterDate) : 0;
  return Array.from({ length: countOccurrences(schedule, lastDate) - startIndex }, (_, offset) => {
    const index = startIndex + offset;
    const date = getOccurrenceDate(schedule, index);
    const template = resolveTemplate(date);
    if (!installmentCount) return { ...template, date, installmentLabel: null };
    const shares = (sharesByTotal[template.amountMinor] ??= splitAmountEqually(template.amountMinor, installmentCount));
    const amountMinor = shares[index] as number;
    return { ...template, amountMinor, date, installmentLabel: `${index + 1}/${installmentCount}` };
  });
}

/** Returns the first posting that is not yet due, or null when `rule` has ended. */
export function findNextPosting(rule: RecurringRule, today: CalendarDate): RulePosting | null {
  const postedThroughDate = getPostedThroughDate(rule, today);
  const nextDate = getNextOccurrenceDate(getRuleSchedule(rule), postedThroughDate);
  return nextDate === null ? null : (listRulePostings(rule, nextDate, postedThroughDate)[0] ?? null);
}

/** Returns the movements that `rule` owes on `today`; with `afterDate`, only those strictly after it. */
export function produceRuleMovements(
  rule: RecurringRule,
  today: CalendarDate,
  afterDate?: CalendarDate | null,
): Movement[] {
  return listRulePostings(rule, getPostedThroughDate(rule, today), afterDate).map((posting) => ({
    ...movementDefinition.defaults,
    ...posting,
    id: createUuidV5(posting.date, rule.id),
    updatedAt: EPOCH_TIMESTAMP,
    deleted: false,
    recurringRuleId: rule.id,
  }));
}

/** Returns the code of the limit that a new rule would cross, given the user's `existingRuleCount`. */
export function findRuleLimitCode(
  startDate: CalendarDate,
  existingRuleCount: number,
  today: CalendarDate,
): 'too_many_rules' | 'rule_too_old' | null {
  if (existingRuleCount >= MAX_RECURRING_RULE_COUNT) return 'too_many_rules';
  return startDate < addMonthsToDate(today, -12 * MAX_RULE_AGE_YEARS) ? 'rule_too_old' : null;
}
