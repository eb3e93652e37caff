import { addDaysToDate, DEFAULT_TIME_ZONE, getDateInTimeZone } from '@libreta/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry, NativeModules, PixelRatio, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { fakeNotifications, notificationState } from '../../../../../test/native/fake-notifications';
import { createApiUser, pressAlertButton, renderApp } from '../../../../../test/native/render-app';
import { buildDebt, buildTask } from '../../../../../test/support/records';
import { registerTasksWidget } from '../widget/widget-updates';

const getDate = (dayOffset) => addDaysToDate(getDateInTimeZone(Date.now(), DEFAULT_TIME_ZONE), dayOffset);
const getEpochMs = (dayOffset, time) => Date.parse(`${getDate(dayOffset)}T${time}-03:00`);
const listScheduledRequests = () => [...notificationState.scheduledRequests.values()];

async function renderWithRecords(changes, location) {
  const user = await createApiUser();
  await user.seedRecords(changes);
  renderApp(user, location);
  return user;
}

beforeEach(async () => {
  Object.assign(notificationState, {
    isGranted: false,
    grantsOnRequest: true,
    canAskAgain: true,
    scheduledRequests: new Map(),
  });
  fakeNotifications.requestPermissionsAsync.mockClear();
  fakeNotifications.dismissAllNotificationsAsync.mockClear();
  await AsyncStorage.clear();
});

it('creates a weekly task, completes it, and shows it in History and Calendar', async () => {
  await renderWithRecords({}, `/tasks?date=2090-03-01`);
  await screen.findByText('No tasks for this day');
  fireEvent.press(screen.getByLabelText('New task'));
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Water');
  fireEvent.press(screen.getByText('Repeat'));
  fireEvent.press(await screen.findByText('Weekly'));
  fireEvent.press(await screen.findByText('Save'));
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Water' }));
  fireEvent.press(screen.getByText('History'));
  await screen.findByRole('checkbox', { name: 'Water', checked: true });
  fireEvent.press(screen.getByText('Calendar'));
  fireEvent.press(await screen.findByLabelText('Wednesday, March 8, 2090, 1 open task'));
  expect(await screen.findByText('Medium priority · Weekly')).toBeOnTheScreen();
  expect(fakeNotifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

it('deletes with a full swipe, undoes it, and postpones with an accessibility action', async () => {
  const user = await renderWithRecords({ tasks: [buildTask({ date: getDate(0) })] }, '/tasks');
  await screen.findByTestId('task-row');
  await act(async () =>
    fireGestureHandler(getByGestureTestId('swipe-row'), [{ state: State.END, translationX: -250 }]),
  );
  await screen.findByText('No tasks for this day');
  fireEvent.press(screen.getByText('Undo'));
  fireEvent(await screen.findByTestId('task-row'), 'accessibilityAction', {
    nativeEvent: { actionName: 'Move to tomorrow' },
  });
  await waitFor(async () =>
    expect(await user.pullRecords('tasks')).toMatchObject([{ deleted: false, date: getDate(1) }]),
  );
});

describe('reminders', () => {
  it('schedules a timed task and a debt, opens a tapped one, and cancels it on completion', async () => {
    const path = `/tasks?view=day&date=${getDate(2)}`;
    notificationState.lastResponse = { notification: { request: { content: { data: { path } } } } };
    const tasks = [buildTask({ title: 'Dentist', date: getDate(2), time: '22:30' })];
    await renderWithRecords({ tasks, debts: [buildDebt({ dueDate: getDate(3) })] }, '/');
    const debtRequest = {
      content: { title: 'A debt is due today', body: expect.stringMatching(/^You owe Bruno \$\s5\.000$/) },
      trigger: { date: getEpochMs(3, '09:00') },
    };
    const taskRequest = { content: { title: 'Dentist', data: { path } }, trigger: { date: getEpochMs(2, '22:30') } };
    await waitFor(() => expect(listScheduledRequests()).toMatchObject([taskRequest, debtRequest]));

    fireEvent.press(await screen.findByRole('checkbox', { name: 'Dentist' }));
    await waitFor(() => expect(listScheduledRequests()).toMatchObject([debtRequest]));
  });

  it('schedules a listed reminder again, since a force stop cancels its alarm', async () => {
    const task = buildTask({ date: getDate(2), time: '10:00' });
    const identifier = `${task.id}.${getEpochMs(2, '10:00')}`;
    const content = { title: task.title, body: 'Task for 10:00' };
    notificationState.scheduledRequests.set(identifier, { identifier, content });
    await renderWithRecords({ tasks: [task] }, '/more');
    const expectedRequest = { identifier, trigger: { date: getEpochMs(2, '10:00') } };
    await waitFor(() => expect(listScheduledRequests()).toMatchObject([expectedRequest]));
  });

  it('asks once, and after a refusal says so in the form', async () => {
    notificationState.grantsOnRequest = false;
    await renderWithRecords({ tasks: [buildTask({ date: getDate(2), time: '10:00' })] }, `/tasks?date=${getDate(2)}`);
    await waitFor(() => expect(fakeNotifications.requestPermissionsAsync).toHaveBeenCalled());
    fireEvent.press(await screen.findByTestId('task-row'));
    await screen.findByText(/^Notifications are off/);
    fireEvent.changeText(screen.getByLabelText('Title'), 'Prune');
    fireEvent.press(screen.getByText('Save'));
    await screen.findByText('Prune');
    expect(fakeNotifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
    expect(listScheduledRequests()).toEqual([]);
  });

  it('says in the form of a due debt that notifications are off', async () => {
    notificationState.canAskAgain = false;
    const debt = buildDebt({ dueDate: getDate(3) });
    await renderWithRecords({ debts: [debt] }, `/debts/${debt.id}`);
    expect(await screen.findByText(/^Notifications are off/)).toBeOnTheScreen();
  });
});

const SESSION_ENDINGS = {
  async 'sign-out'() {
    fireEvent.press(await screen.findByText('Sign out'));
    await pressAlertButton('Sign out');
  },
  async 'an expired session'(user) {
    await user.requestBody('POST', '/auth/sign-out');
    fireEvent.press(screen.getByText('Theme'));
    fireEvent.press(await screen.findByText('Dark'));
  },
};

it.each(Object.keys(SESSION_ENDINGS))('leaves no reminder or widget snapshot after %s', async (endingName) => {
  const tasks = [buildTask({ title: 'Confidential', date: getDate(2), time: '10:00' })];
  const user = await renderWithRecords({ tasks }, '/settings');
  const readStorage = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  await waitFor(() => expect(listScheduledRequests()).toHaveLength(1));
  if (Platform.OS === 'android') await waitFor(async () => expect(await readStorage()).toContain('Confidential'));

  await SESSION_ENDINGS[endingName](user);
  await waitFor(() => expect(fakeNotifications.dismissAllNotificationsAsync).toHaveBeenCalled());
  expect(listScheduledRequests()).toEqual([]);
  await waitFor(async () => expect(await readStorage()).not.toContain('Confidential'));
});

if (Platform.OS === 'android') {
  const WIDGET_INFO = { widgetName: 'Tasks', widgetId: 1, height: 180 };
  const listTexts = ({ props, children }) => [props.text ?? [], ...children.map(listTexts)].flat();
  const getDrawnTrees = () => NativeModules.AndroidWidget.drawWidgetById.mock.lastCall[0];
  const getDrawnTexts = () => listTexts(getDrawnTrees().light).slice(1);

  /** Runs the headless task as Android does at `nowMs`, and returns the texts under the widget's title. */
  async function runWidgetUpdate(nowMs, height = WIDGET_INFO.height) {
    const registerSpy = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => undefined);
    registerTasksWidget();
    const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(nowMs);
    await registerSpy.mock.lastCall[1]()({ widgetAction: 'WIDGET_UPDATE', ...WIDGET_INFO, height });
    nowSpy.mockRestore();
    return getDrawnTexts();
  }

  describe('widget', () => {
    beforeAll(() => {
      jest.spyOn(NativeModules.AndroidWidget, 'getWidgetInfo').mockResolvedValue([WIDGET_INFO]);
      jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1);
    });

    it('asks to sign in when there is no snapshot', async () => {
      expect(await runWidgetUpdate(Date.now())).toEqual(['Sign in to see your tasks.']);
    });

    it('follows the date across midnight while the app is closed', async () => {
      const titles = ['A', 'B', 'C', 'D', 'E', 'F'];
      const tasks = titles.map((title, index) => buildTask({ title, date: getDate(2), time: `1${index}:00` }));
      await renderWithRecords(
        { tasks: [...tasks, buildTask({ title: 'Rent', date: getDate(1), priority: 1 })] },
        '/more',
      );
      await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toContain('libreta.widgetSnapshot'));
      screen.unmount();

      expect(await runWidgetUpdate(getEpochMs(0, '23:59'))).toEqual(['No tasks for today. Tap to add one.']);
      expect(await runWidgetUpdate(getEpochMs(1, '00:01'))).toEqual(['Rent']);
      expect((await runWidgetUpdate(getEpochMs(2, '00:01'))).join(' ')).toBe(
        'Rent Overdue A 10:00 B 11:00 C 12:00 D 13:00',
      );
      const tapProps = { clickAction: 'OPEN_URI', clickActionData: { uri: 'libreta://tasks?view=day' } };
      expect(getDrawnTrees()).toMatchObject({
        light: { props: { ...tapProps, backgroundColor: '#FFFFFF' } },
        dark: { props: { ...tapProps, backgroundColor: '#1A1C19' } },
      });
      expect(await runWidgetUpdate(getEpochMs(2, '00:01'), 100)).toEqual(['Rent', 'Overdue', 'A', '10:00']);
      expect(await runWidgetUpdate(getEpochMs(14, '00:01'))).toEqual(['Open Libreta to update your tasks.']);
    });

    it('redraws after a sync and after a local change', async () => {
      const user = await renderWithRecords({}, '/');
      await screen.findByText('No movements yet');
      await user.seedRecords({ tasks: [buildTask({ title: 'Pulled', date: getDate(0) })] });
      await waitFor(() => expect(getDrawnTexts()).toEqual(['Pulled']));
      fireEvent.press(await screen.findByRole('checkbox', { name: 'Pulled' }));
      await waitFor(() => expect(getDrawnTexts()).toEqual(['No tasks for today. Tap to add one.']));
    });
  });
}
