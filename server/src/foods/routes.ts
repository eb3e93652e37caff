import {
  createEnumField,
  createTextField,
  LANGUAGES,
  MAX_FOOD_QUERY_LENGTH,
  validateValue,
  type FoodsResponse,
} from '@libreta/domain';
import type { FastifyInstance } from 'fastify';
import { object } from 'yup';
import { createFoodSearch, type SearchFoods } from './food-search';
import { readFoodTable, toFood } from './food-table';

const querySchema = object({
  q: createTextField(MAX_FOOD_QUERY_LENGTH).optional(),
  language: createEnumField(LANGUAGES).optional(),
});

let searchPromise: Promise<SearchFoods> | undefined;

/** Builds the index on the first search, so that it does not delay the server's start. A failed build is repeated. */
function loadFoodSearch(): Promise<SearchFoods> {
  searchPromise ??= readFoodTable()
    .then(createFoodSearch)
    .catch((error: unknown) => {
      searchPromise = undefined;
      throw error;
    });
  return searchPromise;
}

export function registerFoodRoutes(server: FastifyInstance): void {
  server.get('/foods', async (request): Promise<FoodsResponse> => {
    const { q = '', language = 'es' } = validateValue(querySchema, { ...(request.query as object) });
    const searchFoods = await loadFoodSearch();
    return { foods: searchFoods(q, language).map((row) => toFood(row, language)) };
  });
}
