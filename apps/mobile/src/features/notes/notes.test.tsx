import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Alert, Platform } from 'react-native';
import { setKeyboardHeight } from '../../../../../test/native/fake-keyboard';
import { fetchOverHttp } from '../../../../../test/native/fetch-over-http';
import { createApiUser, pressAlertButton, renderApp } from '../../../../../test/native/render-app';
import { createNodeSqliteStorage } from '../../../../../test/support/node-sqlite-storage';
import { buildNote } from '../../../../../test/support/records';
import { getDatabaseName } from '../../database/sql-connection';
// Transpiled here, because the app's on-demand import would do it within a query's timeout.
import './rich-text/rich-text-editor';
import { BRIDGE_NAMES } from './rich-text/tentap-bridge';
import { writeDraft } from './session/note-drafts';

/** The document of the simulated WebView, and the actions that it received. */
const mockPage = { html: '', actionTypes: [] };

jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({
      injectJavaScript() {},
      postMessage(message) {
        const { type } = JSON.parse(message).payload;
        mockPage.actionTypes.push(type);
        const data = JSON.stringify({ type: 'send-html-back', payload: { content: mockPage.html } });
        if (type === 'get-html') props.onMessage({ nativeEvent: { data } });
      },
    }));
    return <View testID="web-view" {...props} />;
  }
  return { WebView };
});

// On Android TenTap sends its scroll margin from a 200 ms timer that it never clears, and warns if the editor has closed.
const logWarning = console.warn;
jest.spyOn(console, 'warn').mockImplementation((...parameters) => {
  const isLateScrollMargin = new Error().stack.includes('updateScrollThresholdAndMargin');
  if (!isLateScrollMargin) logWarning(...parameters);
});

function sendFromWebView(type, payload) {
  const data = JSON.stringify({ type, payload });
  return act(async () => screen.getByTestId('web-view').props.onMessage({ nativeEvent: { data } }));
}

async function setWebViewHtml(messageType, html) {
  await screen.findByTestId('web-view');
  mockPage.html = html;
  await sendFromWebView(messageType);
}

const getStartupScript = () => screen.getByTestId('web-view').props.injectedJavaScriptBeforeContentLoaded;

it('formats a new note, keeps its text across a WebView reload and saves it on leaving', async () => {
  const user = await createApiUser();
  renderApp(user, '/notes');
  fireEvent.press(await screen.findByText('Write a note'));
  await setWebViewHtml('editor-ready', '<p></p>');
  for (const name of BRIDGE_NAMES) expect(getStartupScript()).toContain(`'${name}'`);

  fireEvent.changeText(screen.getByLabelText('Title'), 'Compras');
  fireEvent.press(screen.getByLabelText('Bold'));
  expect(mockPage.actionTypes).toContain('toggle-bold');
  await sendFromWebView('stateUpdate', { isBoldActive: true });
  expect(screen.getByLabelText('Bold')).toBeSelected();
  await setWebViewHtml('content-update', '<p><strong>yerba</strong></p>');
  await setWebViewHtml('editor-ready', '<p></p>');
  expect(getStartupScript()).toContain('<strong>yerba</strong>');

  setKeyboardHeight(300);
  if (Platform.OS === 'ios') fireEvent.press(screen.getByLabelText('Hide keyboard'));
  expect(mockPage.actionTypes.includes('blur')).toBe(Platform.OS === 'ios');
  setKeyboardHeight(0);

  fireEvent.press(screen.getByLabelText('Back'));
  expect(await screen.findByText('yerba')).toBeOnTheScreen();
  const expectedNote = { title: 'Compras', bodyHtml: '<p><strong>yerba</strong></p>' };
  await waitFor(async () => expect(await user.pullRecords('notes')).toMatchObject([expectedNote]));
});

it('leaves the text of an opened note unchanged although TenTap serializes it differently', async () => {
  const user = await createApiUser();
  await user.seedRecords({ notes: [buildNote({ bodyHtml: 'leche' })] });
  renderApp(user, '/notes');
  fireEvent.press(await screen.findByText('Shopping'));
  await setWebViewHtml('editor-ready', '<p>leche</p>');
  await sendFromWebView('content-update');

  fireEvent.press(screen.getByLabelText('Note options'));
  fireEvent.press(await screen.findByText('Pin to top'));
  await waitFor(async () =>
    expect(await user.pullRecords('notes')).toMatchObject([{ pinned: true, bodyHtml: 'leche' }]),
  );
});

describe('a draft that cannot be saved', () => {
  const listUserKeys = async (user) =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.includes(user.session.user.id));
  const waitForAlertMessage = (pattern) => waitFor(() => expect(Alert.alert.mock.lastCall?.[1]).toMatch(pattern));

  async function openSettings(serviceOverrides) {
    const user = await createApiUser();
    await writeDraft(user.session.user.id, 'draft', { id: 'invalid', text: { title: 'Feria', bodyHtml: '' } });
    renderApp(user, '/settings', serviceOverrides);
    return user;
  }

  it('is named on sign-out, as is a walk that starts during the question, and is then removed', async () => {
    const sqliteStorage = createNodeSqliteStorage();
    const user = await openSettings({ sqliteStorage });
    fireEvent.press(await screen.findByText('Sign out'));
    await waitForAlertMessage(/text of 1 note/);
    const connection = await sqliteStorage.openConnection(getDatabaseName(user.session.user.id));
    await connection((execute) => execute("insert into active_walk values ('walk', 0, 0, 0, 0, 0, null)"));
    await pressAlertButton('Sign out');
    await waitForAlertMessage(/text of 1 note.*walk in progress/s);
    expect(await listUserKeys(user)).toHaveLength(1);
    await pressAlertButton('Sign out');
    await waitFor(async () => expect(await listUserKeys(user)).toEqual([]));
  });

  it('is removed with the account, although the app unmounts before the response arrives', async () => {
    const user = await openSettings({
      async fetch(url, init) {
        const response = await fetchOverHttp(url, init);
        if (init.method === 'DELETE') screen.unmount();
        return response;
      },
    });
    fireEvent.press(await screen.findByText('Delete account'));
    await pressAlertButton('Delete everything');
    await waitFor(async () => expect(await listUserKeys(user)).toEqual([]));
  });
});
