import { randomUUID } from 'node:crypto';
import { addDaysToDate, DEFAULT_TIME_ZONE, getDateInTimeZone, MAX_AMOUNT_MINOR } from '@libreta/domain';
import { createApiGroup } from './groups';
import {
  buildCategory,
  buildDebt,
  buildMealEntry,
  buildMovement,
  buildNote,
  buildRule,
  buildTask,
  buildTemplate,
  buildWalk,
} from './records';

export const LONG_WORD = 'Electroencefalografistasunidos';
export const LONG_NAME = 'María de los Ángeles Fernández Etcheverry';
const LONG_TEXT = `Arreglo del calefón y de la canilla del lavadero de ${LONG_WORD}`;

/** Gives `user` a record for every route, with long names and the largest amounts, and returns the route parameters. */
export async function seedRouteRecords(user) {
  const date = getDateInTimeZone(Date.now(), DEFAULT_TIME_ZONE);
  const dueDate = addDaysToDate(date, 1);
  const category = buildCategory({ name: LONG_WORD });
  const { updatedAt, deleted, color } = category;
  const money = { amountMinor: MAX_AMOUNT_MINOR, note: LONG_TEXT };
  const template = buildTemplate({ ...money, categoryId: category.id });
  const folder = { id: randomUUID(), updatedAt, deleted, name: LONG_WORD, color };
  const points = [0, 1, 2].map((index) => ({ lat: -34.57 + index / 500, lng: -58.41 + (index % 2) / 500, t: index }));
  const records = {
    categories: [category],
    movements: [
      buildMovement({ ...template, date }),
      buildMovement({ ...money, date, type: 'usd_purchase', currency: 'USD', counterAmountMinor: MAX_AMOUNT_MINOR }),
      buildMovement({ ...money, date, type: 'income' }),
      buildMovement({ ...money, date, type: 'saving' }),
    ],
    recurringRules: [
      buildRule({ template, startDate: dueDate }),
      buildRule({ template, startDate: dueDate, endDate: addDaysToDate(dueDate, 70), installmentCount: 3 }),
    ],
    budgets: [
      { id: randomUUID(), updatedAt, deleted, categoryId: category.id, amountMinor: MAX_AMOUNT_MINOR, currency: 'ARS' },
    ],
    debts: [buildDebt({ ...money, counterpart: LONG_NAME, currency: 'USD', date, dueDate })],
    tasks: [buildTask({ title: LONG_TEXT, date, time: '23:59', repeat: 'weekly' })],
    noteFolders: [folder],
    notes: [buildNote({ title: LONG_TEXT, folderId: folder.id })],
    walks: [buildWalk({ distanceM: 123_450, durationS: 86_399, points, previewPoints: points })],
    mealEntries: [buildMealEntry({ name: LONG_TEXT, date, kcal: 9_999 })],
  };
  await user.seedRecords(records);
  const group = await createApiGroup(user, [LONG_NAME, LONG_WORD], LONG_NAME);
  const expense = await group.addExpense(group.memberIds[1], MAX_AMOUNT_MINOR, group.memberIds, {
    description: LONG_TEXT,
  });

  return {
    budgetId: records.budgets[0].id,
    categoryId: category.id,
    debtId: records.debts[0].id,
    expenseId: expense.id,
    groupId: group.id,
    joinCode: group.joinCode,
    mealEntryId: records.mealEntries[0].id,
    memberId: group.memberIds[1],
    movementId: records.movements[0].id,
    noteId: records.notes[0].id,
    ruleId: records.recurringRules[0].id,
    planId: records.recurringRules[1].id,
    taskId: records.tasks[0].id,
    transferId: records.movements[1].id,
    walkId: records.walks[0].id,
  };
}
