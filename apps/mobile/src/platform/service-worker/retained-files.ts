// When one tab updates, Workbox deletes the previous release's files, and the server no longer has them. The other
// tabs still load some on demand: without SQLite's worker, none of the tabs can save.
import { workerScope } from './worker-scope';

const CACHE_NAME = 'libreta.retained-files';
/** The cache key of the ids of the tabs that were open at the last activation. */
const CLIENT_IDS_KEY = '/retained-client-ids';
const HASHED_PATH_PATTERN = /^\/(?:_expo|assets)\/.*[0-9a-f]{32}/;

function isHashedFile({ url }: Request): boolean {
  return HASHED_PATH_PATTERN.test(new URL(url).pathname);
}

async function listClientIds(): Promise<string[]> {
  return (await workerScope.clients.matchAll({ includeUncontrolled: true })).map(({ id }) => id);
}

async function storeClientIds(): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(CLIENT_IDS_KEY, new Response(JSON.stringify(await listClientIds())));
}

/** Copies the files of the installed release. Those of earlier ones stay while a tab that may run them is open. */
async function retainInstalledFiles(): Promise<void> {
  const storedClientIds = ((await (await caches.match(CLIENT_IDS_KEY))?.json()) ?? []) as string[];
  if (!(await listClientIds()).some((id) => storedClientIds.includes(id))) await caches.delete(CACHE_NAME);

  const retainedCache = await caches.open(CACHE_NAME);
  for (const cacheName of (await caches.keys()).filter((name) => name !== CACHE_NAME)) {
    const cache = await caches.open(cacheName);
    for (const request of (await cache.keys()).filter(isHashedFile)) {
      const response = await cache.match(request);
      if (response) await retainedCache.put(request, response);
    }
  }
}

workerScope.addEventListener('install', (event) => {
  if (workerScope.registration.active) event.waitUntil(retainInstalledFiles());
});
workerScope.addEventListener('activate', (event) => event.waitUntil(storeClientIds()));
workerScope.addEventListener('fetch', (event) => {
  const { request } = event;
  if (isHashedFile(request)) event.respondWith(caches.match(request).then((response) => response ?? fetch(request)));
});
