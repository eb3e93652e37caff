import { generateKeyPairSync, hash, randomBytes, randomUUID, sign } from 'node:crypto';
import fastify from 'fastify';
import { registerCalendarApi } from './loopback-calendar-api';

export const GOOGLE_CLIENT_ID = 'libreta-test.apps.googleusercontent.com';
const GOOGLE_CLIENT_SECRET = 'loopback-secret';

function registerOAuthRoutes(server, { signIdToken, issueCode, authorizations, refreshTokens, accessTokens }) {
  function issueAccessToken() {
    const accessToken = randomUUID();
    accessTokens.add(accessToken);
    return { access_token: accessToken, expires_in: 3_599, token_type: 'Bearer' };
  }

  server.get('/authorize', ({ query }, reply) => {
    const { state, nonce, client_id: aud, redirect_uri: redirectUri } = query;
    return query.response_type === 'code'
      ? reply.redirect(`${redirectUri}?${new URLSearchParams({ state, code: issueCode(query) })}`)
      : reply.redirect(`${redirectUri}#${new URLSearchParams({ state, id_token: signIdToken({ aud, nonce }) })}`);
  });

  server.post('/token', ({ body }, reply) => {
    if (body.client_secret !== GOOGLE_CLIENT_SECRET) return reply.code(401).send({ error: 'invalid_client' });
    if (refreshTokens.has(body.refresh_token)) return issueAccessToken();
    const authorization = authorizations.get(body.code);
    const isValidCode =
      authorizations.delete(body.code) &&
      authorization.redirect_uri === body.redirect_uri &&
      authorization.code_challenge === hash('sha256', body.code_verifier, 'base64url');
    if (!isValidCode) return reply.code(400).send({ error: 'invalid_grant', error_description: 'Bad Request' });

    const { scope, sub = '1001' } = authorization;
    const refreshToken = `refresh-${randomUUID()}`;
    const isOffline = authorization.access_type === 'offline' && authorization.prompt.includes('consent');
    if (isOffline) refreshTokens.add(refreshToken);
    return {
      ...issueAccessToken(),
      scope,
      ...(isOffline && { refresh_token: refreshToken }),
      ...(scope.includes('openid') && { id_token: signIdToken({ sub }) }),
    };
  });

  server.post('/revoke', ({ query }, reply) => {
    if (!refreshTokens.has(query.token)) return reply.code(400).send({ error: 'invalid_token' });
    refreshTokens.clear();
    accessTokens.clear();
    return {};
  });
}

/** Answers on loopback as Google's OAuth endpoints and Calendar API do, for one account that approves every request. */
export async function startLoopbackGoogle() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const google = {
    authorizations: new Map(),
    refreshTokens: new Set(),
    accessTokens: new Set(),
    calendars: new Map(),
    /** Runs before each route as `(requestLine, reply)`, and may answer in its place. */
    interceptRequest: undefined,

    signIdToken(claims, signingKey = privateKey) {
      const nowS = Math.floor(Date.now() / 1000);
      const defaultClaims = { iss: 'https://accounts.google.com', aud: GOOGLE_CLIENT_ID, sub: '1001', name: 'Ana Paz' };
      const content = [
        { alg: 'RS256', kid: 'key-1' },
        { ...defaultClaims, iat: nowS, exp: nowS + 3_600, ...claims },
      ]
        .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
        .join('.');
      return `${content}.${sign('sha256', Buffer.from(content), signingKey).toString('base64url')}`;
    },
    /** Returns the authorization code for the parameters of a consent page. */
    issueCode(parameters) {
      const code = `4/${randomUUID()}`;
      google.authorizations.set(code, parameters);
      return code;
    },
    listEvents: () =>
      [...google.calendars.values()]
        .flatMap((events) => [...events.values()])
        .filter(({ status }) => status === 'confirmed'),
  };

  const server = fastify({ forceCloseConnections: true });
  server.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, async (_request, body) =>
    Object.fromEntries(new URLSearchParams(body)),
  );
  server.addHook('preHandler', async ({ method, url }, reply) => {
    await google.interceptRequest?.(`${method} ${url}`, reply);
  });
  server.get('/certificates', () => ({ 'key-1': publicKey.export({ type: 'spki', format: 'pem' }) }));
  registerOAuthRoutes(server, google);
  await server.register(registerCalendarApi, { ...google, prefix: '/calendar/v3' });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  return Object.assign(google, {
    certificatesUrl: `${url}/certificates`,
    /** The configuration of a production server that talks to this one. */
    environment: {
      GOOGLE_CLIENT_ID,
      GOOGLE_CLIENT_SECRET,
      GOOGLE_AUTHORIZATION_URL: `${url}/authorize`,
      GOOGLE_CERTIFICATES_URL: `${url}/certificates`,
      GOOGLE_TOKEN_URL: `${url}/token`,
      GOOGLE_REVOCATION_URL: `${url}/revoke`,
      GOOGLE_CALENDAR_URL: url,
      TOKEN_ENCRYPTION_KEY: randomBytes(32).toString('base64'),
    },
    stopServer: () => server.close(),
  });
}
