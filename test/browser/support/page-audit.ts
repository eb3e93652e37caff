import axe from 'axe-core';

/** Opens `path` without a page load, as the browser's Forward button does. */
export function navigateInPage(page, path) {
  return page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

/** Sets the browser's default font size to `fontScale` times 16 px. It applies at once and survives a reload. */
export async function setFontScale(page, fontScale) {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.enable');
  await session.send('Page.setFontSizes', { fontSizes: { standard: 16 * fontScale } });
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

/** Returns the texts that cross a side of an ancestor. An ellipsis or a horizontal scroller is deliberate. */
export function listOverflowingTexts(page) {
  return page.evaluate(() => {
    const overflowingTexts = [];
    const range = document.createRange();
    const root = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      range.selectNode(walker.currentNode);
      const { left, right, width } = range.getBoundingClientRect();
      for (let element = walker.currentNode.parentElement; width > 0 && element; element = element.parentElement) {
        const { overflowX, textOverflow, display } = getComputedStyle(element);
        if (overflowX === 'auto' || overflowX === 'scroll' || textOverflow === 'ellipsis') break;
        if (display === 'inline' || display === 'contents') continue;
        const bounds = element.getBoundingClientRect();
        // The space at the end of a wrapped line hangs outside its box.
        const tolerance = parseFloat(getComputedStyle(walker.currentNode.parentElement).fontSize) / 3;
        if (left >= bounds.left - tolerance && right <= bounds.right + tolerance) continue;
        overflowingTexts.push(walker.currentNode.textContent);
        break;
      }
    }
    return overflowingTexts;
  });
}
