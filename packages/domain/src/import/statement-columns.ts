import { isAmountCell, parseAmountCell } from './amount-cell';
import { classifyColumn, IGNORED_HEADER, isMajority, isTextCell, rankHeader, type ColumnRole } from './column-roles';
import { isDateCell } from './date-cell';
import { AMOUNT_ROLES, listAmountColumns, selectExtraColumns, type AmountColumn } from './amount-columns';
import { isBlankRow, listColumnValues, MAX_PREAMBLE_ROW_COUNT, normalizeLabel, type Table } from './table';
import { findTransferKind } from './transfer-notes';
import { parseTypeCell } from './type-cell';

export type ColumnIndexes = Partial<Record<ColumnRole, number>>;

export interface StatementColumns {
  /** The first row after the header, or the first dated row when there is no header. */
  firstRowIndex: number;
  /** Empty when the file has no header. */
  headers: string[];
  columnIndexes: ColumnIndexes;
  /** Amount columns beyond the one of each role. */
  extraColumns: AmountColumn[];
}

const PAYMENT_METHOD_HEADERS = ['efectivo', 'debito', 'credito'];
const SAMPLE_ROW_COUNT = 200;
const MAX_COLUMN_COUNT = 100;
const MAX_SAMPLE_CELL_LENGTH = 200;
const MAX_HEADER_CANDIDATE_COUNT = 20;

export function hasRequiredColumns(columnIndexes: ColumnIndexes): boolean {
  return columnIndexes.date !== undefined && AMOUNT_ROLES.some((role) => columnIndexes[role] !== undefined);
}

/** Whether `cells` states one amount in both currencies. The two sides of an exchange are two amounts. */
function isConvertedRow(cells: string[], { amount, usdAmount }: ColumnIndexes): boolean {
  const [arsMinor, usdMinor] = [amount, usdAmount].map((index) => parseAmountCell(cells[index ?? -1] ?? ''));
  const isExchange = Number(arsMinor) * Number(usdMinor) < 0 && cells.map(findTransferKind).includes('exchange');
  return arsMinor !== 0 && usdMinor !== 0 && !isExchange;
}

function mapColumnsByHeader(
  headers: string[],
  sampleRows: Table,
): Pick<StatementColumns, 'columnIndexes' | 'extraColumns'> {
  const countDistinctValues = (index = headers.length): number => new Set(listColumnValues(sampleRows, index)).size;
  const indexes: ColumnIndexes & { fallbackNote?: number } = {};
  const labels = headers.map(normalizeLabel);
  const hasColumnPerMethod = PAYMENT_METHOD_HEADERS.every((label) => labels.includes(label));
  const amountColumns: AmountColumn[] = [];
  headers.forEach((header, index) => {
    const isPaymentMethod = hasColumnPerMethod && PAYMENT_METHOD_HEADERS.includes(labels[index] ?? '');
    const role = isPaymentMethod
      ? 'debit'
      : header.trim() && classifyColumn(header, listColumnValues(sampleRows, index));
    const amountRole = [...AMOUNT_ROLES, 'saving' as const].find((candidate) => candidate === role);
    if (amountRole) amountColumns.push({ index, role: amountRole });
    if (!role || role === 'saving') return;
    const rankColumn =
      role === 'fallbackNote' ? countDistinctValues : (columnIndex: number) => rankHeader(headers[columnIndex]);
    const previousIndex = indexes[role];
    if (previousIndex === undefined || rankColumn(index) > rankColumn(previousIndex)) indexes[role] = index;
  });
  const { fallbackNote, ...columnIndexes } = indexes;
  // Without a known description header, the text column that varies most describes the rows.
  const isFallbackUsed = countDistinctValues(fallbackNote) > countDistinctValues(indexes.detail);
  const noteIndex = indexes.note ?? (isFallbackUsed ? fallbackNote : undefined);
  const [note, detail] = [noteIndex, indexes.detail].filter((index) => index !== undefined);
  // An amount beside debits and credits repeats them, and dollars beside pesos in most rows are a conversion.
  if (indexes.debit !== undefined && indexes.credit !== undefined) delete columnIndexes.amount;
  const convertedRows = sampleRows.filter((cells) => isConvertedRow(cells, indexes));
  if (2 * convertedRows.length > sampleRows.length) delete columnIndexes.usdAmount;
  const extraColumns = selectExtraColumns(amountColumns, listAmountColumns(columnIndexes), sampleRows);
  return { columnIndexes: { ...columnIndexes, note, detail }, extraColumns };
}

/** The amount is mapped only when a single column can hold it. */
function mapColumnsByContent(sampleRows: Table): ColumnIndexes {
  const findColumns = (predicate: (value: string) => unknown): number[] =>
    [...(sampleRows[0] ?? []).keys()].filter((index) => isMajority(listColumnValues(sampleRows, index), predicate));
  const [date] = findColumns(isDateCell);
  const [type] = findColumns(parseTypeCell);
  const amountIndexes = findColumns(isAmountCell).filter((index) => index !== date);
  const note = findColumns(isTextCell).find((index) => index !== type);
  return { date, type, note, amount: amountIndexes.length === 1 ? amountIndexes[0] : undefined };
}

/** Finds the header below any title or summary rows, and the role of each column. */
export function detectColumns(table: Table): StatementColumns {
  const sampleTable = table
    .slice(0, MAX_PREAMBLE_ROW_COUNT + SAMPLE_ROW_COUNT)
    .map((cells) => cells.slice(0, MAX_COLUMN_COUNT).map((cell) => cell.slice(0, MAX_SAMPLE_CELL_LENGTH)));
  const listSampleRows = (startIndex: number): Table =>
    sampleTable.slice(startIndex, startIndex + SAMPLE_ROW_COUNT).filter((cells) => !isBlankRow(cells));
  const countRoles = (indexes: ColumnIndexes = {}): number =>
    Object.values(indexes).filter((index) => index !== undefined).length;
  const leadingRows = sampleTable.slice(0, MAX_PREAMBLE_ROW_COUNT);

  let bestColumns: StatementColumns | undefined;
  const candidates = [...leadingRows.entries()].filter(
    ([, cells]) => cells.some((cell) => /fec|date|d[ií]a|day|time/i.test(cell)) && !isDateCell(cells[0] ?? ''),
  );
  for (const [index, headers] of candidates.slice(0, MAX_HEADER_CANDIDATE_COUNT)) {
    const { columnIndexes, extraColumns } = mapColumnsByHeader(headers, listSampleRows(index + 1));
    if (hasRequiredColumns(columnIndexes) && countRoles(columnIndexes) > countRoles(bestColumns?.columnIndexes)) {
      bestColumns = { firstRowIndex: index + 1, headers: table[index] ?? [], columnIndexes, extraColumns };
    }
  }
  if (bestColumns) return bestColumns;

  const datedRowIndex = leadingRows.findIndex((cells) => cells.some(isDateCell) && cells.some(isAmountCell));
  const firstRowIndex = Math.max(datedRowIndex, 0);
  const previousCells = table[firstRowIndex - 1] ?? [];
  const headers = previousCells.filter(isTextCell).length > 1 ? previousCells : [];
  const sampleRows = listSampleRows(firstRowIndex);
  const columnIndexes = mapColumnsByContent(sampleRows);
  if (IGNORED_HEADER.test(normalizeLabel(headers[columnIndexes.amount ?? -1] ?? ''))) delete columnIndexes.amount;
  return { firstRowIndex, headers, columnIndexes, extraColumns: [] };
}
