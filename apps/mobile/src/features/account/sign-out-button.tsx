import { useState, type ReactNode } from 'react';
import { useAccount } from '../../state';
import { countOutboxEntries } from '../../sync';
import { Button, confirmDestructiveAction, runAction } from '../../ui';
import { useTranslate } from './translations';

/** How long signing out waits for the server, which may be unreachable. */
const SERVER_TIMEOUT_MS = 3_000;

export function SignOutButton(): ReactNode {
  const t = useTranslate();
  const account = useAccount();
  const [isBusy, setIsBusy] = useState(false);

  const signOut = async (): Promise<void> => {
    await Promise.race([
      account.syncEngine.syncNow(),
      new Promise((resolve) => setTimeout(resolve, SERVER_TIMEOUT_MS)),
    ]);
    const { unsentCount } = await countOutboxEntries(account.database.reader);
    const message = unsentCount > 0 ? t('signOutUnsent', { count: unsentCount }) : t('signOutMessage');
    if (!(await confirmDestructiveAction({ title: t('signOutTitle'), message, confirmLabel: t('signOut') }))) return;
    account.syncEngine.stop();
    // Offline, the token is only removed from the device and expires on the server.
    await account.api.request('POST', '/auth/sign-out', { timeoutMs: SERVER_TIMEOUT_MS }).catch(() => undefined);
    await account.removeFromDevice();
  };
  const handlePress = (): void => {
    setIsBusy(true);
    runAction(() => signOut().finally(() => setIsBusy(false)));
  };

  return <Button label={t('signOut')} variant="secondary" isBusy={isBusy} onPress={handlePress} />;
}
