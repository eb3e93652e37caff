import { randomUUID } from 'node:crypto';
import { pauseWalk, resumeWalk, splitIntoSegments } from '@libreta/domain';
import { expect, it, vi } from 'vitest';
import { createTestDevice } from '../../../../../test/support/test-device';
import { createTestServer } from '../../../../../test/support/test-server';
import { buildFixes } from '../../../../../test/support/tracks';
import {
  discardWalk,
  finishWalk,
  readActiveWalk,
  readLiveRoute,
  recordFixes,
  startWalk,
  updateActiveWalk,
} from './active-walk-store';
import { createFixQueue } from './fix-queue';
import { createHeadlessRecorder } from './headless-recorder';

const testServer = await createTestServer();
const { clock } = testServer;

async function createRecordingDevice() {
  const user = await testServer.signIn();
  const device = await createTestDevice(testServer, user);
  await startWalk(device, randomUUID());
  return { user, device };
}

function advanceWalk(stepCount, startM = 0) {
  const fixes = buildFixes(stepCount, { startMs: clock.nowMs, startM });
  clock.nowMs = fixes.at(-1).t;
  return fixes;
}

it('resumes a paused walk after a restart, and syncs it only when it is finished', async () => {
  const { user, device } = await createRecordingDevice();
  await recordFixes(device.database, advanceWalk(120));
  await updateActiveWalk(device, pauseWalk);
  await device.runSync();
  expect(await user.pullRecords('walks')).toEqual([]);

  clock.nowMs += 240_000;
  const restartedDevice = await createTestDevice(testServer, user, { storage: device.storage });
  await startWalk(restartedDevice, randomUUID());
  expect(await readActiveWalk(restartedDevice.database.reader)).toMatchObject({
    distanceM: expect.closeTo(1_200),
    interval: null,
  });
  await updateActiveWalk(restartedDevice, resumeWalk);
  await recordFixes(restartedDevice.database, advanceWalk(30, 1_500));
  await Promise.all([finishWalk(restartedDevice), finishWalk(restartedDevice)]);
  await restartedDevice.runSync();

  const walks = await user.pullRecords('walks');
  expect(walks).toMatchObject([{ distanceM: 1_500, durationS: 1_500 }]);
  expect(splitIntoSegments(walks[0].points).map(({ length }) => length)).toEqual([121, 31]);
  expect(splitIntoSegments(walks[0].previewPoints)).toHaveLength(2);
});

it('bounds the live route, and leaves no point behind after a discard', async () => {
  const { device } = await createRecordingDevice();
  await recordFixes(device.database, advanceWalk(1_001));
  const route = await readLiveRoute(device.database.reader);
  expect([route.length, route.at(-1).t]).toEqual([502, clock.nowMs]);

  await discardWalk(device);
  await startWalk(device, randomUUID());
  await finishWalk(device);
  expect(await device.listRecords('walks')).toMatchObject([{ distanceM: 0, points: [] }]);
});

function createMemoryBackup() {
  let storedFixes = [];
  return {
    readFixes: async () => storedFixes,
    writeFixes: async (fixes) => void (storedFixes = structuredClone(fixes)),
    removeFixes: async () => void (storedFixes = []),
  };
}

it('commits a burst of fixes in one transaction', async () => {
  const { database } = (await createRecordingDevice()).device;
  const onCommit = vi.fn();
  database.subscribeToChanges(onCommit);
  const queue = createFixQueue(database, createMemoryBackup());
  await Promise.all(advanceWalk(60).map((fix) => queue.addFixes([fix])));
  expect(onCommit).toHaveBeenCalledTimes(1);
  expect(await readLiveRoute(database.reader)).toHaveLength(61);
});

it('keeps uncommitted fixes across a failed write and a restart, and counts each once', async () => {
  const { database } = (await createRecordingDevice()).device;
  const backup = createMemoryBackup();
  const queue = createFixQueue(database, backup);
  const addFixesWithFailure = (fixes) => {
    vi.spyOn(database, 'runTransaction').mockRejectedValueOnce(new Error('disk full'));
    return expect(queue.addFixes(fixes)).rejects.toThrow('disk full');
  };
  const fixes = advanceWalk(30);
  await addFixesWithFailure(fixes.slice(0, 10));
  await queue.addFixes(fixes.slice(10, 15));
  await addFixesWithFailure(fixes.slice(12, 25));
  queue.backUpFixes();

  await createFixQueue(database, backup).addFixes(fixes.slice(25));
  expect(await readActiveWalk(database.reader)).toMatchObject({ pointCount: 31, distanceM: expect.closeTo(300) });
  expect(await backup.readFixes()).toEqual([]);
});

it('records without the app, and stops the updates once paused or signed out', async () => {
  const { user, device } = await createRecordingDevice();
  const readSession = vi.fn().mockResolvedValue(user.session);
  const stopUpdates = vi.fn();
  const openConnection = vi.fn(() => device.storage.openConnection('test.db'));
  const handleFixes = createHeadlessRecorder(
    { sessionStorage: { readSession }, sqliteStorage: { openConnection } },
    stopUpdates,
  );

  await handleFixes(advanceWalk(5));
  expect(openConnection).toHaveBeenCalledWith(`libreta-${user.id}.db`);
  expect(stopUpdates).not.toHaveBeenCalled();
  readSession.mockResolvedValueOnce(null);
  await handleFixes(advanceWalk(5, 50));
  await updateActiveWalk(device, pauseWalk);
  await handleFixes(advanceWalk(5, 100));
  expect(stopUpdates).toHaveBeenCalledTimes(2);
  expect((await readActiveWalk(device.database.reader)).distanceM).toBeCloseTo(50);
});
