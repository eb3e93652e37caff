import { expect, it, onTestFinished, vi } from 'vitest';
import { createAccountStore } from '../../../state/store';
import { createApiClient } from '../../../sync';
import { groupPagesEndpoint, refreshGroups } from './group-api';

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
