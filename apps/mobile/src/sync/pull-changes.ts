import type { PullResponse } from '@libreta/domain';
import { syncState, type Transaction } from '../database';
import { applyServerRecords, reconcileMarkedSources } from './server-records';
import { queueFullResync, readServerStatus, writeServerStatus } from './server-status';
import { readSyncState, type SyncClient } from './sync-state';

/** Long enough for a full page on a slow mobile connection. */
export const SYNC_TIMEOUT_MS = 90_000;

/** Smaller differences are not stored. */
const CLOCK_TOLERANCE_MS = 1_000;

export interface PullPage extends PullResponse {
  /** The server read its clock between the request and the response, so the offset lies between these bounds. */
  minClockOffsetMs: number;
  maxClockOffsetMs: number;
}

export async function fetchPullPage(
  client: Omit<SyncClient, 'database'>,
  since: string | null,
  signal?: AbortSignal,
): Promise<PullPage> {
  const options = { query: { since: since ?? undefined }, signal, timeoutMs: SYNC_TIMEOUT_MS };
  const requestMs = client.getDeviceNowMs();
  const response = await client.api.request<PullResponse>('GET', '/sync/pull', options);
  const serverMs = Date.parse(response.serverTime);
  return { ...response, minClockOffsetMs: serverMs - client.getDeviceNowMs(), maxClockOffsetMs: serverMs - requestMs };
}

/**
 * Stores the page's records together with its cursor. Resolves to false, with every record queued in their place,
 * when the server was restored from a backup since the previous page.
 */
async function applyPullPage(transaction: Transaction, page: PullPage, deviceNowMs: number): Promise<boolean> {
  const { cursor, hasCompletedPull, clockOffsetMs } = await readSyncState(transaction, deviceNowMs);
  const status = await readServerStatus(transaction);
  const isRestored = page.restoredAt !== status.restoredAt;
  if (isRestored || page.calendarError !== status.calendarError) await writeServerStatus(transaction, page);
  if (isRestored && (cursor !== null || hasCompletedPull)) {
    await queueFullResync(transaction);
    return false;
  }

  await applyServerRecords(transaction, page.changes);
  // A slow download, or an app suspended during the request, widens the bounds and so leaves a correct offset alone.
  const hasClockDrifted =
    clockOffsetMs < page.minClockOffsetMs - CLOCK_TOLERANCE_MS ||
    clockOffsetMs > page.maxClockOffsetMs + CLOCK_TOLERANCE_MS;
  if (hasClockDrifted || page.nextCursor !== cursor || !hasCompletedPull) {
    await transaction.update(syncState).set({
      cursor: page.nextCursor,
      clockOffsetMs: hasClockDrifted
        ? Math.max(page.minClockOffsetMs, Math.min(clockOffsetMs, page.maxClockOffsetMs))
        : clockOffsetMs,
      hasCompletedPull: hasCompletedPull || !page.hasMore,
    });
  }
  if (!page.hasMore) await reconcileMarkedSources(transaction, deviceNowMs);
  return true;
}

/** Stores `firstPage` and its successors. Resolves to false when the cycle must start again with a push. */
export async function pullChanges(
  client: SyncClient,
  firstPage: Promise<PullPage>,
  signal?: AbortSignal,
): Promise<boolean> {
  let pagePromise: Promise<PullPage> | null = firstPage;
  while (pagePromise) {
    const page: PullPage = await pagePromise;
    // The next page downloads while this one is written.
    pagePromise = page.hasMore ? fetchPullPage(client, page.nextCursor, signal) : null;
    pagePromise?.catch(() => undefined);
    const isApplied = await client.database.runTransaction((transaction) =>
      applyPullPage(transaction, page, client.getDeviceNowMs()),
    );
    if (!isApplied) return false;
  }
  return true;
}
