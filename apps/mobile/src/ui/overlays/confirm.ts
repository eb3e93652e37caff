import { translateCommon } from '../../i18n';
import { askChoice } from './dialog';
import type { DialogRequest } from './dialog.types';

/** Asks before a destructive action. `confirmLabel` defaults to "Delete". */
export async function confirmDestructiveAction({
  confirmLabel = translateCommon('delete'),
  ...request
}: Omit<DialogRequest<true>, 'choices'> & { confirmLabel?: string }): Promise<boolean> {
  return (
    (await askChoice({ ...request, choices: [{ value: true, label: confirmLabel, isDestructive: true }] })) ?? false
  );
}
