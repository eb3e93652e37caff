import path from 'node:path';
import { AccountProvider } from '@libreta/mobile/src/root/account-provider';
import { AppearanceProvider } from '@libreta/mobile/src/root/appearance-provider';
import { act, render, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { Alert } from 'react-native';
import { fakeCalendarGrantProvider } from '../../dev/client/fake-calendar-grant-provider';
import { signInApiUser } from '../support/api-user';
import { createNodeSqliteStorage } from '../support/node-sqlite-storage';
import { fetchOverHttp } from './fetch-over-http';

const serverUrl = process.env.TEST_SERVER_URL;
const routeModules = getMockContext(path.join(__dirname, '../../apps/mobile/app'));
const alertSpy = jest.spyOn(Alert, 'alert');

export function createApiUser() {
  return signInApiUser((requestPath, init) => fetchOverHttp(serverUrl + requestPath, init));
}

export function createServices(overrides) {
  return {
    serverUrl,
    fetch: fetchOverHttp,
    sessionStorage: { readInstallationId: async () => 'test-installation' },
    sqliteStorage: createNodeSqliteStorage(),
    calendarGrantProvider: fakeCalendarGrantProvider,
    ...overrides,
  };
}

/** Renders the signed-in app at `location` as `user`, with real routes, real SQLite and the real API. */
export function renderApp(user, location, serviceOverrides) {
  alertSpy.mockClear();
  render(
    <AppearanceProvider>
      <AccountProvider services={createServices(serviceOverrides)} session={user.session} endSession={jest.fn()}>
        <ExpoRoot context={routeModules} location={location} />
      </AccountProvider>
    </AppearanceProvider>,
  );
}

/** Waits for a system alert and presses its button `text`. */
export async function pressAlertButton(text) {
  await waitFor(() => expect(alertSpy).toHaveBeenCalled());
  const button = alertSpy.mock.lastCall[2].find((candidate) => candidate.text === text);
  alertSpy.mockClear();
  await act(async () => button.onPress());
}
