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
    const readEvents = async (): Promise<SyncEventsResponse> => {
      const { lastSyncedAt, groupsVersion } = await readChangeState(context.database, userId);
      return { hasRecordChanges: lastSyncedAt > since, groupsVersion };
    };

    // The subscription precedes the first read, so that no change falls between them.
    let endWait = (): void => undefined;
    const waitPromise = new Promise<void>((resolve) => (endWait = resolve));
    const unsubscribe = listener.subscribe(userId, endWait);
    const timer = setTimeout(endWait, listener.isStopped ? 0 : LONG_POLL_TIMEOUT_MS);
    reply.raw.once('close', endWait);
    try {
      const events = await readEvents();
      const hasGroupChanges = Number(query.groupsVersion ?? events.groupsVersion) !== events.groupsVersion;
      if (events.hasRecordChanges || hasGroupChanges) return events;
      await waitPromise;
      return reply.raw.destroyed ? events : await readEvents();
    } finally {
      unsubscribe();
      clearTimeout(timer);
    }
  });
}
