import type { Note } from '@libreta/domain';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../state';
import {
  Button,
  ColorPicker,
  ErrorNotice,
  IconTile,
  ListGroup,
  SelectRow,
  Sheet,
  SwitchRow,
  type SheetProps,
} from '../../ui';
import { updateNote } from './mutations';
import { useNoteFolder, useNoteFolders } from './queries';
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
  const folderOptions = (useNoteFolders().data ?? []).map(({ id, name, color }) => ({
    value: id,
    label: name,
    leading: <IconTile icon="folder-outline" color={color} />,
  }));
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
        <SelectRow<string | null>
          icon="folder-outline"
          label={t('folder')}
          options={[
            ...folderOptions,
            { value: null, label: t('noFolder'), leading: <IconTile icon="remove-outline" /> },
          ]}
          value={useNoteFolder(note.folderId)?.id ?? null}
          onChange={(folderId) => reportOutcome(onChange({ folderId }))}
        />
      </ListGroup>
      <ColorPicker value={note.color} onChange={(color) => reportOutcome(onChange({ color }))} />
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
