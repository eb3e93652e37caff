import { indexById, listMoneySearchTerms, type ExpenseMatch, type GroupPage, type GroupSummary } from '@libreta/domain';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useMemo } from 'react';
import { localValues } from '../../../database';
import { defineQuery, type QueryResult } from '../../../state';
import { groupPagesEndpoint } from '../server-data/group-api';
import { searchGroupCache } from './search-cache';

/** Keeps a pasted page of text within the size that servers accept for a URL. No description is this long. */
const MAX_SERVER_QUERY_LENGTH = 400;

/** A group, or one of its expenses. */
export interface GroupMatch {
  id: string;
  group: GroupSummary;
  expense?: ExpenseMatch;
}

const useCachedMatches = defineQuery('cachedGroupMatches', [localValues], searchGroupCache);

/** Gives the cached matches at once. When the cache lacks older expenses, the server's matches then replace them. */
export function useGroupMatches(searchText: string): QueryResult<GroupMatch[]> & { fetchNextPage: () => void } {
  const { data: cachedMatches, error, isFetching, refetch } = useCachedMatches(searchText);
  const query = { q: listMoneySearchTerms(searchText).join(' ') };
  const needsServer = cachedMatches?.isPartial && query.q.length <= MAX_SERVER_QUERY_LENGTH;
  const serverQuery = groupPagesEndpoint.useInfiniteQuery(
    needsServer ? { path: '/groups/expenses', query } : skipToken,
  );
  const pages = serverQuery.currentData?.pages as GroupPage<'expenses', ExpenseMatch>[] | undefined;

  const data = useMemo(() => {
    if (!cachedMatches) return undefined;
    const groupsById = indexById(cachedMatches.groups);
    const expenses = pages?.flatMap((page) => page.expenses) ?? cachedMatches.matchingExpenses;
    return [
      ...cachedMatches.matchingGroups.map((group) => ({ id: group.id, group })),
      ...expenses.flatMap((expense) => {
        const group = groupsById.get(expense.groupId);
        return group ? { id: `${group.id}-${expense.id}`, group, expense } : [];
      }),
    ];
  }, [cachedMatches, pages]);
  return {
    data,
    error,
    refetch,
    isFetching: isFetching || serverQuery.isFetching,
    fetchNextPage: () => void (serverQuery.hasNextPage && serverQuery.fetchNextPage()),
  };
}
