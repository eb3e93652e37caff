import { DEFAULT_TIME_ZONE, getDateInTimeZone, type CalendarDate } from '@libreta/domain';
import { getTableColumns, sql } from 'drizzle-orm';
import { preferences, syncState, type LocalDatabase, type Reader } from '../database';
import type { ApiClient } from './api-client';

/** One user's copy of the records on one device. */
export interface Replica {
  database: LocalDatabase;
  getDeviceNowMs: () => number;
}

export interface SyncClient extends Replica {
  api: ApiClient;
}

export type SyncState = typeof syncState.$inferSelect & {
  timeZone: string;
  /** Device time corrected by `clockOffsetMs`. */
  nowMs: number;
  /** The date of `nowMs` in `timeZone`. */
  today: CalendarDate;
};

export async function readSyncState(reader: Reader, deviceNowMs: number): Promise<SyncState> {
  const [state] = await reader
    .select({ ...getTableColumns(syncState), timeZone: preferences.timeZone })
    .from(syncState)
    .leftJoin(preferences, sql`true`);
  if (!state) throw new Error('sync_state has no row');
  const timeZone = state.timeZone ?? DEFAULT_TIME_ZONE;
  const nowMs = deviceNowMs + state.clockOffsetMs;
  return { ...state, timeZone, nowMs, today: getDateInTimeZone(nowMs, timeZone) };
}
