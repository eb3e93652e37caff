import { randomUUID } from 'node:crypto';
import { completeRecord, produceRuleMovements } from '@libreta/domain';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';
import { buildMovement, buildRule, buildTemplate } from '../../../test/support/records';
import { createTestServer, TEST_START_MS } from '../../../test/support/test-server';
import { enqueueJobs } from '../jobs/enqueue-jobs';
import { writeUserRecords } from '../sync/record-writer';
import { recurringRules } from '../sync/tables';
import { postDueRules } from './post-due-rules';

const testServer = await createTestServer();
const { database, dependencies, clock } = testServer;

beforeEach(() => void (clock.nowMs = TEST_START_MS));

async function createUserWithRule(ruleFields, timeZone) {
  const user = await testServer.signIn(undefined, { timeZone });
  const rule = buildRule({ startDate: '2027-04-01', ...ruleFields });
  await user.seedRecords({ recurringRules: [rule] });
  return { ...user, rule, listDates: async () => (await user.pullRecords('movements')).map(({ date }) => date) };
}

async function runScheduledJob(timestamp) {
  clock.nowMs = Date.parse(timestamp);
  await enqueueJobs(database, [{ name: 'enqueue_due_rules', payload: {} }]);
  await testServer.runJobs();
}

it('posts for each user when the date starts in their own time zone', async () => {
  const timeZones = ['Pacific/Kiritimati', 'America/Buenos_Aires', 'Pacific/Honolulu'];
  const users = await Promise.all(timeZones.map((timeZone) => createUserWithRule({}, timeZone)));
  for (const [timestamp, expectedCounts] of [
    ['2027-03-31T10:05Z', [1, 0, 0]],
    ['2027-04-01T02:05Z', [1, 0, 0]],
    ['2027-04-01T03:05Z', [1, 1, 0]],
    ['2027-04-01T10:05Z', [1, 1, 1]],
  ]) {
    await runScheduledJob(timestamp);
    expect(await Promise.all(users.map(async (user) => (await user.listDates()).length))).toEqual(expectedCounts);
  }
});

it('posts every missed date once when several processes run the same batch', async () => {
  const user = await createUserWithRule({ frequency: 'weekly' });
  clock.nowMs = Date.parse('2027-04-16T12:00Z');
  await Promise.all([1, 2, 3].map(() => postDueRules(dependencies, { userIds: [user.id] })));
  expect(await user.listDates()).toEqual(['2027-04-01', '2027-04-08', '2027-04-15']);
  expect(await user.pullRecords('recurringRules')).toMatchObject([
    { lastPostedDate: '2027-04-15', updatedAt: user.rule.updatedAt },
  ]);
});

it('stops selecting a plan after its last installment, and refuses a change of its count', async () => {
  const user = await createUserWithRule({ startDate: '2027-02-20', installmentCount: 2 });
  await runScheduledJob('2027-04-25T12:00Z');
  expect(await user.listDates()).toEqual(['2027-02-20', '2027-03-20']);
  expect(await database.select().from(recurringRules).where(eq(recurringRules.userId, user.id))).toMatchObject([
    { nextDueDate: null },
  ]);
  const { rejectedRecords } = await user.pushChanges({ recurringRules: [{ ...user.rule, installmentCount: 4 }] });
  expect(rejectedRecords).toMatchObject([{ code: 'schedule_changed' }]);
});

it('skips a deleted account, and posts for the rest of a batch when one user fails', async () => {
  const [failingUser, user] = [await createUserWithRule(), await createUserWithRule()];
  const setTemplate = (template) =>
    database.update(recurringRules).set({ template }).where(eq(recurringRules.userId, failingUser.id));
  const payload = { userIds: [randomUUID(), failingUser.id, user.id] };
  clock.nowMs = Date.parse('2027-04-01T12:00Z');
  await setTemplate({ ...failingUser.rule.template, currency: null });
  await expect(postDueRules(dependencies, payload)).rejects.toThrow('1 of 3 users');
  expect(await user.listDates()).toEqual(['2027-04-01']);

  await setTemplate(failingUser.rule.template);
  await postDueRules(dependencies, payload);
  expect(await failingUser.listDates()).toEqual(['2027-04-01']);
});

it('posts for the rest of a batch while one user is locked, and for that user afterwards', async () => {
  const [lockedUser, user] = [await createUserWithRule(), await createUserWithRule()];
  clock.nowMs = Date.parse('2027-04-01T12:00Z');
  const { jobPromise } = await writeUserRecords(dependencies, lockedUser.id, async () => {
    const jobPromise = postDueRules(dependencies, { userIds: [lockedUser.id, user.id] });
    await expect.poll(user.listDates, { timeout: 30_000 }).toEqual(['2027-04-01']);
    return { jobPromise };
  });
  await jobPromise;
  expect(await lockedUser.listDates()).toEqual(['2027-04-01']);
});

it('keeps apart users whose rules share an id, over several pages, and leaves an edited occurrence alone', async () => {
  const users = [await testServer.signIn(), await testServer.signIn(), await testServer.signIn()];
  const rules = Array.from({ length: 500 }, () => buildRule({ startDate: '2027-04-01' }));
  for (const user of users) {
    const template = buildTemplate({ note: user.name });
    await user.seedRecords({ recurringRules: rules.map((rule) => ({ ...rule, template })) });
  }
  const [{ id }] = produceRuleMovements(completeRecord('recurringRules', rules[0], undefined), '2027-04-01');
  const editedMovement = buildMovement({ id, note: users[0].name });
  await users[0].seedRecords({ movements: [editedMovement] });

  await runScheduledJob('2027-04-01T12:00Z');
  for (const user of users) {
    expect((await user.pullRecords('movements')).map(({ note }) => note)).toEqual(Array(500).fill(user.name));
  }
  expect((await users[0].pullRecords('movements'))[0]).toMatchObject(editedMovement);
});
