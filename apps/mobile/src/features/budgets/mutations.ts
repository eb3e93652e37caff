import { CodedError, createBudgetId, type BudgetScope } from '@libreta/domain';
import { budgets, isLive, selectRecords } from '../../database';
import type { RecordWriter } from '../../sync';

interface BudgetInput extends BudgetScope {
  amountMinor: number;
  /** The budget being edited; absent for a new one. */
  editedId?: string;
}

/** A scope has one budget. Moving a budget to another scope replaces its record with that scope's. */
export async function saveBudget(
  writer: RecordWriter,
  userId: string,
  { editedId, ...fields }: BudgetInput,
): Promise<void> {
  const scopeIds = (await selectRecords(writer.transaction, 'budgets', isLive(budgets)))
    .filter(({ categoryId, currency }) => categoryId === fields.categoryId && currency === fields.currency)
    .map(({ id }) => id);
  const unchangedId = scopeIds.find((id) => id === editedId);
  if (scopeIds.length > 0 && !unchangedId) {
    const scope = `categoryId=${fields.categoryId} and currency=${fields.currency}`;
    throw new CodedError('budget_exists', `Another budget has ${scope}`);
  }
  const id = unchangedId ?? createBudgetId(userId, fields);
  if (editedId && editedId !== id) await writer.deleteRecords('budgets', [editedId]);
  await writer.saveRecords('budgets', [{ ...fields, id }]);
}
