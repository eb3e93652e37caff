import {
  computeBudgetProgress,
  getPeriodRange,
  type Budget,
  type BudgetProgress,
  type CalendarDate,
  type Category,
} from '@libreta/domain';
import { and, eq, getTableColumns, isNull, or } from 'drizzle-orm';
import { budgets, categories, isLive, listMonthlySums, type Reader } from '../../database';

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
