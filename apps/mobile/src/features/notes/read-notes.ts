import { normalizeSearchText, type Note, type NoteFolder } from '@libreta/domain';
import { and, count, desc, eq, sql } from 'drizzle-orm';
import { isLive, matchesSearch, noteFolders, notes, type Reader } from '../../database';

export interface NoteFilter {
  /** Null matches the notes of every folder. */
  folderId: string | null;
  searchText: string;
}

export type ListedNote = Omit<Note, 'bodyHtml' | 'deleted'> & { excerpt: string };
export type NoteCursor = Pick<Note, 'pinned' | 'updatedAt' | 'id'>;

/** Returns up to `limit` notes that match `filter`, pinned first and then newest first, starting after `cursor`. */
export function listNotes(
  reader: Reader,
  filter: NoteFilter,
  limit: number,
  cursor: NoteCursor | null,
): Promise<ListedNote[]> {
  const { id, updatedAt, folderId, title, color, pinned, conflictOfNoteId, excerpt } = notes;
  const isAfterCursor = cursor
    ? sql`(${pinned}, ${updatedAt}, ${id}) < (${Number(cursor.pinned)}, ${cursor.updatedAt}, ${cursor.id})`
    : undefined;
  const isInFolder = filter.folderId ? eq(folderId, filter.folderId) : undefined;
  return reader
    .select({ id, updatedAt, folderId, title, color, pinned, conflictOfNoteId, excerpt })
    .from(notes)
    .where(and(isLive(notes), isInFolder, matchesSearch(notes, filter.searchText), isAfterCursor))
    .orderBy(desc(pinned), desc(updatedAt), desc(id))
    .limit(limit);
}

/** Returns the live note folders in alphabetical order. */
export async function listNoteFolders(reader: Reader): Promise<NoteFolder[]> {
  const folders = await reader.select().from(noteFolders).where(isLive(noteFolders));
  return folders.sort((first, second) =>
    normalizeSearchText(first.name).localeCompare(normalizeSearchText(second.name)),
  );
}

export function countNotesByFolder(reader: Reader): Promise<{ folderId: string | null; noteCount: number }[]> {
  return reader
    .select({ folderId: notes.folderId, noteCount: count() })
    .from(notes)
    .where(isLive(notes))
    .groupBy(notes.folderId);
}

/** Returns the id of the live original of a conflict copy, or of a live conflict copy of any other note. */
export async function findConflictingNoteId(
  reader: Reader,
  { id, conflictOfNoteId }: Pick<Note, 'id' | 'conflictOfNoteId'>,
): Promise<string | null> {
  const isCounterpart = conflictOfNoteId ? eq(notes.id, conflictOfNoteId) : eq(notes.conflictOfNoteId, id);
  const counterparts = await reader.select({ id: notes.id, deleted: notes.deleted }).from(notes).where(isCounterpart);
  return counterparts.findLast(({ deleted }) => !deleted)?.id ?? null;
}
