import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

// The app's workspace is CommonJS, which Playwright transpiles only for `require`.
const require = createRequire(import.meta.url);
const { preserveSpaces } = require('../../../apps/mobile/src/features/notes/rich-text/preserve-spaces.ts');
const { BRIDGE_NAMES } = require('../../../apps/mobile/src/features/notes/rich-text/tentap-bridge.ts');

/** The package exports this page only from its React Native entry, which Node cannot load. */
const PAGE_URL = new URL(
  'src/simpleWebEditor/build/index.html',
  import.meta.resolve('@10play/tentap-editor/package.json'),
);

/** Runs the page of TenTap's WebView in `page` with the app's bridges, and returns the functions that drive it. */
export async function openTenTapPage(page, bodyHtml) {
  await page.setContent(readFileSync(PAGE_URL, 'utf8'));
  await page.evaluate(
    (settings) => {
      const messages = [];
      const ReactNativeWebView = { postMessage: (message) => messages.push(JSON.parse(message)) };
      Object.assign(window, settings, { messages, ReactNativeWebView, editable: true, contentInjected: true });
    },
    {
      initialContent: preserveSpaces(bodyHtml),
      disableColorHighlight: true,
      bridgeExtensionConfigMap: JSON.stringify(Object.fromEntries(BRIDGE_NAMES.map((name) => [name, {}]))),
    },
  );
  await page.waitForFunction(() => window.messages.some(({ type }) => type === 'editor-ready'));
  return {
    body: page.locator('.ProseMirror'),
    readHtml: () =>
      page.evaluate(() => {
        const data = JSON.stringify({ type: 'action', payload: { type: 'get-html', payload: {} } });
        window.dispatchEvent(new MessageEvent('message', { data }));
        return window.messages.findLast(({ type }) => type === 'send-html-back').payload.content;
      }),
  };
}
