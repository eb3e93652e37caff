import { getErrorCode } from '@libreta/domain';
import { createApi, fakeBaseQuery, type BaseQueryApi, type SkipToken } from '@reduxjs/toolkit/query/react';
import { getTableName, type Table } from 'drizzle-orm';
import { useCallback, useMemo } from 'react';
import { useDispatch } from 'react-redux';
import * as schema from '../database/schema';
import type { Account } from './account';
import { useResultSelector } from './use-result-selector';

interface QueryError {
  code: string;
}

/** A table, whose writes rerun the query, or a tag that is passed to `useInvalidateQueries`. */
type QueryDependency = Table | string;

/** Has no `api`: a stalled request in a query of `queryApi` would keep every screen from showing a write. */
type LocalAccount = Omit<Account, 'api'>;

export interface QueryResult<Data> {
  /** Keeps the previous argument's result while a new one loads. */
  data?: Data;
  /** The result for the current argument only. */
  currentData?: Data;
  error?: unknown;
  /** False while a write reruns a local query whose result is already on screen. */
  isFetching: boolean;
  refetch: () => unknown;
}

export interface PagedQueryResult<Item> extends Omit<QueryResult<Item[]>, 'currentData'> {
  hasNextPage: boolean;
  fetchNextPage: () => void;
}

export interface Page<Item, Cursor> {
  items: Item[];
  nextCursor: Cursor | null;
}

/** A full page may have a successor, which starts after the cursor of its last item. */
export function createPage<Item, Cursor>(
  items: Item[],
  pageSize: number,
  getCursor: (item: Item) => Cursor,
): Page<Item, Cursor> {
  const lastItem = items[pageSize - 1];
  return { items, nextCursor: lastItem ? getCursor(lastItem) : null };
}

export const queryApi = createApi({
  baseQuery: fakeBaseQuery<QueryError>(),
  tagTypes: Object.values(schema).map((table): string => getTableName(table)),
  endpoints: () => ({}),
});

/** Separate from `queryApi`, because RTK Query defers every invalidation of an API while one of its queries is pending. */
export const serverQueryApi = createApi({
  reducerPath: 'serverApi',
  baseQuery: fakeBaseQuery<QueryError>(),
  endpoints: () => ({}),
});

function registerTags(dependencies: QueryDependency[]): string[] {
  const tags = dependencies.map((dependency) =>
    typeof dependency === 'string' ? dependency : getTableName(dependency),
  );
  queryApi.enhanceEndpoints({ addTagTypes: tags });
  return tags;
}

async function runQuery<Data>(
  { extra }: BaseQueryApi,
  read: (account: Account) => Promise<Data>,
): Promise<{ data: Data } | { error: QueryError }> {
  try {
    return { data: await read(extra as Account) };
  } catch (error) {
    const code = getErrorCode(error);
    // A query that is still running when the session ends can find its database deleted.
    if (code === 'unexpected' && !(extra as Account).syncEngine.isStopped()) console.error(error);
    return { error: { code } };
  }
}

/** Declares a cached query under the unique `name` and returns its hook. `read` must not resolve to undefined. */
export function defineQuery<Data, Argument = void>(
  name: string,
  dependencies: QueryDependency[],
  read: (account: LocalAccount, argument: Argument) => Promise<Data>,
): (argument: Argument | SkipToken) => QueryResult<Data> {
  const providesTags = registerTags(dependencies);
  const { endpoints } = queryApi.injectEndpoints({
    endpoints: (build) => ({
      [name]: build.query<unknown, unknown>({
        providesTags,
        queryFn: (argument, api) => runQuery(api, (account) => read(account, argument as Argument)),
      }),
    }),
  });
  const { useQuery } = endpoints[name] as (typeof endpoints)[string];

  return function useLocalQuery(argument) {
    return useQuery(argument, { selectFromResult: useResultSelector(argument) }) as QueryResult<Data>;
  };
}

/** Like `defineQuery`, for a query that waits for the server. */
export function defineServerQuery<Data, Argument>(
  name: string,
  fetchData: (account: Account, argument: Argument) => Promise<Data>,
): (argument: Argument) => QueryResult<Data> {
  const { endpoints } = serverQueryApi.injectEndpoints({
    endpoints: (build) => ({
      [name]: build.query<unknown, unknown>({
        queryFn: (argument, api) => runQuery(api, (account) => fetchData(account, argument as Argument)),
      }),
    }),
  });
  return endpoints[name]?.useQuery as (argument: unknown) => QueryResult<Data>;
}

/** Like `defineQuery`, for a list that is read in pages. `cursor` is null for the first page. */
export function definePagedQuery<Item, Cursor, Argument = void>(
  name: string,
  dependencies: QueryDependency[],
  readPage: (account: LocalAccount, argument: Argument, cursor: Cursor | null) => Promise<Page<Item, Cursor>>,
): (argument: Argument) => PagedQueryResult<Item> {
  const providesTags = registerTags(dependencies);
  const { endpoints } = queryApi.injectEndpoints({
    endpoints: (build) => ({
      [name]: build.infiniteQuery<Page<unknown, unknown>, unknown, { cursor: unknown }>({
        providesTags,
        infiniteQueryOptions: {
          initialPageParam: { cursor: null },
          getNextPageParam: ({ nextCursor }) => (nextCursor === null ? undefined : { cursor: nextCursor }),
        },
        queryFn: ({ queryArg, pageParam }, api) =>
          runQuery(api, (account) => readPage(account, queryArg as Argument, pageParam.cursor as Cursor | null)),
      }),
    }),
  });
  const { useInfiniteQuery } = endpoints[name] as (typeof endpoints)[string];

  return function usePagedQuery(argument) {
    const { data, error, isFetching, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery(argument, {
      selectFromResult: useResultSelector<{ pages: Page<unknown, unknown>[] }>(argument),
    });
    return {
      data: useMemo(() => data?.pages.flatMap((page) => page.items as Item[]), [data]),
      fetchNextPage: useCallback(() => void (hasNextPage && fetchNextPage()), [hasNextPage, fetchNextPage]),
      error,
      isFetching,
      refetch,
      hasNextPage,
    };
  };
}

/** Returns a function that reruns the queries that depend on `tag`. Writes to SQLite need no call. */
export function useInvalidateQueries(tag: string): () => void {
  const dispatch = useDispatch();
  return useCallback(() => void dispatch(queryApi.util.invalidateTags([tag])), [dispatch, tag]);
}
