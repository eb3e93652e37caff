import { CodedError, MAX_IMPORT_BYTES } from '@libreta/domain';
import type { ExportCell } from '@libreta/domain/import';
import { strFromU8, unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import writeXlsxFile, { type Cell } from 'write-excel-file/universal-single-thread';
import type { ReadWorkbook, WriteWorkbook } from './workbook.types';

const MAX_UNCOMPRESSED_BYTES = 8 * MAX_IMPORT_BYTES;
const MAX_CELL_COUNT = 20_000_000;
const MAX_ROW_NUMBER = 2 ** 20;
/** Any number of cells can refer to one long shared string. */
const MAX_CELL_LENGTH = 1_000;
const COLUMN_WIDTHS = { min: 14, max: 48 };
/** The address of a row or a cell, and the rest of its tag. */
const ADDRESS_ATTRIBUTE = /\sr\s*=\s*["']([A-Z]*)([^"'<>]{1,99})["']([^<>]*)/g;

/** read-excel-file allocates the whole rectangle up to the last row and column, however few cells have a value. */
function countAllocatedCells(xml: string): number {
  let [lastRowNumber, rowCount, columnCount] = [0, 0, 0];
  for (const [, letters = '', rowText, tagEnd = ''] of xml.matchAll(ADDRESS_ATTRIBUTE)) {
    const rowNumber = Number(rowText) || 0;
    lastRowNumber = Math.max(lastRowNumber, rowNumber);
    if (!letters || tagEnd.endsWith('/')) continue;
    rowCount = Math.max(rowCount, rowNumber);
    columnCount = Math.max(
      columnCount,
      [...letters].reduce((number, letter) => 26 * number + parseInt(letter, 36) - 9, 0),
    );
  }
  return lastRowNumber > MAX_ROW_NUMBER ? Infinity : lastRowNumber + rowCount * columnCount;
}

/** read-excel-file inflates entries over 512 kB in a Worker, which Hermes lacks. Stored entries need no inflating. */
function decompressArchive(bytes: Uint8Array): Uint8Array {
  let byteCount = 0;
  const entries = unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      byteCount += Math.max(size, originalSize);
      if (byteCount <= MAX_UNCOMPRESSED_BYTES) return true;
      throw new CodedError('file_too_large', `The archive expands past ${MAX_UNCOMPRESSED_BYTES} bytes`);
    },
  });
  const cellCount = Object.values(entries).reduce((count, entry) => {
    const xml = strFromU8(entry);
    return xml.includes('sheetData') ? count + countAllocatedCells(xml) : count;
  }, 0);
  if (cellCount > MAX_CELL_COUNT)
    throw new CodedError('file_too_large', `cellCount=${cellCount} exceeds ${MAX_CELL_COUNT}`);
  return zipSync(entries, { level: 0 });
}

/** A number keeps two decimals, as the sheet displays money; three would read as a thousands group. */
function formatCell(value: unknown): string {
  if (value instanceof Date) return Number.isNaN(value.getTime()) ? '' : value.toISOString().slice(0, 10);
  if (typeof value === 'number' && !Number.isInteger(value)) return value.toFixed(2);
  return String(value ?? '').slice(0, MAX_CELL_LENGTH);
}

export const readWorkbook: ReadWorkbook = async (bytes) => {
  try {
    const sheets = await readXlsxFile(decompressArchive(bytes));
    return sheets.map(({ sheet, data }) => ({ name: sheet, table: data.map((cells) => cells.map(formatCell)) }));
  } catch (cause) {
    throw cause instanceof CodedError
      ? cause
      : new CodedError('file_unreadable', 'bytes is not an XLSX file', { cause });
  }
};

/** A string is written as a text cell, which a spreadsheet never evaluates. */
function toWorkbookCell(cell: ExportCell, isHeader: boolean): Cell {
  if (cell === '') return null;
  if (typeof cell === 'string')
    return { type: String, value: cell, format: '@', ...(isHeader && { fontWeight: 'bold' }) };
  return 'date' in cell
    ? { type: Date, value: new Date(cell.date), format: 'dd/mm/yyyy' }
    : { type: Number, value: cell.amountMinor / 100, format: '#,##0.00' };
}

export const writeWorkbook: WriteWorkbook = async (rows) => {
  const columns = rows[0]?.map((_, columnIndex) => {
    const maxLength = rows.reduce(
      (length, { [columnIndex]: cell }) => Math.max(length, typeof cell === 'string' ? cell.length : 0),
      COLUMN_WIDTHS.min,
    );
    return { width: Math.min(maxLength + 2, COLUMN_WIDTHS.max) };
  });
  const sheetData = rows.map((cells, rowIndex) => cells.map((cell) => toWorkbookCell(cell, rowIndex === 0)));
  return new Uint8Array(
    await writeXlsxFile(sheetData, { sheet: 'Libreta', columns, stickyRowsCount: 1 }).toArrayBuffer(),
  );
};
