import {
  computeBudgetProgress,
  getPeriodRange,
  type Budget,
  type BudgetProgress,
  type BudgetScope,
  type CalendarDate,
  type Category,
  type Currency,
} from '@libreta/domain';
import { and, eq, getTableColumns, isNull, or, sql } from 'drizzle-orm';
import { budgets, categories, isLive, listMonthlySums, selectRecords, type Reader } from '../../database';

export interface ListedBudget extends Budget, BudgetProgress {
  /** Null for an overall budget. */
  category: Pick<Category, 'name' | 'icon' | 'color'> | null;
}

/** Returns the budgets with their progress in the month of `date`, most used first. A deleted category's is left out. */
export async function listBudgets(reader: Reader, date: CalendarDate): Promise<ListedBudget[]> {
  const rows = await reader
    .select({
      ...getTableColumns(budgets),
      category: { name: categories.name, icon: categories.icon, color: categories.color },
    })
    .from(budgets)
    .leftJoin(categories, eq(categories.id, budgets.categoryId))
    .where(and(isLive(budgets), or(isNull(budgets.categoryId), isLive(categories))))
    .orderBy(categories.name, budgets.currency);
  if (rows.length === 0) return [];
  const monthSums = await listMonthlySums(reader, getPeriodRange('month', date));
  return rows
    .map((budget) => ({ ...budget, ...computeBudgetProgress(budget, monthSums) }))
    .sort((first, second) => second.usedPercent - first.usedPercent);
}

/** Returns the first scope in `currency` without a budget: all expenses, then each expense category. */
export async function suggestBudgetScope(reader: Reader, currency: Currency): Promise<BudgetScope> {
  const [currencyBudgets, expenseCategories] = await Promise.all([
    selectRecords(reader, 'budgets', and(isLive(budgets), eq(budgets.currency, currency))),
    reader
      .select({ id: categories.id })
      .from(categories)
      .where(and(isLive(categories), eq(categories.kind, 'expense')))
      .orderBy(sql`rowid`),
  ]);
  const usedIds = new Set(currencyBudgets.map(({ categoryId }) => categoryId));
  const categoryId = usedIds.has(null) ? expenseCategories.find(({ id }) => !usedIds.has(id))?.id : null;
  return { currency, categoryId: categoryId ?? null };
}
