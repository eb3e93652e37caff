import type { NoteFolder } from '@libreta/domain';
import { useState, type ReactNode } from 'react';
import {
  Button,
  Icon,
  IconButton,
  IconTile,
  ListGroup,
  ListRow,
  QueryView,
  Sheet,
  type FieldProps,
  type SheetProps,
} from '../../../ui';
import { useNoteCounter, useNoteFolders } from '../queries';
import { useTranslate } from '../translations';
import { FolderFormSheet } from './folder-form-sheet';

type FoldersSheetProps = FieldProps<string | null> & Pick<SheetProps, 'isVisible' | 'onClose'>;

/** Lists the note folders, to open, edit or create one. */
export function FoldersSheet({ value, onChange, isVisible, onClose }: FoldersSheetProps): ReactNode {
  const t = useTranslate();
  const foldersQuery = useNoteFolders();
  const countNotes = useNoteCounter();
  const [form, setForm] = useState<{ folder?: NoteFolder } | null>(null);

  const renderRow = (folder?: NoteFolder): ReactNode => {
    const folderId = folder?.id ?? null;
    const selectFolder = (): void => {
      onChange(folderId);
      onClose();
    };
    return (
      <ListRow
        key={folderId}
        title={folder?.name ?? t('allNotes')}
        subtitle={t('noteCount', { count: countNotes(folderId) })}
        leading={<IconTile icon={folder ? 'folder-outline' : 'albums-outline'} color={folder?.color} />}
        trailing={folderId === value && <Icon name="checkmark" color="brandText" />}
        trailingControl={
          folder && (
            <IconButton
              icon="create-outline"
              color="textSecondary"
              label={t('editNamedFolder', { name: folder.name })}
              onPress={() => setForm({ folder })}
            />
          )
        }
        onPress={selectFolder}
      />
    );
  };
  return (
    <Sheet isVisible={isVisible} title={t('folders')} onClose={onClose}>
      <QueryView query={foldersQuery}>
        {(folders) => <ListGroup>{[undefined, ...folders].map(renderRow)}</ListGroup>}
      </QueryView>
      <Button label={t('newFolder')} icon="add" variant="secondary" onPress={() => setForm({})} />
      {form && <FolderFormSheet folder={form.folder} onClose={() => setForm(null)} />}
    </Sheet>
  );
}
