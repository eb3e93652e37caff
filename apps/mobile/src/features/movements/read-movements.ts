import {
  getMonthKey,
  getPeriodRange,
  listMoneySearchTerms,
  MOVEMENT_TYPE_LABELS,
  normalizeSearchText,
  parseAmountOrZero,
  TRANSFER_TYPES,
  type Category,
  type Movement,
} from '@libreta/domain';
import { and, desc, eq, getTableColumns, gte, inArray, lte, or, sql, type SQL } from 'drizzle-orm';
import {
  categories,
  isAnyOf,
  isLive,
  matchesSearch,
  movements,
  movementTotals,
  sumByTypeAndCurrency,
  type MovementSum,
  type Reader,
} from '../../database';
import { NO_CATEGORY_ID, TYPE_GROUPS, type MovementFilter } from './movement-filter';

export type ListedMovement = Movement & { category: Pick<Category, 'name' | 'icon' | 'color'> | null };
export type MovementCursor = Pick<Movement, 'date' | 'createdAt' | 'id'>;

/** The part of `filter` that `movements` and `movementTotals` both have columns for. */
function matchesClassification(
  table: typeof movements | typeof movementTotals,
  { type, currency, categoryId }: MovementFilter,
): SQL | undefined {
  const hasNoCategory = sql`coalesce(${table.categoryId}, '') not in (select id from ${categories} where not deleted)`;
  return and(
    type && inArray(table.type, [...TYPE_GROUPS[type]]),
    // An exchange moves both currencies.
    currency && or(eq(table.currency, currency), inArray(table.type, [...TYPE_GROUPS.exchange])),
    categoryId === NO_CATEGORY_ID ? hasNoCategory : categoryId ? eq(table.categoryId, categoryId) : undefined,
  );
}

/** Each word of `searchText` must be an amount, or be in the note, the category's name or a transfer's label. */
async function buildSearchCondition(
  reader: Reader,
  { searchText = '', language }: MovementFilter,
): Promise<SQL | undefined> {
  const terms = listMoneySearchTerms(searchText);
  if (terms.length === 0) return undefined;
  const liveCategories = await reader.select().from(categories).where(isLive(categories));
  const termConditions = terms.map((term) => {
    const categoryIds = liveCategories
      .filter(({ name }) => normalizeSearchText(name).includes(term))
      .map(({ id }) => id);
    const types = Object.values(TRANSFER_TYPES)
      .flat()
      .filter((type) => language && normalizeSearchText(MOVEMENT_TYPE_LABELS[type][language]).includes(term));
    return or(
      matchesSearch(movements, term),
      eq(movements.amountMinor, parseAmountOrZero(term)),
      eq(movements.counterAmountMinor, parseAmountOrZero(term)),
      categoryIds.length > 0 ? isAnyOf(movements.categoryId, categoryIds) : undefined,
      types.length > 0 ? inArray(movements.type, types) : undefined,
    );
  });
  return and(...termConditions);
}

async function buildFilterCondition(reader: Reader, filter: MovementFilter): Promise<SQL | undefined> {
  return and(
    isLive(movements),
    matchesClassification(movements, filter),
    filter.startDate ? gte(movements.date, filter.startDate) : undefined,
    filter.endDate ? lte(movements.date, filter.endDate) : undefined,
    await buildSearchCondition(reader, filter),
  );
}

/** Returns up to `limit` movements that match `filter`, newest first, starting after `cursor`. */
export async function listMovements(
  reader: Reader,
  filter: MovementFilter,
  limit: number,
  cursor?: MovementCursor | null,
): Promise<ListedMovement[]> {
  const { date, createdAt, id } = movements;
  const isAfterCursor = cursor
    ? sql`(${date}, ${createdAt}, ${id}) < (${cursor.date}, ${cursor.createdAt}, ${cursor.id})`
    : undefined;
  return reader
    .select({
      ...getTableColumns(movements),
      category: { name: categories.name, icon: categories.icon, color: categories.color },
    })
    .from(movements)
    .leftJoin(categories, and(eq(categories.id, movements.categoryId), isLive(categories)))
    .where(and(await buildFilterCondition(reader, filter), isAfterCursor))
    .orderBy(desc(date), desc(createdAt), desc(id))
    .limit(limit);
}

function coversWholeMonths({ startDate, endDate }: MovementFilter): boolean {
  return (
    (!startDate || startDate.endsWith('-01')) && (!endDate || endDate === getPeriodRange('month', endDate).endDate)
  );
}

/** Sums the movements that match `filter` by type and currency, from the monthly totals whenever those can answer. */
export async function sumMovements(reader: Reader, filter: MovementFilter): Promise<MovementSum[]> {
  const { startDate, endDate, searchText } = filter;
  if (searchText?.trim() || !coversWholeMonths(filter)) {
    return sumByTypeAndCurrency(reader, movements, await buildFilterCondition(reader, filter));
  }
  const condition = and(
    matchesClassification(movementTotals, filter),
    startDate ? gte(movementTotals.month, getMonthKey(startDate)) : undefined,
    endDate ? lte(movementTotals.month, getMonthKey(endDate)) : undefined,
  );
  return sumByTypeAndCurrency(reader, movementTotals, condition);
}
