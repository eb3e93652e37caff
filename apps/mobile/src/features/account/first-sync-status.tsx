import type { ReactNode } from 'react';
import { useAccount, useConnectionState } from '../../state';
import { ErrorNotice, LoadingIndicator, Text } from '../../ui';
import { SignOutButton } from './sign-out-button';
import { useTranslate } from './translations';

/** Shown on a new device until it holds all of the user's records. */
export function FirstSyncStatus(): ReactNode {
  const t = useTranslate();
  const { syncEngine } = useAccount();
  const connectionState = useConnectionState();
  const errorCode = { offline: 'offline', failing: 'server_error', connecting: null, online: null }[connectionState];
  return (
    <>
      <Text variant="cardTitle" headingLevel={1} style={{ textAlign: 'center' }}>
        {t('firstSyncTitle')}
      </Text>
      {errorCode ? (
        <>
          <ErrorNotice error={{ code: errorCode }} onRetry={() => syncEngine.syncNow()} />
          <SignOutButton />
        </>
      ) : (
        <LoadingIndicator />
      )}
    </>
  );
}
