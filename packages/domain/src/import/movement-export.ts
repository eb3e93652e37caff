import Papa from 'papaparse';
import type { Language } from '../account/preferences';
import type { CalendarDate } from '../dates/calendar-date';
import { toAmountDraft } from '../money/format-amount';
import { MOVEMENT_EFFECTS } from '../money/movement-effects';
import type { MovementContent } from './statement-row';
import { escapeFormula } from './table';
import { EXPORTED_TYPE_LABELS } from './type-cell';

export type ExportCell = string | { date: CalendarDate } | { amountMinor: number };

export const EXPORT_HEADERS: Record<Language, string[]> = {
  en: ['Date', 'Type', 'Amount', 'Currency', 'Category', 'Note', 'Installment', 'Counter amount ARS', 'Libreta ID'],
  es: ['Fecha', 'Tipo', 'Monto', 'Moneda', 'Categoría', 'Nota', 'Cuota', 'Contravalor ARS', 'Libreta ID'],
};

/** Amounts carry the sign of their effect on the balance, or else on the savings. */
export function toExportRow(
  movement: MovementContent & { id: string; category: { name: string } | null },
  language: Language,
): ExportCell[] {
  const { type, counterAmountMinor } = movement;
  const { balance, savings, counterBalance } = MOVEMENT_EFFECTS[type];
  return [
    { date: movement.date },
    EXPORTED_TYPE_LABELS[type][language],
    { amountMinor: (balance || savings || 1) * movement.amountMinor },
    movement.currency,
    movement.category?.name ?? '',
    movement.note,
    // A spreadsheet would convert `1/3` to a date.
    movement.installmentLabel?.replace('/', language === 'es' ? ' de ' : ' of ') ?? '',
    counterAmountMinor ? { amountMinor: counterBalance * counterAmountMinor } : '',
    movement.id,
  ];
}

function formatCsvCell(cell: ExportCell): string {
  if (typeof cell === 'string') return escapeFormula(cell);
  return 'date' in cell ? cell.date : (cell.amountMinor < 0 ? '-' : '') + toAmountDraft(cell.amountMinor);
}

/** Formats complete lines with semicolons and decimal commas, as a spreadsheet set to Argentina expects. */
export function formatCsvRows(rows: readonly ExportCell[][]): string {
  // A spreadsheet can be set to split on commas and tabs too, which must not start a new cell inside a note.
  const needsQuotes = (text: string): boolean => /[,\t]/.test(text) && !/^-?\d+,\d+$/.test(text);
  const cells = rows.map((row) => row.map(formatCsvCell));
  return rows.length === 0 ? '' : `${Papa.unparse(cells, { delimiter: ';', quotes: needsQuotes })}\r\n`;
}
