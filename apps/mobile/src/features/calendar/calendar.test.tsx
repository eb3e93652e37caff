import { CodedError } from '@libreta/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fetchOverHttp } from '../../../../../test/native/fetch-over-http';
import { createApiUser, pressAlertButton, renderApp } from '../../../../../test/native/render-app';

const GRANT = { code: 'c', codeVerifier: 'v', redirectUri: 'r' };

it('connects in Settings after a declined and a failed consent, and disconnects', async () => {
  const requestGrant = jest
    .fn()
    .mockResolvedValueOnce(null)
    .mockRejectedValueOnce(new CodedError('google_unavailable', 'Simulated outage'))
    .mockResolvedValue(GRANT);
  renderApp(await createApiUser(), '/settings', { calendarGrantProvider: { requestGrant } });
  fireEvent.press(await screen.findByText('Not connected'));
  fireEvent.press(await screen.findByText('Not connected'));
  await screen.findByText(/Google is not answering/);
  fireEvent.press(screen.getByText('Connect'));
  fireEvent.press(await screen.findByText('Connected'));
  await pressAlertButton('Disconnect');
  expect(await screen.findByText('Not connected')).toBeOnTheScreen();
});

it('offers to connect from the task form', async () => {
  const user = await createApiUser();
  renderApp(user, '/tasks/new');
  fireEvent.press(await screen.findByText('Sync to Google Calendar'));
  await screen.findByText('It will appear there once you connect in Settings');
  await pressAlertButton('Connect');
  await waitFor(() => expect(screen.queryByText(/Connecting|once you connect/)).not.toBeOnTheScreen());
  expect(await user.pullRecords('preferences')).toMatchObject([{ calendarLinked: true }]);
});

it('shows the banner while the server reports calendar_revoked', async () => {
  let calendarError = 'calendar_revoked';
  async function fetchWithCalendarError(url, init) {
    const response = await fetchOverHttp(url, init);
    if (url.endsWith('/calendar/link')) calendarError = undefined;
    if (!url.includes('/sync/pull')) return response;
    return { ...response, text: async () => JSON.stringify({ ...JSON.parse(await response.text()), calendarError }) };
  }
  renderApp(await createApiUser(), '/tasks', { fetch: fetchWithCalendarError });
  fireEvent.press(await screen.findByText('Reconnect'));
  await waitFor(() => expect(screen.queryByText(/lost access/)).not.toBeOnTheScreen());
});
