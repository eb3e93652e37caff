import { expect, it } from 'vitest';
import { createTestServer } from '../../../test/support/test-server';

const testServer = await createTestServer();
const user = await testServer.signIn();

async function searchFoods(q, language = 'es') {
  return (await user.requestBody('GET', `/foods?${new URLSearchParams({ q, language })}`)).foods;
}

it.each([
  ['manzana', 'Manzana'],
  ['huevo', 'Huevo'],
  ['leche', 'Leche entera'],
  ['milanesa', 'Milanesa de carne frita'],
  ['pure', 'Puré de papas'],
  ['apple', 'Manzana'],
  ['mate', 'Mate'],
  ['pan', 'Pan francés'],
  ['te', 'Té'],
  ['aguacate', 'Palta'],
  ['LIMON', 'Limón'],
  ['limones', 'Limón'],
  ['nueces', 'Nuez'],
  ['frutillas', 'Frutilla'],
  ['noqui', 'Ñoquis'],
  ['pollo milanesas', 'Milanesa de pollo frita'],
  ['leche dulce', 'Dulce de leche'],
  ['2 empanadas de carne', 'Empanada de carne'],
  ['dos empanadas', 'Empanada de carne'],
  ['1/2 banana', 'Banana'],
  ['200 gr pollo', 'Pollo al horno con piel'],
  ['arroz 100g', 'Arroz blanco cocido'],
  ['un vaso de leche', 'Leche entera'],
  ['tomate en lata', 'Tomate en lata'],
  ['media luna', 'Medialuna de manteca'],
  ['merluza a la plancha', 'Merluza al horno'],
  ['medial', 'Medialuna de manteca'],
  ['mansana', 'Manzana'],
  ['uevo', 'Huevo'],
  ['lehce', 'Leche entera'],
  ['milaneza de polo', 'Milanesa de pollo frita'],
])('ranks first for "%s" in Spanish: %s', async (query, expectedName) => {
  expect((await searchFoods(query))[0]?.name).toBe(expectedName);
});

it.each([
  ['apple', 'Apple'],
  ['aple', 'Apple'],
  ['strawberries', 'Strawberry'],
  ['tomatoes', 'Tomato'],
  ['milk', 'Whole milk'],
  ['palta', 'Avocado'],
  ['rhubarb', 'Rhubarb, raw'],
  ['rubarb', 'Rhubarb, raw'],
])('ranks first for "%s" in English: %s', async (query, expectedName) => {
  expect((await searchFoods(query, 'en'))[0]?.name).toBe(expectedName);
});

it.each([
  ['bife con ensalada', ['Bife de chorizo', 'Ensalada mixta']],
  ['pollo al horno con papas', ['Pollo al horno con piel', 'Papa hervida']],
  ['tostada con palta y huevo', ['Tostada de pan blanco', 'Palta', 'Huevo']],
])('lists each food of "%s" first', async (query, expectedNames) => {
  const foods = await searchFoods(query);
  expect(foods.slice(0, expectedNames.length).map(({ name }) => name)).toEqual(expectedNames);
});

it('returns USDA calories with portions in the requested language, Spanish by default', async () => {
  const { foods } = await user.requestBody('GET', '/foods?q=dulce+de+leche');
  expect(foods[0]).toEqual({
    id: '01225',
    name: 'Dulce de leche',
    kcalPer100g: 315,
    portions: [
      { label: '1 cucharada', grams: 20 },
      { label: '1 cucharadita', grams: 8 },
    ],
  });
  expect(await searchFoods('cheese', 'en')).toHaveLength(25);
});

it.each(['', '  ', '%', '.*', 'zzqqxxj', '__proto__ constructor'])('finds nothing for "%s"', async (query) => {
  expect(await searchFoods(query)).toEqual([]);
});

it('refuses invalid parameters and a request without a session', async () => {
  for (const query of [`q=${'a'.repeat(201)}`, 'q=a&q=b', 'q=pan&language=fr']) {
    expect((await user.sendRequest('GET', `/foods?${query}`)).status).toBe(400);
  }
  expect((await testServer.fetch('/foods?q=pan')).status).toBe(401);
});
