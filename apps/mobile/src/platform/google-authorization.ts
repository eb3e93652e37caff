import type { GoogleClientSettings } from '@libreta/domain';
import { loadAsync, type AuthRequest, type AuthRequestConfig } from 'expo-auth-session';
import { Platform } from 'react-native';

/** A phone returns through a verified App Link or Universal Link; any app could register a custom scheme. */
const REDIRECT_PATH = Platform.OS === 'web' ? '/auth/callback' : '/auth/app';

/** Builds a request and its URL, which for PKCE needs an asynchronous digest. */
export function loadGoogleRequest(
  serverUrl: string,
  { clientId, authorizationEndpoint }: GoogleClientSettings,
  config: Omit<AuthRequestConfig, 'clientId' | 'redirectUri'>,
): Promise<AuthRequest> {
  return loadAsync({ ...config, clientId, redirectUri: serverUrl + REDIRECT_PATH }, { authorizationEndpoint });
}

/**
 * Opens Google's consent page at the URL of a loaded `request`, and resolves to the redirect's parameters. Resolves to
 * null when the user closes it or declines; AuthRequest checks `state`.
 */
export async function requestGoogleAuthorization(request: AuthRequest): Promise<Record<string, string> | null> {
  const result = await request.promptAsync({}, { preferUniversalLinks: true });
  if (result.type === 'error' && result.params.error !== 'access_denied') {
    throw new Error(`Google authorization failed with code=${result.error?.code}`);
  }
  return result.type === 'success' ? result.params : null;
}
