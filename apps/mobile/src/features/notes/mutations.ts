import type { Note, RecordInput } from '@libreta/domain';
import { writeRecords, type Replica } from '../../sync';
import { getOversizedEditValue } from './session/oversized-edits';

/** Changes fields other than the text, which only a `NoteSession` writes. */
export function updateNote(
  replica: Replica,
  id: string,
  changedFields: Partial<Omit<Note, 'title' | 'bodyHtml'>>,
): Promise<void> {
  return writeRecords(replica, (writer) => writer.updateRecord('notes', id, changedFields));
}

/** Resolves to the function that undoes the deletion, or to null for a note that was never stored. */
export function deleteNote(replica: Replica, id: string): Promise<(() => Promise<void>) | null> {
  const oversizedEditValue = getOversizedEditValue(id);
  return writeRecords(replica, async (writer) => {
    if (!(await writer.findRecord('notes', id))) return null;
    await writer.deleteRecords('notes', [id]);
    const oversizedEdit = await oversizedEditValue.read(writer.transaction);
    if (oversizedEdit) await oversizedEditValue.write(writer.transaction, null);
    return () =>
      writeRecords(replica, async (undoWriter) => {
        await undoWriter.updateRecord('notes', id, { deleted: false });
        if (oversizedEdit) await oversizedEditValue.write(undoWriter.transaction, oversizedEdit);
      });
  });
}

export async function saveNoteFolder(replica: Replica, input: RecordInput<'noteFolders'>): Promise<void> {
  await writeRecords(replica, (writer) => writer.saveRecords('noteFolders', [{ ...input, name: input.name.trim() }]));
}

/** The notes keep their `folderId`, which then reads as no folder. */
export function deleteNoteFolder(replica: Replica, id: string): Promise<void> {
  return writeRecords(replica, (writer) => writer.deleteRecords('noteFolders', [id]));
}
