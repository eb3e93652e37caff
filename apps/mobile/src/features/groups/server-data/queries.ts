import type { GroupActivity, GroupDetail, GroupEntry, GroupPage, GroupSummary, GroupTotals } from '@libreta/domain';
import { useMemo } from 'react';
import { groupPagesEndpoint } from './group-api';
import { useCachedResponse, useServerPages, type ServerQuery } from './use-server-pages';

function useServerList<Item>(path: string, collection: string, isPassive = false): ServerQuery<Item[]> {
  const { data: pages, ...query } = useServerPages<Record<string, Item[]>>(path, { isPassive });
  return { ...query, data: useMemo(() => pages?.flatMap((page) => page[collection] ?? []), [pages, collection]) };
}

/** Passive by default, because `useGroupCacheRefresh` requests the list for as long as the user is signed in. */
export function useGroups({ isPassive = true } = {}): ServerQuery<GroupSummary[]> {
  return useServerList('/groups', 'groups', isPassive);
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

/** Undefined until the server answers. Totals are not cached, because they could then contradict newer balances. */
export function useGroupTotals(groupId: string): GroupTotals | undefined {
  const { currentData, error } = groupPagesEndpoint.useInfiniteQuery({ path: `/groups/${groupId}/totals` });
  return error ? undefined : (currentData?.pages[0] as GroupTotals | undefined);
}
