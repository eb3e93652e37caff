import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createApiUser, renderApp } from '../../../../../test/native/render-app';
import { buildNote } from '../../../../../test/support/records';
// Transpiled here, because the app's on-demand import would do it within a query's timeout.
import './rich-text/rich-text-editor';
import { BRIDGE_NAMES } from './rich-text/tentap-bridge';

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
