import { translateCommon } from '../../i18n';
import type { Replica } from '../../sync';
import { runAction, showToast } from '../../ui';
import { deleteNote } from './mutations';
import { translate } from './translations';

export async function deleteNoteWithUndo(replica: Replica, id: string): Promise<void> {
  const undoDeletion = await deleteNote(replica, id);
  if (!undoDeletion) return;
  showToast(translate('noteDeleted'), {
    label: translateCommon('undo'),
    onPress: () => runAction(undoDeletion),
  });
}
