import { getNextTimestamp } from '@libreta/domain';
import { readServerStatus } from '@libreta/mobile/src/sync';
import { eq, sql } from 'drizzle-orm';
import { beforeEach, expect, it, vi } from 'vitest';
import { buildTask } from '../../../test/support/records';
import { createTestDevice } from '../../../test/support/test-device';
import { createTestServer } from '../../../test/support/test-server';
import { resumeCalendarExports } from './export-requests';
import { calendarLinks } from './tables';
import { decryptToken } from './token-cipher';

const testServer = await createTestServer();
const { database, dependencies, signIn, runJobs } = testServer;
const { calendarClient, tokenEncryptionKey } = dependencies;
let user;
let googleSub;

const linkCalendar = () =>
  user.requestBody('POST', '/calendar/link', { code: 'c', codeVerifier: 'v', redirectUri: 'r' });
const listEvents = () => calendarClient.listEvents(googleSub);
const takeCalledMethods = () => calendarClient.calls.splice(0).map(({ method }) => method);

async function saveRecord(entity, record, fields) {
  Object.assign(record, fields, { updatedAt: getNextTimestamp(record.updatedAt, 0) });
  await user.seedRecords({ [entity]: [record] });
  await runJobs();
  return record;
}

beforeEach(async () => {
  user = await signIn();
  googleSub = `dev:${user.name}`;
  await linkCalendar();
  await runJobs();
  takeCalledMethods();
});

it('creates, updates and deletes the event of a synced task, with one call each', async () => {
  await saveRecord('tasks', buildTask());
  const task = await saveRecord('tasks', buildTask({ syncCalendar: true }));
  const expectedFields = { calendarEventId: listEvents()[0].id, updatedAt: task.updatedAt };
  expect((await user.pullRecords('tasks')).at(-1)).toMatchObject(expectedFields);

  await saveRecord('tasks', task, { priority: 3 });
  await saveRecord('tasks', task, { title: 'Renamed' });
  expect(listEvents()).toMatchObject([{ summary: 'Renamed' }]);
  await saveRecord('tasks', task, { syncCalendar: false });
  expect([listEvents(), takeCalledMethods()]).toEqual([[], ['insertEvent', 'updateEvent', 'deleteEvent']]);
});

it('exports the generated successor of a repeating task, and removes it when the completion is undone', async () => {
  const completion = { status: 'done', completedAt: '2027-03-15T15:00:00.000Z' };
  const task = await saveRecord('tasks', buildTask({ title: 'Gym', repeat: 'weekly', syncCalendar: true }), completion);
  expect(listEvents()).toMatchObject([{ summary: '✓ Gym' }, { summary: 'Gym', start: { date: '2027-03-22' } }]);
  await saveRecord('tasks', task, { status: 'open', completedAt: null });
  expect(listEvents()).toMatchObject([{ summary: 'Gym', start: { date: '2027-03-15' } }]);
});

it('moves timed events when the time zone changes', async () => {
  await saveRecord('tasks', buildTask({ time: '09:00', syncCalendar: true }));
  await saveRecord('preferences', (await user.pullRecords('preferences'))[0], { timeZone: 'Europe/Madrid' });
  expect(listEvents()).toMatchObject([{ start: { dateTime: '2027-03-15T08:00:00.000Z', timeZone: 'Europe/Madrid' } }]);
});

it('revokes the grant on disconnection, and catches up in the same calendar when linked again', async () => {
  const task = await saveRecord('tasks', buildTask({ syncCalendar: true }));
  await user.requestBody('DELETE', '/calendar/link');
  const newTasks = Array.from({ length: 45 }, () => buildTask({ title: 'New', syncCalendar: true }));
  await user.seedRecords({ tasks: newTasks });
  await saveRecord('tasks', task, { deleted: true });
  expect(takeCalledMethods()).toEqual(['insertEvent', 'revokeGrant']);

  await linkCalendar();
  await Promise.all([runJobs(), resumeCalendarExports(dependencies).then(runJobs)]);
  expect(listEvents().map(({ summary }) => summary)).toEqual(newTasks.map(({ title }) => title));
  expect(takeCalledMethods().filter((method) => method !== 'insertEvent')).toEqual(['exchangeCode', 'deleteEvent']);
});

it('skips a pending revocation once the user has linked again', async () => {
  await user.requestBody('DELETE', '/calendar/link');
  await linkCalendar();
  await runJobs();
  expect(takeCalledMethods()).toEqual(['exchangeCode']);
});

it('revokes the grant when the account is deleted', async () => {
  await user.requestBody('DELETE', '/account');
  await runJobs();
  expect(takeCalledMethods()).toEqual(['revokeGrant']);
});

it('accepts a push and a new link while Google is answering, and keeps that link if the old grant is refused', async () => {
  const task = buildTask({ syncCalendar: true });
  const revokedSession = calendarClient.openSession('"revoked"');
  calendarClient.revokedSubs.add('revoked');
  vi.spyOn(calendarClient, 'openSession').mockReturnValueOnce({
    async insertEvent() {
      await user.seedRecords({ tasks: [{ ...task, title: 'Edited', updatedAt: '2027-02-01T00:00:00.000Z' }] });
      await linkCalendar();
      return revokedSession.insertEvent();
    },
  });
  await saveRecord('tasks', task);
  expect(await user.pullRecords('preferences')).toMatchObject([{ calendarLinked: true }]);
  expect(listEvents()).toMatchObject([{ summary: 'Edited' }]);
});

it('tells a device of a revocation until the user disconnects, and keeps its tasks', async () => {
  const device = await createTestDevice(testServer, user);
  calendarClient.revokedSubs.add(googleSub);
  await saveRecord('tasks', buildTask({ syncCalendar: true }));
  await device.runSync();
  expect(await readServerStatus(device.database.reader)).toEqual({ calendarError: 'calendar_revoked' });
  expect(await device.listRecords('preferences')).toMatchObject([{ calendarLinked: false }]);
  expect(await device.listLiveRecords('tasks')).toHaveLength(1);

  await user.requestBody('DELETE', '/calendar/link');
  await device.runSync();
  expect(await readServerStatus(device.database.reader)).toEqual({});
});

it('resumes an export whose job was lost', async () => {
  await user.seedRecords({ tasks: [buildTask({ syncCalendar: true })] });
  await database.execute(sql`select graphile_worker.remove_job(${`export_calendar:${user.id}`})`);
  await runJobs();
  expect(listEvents()).toHaveLength(0);
  await resumeCalendarExports(dependencies);
  await runJobs();
  expect(listEvents()).toHaveLength(1);
});

it('stores the refresh token so that only its key and its user decrypt it', async () => {
  const [{ encryptedRefreshToken }] = await database
    .select()
    .from(calendarLinks)
    .where(eq(calendarLinks.userId, user.id));
  expect(atob(encryptedRefreshToken)).not.toContain(googleSub);
  expect(decryptToken(tokenEncryptionKey, googleSub, encryptedRefreshToken)).toContain(googleSub);
  expect(() => decryptToken(tokenEncryptionKey, 'another', encryptedRefreshToken)).toThrow('TOKEN_ENCRYPTION_KEY');
  expect(() => decryptToken(Buffer.alloc(32), googleSub, encryptedRefreshToken)).toThrow('TOKEN_ENCRYPTION_KEY');
});
