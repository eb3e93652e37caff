import { saveRate } from '@libreta/server/rates/exchange-rates';
import { expect, it } from 'vitest';
import { createTestDevice } from '../../../../../test/support/test-device';
import { createTestServer } from '../../../../../test/support/test-server';
import { readRates, refreshOperatorRate, saveOwnRate } from './stored-rates';

const DAY_MS = 86_400_000;
const testServer = await createTestServer();
const { clock } = testServer;
const readAppliedRate = async (device) => (await readRates(device)).appliedRate;

async function publishRate(device, usdArs) {
  await saveRate(testServer.database, usdArs, (clock.nowMs += 1_000));
  await refreshOperatorRate(device);
}

it('keeps the cached rate offline and marks it stale after 24 hours', async () => {
  const user = await testServer.signIn();
  const device = await createTestDevice(testServer, user);
  expect(await readAppliedRate(device)).toBeNull();
  await publishRate(device, '1450.50');

  const fetch = () => Promise.reject(new Error('Simulated network failure'));
  const offlineDevice = await createTestDevice(testServer, user, { storage: device.storage, fetch });
  await expect(refreshOperatorRate(offlineDevice)).rejects.toMatchObject({ code: 'offline' });
  clock.nowMs += DAY_MS;
  expect(await readAppliedRate(offlineDevice)).toMatchObject({ usdArs: '1450.50', isStale: false });
  clock.nowMs += 1;
  expect(await readAppliedRate(offlineDevice)).toMatchObject({ date: '2027-03-15', isStale: true });
});

it("applies the newer of the user's synced rate and the operator's", async () => {
  const user = await testServer.signIn();
  const [device, otherDevice] = [await createTestDevice(testServer, user), await createTestDevice(testServer, user)];
  await device.runSync();
  await publishRate(device, '1400');
  await saveOwnRate(device, user.id, '1500.00');
  expect(await readAppliedRate(device)).toMatchObject({ source: 'user', usdArs: '1500.00' });
  await device.runSync();
  await otherDevice.runSync();
  expect(await readAppliedRate(otherDevice)).toMatchObject({ source: 'user', usdArs: '1500.00' });

  await publishRate(otherDevice, '1410');
  expect(await readAppliedRate(otherDevice)).toMatchObject({ source: 'operator', usdArs: '1410' });
  await saveOwnRate(device, user.id, null);
  expect(await readAppliedRate(device)).toMatchObject({ source: 'operator', usdArs: '1400' });
});
