import { RECORD_COLORS } from '@libreta/domain';
import { getImportedCategoryId } from '@libreta/domain/import';
import { and, eq, gt } from 'drizzle-orm';
import {
  budgets,
  categories,
  findLiveRecord,
  isLive,
  movements,
  movementTotals,
  selectRecords,
  type Reader,
} from '../../../database';
import { writeRecords, type RecordWriter, type Replica } from '../../../sync';
import { processInChunks, type ProgressListener } from '../event-loop';
import type { ImportPlan, PlannedMovement } from './plan-import';
import { replacePayment, undoReplacements } from './replaced-payments';
import { findLiveMovementIds } from './stored-movements';

const CATEGORY_COLORS = Object.values(RECORD_COLORS);
const PAYMENT_FIELDS = ['date', 'type', 'currency', 'amountMinor', 'note'] as const;

/** A payment that another tab or device has added, changed or deleted since the plan was made stays as it is. */
async function replaceCardPayments(writer: RecordWriter, { importId, cardPayments }: ImportPlan): Promise<void> {
  for (const { statement, isOmitted, ...payment } of cardPayments.payments) {
    if (!statement || !isOmitted) continue;
    const storedPayment = await findLiveRecord(writer.transaction, 'movements', payment.id);
    if (cardPayments.origin === 'file') {
      if (!storedPayment)
        await replacePayment(writer, { ...payment, importId, createdAt: writer.now }, statement.importId);
    } else if (storedPayment && PAYMENT_FIELDS.every((field) => storedPayment[field] === payment[field])) {
      await replacePayment(writer, storedPayment, statement.importId);
    }
  }
}

/** Writes `plan` in one transaction and returns the number of movements added. */
export function commitImport(replica: Replica, plan: ImportPlan, onProgress?: ProgressListener): Promise<number> {
  const { importId, newMovements, newCategories } = plan;
  const lastRowNumber = newMovements.at(-1)?.rowNumber ?? 0;
  const isNewestFirst = (newMovements[0]?.date ?? '') > (newMovements.at(-1)?.date ?? '');

  return writeRecords(replica, async (writer) => {
    const nowMs = Date.parse(writer.now);
    // Another tab or device may have imported the same rows since the plan was made.
    const liveIds = await findLiveMovementIds(
      writer.transaction,
      newMovements.map(({ id }) => id),
    );
    const addedMovements = newMovements.filter(({ id }) => !liveIds.has(id));
    if (addedMovements.length === 0) return 0;
    const saveChunk = (chunk: PlannedMovement[]): Promise<unknown> => {
      const inputs = chunk.map((movement) => {
        // A millisecond per row keeps the file's order within a day.
        const ageMs = isNewestFirst ? movement.rowNumber : lastRowNumber - movement.rowNumber;
        return { ...movement, importId, createdAt: new Date(nowMs - ageMs).toISOString() };
      });
      return writer.saveRecords('movements', inputs);
    };
    await processInChunks(addedMovements, saveChunk, { onProgress });

    const categoryInputs = newCategories.map((category, index) => ({
      ...category,
      color: (CATEGORY_COLORS[index % CATEGORY_COLORS.length] ?? RECORD_COLORS.gray).light,
    }));
    await writer.saveRecords('categories', categoryInputs);
    await replaceCardPayments(writer, plan);
    return addedMovements.length;
  });
}

async function listUsedCategoryIds(reader: Reader): Promise<Set<string | null>> {
  const { categoryId, movementCount } = movementTotals;
  const rules = await selectRecords(reader, 'recurringRules');
  const references = [
    ...(await reader.selectDistinct({ categoryId }).from(movementTotals).where(gt(movementCount, 0))),
    ...(await selectRecords(reader, 'budgets', isLive(budgets))),
    ...rules.flatMap((rule) => [rule, ...rule.templateChanges]).map(({ template }) => template),
  ];
  return new Set(references.map((reference) => reference.categoryId));
}

/**
 * Deletes the movements of the import `importId`, and the categories that it created and nothing else uses. The card
 * payments that it replaced come back.
 */
export function undoImport(replica: Replica, importId: string, onProgress?: ProgressListener): Promise<void> {
  return writeRecords(replica, async (writer) => {
    const { transaction } = writer;
    const idRows = await transaction.values<[string]>(
      transaction
        .select({ id: movements.id })
        .from(movements)
        .where(and(eq(movements.importId, importId), isLive(movements))),
    );
    await processInChunks(idRows, (chunk) => writer.deleteRecords('movements', chunk.flat()), { onProgress });
    await undoReplacements(writer, importId);

    const usedIds = await listUsedCategoryIds(transaction);
    const unusedIds = (await selectRecords(transaction, 'categories', isLive(categories)))
      .filter((category) => category.id === getImportedCategoryId(category, importId) && !usedIds.has(category.id))
      .map(({ id }) => id);
    await writer.deleteRecords('categories', unusedIds);
  });
}
