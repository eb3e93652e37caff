import { addDaysToDate, DEFAULT_TIME_ZONE, getDateInTimeZone } from '@libreta/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createApiUser, pressAlertButton, renderApp } from '../../../../../test/native/render-app';
import { buildDebt, buildMovement, buildRule } from '../../../../../test/support/records';

const today = getDateInTimeZone(Date.now(), DEFAULT_TIME_ZONE);

it('ends a rule that is coming up and lists it as ended', async () => {
  const user = await createApiUser();
  await user.seedRecords({ recurringRules: [buildRule({ startDate: addDaysToDate(today, 10) })] });
  renderApp(user, '/upcoming');
  fireEvent.press(await screen.findByText('Rent'));
  fireEvent.press(await screen.findByText('End'));
  await pressAlertButton('End');
  await screen.findByText('Nothing is due in the next 30 days');
  fireEvent.press(screen.getByText('Recurring'));
  expect(await screen.findByText('Ended')).toBeOnTheScreen();
});

it('adds a purchase in installments', async () => {
  renderApp(await createApiUser(), '/installments');
  fireEvent.press(await screen.findByText('New purchase in installments'));
  fireEvent.changeText(await screen.findByLabelText('Total amount'), '900');
  fireEvent.press(await screen.findByText('Save expense · $ 900'));
  expect(await screen.findByText('1 of 3 posted · $ 600 left')).toBeOnTheScreen();
});

it('marks a debt paid and deletes it with its movement', async () => {
  const user = await createApiUser();
  await user.seedRecords({ debts: [buildDebt()] });
  renderApp(user, '/debts');
  fireEvent.press(await screen.findByLabelText('Mark paid: Bruno'));
  await waitFor(async () => expect(await user.pullRecords('movements')).toMatchObject([{ deleted: false }]));
  fireEvent.press(screen.getByText('Bruno'));
  fireEvent.press(await screen.findByText('Delete'));
  await pressAlertButton('Delete');
  await screen.findByText('No debts yet');
  await waitFor(async () => expect(await user.pullRecords('movements')).toMatchObject([{ deleted: true }]));
});

it('opens the debt from the address of its movement', async () => {
  const user = await createApiUser();
  await user.seedRecords({ debts: [buildDebt({ status: 'paid' })] });
  renderApp(user, `/movements/${(await user.pullRecords('movements'))[0].id}`);
  expect(await screen.findByText('Undo payment')).toBeOnTheScreen();
});

it('lists both amounts of an exchange and the sign of an adjustment', async () => {
  const user = await createApiUser();
  const exchange = { type: 'usd_purchase', currency: 'USD', amountMinor: 20_000, counterAmountMinor: 29_000_000 };
  await user.seedRecords({
    movements: [buildMovement({ ...exchange, date: '2027-01-02' }), buildMovement({ type: 'savings_decrease' })],
  });
  renderApp(user, '/movements');
  const [exchangeRow, adjustmentRow] = await screen.findAllByTestId('movement-row');
  expect(exchangeRow).toHaveTextContent(/\+US\$\s200−\$\s290\.000$/);
  expect(adjustmentRow).toHaveTextContent(/−\$\s1\.500$/);
});
