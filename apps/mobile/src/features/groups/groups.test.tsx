import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { createApiUser, pressAlertButton, renderApp } from '../../../../../test/native/render-app';
import { createApiGroup } from '../../../../../test/support/groups';

const pressText = async (text) => fireEvent.press(await screen.findByText(text));
const pressLabel = async (label) => fireEvent.press(await screen.findByLabelText(label));
const fillField = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

it('creates a group with a guest, splits by percent, shares the settlement and records its payment', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const user = await createApiUser();
  renderApp(user, '/groups/new');
  await fillField('Name', 'Flat');
  await pressText('Create group');
  await pressText('Add a guest');
  await fillField('Name', 'Bruno');
  await pressText('Save');
  await pressText('Add expense');
  await fillField('Amount', '1000');
  await fillField('Description', 'Gas');
  await pressText('Percent');
  await fillField('Percent: You', '60');
  await screen.findByText('40% left');
  await fillField('Percent: Bruno', '40');
  await pressText('Save expense · $ 1.000');
  await screen.findByText('You lent');

  await pressText('Settle up');
  await pressText('Share');
  expect(shareSpy).toHaveBeenCalledWith({ message: `Flat · To settle up\nBruno pays ${user.name} $\u00A0400` });
  await pressText('Record payment');
  await pressText('Record payment · $ 400');
  expect(await screen.findByText('Everyone is settled up')).toBeOnTheScreen();
});

it('joins with a code as a guest, renames the group and lists both in the activity log', async () => {
  const group = await createApiGroup(await createApiUser(), ['Carla']);
  renderApp(await createApiUser(), '/groups');
  await pressText('Join with a code');
  await fillField('Invitation code or link', group.joinCode);
  await pressText('Continue');
  await pressText('Carla');
  fireEvent.press(screen.getByRole('button', { name: 'Join group' }));
  await pressLabel('Group settings');
  await pressText('Rename group');
  await fillField('Name', 'Salta');
  await pressText('Save');
  await pressText('Activity');
  expect(await screen.findByText('Renamed the group to “Salta”')).toBeOnTheScreen();
  expect(screen.getByText('Joined and took over the history of Carla')).toBeOnTheScreen();
});

it('removes a guest and shows the replaced invitation link', async () => {
  const user = await createApiUser();
  const group = await createApiGroup(user, ['Carla']);
  renderApp(user, group.path);
  await pressText('Members');
  await pressText('Carla');
  await pressText('Remove from group');
  await pressAlertButton('Remove from group');
  await pressLabel('Invite people');
  const { joinCode } = await group.readDetail();
  expect(joinCode).not.toBe(group.joinCode);
  await waitFor(() => expect(screen.getByTestId('join-link')).toHaveTextContent(new RegExp(`/join/${joinCode}$`)));
});

it('chooses the group of a new expense', async () => {
  const user = await createApiUser();
  await Promise.all([createApiGroup(user, ['Carla'], 'Flat'), createApiGroup(user)]);
  renderApp(user, '/groups/add-expense');
  await pressText('Flat');
  expect(await screen.findByText('Among 2 people')).toBeOnTheScreen();
});

it('deletes an expense and stores a payment alias', async () => {
  const user = await createApiUser();
  const group = await createApiGroup(user, ['Carla']);
  await group.addExpense(group.memberIds[0], 100);
  renderApp(user, group.path);
  await pressText('Dinner');
  await pressText('Delete');
  await pressAlertButton('Delete');
  await screen.findByText('No expenses yet');
  await pressLabel('Group settings');
  await pressText('Payment alias');
  await fillField('Alias, CBU or CVU', 'ana.mate.mp');
  await pressText('Save');
  expect(await screen.findByText('ana.mate.mp')).toBeOnTheScreen();
});
