import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Linking, Platform } from 'react-native';
import { deliverFixes, fakeLocationState, resetFakeLocation } from '../../../../../test/native/fake-location';
import { createApiUser, pressAlertButton, renderApp } from '../../../../../test/native/render-app';
import { createNodeSqliteStorage } from '../../../../../test/support/node-sqlite-storage';
import { buildFixes } from '../../../../../test/support/tracks';
import { getDatabaseName } from '../../database/sql-connection';
import { defineLocationTask } from '../../platform/location';

// The real `expoConfig` is a read-only property.
jest.mock('expo-constants', () => {
  const constantsModule = jest.requireActual('expo-constants');
  return { ...constantsModule, __esModule: true, default: { ...constantsModule.default } };
});

const IS_IOS = Platform.OS === 'ios';
const APPROXIMATE_DETAILS = IS_IOS ? { ios: { accuracy: 'reduced' } } : { android: { accuracy: 'coarse' } };

function layOutMap() {
  fireEvent(screen.getByTestId('route-map'), 'layout', { nativeEvent: { layout: { width: 350 } } });
}

beforeEach(resetFakeLocation);

it.each([
  ['Location is not allowed', { permission: { granted: false, status: 'denied' } }, 'openSettings'],
  ['Location is turned off', { isEnabled: false }, IS_IOS ? 'openSettings' : 'sendIntent'],
  [
    'Your location is approximate',
    { permission: { granted: true, status: 'granted', ...APPROXIMATE_DETAILS } },
    'openSettings',
  ],
])('explains "%s" and opens the settings', async (title, locationState, linkingMethod) => {
  Object.assign(fakeLocationState, locationState);
  const linkingSpy = jest.spyOn(Linking, linkingMethod).mockClear().mockResolvedValue();
  renderApp(await createApiUser(), '/walks');
  await screen.findByText(title);
  fireEvent.press(screen.getByText('Open settings'));
  expect(linkingSpy).toHaveBeenCalledTimes(1);
});

it('records a walk through the location task, draws it and deletes it', async () => {
  defineLocationTask(jest.fn());
  renderApp(await createApiUser(), '/walks');
  fireEvent.press(await screen.findByText('Start walk'));
  await screen.findByText('Waiting for GPS…');
  await waitFor(() =>
    expect(fakeLocationState.taskOptions).toMatchObject({
      pausesUpdatesAutomatically: false,
      foregroundService: { notificationTitle: 'Walk in progress' },
    }),
  );
  await act(() => deliverFixes(buildFixes(25, { startMs: Date.now() })));
  await waitFor(() => expect(screen.getByTestId('live-distance')).toHaveTextContent('0,25 km'));
  layOutMap();
  // An Android build without an API key draws the route itself.
  await waitFor(() => (IS_IOS ? screen.UNSAFE_getByType('AppleMapsView') : screen.getByTestId('scale-bar')));

  Constants.expoConfig = { ...Constants.expoConfig, extra: { hasGoogleMapsKey: true } };
  fireEvent.press(screen.getByText('Stop'));
  await screen.findByText('Export as GPX');
  await waitFor(() => expect(fakeLocationState.taskOptions).toBeNull());
  layOutMap();
  const { polylines, markers } = screen.UNSAFE_getByType(IS_IOS ? 'AppleMapsView' : 'GoogleMapsView').props;
  expect(polylines[0].coordinates).toHaveLength(26);
  expect(markers).toMatchObject([{ title: 'Start' }, { title: 'End' }]);

  fireEvent.press(screen.getByText('Delete'));
  await pressAlertButton('Delete');
  await screen.findByText('No walks yet');
});

it('saves the fixes of a failed write when the walk stops', async () => {
  const user = await createApiUser();
  const sqliteStorage = createNodeSqliteStorage();
  defineLocationTask(jest.fn());
  renderApp(user, '/walks', { sqliteStorage });
  fireEvent.press(await screen.findByText('Start walk'));
  await waitFor(() => expect(fakeLocationState.taskOptions).not.toBeNull());
  const connection = await sqliteStorage.openConnection(getDatabaseName(user.id));
  await connection((execute) =>
    execute("create trigger disk_full before insert on active_walk_points begin select raise(abort, 'full'); end"),
  );
  await act(() => deliverFixes(buildFixes(25, { startMs: Date.now() })));
  await screen.findByText(/not saved/);
  await connection((execute) => execute('drop trigger disk_full'));
  fireEvent.press(screen.getByText('Stop'));
  expect(await screen.findByTestId('walk-distance')).toHaveTextContent('0,25 km');
});

it('hands the fixes to the headless handler once the app has unmounted', async () => {
  const onHeadlessFixes = jest.fn();
  defineLocationTask(onHeadlessFixes);
  renderApp(await createApiUser(), '/walks');
  fireEvent.press(await screen.findByText('Start walk'));
  await waitFor(() => expect(fakeLocationState.taskOptions).not.toBeNull());
  screen.unmount();
  await deliverFixes(buildFixes(1));
  expect(onHeadlessFixes).toHaveBeenCalledWith(buildFixes(1));
});
