import { DEFAULT_TIME_ZONE, getDateInTimeZone } from '@libreta/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createApiUser, pressAlertButton, renderApp } from '../../../../../test/native/render-app';
import { buildMovement } from '../../../../../test/support/records';

async function renderWithMovements(location, movementFields) {
  const user = await createApiUser();
  const date = getDateInTimeZone(Date.now(), DEFAULT_TIME_ZONE);
  await user.seedRecords({ movements: movementFields.map((fields) => buildMovement({ date, ...fields })) });
  renderApp(user, location);
}

function expectText(testId, expectedText) {
  return waitFor(() => expect(screen.getByTestId(testId)).toHaveTextContent(expectedText));
}

it('combines the metrics of both currencies once the user sets a rate', async () => {
  await renderWithMovements('/metrics?currency=total', [
    { amountMinor: 30_000 },
    { amountMinor: 200, currency: 'USD' },
  ]);
  fireEvent.press(await screen.findByText(/totals stay split/));
  fireEvent.changeText(await screen.findByLabelText('Pesos per dollar'), '1450');
  fireEvent.press(screen.getByText('Use this rate'));
  await expectText('metrics-expense', '$ 3.200');

  fireEvent(screen.getByTestId('line-chart'), 'layout', { nativeEvent: { layout: { width: 318 } } });
  expect(screen.getByLabelText(/^Result by month: .*−\u2060\$ 3\.200$/)).toBeOnTheScreen();
});

it('creates and deletes a budget', async () => {
  await renderWithMovements('/budgets', [{ amountMinor: 90_000 }]);
  fireEvent.press(await screen.findByText('Create budget'));
  fireEvent.changeText(await screen.findByLabelText('Monthly limit'), '1000');
  fireEvent.press(screen.getByText(/^Save budget/));
  fireEvent.press(await screen.findByText('$ 100 left of $ 1.000'));
  fireEvent.press(await screen.findByText('Delete'));
  await pressAlertButton('Delete');
  expect(await screen.findByText('No monthly limits yet')).toBeOnTheScreen();
});

it.each([
  ['I have this much now', { Amount: '500' }, '$ 500'],
  ['Withdraw from savings', { Amount: '70' }, '$ 70'],
  ['Buy or sell dollars', { Dollars: '2', Rate: '1450' }, '−$ 2.900'],
])('changes the balance through "%s"', async (title, fieldTexts, expectedBalance) => {
  await renderWithMovements('/', []);
  fireEvent.press(await screen.findByLabelText('Move or adjust money'));
  fireEvent.press(await screen.findByText(title));
  for (const [label, text] of Object.entries(fieldTexts))
    fireEvent.changeText(await screen.findByLabelText(label), text);
  fireEvent.press(screen.getByText(/^Save /));
  await expectText('balance', expectedBalance);
});
