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

/** A sheet that is formatted to its end has a million, and read-excel-file's time is quadratic in the row count. */
const BLANK_ROW_ELEMENT = /<row\b[^<>]*?(?:\/>|>(?:\s*<c\b[^<>]*\/>)*\s*<\/row>)/g;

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

function assertCellCount(cellCount: number): void {
  if (cellCount <= MAX_CELL_COUNT) return;
  throw new CodedError('file_too_large', `cellCount=${cellCount} exceeds ${MAX_CELL_COUNT}`);
}

/**
 * Returns a function that takes each XML part of one XLSX file before it is parsed. It returns the part without its
 * blank rows, and throws past a limit.
 */
export function createWorkbookPartFilter(): (xml: string) => string {
  let cellCount = 0;
  return (xml) => {
    if (xml.length > MAX_STYLES_LENGTH && /<(?:\w{1,20}:)?styleSheet/.test(xml)) {
      throw new CodedError('file_too_large', `The styles exceed ${MAX_STYLES_LENGTH} characters`);
    }
    if (!xml.includes('sheetData')) return xml;
    // The first count also bounds the number of rows, and so the memory that removing them takes.
    const sheetCellCount = countAllocatedCells(xml);
    assertCellCount(sheetCellCount);
    const filledXml = xml.replace(BLANK_ROW_ELEMENT, '');
    cellCount += filledXml.length < xml.length ? countAllocatedCells(filledXml) : sheetCellCount;
    assertCellCount(cellCount);
    return filledXml;
  };
}
