import type { GoogleClientSettings } from '@libreta/domain';
import { Prompt, ResponseType } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { requestGoogleAuthorization } from '../../platform/google-authorization';
import type { IdentityProvider } from '../../state/services';
import { createApiClient, type ApiClientOptions } from '../../sync/api-client';

export function createGoogleIdentityProvider(apiOptions: ApiClientOptions): IdentityProvider {
  let clientSettings: GoogleClientSettings | undefined;
  const loadClientSettings = async (): Promise<GoogleClientSettings> =>
    (clientSettings ??= await createApiClient(apiOptions).request<GoogleClientSettings>('GET', '/auth/google'));

  return {
    prepare: () => void loadClientSettings().catch(() => undefined),

    async requestCredentials() {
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
    },
  };
}
