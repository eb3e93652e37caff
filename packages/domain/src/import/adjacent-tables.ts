import { detectColumns, hasRequiredColumns } from './statement-columns';
import { normalizeLabel, type Table } from './table';

const MAX_TABLE_COUNT = 24;

export interface Worksheet {
  name: string;
  table: Table;
}

/** Separates tables that stand side by side, such as expenses and incomes, where the first header repeats. */
export function splitAdjacentTables(worksheet: Worksheet): Worksheet[] {
  const { headers, firstRowIndex } = detectColumns(worksheet.table);
  const labels = headers.map(normalizeLabel);
  const firstLabel = labels.find(Boolean);
  const startIndexes = [...labels.keys()].filter((index) => labels[index] === firstLabel);
  if (startIndexes.length < 2 || startIndexes.length > MAX_TABLE_COUNT) return [worksheet];

  const parts = startIndexes.map((startIndex, index) => {
    const table = worksheet.table.map((cells) => cells.slice(startIndex, startIndexes[index + 1]));
    const titles = table.slice(0, firstRowIndex - 1).flatMap((cells) => cells.find((cell) => cell.trim()) ?? []);
    return { name: `${worksheet.name} · ${titles.at(-1) ?? index + 1}`, table };
  });
  return parts.every(({ table }) => hasRequiredColumns(detectColumns(table).columnIndexes)) ? parts : [worksheet];
}
