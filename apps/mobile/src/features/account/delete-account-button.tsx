import { useState, type ReactNode } from 'react';
import { useAccount } from '../../state';
import { Button, confirmDestructiveAction, ErrorNotice } from '../../ui';
import { useTranslate } from './translations';

const DELETION_TIMEOUT_MS = 60_000;

export function DeleteAccountButton(): ReactNode {
  const t = useTranslate();
  const account = useAccount();
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<unknown>(null);

  const deleteAccount = async (): Promise<void> => {
    const question = { title: t('deleteTitle'), message: t('deleteMessage'), confirmLabel: t('deleteEverything') };
    if (!(await confirmDestructiveAction(question))) return;
    setError(null);
    setIsBusy(true);
    await account.api.request('DELETE', '/account', { timeoutMs: DELETION_TIMEOUT_MS });
    await account.removeFromDevice();
  };
  const handlePress = (): void =>
    void deleteAccount()
      .catch(setError)
      .finally(() => setIsBusy(false));

  return (
    <>
      <ErrorNotice error={error} />
      <Button label={t('deleteAccount')} variant="destructive" isBusy={isBusy} onPress={handlePress} />
    </>
  );
}
