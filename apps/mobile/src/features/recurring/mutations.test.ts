import { MAX_RECURRING_RULE_COUNT } from '@libreta/domain';
import { enqueueDueRules } from '@libreta/server/recurring/enqueue-due-rules';
import { expect, it } from 'vitest';
import { buildRule } from '../../../../../test/support/records';
import { createTestDevice } from '../../../../../test/support/test-device';
import { createTestServer } from '../../../../../test/support/test-server';
import { postDueOccurrences } from '../../sync';
import { createRule, deleteFuturePostings, deleteRule, endRule, updateFuturePostings, updateRule } from './mutations';

const testServer = await createTestServer();

function setToday(date) {
  testServer.clock.nowMs = Date.parse(`${date}T15:00:00Z`);
}

/** Two synced devices on 15 March, with a rule of 1.000 on the 10th of each month since January. */
async function createScenario() {
  setToday('2027-03-15');
  const user = await testServer.signIn();
  const devices = [await createTestDevice(testServer, user), await createTestDevice(testServer, user)];
  const rule = buildRule();
  await devices[0].writeRecords((writer) => createRule(writer, rule));
  for (const device of devices) await device.runSync();

  /** Every replica posts on its own up to `date`; after syncing each must hold `expectedPostings`. */
  async function expectPostingsOn(date, expectedPostings) {
    setToday(date);
    for (const device of devices) await postDueOccurrences(device);
    await enqueueDueRules(testServer.dependencies);
    await testServer.runJobs();
    for (const device of [...devices, ...devices]) await device.runSync();
    const replicas = await Promise.all([
      user.pullRecords('movements'),
      ...devices.map((device) => device.listRecords('movements')),
    ]);
    for (const movements of replicas) expect(formatPostings(movements)).toEqual(expectedPostings);
  }
  return { user, phone: devices[0], laptop: devices[1], ruleId: rule.id, expectPostingsOn };
}

function formatPostings(movements) {
  const liveMovements = movements.filter(({ deleted }) => !deleted);
  return liveMovements.map(({ date, amountMinor }) => `${date.slice(5)} ${amountMinor / 100}`).sort();
}

const INITIAL_POSTINGS = ['01-10 1000', '02-10 1000', '03-10 1000'];

it('keeps each occurrence once when two offline devices and the server all post it', async () => {
  const { phone, laptop, expectPostingsOn } = await createScenario();
  const expectedPostings = [...INITIAL_POSTINGS, '04-10 1000', '05-10 1000'];
  setToday('2027-05-10');
  for (const device of [phone, laptop]) {
    await postDueOccurrences(device);
    expect(formatPostings(await device.listRecords('movements'))).toEqual(expectedPostings);
  }
  await expectPostingsOn('2027-05-10', expectedPostings);
});

it('posts neither a deleted nor a moved occurrence again', async () => {
  const { phone, expectPostingsOn } = await createScenario();
  setToday('2027-05-10');
  await postDueOccurrences(phone);
  const ids = Object.fromEntries((await phone.listRecords('movements')).map(({ date, id }) => [date, id]));
  await phone.updateRecord('movements', ids['2027-04-10'], { deleted: true });
  await phone.updateRecord('movements', ids['2027-05-10'], { date: '2027-05-07' });
  await expectPostingsOn('2027-05-11', [...INITIAL_POSTINGS, '05-07 1000']);
});

it('changes the amount from now on, and a later edit from a stale device reprices nothing', async () => {
  const { phone, laptop, ruleId, expectPostingsOn } = await createScenario();
  await phone.writeRecords((writer) => updateRule(writer, ruleId, { posting: { amountMinor: 120_000 } }));
  setToday('2027-04-20');
  await laptop.writeRecords((writer) => updateRule(writer, ruleId, { posting: { amountMinor: 150_000 } }));
  await expectPostingsOn('2027-05-10', [...INITIAL_POSTINGS, '04-10 1200', '05-10 1500']);
});

it('applies a change to the later postings, posted or not', async () => {
  const { phone, ruleId, expectPostingsOn } = await createScenario();
  await phone.writeRecords((writer) => updateFuturePostings(writer, ruleId, '2027-02-10', { amountMinor: 120_000 }));
  await expectPostingsOn('2027-04-10', ['01-10 1000', '02-10 1000', '03-10 1200', '04-10 1200']);
});

it('deletes the later postings and ends the rule', async () => {
  const { phone, ruleId, expectPostingsOn } = await createScenario();
  await phone.writeRecords((writer) => deleteFuturePostings(writer, ruleId, '2027-01-10'));
  await expectPostingsOn('2027-06-10', ['01-10 1000']);
});

it('keeps the movements of a deleted rule and posts no more', async () => {
  const { phone, ruleId, expectPostingsOn } = await createScenario();
  await phone.writeRecords((writer) => deleteRule(writer, ruleId));
  await expectPostingsOn('2027-06-10', INITIAL_POSTINGS);
});

it('restarts an ended rule without posting the dates in between', async () => {
  const { phone, laptop, ruleId, expectPostingsOn } = await createScenario();
  await phone.writeRecords((writer) => endRule(writer, ruleId));
  await expectPostingsOn('2027-05-20', INITIAL_POSTINGS);
  await laptop.writeRecords((writer) => updateRule(writer, ruleId, { endDate: null }));
  await expectPostingsOn('2027-06-10', [...INITIAL_POSTINGS, '06-10 1000']);
});

it('starts one new rule when two devices make the same change of schedule', async () => {
  const { phone, laptop, ruleId, expectPostingsOn } = await createScenario();
  const schedule = { frequency: 'weekly', startDate: '2027-04-01' };
  for (const device of [phone, laptop]) await device.writeRecords((writer) => updateRule(writer, ruleId, { schedule }));
  await expectPostingsOn('2027-04-10', [...INITIAL_POSTINGS, '04-01 1000', '04-08 1000']);
});

it('refuses a new schedule that overlaps what is posted', async () => {
  const { phone, ruleId, expectPostingsOn } = await createScenario();
  const schedule = { frequency: 'weekly', startDate: '2027-03-10' };
  await expect(phone.writeRecords((writer) => updateRule(writer, ruleId, { schedule }))).rejects.toMatchObject({
    code: 'date_already_posted',
  });
  await expectPostingsOn('2027-04-10', [...INITIAL_POSTINGS, '04-10 1000']);
});

it('refuses a rule past the limits and stores nothing', async () => {
  const { phone } = await createScenario();
  const expectRefusal = (fields, code) =>
    expect(phone.writeRecords((writer) => createRule(writer, buildRule(fields)))).rejects.toMatchObject({ code });
  await expectRefusal({ startDate: '2007-03-14' }, 'rule_too_old');
  await expectRefusal({ startDate: '2100-11-01', installmentCount: 3 }, 'date_invalid');
  const rules = Array.from({ length: MAX_RECURRING_RULE_COUNT - 1 }, () => buildRule({ startDate: '2030-01-01' }));
  await phone.writeRecords((writer) => writer.saveRecords('recurringRules', rules));
  await expectRefusal({}, 'too_many_rules');
  expect(formatPostings(await phone.listRecords('movements'))).toEqual(INITIAL_POSTINGS);
});

it.each([
  ['phone', 'laptop'],
  ['laptop', 'phone'],
])('posts one schedule when the %s reschedules and the stale %s then reprices', async (firstName, staleName) => {
  const { ruleId, expectPostingsOn, ...devices } = await createScenario();
  const schedule = { frequency: 'monthly', startDate: '2027-04-05' };
  await devices[firstName].writeRecords((writer) => updateRule(writer, ruleId, { schedule }));
  setToday('2027-03-16');
  await devices[staleName].writeRecords((writer) => updateRule(writer, ruleId, { posting: { amountMinor: 200_000 } }));
  await expectPostingsOn('2027-04-20', ['01-10 1000', '02-10 1000', '03-10 1000', '04-05 1000']);
});
