import { noteFolderSchema, RECORD_COLORS, type NoteFolder } from '@libreta/domain';
import type { ReactNode } from 'react';
import { useCommonTranslate } from '../../../i18n';
import { useAccount, useRecordId } from '../../../state';
import { Button, ColorPicker, confirmDestructiveAction, TextField, useForm } from '../../../ui';
import { FormSheet } from '../form-sheet';
import { deleteNoteFolder, saveNoteFolder } from '../mutations';
import { useNoteFolders } from '../queries';
import { useTranslate } from '../translations';

const folderFormSchema = noteFolderSchema.pick(['name', 'color']);

interface FolderFormSheetProps {
  /** Absent for a new folder. */
  folder?: NoteFolder;
  onSave?: (folderId: string) => void;
  onClose: () => void;
}

function findUnusedColor(folders: readonly NoteFolder[]): string {
  const isUnused = ({ light }: { light: string }): boolean => !folders.some(({ color }) => color === light);
  return (Object.values(RECORD_COLORS).find(isUnused) ?? RECORD_COLORS.blue).light;
}

/** Render it inside the sheet that opens it: iOS presents a modal only from the topmost one. */
export function FolderFormSheet({ folder, onSave, onClose }: FolderFormSheetProps): ReactNode {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const account = useAccount();
  const id = useRecordId(folder?.id);
  const folders = useNoteFolders().data ?? [];
  const form = useForm({
    schema: folderFormSchema,
    initialValues: { name: folder?.name ?? '', color: folder?.color ?? findUnusedColor(folders) },
    async onSubmit(values) {
      await saveNoteFolder(account, { id, ...values });
      onSave?.(id);
    },
    onComplete: onClose,
  });
  const confirmAndDelete = async (name: string): Promise<unknown> =>
    (await confirmDestructiveAction({ title: t('deleteFolderTitle', { name }), message: t('deleteFolderMessage') })) &&
    deleteNoteFolder(account, id);

  const deleteButton = folder && (
    <Button
      label={t('deleteFolder')}
      variant="destructive"
      onPress={() => form.completeWith(() => confirmAndDelete(folder.name))}
    />
  );
  return (
    <FormSheet form={form} title={t(folder ? 'editFolder' : 'newFolder')} actions={deleteButton} onClose={onClose}>
      <TextField label={tCommon('name')} autoFocus {...form.getFieldProps('name')} />
      <ColorPicker {...form.getFieldProps('color')} />
    </FormSheet>
  );
}
