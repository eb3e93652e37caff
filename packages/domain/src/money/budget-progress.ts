import { v5 as createUuidV5 } from 'uuid';
import { countDaysBetween, type CalendarDate } from '../dates/calendar-date';
import { getPeriodRange } from '../dates/periods';
import type { Budget } from './budget';
import { computePeriodTotals, type MonthlySum } from './metrics';

const WARNING_PERCENT = 85;
const MAX_BUDGET_ALERT_COUNT = 2;

export type BudgetScope = Pick<Budget, 'categoryId' | 'currency'>;

export interface BudgetProgress {
  spentMinor: number;
  /** Negative once the limit is exceeded. */
  remainingMinor: number;
  /** Rounded down, so that 100 means the whole limit. */
  usedPercent: number;
  status: 'normal' | 'warning' | 'exceeded';
}

/** A scope has one id, so two offline devices that budget the same scope write one record. */
export function createBudgetId(userId: string, { categoryId, currency }: BudgetScope): string {
  return createUuidV5(`budget:${categoryId ?? 'overall'}:${currency}`, userId);
}

/** Sums the expenses in `monthSums` that count towards a budget of `scope`. Currencies are never converted. */
export function sumBudgetExpenses({ categoryId, currency }: BudgetScope, monthSums: MonthlySum[]): number {
  const scopeSums = monthSums.filter((sum) => categoryId === null || sum.categoryId === categoryId);
  return computePeriodTotals(scopeSums, { currency }).expense;
}

export function computeBudgetProgress(budget: Budget, monthSums: MonthlySum[]): BudgetProgress {
  const spentMinor = sumBudgetExpenses(budget, monthSums);
  const remainingMinor = budget.amountMinor - spentMinor;
  const usedPercent = Number((BigInt(spentMinor) * 100n) / BigInt(budget.amountMinor));
  const status = remainingMinor < 0 ? 'exceeded' : usedPercent >= WARNING_PERCENT ? 'warning' : 'normal';
  return { spentMinor, remainingMinor, usedPercent, status };
}

/** Divides `remainingMinor` among the days from `today` to the end of its month, rounding down to a whole unit. */
export function computeDailyLimit(remainingMinor: number, today: CalendarDate): number {
  const dayCount = countDaysBetween(today, getPeriodRange('month', today).endDate) + 1;
  return Math.max(Math.floor(remainingMinor / (dayCount * 100)) * 100, 0);
}

/** Returns the two most used of the `budgets` that are at 85% or more. */
export function selectBudgetAlerts<Item extends BudgetProgress>(budgets: Item[]): Item[] {
  return budgets
    .filter(({ status }) => status !== 'normal')
    .sort((first, second) => second.usedPercent - first.usedPercent || first.remainingMinor - second.remainingMinor)
    .slice(0, MAX_BUDGET_ALERT_COUNT);
}
