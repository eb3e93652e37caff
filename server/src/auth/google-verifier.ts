import { hash } from 'node:crypto';
import { auth } from '@googleapis/calendar';
import type { SignInRequest } from '@libreta/domain';
import { HttpError } from '../http/http-error';

const GOOGLE_ISSUERS = ['accounts.google.com', 'https://accounts.google.com'];
const CERTIFICATES_TIMEOUT_MS = 10_000;

export interface Identity {
  subject: string;
  displayName: string;
}

/** Resolves to null when the credentials are refused. */
export type IdentityVerifier = (credentials: SignInRequest) => Promise<Identity | null>;

export function createGoogleVerifier(clientId: string, certificatesUrl: string): IdentityVerifier {
  const client = new auth.OAuth2({
    endpoints: { oauth2FederatedSignonPemCertsUrl: certificatesUrl },
    transporterOptions: { timeout: CERTIFICATES_TIMEOUT_MS },
  });

  return async ({ idToken, nonceVerifier }) => {
    if (!nonceVerifier) return null;
    // Fetched apart from the verification, so that an outage is not reported as a refused token.
    const { certs } = await client.getFederatedSignonCertsAsync().catch(() => {
      throw new HttpError(503, 'google_unavailable', 'The signing certificates could not be fetched');
    });
    const ticket = await client
      .verifySignedJwtWithCertsAsync(idToken, certs, clientId, GOOGLE_ISSUERS)
      .catch(() => null);
    const claims = ticket?.getPayload();
    // The library does not check the nonce.
    if (!claims?.sub || claims.nonce !== hash('sha256', nonceVerifier)) return null;
    return { subject: claims.sub, displayName: claims.name ?? claims.email?.split('@')[0] ?? '' };
  };
}
