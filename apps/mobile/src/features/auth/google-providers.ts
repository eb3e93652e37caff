import { CALENDAR_SCOPE, type GoogleClientSettings } from '@libreta/domain';
import { Prompt, ResponseType } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { requestGoogleAuthorization } from '../../platform/google-authorization';
import type { AppServices, CalendarGrantProvider, IdentityProvider } from '../../state/services';
import { createApiClient, type ApiClientOptions } from '../../sync/api-client';

/** The two consents that the app asks Google for. Both use the client that the server names. */
export function createGoogleProviders(
  apiOptions: ApiClientOptions,
): Pick<AppServices, 'identityProvider' | 'calendarGrantProvider'> {
  let clientSettings: GoogleClientSettings | undefined;
  const loadClientSettings = async (): Promise<GoogleClientSettings> =>
    (clientSettings ??= await createApiClient(apiOptions).request<GoogleClientSettings>('GET', '/auth/google'));
  const prepare = (): void => void loadClientSettings().catch(() => undefined);

  const requestCredentials: IdentityProvider['requestCredentials'] = async () => {
    // Only its hash goes through the browser, so an intercepted ID token cannot be exchanged for a session.
    const nonceVerifier = randomUUID() + randomUUID();
    const authorization = await requestGoogleAuthorization(apiOptions.serverUrl, await loadClientSettings(), {
      responseType: ResponseType.IdToken,
      scopes: ['openid', 'profile'],
      usePKCE: false,
      prompt: Prompt.SelectAccount,
      extraParams: { nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonceVerifier) },
    });
    return authorization && { idToken: authorization.parameters.id_token ?? '', nonceVerifier };
  };

  const requestGrant: CalendarGrantProvider['requestGrant'] = async () => {
    const authorization = await requestGoogleAuthorization(apiOptions.serverUrl, await loadClientSettings(), {
      responseType: ResponseType.Code,
      // `openid` adds the ID token from which the server learns whose grant it is.
      scopes: ['openid', CALENDAR_SCOPE],
      usePKCE: true,
      // Google issues a refresh token only for offline access, and only when it shows the consent page.
      prompt: [Prompt.SelectAccount, Prompt.Consent],
      extraParams: { access_type: 'offline' },
    });
    if (!authorization) return null;
    const { codeVerifier = '', redirectUri } = authorization.request;
    return { code: authorization.parameters.code ?? '', codeVerifier, redirectUri };
  };

  return { identityProvider: { prepare, requestCredentials }, calendarGrantProvider: { prepare, requestGrant } };
}
