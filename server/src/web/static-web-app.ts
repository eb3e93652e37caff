import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';

const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'self'"],
  // SQLite runs as WebAssembly.
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  // react-native-web inserts its style sheet at run time.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'none'"],
  frameAncestors: ["'none'"],
};

const CONTENT_HASH_PATTERN = /[0-9a-f]{32}/;
/** A navigation is rewritten to the first, and the service worker stores the second. */
const PAGE_URLS = ['/', '/index.html'];

/** Serves the exported web app in `outputDirectory`. */
export function createStaticWebApp(outputDirectory: string): FastifyPluginAsync {
  return async (server) => {
    await server.register(helmet, {
      contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY_POLICY },
      crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
    });
    server.addHook('onSend', async (request, reply) => {
      const isImmutable = reply.statusCode < 400 && CONTENT_HASH_PATTERN.test(request.url);
      // `no-store` keeps the page out of WebKit's back/forward cache, where its worker would hold the SQLite files.
      const mutableCacheControl = PAGE_URLS.includes(request.url) ? 'no-store' : 'no-cache';
      reply.header('cache-control', isImmutable ? 'public, max-age=31536000, immutable' : mutableCacheControl);
      reply.header('vary', request.url === '/' ? 'Accept, Accept-Encoding' : 'Accept-Encoding');
    });
    await server.register(fastifyStatic, { root: outputDirectory, preCompressed: true, cacheControl: false });

    // Any opener policy on this page would cut the popup off from the app when it returns from Google.
    server.get('/auth/callback', { helmet: { crossOriginOpenerPolicy: false } }, (_request, reply) =>
      reply.sendFile('auth/callback.html'),
    );
  };
}
