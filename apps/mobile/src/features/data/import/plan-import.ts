import type { MovementAmount } from '@libreta/domain';
import {
  createCategoryAssigner,
  createCategorySuggester,
  getRepeatedRowId,
  matchRows,
  readStatement,
  visitIncrementally,
  type MovementContent,
  type NamedCategory,
  type Statement,
  type StatementOptions,
  type StatementRow,
  type Table,
} from '@libreta/domain/import';
import { and, between, desc, eq, sql } from 'drizzle-orm';
import { categories, isAnyOf, isLive, movements, selectRecords, type Reader } from '../../../database';
import { processInChunks, runInTimeSlices, yieldToEventLoop, type ProgressListener } from '../event-loop';

const PAGE_SIZE = 2_000;
const HISTORY_MOVEMENT_COUNT = 5_000;

export interface ImportOptions extends StatementOptions {
  importId: string;
  /** Imports rows that equal a stored movement too, as when two accounts had the same charge on one day. */
  includesDuplicates?: boolean;
}

export interface PlannedMovement extends StatementRow {
  id: string;
  categoryId: string | null;
}

export interface ImportPlan extends Omit<Statement, 'rows'> {
  importId: string;
  newMovements: PlannedMovement[];
  newCategories: NamedCategory[];
  /** Sums of `newMovements` by type and currency. */
  totals: MovementAmount[];
  duplicateCount: number;
}

export async function findLiveMovementIds(reader: Reader, candidates: readonly { id: string }[]): Promise<string[]> {
  const hasCandidateId = isAnyOf(
    movements.id,
    candidates.map(({ id }) => id),
  );
  const rows = await reader
    .select({ id: movements.id })
    .from(movements)
    .where(and(hasCandidateId, isLive(movements)));
  return rows.map(({ id }) => id);
}

/** Reads, in pages, the live movements within the dates of `rows` and those that `rows` were exported from. */
async function listComparableMovements(
  reader: Reader,
  rows: StatementRow[],
): Promise<(MovementContent & { id: string })[]> {
  const dates = [...new Set(rows.map(({ date }) => date))].sort();
  const { id, date, createdAt, type, amountMinor, currency, note, counterAmountMinor, installmentLabel } = movements;
  const columns = { id, date, createdAt, type, amountMinor, currency, note, counterAmountMinor, installmentLabel };
  const movementsById = new Map<string, MovementContent & { id: string }>();
  let cursor: Record<'date' | 'createdAt' | 'id', string> | undefined = { date: dates[0] ?? '', createdAt: '', id: '' };
  while (cursor) {
    const isAfterCursor = sql`(${date}, ${createdAt}, ${id}) > (${cursor.date}, ${cursor.createdAt}, ${cursor.id})`;
    const page: (MovementContent & { id: string; createdAt: string })[] = await reader
      .select(columns)
      .from(movements)
      .where(and(isLive(movements), between(date, cursor.date, dates.at(-1) ?? ''), isAfterCursor))
      .orderBy(date, createdAt, id)
      .limit(PAGE_SIZE);
    for (const movement of page) movementsById.set(movement.id, movement);
    cursor = page[PAGE_SIZE - 1];
    await yieldToEventLoop();
  }

  const redatedIds = rows
    .map(({ sourceId }) => sourceId)
    .filter((sourceId) => sourceId && !movementsById.has(sourceId));
  await processInChunks(redatedIds, async (ids) => {
    const page = await reader
      .select(columns)
      .from(movements)
      .where(and(isAnyOf(id, ids), isLive(movements)));
    for (const movement of page) movementsById.set(movement.id, movement);
  });
  return [...movementsById.values()];
}

function listCategorizedMovements(reader: Reader): Promise<Parameters<typeof createCategorySuggester>[0]> {
  return reader
    .select({ type: movements.type, note: movements.note, categoryId: categories.id })
    .from(movements)
    .innerJoin(categories, and(eq(categories.id, movements.categoryId), isLive(categories)))
    .where(isLive(movements))
    .orderBy(desc(movements.date))
    .limit(HISTORY_MOVEMENT_COUNT);
}

/** Computes what importing `table` would add. It writes nothing. */
export async function planImport(
  reader: Reader,
  table: Table,
  options: ImportOptions,
  { signal, onProgress }: { signal?: AbortSignal; onProgress?: ProgressListener } = {},
): Promise<ImportPlan> {
  const { importId, includesDuplicates } = options;
  const { rows, ...statement } = await runInTimeSlices(readStatement(table, options), signal);
  onProgress?.(0.35);
  const matches = await runInTimeSlices(matchRows(rows, await listComparableMovements(reader, rows)), signal);
  onProgress?.(0.7);
  const liveIds = new Set<string>();
  await processInChunks(
    matches,
    async (chunk) => (await findLiveMovementIds(reader, chunk)).forEach((id) => liveIds.add(id)),
    (progress) => onProgress?.(0.7 + 0.2 * progress),
    PAGE_SIZE,
  );

  const suggestCategory = await runInTimeSlices(
    createCategorySuggester(await listCategorizedMovements(reader)),
    signal,
  );
  const liveCategories = await selectRecords(reader, 'categories', isLive(categories));
  const { assignCategory, newCategories } = createCategoryAssigner(liveCategories, suggestCategory, importId);
  const newMovements: PlannedMovement[] = [];
  const totals = new Map<string, MovementAmount>();
  const planningTask = visitIncrementally(matches, ({ row, id }) => {
    const isDuplicate = liveIds.has(id);
    if (isDuplicate && !includesDuplicates) return;
    newMovements.push({
      ...row,
      id: isDuplicate ? getRepeatedRowId(row, importId) : id,
      categoryId: assignCategory(row),
    });
    const { type, currency } = row;
    const amountMinor = (totals.get(type + currency)?.amountMinor ?? 0) + row.amountMinor;
    totals.set(type + currency, { type, currency, amountMinor });
  });
  await runInTimeSlices(planningTask, signal);
  return {
    ...statement,
    importId,
    newMovements,
    newCategories,
    totals: [...totals.values()],
    duplicateCount: liveIds.size,
  };
}
