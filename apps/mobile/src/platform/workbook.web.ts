import { CodedError } from '@libreta/domain';
import type { ReadWorkbook, WorkbookResponse, WriteWorkbook } from './workbook.types';

/** Reading and writing XLSX cannot be paused, so they run in a worker, which Metro bundles separately. */
function runInWorker<Result>(input: unknown): Promise<Result> {
  const worker = new Worker(new URL('./workbook-worker', window.location.href));
  return new Promise<Result>((resolve, reject) => {
    worker.onmessage = ({ data }: MessageEvent<WorkbookResponse<Result>>) =>
      'result' in data
        ? resolve(data.result)
        : reject(new CodedError(data.errorCode, 'The workbook worker refused its input'));
    worker.onerror = () =>
      reject(new CodedError(navigator.onLine ? 'unexpected' : 'offline', 'The workbook worker failed'));
    worker.postMessage(input);
  }).finally(() => worker.terminate());
}

export const readWorkbook: ReadWorkbook = runInWorker;

export const writeWorkbook: WriteWorkbook = runInWorker;
