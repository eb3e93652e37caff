import { expoSqliteDriver } from '../expo-sqlite-driver';
import { createHost, type Host } from './host';
import { HOST_CHANGED, type HostMessage, type HostRequest, type HostResult } from './host-protocol';
import { waitForSqliteFiles } from './wait-for-files';

const pendingRequests = new Map<string, { resolve(result: HostResult): void; reject(error: Error): void }>();
let localHost: Host | undefined;
let channel: BroadcastChannel | undefined;

function postMessage(message: HostMessage): void {
  channel?.postMessage(message);
}

function rejectPendingRequests(): void {
  for (const pendingRequest of pendingRequests.values()) pendingRequest.reject(new Error(HOST_CHANGED));
}

function handleMessage({ data: message }: MessageEvent<HostMessage>): void {
  if (message.kind === 'ready') return rejectPendingRequests();
  const { requestId } = message;
  if (message.kind === 'result') return pendingRequests.get(requestId)?.resolve(message.result);
  if (message.kind === 'failure') return pendingRequests.get(requestId)?.reject(new Error(message.errorMessage));
  localHost?.(message.request).then(
    (result) => postMessage({ kind: 'result', requestId, result }),
    (error: Error) => postMessage({ kind: 'failure', requestId, errorMessage: error.message }),
  );
}

/** Never resolves: expo-sqlite releases its files only when the page closes, so the lock is held until then. */
async function serveAsHost(): Promise<never> {
  // Where the browser denies file storage, the first open reports it.
  await waitForSqliteFiles().catch(() => undefined);
  localHost = createHost(expoSqliteDriver);
  postMessage({ kind: 'ready' });
  rejectPendingRequests();
  return new Promise(() => undefined);
}

/** Queues this tab for the host lock. Not run on load: with cookies blocked, Firefox's `BroadcastChannel` throws. */
function connectTab(): void {
  channel = new BroadcastChannel('libreta.sqlite');
  channel.onmessage = handleMessage;
  void navigator.locks.request('libreta.sqlite.host', serveAsHost);
  // WebKit restores a page from its back/forward cache without the page's locks, which would allow two hosts.
  window.addEventListener('pageshow', ({ persisted }) => persisted && window.location.reload());
}

/** Sends `request` to the tab that holds the host lock. */
export function sendToHost(request: HostRequest): Promise<HostResult> {
  if (!channel) connectTab();
  if (localHost) return localHost(request);
  const requestId = crypto.randomUUID();
  return new Promise<HostResult>((resolve, reject) => {
    pendingRequests.set(requestId, { resolve, reject });
    postMessage({ kind: 'request', requestId, request });
  }).finally(() => pendingRequests.delete(requestId));
}
