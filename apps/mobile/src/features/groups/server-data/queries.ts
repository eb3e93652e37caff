import type { GroupActivity, GroupDetail, GroupEntry, GroupPage, GroupSummary } from '@libreta/domain';
import { useEffect, useMemo } from 'react';
import { defineQuery, useAccount, useInvalidateQueries } from '../../../state';
import { refreshGroupCache } from './response-cache';
import { searchGroupCache } from './search-cache';
import { GROUP_CACHE_TAG, useCachedResponse, useServerPages, type ServerQuery } from './use-server-pages';

function useServerList<Item>(path: string, collection: string): ServerQuery<Item[]> {
  const { data: pages, ...query } = useServerPages<Record<string, Item[]>>(path);
  return { ...query, data: useMemo(() => pages?.flatMap((page) => page[collection] ?? []), [pages, collection]) };
}

export function useGroups(): ServerQuery<GroupSummary[]> {
  return useServerList('/groups', 'groups');
}

export function useGroup(groupId: string): ServerQuery<GroupDetail> {
  const query = useServerPages<GroupDetail>(`/groups/${encodeURIComponent(groupId)}`);
  return { ...query, data: query.data?.[0] };
}

export function useGroupEntries(groupId: string): ServerQuery<GroupEntry[]> {
  return useServerList(`/groups/${groupId}/entries`, 'entries');
}

export function useGroupActivities(groupId: string): ServerQuery<GroupActivity[]> {
  return useServerList(`/groups/${groupId}/activities`, 'activities');
}

/** Until the server answers, the expense comes from the cached first page of entries, which is kept up to date. */
export function useSharedExpense(groupId: string, expenseId: string): ServerQuery<GroupEntry> {
  const query = useServerPages<GroupEntry>(`/groups/${groupId}/expenses/${encodeURIComponent(expenseId)}`);
  const cacheQuery = useCachedResponse(`/groups/${groupId}/entries`);
  const firstPage = cacheQuery.currentData as GroupPage<'entries', GroupEntry> | null | undefined;
  const isReadingCache = firstPage === undefined && !cacheQuery.error;
  const listedExpense = firstPage?.entries.find(({ id, kind }) => id === expenseId && kind === 'expense');
  if ((listedExpense || isReadingCache) && !query.isFresh) return { ...query, data: listedExpense, error: undefined };
  return { ...query, data: query.isFresh || query.refreshError ? query.data?.[0] : undefined };
}

export const useGroupMatches = defineQuery('groupMatches', [GROUP_CACHE_TAG], searchGroupCache);

/** Keeps every group of the user readable offline. */
export function useGroupCacheRefresh(): void {
  const account = useAccount();
  const invalidateCache = useInvalidateQueries(GROUP_CACHE_TAG);
  const { data: groups, isFresh } = useGroups();
  useEffect(() => {
    if (!groups || !isFresh) return;
    const controller = new AbortController();
    // After a failure the next response of the list starts it again.
    refreshGroupCache(account, groups, controller.signal).then(invalidateCache, () => undefined);
    return () => controller.abort();
  }, [account, groups, isFresh, invalidateCache]);
}
