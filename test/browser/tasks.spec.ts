import { addDaysToDate, createTaskSeries, getMonthKey } from '@libreta/domain';
import { buildTask } from '../support/records';
import { chooseOption, pressDialogButton, repeatClick } from './support/actions';
import { DESKTOP_VIEWPORT, expect, getToday, signIn, test } from './support/fixtures';
import { activateWithKeyboard, fillWithKeyboard, focusWithKeyboard } from './support/keyboard';

function getTaskRows(page) {
  return page.getByTestId('task-row').filter({ visible: true });
}

async function swipeLeft(page, title, distance) {
  const { x, y, width, height } = await getTaskRows(page).filter({ hasText: title }).boundingBox();
  await page.mouse.move(x + width - 4, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 4 - distance, y + height / 2, { steps: 6 });
  await page.mouse.up();
}

test('a completed weekly task appears in History and its next occurrence in Calendar', async ({ page, user }) => {
  const nextDate = addDaysToDate(getToday(), 7);
  await signIn(page, user, '/tasks');
  await expect(page.getByText('No tasks for this day')).toBeVisible();
  await page.getByTestId('add-button').click();
  await page.getByLabel('Title').fill('Water the plants');
  await chooseOption(page, 'Repeat', 'Weekly');
  await page.getByRole('radio', { name: 'High' }).click();
  await page.getByRole('radio', { name: 'Red' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('checkbox', { name: 'Water the plants' }).click();

  await page.getByRole('radio', { name: 'History' }).click();
  await expect(page.getByRole('checkbox', { name: 'Water the plants' })).toBeChecked();
  await page.getByRole('radio', { name: 'Calendar' }).click();
  if (getMonthKey(nextDate) !== getMonthKey(getToday())) await page.getByLabel('Next month').click();
  const nextDay = page.getByTestId(`calendar-day-${nextDate}`);
  await expect(nextDay).toHaveAccessibleName(/, 1 open task$/);
  await expect(nextDay.getByTestId('task-dot')).toHaveCSS('background-color', 'rgb(179, 67, 46)');
  await page.setViewportSize({ width: 320, height: 700 });
  expect((await nextDay.boundingBox()).width).toBeGreaterThanOrEqual(44);
  await nextDay.click();
  await expect(getTaskRows(page)).toHaveText(['Water the plantsHigh priority · Weekly']);

  await page.getByTestId('add-button').click();
  await page.getByLabel('Title').fill('Buy soil');
  await page.keyboard.press('Enter');
  await expect(getTaskRows(page)).toHaveText([/Water the plants/, /Buy soil/]);

  await page.getByRole('radio', { name: 'History' }).click();
  await page.getByRole('checkbox', { name: 'Water the plants' }).press('Space');
  await expect(page.getByText('No completed tasks yet')).toBeVisible();
  await page.getByRole('radio', { name: 'Day' }).click();
  await expect(getTaskRows(page)).toHaveText([/Buy soil/, /Water the plants/]);
  await expect(page.getByRole('checkbox')).toHaveAccessibleName('Buy soil');

  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(getTaskRows(page)).toHaveText([/Water the plants/]);
  await page.getByRole('link', { name: 'See all: For today' }).click();
  await expect(page.getByRole('heading', { name: /^Today · / })).toBeVisible();
});

test('adding, swiping, undoing and postponing work offline and sync later', async ({ page, context, user }) => {
  const today = getToday();
  await user.seedRecords({
    tasks: [
      buildTask({ title: 'Pay rent', date: today, priority: 3 }),
      buildTask({ title: 'Call Ana', date: addDaysToDate(today, -1), priority: 1 }),
    ],
  });
  await signIn(page, user, '/tasks?view=unknown&date=2027-02-30');
  await context.setOffline(true);
  const quickAddInput = page.getByLabel('Add a task');
  await quickAddInput.fill('x'.repeat(121));
  await quickAddInput.press('Enter');
  await expect(page.getByText('Use at most 120 characters.')).toBeVisible();
  for (const name of ['Calendar', 'Day']) await page.getByRole('radio', { name }).click();
  await expect(quickAddInput).toHaveValue('x'.repeat(121));
  await quickAddInput.clear();
  await page.keyboard.type('Buy yerba\nBuy bread\n');
  await expect(getTaskRows(page)).toHaveText([
    /Call AnaOverdue since yesterday/,
    /Pay rent/,
    /^Buy yerba/,
    /^Buy bread/,
  ]);

  await swipeLeft(page, 'Pay rent', 230);
  await expect(getTaskRows(page)).toHaveText([/Call Ana/, /Buy yerba/, /Buy bread/]);
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(getTaskRows(page)).toHaveCount(4);
  await swipeLeft(page, 'Call Ana', 120);
  await page.getByText('Tomorrow', { exact: true }).click();
  await expect(getTaskRows(page)).toHaveCount(3);
  await page.getByRole('button', { name: 'Delete: Buy bread' }).press('Enter');
  await expect(getTaskRows(page)).toHaveText([/Pay rent/, /Buy yerba/]);
  await page.getByLabel('Next day').click();
  await expect(getTaskRows(page)).toHaveText(['Call AnaLow priority']);

  await context.setOffline(false);
  const listSyncedTitles = async () =>
    (await user.pullRecords('tasks')).flatMap(({ title, deleted }) => (deleted ? [] : title)).sort();
  await expect.poll(listSyncedTitles).toEqual(['Buy yerba', 'Call Ana', 'Pay rent']);
});

test('deleting a repeating task skips one occurrence or stops the series', async ({ page, user }) => {
  await user.seedRecords({ tasks: [buildTask({ title: 'Stretch', date: getToday(), repeat: 'daily' })] });
  await signIn(page, user, '/tasks');
  await getTaskRows(page).click();
  await page.getByLabel('Title').fill('Stretch twice');
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: 'Delete: Stretch twice' }).click();
  await pressDialogButton(page, /^Delete/, 'Only this one');
  await expect(page.getByText('No tasks for this day')).toBeVisible();

  await page.getByLabel('Next day').click();
  await expect(getTaskRows(page)).toHaveText(['StretchMedium priority · Daily']);
  await getTaskRows(page).click();
  await pressDialogButton(page, 'Edit task', 'Delete');
  await pressDialogButton(page, /^Delete/, 'Stop repeating');
  await expect(page.getByText('No tasks for this day')).toBeVisible();
  await expect.poll(() => user.pullRecords('tasks')).toMatchObject([{ deleted: true }, { deleted: true }]);
});

test('a later date of a series edits its template, apart from the edits of the open task', async ({ page, user }) => {
  const task = buildTask({ title: 'Stretch', date: getToday(), repeat: 'daily', time: null, notes: '' });
  const editedFields = { title: 'Stretch twice', notes: 'Only today' };
  await user.seedRecords({
    tasks: [{ ...task, ...editedFields, series: createTaskSeries({ ...task, syncCalendar: false }) }],
  });
  await signIn(page, user, `/tasks?date=${addDaysToDate(getToday(), 3)}`);
  await getTaskRows(page).click();
  await expect(page.getByLabel('Title')).toHaveValue('Stretch');
  await page.getByRole('radio', { name: 'High' }).click();
  await pressDialogButton(page, 'Repeating task', 'Save');
  await expect
    .poll(() => user.pullRecords('tasks'))
    .toMatchObject([{ ...editedFields, priority: 3, series: { title: 'Stretch', notes: '', priority: 3 } }]);

  await getTaskRows(page).click();
  await pressDialogButton(page, 'Repeating task', 'Delete');
  await expect(page.getByRole('dialog', { name: 'Delete “Stretch”?' })).not.toContainText('Only this one');
  await pressDialogButton(page, /^Delete/, 'Stop repeating');
  await expect(page.getByText('No tasks for this day')).toBeVisible();
});

test('long lists load in pages and in reading order, and overdue tasks can be hidden', async ({ page, user }) => {
  const indexes = [...Array(70).keys()];
  const getPastDate = (dayCount) => addDaysToDate(getToday(), -dayCount);
  await user.seedRecords({
    tasks: [
      buildTask({ title: 'Pay rent', date: getToday() }),
      ...indexes.map((index) => buildTask({ title: `Task ${index}.`, date: getPastDate(100 - index) })),
      ...indexes.map((index) => {
        const date = getPastDate(index + 1);
        return buildTask({ title: `Task ${index}.`, date, status: 'done', completedAt: `${date}T15:00:00.000Z` });
      }),
    ],
  });
  async function expectLastPageInOrder() {
    await getTaskRows(page).filter({ hasText: 'Task 0.' }).hover();
    await expect(async () => {
      await page.mouse.wheel(0, 1_500);
      const rowIndexes = (await getTaskRows(page).allTextContents())
        .join()
        .match(/(?<=Task )\d+/g)
        .map(Number);
      expect(rowIndexes.slice(-5)).toEqual(indexes.slice(-5));
      expect(rowIndexes).toEqual(indexes.filter((index) => rowIndexes.includes(index)));
    }).toPass({ intervals: [100], timeout: 20_000 });
  }

  await signIn(page, user, '/tasks');
  await page.getByRole('button', { name: 'Hide overdue' }).click();
  await expect(getTaskRows(page)).toHaveText([/Pay rent/]);
  await page.getByRole('button', { name: 'Show overdue' }).click();
  await expectLastPageInOrder();
  await page.getByRole('radio', { name: 'History' }).click();
  await expectLastPageInOrder();
});

test('a double click deletes one task, and History and a missing task open from their links', async ({
  page,
  user,
}) => {
  const tasks = ['First', 'Second'].map((title) => buildTask({ title, date: getToday() }));
  await user.seedRecords({ tasks });
  await signIn(page, user, '/tasks');
  await page.getByLabel('Delete: First').click();
  await expect(getTaskRows(page)).toHaveText([/Second/]);
  await repeatClick(page);
  await page.getByRole('checkbox', { name: 'Second' }).click();
  await expect(page.getByRole('checkbox', { name: 'Second' })).toBeChecked();

  await page.goto('/tasks?view=history');
  await expect(getTaskRows(page)).toHaveText([/Second/]);
  await page.goto(`/tasks/${tasks[0].id}`);
  await expect(page.getByText('Nothing here')).toBeVisible();
});

test('a double click on Home completes one task', async ({ page, user }) => {
  const tasks = [3, 1].map((priority) => buildTask({ title: `Priority ${priority}`, priority, date: getToday() }));
  await user.seedRecords({ tasks });
  await signIn(page, user);
  await page.getByRole('checkbox', { name: 'Priority 3' }).click();
  await expect(getTaskRows(page)).toHaveText([/Priority 1/]);
  await repeatClick(page);
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(getTaskRows(page)).toHaveCount(2);
});

test('tasks are added, rescheduled, completed and found in Calendar by keyboard', async ({ page, user }) => {
  await user.seedRecords({
    tasks: [
      buildTask({ title: 'Call Ana', date: addDaysToDate(getToday(), -2) }),
      buildTask({ title: 'Water', date: '2090-03-02', repeat: 'weekly' }),
    ],
  });
  const activateControl = (role, name) => activateWithKeyboard(page.getByRole(role, { name }));
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await signIn(page, user, '/tasks?view=calendar&date=2090-03-01');
  await focusWithKeyboard(page.getByTestId('calendar-day-2090-03-01'));
  for (const key of ['ArrowRight', 'ArrowDown', 'ArrowDown', 'Enter']) await page.keyboard.press(key);
  await expect(page.getByRole('heading', { name: 'Thursday, March 16, 2090' })).toBeVisible();
  await activateControl('link', 'Water');
  await fillWithKeyboard(page.getByLabel('Title'), 'Prune\n');
  await expect(getTaskRows(page)).toHaveText([/^Prune/]);

  await activateControl('button', 'Today');
  await activateControl('button', 'Move overdue to today');
  await activateControl('button', 'New task');
  await fillWithKeyboard(page.getByLabel('Title'), 'Pay rent');
  await activateControl('radio', 'High');
  await activateControl('button', 'Save');
  await expect(getTaskRows(page)).toHaveText(['Pay rentHigh priority', 'Call AnaMedium priority']);
  await activateControl('checkbox', 'Pay rent');
  await expect(getTaskRows(page)).toHaveText([/Call Ana/, /Pay rent/]);
  await activateControl('button', 'Move to tomorrow: Call Ana');
  await expect(getTaskRows(page)).toHaveText([/Pay rent/]);
});

test('a partial time or an impossible date keeps the form from saving', async ({ page, user }) => {
  await signIn(page, user, '/tasks/new');
  await page.getByLabel('Title').fill('Dentist');
  const saveButton = page.getByRole('button', { name: 'Save', exact: true });
  const [dateInput, timeInput] = ['Date', 'Time'].map((label) => page.getByLabel(label, { exact: true }));

  await timeInput.pressSequentially('09');
  await saveButton.click();
  await expect(page.getByText('Choose a valid time.')).toBeVisible();
  await expect(timeInput).toBeFocused();
  await timeInput.fill('09:30');
  await timeInput.press('Backspace');
  await page.getByRole('button', { name: /^Clear/ }).click();

  for (const enterInvalidDate of [() => dateInput.press('Backspace'), () => dateInput.fill('0026-03-01')]) {
    await enterInvalidDate();
    await dateInput.press('Enter');
    await expect(page.getByText('Choose a date from 1970 to 2100.')).toBeVisible();
    await dateInput.fill('2090-03-01');
    await expect(page.getByText('Choose a date from 1970 to 2100.')).toBeHidden();
  }
  await saveButton.click();
  await expect.poll(() => user.pullRecords('tasks')).toMatchObject([{ date: '2090-03-01', time: null }]);
});
