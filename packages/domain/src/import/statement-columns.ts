import { isAmountCell, parseAmountCell } from './amount-cell';
import { findNamedCurrency, listNamedCurrencies } from './currency-labels';
import { isDateCell } from './date-cell';
import { isBlankRow, listColumnValues, MAX_PREAMBLE_ROW_COUNT, normalizeLabel, type Table } from './table';
import { parseTypeCell } from './type-cell';

/** Patterns over normalized headers. A header takes the first role that matches. */
const HEADER_PATTERNS = {
  sourceId: /^libreta id$/,
  counterAmount: /^(contravalor|counter amount)\b/,
  installment: /^(cuotas?|installments?)$/,
  date: /\b(fecha|date|fec)\b|^(dia|day|timestamp|datetime)$/,
  status: /\b(estado|status)\b/,
  category: /\b(categoria|category|rubro)\b/,
  type: /\b(tipo|type)\b|^(d [ch]|dr cr|movimiento|operacion)$/,
  debit: /\b(debitos?|debits?|debitado|debe|egresos?|gastos?|salidas?|retiros?|outflow|withdrawals?|expenses?|out)\b/,
  credit: /\b(creditos?|credits?|acreditado|haber|ingresos?|entradas?|depositos?|inflow|deposits?|income|in$)\b/,
  amount: /\b(importes?|montos?|amount|valor|value|total|precio|price|costo|coste|cost|pesos|ars)\b|^\$$/,
  currency: /\b(moneda|currency|divisa)\b/,
  note: /\b(descripcion|description|concepto|payee|merchant|comercio|establecimiento|beneficiario|nombre|name)\b/,
  detail: /\b(detalles?|details?|notas?|notes?|memo|observaciones|comentarios?|comments?|motivo|leyenda)\b/,
};

/** `usdAmount` is the dollar column of a statement that has one amount column per currency. */
export type ColumnRole = keyof typeof HEADER_PATTERNS | 'usdAmount';
export type ColumnIndexes = Partial<Record<ColumnRole, number>>;

export interface StatementColumns {
  /** The first row after the header, or the first dated row when there is no header. */
  firstRowIndex: number;
  /** Empty when the file has no header. */
  headers: string[];
  columnIndexes: ColumnIndexes;
}

export const AMOUNT_ROLES = ['amount', 'usdAmount', 'debit', 'credit'] as const;
export type AmountRole = (typeof AMOUNT_ROLES)[number];

const IGNORED_HEADER =
  /\b(saldo|balance|acumulado|cambio|cotizacion|rate|comision(es)?|fee|ingresos brutos)\b|^(impuestos?|retencion(es)?)\b/;
const PREFERRED_HEADER = /\b(net|neto)\b|^(fecha|date|importe|monto|amount)$/;
const SECONDARY_HEADER = /^(precio|price)$|\b(unitario|unit|vencimiento|vto|due)\b/;
/** Beside one of these, "Débito" and "Crédito" are cards. */
const PAYMENT_METHOD = /^(efectivo|cash|mercado ?pago|mp|qr|tarjeta|visa)$/i;
const SAMPLE_ROW_COUNT = 200;
const MAX_COLUMN_COUNT = 100;
const MAX_SAMPLE_CELL_LENGTH = 200;
const MAX_HEADER_CANDIDATE_COUNT = 20;

export function hasRequiredColumns(columnIndexes: ColumnIndexes): boolean {
  return columnIndexes.date !== undefined && AMOUNT_ROLES.some((role) => columnIndexes[role] !== undefined);
}

function isTextCell(cell: string): boolean {
  return /[a-z]{2}/i.test(cell) && !isAmountCell(cell) && !isDateCell(cell);
}

function isMajority(values: string[], predicate: (value: string) => unknown): boolean {
  return 2 * values.filter(predicate).length >= Math.max(values.length, 1);
}

/** `values` settle headers such as "Tipo" and "Gasto", which can hold a type, a description or an amount. */
function classifyColumn(header: string, values: string[]): ColumnRole | 'fallbackNote' | undefined {
  const label = normalizeLabel(header.replace(/([a-z]{2})([A-Z][a-z]{2})/g, '$1 $2'));
  if (IGNORED_HEADER.test(label)) return undefined;
  const roles = Object.entries(HEADER_PATTERNS).flatMap(([role, pattern]) =>
    pattern.test(label) ? [role as ColumnRole] : [],
  );
  const [role = listNamedCurrencies(header).includes('USD') ? 'amount' : undefined] = roles;
  if (!role)
    return isMajority(values, isTextCell) && !/\b(id|cuenta|account)\b/.test(label) ? 'fallbackNote' : undefined;
  const isAmountRole = AMOUNT_ROLES.some((amountRole) => amountRole === role);
  const holdsWords = !values.some(isAmountCell) && values.some((value) => /^[a-z]{4}/.test(normalizeLabel(value)));
  if (role === 'type' || (isAmountRole && (holdsWords || isMajority(values, parseTypeCell)))) {
    const isPaymentMethod =
      /\b(pago|payment|tarjeta|card|cuenta|account)\b/.test(label) ||
      values.some((value) => PAYMENT_METHOD.test(value));
    if (isMajority(values, parseTypeCell) && !isPaymentMethod) return 'type';
    return roles.find((otherRole) => ['currency', 'note', 'detail'].includes(otherRole)) ?? 'fallbackNote';
  }
  if (
    role === 'date' &&
    values.length > 0 &&
    !values.some((value) => /\d/.test(value)) &&
    !PREFERRED_HEADER.test(label)
  ) {
    return undefined;
  }
  const isSignedAmount = role === 'amount' || (role === 'debit' && roles.includes('credit'));
  return isSignedAmount ? (findNamedCurrency(header) === 'USD' ? 'usdAmount' : 'amount') : role;
}

/** Among headers of one role, the first of the highest rank is used. */
function rankHeader(header = ''): number {
  const label = normalizeLabel(header);
  return Number(PREFERRED_HEADER.test(label)) - Number(SECONDARY_HEADER.test(label));
}

function mapColumnsByHeader(headers: string[], sampleRows: Table): ColumnIndexes {
  const countDistinctValues = (index = headers.length): number => new Set(listColumnValues(sampleRows, index)).size;
  const indexes: ColumnIndexes & { fallbackNote?: number } = {};
  headers.forEach((header, index) => {
    const role = header.trim() && classifyColumn(header, listColumnValues(sampleRows, index));
    if (!role) return;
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
  const convertedRows = sampleRows.filter((cells) =>
    [indexes.amount, indexes.usdAmount].every((index) => parseAmountCell(cells[index ?? -1] ?? '') !== 0),
  );
  if (2 * convertedRows.length > sampleRows.length) delete columnIndexes.usdAmount;
  return { ...columnIndexes, note, detail };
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
    const columnIndexes = mapColumnsByHeader(headers, listSampleRows(index + 1));
    if (hasRequiredColumns(columnIndexes) && countRoles(columnIndexes) > countRoles(bestColumns?.columnIndexes)) {
      bestColumns = { firstRowIndex: index + 1, headers: table[index] ?? [], columnIndexes };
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
  return { firstRowIndex, headers, columnIndexes };
}
