import { useState, type ReactNode } from 'react';
import { useAccount } from '../../state';
import { Button, runAction } from '../../ui';
import { recoverDrafts } from '../notes';
import { confirmSignOut } from './confirm-sign-out';
import { useTranslate } from './translations';

/** How long signing out waits for the server, which may be unreachable. */
const SERVER_TIMEOUT_MS = 3_000;

export function SignOutButton(): ReactNode {
  const t = useTranslate();
  const account = useAccount();
  const [isBusy, setIsBusy] = useState(false);

  const signOut = async (): Promise<void> => {
    await recoverDrafts(account);
    await Promise.race([
      account.syncEngine.syncNow(),
      new Promise((resolve) => setTimeout(resolve, SERVER_TIMEOUT_MS)),
    ]);
    if (!(await confirmSignOut(account))) return;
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
