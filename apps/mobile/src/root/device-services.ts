import { getDatabaseName } from '../database/sql-connection';
import { deviceSqliteStorage } from '../database/sqlite-storage';
import { browserPage } from '../platform/browser-page';
import { deviceSessionStorage } from '../platform/session-storage';
import type { AppServices } from '../state/services';

type DeviceServices = Pick<AppServices, 'serverUrl' | 'fetch' | 'sessionStorage' | 'sqliteStorage'>;

/** The services that every entry point shares. The web app talks to its own origin, a phone to `phoneServerUrl`. */
export function createDeviceServices(phoneServerUrl: string | undefined): DeviceServices {
  const serverUrl = browserPage?.getUrl().origin ?? phoneServerUrl;
  if (!serverUrl) throw new Error('EXPO_PUBLIC_SERVER_URL must be set when the phone app is built');
  // SQLite starts during the first render. The signed-in app opens it again and reports any failure.
  deviceSessionStorage
    .readSession()
    .then((session) => session && deviceSqliteStorage.openConnection(getDatabaseName(session.user.id)))
    .catch(() => undefined);
  return {
    serverUrl: new URL(serverUrl).origin,
    fetch: (url, init) => fetch(url, init),
    sessionStorage: deviceSessionStorage,
    sqliteStorage: deviceSqliteStorage,
  };
}
