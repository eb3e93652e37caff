import { hash } from 'node:crypto';
import { eq, lt, sql } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { createSessionToken } from './session-token';
import { sessions } from './tables';

const DAY_MS = 24 * 60 * 60 * 1000;
const SESSION_LIFETIME_MS = 90 * DAY_MS;

export interface SessionContext extends ServerContext {
  tokenEncryptionKey: Buffer;
}

function hashToken(token: string): string {
  return hash('sha256', token);
}

function computeExpiry(nowMs: number): string {
  return new Date(nowMs + SESSION_LIFETIME_MS).toISOString();
}

/** Returns the bearer token; only its hash is stored. */
export async function createSession(context: SessionContext, userId: string): Promise<string> {
  const { database, getNowMs, tokenEncryptionKey } = context;
  const token = createSessionToken(tokenEncryptionKey, userId);
  await database.insert(sessions).values({ tokenHash: hashToken(token), userId, expiresAt: computeExpiry(getNowMs()) });
  return token;
}

/** The returned function resolves to the id of the token's user, or null. It extends the expiry at most once a day. */
export function createTokenAuthenticator({
  database,
  getNowMs,
}: ServerContext): (token: string) => Promise<string | null> {
  const sessionQuery = database
    .select()
    .from(sessions)
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session');

  return async (token) => {
    const [session] = await sessionQuery.execute({ tokenHash: hashToken(token) });
    const remainingMs = session ? Date.parse(session.expiresAt) - getNowMs() : 0;
    if (!session || remainingMs <= 0) return null;
    if (remainingMs < SESSION_LIFETIME_MS - DAY_MS) {
      await database
        .update(sessions)
        .set({ expiresAt: computeExpiry(getNowMs()) })
        .where(eq(sessions.tokenHash, session.tokenHash));
    }
    return session.userId;
  };
}

export async function deleteSession({ database }: ServerContext, token: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, hashToken(token)));
}

export async function deleteExpiredSessions({ database, getNowMs }: ServerContext): Promise<void> {
  await database.delete(sessions).where(lt(sessions.expiresAt, new Date(getNowMs()).toISOString()));
}
