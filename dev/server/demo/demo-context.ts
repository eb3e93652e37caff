import type { CalendarDate, EntityName, RecordInput } from '@libreta/domain';
import type { ApiClient } from '@libreta/mobile/src/sync/api-client';

/** For the slow requests: the push, and the food search that builds the index. */
export const SEED_TIMEOUT_MS = 120_000;

/** Records without their ids, which the seed draws unless another record refers to them. */
export type DemoRecords = { [Name in EntityName]?: (Omit<RecordInput<Name>, 'id'> & { id?: string })[] };

export interface DemoContext {
  today: CalendarDate;
  /** Returns an integer from `min` to `max`, the same sequence on every run. */
  drawInteger: (min: number, max: number) => number;
  /** Calls the API as the demo user. */
  api: ApiClient;
}

/** Returns the UTC timestamp of `hour` o'clock in Buenos Aires on `date`. */
export function toTimestamp(date: CalendarDate, hour: number): string {
  return new Date(`${date}T${String(hour).padStart(2, '0')}:00:00-03:00`).toISOString();
}
