import type { ReactNode } from 'react';
import { useAccount } from '../../../state';
import { runAction } from '../../../ui';
import { deleteNoteWithUndo } from '../delete-note-with-undo';
import { updateNote } from '../mutations';
import { NoteOptionsSheet } from '../note-options-sheet';
import { useStoredNote } from '../queries';

/** The options of a note that a list shows. It is open while mounted. */
export function ListedNoteOptions({ noteId, onClose }: { noteId: string; onClose: () => void }): ReactNode {
  const account = useAccount();
  const note = useStoredNote(noteId).currentData;
  if (!note) return null;
  return (
    <NoteOptionsSheet
      isVisible
      note={note}
      onChange={(changedProperties) => updateNote(account, noteId, changedProperties)}
      onDelete={() => runAction(() => deleteNoteWithUndo(account, noteId))}
      onClose={onClose}
    />
  );
}
