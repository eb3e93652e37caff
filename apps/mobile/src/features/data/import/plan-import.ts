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
import { planCardPayments, type CardPaymentOptions, type CardPaymentPlan } from './plan-card-payments';
import { findLiveMovementIds, listCategorizedMovements, readComparableMovements } from './stored-movements';

export interface ImportOptions extends StatementOptions, CardPaymentOptions {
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
  cardPayments: CardPaymentPlan;
}

/** Computes what importing `table` would add. It writes nothing. */
export async function planImport(
  reader: Reader,
  table: Table,
  options: ImportOptions,
  { signal, onProgress }: { signal?: AbortSignal; onProgress?: ProgressListener } = {},
): Promise<ImportPlan> {
  const { importId, includesDuplicates } = options;
  const { rows, errors, ...statement } = await runInTimeSlices(readStatement(table, options), signal);
  onProgress?.(0.35);
  const comparableMovements = await readComparableMovements(reader, rows);
  const storedMovements = [...comparableMovements.values()];
  onProgress?.(0.5);
  const matches = await runInTimeSlices(matchRows(rows, storedMovements), signal);
  onProgress?.(0.8);
  const redatedIds = await findLiveMovementIds(
    reader,
    matches.flatMap(({ id, alternativeIds }) => [id, ...alternativeIds]).filter((id) => !comparableMovements.has(id)),
  );
  const isStored = (id: string): boolean => comparableMovements.has(id) || redatedIds.has(id);
  const newRows: PlannedMovement[] = [];
  let duplicateCount = 0;
  const selectionTask = visitIncrementally(matches, ({ row, id, alternativeIds }) => {
    const isDuplicate = isStored(id) || alternativeIds.some(isStored);
    if (isDuplicate) duplicateCount++;
    if (isDuplicate && !includesDuplicates) return;
    newRows.push({ ...row, id: isDuplicate ? getRepeatedRowId(row, importId) : id, categoryId: null });
  });
  await runInTimeSlices(selectionTask, signal);
  const cardPayments = await planCardPayments(
    reader,
    { ...statement, rows, newRows, storedMovements },
    options,
    signal,
  );
  onProgress?.(0.9);

  const suggestCategory = await runInTimeSlices(
    createCategorySuggester(await listCategorizedMovements(reader)),
    signal,
  );
  const liveCategories = await selectRecords(reader, 'categories', isLive(categories));
  const { assignCategory, newCategories } = createCategoryAssigner(liveCategories, suggestCategory, importId);
  const newMovements: PlannedMovement[] = [];
  const totals = new Map<string, MovementAmount>();
  const planningTask = visitIncrementally(newRows, (row) => {
    if (cardPayments.omittedRowIds.has(row.id)) {
      errors.push({ rowNumber: row.rowNumber, code: 'card_payment' });
      return;
    }
    row.categoryId = assignCategory(row);
    newMovements.push(row);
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
    cardPayments,
  };
}
