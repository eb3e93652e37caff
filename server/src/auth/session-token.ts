import { createHmac, hkdfSync, randomBytes, timingSafeEqual } from 'node:crypto';

const TOKEN_PATTERN = /^(([\da-f-]{36})\.[\w-]{43})\.([\w-]{43})$/;

function computeSignature(key: Buffer, payload: string): string {
  const signingKey = Buffer.from(hkdfSync('sha256', key, '', 'session token', 32));
  return createHmac('sha256', signingKey).update(payload).digest('base64url');
}

/** The token carries a signed `userId`, so that it is still recognized after its account and session are deleted. */
export function createSessionToken(key: Buffer, userId: string): string {
  const payload = `${userId}.${randomBytes(32).toString('base64url')}`;
  return `${payload}.${computeSignature(key, payload)}`;
}

/** Returns the id of the user that `token` was issued to, or null. It does not authenticate: only a session does. */
export function readTokenUserId(key: Buffer, token: string): string | null {
  const [, payload, userId, signature] = TOKEN_PATTERN.exec(token) ?? [];
  if (!payload || !userId || !signature) return null;
  return timingSafeEqual(Buffer.from(signature), Buffer.from(computeSignature(key, payload))) ? userId : null;
}
