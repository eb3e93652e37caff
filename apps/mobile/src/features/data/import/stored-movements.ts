import { addDaysToDate, groupByKey } from '@libreta/domain';
import {
  MAX_PAYMENT_DELAY_DAY_COUNT,
  type createCategorySuggester,
  type StatementCandidate,
  type StatementRow,
  type StoredMovement,
} from '@libreta/domain/import';
import { and, between, desc, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import { categories, isAnyOf, isLive, movements, type Reader } from '../../../database';
import { processInChunks, yieldToEventLoop } from '../event-loop';

const PAGE_SIZE = 5_000;
const HISTORY_MOVEMENT_COUNT = 5_000;
const COMPARED_FIELDS = [
  'id',
  'date',
  'createdAt',
  'type',
  'amountMinor',
  'currency',
  'note',
  'counterAmountMinor',
  'installmentLabel',
  'importId',
  'groupId',
  'debtId',
] as const;

type ComparableMovement = StoredMovement & { createdAt: string };

export async function findLiveMovementIds(reader: Reader, candidateIds: readonly string[]): Promise<Set<string>> {
  const liveIds = new Set<string>();
  const addLiveIds = async (ids: string[]): Promise<void> => {
    const isLiveCandidate = and(isAnyOf(movements.id, ids), isLive(movements));
    for (const { id } of await reader.select({ id: movements.id }).from(movements).where(isLiveCandidate))
      liveIds.add(id);
  };
  await processInChunks(candidateIds, addLiveIds, { chunkSize: PAGE_SIZE });
  return liveIds;
}

/** Each row is one JSON value, because on web reading a result costs several calls into WebAssembly per column. */
function readComparablePage(reader: Reader, condition: SQL | undefined): Promise<ComparableMovement[]> {
  const pairs = COMPARED_FIELDS.map((field) => sql`${field}, ${movements[field]}`);
  return reader
    .select({ json: sql<string>`json_object(${sql.join(pairs, sql`, `)})` })
    .from(movements)
    .where(and(isLive(movements), condition))
    .orderBy(movements.date, movements.createdAt, movements.id)
    .limit(PAGE_SIZE)
    .then((rows) => rows.map(({ json }) => JSON.parse(json) as ComparableMovement));
}

/** Returns, by id, the live movements within a card payment's delay of `rows`, and those that `rows` were exported from. */
export async function readComparableMovements(
  reader: Reader,
  rows: StatementRow[],
): Promise<Map<string, ComparableMovement>> {
  const dates = [...new Set(rows.map(({ date }) => date))].sort();
  if (!dates[0]) return new Map();
  const startDate = addDaysToDate(dates[0], -MAX_PAYMENT_DELAY_DAY_COUNT);
  const endDate = addDaysToDate(dates.at(-1) ?? dates[0], MAX_PAYMENT_DELAY_DAY_COUNT);
  const { id, date, createdAt } = movements;
  const movementsById = new Map<string, ComparableMovement>();
  const addPage = async (condition: SQL | undefined): Promise<ComparableMovement[]> => {
    const page = await readComparablePage(reader, condition);
    for (const movement of page) movementsById.set(movement.id, movement);
    return page;
  };

  let cursor: Record<'date' | 'createdAt' | 'id', string> | undefined = { date: startDate, createdAt: '', id: '' };
  while (cursor) {
    const isAfterCursor: SQL = sql`(${date}, ${createdAt}, ${id}) > (${cursor.date}, ${cursor.createdAt}, ${cursor.id})`;
    cursor = (await addPage(and(between(date, cursor.date, endDate), isAfterCursor)))[PAGE_SIZE - 1];
    await yieldToEventLoop();
  }
  const redatedIds = rows
    .map(({ sourceId }) => sourceId)
    .filter((sourceId) => sourceId && !movementsById.has(sourceId));
  await processInChunks(redatedIds, (ids) => addPage(isAnyOf(id, ids)), { chunkSize: PAGE_SIZE });
  return movementsById;
}

export async function listImportAmounts(reader: Reader): Promise<StatementCandidate[]> {
  const { date, type, currency, installmentLabel } = movements;
  const sums = await reader
    .select({
      importId: sql<string>`${movements.importId}`,
      date,
      type,
      currency,
      installmentLabel,
      amountMinor: sql<number>`sum(${movements.amountMinor})`,
    })
    .from(movements)
    .where(and(isNotNull(movements.importId), isLive(movements)))
    .groupBy(movements.importId, date, type, currency, installmentLabel);
  return [...groupByKey(sums, ({ importId }) => importId)].map(([importId, amounts]) => ({ importId, amounts }));
}

export function listCategorizedMovements(reader: Reader): Promise<Parameters<typeof createCategorySuggester>[0]> {
  return reader
    .select({ type: movements.type, note: movements.note, categoryId: categories.id })
    .from(movements)
    .innerJoin(categories, and(eq(categories.id, movements.categoryId), isLive(categories)))
    .where(isLive(movements))
    .orderBy(desc(movements.date))
    .limit(HISTORY_MOVEMENT_COUNT);
}
