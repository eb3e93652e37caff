import { and, eq, isNotNull, notExists, sql, type SQL } from 'drizzle-orm';
import { defineLocalValue, isLive, localValues, notes, type LocalValue, type Reader } from '../../../database';
import type { NoteEdit } from './note-edits';

// An edit past `MAX_NOTE_BYTES` cannot sync, so it stays in `local_values` until the user shortens it.

const KEY_PREFIX = 'notes.oversizedEdit.';

const editedNoteId = sql<string>`substr(${localValues.key}, ${KEY_PREFIX.length + 1})`;

export function getOversizedEditValue(noteId: string): LocalValue<NoteEdit> {
  return defineLocalValue(KEY_PREFIX + noteId);
}

/** Returns the ids of the notes that have an oversized edit and match `condition`. */
export async function listOversizedNoteIds(reader: Reader, condition?: SQL): Promise<string[]> {
  const rows = await reader
    .select({ id: editedNoteId })
    .from(localValues)
    .where(and(sql`${localValues.key} glob ${`${KEY_PREFIX}*`}`, isNotNull(localValues.value), condition));
  return rows.map(({ id }) => id);
}

/** Returns the ids of the deleted or absent notes that have an oversized edit. */
export function listOrphanedEditNoteIds(reader: Reader): Promise<string[]> {
  const liveNote = reader
    .select({ id: notes.id })
    .from(notes)
    .where(and(eq(notes.id, editedNoteId), isLive(notes)));
  return listOversizedNoteIds(reader, notExists(liveNote));
}
