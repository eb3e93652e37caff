import type { CodedError, GroupSummary } from '@libreta/domain';
import { createLocalChannel } from '../../../platform/local-channel';
import type { Account } from '../../../state';
import { serverQueryApi } from '../../../state/queries';
import { evictOtherGroups, fetchAndCache } from './response-cache';

/** How long a request that a refresh has outdated may still take. */
const OUTDATED_REQUEST_TIMEOUT_MS = 1_000;

interface PagesRequest {
  path: string;
  query?: Record<string, string>;
  /** Stores the first page for offline reading. */
  isCached?: boolean;
}

interface PageBody {
  nextCursor?: string | null;
  groups?: GroupSummary[];
}

export const groupRefreshChannel = createLocalChannel<null>();

/** Requests everything that this tab shows of groups again, without waiting for the long poll. */
export function refreshGroups(): void {
  groupRefreshChannel.publish(null);
}

/** RTK Query defers a refresh while any request is pending, so an outdated one that stalls is aborted and sent again. */
async function fetchPage(account: Account, request: PagesRequest, cursor?: string): Promise<PageBody> {
  const { path, query, isCached } = request;
  const controller = new AbortController();
  const { signal } = controller;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = groupRefreshChannel.subscribe(() => {
    timer ??= setTimeout(() => controller.abort(), OUTDATED_REQUEST_TIMEOUT_MS);
  });
  try {
    if (!isCached || cursor) {
      return await account.api.request<PageBody>('GET', path, { query: { ...query, cursor }, signal });
    }
    const body = await fetchAndCache<PageBody>(account, path, signal);
    const isOutdated = timer !== undefined;
    // After a failure the next list evicts them.
    if (body.groups && !isOutdated) await evictOtherGroups(account, body.groups).catch(() => undefined);
    return body;
  } catch (error) {
    if (!signal.aborted) throw error;
    return fetchPage(account, request, cursor);
  } finally {
    unsubscribe();
    clearTimeout(timer);
  }
}

const groupApi = serverQueryApi.enhanceEndpoints({ addTagTypes: ['groupList', 'groupContent'] }).injectEndpoints({
  endpoints: (build) => ({
    groupPages: build.infiniteQuery<PageBody, PagesRequest, { cursor?: string }>({
      providesTags: (_data, _error, { path }) => [path === '/groups' ? 'groupList' : 'groupContent'],
      infiniteQueryOptions: {
        initialPageParam: {},
        getNextPageParam: ({ nextCursor }) => (nextCursor ? { cursor: nextCursor } : undefined),
      },
      queryFn: ({ queryArg, pageParam }, { extra }) =>
        fetchPage(extra as Account, queryArg, pageParam.cursor).then(
          (data) => ({ data }),
          (error: CodedError) => ({ error }),
        ),
    }),
  }),
});

/** Reads any group route; a response without `nextCursor` is one page. Equal requests share one response. */
export const groupPagesEndpoint = groupApi.endpoints.groupPages;

export const invalidateGroupTags = groupApi.util.invalidateTags;
