import type { Note } from '@libreta/domain';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../state';
import { Button, ColorPicker, ErrorNotice, ListGroup, Sheet, SwitchRow, type SheetProps } from '../../ui';
import { FolderPicker } from './folders/folder-picker';
import { updateNote } from './mutations';
import type { NoteProperties } from './session/note-edits';
import { useTranslate } from './translations';

interface NoteOptionsSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  note: NoteProperties & Pick<Note, 'id' | 'conflictOfNoteId'>;
  onChange: (changedProperties: Partial<NoteProperties>) => Promise<void>;
  onDelete: () => void;
}

export function NoteOptionsSheet({ note, onChange, onDelete, ...sheetProps }: NoteOptionsSheetProps): ReactNode {
  const t = useTranslate();
  const account = useAccount();
  const [error, setError] = useState<unknown>(null);
  const reportOutcome = (write: Promise<void>): void => void write.then(() => setError(null), setError);
  const deleteNote = (): void => {
    sheetProps.onClose();
    onDelete();
  };

  return (
    <Sheet title={t('noteOptions')} {...sheetProps}>
      <ListGroup>
        <SwitchRow
          icon="pin-outline"
          label={t('pin')}
          value={note.pinned}
          onChange={(pinned) => reportOutcome(onChange({ pinned }))}
        />
      </ListGroup>
      <ColorPicker value={note.color} onChange={(color) => reportOutcome(onChange({ color }))} />
      <FolderPicker value={note.folderId} onChange={(folderId) => reportOutcome(onChange({ folderId }))} />
      <ErrorNotice error={error} />
      {note.conflictOfNoteId !== null && (
        <Button
          label={t('keepCopy')}
          variant="secondary"
          onPress={() => reportOutcome(updateNote(account, note.id, { conflictOfNoteId: null }))}
        />
      )}
      <Button label={t('deleteNote')} variant="destructive" onPress={deleteNote} />
    </Sheet>
  );
}
