import type { Replica } from '../../sync';
import { showUndoToast } from '../../ui';
import { deleteNote } from './mutations';
import { translate } from './translations';

export async function deleteNoteWithUndo(replica: Replica, id: string): Promise<void> {
  const undoDeletion = await deleteNote(replica, id);
  if (undoDeletion) showUndoToast(translate('noteDeleted'), undoDeletion);
}
