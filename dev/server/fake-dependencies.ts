import type { IdentityVerifier } from '@libreta/server/auth/google-verifier';
import type { ServerDependencies } from '@libreta/server/create-server';
import { FakeCalendarClient } from '../../test/support/fake-calendar-client';

interface FakeDependencies extends Pick<ServerDependencies, 'verifyIdentity' | 'tokenEncryptionKey'> {
  calendarClient: FakeCalendarClient;
}

/** Maps `dev:<name>` to a user of that name, and any other token to one fixed user. */
const verifyFakeIdentity: IdentityVerifier = ({ idToken }) => {
  const name = /^dev:(.{1,60})/u.exec(idToken)?.[1];
  return Promise.resolve({ subject: `dev:${name ?? ''}`, displayName: name ?? 'Test user' });
};

/** The stand-ins for Google that the dev servers and the tests hand to `createServer`. */
export function createFakeDependencies(): FakeDependencies {
  return {
    verifyIdentity: verifyFakeIdentity,
    calendarClient: new FakeCalendarClient(),
    tokenEncryptionKey: Buffer.alloc(32, 'development'),
  };
}
