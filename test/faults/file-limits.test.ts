import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { writeWorkbook } from '@libreta/mobile/src/platform/xlsx/workbook-codec';
import { unzipSync, zipSync } from 'fflate';
import { afterAll, expect, it } from 'vitest';

const MEGABYTE = 1024 * 1024;
const inputDirectory = mkdtempSync(path.join(tmpdir(), 'libreta-limits-'));
// A file that exhausts the heap ends the process, which fails its test.
const readerProcess = fork(path.join(import.meta.dirname, 'support/read-file-process.ts'), {
  execArgv: ['--import', 'tsx', '--max-old-space-size=256'],
});
const exitPromise = once(readerProcess, 'exit');
afterAll(() => {
  readerProcess.kill();
  rmSync(inputDirectory, { recursive: true });
});

const workbookEntries = unzipSync(await writeWorkbook([['Fecha', 'Monto']]));
const replaceEntries = (names, xml) =>
  zipSync({ ...workbookEntries, ...Object.fromEntries(names.map((name) => [name, Buffer.from(xml)])) }, { level: 1 });
const buildWorkbook = (rowsXml, sheetCount = 1) =>
  replaceEntries(
    Array.from({ length: sheetCount }, (_, index) => `xl/worksheets/sheet${index + 1}.xml`),
    `<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`,
  );
const buildRow = (rowNumber, column = 'A') => `<row r="${rowNumber}"><c r="${column}${rowNumber}"><v>1</v></c></row>`;
const buildRows = (rowCount) => Array.from({ length: rowCount }, (_, index) => buildRow(index + 1)).join('');

// A builder returns the content, or the size of a file of zeros.
it.each([
  ['read', 'a few rows.xlsx', () => buildWorkbook(buildRows(3))],
  [
    'read',
    'formatted to its end.xlsx',
    () => buildWorkbook(buildRows(3) + '<row ht="12"><c s="1"/></row>'.repeat(1_000_000)),
  ],
  ['read', 'a blank last row in each of 24 sheets.xlsx', () => buildWorkbook(`${buildRows(3)}<row r="1048576"/>`, 24)],
  [
    'read',
    '200,000 rows in 150 MB of XML.xlsx',
    () =>
      buildWorkbook(`<row><c t="str"><f>${'A1+'.repeat(240)}1</f><v>Compra en “Coto”</v></c></row>`.repeat(200_000)),
  ],
  ['read', '200,000 rows.csv', () => '15/1/27;1\n'.repeat(200_000)],
  ['file_too_large', 'more than 20 MB.csv', () => 20 * MEGABYTE + 1],
  ['too_many_rows', 'two million rows.csv', () => '15/1/27;1\n'.repeat(2_000_000)],
  ['file_unreadable', 'one line of delimiters.csv', () => ';'.repeat(20 * MEGABYTE)],
  ['file_unreadable', 'malformed quotes on every line.csv', () => `"a"${'b'.repeat(96)}\n`.repeat(200_000)],
  ['too_many_rows', '250,000 rows.xlsx', () => buildWorkbook(buildRows(250_000))],
  ['file_too_large', 'a value in the last cell.xlsx', () => buildWorkbook(buildRow(1_048_576, 'XFD'))],
  ['file_too_large', 'a row number past the last.xlsx', () => buildWorkbook(buildRow(4_000_000_000))],
  ['file_unreadable', 'one text of 10 MB.xlsx', () => buildWorkbook('a'.repeat(10 * MEGABYTE))],
  [
    'file_unreadable',
    'a thousand nested elements.xlsx',
    () => buildWorkbook('<row>'.repeat(1_000) + '</row>'.repeat(1_000)),
  ],
  ['file_too_large', 'inflates a thousandfold.xlsx', () => buildWorkbook(' '.repeat(161 * MEGABYTE))],
  [
    'file_too_large',
    'millions of styles.xlsx',
    () => replaceEntries(['xl/styles.xml'], `<styleSheet><cellXfs>${'<xf/>'.repeat(5_000_000)}`),
  ],
  ['backup_too_large', 'more than 500 MB.json', () => 500 * MEGABYTE + 1],
  ['backup_invalid', 'ten million objects of another format.json', () => `[${'{},'.repeat(10_000_000)}{}]`],
])('answers %s to the file "%s" within a 256 MB heap', async (expectedResult, fileName, buildContent) => {
  const [filePath, content] = [path.join(inputDirectory, fileName), buildContent()];
  writeFileSync(filePath, typeof content === 'number' ? '' : content);
  if (typeof content === 'number') truncateSync(filePath, content);
  readerProcess.send(filePath);
  const [result] = await Promise.race([once(readerProcess, 'message'), exitPromise]);
  expect(result).toBe(expectedResult);
});
