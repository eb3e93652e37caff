import { once } from 'node:events';
import { test as baseTest } from './fixtures';

/** Runs in the page: calls `killBrowser` as the commit that follows a statement containing `sqlFragment` is sent. */
function watchForCommit(sqlFragment) {
  const { postMessage } = Worker.prototype;
  let hasSeenStatement = false;
  Worker.prototype.postMessage = function (message) {
    const sql = message.data?.source ?? '';
    hasSeenStatement ||= sql.includes(sqlFragment);
    if (hasSeenStatement && sql === 'commit') window.killBrowser();
    postMessage.call(this, message);
  };
}

/** Adds browsers that share one profile on disk, so that a test can kill one and start the next. */
export const test = baseTest.extend({
  async startBrowser({ playwright, launchOptions, watchConsole }, provide, testInfo) {
    let context;
    await provide(async () => {
      context = await playwright.chromium.launchPersistentContext(testInfo.outputPath('profile'), launchOptions);
      watchConsole(context);
      return context.pages()[0];
    });
    await context?.close();
  },

  /** Runs `work(page)` in a new browser, and sends SIGKILL to that browser while it commits `sqlFragment`. */
  async runUntilKilled({ startBrowser }, provide) {
    await provide(async (sqlFragment, work) => {
      const page = await startBrowser();
      const session = await page.context().browser().newBrowserCDPSession();
      const { processInfo } = await session.send('SystemInfo.getProcessInfo');
      let isKilled = false;
      await page.exposeFunction('killBrowser', () => {
        // Playwright starts the browser as the leader of its own process group.
        if (!isKilled) process.kill(-processInfo.find(({ type }) => type === 'browser').id, 'SIGKILL');
        isKilled = true;
      });
      await page.addInitScript(watchForCommit, sqlFragment);
      const workPromise = work(page).catch((error) => {
        if (!isKilled) throw error;
      });
      await Promise.all([once(page.context(), 'close'), workPromise]);
    });
  },
});
