import { getPeriodRange, sumBudgetExpenses, type BudgetScope, type CalendarDate, type Currency } from '@libreta/domain';
import { budgets, categories, listMonthlySums, movements } from '../../database';
import { defineQuery, defineRecordQuery, defineUnsharedQuery } from '../../state';
import { listBudgets, suggestBudgetScope } from './read-budgets';

export const useStoredBudget = defineRecordQuery('budgets');

export const useBudgets = defineQuery('budgets', [budgets, movements, categories], ({ database }, date: CalendarDate) =>
  listBudgets(database.reader, date),
);

export const useSuggestedScope = defineUnsharedQuery(
  'suggestedBudgetScope',
  [budgets, categories],
  ({ database }, currency: Currency) => suggestBudgetScope(database.reader, currency),
);

/** The expenses of a scope in the month of `today` and in the previous one. */
export const useRecentExpenses = defineQuery(
  'recentBudgetExpenses',
  [movements, categories],
  async ({ database }, { today, ...scope }: BudgetScope & { today: CalendarDate }) => {
    const sumMonth = async (monthOffset: number): Promise<number> =>
      sumBudgetExpenses(scope, await listMonthlySums(database.reader, getPeriodRange('month', today, monthOffset)));
    return { currentMinor: await sumMonth(0), previousMinor: await sumMonth(-1) };
  },
);
