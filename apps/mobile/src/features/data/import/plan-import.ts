import type { MovementAmount } from '@libreta/domain';
import {
  createCategoryAssigner,
  createCategorySuggester,
  getRepeatedRowId,
  matchRows,
  readStatement,
  visitIncrementally,
  type NamedCategory,
  type Statement,
  type StatementOptions,
  type StatementRow,
  type Table,
} from '@libreta/domain/import';
import { categories, isLive, selectRecords, type Reader } from '../../../database';
import { runInTimeSlices, type ProgressListener } from '../event-loop';
import { findLiveMovementIds, listCategorizedMovements, readComparableMovements } from './stored-movements';

export interface ImportOptions extends StatementOptions {
  importId: string;
  /** Imports rows that equal a stored movement too, as when two accounts had the same charge on one day. */
  includesDuplicates?: boolean;
  /** True when the user records a credit card's purchases, which its payment would count again. */
  omitsCardPayments?: boolean;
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
  /** The card payments that are imported, or would be without `omitsCardPayments`. */
  cardPaymentCount: number;
}

/** Computes what importing `table` would add. It writes nothing. */
export async function planImport(
  reader: Reader,
  table: Table,
  options: ImportOptions,
  { signal, onProgress }: { signal?: AbortSignal; onProgress?: ProgressListener } = {},
): Promise<ImportPlan> {
  const { importId, includesDuplicates, omitsCardPayments } = options;
  const { rows, errors, ...statement } = await runInTimeSlices(readStatement(table, options), signal);
  onProgress?.(0.35);
  const comparableMovements = await readComparableMovements(reader, rows);
  onProgress?.(0.5);
  const matches = await runInTimeSlices(matchRows(rows, [...comparableMovements.values()]), signal);
  onProgress?.(0.8);
  const redatedIds = await findLiveMovementIds(
    reader,
    matches.flatMap(({ id, alternativeIds }) => [id, ...alternativeIds]).filter((id) => !comparableMovements.has(id)),
  );
  const isStored = (id: string): boolean => comparableMovements.has(id) || redatedIds.has(id);
  onProgress?.(0.9);

  const suggestCategory = await runInTimeSlices(
    createCategorySuggester(await listCategorizedMovements(reader)),
    signal,
  );
  const liveCategories = await selectRecords(reader, 'categories', isLive(categories));
  const { assignCategory, newCategories } = createCategoryAssigner(liveCategories, suggestCategory, importId);
  const newMovements: PlannedMovement[] = [];
  const totals = new Map<string, MovementAmount>();
  let duplicateCount = 0;
  let cardPaymentCount = 0;
  const planningTask = visitIncrementally(matches, ({ row, id, alternativeIds }) => {
    const isDuplicate = isStored(id) || alternativeIds.some(isStored);
    if (isDuplicate) duplicateCount++;
    if (isDuplicate && !includesDuplicates) return;
    if (row.isCardPayment) cardPaymentCount++;
    if (row.isCardPayment && omitsCardPayments) {
      errors.push({ rowNumber: row.rowNumber, code: 'card_payment' });
      return;
    }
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
    errors: errors.sort((first, second) => first.rowNumber - second.rowNumber),
    importId,
    newMovements,
    newCategories,
    totals: [...totals.values()],
    duplicateCount,
    cardPaymentCount,
  };
}
