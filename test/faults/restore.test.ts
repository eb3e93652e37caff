import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { ENTITY_NAMES, indexById } from '@libreta/domain';
import { selectRecords } from '@libreta/server/sync/entity-tables';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { buildMovement, buildNote, buildRule, buildTask } from '../support/records';
import { REPOSITORY_DIRECTORY } from '../support/server-process';
import { createTestDevice } from '../support/test-device';
import { createTestServer } from '../support/test-server';

const runCommand = promisify(execFile);
const testServer = await createTestServer({ pullPageSize: 10 });
const { database, databaseUrl, dependencies, clock, signIn, runJobs } = testServer;
const dumpDirectory = mkdtempSync(path.join(tmpdir(), 'libreta-dump-'));
const dumpPath = path.join(dumpDirectory, 'libreta.dump');
afterAll(() => rmSync(dumpDirectory, { recursive: true }));

const [editedMovement, deletedMovement] = [buildMovement({ note: 'Original' }), buildMovement({ note: 'Deleted' })];
const [editedNote, conflictingNote] = [buildNote({ title: 'Edited' }), buildNote({ title: 'Conflicting' })];
const devices = {};

async function openDevice(userName, storage) {
  const device = await createTestDevice(testServer, await signIn(userName), { storage });
  await device.runSync();
  return device;
}

async function syncDevices(...userDevices) {
  for (const device of [...userDevices, ...userDevices]) await device.runSync();
}

async function writeBeforeDump() {
  const user = await signIn('Ana');
  await user.seedRecords({ movements: [editedMovement, deletedMovement], notes: [editedNote, conflictingNote] });
  await user.requestBody('POST', '/calendar/link', { code: 'c', codeVerifier: 'v', redirectUri: 'r' });
  await runJobs();
  Object.assign(devices, { phone: await openDevice('Ana'), staleLaptop: await openDevice('Ana') });
  for (const bodyHtml of ['<p>1</p>', '<p>2</p>']) {
    await devices.phone.updateRecord('notes', editedNote.id, { bodyHtml });
    await devices.phone.runSync();
  }
  await (await signIn('Carla')).seedRecords({ movements: [buildMovement()] });
}

/** Returns the ids of the accounts that it deletes. */
async function writeAfterDump() {
  const { phone, staleLaptop } = devices;
  clock.nowMs += 86_400_000;
  await phone.updateRecord('movements', editedMovement.id, { note: 'Edited' });
  await phone.updateRecord('movements', deletedMovement.id, { deleted: true });
  await phone.saveRecord('recurringRules', buildRule({ startDate: '2027-03-01' }));
  await phone.saveRecord('tasks', buildTask({ syncCalendar: true }));
  await phone.updateRecord('notes', editedNote.id, { bodyHtml: '<p>3</p>' });
  await phone.updateRecord('notes', conflictingNote.id, { bodyHtml: '<p>yerba</p>' });
  await phone.runSync();
  await runJobs();

  clock.nowMs += 60_000;
  await staleLaptop.updateRecord('notes', conflictingNote.id, { bodyHtml: '<p>pan</p>' });
  for (const [deviceName, userName] of Object.entries({ newSession: 'Ana', newAccount: 'Bruno' })) {
    devices[deviceName] = await openDevice(userName);
    await devices[deviceName].saveRecord('movements', buildMovement({ note: deviceName }));
    await devices[deviceName].runSync();
  }
  const deletedUsers = [await signIn('Carla'), await signIn('Diego')];
  for (const user of deletedUsers) await user.requestBody('DELETE', '/account');
  return deletedUsers.map(({ id }) => id);
}

let deletedUserIds;
beforeAll(async () => {
  await writeBeforeDump();
  await runCommand('pg_dump', ['--format=custom', `--file=${dumpPath}`, databaseUrl]);
  deletedUserIds = await writeAfterDump();
  await runCommand('pg_restore', [
    '--clean',
    '--no-owner',
    '--single-transaction',
    `--dbname=${databaseUrl}`,
    dumpPath,
  ]);
  expect(await selectRecords(database, devices.phone.user.id, 'recurringRules')).toEqual([]);
  await runCommand('npm', ['run', 'restore:finish', '--', ...deletedUserIds], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
  clock.nowMs += 3_600_000;
});

it('converges on every change since the dump, with one event per task and a copy only of conflicting text', async () => {
  await expect(devices.newSession.runSync()).rejects.toMatchObject({ code: 'unauthorized' });
  await devices.staleLaptop.runSync();
  const userDevices = [devices.staleLaptop, devices.phone, await openDevice('Ana', devices.newSession.storage)];
  await runJobs();
  await syncDevices(...userDevices);

  for (const device of userDevices) {
    expect(await device.countOutboxEntries()).toMatchObject({ unsentCount: 0 });
    for (const entity of ENTITY_NAMES) {
      const serverRecords = await selectRecords(database, device.user.id, entity);
      expect(indexById(await device.listRecords(entity))).toEqual(indexById(serverRecords));
    }
  }
  const listValues = async (entity, field) =>
    (await devices.staleLaptop.listLiveRecords(entity)).map((record) => record[field]).sort();
  expect(await listValues('movements', 'note')).toEqual(['Edited', 'Rent', 'newSession']);
  expect(await listValues('notes', 'bodyHtml')).toEqual(['<p>3</p>', '<p>pan</p>', '<p>yerba</p>']);
  const [calendarEventId] = await listValues('tasks', 'calendarEventId');
  expect(dependencies.calendarClient.listEvents('dev:Ana')).toMatchObject([{ id: calendarEventId }]);
});

it('gives an account that is newer than the dump its id and its records again', async () => {
  const device = await openDevice('Bruno', devices.newAccount.storage);
  expect(device.user.id).toBe(devices.newAccount.user.id);
  expect(await (await signIn('Bruno')).pullRecords('movements')).toMatchObject([{ note: 'newAccount' }]);
});

it.each(['Carla', 'Diego'])('keeps the account of %s deleted, and never reuses its id', async (userName) => {
  const user = await signIn(userName);
  expect(deletedUserIds).not.toContain(user.id);
  expect(await user.pullRecords('movements')).toEqual([]);
});

it('sanitizes a note that is uploaded again like any other', async () => {
  const user = await signIn();
  const note = buildNote({ bodyHtml: '<p onclick="run()">pan</p>' });
  await user.seedRecords({ notes: [{ ...note, baseUpdatedAt: note.updatedAt }] });
  expect(await user.pullRecords('notes')).toMatchObject([{ bodyHtml: '<p>pan</p>' }]);
});
