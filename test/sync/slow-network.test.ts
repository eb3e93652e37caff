import { readSyncState } from '@libreta/mobile/src/sync';
import { expect, it } from 'vitest';
import { buildNote } from '../support/records';
import { createTestDevice } from '../support/test-device';
import { createTestServer } from '../support/test-server';

const HOUR_MS = 3_600_000;
const testServer = await createTestServer();
const { clock } = testServer;

it('keeps the clock offset when the app is suspended before it reads a response', async () => {
  let suspensionMs = 0;
  const device = await createTestDevice(testServer, await testServer.signIn(), {
    getDeviceNowMs: () => clock.nowMs - HOUR_MS,
    fetch: (url, init) => testServer.fetch(url, init).finally(() => (clock.nowMs += suspensionMs)),
  });
  await device.runSync();
  suspensionMs = 9 * HOUR_MS;
  await device.runSync();
  expect((await readSyncState(device.database.reader, device.getDeviceNowMs())).nowMs).toBe(clock.nowMs);
});

it('uploads a large backlog in requests of about a megabyte', async () => {
  const bodyLengths = [];
  const device = await createTestDevice(testServer, await testServer.signIn(), {
    fetch(url, init) {
      if (init.body) bodyLengths.push(init.body.length);
      return testServer.fetch(url, init);
    },
  });
  const notes = Array.from({ length: 5 }, () => buildNote({ bodyHtml: `<p>${'a'.repeat(400_000)}</p>` }));
  await device.writeRecords((writer) => writer.saveRecords('notes', notes));
  await device.runSync();
  expect(bodyLengths.map((length) => Math.round(length / 400_000))).toEqual([2, 2, 1]);
});
