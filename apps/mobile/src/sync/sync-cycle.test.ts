import { expect, it, vi } from 'vitest';
import { buildMovement } from '../../../../test/support/records';
import { createTestDevice } from '../../../../test/support/test-device';
import { createTestServer } from '../../../../test/support/test-server';
import { fetchPullPage } from './pull-changes';
import { runSyncCycle } from './sync-cycle';

const testServer = await createTestServer();

it('stores a prefetched page on an empty device without another request', async () => {
  const user = await testServer.signIn();
  await user.seedRecords({ movements: [buildMovement()] });
  const fetch = vi.fn(testServer.fetch);
  const device = await createTestDevice(testServer, user, { fetch });

  await runSyncCycle(device, undefined, fetchPullPage(device, null));
  expect(await device.listRecords('movements')).toHaveLength(1);
  expect(fetch).toHaveBeenCalledTimes(1);
});

it('ignores a prefetched page that is older than the edit that a returning user pushes', async () => {
  const device = await createTestDevice(testServer, await testServer.signIn());
  const movement = await device.saveRecord('movements', buildMovement({ note: 'before' }));
  await device.runSync();
  await device.updateRecord('movements', movement.id, { note: 'after' });
  const stalePage = await fetchPullPage(device, null);

  await runSyncCycle(device, undefined, Promise.resolve(stalePage));
  expect(await device.listRecords('movements')).toMatchObject([{ note: 'after' }]);
});
