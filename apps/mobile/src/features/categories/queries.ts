import type { Category } from '@libreta/domain';
import { gte, sql } from 'drizzle-orm';
import { categories, isLive, movements, movementTotals, type Reader } from '../../database';
import { defineQuery } from '../../state';

/** Returns the live categories in the order in which this device first stored them. */
export function listCategories(reader: Reader): Promise<Category[]> {
  return reader
    .select()
    .from(categories)
    .where(isLive(categories))
    .orderBy(sql`rowid`);
}

export const useCategories = defineQuery('categories', [categories], ({ database }) => listCategories(database.reader));

/** A deleted or unknown `categoryId` reads as no category. */
export function useCategory(categoryId: string | null | undefined): Category | undefined {
  return useCategories().data?.find(({ id }) => id === categoryId);
}

/** The number of movements of each category from the month `startMonth` on. */
export const useCategoryUsage = defineQuery('categoryUsage', [movements], async ({ database }, startMonth: string) => {
  const rows = await database.reader
    .select({ categoryId: movementTotals.categoryId, movementCount: sql<number>`sum(${movementTotals.movementCount})` })
    .from(movementTotals)
    .where(gte(movementTotals.month, startMonth))
    .groupBy(movementTotals.categoryId);
  return Object.fromEntries(rows.map((row) => [row.categoryId, row.movementCount]));
});
