import { noteFolderSchema, RECORD_COLORS, type NoteFolder } from '@libreta/domain';
import type { ReactNode } from 'react';
import { useCommonTranslate } from '../../../i18n';
import { useAccount, useRecordId } from '../../../state';
import { Button, ColorPicker, Column, confirmDestructiveAction, ErrorNotice, TextField, useForm } from '../../../ui';
import { deleteNoteFolder, saveNoteFolder } from '../mutations';
import { useTranslate } from '../translations';

const folderFormSchema = noteFolderSchema.pick(['name', 'color']);

export function FolderForm({ folder, onComplete }: { folder?: NoteFolder; onComplete: () => void }): ReactNode {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const account = useAccount();
  const id = useRecordId(folder?.id);
  const form = useForm({
    schema: folderFormSchema,
    initialValues: { name: folder?.name ?? '', color: folder?.color ?? RECORD_COLORS.blue.light },
    onSubmit: (values) => saveNoteFolder(account, { id, ...values }),
    onComplete,
  });
  const confirmAndDelete = async (name: string): Promise<unknown> =>
    (await confirmDestructiveAction({ title: t('deleteFolderTitle', { name }), message: t('deleteFolderMessage') })) &&
    deleteNoteFolder(account, id);

  return (
    <>
      <TextField label={tCommon('name')} autoFocus onSubmitEditing={form.submit} {...form.getFieldProps('name')} />
      <ColorPicker {...form.getFieldProps('color')} />
      <ErrorNotice error={form.error} />
      <Column gap="sm">
        <Button label={tCommon('save')} isBusy={form.isSubmitting} onPress={form.submit} />
        {folder && (
          <Button
            label={t('deleteFolder')}
            variant="destructive"
            onPress={() => form.completeWith(() => confirmAndDelete(folder.name))}
          />
        )}
      </Column>
    </>
  );
}
