import { readFile } from 'node:fs/promises';
import type { Food, Language } from '@libreta/domain';

/** Only everyday foods have Spanish texts. */
interface LocalizedText {
  en: string;
  es?: string;
}

interface PortionRow extends LocalizedText {
  grams: number;
}

/** Rows are in ranking order: among equal matches, the earlier row comes first. */
export interface FoodRow extends LocalizedText {
  id: string;
  synonyms?: string[];
  kcalPer100g: number;
  portions: PortionRow[];
}

/** Beside this module in the source, and beside the bundle in a build. */
export const FOOD_TABLE_URL = new URL('./foods.generated.json', import.meta.url);

export async function readFoodTable(): Promise<FoodRow[]> {
  return JSON.parse(await readFile(FOOD_TABLE_URL, 'utf8')) as FoodRow[];
}

export function toFood(row: FoodRow, language: Language): Food {
  return {
    id: row.id,
    name: row[language] ?? row.en,
    kcalPer100g: row.kcalPer100g,
    portions: row.portions.map((portion) => ({ label: portion[language] ?? portion.en, grams: portion.grams })),
  };
}
