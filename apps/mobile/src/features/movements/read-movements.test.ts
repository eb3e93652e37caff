import { addDaysToDate, computeMoneyTotals, CURRENCIES } from '@libreta/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildCategory, buildMovement } from '../../../../../test/support/records';
import { createTestDevice } from '../../../../../test/support/test-device';
import { createTestServer } from '../../../../../test/support/test-server';
import { NO_CATEGORY_ID } from './movement-filter';
import { listMovements, sumMovements } from './read-movements';

const testServer = await createTestServer();

async function createLedger(movements, categories = []) {
  const device = await createTestDevice(testServer, await testServer.signIn());
  await device.writeRecords((writer) => writer.saveRecords('categories', categories));
  await device.writeRecords((writer) => writer.saveRecords('movements', movements));
  return { device, reader: device.database.reader };
}

it.each([
  ['pure', ['Puré']],
  ['LIMON', ['limón']],
  ['%', ['50% off']],
  ['_', []],
  ['pets kibble', ['Kibble']],
  ['4,70', ['Kibble']],
  ['$ 4,70', ['Kibble']],
])('finds by "%s" the notes %j', async (searchText, expectedNotes) => {
  const category = buildCategory({ name: 'Pets' });
  const movements = ['Puré', 'limón', '50% off'].map((note) => buildMovement({ note }));
  const { reader } = await createLedger(
    [...movements, buildMovement({ note: 'Kibble', categoryId: category.id, amountMinor: 470 })],
    [category],
  );
  expect((await listMovements(reader, { searchText }, 10)).map(({ note }) => note)).toEqual(expectedNotes);
});

it('counts the movements of a deleted category as having none', async () => {
  const [food, rent] = [buildCategory(), buildCategory()];
  const movements = [
    buildMovement({ categoryId: food.id, amountMinor: 300 }),
    buildMovement({ categoryId: rent.id, amountMinor: 900 }),
  ];
  const { device, reader } = await createLedger(movements, [food, rent]);
  await device.updateRecord('categories', food.id, { deleted: true });

  expect(await sumMovements(reader, {})).toMatchObject([{ amountMinor: 1_200 }]);
  expect(await sumMovements(reader, { categoryId: NO_CATEGORY_ID })).toMatchObject([{ amountMinor: 300 }]);
  expect(await listMovements(reader, { categoryId: NO_CATEGORY_ID }, 10)).toMatchObject([{ category: null }]);
});

it('lists a dollar purchase under both currencies', async () => {
  const { reader } = await createLedger([
    buildMovement({ amountMinor: 100 }),
    buildMovement({ type: 'usd_purchase', currency: 'USD', amountMinor: 2, counterAmountMinor: 2_900 }),
  ]);
  expect(computeMoneyTotals(await sumMovements(reader, { currency: 'ARS' })).ARS.balanceMinor).toBe(-3_000);
  expect(await listMovements(reader, { currency: 'ARS' }, 10)).toHaveLength(2);
  expect(await listMovements(reader, { currency: 'USD' }, 10)).toHaveLength(1);
});

it('finds a transfer by the label that its row shows', async () => {
  const purchase = buildMovement({ type: 'usd_purchase', currency: 'USD', counterAmountMinor: 2_900 });
  const { reader } = await createLedger([buildMovement(), buildMovement({ type: 'withdrawal' }), purchase]);
  const findIds = async (searchText) =>
    (await listMovements(reader, { searchText, language: 'es' }, 10)).map(({ id }) => id);
  expect(await findIds('compra DOLARES')).toEqual([purchase.id]);
  expect([...(await findIds('bought')), ...(await findIds('gas'))]).toEqual([]);
});

it('agrees with an independent sum after random inserts, edits and deletions', async () => {
  const dateArbitrary = fc.constantFrom(0, 14, 30, 31, 58, 59).map((dayCount) => addDaysToDate('2027-01-01', dayCount));
  const fieldsArbitrary = fc.record({
    type: fc.constantFrom('income', 'expense', 'saving', 'debt'),
    currency: fc.constantFrom(...CURRENCIES),
    amountMinor: fc.integer({ min: 1, max: 99_999_999_999 }),
    date: dateArbitrary,
    deleted: fc.boolean(),
  });
  const property = fc.asyncProperty(
    fc.array(fc.tuple(fieldsArbitrary, fieldsArbitrary), { minLength: 20 }),
    dateArbitrary,
    dateArbitrary,
    async (versions, startDate, endDate) => {
      const originals = versions.map(([fields]) => buildMovement(fields));
      const edits = originals.map((movement, index) => ({ ...movement, ...versions[index][1] }));
      const { device, reader } = await createLedger(originals);
      await device.writeRecords((writer) => writer.saveRecords('movements', edits));

      const sumType = (expectedType) =>
        edits
          .filter(
            ({ deleted, type, currency, date }) =>
              !deleted && type === expectedType && currency === 'USD' && date >= startDate && date <= endDate,
          )
          .reduce((total, { amountMinor }) => total + amountMinor, 0);
      expect(computeMoneyTotals(await sumMovements(reader, { startDate, endDate })).USD).toEqual({
        balanceMinor: sumType('income') - sumType('expense') - sumType('saving'),
        savingsMinor: sumType('saving'),
        resultMinor: sumType('income') - sumType('expense'),
      });
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 40 });
});

it('pages through movements that share a date without skipping or repeating one', async () => {
  const { reader } = await createLedger(Array.from({ length: 5 }, () => buildMovement()));
  const firstPage = await listMovements(reader, {}, 3);
  expect([...firstPage, ...(await listMovements(reader, {}, 3, firstPage.at(-1)))]).toEqual(
    await listMovements(reader, {}, 9),
  );
});
