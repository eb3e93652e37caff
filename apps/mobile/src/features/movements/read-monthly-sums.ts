import { getMonthKey, type DateRange, type MonthlySum } from '@libreta/domain';
import { and, between, eq, getTableColumns, gt } from 'drizzle-orm';
import { categories, isLive, movementTotals, type Reader } from '../../database';

/** Returns the stored sums of the months of `range`. The `categoryId` of a deleted or unknown category is null. */
export function listMonthlySums(reader: Reader, { startDate, endDate }: DateRange): Promise<MonthlySum[]> {
  const { month, movementCount, categoryId } = movementTotals;
  return reader
    .select({ ...getTableColumns(movementTotals), categoryId: categories.id })
    .from(movementTotals)
    .leftJoin(categories, and(eq(categories.id, categoryId), isLive(categories)))
    .where(and(between(month, getMonthKey(startDate), getMonthKey(endDate)), gt(movementCount, 0)));
}
