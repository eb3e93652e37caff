import { computeDailyLimit, selectBudgetAlerts } from '@libreta/domain';
import { expect, it } from 'vitest';
import { buildMovement } from '../../../../../test/support/records';
import { createTestDevice } from '../../../../../test/support/test-device';
import { createTestServer } from '../../../../../test/support/test-server';
import { saveBudget } from './mutations';
import { listBudgets, suggestBudgetScope } from './read-budgets';

const testServer = await createTestServer();

async function createFixture(user) {
  const device = await createTestDevice(testServer, user ?? (await testServer.signIn()));
  await device.runSync();
  const defaults = { categoryId: null, currency: 'ARS', amountMinor: 10_000 };
  return {
    device,
    categoryIds: (await device.listRecords('categories')).map(({ id }) => id),
    setBudget: (fields) =>
      device.writeRecords((writer) => saveBudget(writer, device.user.id, { ...defaults, ...fields })),
    addMovement: (fields) => device.saveRecord('movements', buildMovement({ date: '2027-03-31', ...fields })),
    readBudgets: () => listBudgets(device.database.reader, '2027-03-15'),
  };
}

it.each([
  [8_499, 84, 'normal'],
  [8_500, 85, 'warning'],
  [10_000, 100, 'warning'],
  [10_001, 100, 'exceeded'],
])(
  "counts only the month's expenses in its currency: %d is %d percent, %s",
  async (spentMinor, usedPercent, status) => {
    const { categoryIds, setBudget, addMovement, readBudgets } = await createFixture();
    await setBudget();
    await addMovement({ amountMinor: spentMinor, categoryId: categoryIds[0] });
    for (const fields of [
      { date: '2027-04-01' },
      { currency: 'USD' },
      { type: 'saving' },
      { type: 'balance_decrease' },
    ]) {
      await addMovement(fields);
    }
    expect(await readBudgets()).toMatchObject([{ category: null, spentMinor, usedPercent, status }]);
  },
);

it("alerts about the two most used budgets, and leaves out a deleted category's", async () => {
  const { device, categoryIds, setBudget, addMovement, readBudgets } = await createFixture();
  for (const [index, amountMinor] of [9_000, 12_000, 8_500, 100].entries()) {
    await setBudget({ categoryId: categoryIds[index] });
    await addMovement({ categoryId: categoryIds[index], amountMinor });
  }
  expect(selectBudgetAlerts(await readBudgets())).toMatchObject([{ usedPercent: 120 }, { usedPercent: 90 }]);
  await device.writeRecords((writer) => writer.deleteRecords('categories', categoryIds.slice(0, 2)));
  expect(selectBudgetAlerts(await readBudgets())).toMatchObject([{ usedPercent: 85 }]);
});

it('refuses a second budget of one scope, and moves an edited one to its new scope', async () => {
  const { setBudget, readBudgets } = await createFixture();
  await setBudget();
  await expect(setBudget({ amountMinor: 1 })).rejects.toMatchObject({ code: 'budget_exists' });
  await setBudget({ editedId: (await readBudgets())[0].id, currency: 'USD' });
  expect(await readBudgets()).toMatchObject([{ currency: 'USD', amountMinor: 10_000 }]);
});

it('keeps the later limit when two offline devices budget one scope', async () => {
  const user = await testServer.signIn();
  const [first, second] = [await createFixture(user), await createFixture(user)];
  await first.setBudget({ amountMinor: 100 });
  testServer.clock.nowMs += 1_000;
  await second.setBudget({ amountMinor: 200 });
  for (const { device } of [second, first]) await device.runSync();
  expect(await first.readBudgets()).toMatchObject([{ amountMinor: 200 }]);
});

it('suggests a scope that has no budget yet', async () => {
  const { device, setBudget, readBudgets } = await createFixture();
  const suggestScope = (currency) => suggestBudgetScope(device.database.reader, currency);
  for (let index = 0; index < 3; index++) await setBudget(await suggestScope('ARS'));
  expect((await readBudgets()).map(({ category }) => category !== null)).toEqual([false, true, true]);
  expect(await suggestScope('USD')).toEqual({ currency: 'USD', categoryId: null });
});

it.each([
  [100_000, '2027-02-26', 33_300],
  [100_050, '2027-02-28', 100_000],
  [-1, '2027-02-01', 0],
])('divides %d among the days of the month from %s as %d', (remainingMinor, today, expectedMinor) => {
  expect(computeDailyLimit(remainingMinor, today)).toBe(expectedMinor);
});
