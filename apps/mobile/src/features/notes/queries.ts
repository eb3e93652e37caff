import type { Note, NoteFolder } from '@libreta/domain';
import { localValues, noteFolders, notes } from '../../database';
import { createPage, definePagedQuery, defineQuery, defineRecordQuery } from '../../state';
import {
  countNotesByFolder,
  findConflictingNoteId,
  listNoteFolders,
  listNotes,
  type NoteCursor,
  type NoteFilter,
} from './read-notes';
import { listOversizedNoteIds } from './session/oversized-edits';

const PAGE_SIZE = 60;

export const useStoredNote = defineRecordQuery('notes');

export const useNotePages = definePagedQuery(
  'notePages',
  [notes],
  async ({ database }, filter: NoteFilter, cursor: NoteCursor | null) =>
    createPage(await listNotes(database.reader, filter, PAGE_SIZE, cursor), PAGE_SIZE, ({ pinned, updatedAt, id }) => ({
      pinned,
      updatedAt,
      id,
    })),
);

export const useNoteFolders = defineQuery('noteFolders', [noteFolders], ({ database }) =>
  listNoteFolders(database.reader),
);

/** A deleted or unknown `folderId` reads as no folder. */
export function useNoteFolder(folderId: string | null): NoteFolder | undefined {
  return useNoteFolders().data?.find(({ id }) => id === folderId);
}

const useNoteCounts = defineQuery('noteCounts', [notes], ({ database }) => countNotesByFolder(database.reader));

/** Returns a function that counts the notes of the folder `folderId`, or all notes for null. */
export function useNoteCounter(): (folderId: string | null) => number {
  const counts = useNoteCounts().data ?? [];
  return (folderId) =>
    counts.reduce((total, row) => total + (folderId === null || row.folderId === folderId ? row.noteCount : 0), 0);
}

export const useConflictingNoteId = defineQuery(
  'conflictingNoteId',
  [notes],
  ({ database }, note: Pick<Note, 'id' | 'conflictOfNoteId'>) => findConflictingNoteId(database.reader, note),
);

export const useOversizedNoteIds = defineQuery('oversizedNoteIds', [localValues], ({ database }) =>
  listOversizedNoteIds(database.reader),
);
