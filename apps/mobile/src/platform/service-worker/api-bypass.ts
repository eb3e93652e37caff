// Chromium activates a new release only once the previous worker is idle. Sync requests that pass through that worker
// can keep it busy for up to five minutes after the user has pressed "Update".
import { workerScope } from './worker-scope';

workerScope.addEventListener('install', (event) => {
  void event.addRoutes?.([
    { condition: { urlPattern: { pathname: '*.*' } }, source: 'fetch-event' },
    { condition: { requestMode: 'cors' }, source: 'network' },
  ]);
});
