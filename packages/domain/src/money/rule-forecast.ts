import { addDaysToDate, countDaysBetween, getMonthKey, type CalendarDate } from '../dates/calendar-date';
import { groupByKey } from '../collections';
import { MAX_DATE } from '../limits';
import { CURRENCIES, type Currency } from './currency';
import type { RecurringRule } from './recurring-rule';
import { getPostedThroughDate, listRulePostings, type RulePosting } from './rule-postings';

export const UPCOMING_DAY_COUNT = 30;
const DUE_SOON_DAY_COUNT = 3;

export interface CurrencyAmount {
  currency: Currency;
  amountMinor: number;
}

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

/** Returns one total for each currency that `amounts` contains. */
export function sumByCurrency(amounts: readonly CurrencyAmount[]): CurrencyAmount[] {
  return CURRENCIES.map((currency) => ({
    currency,
    amountMinor: amounts.reduce((total, amount) => total + (amount.currency === currency ? amount.amountMinor : 0), 0),
  })).filter(({ amountMinor }) => amountMinor > 0);
}

export function getDueStatus(dueDate: CalendarDate, today: CalendarDate): 'overdue' | 'soon' | 'later' {
  if (dueDate < today) return 'overdue';
  return countDaysBetween(today, dueDate) <= DUE_SOON_DAY_COUNT ? 'soon' : 'later';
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
