import { translateCommon } from '../../i18n';
import type { Replica } from '../../sync';
import { runAction, showToast } from '../../ui';
import { deleteNote, updateNote } from './mutations';
import { translate } from './translations';

export async function deleteNoteWithUndo(replica: Replica, id: string): Promise<void> {
  if (!(await deleteNote(replica, id))) return;
  showToast(translate('noteDeleted'), {
    label: translateCommon('undo'),
    onPress: () => runAction(() => updateNote(replica, id, { deleted: false })),
  });
}
