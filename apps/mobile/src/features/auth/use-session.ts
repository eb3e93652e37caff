import type { Session } from '@libreta/domain';
import { getCalendars } from 'expo-localization';
import { useCallback, useEffect, useState } from 'react';
import { getLanguage } from '../../i18n/i18n';
import { browserPage } from '../../platform/browser-page';
import type { EndSession } from '../../state/open-account';
import type { AppServices } from '../../state/services';
import { createApiClient } from '../../sync/api-client';
import { recordIncomingLinks } from './incoming-links';

interface SessionState {
  /** Undefined until the stored session has been read. */
  session: Session | null | undefined;
  /** True after the server refused the last session. */
  hasExpired: boolean;
  signIn: () => Promise<void>;
  endSession: EndSession;
}

export function useSession(services: AppServices): SessionState {
  const { sessionStorage, identityProvider } = services;
  const [session, setSession] = useState<Session | null>();
  const [hasExpired, setHasExpired] = useState(false);

  useEffect(() => {
    sessionStorage.readSession().then(setSession, () => setSession(null));
    return sessionStorage.subscribe?.((newSession) => {
      // The address can hold the user's search text.
      if (!newSession) browserPage?.resetUrl();
      setSession(newSession);
    });
  }, [sessionStorage]);
  useEffect(() => {
    if (session !== null) return;
    identityProvider.prepare?.();
    return recordIncomingLinks();
  }, [session, identityProvider]);

  const signIn = async (): Promise<void> => {
    const credentials = await identityProvider.requestCredentials();
    if (!credentials) return;
    const body = { ...credentials, language: getLanguage(), timeZone: getCalendars()[0].timeZone ?? undefined };
    const newSession = await createApiClient(services).request<Session>('POST', '/auth/google', { body });
    await sessionStorage.writeSession(newSession);
    setHasExpired(false);
    setSession(newSession);
  };

  const endSession = useCallback<EndSession>(
    async (reason) => {
      await sessionStorage.writeSession(null);
      if (reason === 'signed_out') browserPage?.resetUrl();
      setHasExpired(reason === 'unauthorized');
      setSession(null);
    },
    [sessionStorage],
  );

  return { session, hasExpired, signIn, endSession };
}
