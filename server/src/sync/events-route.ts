import type { SyncEventsResponse } from '@libreta/domain';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { ChangeListener } from './change-listener';
import { readChangeState } from './change-notifications';
import { parseCursor } from './cursor';

/** Below the 30 s idle timeout of common proxies. */
const LONG_POLL_TIMEOUT_MS = 25_000;

interface EventsRoute {
  Querystring: { since?: unknown; groupsVersion?: unknown };
}

/** A long poll: it answers once there are records after `since`, once `groupsVersion` is outdated, or on timeout. */
export async function registerEventsRoute(server: FastifyInstance, context: ServerContext): Promise<void> {
  const listener = new ChangeListener(context);
  await listener.connect();
  server.addHook('preClose', () => listener.stop());

  server.get<EventsRoute>('/sync/events', async ({ userId, query }, reply): Promise<SyncEventsResponse> => {
    const since = parseCursor(query.since);
    let isExpired = false;
    let endWait = (): void => undefined;
    const expirePoll = (): void => {
      isExpired = true;
      endWait();
    };
    const unsubscribe = listener.subscribe(userId, () => endWait());
    const timer = setTimeout(expirePoll, LONG_POLL_TIMEOUT_MS);
    reply.raw.once('close', expirePoll);
    try {
      let knownGroupsVersion: number | undefined;
      // A notification can belong to a write that `since` covers, so each one is checked against the stored state.
      for (;;) {
        // The promise precedes the read, so that no notification falls between them.
        const waitPromise = new Promise<void>((resolve) => (endWait = resolve));
        const { lastSyncedAt, groupsVersion } = await readChangeState(context.database, userId);
        const events = { hasRecordChanges: lastSyncedAt > since, groupsVersion };
        knownGroupsVersion ??= Number(query.groupsVersion ?? groupsVersion);
        const hasChanges = events.hasRecordChanges || groupsVersion !== knownGroupsVersion;
        if (hasChanges || isExpired || listener.isStopped) return events;
        await waitPromise;
        if (reply.raw.destroyed) return events;
      }
    } finally {
      unsubscribe();
      clearTimeout(timer);
    }
  });
}
