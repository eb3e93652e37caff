import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createApiUser, createServices, pressAlertButton, renderApp } from '../../../../test/native/render-app';
import { buildMovement } from '../../../../test/support/records';
import { App } from './app';

it('shows the retry message when sign-in fails', async () => {
  const services = createServices({
    sessionStorage: { readSession: async () => null },
    identityProvider: { requestCredentials: () => Promise.reject(new Error('Simulated refusal')) },
  });
  render(<App services={services} />);
  fireEvent.press(await screen.findByText('Sign in with Google'));
  expect(await screen.findByText(/We could not sign you in/)).toBeOnTheScreen();
});

it('records an expense from the Dashboard and syncs it', async () => {
  const user = await createApiUser();
  renderApp(user, '/');
  await screen.findByText('No movements yet');
  fireEvent.press(screen.getByLabelText('New movement'));
  fireEvent.changeText(await screen.findByLabelText('Amount'), '1500');
  fireEvent.press(await screen.findByLabelText('Food'));
  fireEvent.press(screen.getByText('Save expense · $ 1.500'));

  await waitFor(() => expect(screen.getByTestId('balance')).toHaveTextContent('−$ 1.500'));
  await waitFor(async () => expect(await user.pullRecords('movements')).toMatchObject([{ amountMinor: 150_000 }]));
});

it('deletes a listed movement after the system confirmation', async () => {
  const user = await createApiUser();
  await user.seedRecords({ movements: [buildMovement({ note: 'Empanadas' })] });
  renderApp(user, '/movements');
  fireEvent.press(await screen.findByText('Empanadas'));
  fireEvent.press(await screen.findByText('Delete'));
  await pressAlertButton('Delete');
  expect(await screen.findByText('No movements yet')).toBeOnTheScreen();
});

it('creates a category through More and Settings', async () => {
  renderApp(await createApiUser(), '/more');
  fireEvent.press(await screen.findByText('Settings'));
  await screen.findByText('Default currency');
  fireEvent.press(screen.getByText('Categories'));
  fireEvent.press(await screen.findByLabelText('New category'));
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Pets');
  fireEvent.press(screen.getByText('Save'));
  expect(await screen.findByText('Pets')).toBeOnTheScreen();
});
