import { useEffect, useState, type ReactNode } from 'react';
import { useCommonTranslate } from '../../i18n';
import { createLocalChannel } from '../../platform/local-channel';
import { Button } from '../basics/buttons';
import { Column } from '../basics/stack';
import { Text } from '../basics/text';
import type { AskChoice, DialogRequest } from './dialog.types';
import { Sheet } from './sheet';

interface OpenDialog extends DialogRequest<unknown> {
  resolve(value: unknown): void;
}

const dialogChannel = createLocalChannel<OpenDialog>();

export const askChoice: AskChoice = (request) =>
  new Promise((resolve) => dialogChannel.publish({ ...request, resolve }));

export function DialogHost(): ReactNode {
  const t = useCommonTranslate();
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  useEffect(() => dialogChannel.subscribe(setDialog), []);
  // A dialog that another one replaces counts as cancelled; resolving a settled promise does nothing.
  useEffect(() => () => dialog?.resolve(null), [dialog]);
  if (!dialog) return null;

  const closeWith = (value: unknown): void => {
    setDialog(null);
    dialog.resolve(value);
  };
  return (
    <Sheet isVisible title={dialog.title} onClose={() => closeWith(null)}>
      {Boolean(dialog.message) && <Text color="textSecondary">{dialog.message}</Text>}
      <Column gap="sm">
        {dialog.choices.map(({ value, label, isDestructive }, index) => (
          <Button
            key={label}
            label={label}
            variant={isDestructive ? 'destructive' : index === 0 ? 'primary' : 'secondary'}
            onPress={() => closeWith(value)}
          />
        ))}
        <Button label={dialog.cancelLabel ?? t('cancel')} variant="secondary" onPress={() => closeWith(null)} />
      </Column>
    </Sheet>
  );
}
