import { addDaysToDate, type CalendarDate, type FoodPortion, type Meal, type RecordInput } from '@libreta/domain';
import { writeRecords, type Replica } from '../../sync';
import { getStoredPortions, listDayEntries } from './read-meals';

export interface MealSlot {
  date: CalendarDate;
  meal: Meal;
}

export function saveMealEntry(
  replica: Replica,
  input: RecordInput<'mealEntries'>,
  portions: FoodPortion[],
): Promise<void> {
  return writeRecords(replica, async (writer) => {
    await writer.saveRecords('mealEntries', [{ ...input, name: input.name.trim() }]);
    if (input.foodId && portions.length > 0) await getStoredPortions(input.foodId).write(writer.transaction, portions);
  });
}

export function deleteMealEntries(replica: Replica, ids: readonly string[]): Promise<void> {
  return writeRecords(replica, (writer) => writer.deleteRecords('mealEntries', ids));
}

/** Copies the day before's `meal` into `date` and resolves to the new ids. A meal that has entries gets none. */
export function copyPreviousMeal(
  replica: Replica,
  { date, meal }: MealSlot,
  createId: () => string,
): Promise<string[]> {
  return writeRecords(replica, async (writer) => {
    if ((await listDayEntries(writer.transaction, date)).some((entry) => entry.meal === meal)) return [];
    const copies = (await listDayEntries(writer.transaction, addDaysToDate(date, -1)))
      .filter((entry) => entry.meal === meal)
      .map((entry) => ({ ...entry, id: createId(), date }));
    await writer.saveRecords('mealEntries', copies);
    return copies.map(({ id }) => id);
  });
}
