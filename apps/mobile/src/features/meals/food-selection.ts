import { computeKcal, type Food, type FoodPortion, type MealEntry } from '@libreta/domain';

/** What the entry form starts from: a search result, an earlier entry or a typed name. */
export interface FoodSelection extends Pick<MealEntry, 'name' | 'grams' | 'source' | 'foodId' | 'kcalPer100g'> {
  kcal: number | null;
  /** Absent for an earlier entry, whose portions are read from the device. */
  portions?: FoodPortion[];
}

/** A selection whose calories are known, so that it can be logged without the form. */
export type Serving = FoodSelection & { kcal: number };

/** Returns the food's first portion, or 100 g when it has none. */
export function createDefaultServing({ id, name, kcalPer100g, portions }: Food): Serving {
  const grams = portions[0]?.grams ?? 100;
  return { name, source: 'search', foodId: id, kcalPer100g, portions, grams, kcal: computeKcal(kcalPer100g, grams) };
}

export function createManualSelection(name: string): FoodSelection {
  return { name: name.trim(), source: 'manual', foodId: null, kcalPer100g: null, grams: null, kcal: null };
}
