import { getErrorCode, type EntityName, type SyncEventsResponse } from '@libreta/domain';
import { getTableName } from 'drizzle-orm';
import { outbox } from '../database';
import { createTabChannel, createTabLock } from '../platform/tabs';
import type { TabChannel, TabLock } from '../platform/tabs.types';
import { discardRejectedRecord } from './discard-rejected-record';
import { hasSendableEntries } from './outbox';
import type { PullPage } from './pull-changes';
import { runSyncCycle } from './sync-cycle';
import { readSyncState, type SyncClient } from './sync-state';

/** Lets the screen's own queries run first after a write, and joins writes that come in a burst. */
const WRITE_DELAY_MS = 150;
const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;
const LONG_POLL_TIMEOUT_MS = 35_000;

/** The outcome of the last cycle. */
export type ConnectionState = 'connecting' | 'online' | 'offline' | 'failing';

/** Exponential backoff with jitter. */
function computeRetryDelayMs(failureCount: number): number {
  return Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS) * (0.5 + Math.random() / 2);
}

/** Decides when sync cycles run. Every tab has an engine; locks allow one cycle and one long poll among them. */
export class SyncEngine {
  private readonly abortController = new AbortController();
  private readonly runWithCycleLock: TabLock;
  private readonly runWithLongPollLock: TabLock;
  private readonly groupChangeChannel: TabChannel<null>;
  private queuedCycle: Promise<boolean> | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isLongPolling = false;
  private longPollFailureCount = 0;
  private groupsVersion = -1;

  constructor(
    private readonly client: SyncClient,
    userId: string,
    private readonly onConnectionState: (state: ConnectionState) => void,
    private prefetchedPage?: Promise<PullPage>,
  ) {
    this.runWithCycleLock = createTabLock(`libreta.${userId}.cycle`);
    this.runWithLongPollLock = createTabLock(`libreta.${userId}.long-poll`);
    this.groupChangeChannel = createTabChannel(`libreta.${userId}.groups`);
  }

  start(): void {
    const { database } = this.client;
    const unsubscribe = database.subscribeToChanges((tableNames) => {
      if (!tableNames.includes(getTableName(outbox))) return;
      setTimeout(() => void this.syncIfQueued().catch(() => undefined), WRITE_DELAY_MS);
    });
    this.abortController.signal.addEventListener('abort', unsubscribe);
    void this.syncNow();
  }

  stop(): void {
    this.abortController.abort();
    clearTimeout(this.timer);
  }

  /** Runs a cycle that starts after this call, and resolves to whether it succeeded. A failed one is retried. */
  syncNow(): Promise<boolean> {
    this.queuedCycle ??= this.runWithCycleLock(() => {
      this.queuedCycle = undefined;
      return this.runCycle();
    });
    return this.queuedCycle;
  }

  async discardRejectedRecord(entity: EntityName, id: string): Promise<void> {
    await this.runWithCycleLock(() => discardRejectedRecord(this.client.database, entity, id));
    void this.syncNow();
  }

  /** Calls `listener` once the groups' version is known, and on each change. Returns the function that unsubscribes. */
  subscribeToGroupChanges(listener: () => void): () => void {
    if (this.groupsVersion >= 0) listener();
    return this.groupChangeChannel.subscribe(listener);
  }

  isStopped(): boolean {
    return this.abortController.signal.aborted;
  }

  private async syncIfQueued(): Promise<void> {
    if (!this.isStopped() && (await hasSendableEntries(this.client.database.reader))) await this.syncNow();
  }

  private scheduleRetry(failureCount: number): void {
    clearTimeout(this.timer);
    if (!this.isStopped()) this.timer = setTimeout(() => void this.syncNow(), computeRetryDelayMs(failureCount));
  }

  private async runCycle(): Promise<boolean> {
    if (this.isStopped()) return false;
    const { prefetchedPage } = this;
    this.prefetchedPage = undefined;
    try {
      await runSyncCycle(this.client, this.abortController.signal, prefetchedPage);
    } catch (error) {
      this.onConnectionState(getErrorCode(error) === 'offline' ? 'offline' : 'failing');
      this.scheduleRetry(this.failureCount++);
      return false;
    }
    this.failureCount = 0;
    this.onConnectionState('online');
    if (!this.isLongPolling) void this.runLongPoll();
    return true;
  }

  /** Polls until a request or a cycle fails; the next successful cycle starts it again. */
  private async runLongPoll(): Promise<void> {
    this.isLongPolling = true;
    try {
      // The first poll is answered at once, so a tab that waits for the lock learns the groups' version too.
      if (this.groupsVersion < 0 && !(await this.handleNextEvents())) return;
      await this.runWithLongPollLock(async () => {
        while (!this.isStopped() && (await this.handleNextEvents())) this.longPollFailureCount = 0;
      });
    } catch {
      this.scheduleRetry(this.longPollFailureCount++);
    } finally {
      this.isLongPolling = false;
    }
  }

  private async handleNextEvents(): Promise<boolean> {
    const { api, database, getDeviceNowMs } = this.client;
    const { cursor } = await readSyncState(database.reader, getDeviceNowMs());
    const events = await api.request<SyncEventsResponse>('GET', '/sync/events', {
      query: { since: cursor ?? undefined, groupsVersion: this.groupsVersion },
      timeoutMs: LONG_POLL_TIMEOUT_MS,
      signal: this.abortController.signal,
    });
    if (events.groupsVersion !== this.groupsVersion) this.groupChangeChannel.publish(null);
    this.groupsVersion = events.groupsVersion;
    return !events.hasRecordChanges || this.syncNow();
  }
}
