import type { GoogleClientSettings } from '@libreta/domain';
import { AuthRequest, type AuthRequestConfig } from 'expo-auth-session';
import { Platform } from 'react-native';

/** A phone returns through a verified App Link or Universal Link; any app could register a custom scheme. */
const REDIRECT_PATH = Platform.OS === 'web' ? '/auth/callback' : '/auth/app';

export interface GoogleAuthorization {
  parameters: Record<string, string | undefined>;
  request: AuthRequest;
}

/** Opens Google's consent page. Resolves to null when the user closes it or declines; AuthRequest checks `state`. */
export async function requestGoogleAuthorization(
  serverUrl: string,
  { clientId, authorizationEndpoint }: GoogleClientSettings,
  config: Omit<AuthRequestConfig, 'clientId' | 'redirectUri'>,
): Promise<GoogleAuthorization | null> {
  const request = new AuthRequest({ ...config, clientId, redirectUri: serverUrl + REDIRECT_PATH });
  const result = await request.promptAsync({ authorizationEndpoint }, { preferUniversalLinks: true });
  if (result.type === 'error' && result.params.error !== 'access_denied') {
    throw new Error(`Google authorization failed with code=${result.error?.code}`);
  }
  return result.type === 'success' ? { parameters: result.params, request } : null;
}
