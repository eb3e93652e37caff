import { CodedError } from '@libreta/domain';
import { assertTableSize, MAX_ROW_NUMBER, type Table, type Worksheet } from '@libreta/domain/import';
import { openArchive, type VisitPart } from './workbook-archive';
import { formatCell, formatText, isDateFormat, type CellContext, type RawCell } from './workbook-cells';

// The project has its own reader because read-excel-file drops CDATA text, misreads 1904 dates of current Excel versions
// and refuses workbooks with a chart sheet or without cell addresses.

/** Of all sheets together, each counted as the rectangle up to its last value. */
const MAX_CELL_COUNT = 20_000_000;
const MAX_SHARED_STRING_COUNT = 4_000_000;
const MAX_STYLE_COUNT = 1_000_000;
const MAX_PART_COUNT = 1_000;

function assertCount(name: string, count: number, maxCount: number): void {
  if (count > maxCount) throw new CodedError('file_too_large', `${name}=${count} exceeds ${maxCount}`);
}

/** `rPh` holds a phonetic reading, which is no part of the text. */
function isTextElement(name: string, parentName: string | undefined): boolean {
  return name === 't' && parentName !== 'rPh';
}

/** Returns the path of each part of the workbook by its relationship's id, and by its type, such as `styles`. */
function readPartPaths(visitPart: VisitPart): Map<string | undefined, string> {
  const paths = new Map<string | undefined, string>();
  visitPart('xl/_rels/workbook.xml.rels', {
    onOpen(_, attributes) {
      const target = attributes.Target;
      if (!target) return;
      const path = target.startsWith('/') ? target.slice(1) : `xl/${target}`;
      paths.set(attributes.Id, path).set(attributes.Type?.split('/').pop(), path);
      assertCount('partCount', paths.size, MAX_PART_COUNT);
    },
  });
  return paths;
}

function readSharedStrings(visitPart: VisitPart, path = 'xl/sharedStrings.xml'): string[] {
  const sharedStrings: string[] = [];
  let value = '';
  visitPart(path, {
    onClose(name, text, parentName) {
      if (isTextElement(name, parentName)) value += text;
      if (name !== 'si') return;
      assertCount('sharedStringCount', sharedStrings.push(formatText(value)), MAX_SHARED_STRING_COUNT);
      value = '';
    },
  });
  return sharedStrings;
}

function readDateStyles(visitPart: VisitPart, path = 'xl/styles.xml'): boolean[] {
  const formatCodes = new Map<number, string | undefined>();
  const formatIds: number[] = [];
  visitPart(path, {
    onOpen(_, attributes, parentName) {
      const formatId = Number(attributes.numFmtId);
      if (parentName === 'numFmts') formatCodes.set(formatId, attributes.formatCode);
      if (parentName === 'cellXfs') formatIds.push(formatId);
      assertCount('styleCount', formatCodes.size + formatIds.length, MAX_STYLE_COUNT);
    },
  });
  return formatIds.map((formatId) => isDateFormat(formatId, formatCodes.get(formatId)));
}

/** Returns the column of an address such as `AB12`, from 1, or 0 when it has no letters. */
function parseColumnNumber(address = ''): number {
  let columnNumber = 0;
  for (const letter of address.replace(/[^A-Z]+/g, '')) columnNumber = 26 * columnNumber + parseInt(letter, 36) - 9;
  return columnNumber;
}

/** Returns rows of equal length. A row or a cell without an address follows the previous one. */
function readTable(visitPart: VisitPart, path: string, context: CellContext, maxCellCount: number): Table {
  const table: Table = [];
  const cells: string[] = [];
  let cell: RawCell = { type: 'n', styleIndex: 0, value: '' };
  let [rowNumber, columnNumber, filledRowCount, columnCount] = [0, 0, 0, 0];
  const padRow = (row: string[] = []): string[] => Array.from({ length: columnCount }, (_, index) => row[index] ?? '');
  const hasPart = visitPart(path, {
    onOpen(name, attributes) {
      if (name === 'row') {
        rowNumber = parseInt(attributes.r ?? '', 10) || rowNumber + 1;
        columnNumber = cells.length = 0;
      } else if (name === 'c') {
        columnNumber = parseColumnNumber(attributes.r) || columnNumber + 1;
        cell = { type: attributes.t ?? 'n', styleIndex: Number(attributes.s ?? 0), value: '' };
      } else if (name === 'is') cell.value = '';
    },
    onClose(name, text, parentName) {
      if (name === 'v' && parentName === 'c') cell.value ||= text;
      else if (isTextElement(name, parentName)) cell.value += text;
      else if (name === 'c') {
        const value = formatCell(cell, context);
        if (value === '') return;
        columnCount = Math.max(columnCount, columnNumber);
        assertCount('cellCount', Math.max(rowNumber, table.length, 1) * columnCount, maxCellCount);
        cells[columnNumber - 1] = value;
      } else if (name === 'row' && cells.length > 0) {
        if (rowNumber <= table.length || rowNumber > MAX_ROW_NUMBER) {
          throw new RangeError(`rowNumber=${rowNumber} is not between ${table.length + 1} and ${MAX_ROW_NUMBER}`);
        }
        assertTableSize(rowNumber, ++filledRowCount);
        table[rowNumber - 1] = padRow(cells);
      }
    },
  });
  if (!hasPart) throw new RangeError(`The archive has no part at path=${path}`);
  const blankRow = padRow();
  return Array.from(table, (row = blankRow) => (row.length < columnCount ? padRow(row) : row));
}

/** Reads an XLSX file as a stream of XML events, so that memory holds little more than one part and the result. */
export function parseWorkbook(bytes: Uint8Array): Worksheet[] {
  const visitPart = openArchive(bytes);
  const paths = readPartPaths(visitPart);
  const sheets: { name: string; path: string }[] = [];
  let usesEpoch1904 = false;
  visitPart('xl/workbook.xml', {
    onOpen(name, attributes, parentName) {
      if (name === 'workbookPr') usesEpoch1904 ||= /^(?:1|true)$/.test(attributes.date1904 ?? '');
      const path = parentName === 'sheets' && paths.get(attributes.id);
      if (path) sheets.push({ name: formatText(attributes.name ?? ''), path });
      assertCount('sheetCount', sheets.length, MAX_PART_COUNT);
    },
  });
  if (sheets.length === 0) throw new RangeError('The archive lists no sheet');

  const context = {
    sharedStrings: readSharedStrings(visitPart, paths.get('sharedStrings')),
    isDateStyle: readDateStyles(visitPart, paths.get('styles')),
    usesEpoch1904,
  };
  let cellCount = 0;
  return sheets.map(({ name, path }) => {
    const table = readTable(visitPart, path, context, MAX_CELL_COUNT - cellCount);
    cellCount += table.length * (table[0]?.length ?? 0);
    return { name, table };
  });
}
