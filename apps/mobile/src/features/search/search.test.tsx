import { fireEvent, screen } from '@testing-library/react-native';
import { createApiUser, renderApp } from '../../../../../test/native/render-app';
import { buildNote, buildTask } from '../../../../../test/support/records';

it('searches tasks from the Tasks header, and then every kind', async () => {
  const user = await createApiUser();
  await user.seedRecords({
    tasks: [buildTask({ title: 'Buy yerba', date: '2099-01-01' })],
    notes: [buildNote({ title: 'Yerba brands' })],
  });
  renderApp(user, '/tasks');
  fireEvent.press(await screen.findByLabelText('Search'));
  fireEvent.changeText(await screen.findByPlaceholderText('Search'), 'yerba');
  await screen.findByText('Buy yerba');
  expect(screen.queryByText('Yerba brands')).toBeNull();
  fireEvent.press(screen.getByText('All'));
  await screen.findByText('Yerba brands');
});
