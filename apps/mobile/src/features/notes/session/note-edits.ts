import {
  computeNoteTextHash,
  countUtf8Bytes,
  createConflictCopy,
  extractNoteText,
  hasSameText,
  MAX_NOTE_BYTES,
  type Note,
  type NoteText,
} from '@libreta/domain';
import { readBaseVersions, writeRecords, type RecordWriter, type Replica } from '../../../sync';
import { getOversizedEditValue, listOrphanedEditNoteIds } from './oversized-edits';

export type NoteProperties = Pick<Note, 'folderId' | 'color' | 'pinned'>;

/** What an editor last loaded or saved. */
export interface EditorBase {
  baseUpdatedAt: string | null;
  /** Null until a new note is stored. */
  baseText: NoteText | null;
}

export interface NoteEdit extends EditorBase {
  id: string;
  text: NoteText;
  /** The text of an earlier save that may or may not have committed. */
  unconfirmedText?: NoteText;
  /** Used only when the edit creates the note. */
  properties: NoteProperties;
  /** When a recovered draft was typed, so that it does not win over a text that was typed after it. */
  editedAt?: string;
}

const EMPTY_TEXT: NoteText = { title: '', bodyHtml: '' };

/** Ignores markup, which the server's sanitizer may have rewritten. */
function hasSameWords(first: NoteText, second: NoteText | null | undefined): boolean {
  if (first.title.trim() !== second?.title.trim()) return false;
  return first.bodyHtml === second.bodyHtml || extractNoteText(first.bodyHtml) === extractNoteText(second.bodyHtml);
}

export interface LoadedNote extends EditorBase {
  note: Note;
  text: NoteText;
  isOversized: boolean;
}

/** Returns what an editor of the note `id` starts from, or null when the note is absent or deleted. */
export async function loadNote(writer: RecordWriter, id: string): Promise<LoadedNote | null> {
  const note = await writer.findRecord('notes', id);
  if (!note || note.deleted) return null;
  const oversizedEdit = await getOversizedEditValue(id).read(writer.transaction);
  if (oversizedEdit) return { ...oversizedEdit, note, isOversized: true };
  const text = { title: note.title, bodyHtml: note.bodyHtml };
  const baseUpdatedAt = (await readBaseVersions(writer.transaction, [note])).get(id)?.baseUpdatedAt ?? null;
  return { note, text, baseText: text, baseUpdatedAt, isOversized: false };
}

function hasUnseenText(storedNote: Note, { baseText, unconfirmedText, text }: NoteEdit): boolean {
  return (
    !storedNote.deleted && ![baseText, unconfirmedText, text].some((seenText) => hasSameWords(storedNote, seenText))
  );
}

async function saveConflictCopy(writer: RecordWriter, losingNote: Note): Promise<void> {
  const copy = createConflictCopy(losingNote);
  if (!(await writer.findRecord('notes', copy.id))) await writer.saveRecords('notes', [copy]);
}

/** Stores the text of `edit`, restoring the note if it was deleted meanwhile, and returns the editor's next base. */
export async function saveNoteEdit(
  writer: RecordWriter,
  edit: NoteEdit,
): Promise<EditorBase & { isOversized: boolean }> {
  const { id, text, baseText, baseUpdatedAt, editedAt } = edit;
  const { transaction } = writer;
  const storedNote = await writer.findRecord('notes', id);
  if (!storedNote && hasSameWords(text, EMPTY_TEXT)) return { baseUpdatedAt, baseText, isOversized: false };
  const liveNote = { id, ...EMPTY_TEXT, title: text.title, ...edit.properties, ...storedNote, deleted: false };
  const isLive = storedNote?.deleted === false;

  const oversizedEditValue = getOversizedEditValue(id);
  if (countUtf8Bytes(text.bodyHtml) > MAX_NOTE_BYTES) {
    if (!isLive) await writer.saveRecords('notes', [liveNote]);
    const base = { baseUpdatedAt, baseText: baseText ?? { ...EMPTY_TEXT, title: text.title } };
    await oversizedEditValue.write(transaction, { ...edit, ...base });
    return { ...base, isOversized: true };
  }
  if (await oversizedEditValue.read(transaction)) await oversizedEditValue.write(transaction, null);
  if (isLive && hasSameText(storedNote, text)) return { baseUpdatedAt, baseText: text, isOversized: false };

  const isBaseCurrent = storedNote && baseText && hasSameText(storedNote, baseText);
  // Two tabs are one device to the server, which would take one tab's text for a continuation of the other's.
  if (storedNote && !isBaseCurrent && hasUnseenText(storedNote, edit)) {
    const isSuperseded = editedAt !== undefined && editedAt < storedNote.updatedAt;
    await saveConflictCopy(writer, isSuperseded ? { ...storedNote, ...text } : storedNote);
    if (isSuperseded) return { baseUpdatedAt, baseText, isOversized: false };
  }
  const baseVersion = isBaseCurrent
    ? (await readBaseVersions(transaction, [storedNote])).get(id)
    : { baseUpdatedAt, baseTextHash: baseText && computeNoteTextHash({ id, ...baseText }) };
  const editedNote = { ...liveNote, ...text, updatedAt: editedAt ?? writer.now };
  await writer.saveRecords('notes', [editedNote], { baseVersion, preservesUpdatedAt: true });
  return { baseUpdatedAt: baseVersion?.baseUpdatedAt ?? null, baseText: text, isOversized: false };
}

/** Restores each note that another device deleted without having seen this device's oversized text. */
export async function restoreOversizedNotes(replica: Replica): Promise<void> {
  if ((await listOrphanedEditNoteIds(replica.database.reader)).length === 0) return;
  await writeRecords(replica, async (writer) => {
    for (const id of await listOrphanedEditNoteIds(writer.transaction)) {
      const edit = await getOversizedEditValue(id).read(writer.transaction);
      if (edit) await saveNoteEdit(writer, edit);
    }
  });
}
