import { expect, it } from 'vitest';
import { createNodeSqliteStorage } from '../../../../test/support/node-sqlite-storage';
import { openLocalDatabase } from '../database';
import { renewCopiedDeviceId } from './device-id';
import { readSyncState } from './sync-state';

it('keeps the device id on one phone and replaces it on a phone that restored the database', async () => {
  const database = await openLocalDatabase(await createNodeSqliteStorage().openConnection('copied'), 'copied');
  const readDeviceIdOn = async (installationId) => {
    await renewCopiedDeviceId(database, installationId);
    return (await readSyncState(database.reader, 0)).deviceId;
  };
  const deviceId = await readDeviceIdOn('first');
  expect(await readDeviceIdOn('first')).toBe(deviceId);
  expect(await readDeviceIdOn('second')).not.toBe(deviceId);
});
