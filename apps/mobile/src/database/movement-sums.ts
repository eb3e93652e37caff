import { getMonthKey, type DateRange, type MonthlySum, type MovementAmount } from '@libreta/domain';
import { and, between, eq, getTableColumns, gt, sql, type SQL } from 'drizzle-orm';
import { isLive } from './conditions';
import type { Reader } from './local-database';
import { categories, movements, movementTotals } from './schema';

export interface MovementSum extends MovementAmount {
  movementCount: number;
}

/** A row of `movementTotals` remains, at zero, after its last movement is deleted. */
const hasMovements = gt(movementTotals.movementCount, 0);

/** Sums by type and currency the live movements, or the monthly totals, that match `condition`. */
export function sumByTypeAndCurrency(
  reader: Reader,
  table: typeof movements | typeof movementTotals,
  condition?: SQL,
): Promise<MovementSum[]> {
  return reader
    .select({
      type: table.type,
      currency: table.currency,
      amountMinor: sql<number>`sum(${table.amountMinor})`,
      counterAmountMinor: sql<number | null>`sum(${table.counterAmountMinor})`,
      movementCount: table === movements ? sql<number>`count(*)` : sql<number>`sum(${movementTotals.movementCount})`,
    })
    .from(table)
    .where(and(table === movements ? isLive(movements) : hasMovements, condition))
    .groupBy(table.type, table.currency);
}

/** Returns the stored sums of the months of a range. The `categoryId` of a deleted or unknown category is null. */
export function listMonthlySums(reader: Reader, { startDate, endDate }: DateRange): Promise<MonthlySum[]> {
  return reader
    .select({ ...getTableColumns(movementTotals), categoryId: categories.id })
    .from(movementTotals)
    .leftJoin(categories, and(eq(categories.id, movementTotals.categoryId), isLive(categories)))
    .where(and(between(movementTotals.month, getMonthKey(startDate), getMonthKey(endDate)), hasMovements));
}
