import axe from 'axe-core';

const cdpSessions = new WeakMap();

/** Opens `path` without a page load, as the browser's Forward button does. */
export function navigateInPage(page, path) {
  return page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

/** Sets the browser's default font size to `fontScale` times 16 px. It applies at once and survives a reload. */
export async function setFontScale(page, fontScale) {
  if (!cdpSessions.has(page)) cdpSessions.set(page, await page.context().newCDPSession(page));
  await cdpSessions.get(page).send('Page.enable');
  await cdpSessions.get(page).send('Page.setFontSizes', { fontSizes: { standard: 16 * fontScale } });
}

/** Returns axe's serious and critical violations. `evaluate` is exempt from the page's Content-Security-Policy. */
export async function listAxeViolations(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run({ resultTypes: ['violations'], preload: false }).then(({ violations }) => ({ violations })),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
}
