import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { buildMealEntry } from '../../../../../test/support/records';
import { createTestDevice } from '../../../../../test/support/test-device';
import { createTestServer } from '../../../../../test/support/test-server';
import { copyPreviousMeal, deleteMealEntries } from './mutations';
import { filterByName, listRecentFoods, sumKcalByDate } from './read-meals';

const testServer = await createTestServer();

async function createDeviceWithEntries(entries) {
  const device = await createTestDevice(testServer, await testServer.signIn());
  await device.writeRecords((writer) => writer.saveRecords('mealEntries', entries.map(buildMealEntry)));
  return device;
}

it('copies one meal of the day before once, however often it is requested, and can undo it', async () => {
  const device = await createDeviceWithEntries([
    { date: '2027-02-28', meal: 'breakfast', kcal: 80 },
    { date: '2027-02-28', meal: 'breakfast', kcal: 180 },
    { date: '2027-02-28', meal: 'breakfast', kcal: 900, deleted: true },
    { date: '2027-02-28', meal: 'dinner', kcal: 700 },
  ]);
  const readTotals = () => sumKcalByDate(device.database.reader, { startDate: '2027-02-28', endDate: '2027-03-01' });
  const copyBreakfast = () => copyPreviousMeal(device, { date: '2027-03-01', meal: 'breakfast' }, randomUUID);
  const [ids] = await Promise.all([copyBreakfast(), copyBreakfast()]);
  expect(await readTotals()).toEqual({ '2027-02-28': 960, '2027-03-01': 260 });
  await deleteMealEntries(device, ids);
  expect(await readTotals()).toEqual({ '2027-02-28': 960 });
});

it('lists each recent food once with its latest quantity, and finds it without accents', async () => {
  const device = await createDeviceWithEntries([
    { date: '2027-03-03', name: 'Puré', grams: 250 },
    { date: '2027-03-01', name: 'pure', grams: 100 },
    { date: '2027-03-02', name: 'Flan' },
    { date: '2027-03-04', name: 'Sopa', deleted: true },
  ]);
  const recentFoods = await listRecentFoods(device.database.reader);
  expect(recentFoods).toMatchObject([{ name: 'Puré', grams: 250 }, { name: 'Flan' }]);
  expect(filterByName(recentFoods, 'PURE')).toMatchObject([{ name: 'Puré' }]);
});
