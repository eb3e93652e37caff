import { activeWalk } from '../../database';
import type { Account } from '../../state';
import { countOutboxEntries } from '../../sync';
import { confirmDestructiveAction } from '../../ui';
import { countUnqueuedNoteEdits } from '../notes';
import { translate } from './translations';

/** Returns one sentence for each kind of data that exists only on this device. */
async function listLossWarnings(account: Account): Promise<string[]> {
  const { reader } = account.database;
  const counts = [
    ['signOutUnsent', (await countOutboxEntries(reader)).unsentCount],
    ['signOutNoteText', await countUnqueuedNoteEdits(account)],
    ['signOutWalk', await reader.$count(activeWalk)],
  ] as const;
  return counts.filter(([, count]) => count > 0).map(([key, count]) => translate(key, { count }));
}

/** Asks for confirmation, and asks again when another tab adds unsent data while the dialog is open. */
export async function confirmSignOut(account: Account): Promise<boolean> {
  const shownWarnings = await listLossWarnings(account);
  const isConfirmed = await confirmDestructiveAction({
    title: translate('signOutTitle'),
    message: shownWarnings.join('\n\n') || translate('signOutMessage'),
    confirmLabel: translate('signOut'),
  });
  if (!isConfirmed) return false;
  const currentWarnings = await listLossWarnings(account);
  return currentWarnings.every((warning) => shownWarnings.includes(warning)) || confirmSignOut(account);
}
