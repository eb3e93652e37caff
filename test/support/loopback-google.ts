import { generateKeyPairSync, sign } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';

export const GOOGLE_CLIENT_ID = 'libreta-test.apps.googleusercontent.com';

/** Answers on loopback as Google's certificate and authorization endpoints do, approving every request. */
export async function startLoopbackGoogle() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

  function signIdToken(claims, signingKey = privateKey) {
    const nowS = Math.floor(Date.now() / 1000);
    const defaultClaims = { iss: 'https://accounts.google.com', aud: GOOGLE_CLIENT_ID, sub: '1001', name: 'Ana Paz' };
    const content = [
      { alg: 'RS256', kid: 'key-1' },
      { ...defaultClaims, iat: nowS, exp: nowS + 3_600, ...claims },
    ]
      .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
      .join('.');
    return `${content}.${sign('sha256', Buffer.from(content), signingKey).toString('base64url')}`;
  }

  const server = createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url, 'http://127.0.0.1');
    if (pathname === '/authorize') {
      const idToken = signIdToken({ aud: searchParams.get('client_id'), nonce: searchParams.get('nonce') });
      const fragment = new URLSearchParams({ state: searchParams.get('state'), id_token: idToken });
      response.writeHead(302, { location: `${searchParams.get('redirect_uri')}#${fragment}` }).end();
    } else {
      const certificates = { 'key-1': publicKey.export({ type: 'spki', format: 'pem' }) };
      response.writeHead(200, { 'content-type': 'application/json' }).end(JSON.stringify(certificates));
    }
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const url = `http://127.0.0.1:${server.address().port}`;
  return {
    authorizationUrl: `${url}/authorize`,
    certificatesUrl: `${url}/certificates`,
    signIdToken,
    stopServer: () => void server.close(),
  };
}
