import { strToU8, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { readWorkbook } from './workbook-codec';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';

function buildWorkbook(rowsXml, changedParts = {}) {
  const parts = {
    'xl/workbook.xml': '<workbook><sheets><sheet r:id="a"/></sheets></workbook>',
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="a" Target="/${SHEET_PATH}"/>
      <Relationship Id="b" Target="chartsheets/sheet1.xml"/></Relationships>`,
    [SHEET_PATH]: `<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`,
    ...changedParts,
  };
  const entries = Object.entries(parts).flatMap(([path, xml]) => (xml ? [[path, strToU8(xml)]] : []));
  return zipSync(Object.fromEntries(entries));
}

async function readCell(cellXml, changedParts) {
  const [{ table }] = await readWorkbook(buildWorkbook(`<row>${cellXml}<c><v>1</v></c></row>`, changedParts));
  return table[0][0];
}

const buildStyles = (formatId, formatCode) => ({
  'xl/styles.xml': `<styleSheet><numFmts><numFmt numFmtId="164" formatCode='${formatCode}'/></numFmts>
    <cellStyleXfs><xf numFmtId="14"/></cellStyleXfs><cellXfs><xf/><xf numFmtId="${formatId}"/></cellXfs></styleSheet>`,
});

it.each([
  ['<c><v>-1500</v></c>', '-1500'],
  ['<c><f>A2*2</f><v>1.234E0</v></c>', '1.23'],
  ['<c><v>1.234,50</v></c>', '1.234,50'],
  ['<c t="str"><f>A2</f><v> 007 </v></c>', '007'],
  ['<c t="e"><v>#DIV/0!</v></c>', ''],
  ['<c t="b"><v>1</v></c>', 'true'],
  ['<c t="d"><v>2027-01-15T23:30:00</v></c>', '2027-01-15'],
  ['<c t="s"><v>1</v></c>', 'Café & té'],
  ['<c t="s"/>', ''],
  ['<c t="str"><v>&#127829;&#x1F355;&#241;&amp;#127829;</v></c>', '🍕🍕ñ&#127829;'],
  ['<c t="inlineStr"><v>1</v><is><t>a_x000A_<![CDATA[<b>]]></t></is></c>', 'a\n<b>'],
  ['<x:c t="inlineStr" xmlns:r="Z"><x:is><x:t>Pan</x:t></x:is></x:c>', 'Pan'],
])('reads the cell %s', async (cellXml, expectedText) => {
  const sharedStrings = '<sst><si/><si><r><t>Café</t></r><r><t> &amp; té</t></r><rPh><t>x</t></rPh></si></sst>';
  expect(await readCell(cellXml, { 'xl/sharedStrings.xml': sharedStrings })).toBe(expectedText);
});

it.each([
  [14, '', '2027-01-15'],
  [4, '', '46402.99'],
  [164, String.raw`dd\/mm\/yyyy\ hh:mm:ss.000`, '2027-01-15'],
  [164, '[$-2C0A]d" de "mmmm;@', '2027-01-15'],
  [164, '[$USD] #,##0.00;[Red]-#,##0.00', '46402.99'],
  [164, '0.00 U$D', '46402.99'],
  [164, 'General" d"', '46402.99'],
])('reads a number in the format %i %s as %s', async (formatId, formatCode, expectedText) => {
  expect(await readCell('<c s="1"><v>46402.99</v></c>', buildStyles(formatId, formatCode))).toBe(expectedText);
});

it('counts dates from 1904 when the workbook says so', async () => {
  const workbook = `<workbook><workbookPr date1904="1"/><sheets><sheet r:id="a"/></sheets><x15:workbookPr/></workbook>`;
  const parts = { ...buildStyles(14), 'xl/workbook.xml': workbook };
  expect(await readCell('<c s="1"><v>44940</v></c>', parts)).toBe('2027-01-15');
});

it('keeps the addresses of cells in rows of equal length, beside a chart sheet', async () => {
  const rowsXml =
    '<row r="2"><c r="B2"><v>1</v></c></row><row><c r="B3"/><c><v>2</v></c></row><row r="9"><c r="Z9"/></row>';
  const parts = {
    'xl/workbook.xml':
      '<workbook><sheets><sheet name="Torta" r:id="b"/><sheet name="Luz &amp; gas" r:id="a"/></sheets></workbook>',
    'xl/chartsheets/sheet1.xml': '<chartsheet/>',
  };
  expect(await readWorkbook(buildWorkbook(rowsXml, parts))).toEqual([
    { name: 'Torta', table: [] },
    { name: 'Luz & gas', table: [';;', ';1;', ';;2'].map((line) => line.split(';')) },
  ]);
});

it('reads characters and entities that span two chunks', async () => {
  const rowXml = `<row><c t="str"><v>${'😀&amp;'.repeat(100)}x</v></c></row>`;
  const [{ table }] = await readWorkbook(buildWorkbook(rowXml.repeat(1_000)));
  expect(table).toEqual(Array(1_000).fill([`${'😀&'.repeat(100)}x`]));
});

it.each([
  ['a missing sheet', buildWorkbook('', { [SHEET_PATH]: '' })],
  ['a truncated sheet', buildWorkbook('', { [SHEET_PATH]: '<worksheet><sheetData><row><c><v>1</v></c></row>' })],
  ['a missing shared string', buildWorkbook('<row><c t="s"><v>0</v></c></row>')],
  ['a repeated row', buildWorkbook('<row r="1"><c><v>1</v></c></row>'.repeat(2))],
])('refuses a workbook with %s', async (_, bytes) => {
  await expect(readWorkbook(bytes)).rejects.toMatchObject({ code: 'file_unreadable' });
});
