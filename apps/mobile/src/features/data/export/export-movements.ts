import type { Language, Movement } from '@libreta/domain';
import { EXPORT_HEADERS, formatCsvRows, toExportRow, type ExportCell } from '@libreta/domain/import';
import { writeWorkbook } from '../../../platform/workbook';
import { processInChunks, yieldToEventLoop } from '../event-loop';

const PAGE_SIZE = 1_000;

/** Excel reads a CSV file as UTF-8 only when it starts with this mark. */
const BYTE_ORDER_MARK = '\uFEFF';

export const EXPORT_MIME_TYPES = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
};

type ExportedMovement = Movement & { category: { name: string } | null };

/** Returns the content of a file with every movement that `readPage` yields. */
export async function exportMovements(
  readPage: (limit: number, cursor: ExportedMovement | undefined) => Promise<ExportedMovement[]>,
  format: keyof typeof EXPORT_MIME_TYPES,
  language: Language,
): Promise<string | Uint8Array<ArrayBuffer>> {
  const rows: ExportCell[][] = [EXPORT_HEADERS[language]];
  let page: ExportedMovement[] = [];
  do {
    page = await readPage(PAGE_SIZE, page.at(-1));
    rows.push(...page.map((movement) => toExportRow(movement, language)));
    await yieldToEventLoop();
  } while (page.length === PAGE_SIZE);
  if (format === 'xlsx') return writeWorkbook(rows);

  const parts = [BYTE_ORDER_MARK];
  await processInChunks(rows, async (chunk) => parts.push(formatCsvRows(chunk)));
  return parts.join('');
}
