import { CURRENCIES, getMonthKey } from '@libreta/domain';
import { saveBudget } from '@libreta/mobile/src/features/budgets/mutations';
import { listBudgets } from '@libreta/mobile/src/features/budgets/read-budgets';
import { expect } from 'vitest';
import { chooseRecord, defineUpdate } from './define-edits';

/** Creates a budget, or edits one and possibly its scope. Scopes are few, so that devices often choose the same. */
async function saveRandomBudget(edit) {
  const { writer, choice, device } = edit;
  const category = choice % 3 === 0 ? await chooseRecord({ writer, choice: 0 }, 'categories') : undefined;
  const editedBudget = choice % 5 < 2 ? await chooseRecord(edit, 'budgets') : undefined;
  await saveBudget(writer, device.user.id, {
    categoryId: category?.id ?? null,
    currency: CURRENCIES[choice % 2],
    amountMinor: choice + 1,
    editedId: editedBudget?.id,
  }).catch((error) => {
    if (error.code !== 'budget_exists') throw error;
  });
}

export const BUDGET_EDITS = {
  saveBudget: saveRandomBudget,
  deleteBudget: defineUpdate('budgets', () => ({ deleted: true })),
};

function expectOneBudgetPerScope({ serverRecords }) {
  const scopes = serverRecords.budgets
    .filter(({ deleted }) => !deleted)
    .map(({ categoryId, currency }) => `${categoryId} ${currency}`);
  expect(scopes).toEqual([...new Set(scopes)]);
}

async function expectProgressMatchesServer({ devices, serverRecords, today }) {
  const monthExpenses = serverRecords.movements.filter(
    ({ deleted, type, date }) => !deleted && type === 'expense' && date.startsWith(getMonthKey(today)),
  );
  for (const device of devices) {
    for (const { currency, categoryId, spentMinor } of await listBudgets(device.database.reader, today)) {
      const expectedMinor = monthExpenses
        .filter((movement) => movement.currency === currency && (!categoryId || movement.categoryId === categoryId))
        .reduce((total, { amountMinor }) => total + amountMinor, 0);
      expect(spentMinor).toBe(expectedMinor);
    }
  }
}

export const BUDGET_INVARIANTS = [expectOneBudgetPerScope, expectProgressMatchesServer];
