import type { ExportCell, Worksheet } from '@libreta/domain/import';

/** Rejects with a `CodedError` when `bytes` is not an XLSX file, or expands past the size limit. */
export type ReadWorkbook = (bytes: Uint8Array) => Promise<Worksheet[]>;

/** Returns an XLSX file with one worksheet, whose header is the first of `rows`. */
export type WriteWorkbook = (rows: ExportCell[][]) => Promise<Uint8Array<ArrayBuffer>>;

export type WorkbookResponse<Result> = { result: Result } | { errorCode: string };
