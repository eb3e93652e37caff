import { readFileSync } from 'node:fs';
import { APPROXIMATE_FOOD_ID_PREFIX, groupByKey, normalizeSearchText } from '@libreta/domain';
import type { FoodRow } from '../../src/foods/food-table';
import { PORTION_LABELS } from './portion-labels';
import { readUsdaFoods } from './usda';

/** The text of the three source lists. The header comment of each file gives its columns. */
interface FoodSources {
  everydayFoods: string;
  ingredients: string;
  dishes: string;
}

export function readFoodSources(): FoodSources {
  const readSource = (name: string): string => readFileSync(new URL(`./${name}.psv`, import.meta.url), 'utf8');
  return {
    everydayFoods: readSource('everyday-foods'),
    ingredients: readSource('ingredients'),
    dishes: readSource('dishes'),
  };
}

function parseRows(text: string): string[][] {
  return text
    .split(/\r?\n/)
    .filter((line) => line && !line.startsWith('#'))
    .map((line) => line.split('|'));
}

/** Parses space-separated `key:grams` pairs. */
function parseWeights(text: string): { key: string; grams: number }[] {
  return text.split(' ').map((pair) => {
    const [key = '', grams] = pair.split(':');
    if (!(Number(grams) > 0)) throw new Error(`Expected key:grams with grams above 0, received "${pair}"`);
    return { key, grams: Number(grams) };
  });
}

function parseLabels([es, en, synonyms, portionList = '']: string[]): Required<Omit<FoodRow, 'id' | 'kcalPer100g'>> {
  if (!es || !en) throw new Error(`A food needs both names, received es=${es}, en=${en}`);
  const portions = parseWeights(portionList).map(({ key, grams }) => {
    const label = PORTION_LABELS[key];
    if (!label) throw new Error(`Unknown portion kind=${key} for "${es}"`);
    return { ...label, grams };
  });
  return { es, en, synonyms: synonyms ? synonyms.split(',') : [], portions };
}

function verifyUsdaFood(usdaFoods: Map<string, FoodRow>, id = '', expectedDescription = ''): FoodRow {
  const food = usdaFoods.get(id);
  if (!food) throw new Error(`Unknown USDA id=${id}`);
  if (food.en !== expectedDescription) throw new Error(`USDA id=${id} is "${food.en}", not "${expectedDescription}"`);
  return food;
}

function buildDish(fields: string[], verifiedFoods: FoodRow[]): FoodRow {
  const labels = parseLabels(fields);
  const [ingredientList = '', cookedGrams] = fields.slice(4);
  let totalKcal = 0;
  let totalGrams = 0;
  for (const { key, grams } of parseWeights(ingredientList)) {
    const ingredient = verifiedFoods.find(({ id }) => id === key);
    if (!ingredient) throw new Error(`Ingredient id=${key} of "${labels.es}" is not listed with its USDA description`);
    totalKcal += (ingredient.kcalPer100g * grams) / 100;
    totalGrams += grams;
  }
  return {
    id: APPROXIMATE_FOOD_ID_PREFIX + normalizeSearchText(labels.es).replace(/\W+/g, '-'),
    kcalPer100g: Math.round((100 * totalKcal) / (cookedGrams ? Number(cookedGrams) : totalGrams)),
    ...labels,
  };
}

/** Throws when a source names an unknown USDA id, or one whose description is not the expected one. */
export function buildFoodTable(sources: FoodSources, usdaFoods = readUsdaFoods()): FoodRow[] {
  const everydayFoods = parseRows(sources.everydayFoods).map((fields) => ({
    ...verifyUsdaFood(usdaFoods, ...fields.slice(4)),
    ...parseLabels(fields),
  }));
  const ingredients = parseRows(sources.ingredients).map((fields) => verifyUsdaFood(usdaFoods, ...fields));
  const dishes = parseRows(sources.dishes).map((fields) => buildDish(fields, [...everydayFoods, ...ingredients]));
  const everydayIds = new Set(everydayFoods.map(({ id }) => id));
  // A shorter description is a plainer form of the food.
  const otherFoods = [...usdaFoods.values()]
    .filter(({ id }) => !everydayIds.has(id))
    .sort((first, second) => first.en.length - second.en.length);

  const rows = [...everydayFoods, ...dishes, ...otherFoods];
  for (const [id, rowsWithId] of groupByKey(rows, (row) => row.id)) {
    if (rowsWithId.length > 1) throw new Error(`Food id=${id} is listed ${rowsWithId.length} times`);
  }
  return rows;
}
