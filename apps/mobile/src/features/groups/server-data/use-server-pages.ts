import { getErrorCode } from '@libreta/domain';
import { useEffect, useMemo, useReducer, useRef, useState } from 'react';
import { createLocalChannel } from '../../../platform/local-channel';
import { defineQuery, useAccount, useConnectionState, useInvalidateQueries, type Account } from '../../../state';
import type { LoadState } from '../../../ui';
import { fetchAndCache, readCachedResponse } from './response-cache';

export const GROUP_CACHE_TAG = 'groupCache';
const MISSING_CODES = ['group_not_found', 'entry_not_found'];

/** Announces this tab's own writes, which must show without waiting for the long poll. */
export const groupWriteChannel = createLocalChannel<null>();

export const useCachedResponse = defineQuery('cachedGroupResponse', [GROUP_CACHE_TAG], readCachedResponse);

export interface ServerQuery<Data> extends LoadState<Data> {
  /** Why `data` could not be refreshed. `error` is set only when there is no data. */
  refreshError?: unknown;
  /** Whether `data` came from the server and not from the cache. */
  isFresh: boolean;
  fetchNextPage: () => void;
}

async function fetchPages<Body>(
  account: Account,
  path: string,
  loadedPages: Body[],
  pageCount: number,
  signal: AbortSignal,
): Promise<Body[]> {
  const pages = loadedPages.length > 0 ? [...loadedPages] : [await fetchAndCache<Body>(account, path, signal)];
  while (pages.length < pageCount) {
    const { nextCursor: cursor } = pages.at(-1) as { nextCursor?: string | null };
    if (!cursor) break;
    pages.push(await account.api.request<Body>('GET', path, { query: { cursor }, signal }));
  }
  return pages;
}

/**
 * Gives the cached first page of `path` at once, then the server's pages, again after every change to a group.
 * The requests run outside RTK Query, which defers every invalidation, also of local data, while a query is pending.
 */
export function useServerPages<Body>(path: string): ServerQuery<Body[]> {
  const account = useAccount();
  const isDisconnected = ['offline', 'failing'].includes(useConnectionState());
  const invalidateCache = useInvalidateQueries(GROUP_CACHE_TAG);
  const cacheQuery = useCachedResponse(path);
  const cachedPage = cacheQuery.currentData as Body | null | undefined;
  const [refreshCount, refetch] = useReducer((count: number) => count + 1, 0);
  const [pageCount, setPageCount] = useState(1);
  const [result, setResult] = useState<{ path: string; pages?: Body[]; error?: unknown }>({ path });
  const loadedRef = useRef({ refreshKey: '', pages: [] as Body[] });

  useEffect(() => account.syncEngine.subscribeToGroupChanges(refetch), [account]);
  useEffect(() => groupWriteChannel.subscribe(refetch), []);
  useEffect(() => {
    const controller = new AbortController();
    const refreshKey = `${path} ${refreshCount} ${isDisconnected}`;
    const loadedPages = loadedRef.current.refreshKey === refreshKey ? loadedRef.current.pages : [];
    fetchPages(account, path, loadedPages, pageCount, controller.signal).then(
      (pages) => {
        if (controller.signal.aborted) return;
        loadedRef.current = { refreshKey, pages };
        setResult({ path, pages });
        invalidateCache();
      },
      (error: unknown) => {
        if (controller.signal.aborted) return;
        setResult((previous) => ({ path, error, pages: previous.path === path ? previous.pages : undefined }));
      },
    );
    return () => controller.abort();
  }, [account, path, pageCount, refreshCount, isDisconnected, invalidateCache]);

  const { pages, error } = result.path === path ? result : { pages: undefined, error: undefined };
  const isMissing = MISSING_CODES.includes(getErrorCode(error));
  const data = useMemo(
    () => (isMissing ? undefined : (pages ?? (cachedPage ? [cachedPage] : undefined))),
    [isMissing, pages, cachedPage],
  );
  // A request can fail before the cache is read, and its error must not show in place of the cached page.
  const isReadingCache = cachedPage === undefined && !cacheQuery.error;
  return {
    data,
    error: data || isReadingCache ? undefined : error,
    refreshError: data && error,
    isFresh: pages !== undefined,
    refetch,
    fetchNextPage: () => setPageCount((pages?.length ?? 1) + 1),
  };
}
