import { number, object, type InferType } from 'yup';
import { syncRecordFields, type EntityDefinition } from '../sync/entity-definition';
import {
  createEnumField,
  createIntegerField,
  createRequiredTextField,
  createTextField,
  dateField,
} from '../validation/fields';

export const MEALS = ['breakfast', 'lunch', 'snack', 'dinner'] as const;
export type Meal = (typeof MEALS)[number];

export const mealEntrySchema = object({
  ...syncRecordFields,
  date: dateField,
  meal: createEnumField(MEALS),
  name: createRequiredTextField(200),
  kcal: createIntegerField(0, 100_000),
  grams: number().defined().nullable().min(0.1, 'number_too_small').max(10_000, 'number_too_large'),
  source: createEnumField(['search', 'manual']),
  foodId: createTextField(60).nullable(),
  /** Kept with the entry so that editing `grams` recomputes `kcal` offline. */
  kcalPer100g: number().defined().nullable().min(0).max(1_000),
});
export type MealEntry = InferType<typeof mealEntrySchema>;

export const mealEntryDefinition = {
  schema: mealEntrySchema,
  defaults: { grams: null, foodId: null, kcalPer100g: null },
} satisfies EntityDefinition<MealEntry>;

export function sumKcal(entries: readonly MealEntry[]): number {
  return entries.reduce((total, { kcal }) => total + kcal, 0);
}
