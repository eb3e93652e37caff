/** Any number of cells can refer to one long shared string. */
const MAX_CELL_LENGTH = 1_000;
const DAY_MS = 86_400_000;
const EPOCH_1900_MS = Date.UTC(1899, 11, 30);
const EPOCH_1904_MS = Date.UTC(1904, 0, 1);

/** The ranges of built-in number format ids that show a date or a time. */
const DATE_FORMAT_ID_RANGES = [
  [14, 22],
  [27, 36],
  [45, 47],
  [50, 58],
  [71, 81],
] as const;

/** Quoted and escaped text, padding, and brackets that hold a color, a condition or a currency. */
const FORMAT_LITERAL = /"[^"]*"|[\\_*].|\[[^\]]*\]/g;

export interface CellContext {
  sharedStrings: string[];
  /** By style index. */
  isDateStyle: boolean[];
  usesEpoch1904: boolean;
}

export interface RawCell {
  type: string;
  styleIndex: number;
  value: string;
}

/** `formatCode` is undefined for a built-in format. A digit placeholder marks a number, as in `#,##0.00 USD`. */
export function isDateFormat(formatId: number, formatCode: string | undefined): boolean {
  if (formatCode === undefined)
    return DATE_FORMAT_ID_RANGES.some(([first, last]) => formatId >= first && formatId <= last);
  const [tokens = ''] = formatCode.slice(0, MAX_CELL_LENGTH).replace(FORMAT_LITERAL, ' ').split(';');
  return /\b[dmyh][dmyhs]*\b/i.test(tokens) && !/[#0?]/.test(tokens.replace(/s\.0+/i, 's'));
}

/** XLSX writes a character that XML forbids as `_x000D_`. */
export function formatText(text: string): string {
  const decodedText = text.replace(/_x([\da-f]{4})_/gi, (_, code: string) => String.fromCharCode(parseInt(code, 16)));
  // A copy, because in V8 a substring keeps its whole chunk of XML in memory.
  return JSON.parse(JSON.stringify(decodedText.trim().slice(0, MAX_CELL_LENGTH))) as string;
}

function formatSerialDate(serialNumber: number, usesEpoch1904: boolean): string {
  const date = new Date((usesEpoch1904 ? EPOCH_1904_MS : EPOCH_1900_MS) + Math.round(serialNumber * DAY_MS));
  return Number.isNaN(date.getTime()) ? '' : date.toISOString().slice(0, 10);
}

function getSharedString({ sharedStrings }: CellContext, index: number): string {
  const text = sharedStrings[index];
  if (text === undefined) throw new RangeError(`No shared string has index=${index}`);
  return text;
}

/** A number keeps two decimals, as the sheet displays money; three would read as a thousands group. */
export function formatCell({ type, styleIndex, value }: RawCell, context: CellContext): string {
  if (type === 'e' || value.trim() === '') return '';
  if (type === 's') return getSharedString(context, Number(value));
  if (type === 'd') return value.trim().slice(0, 10);
  const number = type === 'n' ? Number(value) : NaN;
  if (!Number.isFinite(number)) return type === 'b' ? String(value === '1') : formatText(value);
  if (context.isDateStyle[styleIndex]) return formatSerialDate(number, context.usesEpoch1904);
  return Number.isInteger(number) ? String(number) : number.toFixed(2);
}
