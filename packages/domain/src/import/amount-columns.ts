import { parseAmountCell } from './amount-cell';
import type { Table } from './table';

export const AMOUNT_ROLES = ['amount', 'usdAmount', 'debit', 'credit'] as const;
export type AmountRole = (typeof AMOUNT_ROLES)[number];

export interface AmountColumn {
  index: number;
  role: AmountRole | 'saving';
}

export function listAmountColumns(columnIndexes: Partial<Record<AmountRole, number>>): AmountColumn[] {
  return AMOUNT_ROLES.flatMap((role) =>
    columnIndexes[role] === undefined ? [] : { index: columnIndexes[role], role },
  );
}

/**
 * Returns the `candidates` that hold movements of their own, such as "Gastos variables" beside "Gastos fijos".
 * A column that is usually filled together with one of `mappedColumns` only restates it.
 */
export function selectExtraColumns(
  candidates: AmountColumn[],
  mappedColumns: AmountColumn[],
  sampleRows: Table,
): AmountColumn[] {
  const hasAmount = (cells: string[], { index }: AmountColumn): boolean =>
    Math.abs(Number(parseAmountCell(cells[index] ?? ''))) > 0;
  return candidates.filter((candidate) => {
    if (mappedColumns.some(({ index }) => index === candidate.index)) return false;
    const filledRows = sampleRows.filter((cells) => hasAmount(cells, candidate));
    const sharedRowCount = filledRows.filter((cells) =>
      mappedColumns.some((column) => hasAmount(cells, column)),
    ).length;
    return sharedRowCount < filledRows.length && 2 * sharedRowCount <= filledRows.length;
  });
}
