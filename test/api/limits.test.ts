import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { addDaysToDate, DEFAULT_TIME_ZONE, getDateInTimeZone, splitIntoChunks } from '@libreta/domain';
import { afterAll, expect, it } from 'vitest';
import { signInApiUser } from '../support/api-user';
import { buildMovement, buildNote, buildRule, buildWalk } from '../support/records';
import { startTemporaryServer } from '../support/server-process';
import { buildGroupImport } from './support/valid-requests';

const MEGABYTE = 1024 * 1024;

// A request that exhausts the heap ends the process, which fails its test.
const server = await startTemporaryServer('dev/server/start-api.ts', { NODE_OPTIONS: '--max-old-space-size=256' });
afterAll(server.stopServer);

const signIn = () => signInApiUser((path, init) => fetch(server.url + path, init));
const repeatItem = (item, count) => new Array(count).fill(item);

it.each([
  ['note_too_large', 'notes', () => buildNote({ bodyHtml: 'a'.repeat(MEGABYTE + 1) })],
  ['note_too_large', 'notes', () => buildNote({ bodyHtml: '&'.repeat(MEGABYTE) })],
  ['note_too_deep', 'notes', () => buildNote({ bodyHtml: '<div>'.repeat(200_000) })],
  ['walk_too_long', 'walks', () => buildWalk({ points: repeatItem({ lat: 0, lng: 0, t: 0 }, 50_001) })],
  ['rule_too_old', 'recurringRules', () => buildRule({ frequency: 'weekly', startDate: '1990-01-01' })],
  ['invalid_value', 'recurringRules', () => buildRule({ templateChanges: repeatItem({}, 1_000_000) })],
  ['invalid_value', 'movements', () => buildMovement({ note: repeatItem([0], 1_000_000) })],
  ['date_invalid', 'movements', () => buildMovement({ date: '1969-12-31' })],
  ['date_invalid', 'movements', () => buildMovement({ date: '2101-01-01' })],
  ['amount_too_large', 'movements', () => buildMovement({ amountMinor: 100_000_000_000 })],
])('rejects with %s a record of %s, and stores the rest of the push', async (code, entity, buildRecord) => {
  const user = await signIn();
  const [record, validRecord] = [buildRecord(), buildMovement()];
  const changes = { [entity]: [record] };
  (changes.movements ??= []).push(validRecord);
  expect((await user.pushChanges(changes)).rejectedRecords).toEqual([{ entity, id: record.id, code }]);
  expect(await user.pullRecords('movements')).toMatchObject([validRecord]);
});

it('rejects the 501st recurring rule', async () => {
  const recurringRules = Array.from({ length: 501 }, () => buildRule({ startDate: '2100-01-01' }));
  const { rejectedRecords } = await (await signIn()).pushChanges({ recurringRules });
  expect(rejectedRecords).toMatchObject([{ id: recurringRules[500].id, code: 'too_many_rules' }]);
});

it('accepts weekly rules that start twenty years back, and serves another user meanwhile', async () => {
  const [user, otherUser] = await Promise.all([signIn(), signIn()]);
  const startDate = addDaysToDate(getDateInTimeZone(Date.now(), DEFAULT_TIME_ZONE), -7 * 1_043);
  // The `limits` benchmark pushes all 500, which takes ten times as long.
  const recurringRules = Array.from({ length: 50 }, () => buildRule({ frequency: 'weekly', startDate }));
  const pushPromise = user.seedRecords({ recurringRules });
  await otherUser.seedRecords({ movements: [buildMovement()] });
  expect(await user.pullRecords('recurringRules')).toEqual([]);
  await pushPromise;
  expect(await user.pullRecords('movements')).toHaveLength(50 * 1_044);
});

it.each([
  ['too_many_records', () => repeatItem(buildMovement(), 5_001)],
  ['too_many_records', () => repeatItem({}, 2_700_000)],
])('refuses a whole push with %s', async (code, buildMovements) => {
  const body = { deviceId: 'phone', changes: { movements: buildMovements() } };
  expect(await (await signIn()).sendRequest('POST', '/sync/push', body)).toMatchObject({ status: 413, body: { code } });
});

// The server closes the connection with its answer, so a client that is still writing may get EPIPE instead.
it('refuses a push of over 8 MB before its body arrives', async () => {
  const headers = {
    ...(await signIn()).headers,
    'content-type': 'application/json',
    'content-length': 8 * MEGABYTE + 1,
  };
  const request = http.request(`${server.url}/sync/push`, { method: 'POST', headers });
  request.flushHeaders();
  const [response] = await once(request, 'response');
  expect({ status: response.statusCode, body: await json(response) }).toMatchObject({
    status: 413,
    body: { code: 'body_too_large' },
  });
  request.destroy();
});

it('refuses a small push that would load or return many large stored records', async () => {
  const user = await signIn();
  const notes = Array.from({ length: 21 }, () => buildNote({ bodyHtml: 'a'.repeat(MEGABYTE) }));
  for (const chunk of splitIntoChunks(notes, 7)) await user.seedRecords({ notes: chunk });
  const body = { deviceId: 'phone', changes: { notes: notes.map(({ id }) => buildNote({ id })) } };
  expect((await user.sendRequest('POST', '/sync/push', body)).body.code).toBe('body_too_large');
});

it('does not repeat a long entity name for each rejected record', async () => {
  const { rejectedRecords } = await (await signIn()).pushChanges({ ['a'.repeat(MEGABYTE)]: repeatItem({}, 5_000) });
  expect(JSON.stringify(rejectedRecords).length).toBeLessThan(MEGABYTE);
});

it('refuses the 101st member of a group, whether imported, added or joining', async () => {
  const [owner, otherUser] = await Promise.all([signIn(), signIn()]);
  const { id, joinCode } = await owner.requestBody('POST', '/groups/import', buildGroupImport(100));
  const responses = [
    await owner.sendRequest('POST', '/groups/import', buildGroupImport(101)),
    await owner.sendRequest('POST', `/groups/${id}/members`, { id: randomUUID(), guestName: 'Ana' }),
    await otherUser.sendRequest('POST', '/groups/join', { code: joinCode }),
  ];
  expect(responses.map(({ body }) => body.code)).toEqual(repeatItem('too_many_members', 3));
});

it.each([
  ['too_many_entries', 'rows', 1_000_000],
  ['too_many_members', 'members', 1_000_000],
  ['invalid_value', 'rows', 20_000],
])('refuses with %s a group import whose %s has %i empty items', async (code, field, itemCount) => {
  const body = { ...buildGroupImport(), [field]: repeatItem({}, itemCount) };
  expect(await (await signIn()).sendRequest('POST', '/groups/import', body)).toMatchObject({
    status: 400,
    body: { code },
  });
});
