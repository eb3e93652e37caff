import { EXCHANGE_TYPES, MOVEMENT_TYPES } from '@libreta/domain';
import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { buildCsv, buildFile, importFile, planFile } from '../../../../../../test/support/import-actions';
import { buildCategory, buildDebt, buildMovement, buildRule } from '../../../../../../test/support/records';
import { createTestDevice } from '../../../../../../test/support/test-device';
import { createTestServer } from '../../../../../../test/support/test-server';
import { listMovements, sumMovements } from '../../movements/read-movements';
import { exportMovements } from '../export/export-movements';
import { readWorksheets } from '../read-file';
import { commitImport, undoImport } from './mutations';

const testServer = await createTestServer();
const COFFEE = '15/01/2027;Café;-1500';
const BREAD = '16/01/2027;Pan;-900';
const EXCHANGE_CSV = 'Fecha;Concepto;Pesos;Dólares\n15/01/2027;Compra de dólares;-290.000;200';

async function createDevice(user) {
  const device = await createTestDevice(testServer, user ?? (await testServer.signIn()));
  await device.runSync();
  return device;
}

function exportFile(device, format, language = 'es', filter = {}) {
  return exportMovements(
    (limit, cursor) => listMovements(device.database.reader, filter, limit, cursor),
    format,
    language,
  );
}

describe('duplicates', () => {
  it('keeps identical rows of one file, and adds only what an overlapping file has beyond them', async () => {
    const device = await createDevice();
    expect(await importFile(device, buildCsv(COFFEE, COFFEE))).toBe(2);
    expect(await importFile(device, buildCsv(COFFEE, '2027-01-15;CAFE ;-1.500,00'))).toBe(0);
    expect(await importFile(device, buildCsv(BREAD, COFFEE, COFFEE, COFFEE))).toBe(2);
    expect(await importFile(device, buildCsv(BREAD), { includesDuplicates: true })).toBe(1);
  });

  it('recognizes an imported movement after it was edited', async () => {
    const device = await createDevice();
    await importFile(device, buildCsv(COFFEE, COFFEE));
    for (const { id } of await device.listLiveRecords('movements')) {
      await device.updateRecord('movements', id, { note: 'Cortado', date: '2026-12-01' });
      expect(await importFile(device, buildCsv(COFFEE, COFFEE))).toBe(0);
    }
  });

  it('matches each side of a dollar purchase with the exchange or the expense that is already stored', async () => {
    const device = await createDevice();
    const exchange = { type: 'usd_purchase', currency: 'USD', amountMinor: 20_000, counterAmountMinor: 29_000_000 };
    await device.saveRecord('movements', buildMovement({ ...exchange, date: '2027-01-15' }));
    await device.saveRecord('movements', buildMovement({ note: 'Compra de dólares', date: '2027-01-16' }));
    const csv = buildCsv(
      '15/01/2027;Compra de dólares;-290.000',
      '15/01/2027;Compra de dólares;US$ 200',
      '15/01/2027;Compra de dólares;-290.000',
      '16/01/2027;Compra de dólares;-1.500',
    );
    const plan = await planFile(device, csv);
    expect(plan).toMatchObject({ duplicateCount: 3, totals: [{ type: 'balance_decrease', amountMinor: 29_000_000 }] });
    await commitImport(device, plan);
    expect(await importFile(device, csv)).toBe(0);
  });

  it('keeps the sides of two accounts that move one amount on one date, also in an exported copy', async () => {
    const [device, otherDevice] = [await createDevice(), await createDevice()];
    const statements = [
      buildCsv('15/01/2027;Transferencia a cuenta propia;-290.000'),
      buildCsv('15/01/2027;Transferencia de cuenta propia;290.000', '15/01/2027;Compra de dólares;-290.000'),
    ];
    expect([await importFile(device, statements[0]), await importFile(device, statements[1])]).toEqual([1, 2]);
    await importFile(otherDevice, await exportFile(device, 'csv'));
    for (const statement of statements) {
      expect([await importFile(device, statement), await importFile(otherDevice, statement)]).toEqual([0, 0]);
    }
  });

  it('does not match a side with an exchange that another row already equals', async () => {
    const device = await createDevice();
    await importFile(device, EXCHANGE_CSV);
    expect(await device.listLiveRecords('movements')).toMatchObject([{ type: 'usd_purchase', amountMinor: 20_000 }]);
    expect(await importFile(device, `${EXCHANGE_CSV}\n15/01/2027;Transferencia a cuenta propia;-290.000;`)).toBe(1);
  });

  it.each(['expense', 'balance_decrease'])('matches an exchange with its pesos, stored as %s', async (type) => {
    const device = await createDevice();
    const content = { type, amountMinor: 29_000_000, note: 'Compra de dólares', date: '2027-01-15' };
    await device.saveRecord('movements', buildMovement(content));
    expect(await importFile(device, EXCHANGE_CSV)).toBe(0);
  });

  it.each([{ note: 'Dólares' }, { amountMinor: 1 }, { date: '2020-01-01' }, { type: 'saving' }])(
    'recognizes trades and transfers that were imported as one amount, after the edit %j',
    async (changedFields) => {
      const device = await createDevice();
      // The ids that an earlier release derived; it read the last row's pesos as a saving in dollars.
      const linesById = {
        '9476815b-ae16-51c0-84f2-be61e41bc528': '15/01/2027;Compra de dólares;-290.000;200',
        '160921e3-acc4-5a31-a6ad-8eadf2e1b556': '15/01/2027;Compra de dólares;-290.000;200',
        '7506089d-8a8b-5ebb-82dd-2104048da5ad': '16/01/2027;Venta de dólares;145.000;-100',
        'd18c4301-66e5-55e9-8721-27b5d7e8664f': '17/01/2027;Transferencia a cuenta propia;-5.000;',
        '80ebc3e9-3c56-5a0e-a663-12387b222e72': '18/01/2027;Compra de dólares;-290.000;200',
      };
      for (const id of Object.keys(linesById)) {
        await device.saveRecord('movements', buildMovement({ id, date: '2027-01-15', ...changedFields }));
      }
      const csv = [EXCHANGE_CSV, ...Object.values(linesById)].join('\n');
      expect([await importFile(device, csv), await importFile(device, csv)]).toEqual([1, 0]);
    },
  );

  it('converges when two offline devices import the same file', async () => {
    const user = await testServer.signIn();
    const devices = [await createDevice(user), await createDevice(user)];
    for (const device of devices) await importFile(device, buildCsv(COFFEE, COFFEE, BREAD));
    for (const device of devices) await device.runSync();
    expect(await user.pullRecords('movements')).toHaveLength(3);
  });
});

it('writes nothing when a movement after the first chunk fails', async () => {
  const device = await createDevice();
  const plan = await planFile(device, buildCsv(...Array(1_100).fill(COFFEE)));
  plan.newMovements.at(-1).amountMinor = 0;
  await expect(commitImport(device, plan)).rejects.toThrow();
  expect(await device.listRecords('movements')).toEqual([]);
});

it('undoes one import with its unused categories, and accepts the file again', async () => {
  const device = await createDevice();
  await importFile(device, buildCsv(BREAD));
  const csv = buildCsv(`${COFFEE};Bares`, `${COFFEE};FOOD`, `${COFFEE};Viajes`);
  const plan = await planFile(device, csv);
  expect(plan.newCategories).toMatchObject([{ name: 'Bares' }, { name: 'Viajes' }]);
  await commitImport(device, plan);
  await device.saveRecord('movements', buildMovement({ categoryId: plan.newCategories[1].id }));
  await undoImport(device, plan.importId);

  expect(await device.listLiveRecords('movements')).toHaveLength(2);
  expect((await device.listRecords('categories')).filter(({ deleted }) => deleted)).toMatchObject([{ name: 'Bares' }]);
  expect(await importFile(device, csv)).toBe(3);
});

it('suggests categories from the descriptions in the history', async () => {
  const device = await createDevice();
  const { id } = await device.saveRecord('categories', buildCategory());
  await device.saveRecord('movements', buildMovement({ note: 'Compra Veterinaria Sur', categoryId: id }));
  const lines = ['COMPRA VETERINARIA 0042;-1', 'Compra Farmacia;-1', 'Veterinaria;1'].map(
    (line) => `15/01/2027;${line}`,
  );
  const { newMovements } = await planFile(device, buildCsv(...lines));
  expect(newMovements.map(({ categoryId }) => categoryId)).toEqual([id, null, null]);
});

it.each([
  ['file_unreadable', buildFile(Buffer.from(buildCsv(COFFEE), 'latin1'))],
  ['file_unreadable', buildFile(zipSync({ 'content.xml': new Uint8Array(1) }))],
  ['file_empty', buildFile('\n;;\n')],
  ['file_too_large', { byteCount: 21 * 1024 * 1024 }],
])('refuses a file with %s', async (code, file) => {
  await expect(readWorksheets(file)).rejects.toMatchObject({ code });
});

describe('export', () => {
  const NOTES = ['Compra de dólares', '=SUM(A1)', '+54 11', '-5', '@ana', 'a;"b",=c', 'Puré 😀', ''];

  it.each([
    ['csv', 'es'],
    ['csv', 'en'],
    ['xlsx', 'es'],
  ])('round-trips every movement type as %s in %s', async (format, language) => {
    const [sourceDevice, targetDevice] = [await createDevice(), await createDevice()];
    const category = await sourceDevice.saveRecord('categories', buildCategory({ name: '=Pets' }));
    const movements = MOVEMENT_TYPES.map((type, index) =>
      buildMovement({
        type,
        date: `2027-02-${10 + index}`,
        amountMinor: 99_999_999_999 - index * 7,
        note: NOTES[index % NOTES.length],
        ...(type === 'expense' && { categoryId: category.id, installmentLabel: '1/3' }),
        ...(EXCHANGE_TYPES.includes(type) && { currency: 'USD', counterAmountMinor: 29_000_050 + index }),
      }),
    );
    await sourceDevice.writeRecords((writer) => writer.saveRecords('movements', movements));
    await sourceDevice.saveRecord('recurringRules', buildRule({ startDate: '2027-01-05' }));
    await sourceDevice.saveRecord('debts', buildDebt({ status: 'paid' }));
    const content = await exportFile(sourceDevice, format, language);
    expect(await importFile(targetDevice, content)).toBe(MOVEMENT_TYPES.length + 4);

    const readLedger = async ({ database: { reader } }) => ({
      sums: await sumMovements(reader, {}),
      rows: (await listMovements(reader, {}, 100)).map((row) => [
        row.date,
        row.type,
        row.note,
        row.category?.name,
        row.installmentLabel,
      ]),
    });
    expect(await readLedger(targetDevice)).toEqual(await readLedger(sourceDevice));

    await sourceDevice.updateRecord('movements', movements[0].id, { date: '2020-01-01', amountMinor: 1 });
    expect(await importFile(sourceDevice, content)).toBe(0);
  });

  it('writes the filtered movements as CSV for a spreadsheet set to Argentina', async () => {
    const device = await createDevice();
    const { id } = await device.saveRecord('movements', buildMovement({ note: '=1+1', amountMinor: 123_450 }));
    await device.saveRecord('movements', buildMovement({ type: 'income' }));
    expect((await exportFile(device, 'csv', 'es', { type: 'expense' })).split('\r\n')).toEqual([
      '\uFEFFFecha;Tipo;Monto;Moneda;Categoría;Nota;Cuota;Contravalor ARS;Libreta ID',
      `2027-01-01;Gasto;-1234,50;ARS;;'=1+1;;;${id}`,
      '',
    ]);
  });

  it('exports and matches more movements than one page holds', async () => {
    const device = await createDevice();
    await importFile(device, buildCsv(...Array(5_100).fill(COFFEE)));
    expect(await planFile(device, await exportFile(device, 'xlsx'))).toMatchObject({
      duplicateCount: 5_100,
      newMovements: [],
    });
  });
});
