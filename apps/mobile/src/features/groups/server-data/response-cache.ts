import type { GroupSummary } from '@libreta/domain';
import { inArray, like } from 'drizzle-orm';
import { defineLocalValue, localValues } from '../../../database';
import type { Replica, SyncClient } from '../../../sync';

// The last response of each API path is a local value whose key is that path.

export function readCachedResponse<Body>({ database }: Replica, path: string): Promise<Body | null> {
  return defineLocalValue<Body>(path).read(database.reader);
}

function writeCachedResponse({ database }: SyncClient, path: string, body: unknown): Promise<void> {
  return database.runTransaction((transaction) => defineLocalValue(path).write(transaction, body));
}

export async function fetchAndCache<Body>(client: SyncClient, path: string, signal: AbortSignal): Promise<Body> {
  const body = await client.api.request<Body>('GET', path, { signal });
  // With full storage the response is still shown.
  if (!signal.aborted) await writeCachedResponse(client, path, body).catch(() => undefined);
  return body;
}

/** `groups` must be current: a list that predates a join would evict the group that was just joined. */
export function evictOtherGroups({ database }: Replica, groups: readonly GroupSummary[]): Promise<void> {
  const groupIds = new Set<unknown>(groups.map(({ id }) => id));
  return database.runTransaction(async (transaction) => {
    const rows = await transaction
      .select({ key: localValues.key })
      .from(localValues)
      .where(like(localValues.key, '/groups/%'));
    const staleKeys = rows.map(({ key }) => key).filter((key) => !groupIds.has(key.split('/')[2]));
    if (staleKeys.length > 0) await transaction.delete(localValues).where(inArray(localValues.key, staleKeys));
  });
}

/** Caches each of `groups`, so that one that was never opened on this device is readable offline too. */
export async function refreshGroupCache(
  client: SyncClient,
  groups: readonly GroupSummary[],
  signal: AbortSignal,
): Promise<void> {
  for (const { id, revision } of groups) {
    const revisionKey = `/groups/${id}/revision`;
    if ((await readCachedResponse(client, revisionKey)) === revision) continue;
    await Promise.all([`/groups/${id}`, `/groups/${id}/entries`].map((path) => fetchAndCache(client, path, signal)));
    if (signal.aborted) return;
    await writeCachedResponse(client, revisionKey, revision);
  }
}
