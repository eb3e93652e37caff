import {
  dateField,
  getEntryTransfer,
  isRecordId,
  type GroupActivity,
  type GroupEntry,
  type GroupPage,
} from '@libreta/domain';
import { and, desc, eq, lt, not, sql, type SQL } from 'drizzle-orm';
import type { QueryRunner } from '../database/connection';
import { HttpError } from '../http/http-error';
import { groupActivities, groupEntries } from './tables';

const PAGE_SIZE = 50;

type EntryRow = typeof groupEntries.$inferSelect;

/** A payment also carries `fromMemberId` and `toMemberId`. */
export function toEntryResponse(entry: GroupEntry): GroupEntry {
  const { id, kind, description, amountMinor, payerMemberId, splitMode, date, shares, version } = entry;
  const transfer = getEntryTransfer(entry);
  return { ...transfer, id, kind, description, amountMinor, payerMemberId, splitMode, date, shares, version };
}

export function matchEntry(groupId: string, id: string): SQL | undefined {
  return and(eq(groupEntries.groupId, groupId), eq(groupEntries.id, id));
}

/** Without `kind` it matches expenses and payments. */
export function matchGroupEntries(groupId: string, kind?: GroupEntry['kind']): SQL | undefined {
  return and(eq(groupEntries.groupId, groupId), kind && eq(groupEntries.kind, kind));
}

/** The result can be a tombstone. */
export async function findEntry(queryRunner: QueryRunner, groupId: string, id: string): Promise<EntryRow | undefined> {
  const [entry] = isRecordId(id) ? await queryRunner.select().from(groupEntries).where(matchEntry(groupId, id)) : [];
  return entry;
}

export async function getLiveEntry(
  queryRunner: QueryRunner,
  groupId: string,
  kind: GroupEntry['kind'],
  id: string,
): Promise<EntryRow> {
  const entry = await findEntry(queryRunner, groupId, id);
  if (entry?.kind !== kind || entry.deleted) throw new HttpError(404, 'entry_not_found', `id matches no ${kind}`);
  return entry;
}

function createCursorError(): HttpError {
  return new HttpError(400, 'cursor_invalid', 'cursor must be the nextCursor of a previous page');
}

function matchEntriesAfter(cursor: string): SQL {
  const [, date, sequenceNumber] = /^(.{10})_(\d{1,15})$/.exec(cursor) ?? [];
  if (!dateField.isValidSync(date)) throw createCursorError();
  return sql`(${groupEntries.date}, ${groupEntries.sequenceNumber}) < (${date}, ${sequenceNumber})`;
}

/** Reads a page of the live entries that match `condition`, newest first. An empty `cursor` gives the first page. */
export async function readEntryPage(
  queryRunner: QueryRunner,
  condition: SQL | undefined,
  cursor: string,
): Promise<GroupPage<'entries', EntryRow>> {
  const rows = await queryRunner
    .select()
    .from(groupEntries)
    .where(and(condition, not(groupEntries.deleted), cursor ? matchEntriesAfter(cursor) : undefined))
    .orderBy(desc(groupEntries.date), desc(groupEntries.sequenceNumber))
    .limit(PAGE_SIZE + 1);
  const lastRow = rows.length > PAGE_SIZE && rows[PAGE_SIZE - 1];
  return {
    entries: rows.slice(0, PAGE_SIZE),
    nextCursor: lastRow ? `${lastRow.date}_${lastRow.sequenceNumber}` : null,
  };
}

export async function readActivityPage(
  queryRunner: QueryRunner,
  groupId: string,
  cursor: string,
): Promise<GroupPage<'activities', GroupActivity>> {
  if (!/^\d{0,15}$/.test(cursor)) throw createCursorError();
  const { id, kind, actorMemberId, createdAt, details } = groupActivities;
  const rows = await queryRunner
    .select({ id, kind, actorMemberId, createdAt, details })
    .from(groupActivities)
    .where(and(eq(groupActivities.groupId, groupId), cursor ? lt(id, Number(cursor)) : undefined))
    .orderBy(desc(id))
    .limit(PAGE_SIZE + 1);
  const activities = rows.slice(0, PAGE_SIZE).map((row) => ({ ...row, id: String(row.id) }));
  return { activities, nextCursor: (rows.length > PAGE_SIZE && activities.at(-1)?.id) || null };
}
