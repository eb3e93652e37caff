import { CodedError } from '../errors';
import { MAX_IMPORT_BYTES } from '../limits';
import { assertTableSize, MAX_ROW_NUMBER } from './table';

export const MAX_WORKBOOK_XML_BYTES = 8 * MAX_IMPORT_BYTES;
const MAX_CELL_COUNT = 20_000_000;

/** A reader keeps an object for each style, which is many times the size of its XML. */
const MAX_STYLES_LENGTH = MAX_IMPORT_BYTES;

/** A start tag of a row or a cell, with any namespace prefix: its name and its attributes. */
const ROW_OR_CELL_TAG = /<(?:\w{1,20}:)?(row|c)(?=[\s/>])([^<>]*)/g;
const ADDRESS_ATTRIBUTE = /\sr\s*=\s*["']([A-Z]*)([^"']*)/;

function parseColumnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => 26 * number + parseInt(letter, 36) - 9, 0);
}

/** A reader allocates the whole rectangle up to the last row and column, however few cells have a value. */
function countAllocatedCells(sheetXml: string): number {
  let [rowTagCount, lastRowNumber, filledRowCount, lastFilledRowNumber, columnCount] = [0, 0, 0, 0, 0];
  for (const [, tagName, attributes = ''] of sheetXml.matchAll(ROW_OR_CELL_TAG)) {
    const [, letters = '', rowText] = ADDRESS_ATTRIBUTE.exec(attributes) ?? [];
    const rowNumber = Number(rowText) || 0;
    lastRowNumber = Math.max(lastRowNumber, rowNumber);
    if (tagName === 'row') assertTableSize(++rowTagCount, filledRowCount);
    else if (!attributes.endsWith('/')) {
      if (rowNumber > lastFilledRowNumber) filledRowCount++;
      lastFilledRowNumber = Math.max(lastFilledRowNumber, rowNumber);
      columnCount = Math.max(columnCount, parseColumnNumber(letters));
    }
  }
  return lastRowNumber > MAX_ROW_NUMBER ? Infinity : lastRowNumber + lastFilledRowNumber * columnCount;
}

/** Returns a function that takes each XML part of one XLSX file before it is parsed, and throws past a limit. */
export function createWorkbookSizeCheck(): (xml: string) => void {
  let cellCount = 0;
  return (xml) => {
    if (xml.includes('sheetData')) cellCount += countAllocatedCells(xml);
    if (cellCount > MAX_CELL_COUNT) {
      throw new CodedError('file_too_large', `cellCount=${cellCount} exceeds ${MAX_CELL_COUNT}`);
    }
    if (xml.length > MAX_STYLES_LENGTH && /<(?:\w{1,20}:)?styleSheet/.test(xml)) {
      throw new CodedError('file_too_large', `The styles exceed ${MAX_STYLES_LENGTH} characters`);
    }
  };
}
