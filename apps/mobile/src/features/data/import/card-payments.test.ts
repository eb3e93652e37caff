import { describe, expect, it } from 'vitest';
import { buildCsv, importFile, planFile } from '../../../../../../test/support/import-actions';
import { buildDebt, buildMovement } from '../../../../../../test/support/records';
import { createTestDevice } from '../../../../../../test/support/test-device';
import { createTestServer } from '../../../../../../test/support/test-server';
import { commitImport, undoImport } from './mutations';

const testServer = await createTestServer();
const SALARY = '01/02/2027;Sueldo;9000';
const PURCHASES = ['03/01/2027;Coto;-1000', '27/01/2027;YPF;-500'];
const CARD_CREDIT = '05/01/2027;SU PAGO EN PESOS;2500';
const CARD_CSV = buildCsv(CARD_CREDIT, ...PURCHASES);
const BANK_CSV = buildCsv('05/01/2027;Pago Visa diciembre;-2500', SALARY, '05/02/2027;Pago Visa enero;-1500');
const CARD_NOTES = ['Coto', 'YPF'];
const BANK_NOTES = ['Pago Visa diciembre', 'Pago Visa enero', 'Sueldo'];
const COMBINED_NOTES = ['Coto', 'Pago Visa diciembre', 'Sueldo', 'YPF'];

async function createDevice(user) {
  const device = await createTestDevice(testServer, user ?? (await testServer.signIn()));
  await device.runSync();
  return device;
}

async function listNotes(device) {
  return (await device.listLiveRecords('movements')).map(({ note }) => note).sort();
}

async function listChoices(device, csv, options) {
  const { payments } = (await planFile(device, csv, options)).cardPayments;
  return payments.map(({ note, isOmitted }) => [note, isOmitted]);
}

/** Answers the open question by choosing the payment `omittedNote` alone, and returns the import's id. */
async function importStatement(device, csv, omittedNote) {
  const { payments } = (await planFile(device, csv)).cardPayments;
  const choices = payments.map(({ id, note, isOmitted }) => [id, isOmitted ?? note === omittedNote]);
  const plan = await planFile(device, csv, { isOmittedByPaymentId: Object.fromEntries(choices) });
  await commitImport(device, plan);
  return plan.importId;
}

describe.each([
  ['in full', BANK_CSV, undefined],
  ['in part', BANK_CSV.replace('-1500', '-1200'), 'Pago Visa enero'],
])('a statement that is paid %s', (_, bankCsv, omittedNote) => {
  const csvBySource = { bank: bankCsv, card: CARD_CSV };

  it.each([
    ['bank', 'card', 'bank', 'card'],
    ['bank', 'card', 'card', 'bank'],
    ['card', 'bank', 'bank', 'card'],
    ['card', 'bank', 'card', 'bank'],
  ])('counts once after importing %s and %s, and undoing %s and %s on another device', async (...sources) => {
    const user = await testServer.signIn();
    const device = await createDevice(user);
    const [firstSource, secondSource, undoneSource, keptSource] = sources;
    const importIds = {
      [firstSource]: await importStatement(device, csvBySource[firstSource]),
      [secondSource]: await importStatement(device, csvBySource[secondSource], omittedNote),
    };
    await device.runSync();
    const otherDevice = await createDevice(user);
    expect(await listNotes(otherDevice)).toEqual(COMBINED_NOTES);
    for (const csv of Object.values(csvBySource)) {
      expect(await planFile(otherDevice, csv)).toMatchObject({ newMovements: [], cardPayments: { payments: [] } });
    }

    await undoImport(otherDevice, importIds[undoneSource]);
    expect(await listNotes(otherDevice)).toEqual(keptSource === 'bank' ? BANK_NOTES : CARD_NOTES);
    const repeatedImportId = await importStatement(otherDevice, csvBySource[undoneSource], omittedNote);
    expect(await listNotes(otherDevice)).toEqual(COMBINED_NOTES);
    for (const importId of [repeatedImportId, importIds[keptSource]]) await undoImport(otherDevice, importId);
    expect(await listNotes(otherDevice)).toEqual([]);
  });
});

it.each([
  [
    'only the exact one of two cards',
    ['03/02/2027;Pago Amex;-1400', '05/02/2027;Pago Visa;-1500'],
    [['Pago Visa', true]],
  ],
  [
    'the first of two exact ones',
    ['05/03/2027;Pago Visa 2;-1500', '05/02/2027;Pago Visa 1;-1500'],
    [['Pago Visa 1', true]],
  ],
  [
    'inexact ones as a question',
    ['03/02/2027;Pago Amex;-1400', '05/02/2027;Pago Visa;-1700'],
    [
      ['Pago Amex', undefined],
      ['Pago Visa', undefined],
    ],
  ],
  [
    'none of another month',
    ['02/01/2027;Pago Visa;-1500', '05/03/2027;Pago Visa;-1400', '05/05/2027;Pago Visa;-1500'],
    [],
  ],
  ['a late one of its total as a question', ['20/03/2027;Pago Visa;-1500'], [['Pago Visa', undefined]]],
  [
    'any other expense of its total as a question',
    ['05/02/2027;Tarjeta;-1500', '06/02/2027;Luz;-1400'],
    [['Tarjeta', undefined]],
  ],
])('offers, of the stored payments, %s', async (_, lines, expectedChoices) => {
  const device = await createDevice();
  await importStatement(device, buildCsv(SALARY, ...lines));
  expect(await listChoices(device, CARD_CSV)).toEqual(expectedChoices);
});

it.each([
  ['a payment in each currency', [...PURCHASES, '20/01/2027;Spotify;-US$ 3'], ['Pago Visa enero', 'Pago Visa USD']],
  ['each month of a longer file', ['15/12/2026;Día;-2400', ...PURCHASES], ['Pago Visa diciembre', 'Pago Visa enero']],
  ['no payment to an account with incomes', ['02/01/2027;Honorarios;1400', ...PURCHASES], []],
])('matches %s', async (_, lines, expectedNotes) => {
  const device = await createDevice();
  await importStatement(device, `${BANK_CSV}\n06/02/2027;Pago Visa USD;-US$ 3`);
  expect((await listChoices(device, buildCsv(CARD_CREDIT, ...lines))).map(([note]) => note)).toEqual(expectedNotes);
});

it.each([
  ['an expense sheet', buildCsv(...PURCHASES), 'gastos.csv', false],
  ['a debit card’s statement', `Tarjeta Visa Débito\n${buildCsv(...PURCHASES)}`, 'naranja-x.csv', false],
  ['a file named after a card', buildCsv(...PURCHASES), 'resumen_visa.csv', true],
  ['a file titled after a card', `Tarjeta de crédito\n${buildCsv(...PURCHASES)}`, 'enero.csv', true],
  ['a file with installments', buildCsv(...PURCHASES).replace('Categoría', 'Cuota'), 'enero.csv', true],
])('decides whether %s asks about a payment of another amount', async (_, csv, fileName, isAsked) => {
  const device = await createDevice();
  await importStatement(device, buildCsv(SALARY, '05/02/2027;Pago Visa;-1200'));
  const choices = await listChoices(device, csv, { sourceNames: [fileName] });
  expect(choices).toEqual(isAsked ? [['Pago Visa', undefined]] : []);
});

it('preselects no payment, and offers no other expense, for the round total of an expense sheet', async () => {
  const sheetCsv = buildCsv('20/01/2027;Plomero;-60000', '21/01/2027;Pintor;-40000');
  const bankCsv = buildCsv(SALARY, '05/02/2027;Pago Visa;-100000');
  const device = await createDevice();
  for (const [storedCsv, csv, expectedChoices] of [
    [bankCsv, sheetCsv, [['Pago Visa', undefined]]],
    [sheetCsv, bankCsv, [['Pago Visa', undefined]]],
    [bankCsv.replace('Pago Visa', 'Alquiler'), sheetCsv, []],
    [bankCsv, `${sheetCsv}\n${CARD_CREDIT}`, [['Pago Visa', true]]],
  ]) {
    const importId = await importStatement(device, storedCsv);
    expect(await listChoices(device, csv)).toEqual(expectedChoices);
    await undoImport(device, importId);
  }
});

it.each([
  ['no charge of the same subscription a month later', ['20/02/2027;Spotify;-US$ 3'], []],
  [
    'a renamed payment in pesos beside the exact one in dollars',
    ['05/02/2027;Tarjeta;-1500', '05/02/2027;Pago Visa;-US$ 3'],
    ['Pago Visa', 'Tarjeta'],
  ],
])('offers, for a statement in two currencies, %s', async (_, lines, expectedNotes) => {
  const device = await createDevice();
  await importStatement(device, buildCsv(...lines));
  const choices = await listChoices(device, `${CARD_CSV}\n20/01/2027;Spotify;-US$ 3`);
  expect(choices.map(([note]) => note)).toEqual(expectedNotes);
});

it('offers no minimum payment of an earlier statement', async () => {
  const device = await createDevice();
  const payments = ['05/11/2026;Pago Visa 10;-200', '05/01/2027;Pago Visa 12;-200', '05/02/2027;Pago Visa 1;-200'];
  await importStatement(device, buildCsv(...payments));
  const csv = buildCsv('15/10/2026;Heladera;-900;4/6', ...PURCHASES).replace('Categoría', 'Cuota');
  expect(await listChoices(device, csv)).toEqual([['Pago Visa 1', undefined]]);
});

it('restores the minimum payment of the undone one of two cards', async () => {
  const device = await createDevice();
  const importId = await importStatement(device, CARD_CSV);
  await importStatement(device, buildCsv('14/01/2027;Farmacia;-900'));
  const bankCsv = buildCsv('25/01/2027;Pago Amex;-90', SALARY, '05/02/2027;Pago Visa;-150');
  const { payments } = (await planFile(device, bankCsv)).cardPayments;
  await importFile(device, bankCsv, { isOmittedByPaymentId: Object.fromEntries(payments.map(({ id }) => [id, true])) });
  await undoImport(device, importId);
  expect(await listNotes(device)).toEqual(['Farmacia', 'Pago Visa', 'Sueldo']);
});

it('never replaces the movement of a paid debt', async () => {
  const device = await createDevice();
  const debt = { direction: 'i_owe', counterpart: 'Resumen Visa', amountMinor: 150_000, currency: 'ARS' };
  await device.saveRecord('debts', buildDebt({ ...debt, status: 'paid', paidAt: '2027-02-05T15:00:00.000Z' }));
  await importStatement(device, CARD_CSV, 'Resumen Visa');
  expect(await listNotes(device)).toEqual(['Coto', 'Resumen Visa', 'YPF']);
});

it('does not import a replaced payment again, whatever its note says', async () => {
  const device = await createDevice();
  const bankCsv = buildCsv(SALARY, '05/02/2027;Transferencia Naranja X;-1500');
  await importStatement(device, bankCsv);
  const [{ id }] = (await planFile(device, CARD_CSV)).cardPayments.payments;
  await importStatement(device, CARD_CSV, 'Transferencia Naranja X');
  for (const csv of [bankCsv, `Fecha;Tipo;Monto;Nota;Libreta ID\n2027-02-05;Gasto;-1500;Naranja;${id}`]) {
    expect((await planFile(device, csv)).newMovements).toEqual([]);
  }
});

it('restores a payment that was entered by hand with all its fields', async () => {
  const device = await createDevice();
  const [{ id: categoryId }] = await device.listLiveRecords('categories');
  const payment = await device.saveRecord(
    'movements',
    buildMovement({ note: 'Pago de la tarjeta', date: '2027-02-05', categoryId }),
  );
  const importId = await importStatement(device, CARD_CSV);
  expect(await listNotes(device)).toEqual(CARD_NOTES);
  await undoImport(device, importId);
  expect(await device.listLiveRecords('movements')).toEqual([{ ...payment, updatedAt: expect.any(String) }]);
});

it('keeps a payment that the user switches off, or that was edited after the preview', async () => {
  const device = await createDevice();
  await importStatement(device, BANK_CSV);
  const plan = await planFile(device, CARD_CSV);
  const [{ id }] = plan.cardPayments.payments;
  await importFile(device, CARD_CSV, { importId: plan.importId, isOmittedByPaymentId: { [id]: false } });
  expect(await listNotes(device)).toContain('Pago Visa enero');

  await undoImport(device, plan.importId);
  await device.updateRecord('movements', id, { amountMinor: 1 });
  await commitImport(device, plan);
  expect(await listNotes(device)).toContain('Pago Visa enero');
});

it('restores no payment of a later statement that was left out', async () => {
  const device = await createDevice();
  const importId = await importStatement(device, CARD_CSV);
  await importStatement(device, BANK_CSV);
  await importStatement(device, buildCsv('20/02/2027;Pago Amex;-1400', '21/02/2027;Venta;9'), 'Pago Amex');
  await undoImport(device, importId);
  expect(await listNotes(device)).toEqual([...BANK_NOTES, 'Venta']);
});

it('converges and stays undoable when two offline devices import the card statement', async () => {
  const user = await testServer.signIn();
  const device = await createDevice(user);
  await importStatement(device, BANK_CSV);
  await device.runSync();
  const otherDevice = await createDevice(user);
  await importStatement(device, CARD_CSV);
  testServer.clock.nowMs += 500;
  const importId = await importStatement(otherDevice, CARD_CSV);
  for (const replica of [device, otherDevice, device]) await replica.runSync();
  expect(await listNotes(device)).toEqual(COMBINED_NOTES);
  await undoImport(device, importId);
  expect(await listNotes(device)).toEqual(BANK_NOTES);
});

it('asks about a new payment, and not about a duplicate or a row of an export', async () => {
  const device = await createDevice();
  const csv = buildCsv('05/02/2027;Pago Visa;-1500');
  expect(await listChoices(device, csv)).toEqual([['Pago Visa', undefined]]);
  await importStatement(device, csv);
  expect(await listChoices(device, `${csv}\n${PURCHASES.join('\n')}`)).toEqual([]);
  expect(await listChoices(device, 'Fecha;Tipo;Monto;Nota;Libreta ID\n2027-01-20;Gasto;-1500;Pago Amex;a')).toEqual([]);
});
