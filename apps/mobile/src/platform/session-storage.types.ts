import type { Session } from '@libreta/domain';

export interface SessionStorage {
  readSession(): Promise<Session | null>;
  /** Null removes the stored session. */
  writeSession(session: Session | null): Promise<void>;
  /** Returns an id of this phone that no backup carries to another one. */
  readInstallationId?(): Promise<string>;
  /** Reports a sign-in or sign-out in another tab. Returns the function that unsubscribes. */
  subscribe?(listener: (session: Session | null) => void): () => void;
}

export const SESSION_KEY = 'libreta.session';

export function parseSession(json: string | null): Session | null {
  return json ? (JSON.parse(json) as Session) : null;
}
