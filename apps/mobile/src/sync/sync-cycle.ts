import { getErrorCode, MAX_SYNC_RECORD_COUNT, type PullResponse, type PushResponse } from '@libreta/domain';
import { and, isNull } from 'drizzle-orm';
import { outbox, syncState, type Transaction } from '../database';
import { holdsVersions, type OutboxVersion } from './outbox';
import { readPushBatch } from './push-batch';
import { applyServerRecords, postDueOccurrences, reconcileMarkedSources } from './server-records';
import { readSyncState, type SyncClient, type SyncState } from './sync-state';

/** Long enough for a full page on a slow mobile connection. */
const SYNC_TIMEOUT_MS = 90_000;

/** Smaller differences are network latency and are not stored. */
const CLOCK_TOLERANCE_MS = 1_000;

type PushOutcome = Omit<PushResponse, 'serverTime'>;

async function applyPushOutcome(
  transaction: Transaction,
  sentVersions: OutboxVersion[],
  outcome: PushOutcome,
): Promise<void> {
  for (const { entity, id, code } of outcome.rejectedRecords) {
    const rejectedVersions = sentVersions.filter((version) => version.recordId === id && version.entity === entity);
    await transaction.update(outbox).set({ rejectionCode: code }).where(holdsVersions(rejectedVersions));
  }
  await transaction.delete(outbox).where(and(holdsVersions(sentVersions), isNull(outbox.rejectionCode)));
  await applyServerRecords(transaction, outcome.supersededRecords);
}

async function pushChanges({ api, database }: SyncClient, deviceId: string, signal?: AbortSignal): Promise<void> {
  let maxRecordCount = MAX_SYNC_RECORD_COUNT;
  for (;;) {
    const { changes, versions } = await database.runTransaction((transaction) =>
      readPushBatch(transaction, maxRecordCount),
    );
    if (versions.length === 0) return;
    let outcome: PushOutcome;
    try {
      const body = { deviceId, changes };
      outcome = await api.request<PushResponse>('POST', '/sync/push', { body, signal, timeoutMs: SYNC_TIMEOUT_MS });
    } catch (error) {
      // A proxy may accept less than the API does: the batch is halved until it fits or one record is at fault.
      const code = getErrorCode(error);
      if (code !== 'body_too_large') throw error;
      maxRecordCount = Math.floor(versions.length / 2) || MAX_SYNC_RECORD_COUNT;
      if (versions.length > 1) continue;
      const rejectedRecords = versions.map(({ entity, recordId }) => ({ entity, id: recordId, code }));
      outcome = { supersededRecords: {}, rejectedRecords };
    }
    await database.runTransaction((transaction) => applyPushOutcome(transaction, versions, outcome));
  }
}

type PullPage = PullResponse & { clockOffsetMs: number };

async function fetchPullPage(client: SyncClient, since: string | undefined, signal?: AbortSignal): Promise<PullPage> {
  const options = { query: { since }, signal, timeoutMs: SYNC_TIMEOUT_MS };
  const response = await client.api.request<PullResponse>('GET', '/sync/pull', options);
  return { ...response, clockOffsetMs: Date.parse(response.serverTime) - client.getDeviceNowMs() };
}

/** Commits the page's records together with its cursor. */
function applyPullPage(client: SyncClient, page: PullPage, initialState: SyncState): Promise<void> {
  return client.database.runTransaction(async (transaction) => {
    await applyServerRecords(transaction, page.changes);
    const hasClockDrifted = Math.abs(page.clockOffsetMs - initialState.clockOffsetMs) > CLOCK_TOLERANCE_MS;
    if (hasClockDrifted || page.nextCursor !== initialState.cursor || !initialState.hasCompletedPull) {
      await transaction.update(syncState).set({
        cursor: page.nextCursor,
        ...(hasClockDrifted && { clockOffsetMs: page.clockOffsetMs }),
        ...(!page.hasMore && { hasCompletedPull: true }),
      });
    }
    if (!page.hasMore) await reconcileMarkedSources(transaction, client.getDeviceNowMs());
  });
}

async function pullChanges(client: SyncClient, initialState: SyncState, signal?: AbortSignal): Promise<void> {
  let page: PullPage | null = await fetchPullPage(client, initialState.cursor ?? undefined, signal);
  while (page) {
    // The next page downloads while this one is written.
    const nextPagePromise: Promise<PullPage> | null = page.hasMore
      ? fetchPullPage(client, page.nextCursor, signal)
      : null;
    nextPagePromise?.catch(() => undefined);
    await applyPullPage(client, page, initialState);
    page = await nextPagePromise;
  }
}

/** Pushes until nothing is left to send, then pulls until `hasMore` is false. One cycle may run at a time. */
export async function runSyncCycle(client: SyncClient, signal?: AbortSignal): Promise<void> {
  const state = await readSyncState(client.database.reader, client.getDeviceNowMs());
  await pushChanges(client, state.deviceId, signal);
  await pullChanges(client, state, signal);
  // The pull may have changed today, through the clock offset or the time zone.
  await postDueOccurrences(client);
}
