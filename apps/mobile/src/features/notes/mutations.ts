import type { Note, RecordInput } from '@libreta/domain';
import { writeRecords, type Replica } from '../../sync';

/** Changes fields other than the text, which only a `NoteSession` writes. */
export function updateNote(
  replica: Replica,
  id: string,
  changedFields: Partial<Omit<Note, 'title' | 'bodyHtml'>>,
): Promise<void> {
  return writeRecords(replica, (writer) => writer.updateRecord('notes', id, changedFields));
}

/** Resolves to false for a note that was never stored. */
export function deleteNote(replica: Replica, id: string): Promise<boolean> {
  return writeRecords(replica, async (writer) => {
    await writer.deleteRecords('notes', [id]);
    return (await writer.findRecord('notes', id)) !== undefined;
  });
}

export async function saveNoteFolder(replica: Replica, input: RecordInput<'noteFolders'>): Promise<void> {
  await writeRecords(replica, (writer) => writer.saveRecords('noteFolders', [{ ...input, name: input.name.trim() }]));
}

/** The notes keep their `folderId`, which then reads as no folder. */
export function deleteNoteFolder(replica: Replica, id: string): Promise<void> {
  return writeRecords(replica, (writer) => writer.deleteRecords('noteFolders', [id]));
}
