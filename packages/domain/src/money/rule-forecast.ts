import { addDaysToDate, getMonthKey, type CalendarDate } from '../dates/calendar-date';
import { groupByKey } from '../collections';
import { MAX_DATE } from '../limits';
import { sumByCurrency, type CurrencyAmount } from './currency';
import type { RecurringRule } from './recurring-rule';
import { getPostedThroughDate, listRulePostings, type RulePosting } from './rule-postings';

export const UPCOMING_DAY_COUNT = 30;

export interface InstallmentProgress {
  postedCount: number;
  postedAmounts: CurrencyAmount[];
  remainingAmounts: CurrencyAmount[];
}

export interface InstallmentMonth {
  /** `YYYY-MM`. */
  month: string;
  installmentCount: number;
  amounts: CurrencyAmount[];
}

/** Returns what `rule` will post in the `UPCOMING_DAY_COUNT` days after `today`. */
export function listUpcomingPostings(rule: RecurringRule, today: CalendarDate): RulePosting[] {
  return listRulePostings(rule, addDaysToDate(today, UPCOMING_DAY_COUNT), getPostedThroughDate(rule, today));
}

function listRemainingInstallments(plan: RecurringRule, today: CalendarDate): RulePosting[] {
  return listRulePostings(plan, MAX_DATE, getPostedThroughDate(plan, today));
}

export function computeInstallmentProgress(plan: RecurringRule, today: CalendarDate): InstallmentProgress {
  const postings = listRulePostings(plan, getPostedThroughDate(plan, today));
  return {
    postedCount: postings.length,
    postedAmounts: sumByCurrency(postings),
    remainingAmounts: sumByCurrency(listRemainingInstallments(plan, today)),
  };
}

/** Sums the installments of `plans` that are not yet due by month, earliest first. */
export function listInstallmentMonths(plans: readonly RecurringRule[], today: CalendarDate): InstallmentMonth[] {
  const installments = plans.flatMap((plan) => listRemainingInstallments(plan, today));
  return [...groupByKey(installments, ({ date }) => getMonthKey(date))]
    .map(([month, postings]) => ({ month, installmentCount: postings.length, amounts: sumByCurrency(postings) }))
    .sort((first, second) => first.month.localeCompare(second.month));
}
