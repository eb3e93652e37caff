import { getErrorCode, groupByKey, MAX_SYNC_RECORD_COUNT, type PushResponse } from '@libreta/domain';
import { and, isNull } from 'drizzle-orm';
import { outbox, type Transaction } from '../database';
import { matchesVersions, type OutboxVersion } from './outbox';
import { fetchPullPage, pullChanges, SYNC_TIMEOUT_MS, type PullPage } from './pull-changes';
import { readPushBatch } from './push-batch';
import { applyServerRecords, postDueOccurrences } from './server-records';
import { readSyncState, type SyncClient } from './sync-state';

/** The slowest upload that a push waits for: 64 kbit/s. */
const MIN_UPLOAD_BYTES_PER_MS = 8;

type PushOutcome = Omit<PushResponse, 'serverTime'>;

async function applyPushOutcome(
  transaction: Transaction,
  sentVersions: OutboxVersion[],
  outcome: PushOutcome,
): Promise<void> {
  for (const [code, rejectedRecords] of groupByKey(outcome.rejectedRecords, (record) => record.code)) {
    const rejectedKeys = new Set(rejectedRecords.map(({ entity, id }) => `${entity} ${id}`));
    const rejectedVersions = sentVersions.filter(({ entity, recordId }) => rejectedKeys.has(`${entity} ${recordId}`));
    await transaction.update(outbox).set({ rejectionCode: code }).where(matchesVersions(rejectedVersions));
  }
  await transaction.delete(outbox).where(and(matchesVersions(sentVersions), isNull(outbox.rejectionCode)));
  await applyServerRecords(transaction, outcome.supersededRecords);
}

async function pushChanges({ api, database }: SyncClient, deviceId: string, signal?: AbortSignal): Promise<void> {
  let maxRecordCount = MAX_SYNC_RECORD_COUNT;
  for (;;) {
    const { changes, versions, byteCount } = await database.runTransaction((transaction) =>
      readPushBatch(transaction, maxRecordCount),
    );
    if (versions.length === 0) return;
    let outcome: PushOutcome;
    try {
      const body = { deviceId, changes };
      const timeoutMs = SYNC_TIMEOUT_MS + Math.ceil(byteCount / MIN_UPLOAD_BYTES_PER_MS);
      outcome = await api.request<PushResponse>('POST', '/sync/push', { body, signal, timeoutMs });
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

/**
 * Pushes until nothing is left to send, then pulls until `hasMore` is false. One cycle may run at a time.
 * `prefetchedPage` answers a pull without a cursor, and is used only by a device that has stored nothing yet.
 */
export async function runSyncCycle(
  client: SyncClient,
  signal?: AbortSignal,
  prefetchedPage?: Promise<PullPage>,
): Promise<void> {
  for (let isComplete = false; !isComplete; prefetchedPage = undefined) {
    const { deviceId, cursor, hasCompletedPull } = await readSyncState(client.database.reader, client.getDeviceNowMs());
    await pushChanges(client, deviceId, signal);
    const isEmpty = cursor === null && !hasCompletedPull;
    const firstPage = (isEmpty && prefetchedPage) || fetchPullPage(client, cursor, signal);
    isComplete = await pullChanges(client, firstPage, signal);
  }
  // The pull may have changed today, through the clock offset or the time zone.
  await postDueOccurrences(client);
}
