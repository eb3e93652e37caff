import { APP_ROUTES, fillRouteParameters } from '../support/app-routes';
import { buildMovement } from '../support/records';
import { LONG_NAME, LONG_WORD, seedRouteRecords } from '../support/route-records';
import { DESKTOP_VIEWPORT, expect, signIn, submitSignIn, test } from './support/fixtures';
import { listLayoutFaults } from './support/layout-audit';
import { listAxeViolations, navigateInPage, setFontScale } from './support/page-audit';

const NOT_FOUND_TITLE_PATTERN = /^(Page not found|Página no encontrada)/;

/** Each route is audited in both displays of a pass, and by axe in the first. */
const PASSES = [
  {
    locale: 'es-AR',
    colorScheme: 'light',
    displays: [
      { width: 320, height: 700, fontScale: 1 },
      { width: 320, height: 700, fontScale: 2 },
    ],
  },
  {
    locale: 'en-US',
    colorScheme: 'dark',
    displays: [
      { ...DESKTOP_VIEWPORT, fontScale: 1 },
      { width: 768, height: 1024, fontScale: 1 },
    ],
  },
];

async function auditScreen(page, name, displays) {
  for (const { width, height, fontScale } of displays.toReversed()) {
    await page.setViewportSize({ width, height });
    await setFontScale(page, fontScale);
    // The app receives the new size in the next frame.
    await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve))));
    await expect.soft
      .poll(() => listLayoutFaults(page), { message: `${name}, ${width} wide`, timeout: 5_000 })
      .toEqual([]);
  }
  expect.soft(await listAxeViolations(page), name).toEqual([]);
}

async function openRoute(page, path) {
  await navigateInPage(page, '/no/such/page');
  await page.waitForFunction((pattern) => pattern.test(document.title), NOT_FOUND_TITLE_PATTERN);
  await navigateInPage(page, path);
  await page.waitForFunction((pattern) => !pattern.test(document.title), NOT_FOUND_TITLE_PATTERN);
}

function measureOverflow(locator) {
  return locator.evaluate(({ scrollWidth, clientWidth }) => scrollWidth - clientWidth);
}

for (const { locale, colorScheme, displays } of PASSES) {
  test.describe(`${locale}, ${colorScheme}`, () => {
    test.use({ locale, colorScheme, serviceWorkers: 'allow' });

    test('every route opens offline, fits and is accessible', async ({ page, context, user }) => {
      test.slow();
      const parameters = await seedRouteRecords(user);
      // Opening the group stores it for offline reading.
      await page.goto(`/groups/${parameters.groupId}`);
      await expect(page.getByRole('heading', { name: 'Libreta' })).toBeVisible();
      await auditScreen(page, 'sign-in', displays);
      await submitSignIn(page, user);
      await expect(page).toHaveTitle(`${LONG_NAME} · Libreta`);
      await expect.poll(() => page.evaluate(() => Boolean(navigator.serviceWorker.controller))).toBe(true);
      await navigateInPage(page, '/settings/sync');
      await expect(page.getByRole('heading', { name: /All synced|Todo sincronizado/ })).toBeVisible();
      await context.setOffline(true);
      await page.goto('/');

      for (const [route, title, { needsConnection } = {}] of APP_ROUTES) {
        await openRoute(page, fillRouteParameters(route, parameters));
        // The English pass is wide, and so opens the first group beside the list.
        const expectedTitle = `${route === '/groups' ? LONG_NAME : title} · Libreta`;
        if (locale === 'en-US' && !needsConnection) await expect.soft(page, route).toHaveTitle(expectedTitle);
        await expect.soft(page.getByTestId('loading-indicator').filter({ visible: true }), route).toHaveCount(0);
        await auditScreen(page, route, displays);
      }
    });
  });
}

test("on the narrowest phone a category's name clears its outline, and no default name is cut", async ({
  page,
  user,
}) => {
  const { movementId } = await seedRouteRecords(user);
  await page.setViewportSize({ width: 320, height: 700 });
  await signIn(page, user, `/movements/${movementId}`);
  const choice = page.getByRole('radio', { name: LONG_WORD });
  const measureInset = async () => (await choice.getByText(LONG_WORD).boundingBox()).x - (await choice.boundingBox()).x;
  await expect.poll(measureInset).toBeCloseTo(6, 0);
  await expect.poll(() => measureOverflow(page.getByRole('radio').getByText('Transport'))).toBe(0);
});

test.describe('on the narrowest phone with 200% text', () => {
  test.use({ viewport: { width: 320, height: 700 } });
  test.beforeEach(({ page }) => setFontScale(page, 2));

  test('a checkmark stays beside a long option', async ({ page, user }) => {
    await user.seedRecords({ movements: [buildMovement()] });
    await signIn(page, user, '/movements');
    await page.getByRole('button', { name: 'Category' }).click();
    const option = page.getByRole('radio', { name: 'All categories' });
    const measureGap = async () => {
      const labelBounds = await option.getByText('All categories').boundingBox();
      return (await option.locator('[aria-hidden]').boundingBox()).x - labelBounds.x - labelBounds.width;
    };
    await expect.poll(measureGap).toBeGreaterThan(0);
  });

  test('the largest amount fits its field', async ({ page, user }) => {
    await signIn(page, user, '/transfers/new?kind=exchange');
    const pesosField = page.getByLabel('Pesos paid');
    await pesosField.fill('999999999.99');
    await expect(pesosField).toHaveValue('999,999,999.99');
    await expect.poll(() => measureOverflow(pesosField)).toBe(0);
  });
});

test('no word breaks in a caption or an empty state with 200% text', async ({ openDevice, user }) => {
  const page = await openDevice({ locale: 'es-AR', viewport: { width: 320, height: 700 } });
  await setFontScale(page, 2);
  await signIn(page, user);
  await page.getByRole('radio', { name: 'Total' }).click();
  await expect(page.getByText(/cotización/i)).toBeVisible();
  await expect.poll(() => listLayoutFaults(page)).toEqual([]);
  await page.getByRole('link', { name: 'Movimientos' }).click();
  await page.getByPlaceholder('Buscar movimientos').fill('taxi');
  await expect(page.getByText('No hay coincidencias')).toBeVisible();
  await expect.poll(() => listLayoutFaults(page)).toEqual([]);
});

test("text follows the browser's default font size", async ({ page }) => {
  await page.goto('/');
  await setFontScale(page, 2);
  await expect(page.getByText('Sign in with Google')).toHaveCSS('font-size', '34px');
});

test('the layout audit reports each kind of fault', async ({ page }) => {
  await page.setContent(`
    <p style="width: 10px">Wide</p>
    <p style="height: 2px; overflow: hidden">Tall</p>
    <p>First<span style="margin-left: -2em">Second</span></p>
    <p style="width: 2em; overflow-wrap: anywhere">Broken</p>
    <p>{{count}} rows</p>
    <button>Tiny</button>
    <p style="position: fixed; bottom: 0">Last</p>
    <nav style="position: fixed; bottom: 0; height: 60px"><div role="tablist"></div></nav>`);
  expect(await listLayoutFaults(page)).toEqual([
    'too wide: Wide',
    'too tall: Tall',
    'overlapping: First',
    'overlapping: Second',
    'broken word: Broken',
    'under the tab bar: Last',
    'unformatted: {{count}} rows',
    'small target: Tiny',
  ]);
});
