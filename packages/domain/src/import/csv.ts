import Papa from 'papaparse';
import { CodedError } from '../errors';
import { isDateCell } from './date-cell';
import type { IncrementalTask } from './incremental-task';
import { assertTableSize, isBlankRow, MAX_PREAMBLE_ROW_COUNT, type Table } from './table';

const DELIMITERS = [';', '\t', ',', '|'];
const SAMPLE_LENGTH = 64 * 1024;
const ROWS_PER_STEP = 2_000;
/** The most text that one call of the parser receives, and so the longest row. */
const MAX_CHUNK_LENGTH = 128 * 1024;
/** Each malformed quote can cost a scan to the end of the chunk. */
const MAX_MALFORMED_ROW_COUNT = 100;

/** `fastMode` is off because it splits the whole text whatever `preview` is. */
function parseLeadingRows(text: string, delimiter: string, rowCount: number): Papa.ParseResult<string[]> {
  return Papa.parse<string[]>(text, { delimiter, newline: '\n', preview: rowCount, fastMode: false });
}

/** Chooses the delimiter that isolates the most dates. Title rows and decimal commas mislead Papa's own detection. */
function detectDelimiter(sampleText: string): string {
  const candidates = DELIMITERS.map((delimiter) => {
    const { data } = parseLeadingRows(sampleText, delimiter, 2 * MAX_PREAMBLE_ROW_COUNT);
    const splitRows = data.filter((cells) => cells.length > 1);
    const datedRowCount = splitRows.filter((cells) => cells.some(isDateCell)).length;
    return { delimiter, datedRowCount, splitRowCount: splitRows.length };
  });
  return candidates.reduce((best, candidate) =>
    (candidate.datedRowCount - best.datedRowCount || candidate.splitRowCount - best.splitRowCount) > 0
      ? candidate
      : best,
  ).delimiter;
}

/** Returns whole lines from `offset` on, without the line end that follows them. */
function readChunk(text: string, offset: number): string {
  if (text.length - offset <= MAX_CHUNK_LENGTH) return text.slice(offset);
  const endOffset = text.lastIndexOf('\n', offset + MAX_CHUNK_LENGTH);
  if (endOffset > offset) return text.slice(offset, endOffset);
  throw new CodedError('file_unreadable', `The line at offset=${offset} exceeds ${MAX_CHUNK_LENGTH} characters`);
}

export function* parseCsv(fileText: string): IncrementalTask<Table> {
  if (fileText.includes('\0')) throw new CodedError('file_unreadable', 'fileText contains NUL');
  const text = fileText.replace(/\uFEFF/g, '').replace(/\r\n?/g, '\n');
  const delimiter = detectDelimiter(text.slice(0, SAMPLE_LENGTH));
  const table: Table = [];
  let filledRowCount = 0;
  let malformedRowCount = 0;

  for (let offset = 0; offset < text.length;) {
    yield;
    const chunk = readChunk(text, offset);
    let result = parseLeadingRows(chunk, delimiter, ROWS_PER_STEP);
    const malformedIndex = result.errors[0]?.row;
    if (malformedIndex === 0) {
      if (++malformedRowCount > MAX_MALFORMED_ROW_COUNT) {
        throw new CodedError('file_unreadable', `More than ${MAX_MALFORMED_ROW_COUNT} rows have malformed quotes`);
      }
      // An unbalanced quote would absorb the following rows, so this line's quotes are read as text.
      const [line = ''] = chunk.split('\n', 1);
      table.push(line.split(delimiter));
      offset += line.length + 1;
      continue;
    }
    if (malformedIndex) result = parseLeadingRows(chunk, delimiter, malformedIndex);
    table.push(...result.data);
    filledRowCount += result.data.filter((cells) => !isBlankRow(cells)).length;
    assertTableSize(table.length, filledRowCount);
    offset += result.meta.truncated ? result.meta.cursor : chunk.length + 1;
  }
  return table;
}
