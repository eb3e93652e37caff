import { ENTITY_TABLES, type Reader } from '../../database';
import { createPage, definePagedQuery, type PagedQueryResult } from '../../state';
import { listMatchingDebts, listMatchingTasks, PAGE_SIZE } from './read-matches';

function defineMatchQuery<Item>(
  entity: 'debts' | 'tasks',
  listMatches: (reader: Reader, searchText: string, offset: number) => Promise<Item[]>,
): (searchText: string) => PagedQueryResult<Item> {
  return definePagedQuery(
    `${entity}.matches`,
    [ENTITY_TABLES[entity]],
    async ({ database }, searchText: string, cursor: number | null) => {
      const offset = cursor ?? 0;
      return createPage(await listMatches(database.reader, searchText, offset), PAGE_SIZE, () => offset + PAGE_SIZE);
    },
  );
}

export const useDebtMatches = defineMatchQuery('debts', listMatchingDebts);
export const useTaskMatches = defineMatchQuery('tasks', listMatchingTasks);
