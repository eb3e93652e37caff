import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createApiUser, renderApp } from '../../../../../test/native/render-app';
import { APP_ROUTES, fillRouteParameters } from '../../../../../test/support/app-routes';
import { seedRouteRecords } from '../../../../../test/support/route-records';
import { MoreScreen } from './more-screen';

jest.mock('./more-screen', () => ({ MoreScreen: jest.fn(jest.requireActual('./more-screen').MoreScreen) }));

it('renders every route', async () => {
  const user = await createApiUser();
  const parameters = await seedRouteRecords(user);
  renderApp(user, '/');
  await screen.findAllByTestId('movement-row');

  for (const [route, title, { heading = title } = {}] of APP_ROUTES) {
    await act(async () => router.navigate(fillRouteParameters(route, parameters)));
    await screen.findAllByText(heading);
    await waitFor(() => expect(screen.queryAllByTestId('loading-indicator').length).toBe(0));
    expect([route, screen.queryAllByText('This screen failed').length]).toEqual([route, 0]);
    if (router.canDismiss()) await act(async () => router.dismissAll());
  }
});

it('keeps the tab bar around a screen that throws, and renders the screen again on retry', async () => {
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation();
  const throwError = () => {
    throw new Error('Simulated render failure');
  };
  await MoreScreen.withImplementation(throwError, async () => {
    renderApp(await createApiUser(), '/more');
    await screen.findByText('This screen failed');
  });
  consoleSpy.mockRestore();
  expect(screen.queryByText(/Simulated/)).toBeNull();
  expect(screen.getByLabelText('Tasks')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Try again'));
  await screen.findByText('Settings');
});
