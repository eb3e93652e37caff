import { FAKE_CALENDAR_PATH } from '../../dev/server/fake-calendar-page';
import { buildTask } from '../support/records';
import { pressDialogButton } from './support/actions';
import { expect, getToday, signIn, test } from './support/fixtures';

async function openFakeCalendar(calendarPage, user) {
  await calendarPage.goto(FAKE_CALENDAR_PATH);
  return calendarPage.getByRole('region', { name: user.name });
}

function expectEventTitles(calendarPage, user, expectedTitles) {
  const readTitles = async () => (await openFakeCalendar(calendarPage, user)).locator('li b').allTextContents();
  return expect.poll(readTitles).toEqual(expectedTitles);
}

test('a synced task appears in the linked calendar, and deleting it removes the event', async ({
  page,
  user,
  openDevice,
}) => {
  const title = 'Dentist <i>& co</i>';
  const calendarPage = await openDevice();
  await signIn(page, user, '/tasks');
  await page.getByTestId('add-button').click();
  await page.getByLabel('Title').fill(title);
  await page.getByRole('switch', { name: 'Sync to Google Calendar' }).click();
  await pressDialogButton(page, 'Connect Google Calendar?', 'Connect');
  await page.getByRole('button', { name: 'Save' }).click();
  await expectEventTitles(calendarPage, user, [title]);

  await page.getByText(title).filter({ visible: true }).click();
  await pressDialogButton(page, 'Edit task', 'Delete');
  await expectEventTitles(calendarPage, user, []);
});

test('revoked access shows the banner, keeps the tasks, and catches up on reconnecting', async ({
  page,
  user,
  openDevice,
}) => {
  const calendarPage = await openDevice();
  const settingsRow = page.getByRole('button', { name: /^Google Calendar/ });
  await signIn(page, user, '/settings');
  await page.context().setOffline(true);
  await settingsRow.click();
  await expect(page.getByRole('alert')).toContainText('There is no connection');
  await page.context().setOffline(false);
  await settingsRow.click();
  await expect(settingsRow).toContainText('Connected');

  await (await openFakeCalendar(calendarPage, user)).getByRole('button', { name: 'Revoke access' }).click();
  await expect(calendarPage.getByRole('region', { name: user.name })).toContainText('Access is revoked');
  await user.seedRecords({ tasks: [buildTask({ title: 'Bank', date: getToday(), syncCalendar: true })] });
  await expect(settingsRow).toContainText('Access was removed');
  await page.goto('/tasks');
  await expect(page.getByText('Bank')).toBeVisible();
  await page.getByRole('button', { name: 'Reconnect' }).click();
  await expect(page.getByText('Libreta lost access')).toBeHidden();
  await expectEventTitles(calendarPage, user, ['Bank']);

  await page.goto('/settings');
  await settingsRow.click();
  await pressDialogButton(page, 'Disconnect Google Calendar?', 'Disconnect');
  await expect(settingsRow).toContainText('Not connected');
  await expect
    .poll(async () => (await openFakeCalendar(calendarPage, user)).innerText())
    .toContain('Access is revoked');
});
