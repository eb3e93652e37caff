import { confirmDiscard, type FormStatus } from '../../ui';

/** Calls `onClose`, after asking when `form` has changes. */
export async function closeSheetForm(form: FormStatus, onClose: () => void): Promise<void> {
  if (!form.isDirty || (await confirmDiscard())) onClose();
}
