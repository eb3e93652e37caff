import { fireEvent, screen } from '@testing-library/react-native';
import { fetchOverHttp } from '../../../../../test/native/fetch-over-http';
import { createApiUser, pressAlertButton, renderApp } from '../../../../../test/native/render-app';
import { buildTask } from '../../../../../test/support/records';

it('leads from the tab bar to a rejected change, and discards it', async () => {
  const user = await createApiUser();
  await user.seedRecords({ tasks: [buildTask({ title: 'Pay rent', date: '2020-01-01' })] });
  // The server rejects a task without a title.
  const fetch = (url, init) => fetchOverHttp(url, { ...init, body: init.body?.replace('Pay rent', '') });
  renderApp(user, '/tasks', { fetch });
  fireEvent.press(await screen.findByRole('checkbox'));

  fireEvent.press(await screen.findByLabelText('More. Sync needs attention'));
  fireEvent.press(await screen.findByText('Review'));
  fireEvent.press(await screen.findByLabelText('Discard: Pay rent'));
  await pressAlertButton('Discard');
  await screen.findByText('Everything on this device is also in your account.');
  expect(await user.pullRecords('tasks')).toMatchObject([{ title: 'Pay rent', status: 'open' }]);
});
