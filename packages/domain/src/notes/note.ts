import { v5 as createUuidV5 } from 'uuid';
import { object, type InferType } from 'yup';
import { MAX_NOTE_BYTES } from '../limits';
import { syncRecordFields, type EntityDefinition } from '../sync/entity-definition';
import { countUtf8Bytes } from '../text';
import {
  booleanField,
  colorField,
  createRequiredTextField,
  createTextField,
  idField,
  timestampField,
} from '../validation/fields';

export const noteFolderSchema = object({ ...syncRecordFields, name: createRequiredTextField(40), color: colorField });
export type NoteFolder = InferType<typeof noteFolderSchema>;

export const noteFolderDefinition = { schema: noteFolderSchema, defaults: {} } satisfies EntityDefinition<NoteFolder>;

export const MAX_NOTE_TITLE_LENGTH = 200;

const noteSchema = object({
  ...syncRecordFields,
  folderId: idField.nullable(),
  title: createTextField(MAX_NOTE_TITLE_LENGTH),
  bodyHtml: createTextField(Infinity).test({
    name: 'note_too_large',
    message: 'note_too_large',
    skipAbsent: true,
    test: (html) => countUtf8Bytes(html) <= MAX_NOTE_BYTES,
  }),
  color: colorField,
  pinned: booleanField,
  /** Set on the copy that keeps the losing text of two concurrent edits. */
  conflictOfNoteId: idField.nullable(),
});
export type Note = InferType<typeof noteSchema>;
export type NoteText = Pick<Note, 'title' | 'bodyHtml'>;

export const noteDefinition = {
  schema: noteSchema,
  defaults: { folderId: null, pinned: false, conflictOfNoteId: null },
} satisfies EntityDefinition<Note>;

/** The version that an edit started from. It travels with a pushed note and is never pulled. */
export const baseVersionSchema = object({
  baseUpdatedAt: timestampField.nullable(),
  baseTextHash: createTextField(128).nullable(),
});
export type BaseVersion = InferType<typeof baseVersionSchema>;

/** Identifies the text of a note. It is also the id of the conflict copy that holds that text. */
export function computeNoteTextHash(note: NoteText & { id: string }): string {
  return createUuidV5(new TextEncoder().encode(JSON.stringify([note.title, note.bodyHtml])), note.id);
}

/** Returns the base of an edit that starts from `note`, or from nothing when the note is new. */
export function getBaseVersion(note: Note | undefined): BaseVersion {
  return { baseUpdatedAt: note?.updatedAt ?? null, baseTextHash: note ? computeNoteTextHash(note) : null };
}

export function hasSameText(first: NoteText, second: NoteText): boolean {
  return first.title === second.title && first.bodyHtml === second.bodyHtml;
}

/** Returns the note that keeps the text of `losingNote`. Every replica derives the same id for it. */
export function createConflictCopy(losingNote: Note): Note {
  return { ...losingNote, id: computeNoteTextHash(losingNote), conflictOfNoteId: losingNote.id };
}
