import { generateKeyPairSync, hash } from 'node:crypto';
import { afterAll, describe, expect, it } from 'vitest';
import { GOOGLE_CLIENT_ID, startLoopbackGoogle } from '../../../test/support/loopback-google';
import { createTestServer } from '../../../test/support/test-server';
import { createGoogleVerifier } from './google-verifier';
import { sessions } from './tables';

const DAY_MS = 86_400_000;
const { server, database, clock, signIn } = await createTestServer();
const google = await startLoopbackGoogle();
afterAll(google.stopServer);

describe('the Google verifier', () => {
  const verifyIdentity = createGoogleVerifier(GOOGLE_CLIENT_ID, google.certificatesUrl);
  const nonceVerifier = 'held only by the app';
  const nonce = hash('sha256', nonceVerifier);
  const hourAgoS = Math.floor(Date.now() / 1000) - 3_600;

  it('accepts a token whose nonce is the hash of nonceVerifier', async () => {
    const identity = await verifyIdentity({ idToken: google.signIdToken({ nonce }), nonceVerifier });
    expect(identity).toEqual({ subject: '1001', displayName: 'Ana Paz' });
  });

  it.each(
    [
      ['audience', { aud: 'another-client' }],
      ['issuer', { iss: 'https://issuer.example' }],
      ['nonce', { nonce: nonceVerifier }],
      ['expiry', { iat: hourAgoS - 3_600, exp: hourAgoS }],
      ['signature', {}, generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey],
    ].map(([name, claims, signingKey]) => ({ name, claims, signingKey })),
  )('refuses a wrong $name', async ({ claims, signingKey }) => {
    expect(
      await verifyIdentity({ idToken: google.signIdToken({ nonce, ...claims }, signingKey), nonceVerifier }),
    ).toBeNull();
  });

  it('refuses a valid token without nonceVerifier', async () => {
    expect(await verifyIdentity({ idToken: google.signIdToken({}) })).toBeNull();
  });
});

describe('sessions', () => {
  it('creates one user with one set of defaults when two devices sign in at once', async () => {
    const deviceSettings = { language: 'es', timeZone: 'Europe/Madrid' };
    const [first, second] = await Promise.all([signIn('Ana', deviceSettings), signIn('Ana', deviceSettings)]);
    expect(second.id).toBe(first.id);
    expect((await first.pullRecords('categories')).filter(({ name }) => name === 'Alquiler')).toHaveLength(1);
    expect(await first.pullRecords('preferences')).toMatchObject([{ id: first.id, timeZone: 'Europe/Madrid' }]);
  });

  it('stores no bearer token', async () => {
    const { session } = await signIn();
    expect(JSON.stringify(await database.select().from(sessions))).not.toContain(session.token);
  });

  it('slides the expiry with use and expires after 90 idle days', async () => {
    const user = await signIn();
    for (const [idleDayCount, expectedStatus] of [
      [80, 200],
      [80, 200],
      [91, 401],
    ]) {
      clock.nowMs += idleDayCount * DAY_MS;
      expect((await user.sendRequest('GET', '/sync/pull')).status).toBe(expectedStatus);
    }
  });

  it('revokes only the token that signs out', async () => {
    const phone = await signIn();
    const laptop = await signIn(phone.name);
    await phone.requestBody('POST', '/auth/sign-out');
    expect(await phone.sendRequest('GET', '/sync/pull')).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
    expect((await laptop.sendRequest('GET', '/sync/pull')).status).toBe(200);
    expect((await server.inject('/sync/pull')).statusCode).toBe(401);
  });
});
