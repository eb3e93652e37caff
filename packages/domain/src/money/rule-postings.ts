import { v5 as createUuidV5 } from 'uuid';
import { addMonthsToDate, getLaterDate, type CalendarDate } from '../dates/calendar-date';
import { listOccurrenceDates } from '../dates/recurrence';
import { MAX_RECURRING_RULE_COUNT, MAX_RULE_AGE_YEARS } from '../limits';
import { EPOCH_TIMESTAMP } from '../sync/entity-definition';
import { movementDefinition, type Movement } from './movement';
import type { MovementTemplate, RecurringRule, TemplateChange } from './recurring-rule';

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

export function produceRuleMovements(rule: RecurringRule, today: CalendarDate): Movement[] {
  const resolveTemplate = createTemplateResolver(rule);
  return listOccurrenceDates(rule, getPostedThroughDate(rule, today)).map((date) => ({
    ...movementDefinition.defaults,
    ...resolveTemplate(date),
    id: createUuidV5(date, rule.id),
    updatedAt: EPOCH_TIMESTAMP,
    deleted: false,
    date,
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
