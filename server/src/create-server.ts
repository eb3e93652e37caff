import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import fastify, { type FastifyBaseLogger, type FastifyInstance, type FastifyPluginAsync } from 'fastify';
import { registerDeletedAccountHandler } from './account/deleted-account-handler';
import { registerAccountRoutes } from './account/routes';
import { registerAppLinkRoutes, type AppLinks } from './auth/app-link-routes';
import { requireSession } from './auth/require-session';
import { registerSignInRoutes, registerSignOutRoute, type SignInDependencies } from './auth/routes';
import type { CalendarDependencies } from './calendar/calendar-client';
import { registerCalendarRoutes } from './calendar/routes';
import { registerConnectionDraining } from './http/connection-draining';
import { registerFoodRoutes } from './foods/routes';
import { registerGroupImportRoute } from './group-import/routes';
import { registerGroupRoutes } from './groups/routes';
import { registerErrorHandlers } from './http/error-handlers';
import { registerHealthRoute } from './http/health-route';
import { registerRateLimit } from './http/rate-limit';
import { registerRateRoutes } from './rates/routes';
import { registerSyncRoutes } from './sync/routes';
import { rewriteNavigationUrl } from './web/navigation';

export interface ServerDependencies extends SignInDependencies, CalendarDependencies {
  appLinks?: AppLinks;
  /** Serves the web app; without it the server is the API alone. */
  webApp?: FastifyPluginAsync;
  /** Comma-separated addresses or CIDR ranges whose `X-Forwarded-For` is trusted. */
  trustedProxies?: string;
}

export async function createServer(dependencies: ServerDependencies): Promise<FastifyInstance> {
  const logger: FastifyBaseLogger = dependencies.logger;
  const server = fastify({
    loggerInstance: logger,
    trustProxy: dependencies.trustedProxies ?? false,
    requestTimeout: 120_000,
    ...(dependencies.webApp && { rewriteUrl: rewriteNavigationUrl }),
  });
  registerErrorHandlers(server);
  registerConnectionDraining(server);
  if (dependencies.webApp) await server.register(dependencies.webApp);

  await server.register(async (api) => {
    api.addHook('onRequest', async (_request, reply) => {
      reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff', vary: 'Accept' });
    });
    await api.register(compress, {
      globalDecompression: false,
      brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
      zlibOptions: { level: 1 },
    });
    await registerRateLimit(api, dependencies);
    registerHealthRoute(api, dependencies);
    registerAppLinkRoutes(api, dependencies.appLinks ?? {});
    registerSignInRoutes(api, dependencies);

    await api.register(async (userApi) => {
      requireSession(userApi, dependencies);
      registerDeletedAccountHandler(userApi, dependencies);
      registerSignOutRoute(userApi, dependencies);
      registerRateRoutes(userApi, dependencies);
      registerCalendarRoutes(userApi, dependencies);
      registerFoodRoutes(userApi);
      registerGroupRoutes(userApi, dependencies);
      registerGroupImportRoute(userApi, dependencies);
      registerAccountRoutes(userApi, dependencies);
      await registerSyncRoutes(userApi, dependencies);
    });
  });
  return server;
}
