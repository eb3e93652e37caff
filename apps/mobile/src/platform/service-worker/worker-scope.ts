interface ServiceWorkerEvent {
  request: Request;
  waitUntil(promise: Promise<unknown>): void;
  respondWith(response: Promise<Response>): void;
  /** The first rule that matches applies. Not every browser has static routing. */
  addRoutes?(rules: { condition: object; source: 'fetch-event' | 'network' }[]): Promise<void>;
}

/** TypeScript's `WebWorker` library, which declares this scope, conflicts with the app's `DOM` library. */
export const workerScope = self as unknown as {
  registration: ServiceWorkerRegistration;
  clients: { matchAll(options: { includeUncontrolled: boolean }): Promise<{ id: string }[]> };
  addEventListener(type: 'install' | 'activate' | 'fetch', listener: (event: ServiceWorkerEvent) => void): void;
};
