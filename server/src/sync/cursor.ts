import { HttpError } from '../http/http-error';

/** Writes `syncedAt`, in microseconds, as ISO 8601 UTC with six fraction digits. */
export function formatCursor(syncedAt: number): string {
  const microsecondDigits = String(syncedAt % 1000).padStart(3, '0');
  return new Date(Math.floor(syncedAt / 1000)).toISOString().replace('Z', `${microsecondDigits}Z`);
}

/** Returns the `syncedAt` of `since`, which is a cursor, any ISO 8601 UTC time, or absent. */
export function parseCursor(since: unknown): number {
  if (since === undefined || since === '') return 0;
  const [, seconds, fraction = ''] =
    (typeof since === 'string' && /^([\d-]{10}T[\d:]{8})(?:\.(\d{1,6}))?Z$/.exec(since)) || [];
  const syncedAt = Date.parse(`${seconds}Z`) * 1000 + Number(fraction.padEnd(6, '0'));
  if (!Number.isSafeInteger(syncedAt) || syncedAt < 0) {
    throw new HttpError(400, 'cursor_invalid', 'since must be the nextCursor of an earlier pull');
  }
  return syncedAt;
}
