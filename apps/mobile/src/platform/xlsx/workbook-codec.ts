import { CodedError } from '@libreta/domain';
import type { ExportCell } from '@libreta/domain/import';
import writeXlsxFile, { type Cell } from 'write-excel-file/universal-single-thread';
import { parseWorkbook } from './workbook-reader';
import type { ReadWorkbook, WriteWorkbook } from '../workbook.types';

const COLUMN_WIDTHS = { min: 14, max: 48 };

export const readWorkbook: ReadWorkbook = async (bytes) => {
  try {
    return parseWorkbook(bytes);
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
