import type { ReadWorkbook, WriteWorkbook } from './workbook.types';

export const readWorkbook: ReadWorkbook = async (bytes) => (await import('./workbook-codec')).readWorkbook(bytes);

export const writeWorkbook: WriteWorkbook = async (rows) => (await import('./workbook-codec')).writeWorkbook(rows);
