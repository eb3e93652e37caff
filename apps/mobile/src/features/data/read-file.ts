import { CodedError, MAX_IMPORT_BYTES } from '@libreta/domain';
import { MAX_BACKUP_BYTES, parseBackup, type Backup } from '@libreta/domain/backup';
import { isBlankRow, parseCsv, splitAdjacentTables, type Worksheet } from '@libreta/domain/import';
import type { PickedFile } from '../../platform/files.types';
import { readWorkbook } from '../../platform/workbook';
import { runInTimeSlices } from './event-loop';

export const SPREADSHEET_EXTENSIONS = ['.csv', '.tsv', '.txt', '.xlsx', '.xls'];

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

async function readBoundedBytes(file: PickedFile, maxByteCount: number, errorCode: string): Promise<Uint8Array> {
  if (file.byteCount <= maxByteCount) return file.readBytes();
  throw new CodedError(errorCode, `byteCount=${file.byteCount} exceeds maxByteCount=${maxByteCount}`);
}

function decodeUtf8(bytes: Uint8Array, errorCode: string): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new CodedError(errorCode, 'bytes is not UTF-8', { cause });
  }
}

async function readCsv(name: string, bytes: Uint8Array): Promise<Worksheet[]> {
  return [{ name, table: await runInTimeSlices(parseCsv(decodeUtf8(bytes, 'file_unreadable'))) }];
}

/** Returns the worksheets of `file` that have content; a CSV file is one worksheet. */
export async function readWorksheets(file: PickedFile): Promise<[Worksheet, ...Worksheet[]]> {
  const bytes = await readBoundedBytes(file, MAX_IMPORT_BYTES, 'file_too_large');
  const isWorkbook = ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
  const worksheets = await (isWorkbook ? readWorkbook(bytes) : readCsv(file.name, bytes));
  const [firstWorksheet, ...otherWorksheets] = worksheets
    .filter(({ table }) => !table.every(isBlankRow))
    .flatMap(splitAdjacentTables);
  if (!firstWorksheet) throw new CodedError('file_empty', 'file has no cell with content');
  return [firstWorksheet, ...otherWorksheets];
}

export async function readBackupFile(file: PickedFile): Promise<Backup> {
  return parseBackup(decodeUtf8(await readBoundedBytes(file, MAX_BACKUP_BYTES, 'backup_too_large'), 'backup_invalid'));
}
