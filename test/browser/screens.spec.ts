import { APP_ROUTES, fillRouteParameters } from '../support/app-routes';
import { LONG_NAME, seedRouteRecords } from '../support/route-records';
import { DESKTOP_VIEWPORT, expect, signIn, test } from './support/fixtures';
import { listAxeViolations, listOverflowingTexts, navigateInPage } from './support/page-audit';

test.use({ serviceWorkers: 'allow' });

for (const [colorScheme, viewport] of [
  ['light', { width: 320, height: 700 }],
  ['dark', DESKTOP_VIEWPORT],
]) {
  test(`every route opens offline, fits and is accessible: ${colorScheme}, ${viewport.width} wide`, async ({
    page,
    context,
    user,
  }) => {
    test.slow();
    const parameters = await seedRouteRecords(user);
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    // Opening the group stores it for offline reading.
    await signIn(page, user, `/groups/${parameters.groupId}`);
    await expect(page).toHaveTitle(`${LONG_NAME} · Libreta`);
    await expect.poll(() => page.evaluate(() => Boolean(navigator.serviceWorker.controller))).toBe(true);
    await navigateInPage(page, '/settings/sync');
    await expect(page.getByRole('heading', { name: 'All synced' })).toBeVisible();
    await context.setOffline(true);
    await page.goto('/');

    for (const [route, title, { needsConnection } = {}] of APP_ROUTES) {
      await navigateInPage(page, '/no/such/page');
      await page.waitForFunction(() => document.title.startsWith('Page not found'));
      await navigateInPage(page, fillRouteParameters(route, parameters));
      await page.waitForFunction(() => !document.title.startsWith('Page not found'));
      // A wide window opens the first group beside the list.
      const expectedTitle = route === '/groups' && viewport === DESKTOP_VIEWPORT ? LONG_NAME : title;
      if (!needsConnection) await expect.soft(page, route).toHaveTitle(`${expectedTitle} · Libreta`);
      await expect.soft(page.getByTestId('loading-indicator').filter({ visible: true }), route).toHaveCount(0);
      expect.soft(await listAxeViolations(page), route).toEqual([]);
      expect.soft(await listOverflowingTexts(page), route).toEqual([]);
    }
  });
}
