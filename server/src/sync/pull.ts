import {
  ENTITY_NAMES,
  MAX_SYNC_BYTES,
  MAX_SYNC_RECORD_COUNT,
  type EntityName,
  type PullResponse,
} from '@libreta/domain';
import { eq, max, sql, type SQL } from 'drizzle-orm';
import { createUnauthorizedError } from '../auth/require-session';
import { users } from '../auth/tables';
import { calendarLinks } from '../calendar/tables';
import type { ServerContext } from '../context';
import { toWireValue } from '../database/columns';
import { restores } from '../restore/tables';
import { formatCursor } from './cursor';
import { ENTITY_TABLES, getRecordColumns } from './entity-tables';

/** Returns the JSON text of the `PullResponse` with the next records whose `syncedAt` is greater than `since`. */
type PullPageReader = (userId: string, since: number) => Promise<string>;

const isAfterCursor = sql`user_id = ${sql.placeholder('userId')} and synced_at > ${sql.placeholder('since')}`;

/** Selects the greatest `syncedAt` of the page as `page_end`, which is null when no record follows the cursor. */
function selectPageEnd(pageSize: number): SQL {
  const limit = sql.raw(`limit ${pageSize}`);
  const candidateQueries = ENTITY_NAMES.map(
    (entity) => sql`(
      select synced_at, byte_count from ${ENTITY_TABLES[entity]} where ${isAfterCursor} order by synced_at ${limit}
    )`,
  );
  return sql`
    select max(synced_at) as page_end from (
      select synced_at, byte_count, sum(byte_count) over (order by synced_at rows unbounded preceding) as page_byte_count
      from (${sql.join(candidateQueries, sql` union all `)}) as candidates
      order by synced_at ${limit}
    ) as sized
    where page_byte_count <= greatest(${MAX_SYNC_BYTES}, byte_count)
  `;
}

/** Selects the text `"<entity>":[<record>,…]`, or null when the page has no record of `entity`. */
function selectChangeList(entity: EntityName): SQL {
  const fields = Object.entries(getRecordColumns(entity)).map(
    ([field, column]) => sql`${toWireValue(column)} as ${sql.identifier(field)}`,
  );
  return sql`(
    select ${`"${entity}":[`} || string_agg(row_to_json(record)::text, ',') || ']' from (
      select ${sql.join(fields, sql`, `)} from ${ENTITY_TABLES[entity]}
      where ${isAfterCursor} and synced_at <= page_end order by synced_at
    ) as record
  )`;
}

/**
 * A page is one prepared statement, and so one snapshot. PostgreSQL serializes the records: decoding and encoding them
 * here would take several times as long, and block the process's other requests meanwhile.
 */
export function createPullPageReader({ database, getNowMs, pullPageSize }: ServerContext): PullPageReader {
  const pageQuery = database
    .select({
      lastSyncedAt: users.lastSyncedAt,
      isCalendarRevoked: calendarLinks.isRevoked,
      restoredAt: sql`(select ${max(restores.restoredAt)} from ${restores})`.mapWith(restores.restoredAt),
      pageEnd: sql`coalesce(page_end, ${users.lastSyncedAt})`.mapWith(Number),
      changeLists: sql<string>`concat_ws(',', ${sql.join(ENTITY_NAMES.map(selectChangeList), sql`, `)})`,
    })
    .from(users)
    .leftJoin(calendarLinks, eq(calendarLinks.userId, users.id))
    .crossJoin(sql`(${selectPageEnd(pullPageSize ?? MAX_SYNC_RECORD_COUNT)}) as page`)
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('read_pull_page');

  return async (userId, since) => {
    const [page] = await pageQuery.execute({ userId, since });
    if (!page) throw createUnauthorizedError();
    const status: Omit<PullResponse, 'changes'> = {
      nextCursor: formatCursor(Math.max(page.pageEnd, since)),
      hasMore: page.pageEnd < page.lastSyncedAt,
      serverTime: new Date(getNowMs()).toISOString(),
      calendarError: page.isCalendarRevoked ? 'calendar_revoked' : undefined,
      restoredAt: page.restoredAt ?? undefined,
    };
    return `{"changes":{${page.changeLists}},${JSON.stringify(status).slice(1)}`;
  };
}
