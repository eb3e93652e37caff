import { CALENDAR_SCOPE, type GoogleClientSettings } from '@libreta/domain';
import { Prompt, ResponseType } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { loadGoogleRequest, requestGoogleAuthorization } from '../../platform/google-authorization';
import type { AppServices, CalendarGrantProvider, IdentityProvider } from '../../state/services';
import { createApiClient, type ApiClientOptions } from '../../sync/api-client';
import { createPreloader } from './preloader';

/**
 * The two consents that the app asks Google for. Both use the client that the server names. Their requests are
 * preloaded, because WebKit blocks a popup that opens after the click's task, as it would after awaiting a digest.
 */
export function createGoogleProviders(
  apiOptions: ApiClientOptions,
): Pick<AppServices, 'identityProvider' | 'calendarGrantProvider'> {
  let clientSettings: GoogleClientSettings | undefined;
  const loadClientSettings = async (): Promise<GoogleClientSettings> =>
    (clientSettings ??= await createApiClient(apiOptions).request<GoogleClientSettings>('GET', '/auth/google'));

  const signInPreloader = createPreloader(async () => {
    // Only its hash goes through the browser, so an intercepted ID token cannot be exchanged for a session.
    const nonceVerifier = randomUUID() + randomUUID();
    const request = await loadGoogleRequest(apiOptions.serverUrl, await loadClientSettings(), {
      responseType: ResponseType.IdToken,
      scopes: ['openid', 'profile'],
      usePKCE: false,
      prompt: Prompt.SelectAccount,
      extraParams: { nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonceVerifier) },
    });
    return { request, nonceVerifier };
  });

  const requestCredentials: IdentityProvider['requestCredentials'] = async () => {
    const { request, nonceVerifier } = await signInPreloader.takeValue();
    const parameters = await requestGoogleAuthorization(request);
    return parameters && { idToken: parameters.id_token ?? '', nonceVerifier };
  };

  const grantPreloader = createPreloader(async () =>
    loadGoogleRequest(apiOptions.serverUrl, await loadClientSettings(), {
      responseType: ResponseType.Code,
      // `openid` adds the ID token from which the server learns whose grant it is.
      scopes: ['openid', CALENDAR_SCOPE],
      usePKCE: true,
      // Google issues a refresh token only for offline access, and only when it shows the consent page.
      prompt: [Prompt.SelectAccount, Prompt.Consent],
      extraParams: { access_type: 'offline' },
    }),
  );

  const requestGrant: CalendarGrantProvider['requestGrant'] = async () => {
    const request = await grantPreloader.takeValue();
    const parameters = await requestGoogleAuthorization(request);
    const { codeVerifier = '', redirectUri } = request;
    return parameters && { code: parameters.code ?? '', codeVerifier, redirectUri };
  };

  return {
    identityProvider: { prepare: signInPreloader.preloadValue, requestCredentials },
    calendarGrantProvider: { prepare: grantPreloader.preloadValue, requestGrant },
  };
}
