import { isApproximateFood, listValidationIssues, mealEntrySchema } from '@libreta/domain';
import { expect, it } from 'vitest';
import { createFoodSearch } from '../../src/foods/food-search';
import { readFoodTable } from '../../src/foods/food-table';
import { buildFoodTable, readFoodSources } from './build-food-table';
import { readUsdaFoods } from './usda';

const usdaFoods = readUsdaFoods();
const rows = await readFoodTable();

function buildTable(sources) {
  const everydayFoods = 'Manzana|Apple||unit:180|09003|Apples, raw, with skin';
  return buildFoodTable({ everydayFoods, ingredients: '19335|Sugars, granulated', dishes: '', ...sources }, usdaFoods);
}

it('generates the committed table from the sources', () => {
  expect(buildFoodTable(readFoodSources(), usdaFoods)).toEqual(rows);
  expect(rows.filter(({ id, es }) => es && !isApproximateFood(id)).length).toBeGreaterThanOrEqual(400);
});

it('holds only foods that a meal entry can store', () => {
  const schema = mealEntrySchema.pick(['name', 'foodId', 'kcalPer100g', 'grams']);
  const invalidRows = rows.filter(
    ({ id, es, en, kcalPer100g, portions }) =>
      listValidationIssues(schema, { name: es ?? en, foodId: id, kcalPer100g, grams: portions[0]?.grams ?? null })
        .length > 0,
  );
  expect(invalidRows).toEqual([]);
});

it('ranks every everyday food first for its own Spanish name', async () => {
  const everydayRows = rows.filter(({ es }) => es);
  const searchFoods = await createFoodSearch(everydayRows);
  const names = everydayRows.map(({ es }) => es);
  expect(names.map((name) => searchFoods(name, 'es')[0].es)).toEqual(names);
});

it('computes a dish from its ingredients and its cooked weight', () => {
  const [, dish] = buildTable({ dishes: 'Manzana asada|Baked apple||unit:150|09003:200 19335:20|160' });
  // 200 g at 52 kcal and 20 g at 387 kcal are 181.4 kcal in 160 g.
  expect(dish).toMatchObject({ id: 'dish-manzana-asada', kcalPer100g: 113 });
});

it.each([
  [{ everydayFoods: 'Pera|Pear||unit:178|09003|Pears, raw' }, 'is "Apples, raw, with skin", not "Pears, raw"'],
  [{ ingredients: '99999|Yerba mate' }, 'Unknown USDA id=99999'],
  [{ dishes: 'Licuado|Shake||glass:250|09040:100' }, 'Ingredient id=09040'],
  [{ dishes: 'Compota|Compote||jar:250|09003:100' }, 'Unknown portion kind=jar'],
  [{ dishes: 'Compota|Compote||cup:250|09003' }, 'Expected key:grams'],
])('refuses %o', (sources, expectedMessage) => {
  expect(() => buildTable(sources)).toThrow(expectedMessage);
});
