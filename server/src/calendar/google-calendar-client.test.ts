import { hash } from 'node:crypto';
import { CALENDAR_SCOPE, getNextTimestamp } from '@libreta/domain';
import { sql } from 'drizzle-orm';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { buildApiError } from '../../../test/support/loopback-calendar-api';
import { startLoopbackGoogle } from '../../../test/support/loopback-google';
import { buildTask } from '../../../test/support/records';
import { createTestServer } from '../../../test/support/test-server';
import { createLogger } from '../logger';
import { createGoogleCalendarClient } from './google-calendar-client';

const TOKEN_CALL = /^POST \/token/;
const INSERT_CALL = /^POST .*\/events/;
const UPDATE_CALL = /^PUT /;
const DELETE_CALL = /^DELETE /;

const google = await startLoopbackGoogle();
afterAll(google.stopServer);
const logLines = [];
const testServer = await createTestServer({
  logger: createLogger('warn', { write: (line) => logLines.push(line) }),
  calendarClient: createGoogleCalendarClient(google.environment),
});
const { database, signIn } = testServer;
let user;
let task;

/** graphile-worker stores a job's outcome without awaiting the statement. */
async function runJobs() {
  await testServer.runJobs();
  const countLockedJobs = () => database.$count(sql`graphile_worker.jobs`, sql`locked_at is not null`);
  await expect.poll(countLockedJobs, { timeout: 30_000, interval: 5 }).toBe(0);
}

function requestLink(consentParameters) {
  const [codeVerifier, redirectUri] = ['verifier', 'https://libreta.test/auth/callback'];
  const code = google.issueCode({
    sub: `dev:${user.name}`,
    scope: `openid ${CALENDAR_SCOPE}`,
    access_type: 'offline',
    prompt: 'consent',
    redirect_uri: redirectUri,
    code_challenge: hash('sha256', codeVerifier, 'base64url'),
    ...consentParameters,
  });
  return user.sendRequest('POST', '/calendar/link', { code, codeVerifier, redirectUri });
}

async function saveTask(fields) {
  task = { ...task, ...fields, updatedAt: getNextTimestamp(task.updatedAt, 0) };
  await user.seedRecords({ tasks: [task] });
  await runJobs();
}

function failCalls(callPattern, statusCode, reason) {
  const body = callPattern === TOKEN_CALL ? { error: reason } : buildApiError(statusCode, reason);
  google.interceptRequest = (line, reply) =>
    callPattern.test(line) && reply.code(statusCode).send(reason ? body : '<html>');
}

async function retryJobs() {
  google.interceptRequest = undefined;
  await database.execute(
    sql`select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at := now())`,
  );
  await runJobs();
}

async function readLinkState() {
  const { changes, calendarError } = await user.requestBody('GET', '/sync/pull');
  return { calendarLinked: changes.preferences[0].calendarLinked, calendarError };
}

const listSummaries = () => google.listEvents().map(({ summary }) => summary);

beforeEach(async () => {
  google.interceptRequest = undefined;
  google.calendars.clear();
  user = await signIn();
  task = buildTask({ title: 'Dentist', syncCalendar: true });
});

describe('linking', () => {
  it.each([
    [400, 'calendar_code_refused', { code_challenge: 'another' }],
    [403, 'calendar_account_mismatch', { sub: 'another' }],
    [403, 'calendar_scope_missing', { scope: 'openid' }],
  ])('answers %i %s to a consent with %j', async (status, code, consentParameters) => {
    expect(await requestLink(consentParameters)).toMatchObject({ status, body: { code } });
    expect(await readLinkState()).toEqual({ calendarLinked: false });
  });

  it("reports a refused client as the operator's fault, never as a 401", async () => {
    failCalls(TOKEN_CALL, 401, 'invalid_client');
    expect(await requestLink()).toMatchObject({ status: 503, body: { code: 'calendar_misconfigured' } });
  });
});

describe('a linked calendar', () => {
  beforeEach(() => requestLink().then(runJobs));

  it.each([
    [400, 'invalid_grant', TOKEN_CALL],
    [401, 'authError', INSERT_CALL],
    [403, 'insufficientPermissions', INSERT_CALL],
  ])('is revoked by %i %s, and catches up when linked again', async (statusCode, reason, callPattern) => {
    failCalls(callPattern, statusCode, reason);
    await saveTask();
    expect(await readLinkState()).toEqual({ calendarLinked: false, calendarError: 'calendar_revoked' });

    google.interceptRequest = undefined;
    await requestLink().then(runJobs);
    expect(await readLinkState()).toEqual({ calendarLinked: true });
    expect([listSummaries(), google.calendars.size]).toEqual([['Dentist'], 1]);
  });

  it.each([
    [403, 'rateLimitExceeded', INSERT_CALL, 'google_unavailable'],
    [403, 'userRateLimitExceeded', INSERT_CALL, 'google_unavailable'],
    [403, 'quotaExceeded', INSERT_CALL, 'google_unavailable'],
    [429, 'rateLimitExceeded', INSERT_CALL, 'google_unavailable'],
    [500, 'backendError', INSERT_CALL, 'google_unavailable'],
    [503, 'temporarily_unavailable', TOKEN_CALL, 'google_unavailable'],
    [404, undefined, INSERT_CALL, 'google_unavailable'],
    [401, 'invalid_client', TOKEN_CALL, 'calendar_misconfigured'],
    [403, 'accessNotConfigured', INSERT_CALL, 'calendar_misconfigured'],
  ])('stays linked after %i %s, and retries later', async (statusCode, reason, callPattern, loggedCode) => {
    failCalls(callPattern, statusCode, reason);
    logLines.length = 0;
    await saveTask();
    expect([await readLinkState(), listSummaries()]).toEqual([{ calendarLinked: true }, []]);
    expect(logLines.join()).toContain(loggedCode);
    expect(logLines.join()).not.toMatch(/refresh-|loopback-secret|Dentist/);

    await retryJobs();
    expect([listSummaries(), google.calendars.size]).toEqual([['Dentist'], 1]);
  });

  it('refreshes an expired access token and goes on', async () => {
    google.interceptRequest = (line) => {
      if (!INSERT_CALL.test(line)) return;
      google.accessTokens.clear();
      google.interceptRequest = undefined;
    };
    await saveTask();
    expect([await readLinkState(), listSummaries()]).toEqual([{ calendarLinked: true }, ['Dentist']]);
  });

  it.each([404, 410])('takes %i on delete as done', async (statusCode) => {
    await saveTask();
    failCalls(DELETE_CALL, statusCode, statusCode === 404 ? 'notFound' : 'deleted');
    await saveTask({ deleted: true });
    expect(await user.pullRecords('tasks')).toMatchObject([{ calendarEventId: null }]);
  });

  it('creates a deleted calendar again, with every event', async () => {
    await user.seedRecords({ tasks: [buildTask({ title: 'Bank', syncCalendar: true })] });
    await saveTask();
    google.calendars.clear();
    await saveTask({ time: '09:30' });
    expect([listSummaries().sort(), google.calendars.size]).toEqual([['Bank', 'Dentist'], 1]);
  });

  it('restores a deleted event under its id after a 409', async () => {
    for (const syncCalendar of [true, false, true]) await saveTask({ syncCalendar });
    expect(google.listEvents()).toMatchObject([{ id: task.id.replaceAll('-', '') }]);
  });

  it.each([
    [403, 'forbidden'],
    [404, 'notFound'],
    [410, 'deleted'],
  ])('takes a new id when restoring gives %i %s', async (statusCode, reason) => {
    failCalls(UPDATE_CALL, statusCode, reason);
    for (const syncCalendar of [true, false, true]) await saveTask({ syncCalendar });
    const expectedId = `${task.id.replaceAll('-', '')}v1`;
    expect(google.listEvents()).toMatchObject([{ id: expectedId }]);
    expect(await user.pullRecords('tasks')).toMatchObject([{ calendarEventId: expectedId }]);
  });

  it('exports the other tasks when one event is refused', async () => {
    await saveTask();
    failCalls(UPDATE_CALL, 400, 'invalid');
    await saveTask({ title: 'Refused' });
    await saveTask(buildTask({ title: 'Bank' }));
    expect(listSummaries()).toEqual(['Dentist', 'Bank']);
  });

  it('retries the revocation after an outage, and accepts a grant that is already gone', async () => {
    failCalls(/^POST \/revoke/, 503, 'backendError');
    await user.requestBody('DELETE', '/calendar/link');
    await requestLink();
    await user.requestBody('DELETE', '/calendar/link');
    await runJobs();
    expect(google.refreshTokens.size).toBeGreaterThan(0);
    await retryJobs();
    expect([google.refreshTokens.size, await database.$count(sql`graphile_worker.jobs`)]).toEqual([0, 0]);
  });

  describe("after a crash between Google's answer and the commit", () => {
    /** Google applies the next call of `callPattern`, but the job has lost its connection by the time it answers. */
    function terminateJobDuring(callPattern) {
      google.interceptRequest = async (line) => {
        if (!callPattern.test(line)) return;
        google.interceptRequest = undefined;
        await database.execute(sql`
          select pg_terminate_backend(pid, 5000) from pg_locks
          where locktype = 'advisory' and database = (select oid from pg_database where datname = current_database())
        `);
      };
    }

    it('creates no second event', async () => {
      terminateJobDuring(INSERT_CALL);
      await saveTask();
      expect([listSummaries(), await user.pullRecords('tasks')]).toMatchObject([
        ['Dentist'],
        [{ calendarEventId: null }],
      ]);
      await retryJobs();
      const [{ calendarEventId }] = await user.pullRecords('tasks');
      expect(google.listEvents()).toMatchObject([{ id: calendarEventId }]);
    });

    it('removes the event of a task that was deleted before the retry', async () => {
      terminateJobDuring(INSERT_CALL);
      await saveTask();
      await saveTask({ deleted: true });
      expect(listSummaries()).toEqual([]);
    });

    it.each([
      [UPDATE_CALL, { title: 'Doctor' }],
      [DELETE_CALL, { deleted: true }],
    ])('reverts %s when the edit was undone before the retry', async (callPattern, fields) => {
      await saveTask();
      terminateJobDuring(callPattern);
      await saveTask(fields);
      expect(listSummaries()).not.toEqual(['Dentist']);
      await saveTask({ title: 'Dentist', deleted: false });
      expect(listSummaries()).toEqual(['Dentist']);
    });
  });
});
