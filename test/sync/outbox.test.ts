import { discardRejectedRecord } from '@libreta/mobile/src/sync/discard-rejected-record';
import { expect, it } from 'vitest';
import { buildMovement, buildRule } from '../support/records';
import { createTestDevice } from '../support/test-device';
import { createTestServer } from '../support/test-server';

const testServer = await createTestServer();

it('rolls back the record together with its outbox entry', async () => {
  const device = await createTestDevice(testServer, await testServer.signIn());
  const write = device.writeRecords(async (writer) => {
    await writer.saveRecords('movements', [buildMovement()]);
    await writer.saveRecords('movements', [buildMovement({ amountMinor: 0 })]);
  });
  await expect(write).rejects.toMatchObject({ code: 'amount_not_positive' });
  expect(await device.listRecords('movements')).toEqual([]);
  expect(await device.countOutboxEntries()).toEqual({ unsentCount: 0, rejectedCount: 0 });
});

it('keeps a rejected record without blocking others, and restores the stored one on discard', async () => {
  const user = await testServer.signIn();
  const device = await createTestDevice(testServer, user);
  const rule = await device.saveRecord('recurringRules', buildRule({ startDate: '2027-03-01' }));
  await device.runSync();
  await device.updateRecord('recurringRules', rule.id, { frequency: 'weekly' });
  await device.saveRecord('movements', buildMovement());
  await device.runSync();
  expect(await device.countOutboxEntries()).toEqual({ unsentCount: 1, rejectedCount: 1 });
  expect(await user.pullRecords('movements')).toHaveLength(2);

  await discardRejectedRecord(device.database, 'recurringRules', rule.id);
  await device.runSync();
  expect(await device.listRecords('recurringRules')).toMatchObject([{ frequency: 'monthly' }]);
  expect(await device.listLiveRecords('movements')).toHaveLength(2);
});

it('splits a push that a proxy refuses as too large', async () => {
  const user = await testServer.signIn();
  const fetch = async (url, init) =>
    init.body?.length > 1_000 ? new Response('<html>', { status: 413 }) : testServer.fetch(url, init);
  const device = await createTestDevice(testServer, user, { fetch });
  await device.writeRecords((writer) =>
    writer.saveRecords(
      'movements',
      Array.from({ length: 20 }, () => buildMovement()),
    ),
  );
  await device.runSync();
  expect(await user.pullRecords('movements')).toHaveLength(20);
});
