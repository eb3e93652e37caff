// Single modules: under tsx, which runs the benchmarks, the app is CommonJS and its `export *` names are invisible.
import { openLocalDatabase } from '@libreta/mobile/src/database/local-database';
import { selectRecords } from '@libreta/mobile/src/database/record-repository';
import { createApiClient } from '@libreta/mobile/src/sync/api-client';
import { countOutboxEntries } from '@libreta/mobile/src/sync/outbox';
import { writeRecords } from '@libreta/mobile/src/sync/record-writer';
import { runSyncCycle } from '@libreta/mobile/src/sync/sync-cycle';
import { createNodeSqliteStorage } from './node-sqlite-storage';

/** The app's real database and sync code as one device of `user`. It can be passed wherever a `Replica` is taken. */
export async function createTestDevice(testServer, user, options = {}) {
  const {
    fetch = testServer.fetch,
    getDeviceNowMs = () => testServer.clock.nowMs,
    storage = createNodeSqliteStorage(),
  } = options;
  const database = await openLocalDatabase(await storage.openConnection('test.db'), 'test.db');
  const client = {
    database,
    getDeviceNowMs,
    api: createApiClient({ serverUrl: '', fetch, token: user.session.token }),
  };
  return {
    ...client,
    storage,
    user: user.session.user,
    runSync: () => runSyncCycle(client),
    writeRecords: (work) => writeRecords(client, work),
    saveRecord: async (entity, record) =>
      (await writeRecords(client, (writer) => writer.saveRecords(entity, [record])))[0],
    updateRecord: (entity, id, fields) => writeRecords(client, (writer) => writer.updateRecord(entity, id, fields)),
    listRecords: (entity) => selectRecords(database.reader, entity),
    listLiveRecords: async (entity) => (await selectRecords(database.reader, entity)).filter(({ deleted }) => !deleted),
    countOutboxEntries: () => countOutboxEntries(database.reader),
  };
}
