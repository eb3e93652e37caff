import { addDaysToDate, type CalendarDate, type DateRange, type FoodsResponse, type Language } from '@libreta/domain';
import { mealEntries } from '../../database';
import { defineQuery, defineRecordQuery, defineServerQuery, defineUnsharedQuery } from '../../state';
import { getStoredPortions, listDayEntries, listRecentFoods, sumKcalByDate } from './read-meals';

const SEARCH_TIMEOUT_MS = 3_000;

export const useStoredMealEntry = defineRecordQuery('mealEntries');

export const useDayLog = defineQuery('mealDayLog', [mealEntries], async ({ database }, date: CalendarDate) => ({
  date,
  entries: await listDayEntries(database.reader, date),
  previousEntries: await listDayEntries(database.reader, addDaysToDate(date, -1)),
}));

export const useKcalByDate = defineQuery('kcalByDate', [mealEntries], ({ database }, range: DateRange) =>
  sumKcalByDate(database.reader, range),
);

export const useRecentFoods = defineUnsharedQuery('recentFoods', [mealEntries], ({ database }) =>
  listRecentFoods(database.reader),
);

/** Portions are only written together with an entry, so the query need not follow every local value. */
export const useStoredPortions = defineQuery(
  'foodPortions',
  [mealEntries],
  async ({ database }, foodId: string | null) => (foodId ? getStoredPortions(foodId).read(database.reader) : null),
);

export const useFoodSearch = defineServerQuery(
  'foodSearch',
  async ({ api }, query: { q: string; language: Language }) => {
    const { foods } = await api.request<FoodsResponse>('GET', '/foods', { query, timeoutMs: SEARCH_TIMEOUT_MS });
    return foods;
  },
);
