import type { CodedError } from '@libreta/domain';
import { createLocalChannel } from '../../../platform/local-channel';
import type { Account } from '../../../state';
import { serverQueryApi } from '../../../state/queries';
import { fetchAndCache } from './response-cache';

interface PagesRequest {
  path: string;
  query?: Record<string, string>;
  /** Stores the first page for offline reading. */
  isCached?: boolean;
}

interface PageBody {
  nextCursor?: string | null;
}

const groupApi = serverQueryApi.enhanceEndpoints({ addTagTypes: ['groupList', 'groupContent'] }).injectEndpoints({
  endpoints: (build) => ({
    groupPages: build.infiniteQuery<PageBody, PagesRequest, { cursor?: string }>({
      providesTags: (_data, _error, { path }) => [path === '/groups' ? 'groupList' : 'groupContent'],
      infiniteQueryOptions: {
        initialPageParam: {},
        getNextPageParam: ({ nextCursor }) => (nextCursor ? { cursor: nextCursor } : undefined),
      },
      async queryFn({ queryArg: { path, query, isCached }, pageParam: { cursor } }, { extra, signal }) {
        const account = extra as Account;
        try {
          if (isCached && !cursor) return { data: await fetchAndCache<PageBody>(account, path, signal) };
          return { data: await account.api.request<PageBody>('GET', path, { query: { ...query, cursor }, signal }) };
        } catch (error) {
          return { error: error as CodedError };
        }
      },
    }),
  }),
});

/** Reads any group route; a response without `nextCursor` is one page. Equal requests share one response. */
export const groupPagesEndpoint = groupApi.endpoints.groupPages;

export const invalidateGroupTags = groupApi.util.invalidateTags;

export const groupRefreshChannel = createLocalChannel<null>();

/** Requests everything that this tab shows of groups again, without waiting for the long poll. */
export function refreshGroups(): void {
  groupRefreshChannel.publish(null);
}
