import { randomUUID } from 'node:crypto';
import { amountMinorField, CodedError, dateField, parseAmount, parseStatement } from '@libreta/domain';
import { parseBackup } from '@libreta/domain/backup';
import { detectColumns, readSplitwiseExport, runToCompletion } from '@libreta/domain/import';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { SPLITWISE_CSV, STATEMENT_CSV } from '../../../../../test/support/import-files';
import {
  createTextMutation,
  getFuzzParameters,
  listJsonMutations,
  selectSample,
} from '../../../../../test/support/mutations';
import { buildCategory, buildMovement, buildRule } from '../../../../../test/support/records';
import { createTestDevice } from '../../../../../test/support/test-device';
import { createTestServer } from '../../../../../test/support/test-server';
import { writeWorkbook } from '../../platform/workbook';
import { restoreBackup } from './backup/restore-backup';
import { commitImport } from './import/mutations';
import { planImport } from './import/plan-import';
import { readWorksheets } from './read-file';

const MEGABYTE = 1024 * 1024;
const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const EXPORT_CSV = `Fecha;Tipo;Monto;Moneda;Categoría;Nota;Cuota;Contravalor ARS;Libreta ID
2027-01-05;Gasto;-3,34;ARS;Hogar;TV;1 de 3;;a
2027-01-04;Compra de dólares;2;USD;;;00/00;-2900;b`;

const testServer = await createTestServer();
const device = await createTestDevice(testServer, await testServer.signIn());
await device.runSync();
const workbookEntries = unzipSync(
  await writeWorkbook([
    ['Fecha', 'Monto'],
    [{ date: '2027-01-15' }, { amountMinor: -100 }],
  ]),
);
const sheetXml = strFromU8(workbookEntries[SHEET_PATH]);

const buildWorkbook = (xml) => zipSync({ ...workbookEntries, [SHEET_PATH]: strToU8(xml) });
const createMutations = (...texts) =>
  fc
    .constantFrom(...texts)
    .chain(createTextMutation)
    .chain(createTextMutation);
const readFile = (bytes) => readWorksheets({ name: 'file', byteCount: bytes.length, readBytes: async () => bytes });

function assertRefusal(error) {
  if (!(error instanceof CodedError && /^(file|backup|splitwise)_/.test(error.code))) throw error;
}

async function importFile(bytes) {
  const [{ table }] = await readFile(bytes);
  const options = { ...detectColumns(table), importId: randomUUID(), currency: 'ARS', timeZone: 'UTC' };
  return commitImport(device, await planImport(device.database.reader, table, options));
}

it('parses any text as a valid amount or refuses it', () => {
  const texts = fc.oneof(fc.string({ unit: 'binary' }), createMutations('US$ 999.999.999,99', '1,234.5', ',45'));
  const property = fc.property(texts, (text) => {
    const result = parseAmount(text);
    return !result.ok || amountMinorField.isValidSync(result.amountMinor);
  });
  fc.assert(property, {
    ...getFuzzParameters(2_000),
    examples: [...'9 .$'].map((text) => [`1${text.repeat(MEGABYTE)}x`]),
  });
});

it('parses any date and amount cells as a valid row or an error', () => {
  const dates = createMutations('31/12/2100', '1970-01-01T01:00:00+09:00', '29 de febrero de 2024', '73415', '1/1/70');
  const property = fc.property(dates, createMutations('(1.500,50)', '$ -7'), (dateText, amountText) => {
    const { rows } = parseStatement(`Fecha;Monto\n${dateText};1\n15/01/2027;${amountText}`);
    return rows.every(
      ({ date, amountMinor }) => dateField.isValidSync(date) && amountMinorField.isValidSync(amountMinor),
    );
  });
  fc.assert(property, getFuzzParameters(1_000));
});

it.each([
  ['CSV text', createMutations(STATEMENT_CSV, EXPORT_CSV).map((text) => strToU8(text))],
  ['worksheet XML', createMutations(sheetXml).map(buildWorkbook)],
  ['ZIP bytes', createMutations(strFromU8(buildWorkbook(sheetXml), true)).map((text) => strToU8(text, true))],
])('imports or refuses a file with mutated %s', async (_, files) => {
  const property = fc.asyncProperty(files, async (bytes) => void (await importFile(bytes).catch(assertRefusal)));
  await fc.assert(property, getFuzzParameters(100));
});

it('reads only balanced rows from a mutated Splitwise export', async () => {
  const assertBalancedRows = async (text) => {
    const [{ table }] = await readFile(strToU8(text));
    for (const { netsMinor } of runToCompletion(readSplitwiseExport(table, { timeZone: 'UTC' })).rows) {
      expect(netsMinor.reduce((sum, netMinor) => sum + netMinor)).toBe(0);
    }
  };
  const property = fc.asyncProperty(createMutations(SPLITWISE_CSV), (text) =>
    assertBalancedRows(text).catch(assertRefusal),
  );
  await fc.assert(property, getFuzzParameters(200));
});

it('restores or refuses each mutation of a backup', async () => {
  const { id, updatedAt } = buildMovement();
  const budgets = [{ id, updatedAt, deleted: false, categoryId: null, amountMinor: 1, currency: 'ARS' }];
  const records = { categories: [buildCategory()], budgets, recurringRules: [buildRule()] };
  const backup = { format: 'libreta-backup', version: 1, createdAt: updatedAt, userId: randomUUID(), records };
  const restoreText = async (text) => restoreBackup(device, device.user.id, parseBackup(text));
  expect(await restoreText(JSON.stringify(backup))).toBe(3);
  for (const { text } of selectSample(listJsonMutations(backup), 400)) {
    await restoreText(text.replace(records.recurringRules[0].id, randomUUID())).catch(assertRefusal);
  }
});
