import { expect, it } from 'vitest';
import { defineQuery, defineServerQuery, queryApi, serverQueryApi } from './queries';
import { createAccountStore } from './store';

it('reruns an invalidated local query while a server query is pending', async () => {
  let readCount = 0;
  defineQuery('readCount', ['counter'], async () => ++readCount);
  defineServerQuery('stalledRequest', () => new Promise(() => undefined));
  const { dispatch } = createAccountStore({}, {});

  await dispatch(queryApi.endpoints.readCount.initiate());
  dispatch(serverQueryApi.endpoints.stalledRequest.initiate());
  dispatch(queryApi.util.invalidateTags(['counter']));
  await expect.poll(() => readCount).toBe(2);
});
