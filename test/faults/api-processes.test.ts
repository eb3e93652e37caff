import { MAX_IMPORT_ROW_COUNT } from '@libreta/domain';
import { runStatement } from '@libreta/server/database/local-postgres';
import pg from 'pg';
import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { signInApiUser } from '../support/api-user';
import { createApiGroup } from '../support/groups';
import { buildCategory, buildMovement, buildTask } from '../support/records';
import { startServerProcess } from '../support/server-process';
import { createTestDevice } from '../support/test-device';
import { createTemporaryDatabase } from '../support/temporary-database';

const LINK_REQUEST = { code: 'c', codeVerifier: 'v', redirectUri: 'r' };
const OTHER_CONNECTIONS = 'pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()';

const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
const startApi = () =>
  startServerProcess('dev/server/start-api.ts', { DATABASE_URL: databaseUrl, LOG_LEVEL: 'silent' });
// The last two tests each end one of the processes.
const [firstApi, secondApi] = await Promise.all([startApi(), startApi()]);
const connection = new pg.Client(databaseUrl);
await connection.connect();
afterAll(async () => {
  await Promise.all([firstApi.stopServer('SIGKILL'), secondApi.stopServer('SIGKILL'), connection.end()]);
  await dropDatabase();
});
beforeEach(() => connection.query('rollback; delete from rate_limit_counters'));

const createFetch = (api) => (path, init) => fetch(api.url + path, init);
const signIn = (api, name) => signInApiUser(createFetch(api), name);
const waitUntil = (isMet) => vi.waitUntil(isMet, { timeout: 60_000, interval: 20 });

function createDevice(api, user, storage) {
  return createTestDevice({ fetch: createFetch(api) }, user, { getDeviceNowMs: Date.now, storage });
}

async function queryNumber(statement) {
  // Inside a transaction the statistics views would repeat their first answer.
  await connection.query('select pg_stat_clear_snapshot()');
  return Number((await connection.query({ text: statement, rowMode: 'array' })).rows[0][0]);
}

const countRequests = () => queryNumber('select sum(request_count) from rate_limit_counters');

/** Returns the promises of `pollCount` long polls, once `api` has accepted them all. */
async function startLongPolls(api, user, pollCount = 1, querySuffix = '') {
  const { nextCursor } = await user.requestBody('GET', '/sync/pull');
  const expectedCount = (await countRequests()) + pollCount;
  const pollPromises = Array.from({ length: pollCount }, async () =>
    (await fetch(`${api.url}/sync/events?since=${nextCursor}${querySuffix}`, { headers: user.headers })).json(),
  );
  await waitUntil(async () => (await countRequests()) === expectedCount);
  return pollPromises;
}

/** Starts a push that has written its category and waits, until `connection` commits, to write its movement. */
async function startBlockedPush(api, user) {
  const device = await createDevice(api, user);
  await device.saveRecord('categories', buildCategory());
  await device.saveRecord('movements', buildMovement());
  await connection.query('begin; lock table movements in exclusive mode');
  const outcomePromise = device.runSync().then(
    () => 'synced',
    (error) => error.code,
  );
  await waitUntil(() => queryNumber(`select count(*) from ${OTHER_CONNECTIONS} and wait_event_type = 'Lock'`));
  return { device, outcomePromise };
}

async function countPushedRecords(user) {
  const categories = (await user.pullRecords('categories')).filter(({ name }) => name === 'Pets');
  return [categories.length, (await user.pullRecords('movements')).length];
}

describe('two API processes', () => {
  it('wakes more waiting clients than there are connections, from the other process', async () => {
    const user = await signIn(firstApi);
    const pollPromises = await startLongPolls(secondApi, user, 50);
    await waitUntil(
      async () => (await queryNumber(`select count(*) from ${OTHER_CONNECTIONS} and state <> 'idle'`)) === 0,
    );
    await user.seedRecords({ movements: [buildMovement()] });
    expect(await Promise.all(pollPromises)).toEqual(Array(50).fill({ hasRecordChanges: true, groupsVersion: 0 }));
  });

  it("wakes a member's waiting client when another member changes the group on the other process", async () => {
    const member = await signIn(secondApi);
    const group = await createApiGroup(await signIn(firstApi), [member]);
    const { groupsVersion } = await member.requestBody('GET', '/sync/events');
    const [pollPromise] = await startLongPolls(secondApi, member, 1, `&groupsVersion=${groupsVersion}`);
    await group.addExpense(group.memberIds[0], 100);
    expect(await pollPromise).toEqual({ hasRecordChanges: false, groupsVersion: groupsVersion + 1 });
  });

  it('keeps a client waiting after a late notification of a write that its cursor covers', async () => {
    const [user, otherUser] = [await signIn(firstApi), await signIn(firstApi)];
    const [pollPromise] = await startLongPolls(secondApi, user);
    const [otherPollPromise] = await startLongPolls(secondApi, otherUser);
    await connection.query("select pg_notify('user_changes', $1)", [user.id]);
    // Notifications arrive in commit order, so the answer to `otherUser` follows the delivery of the one above.
    await otherUser.seedRecords({ movements: [buildMovement()] });
    await otherPollPromise;

    await user.seedRecords({ movements: [buildMovement()] });
    expect(await pollPromise).toEqual({ hasRecordChanges: true, groupsVersion: 0 });
  });

  it('serves other users while more writes of one user wait than there are connections', async () => {
    const user = await signIn(firstApi);
    const sessions = [user, await signIn(secondApi, user.name)];
    const movements = Array.from({ length: 30 }, () => buildMovement());
    const expectedCount = (await countRequests()) + movements.length;
    await connection.query('begin');
    await connection.query('select from users where id = $1 for no key update', [user.id]);
    const pushPromises = movements.map((movement, index) => sessions[index % 2].pushChanges({ movements: [movement] }));
    await waitUntil(async () => (await countRequests()) === expectedCount);

    for (const api of [firstApi, secondApi]) await (await signIn(api)).seedRecords({ movements: [buildMovement()] });
    await connection.query('commit');
    await Promise.all(pushPromises);
    expect(await queryNumber(`select count(distinct synced_at) from movements where user_id = '${user.id}'`)).toBe(30);
  });

  it("counts a user's requests together, and apart from other users at the same address", async () => {
    const user = await signIn(firstApi);
    const sessions = [user, await signIn(secondApi, user.name)];
    const statuses = [];
    for (let index = 0; index < 22; index++) {
      statuses.push((await sessions[index % 2].sendRequest('POST', '/calendar/link', {})).status);
    }
    expect(statuses).toEqual([...Array(20).fill(400), 429, 429]);
    expect((await (await signIn(firstApi)).sendRequest('POST', '/calendar/link', LINK_REQUEST)).status).toBe(204);
  });

  it('keeps serving signed-in users at an address that has used up its sign-ins', async () => {
    const user = await signIn(firstApi);
    await connection.query('update rate_limit_counters set request_count = 1000000');
    await expect(signIn(secondApi)).rejects.toThrow('rate_limited');
    expect((await user.sendRequest('GET', '/sync/pull')).status).toBe(200);
  });

  it('leaves room in one window for the largest import and a first sync of it', async () => {
    const movements = Array.from({ length: 2_000 }, () => buildMovement());
    const user = await signIn(firstApi);
    const [importingDevice, newDevice] = [await createDevice(firstApi, user), await createDevice(secondApi, user)];
    await importingDevice.writeRecords((writer) => writer.saveRecords('movements', movements));
    for (const device of [importingDevice, newDevice]) await device.runSync();
    expect(await newDevice.listRecords('movements')).toHaveLength(movements.length);

    const scaledRequestCount = (await countRequests()) * (MAX_IMPORT_ROW_COUNT / movements.length);
    const { headers } = await fetch(`${firstApi.url}/sync/events`, { headers: user.headers });
    expect(scaledRequestCount).toBeLessThan(Number(headers.get('x-ratelimit-limit')));
  });
});

describe('faults during a push', () => {
  it('recovers requests, long polls and jobs after losing every database connection', async () => {
    const user = await signIn(firstApi);
    const [pollPromise] = await startLongPolls(secondApi, user);
    const { device, outcomePromise } = await startBlockedPush(firstApi, user);
    await runStatement(`alter database ${connection.database} allow_connections false`);
    await connection.query(`select pg_terminate_backend(pid) from ${OTHER_CONNECTIONS} and usename = user; commit`);
    expect(await outcomePromise).toBe('server_error');
    await waitUntil(async () => (await fetch(`${secondApi.url}/health`)).status === 503);

    await runStatement(`alter database ${connection.database} allow_connections true`);
    const listenerCountQuery = `select count(*) from ${OTHER_CONNECTIONS} and query = 'listen user_changes'`;
    await waitUntil(async () => (await queryNumber(listenerCountQuery)) === 2);
    expect(await countPushedRecords(user)).toEqual([0, 0]);

    await device.runSync();
    expect(await pollPromise).toMatchObject({ hasRecordChanges: true });
    expect(await countPushedRecords(user)).toEqual([1, 1]);

    await user.seedRecords({ tasks: [buildTask({ syncCalendar: true })] });
    await user.requestBody('POST', '/calendar/link', LINK_REQUEST);
    await waitUntil(async () => (await user.pullRecords('tasks'))[0].calendarEventId);
  });

  it('stores nothing of a push whose process is killed, and all of it once on the retry', async () => {
    const user = await signIn(secondApi);
    const { device, outcomePromise } = await startBlockedPush(firstApi, user);
    await firstApi.stopServer('SIGKILL');
    await connection.query('commit');
    expect([await outcomePromise, await countPushedRecords(user)]).toEqual(['offline', [0, 0]]);

    await (await createDevice(secondApi, user, device.storage)).runSync();
    expect(await countPushedRecords(user)).toEqual([1, 1]);
    expect(await device.countOutboxEntries()).toMatchObject({ unsentCount: 0 });
  });

  it('answers a waiting long poll and finishes the push before it exits on SIGTERM', async () => {
    const user = await signIn(secondApi);
    const [pollPromise] = await startLongPolls(secondApi, user);
    const { device, outcomePromise } = await startBlockedPush(secondApi, user);
    const exitCodePromise = secondApi.stopServer('SIGTERM');
    expect(await pollPromise).toMatchObject({ hasRecordChanges: false });

    await connection.query('commit');
    await outcomePromise;
    expect(await device.countOutboxEntries()).toMatchObject({ unsentCount: 0 });
    expect(await exitCodePromise).toBe(0);
  });
});
