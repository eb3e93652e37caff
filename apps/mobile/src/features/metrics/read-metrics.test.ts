import { addDaysToDate, CURRENCIES, MAX_AMOUNT_MINOR, MOVEMENT_TYPES } from '@libreta/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildCategory, buildMovement } from '../../../../../test/support/records';
import { createTestDevice } from '../../../../../test/support/test-device';
import { createTestServer } from '../../../../../test/support/test-server';
import { readMetrics } from './read-metrics';

const MONTH_COUNTS = { month: 1, quarter: 3, semester: 6, year: 12 };
const SAVING_SIGNS = { saving: 1, usd_purchase_to_savings: 1, withdrawal: -1, usd_sale_from_savings: -1 };
const CATEGORIES = Array.from({ length: 8 }, (_, index) => buildCategory({ deleted: index === 0 }));

const testServer = await createTestServer();
const user = await testServer.signIn();

const dateArbitrary = fc.nat(420).map((dayCount) => addDaysToDate('2026-03-01', dayCount));
const fieldsArbitrary = fc
  .record({
    type: fc.oneof(fc.constant('expense'), fc.constant('income'), fc.constantFrom(...MOVEMENT_TYPES)),
    currency: fc.constantFrom(...CURRENCIES),
    amountMinor: fc.integer({ min: 1, max: MAX_AMOUNT_MINOR }),
    categoryId: fc.constantFrom(null, ...CATEGORIES.map(({ id }) => id)),
    date: dateArbitrary,
    deleted: fc.constantFrom(false, false, false, true),
  })
  .map((fields) =>
    fields.type.startsWith('usd_')
      ? { ...fields, currency: 'USD', counterAmountMinor: 7 }
      : { ...fields, counterAmountMinor: null },
  );
const requestArbitrary = fc.record({
  period: fc.constantFrom(...Object.keys(MONTH_COUNTS)),
  date: dateArbitrary,
  today: fc.constant('2028-01-01'),
  view: fc.record({ currency: fc.constantFrom(...CURRENCIES), usdArs: fc.constantFrom(undefined, '1450') }),
});

const getMonthIndex = (date) => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;

/** Computes the metrics from the movements themselves, with none of the app's code. */
function computeExpectedMetrics(movements, { period, date, view }) {
  const selectMonths = (firstIndex, count) =>
    movements.filter((movement) => {
      const offset = getMonthIndex(movement.date) - firstIndex;
      return !movement.deleted && offset >= 0 && offset < count && (view.usdArs || movement.currency === view.currency);
    });
  const sumAmounts = (items, signs) => {
    const sums = { ARS: 0, USD: 0 };
    for (const { type, currency, amountMinor } of items) sums[currency] += (signs[type] ?? 0) * amountMinor;
    if (view.currency === 'ARS') return sums.ARS + sums.USD * 1450;
    return sums.USD + Math.sign(sums.ARS) * Math.round(Math.abs(sums.ARS) / 1450);
  };
  const computeTotals = (items) => {
    const [income, expense] = [sumAmounts(items, { income: 1 }), sumAmounts(items, { expense: 1 })];
    return { income, expense, saving: sumAmounts(items, SAVING_SIGNS), result: income - expense };
  };

  const monthCount = MONTH_COUNTS[period];
  const startIndex = getMonthIndex(date) - (getMonthIndex(date) % monthCount);
  const periodMovements = selectMonths(startIndex, monthCount);
  const rankCategories = (type) =>
    CATEGORIES.map(({ id, deleted }) => {
      const items = periodMovements.filter(
        (item) => item.type === type && (item.categoryId ?? CATEGORIES[0].id) === id,
      );
      return {
        categoryId: deleted ? null : id,
        amountMinor: sumAmounts(items, { [type]: 1 }),
        movementCount: items.length,
      };
    })
      .filter(({ movementCount }) => movementCount > 0)
      .sort((first, second) => second.amountMinor - first.amountMinor);
  const pointCount = period === 'month' ? 6 : monthCount;
  return {
    totals: computeTotals(periodMovements),
    previousTotals: computeTotals(selectMonths(startIndex - monthCount, monthCount)),
    categoryTotals: { expense: rankCategories('expense'), income: rankCategories('income') },
    monthResults: Array.from({ length: pointCount }, (_, index) => ({
      resultMinor: computeTotals(selectMonths(startIndex + monthCount - pointCount + index, 1)).result,
    })),
  };
}

it('agrees with an independent sum over random ledgers that were edited', async () => {
  const ledgerArbitrary = fc.array(fieldsArbitrary, { minLength: 100, maxLength: 100 });
  const requestsArbitrary = fc.array(requestArbitrary, { minLength: 20, maxLength: 20 });
  const property = fc.asyncProperty(ledgerArbitrary, requestsArbitrary, async (ledger, requests) => {
    const originals = ledger.map((fields) => buildMovement(fields));
    const movements = originals.map((movement, index) => ({ ...movement, ...ledger.at(index - 1) }));
    const device = await createTestDevice(testServer, user);
    await device.writeRecords(async (writer) => {
      await writer.saveRecords('categories', CATEGORIES);
      await writer.saveRecords('movements', originals);
      await writer.saveRecords('movements', movements);
    });
    for (const request of requests) {
      expect(await readMetrics(device.database.reader, request)).toMatchObject(
        computeExpectedMetrics(movements, request),
      );
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 15, unbiased: true, endOnFailure: true });
});

it('ends the line at the later of the current month and the last month with a movement', async () => {
  const device = await createTestDevice(testServer, user);
  const request = { period: 'quarter', date: '2027-01-07', today: '2027-01-07', view: { currency: 'ARS' } };
  const readResults = async () =>
    (await readMetrics(device.database.reader, request)).monthResults.map(({ resultMinor }) => resultMinor);
  expect(await readResults()).toEqual([0, null, null]);
  await device.saveRecord('movements', buildMovement({ date: '2027-02-01', amountMinor: 300 }));
  expect(await readResults()).toEqual([0, -300, null]);
});

it.each([
  ['month', '2027-03-07', { date: '2027-02-07', amountMinor: 1_000 }],
  ['month', '2027-03-30', { date: '2027-02-28', amountMinor: 11_000 }],
  ['quarter', '2027-05-07', { date: '2027-02-07', amountMinor: 1_100 }],
  ['month', '2027-03-31', null],
])('sums the expenses of the previous %s through the day that corresponds to %s', async (period, today, expected) => {
  const device = await createTestDevice(testServer, user);
  const amountsByDate = { '2026-12-31': 10, '2027-01-31': 100, '2027-02-07': 1_000, '2027-02-08': 10_000 };
  for (const [date, amountMinor] of Object.entries(amountsByDate)) {
    await device.saveRecord('movements', buildMovement({ date, amountMinor }));
    await device.saveRecord('movements', buildMovement({ date, currency: 'USD' }));
  }
  const report = await readMetrics(device.database.reader, { period, date: today, today, view: { currency: 'ARS' } });
  expect(report.previousExpenseToDate).toEqual(expected);
});
