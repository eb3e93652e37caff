import { getErrorCode } from '@libreta/domain';
import type { ExportCell } from '@libreta/domain/import';
import { readWorkbook, writeWorkbook } from './xlsx/workbook-codec';
import type { WorkbookResponse } from './workbook.types';

function postResponse(response: WorkbookResponse<unknown>): void {
  self.postMessage(response);
}

self.onmessage = ({ data }: MessageEvent<Uint8Array | ExportCell[][]>) =>
  (Array.isArray(data) ? writeWorkbook(data) : readWorkbook(data)).then(
    (result) => postResponse({ result }),
    (error: unknown) => postResponse({ errorCode: getErrorCode(error) }),
  );
