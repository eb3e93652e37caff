import { CodedError } from '../errors';
import { MAX_GROUP_MEMBER_COUNT } from '../limits';
import { isAmountCell, parseAmountCell, type AmountCellError } from './amount-cell';
import { createDateCellParser, detectDateOrder, type AmbiguousDate } from './date-cell';
import { findBalanceError, type BalanceError, type ImportedGroupRow } from './group-import';
import { visitIncrementally, type IncrementalTask } from './incremental-task';
import type { StatementOptions } from './statement';
import {
  isBlankRow,
  isSummaryRow,
  listColumnValues,
  MAX_PREAMBLE_ROW_COUNT,
  normalizeLabel,
  parseTextCell,
  type RowError,
  type Table,
} from './table';

export type SplitwiseRowError =
  AmountCellError | 'date_invalid' | 'currency_unsupported' | 'too_many_cells' | BalanceError;

interface SplitwiseRow extends ImportedGroupRow {
  /** Any ISO 4217 code. */
  currency: string;
}

export interface SplitwiseExport {
  memberNames: string[];
  rows: SplitwiseRow[];
  /** The file's own "Total balance" rows. */
  statedNetsByCurrency: Map<string, number[]>;
  errors: RowError<SplitwiseRowError>[];
  ambiguousDate: AmbiguousDate | null;
}

const HEADER_LABELS = [
  ['date', 'fecha'],
  ['description', 'descripcion'],
  ['category', 'categoria'],
  ['cost', 'coste', 'costo'],
  ['currency', 'moneda'],
];
const MAX_NAME_LENGTH = 60;
const MAX_DESCRIPTION_LENGTH = 200;
const PAYMENT_LABELS = ['payment', 'pago'];
const TOTAL_LABELS = ['total balance', 'saldo total', 'balance total'];

function findFixedColumns(headers: string[]): number[] {
  const labels = headers.map(normalizeLabel);
  return HEADER_LABELS.map((names) => labels.findIndex((label) => names.includes(label)));
}

/** Every other named column is a member, unless it holds only text. */
function findMemberColumns(headers: string[], sampleRows: Table): number[] {
  const fixedIndexes = findFixedColumns(headers);
  return [...headers.keys()].filter((index) => {
    const values = listColumnValues(sampleRows, index);
    const containsOnlyText = values.length > 0 && !values.some(isAmountCell);
    return headers[index]?.trim() && !fixedIndexes.includes(index) && !containsOnlyText;
  });
}

export function* readSplitwiseExport(
  table: Table,
  options: Pick<StatementOptions, 'dateOrder' | 'timeZone'>,
): IncrementalTask<SplitwiseExport> {
  const headerIndex = table
    .slice(0, MAX_PREAMBLE_ROW_COUNT)
    .findIndex((cells) => !findFixedColumns(cells).includes(-1));
  const headers = table[headerIndex] ?? [];
  const fixedIndexes = findFixedColumns(headers);
  const dataRows = table.slice(headerIndex + 1);
  const memberIndexes = findMemberColumns(headers, dataRows.slice(0, MAX_PREAMBLE_ROW_COUNT));
  if (memberIndexes.length < 2)
    throw new CodedError('splitwise_invalid', 'table has no Splitwise header with two members');
  if (memberIndexes.length > MAX_GROUP_MEMBER_COUNT)
    throw new CodedError('too_many_members', `table has more than ${MAX_GROUP_MEMBER_COUNT} member columns`);

  const { ambiguousDate, dateOrder: detectedOrder } = yield* detectDateOrder(dataRows, fixedIndexes[0] ?? 0);
  const parseDateCell = createDateCellParser((ambiguousDate && options.dateOrder) ?? detectedOrder, options.timeZone);
  const memberNames = memberIndexes.map((index) => parseTextCell(headers[index] ?? '', MAX_NAME_LENGTH));
  const result: SplitwiseExport = { memberNames, rows: [], statedNetsByCurrency: new Map(), errors: [], ambiguousDate };

  function readRow(cells: string[]): SplitwiseRowError | null {
    const [dateCell = '', description = '', category = '', costCell = '', currencyCell = ''] = fixedIndexes.map(
      (index) => parseTextCell(cells[index] ?? '', MAX_DESCRIPTION_LENGTH),
    );
    if (!isBlankRow(cells.slice(headers.length))) return 'too_many_cells';
    const amounts = [costCell, ...memberIndexes.map((index) => cells[index] ?? '')].map(parseAmountCell);
    const amountError = amounts.find((amount) => typeof amount === 'string');
    if (amountError) return amountError;
    const [costMinor = 0, ...netsMinor] = amounts as number[];
    const currency = currencyCell.toUpperCase();
    if (costMinor === 0 && TOTAL_LABELS.includes(normalizeLabel(description))) {
      result.statedNetsByCurrency.set(currency, netsMinor);
      return null;
    }
    const date = parseDateCell(dateCell);
    if (!date) return isSummaryRow(cells) ? null : 'date_invalid';
    if (!/^[A-Z]{3}$/.test(currency)) return 'currency_unsupported';
    const balanceError = findBalanceError({ costMinor, netsMinor });
    if (balanceError) return balanceError;
    const isPayment = PAYMENT_LABELS.includes(normalizeLabel(category));
    result.rows.push({
      date,
      description: description || category || 'Splitwise',
      isPayment,
      costMinor,
      currency,
      netsMinor,
    });
    return null;
  }

  yield* visitIncrementally(dataRows, (cells, index) => {
    const code = isBlankRow(cells) ? null : readRow(cells);
    if (code) result.errors.push({ rowNumber: headerIndex + index + 2, code });
  });
  return result;
}
