export const MAX_FOOD_QUERY_LENGTH = 200;

/** Starts the id of a food whose calories are computed from a recipe or an equivalent, not measured. */
export const APPROXIMATE_FOOD_ID_PREFIX = 'dish-';

export interface FoodPortion {
  label: string;
  grams: number;
}

export interface Food {
  id: string;
  name: string;
  kcalPer100g: number;
  portions: FoodPortion[];
}

export interface FoodsResponse {
  foods: Food[];
}

export function isApproximateFood(foodId: string | null): boolean {
  return foodId?.startsWith(APPROXIMATE_FOOD_ID_PREFIX) ?? false;
}

export function computeKcal(kcalPer100g: number, grams: number): number {
  return Math.round((kcalPer100g * grams) / 100);
}
