import { CodedError } from '@libreta/domain';
import { createWorkbookPartFilter, MAX_WORKBOOK_XML_BYTES, type ExportCell } from '@libreta/domain/import';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import writeXlsxFile, { type Cell } from 'write-excel-file/universal-single-thread';
import type { ReadWorkbook, WriteWorkbook } from './workbook.types';

/** Any number of cells can refer to one long shared string. */
const MAX_CELL_LENGTH = 1_000;
const COLUMN_WIDTHS = { min: 14, max: 48 };

/** read-excel-file inflates entries over 512 kB in a Worker, which Hermes lacks. Stored entries need no inflating. */
function decompressArchive(bytes: Uint8Array): Uint8Array {
  let byteCount = 0;
  const entries = unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      byteCount += Math.max(size, originalSize);
      if (byteCount <= MAX_WORKBOOK_XML_BYTES) return true;
      throw new CodedError('file_too_large', `The archive expands past ${MAX_WORKBOOK_XML_BYTES} bytes`);
    },
  });
  const filterPart = createWorkbookPartFilter();
  for (const [name, entry] of Object.entries(entries)) {
    const xml = strFromU8(entry);
    const filledXml = filterPart(xml);
    if (filledXml.length < xml.length) entries[name] = strToU8(filledXml);
  }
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
