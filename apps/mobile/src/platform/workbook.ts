import type { ReadWorkbook, WriteWorkbook } from './workbook.types';

export const readWorkbook: ReadWorkbook = async (bytes) => (await import('./xlsx/workbook-codec')).readWorkbook(bytes);

export const writeWorkbook: WriteWorkbook = async (rows) => (await import('./xlsx/workbook-codec')).writeWorkbook(rows);
