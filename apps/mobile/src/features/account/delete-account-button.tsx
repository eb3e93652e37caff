import { useState, type ReactNode } from 'react';
import { useAccount } from '../../state';
import { Button, confirmDestructiveAction, ErrorNotice } from '../../ui';
import { useTranslate } from './delete-account-translations';

const DELETION_TIMEOUT_MS = 60_000;

export function DeleteAccountButton(): ReactNode {
  const t = useTranslate();
  const account = useAccount();
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<unknown>(null);

  const deleteAccount = async (): Promise<void> => {
    if (!(await confirmDestructiveAction({ title: t('title'), message: t('message'), confirmLabel: t('confirm') })))
      return;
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
