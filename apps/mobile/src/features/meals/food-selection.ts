import type { Food, FoodPortion, MealEntry } from '@libreta/domain';

/** What the entry form starts from: a search result, an earlier entry or a typed name. */
export interface FoodSelection extends Pick<MealEntry, 'name' | 'grams' | 'source' | 'foodId' | 'kcalPer100g'> {
  kcal: number | null;
  /** Absent for an earlier entry, whose portions are read from the device. */
  portions?: FoodPortion[];
}

export function createFoodSelection({ id, name, kcalPer100g, portions }: Food): FoodSelection {
  return { name, source: 'search', foodId: id, kcalPer100g, portions, grams: portions[0]?.grams ?? 100, kcal: null };
}

export function createManualSelection(name: string): FoodSelection {
  return { name: name.trim(), source: 'manual', foodId: null, kcalPer100g: null, grams: null, kcal: null };
}
