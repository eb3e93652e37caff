import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { createTestServer } from '../../support/test-server';

/** Builds a test server with every optional route, and lists what it registers, such as `GET /groups/:groupId`. */
export async function createServerWithRouteTable() {
  const routes = [];
  const watchRoutes = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url }) => method !== 'HEAD' && routes.push(`${method} ${url}`));
  subscribe('fastify.initialization', watchRoutes);
  const testServer = await createTestServer({
    googleClient: { clientId: 'client', authorizationEndpoint: 'http://127.0.0.1/authorize' },
    appLinks: { androidPackage: 'ar.libreta', androidFingerprints: ['AB'], iosAppId: 'TEAM.ar.libreta' },
  }).finally(() => unsubscribe('fastify.initialization', watchRoutes));
  return { ...testServer, routes };
}

export function injectRequest(server, route, { parameters = {}, query = {}, headers, body, payload }) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, name) => parameters[name]);
  const queryText = Object.entries(query).map(([name, value]) => `${name}=${value}`);
  const content = payload ?? JSON.stringify(body);
  return server.inject({
    method,
    url: `${path}?${queryText.join('&')}`,
    headers: { ...(content !== undefined && { 'content-type': 'application/json' }), ...headers },
    payload: content,
  });
}
