import { getErrorCode } from '@libreta/domain';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useMemo } from 'react';
import { localValues } from '../../../database';
import { defineQuery } from '../../../state';
import type { LoadState } from '../../../ui';
import { groupPagesEndpoint, refreshGroups } from './group-api';
import { readCachedResponse } from './response-cache';

const MISSING_CODES = ['group_not_found', 'entry_not_found'];
const RETRY_INTERVAL_MS = 15_000;

export const useCachedResponse = defineQuery('cachedGroupResponse', [localValues], readCachedResponse);

export interface ServerQuery<Data> extends LoadState<Data> {
  /** Why `data` could not be refreshed. `error` is set only when there is no data. */
  refreshError?: unknown;
  /** Whether `data` is the response to the latest request, and not an earlier or a cached one. */
  isFresh: boolean;
  fetchNextPage: () => void;
}

/**
 * Gives the cached first page of `path` at once, then the server's pages, again after every change to a group.
 * With `isPassive` it sends no request and shows the responses that another caller receives.
 */
export function useServerPages<Body>(path: string, { isPassive = false } = {}): ServerQuery<Body[]> {
  const request = { path, isCached: true };
  const { currentData, error, isFetching, hasNextPage } = groupPagesEndpoint.useInfiniteQueryState(request);
  const isMissing = MISSING_CODES.includes(getErrorCode(error));
  const { fetchNextPage } = groupPagesEndpoint.useInfiniteQuery(request, {
    skip: isPassive,
    pollingInterval: error && !isMissing ? RETRY_INTERVAL_MS : 0,
  });
  const pages = currentData?.pages as Body[] | undefined;
  const cacheQuery = useCachedResponse(pages ? skipToken : path);
  const cachedPage = cacheQuery.currentData as Body | null | undefined;
  const data = useMemo(
    () => (isMissing ? undefined : (pages ?? (cachedPage ? [cachedPage] : undefined))),
    [isMissing, pages, cachedPage],
  );
  // A request can fail before the cache is read, and its error must not show in place of the cached page.
  const isReadingCache = !pages && cachedPage === undefined && !cacheQuery.error;
  return {
    data,
    error: data || isReadingCache ? undefined : error,
    refreshError: data && error,
    isFresh: pages !== undefined && !isFetching && !error,
    refetch: refreshGroups,
    fetchNextPage: () => void (hasNextPage && fetchNextPage()),
  };
}
