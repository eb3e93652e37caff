import {
  listSearchTerms,
  normalizeSearchText,
  type CalendarDate,
  type DateRange,
  type FoodPortion,
  type MealEntry,
} from '@libreta/domain';
import { and, between, desc, eq, sql } from 'drizzle-orm';
import { defineLocalValue, isLive, mealEntries, type LocalValue, type Reader } from '../../database';

/** About three months of a complete log. */
const SCANNED_ENTRY_COUNT = 1_000;

/** The portions of a food that was logged on this device, so that logging it again offers them offline. */
export function getStoredPortions(foodId: string): LocalValue<FoodPortion[]> {
  return defineLocalValue(`foodPortions.${foodId}`);
}

/** Returns the entries of `date` in the order in which this device first stored them. */
export function listDayEntries(reader: Reader, date: CalendarDate): Promise<MealEntry[]> {
  return reader
    .select()
    .from(mealEntries)
    .where(and(isLive(mealEntries), eq(mealEntries.date, date)))
    .orderBy(sql`rowid`);
}

export async function sumKcalByDate(reader: Reader, range: DateRange): Promise<Record<CalendarDate, number>> {
  const rows = await reader
    .select({ date: mealEntries.date, kcal: sql<number>`sum(${mealEntries.kcal})` })
    .from(mealEntries)
    .where(and(isLive(mealEntries), between(mealEntries.date, range.startDate, range.endDate)))
    .groupBy(mealEntries.date);
  return Object.fromEntries(rows.map(({ date, kcal }) => [date, kcal]));
}

/** Returns the latest entry of each recently logged name, newest first. */
export async function listRecentFoods(reader: Reader): Promise<MealEntry[]> {
  const entries = await reader
    .select()
    .from(mealEntries)
    .where(isLive(mealEntries))
    .orderBy(desc(mealEntries.date), desc(sql`rowid`))
    .limit(SCANNED_ENTRY_COUNT);
  const entriesByName = new Map<string, MealEntry>();
  for (const entry of entries) {
    const name = normalizeSearchText(entry.name);
    if (!entriesByName.has(name)) entriesByName.set(name, entry);
  }
  return [...entriesByName.values()];
}

export function filterByName(entries: readonly MealEntry[], searchText: string): MealEntry[] {
  const terms = listSearchTerms(searchText);
  return entries.filter(({ name }) => terms.every((term) => normalizeSearchText(name).includes(term)));
}
