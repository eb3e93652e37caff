import {
  appendChanges,
  ENTITY_NAMES,
  MAX_SYNC_BYTES,
  MAX_SYNC_RECORD_COUNT,
  type EntityName,
  type PullResponse,
  type RecordChanges,
} from '@libreta/domain';
import { between, eq, max, sql } from 'drizzle-orm';
import { createUnauthorizedError } from '../auth/require-session';
import { users } from '../auth/tables';
import { calendarLinks } from '../calendar/tables';
import type { ServerContext } from '../context';
import { readSnapshot, type QueryRunner } from '../database/connection';
import { restores } from '../restore/tables';
import { formatCursor } from './cursor';
import { ENTITY_TABLES, selectRecords } from './entity-tables';

interface PullStatus extends Pick<PullResponse, 'calendarError' | 'restoredAt'> {
  lastSyncedAt: number;
}

async function readPullStatus(snapshot: QueryRunner, userId: string): Promise<PullStatus> {
  const [row] = await snapshot
    .select({
      lastSyncedAt: users.lastSyncedAt,
      isCalendarRevoked: calendarLinks.isRevoked,
      restoredAt: sql`(select ${max(restores.restoredAt)} from ${restores})`.mapWith(restores.restoredAt),
    })
    .from(users)
    .leftJoin(calendarLinks, eq(calendarLinks.userId, users.id))
    .where(eq(users.id, userId));
  if (!row) throw createUnauthorizedError();
  return {
    lastSyncedAt: row.lastSyncedAt,
    calendarError: row.isCalendarRevoked ? 'calendar_revoked' : undefined,
    restoredAt: row.restoredAt ?? undefined,
  };
}

/** Returns each entity that has records in the page after `since`, with its greatest `syncedAt` in that page. */
async function measurePage(
  snapshot: QueryRunner,
  userId: string,
  since: number,
  pageSize: number,
): Promise<Map<EntityName, number>> {
  const candidateQueries = ENTITY_NAMES.map(
    (entity) => sql`(
      select ${entity}::text as entity, synced_at, byte_count from ${ENTITY_TABLES[entity]}
      where user_id = ${userId} and synced_at > ${since} order by synced_at limit ${pageSize}
    )`,
  );
  const { rows } = await snapshot.execute<{ entity: EntityName; last_synced_at: string }>(sql`
    select entity, max(synced_at) as last_synced_at from (
      select entity, synced_at, byte_count, sum(byte_count) over (order by synced_at) as page_byte_count
      from (${sql.join(candidateQueries, sql` union all `)}) as candidates
      order by synced_at limit ${pageSize}
    ) as page
    where page_byte_count <= greatest(${MAX_SYNC_BYTES}, byte_count) group by entity
  `);
  return new Map(rows.map((row) => [row.entity, Number(row.last_synced_at)]));
}

/** Reads the next page of records whose `syncedAt` is greater than `since`. */
export function readPullPage(context: ServerContext, userId: string, since: number): Promise<PullResponse> {
  return readSnapshot(context.database, async (snapshot) => {
    const { lastSyncedAt, ...status } = await readPullStatus(snapshot, userId);
    const changes: RecordChanges = {};
    let pageEnd = since;
    if (lastSyncedAt > since) {
      const pageEnds = await measurePage(snapshot, userId, since, context.pullPageSize ?? MAX_SYNC_RECORD_COUNT);
      pageEnd = pageEnds.size > 0 ? Math.max(...pageEnds.values()) : lastSyncedAt;
      for (const entity of pageEnds.keys()) {
        const isInPage = between(ENTITY_TABLES[entity].syncedAt, since + 1, pageEnd);
        appendChanges(changes, entity, await selectRecords(snapshot, userId, entity, isInPage));
      }
    }
    return {
      ...status,
      changes,
      nextCursor: formatCursor(pageEnd),
      hasMore: pageEnd < lastSyncedAt,
      serverTime: new Date(context.getNowMs()).toISOString(),
    };
  });
}
