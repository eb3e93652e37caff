import type { ReactNode } from 'react';
import { translateError } from '../../../i18n';
import { useConnectionState } from '../../../state';
import { Notice } from '../../../ui';

/** Warns before the user types. Once a save has failed, the form's own error says the same. */
export function OfflineNotice({ formError }: { formError: unknown }): ReactNode {
  if (useConnectionState() !== 'offline' || formError) return null;
  return <Notice tone="warning" message={translateError({ code: 'groups_offline' })} />;
}
