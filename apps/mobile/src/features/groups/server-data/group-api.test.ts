import { expect, it, onTestFinished, vi } from 'vitest';
import { createNodeSqliteStorage } from '../../../../../../test/support/node-sqlite-storage';
import { openLocalDatabase } from '../../../database';
import { createAccountStore } from '../../../state/store';
import { createApiClient } from '../../../sync';
import { groupPagesEndpoint, refreshGroups } from './group-api';
import { readCachedResponse } from './response-cache';

it('repeats a stalled request once a refresh has outdated it, and not before', async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const fetch = vi
    .fn(async () => ({ status: 200, text: async () => '{"spentMinor":100}' }))
    .mockImplementationOnce((_url, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)));
  const store = createAccountStore({ api: createApiClient({ serverUrl: '', fetch }) }, {});
  const resultPromise = store.dispatch(groupPagesEndpoint.initiate({ path: '/groups/id/totals' }));

  await vi.advanceTimersByTimeAsync(5_000);
  expect(fetch).toHaveBeenCalledTimes(1);
  refreshGroups();
  await vi.advanceTimersByTimeAsync(1_000);
  expect((await resultPromise).data.pages).toEqual([{ spentMinor: 100 }]);
});

it('evicts a group that a current list lacks, but not one that was joined while the list was pending', async () => {
  let resolveList;
  const request = vi
    .fn(async (_method, path) => (path === '/groups' ? { groups: [] } : { id: 'joined' }))
    .mockImplementationOnce(() => new Promise((resolve) => (resolveList = resolve)));
  const database = await openLocalDatabase(await createNodeSqliteStorage().openConnection('test.db'), 'test.db');
  const store = createAccountStore({ api: { request }, database }, {});
  const fetchPath = (path) =>
    store.dispatch(groupPagesEndpoint.initiate({ path, isCached: true }, { forceRefetch: true }));

  const listPromise = fetchPath('/groups');
  await fetchPath('/groups/joined');
  refreshGroups();
  resolveList({ groups: [] });
  await listPromise;
  expect(await readCachedResponse({ database }, '/groups/joined')).toEqual({ id: 'joined' });

  await fetchPath('/groups');
  expect(await readCachedResponse({ database }, '/groups/joined')).toBeNull();
});
