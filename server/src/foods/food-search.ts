import type { Language } from '@libreta/domain';
import { buildFoodIndex } from './food-index';
import type { FoodRow } from './food-table';
import { parseFoodQuery, type FoodQuery } from './food-terms';

const MAX_RESULT_COUNT = 25;

export type SearchFoods = (query: string, language: Language) => FoodRow[];

/** Returns the first row of every list, then the second of every list, and so on. */
function interleaveRows(lists: FoodRow[][]): FoodRow[] {
  return lists
    .flatMap((rows) => rows.map((row, rank) => ({ row, rank })))
    .sort((first, second) => first.rank - second.rank)
    .map(({ row }) => row);
}

/** Everyday foods rank before the rest of the USDA table, whose names are in English only. */
export async function createFoodSearch(rows: FoodRow[]): Promise<SearchFoods> {
  const searchEverydayFoods = await buildFoodIndex(rows.filter(({ es }) => es));
  const searchOtherFoods = await buildFoodIndex(rows.filter(({ es }) => !es));

  /** Drops words from the end until the rest match, because a Spanish name starts with its noun. */
  function searchLeadingWords(words: string[]): FoodRow[] {
    if (words.length === 0) return [];
    const matches = searchEverydayFoods(words, 'prefix');
    return matches.length > 0 ? matches : searchLeadingWords(words.slice(0, -1));
  }

  /** Yields the result of each reading of the query, from the most literal to the loosest. */
  function* generateCandidates({ words, components }: FoodQuery, language: Language): Generator<FoodRow[]> {
    const everydayFoods = searchEverydayFoods(words, 'prefix');
    // In Spanish, English names are only a fallback: "pan" must not list what is pan-fried.
    const includesOtherFoods = language === 'en' && everydayFoods.length < MAX_RESULT_COUNT;
    const foodWords = components.flat();
    const plainFoods = everydayFoods.length > 0 ? everydayFoods : searchEverydayFoods(foodWords, 'prefix');
    yield includesOtherFoods ? [...plainFoods, ...searchOtherFoods(words, 'prefix')] : plainFoods;

    const componentFoods = components.map((componentWords) => searchEverydayFoods(componentWords, 'prefix'));
    if (componentFoods.every((foods) => foods.length > 0)) yield interleaveRows(componentFoods);
    yield [...searchEverydayFoods(foodWords, 'typo'), ...searchOtherFoods(foodWords, 'prefix')];

    const similarFoods = interleaveRows(components.map(searchLeadingWords));
    if (language === 'es') yield similarFoods;
    yield [...searchOtherFoods(foodWords, 'typo'), ...similarFoods];
  }

  return (query, language) => {
    for (const foods of generateCandidates(parseFoodQuery(query), language)) {
      if (foods.length > 0) return [...new Set(foods)].slice(0, MAX_RESULT_COUNT);
    }
    return [];
  };
}
