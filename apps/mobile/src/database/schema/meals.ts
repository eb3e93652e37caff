import type { MealEntry } from '@libreta/domain';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { syncColumns } from './columns';

export const mealEntries = sqliteTable(
  'meal_entries',
  {
    ...syncColumns,
    date: text().notNull(),
    meal: text().$type<MealEntry['meal']>().notNull(),
    name: text().notNull(),
    kcal: integer().notNull(),
    grams: real(),
    source: text().$type<MealEntry['source']>().notNull(),
    foodId: text(),
    kcalPer100g: real('kcal_per_100g'),
  },
  (table) => [index('meal_entries_date').on(table.deleted, table.date)],
);
