import { expoSqliteDriver } from '../expo-sqlite-driver';
import { createHost, type Host } from './host';
import { HOST_CHANGED, type HostMessage, type HostRequest, type HostResult } from './host-protocol';
import { waitForSqliteFiles } from './wait-for-files';

const channel = new BroadcastChannel('libreta.sqlite');
const pendingRequests = new Map<string, { resolve(result: HostResult): void; reject(error: Error): void }>();
let localHost: Host | undefined;
let hostLockRequest: Promise<unknown> | undefined;

function postMessage(message: HostMessage): void {
  channel.postMessage(message);
}

function rejectPendingRequests(): void {
  for (const pendingRequest of pendingRequests.values()) pendingRequest.reject(new Error(HOST_CHANGED));
}

channel.onmessage = ({ data: message }: MessageEvent<HostMessage>) => {
  if (message.kind === 'ready') return rejectPendingRequests();
  const { requestId } = message;
  if (message.kind === 'result') return pendingRequests.get(requestId)?.resolve(message.result);
  if (message.kind === 'failure') return pendingRequests.get(requestId)?.reject(new Error(message.errorMessage));
  localHost?.(message.request).then(
    (result) => postMessage({ kind: 'result', requestId, result }),
    (error: Error) => postMessage({ kind: 'failure', requestId, errorMessage: error.message }),
  );
};

/** Never resolves: expo-sqlite releases its files only when the page closes, so the lock is held until then. */
async function serveAsHost(): Promise<never> {
  // Where the browser denies file storage, the first open reports it.
  await waitForSqliteFiles().catch(() => undefined);
  localHost = createHost(expoSqliteDriver);
  postMessage({ kind: 'ready' });
  rejectPendingRequests();
  return new Promise(() => undefined);
}

/** Sends `request` to the tab that holds the host lock, and queues this tab to take over from it. */
export function sendToHost(request: HostRequest): Promise<HostResult> {
  hostLockRequest ??= navigator.locks.request('libreta.sqlite.host', serveAsHost);
  if (localHost) return localHost(request);
  const requestId = crypto.randomUUID();
  return new Promise<HostResult>((resolve, reject) => {
    pendingRequests.set(requestId, { resolve, reject });
    postMessage({ kind: 'request', requestId, request });
  }).finally(() => pendingRequests.delete(requestId));
}
