import type { ComponentProps, ReactNode } from 'react';
import { translateError } from '../../../i18n';
import { useConnectionState } from '../../../state';
import { FormScreen, Notice } from '../../../ui';

/** A form that needs a connection. It warns before the user types; once a save has failed, its error says the same. */
export function GroupFormScreen({ children, ...props }: ComponentProps<typeof FormScreen>): ReactNode {
  const hasWarning = useConnectionState() === 'offline' && !props.form.error;
  return (
    <FormScreen {...props}>
      {hasWarning && <Notice tone="warning" message={translateError({ code: 'groups_offline' })} />}
      {children}
    </FormScreen>
  );
}
