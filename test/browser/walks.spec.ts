import { readFileSync } from 'node:fs';
import { buildFixes, offsetCoordinates } from '../support/tracks';
import { expect, signIn, test } from './support/fixtures';
import { activateWithKeyboard } from './support/keyboard';
import { deliverFixes, installPositionSimulator, waitForWatchCount } from './support/simulated-positions';

/** Every flow in this file uses the keyboard alone. */
function pressButton(scope, name) {
  return activateWithKeyboard(scope.getByRole('button', { name, exact: true }));
}

function setAccuracy(context, accuracy) {
  const { lat, lng } = offsetCoordinates(0);
  return context.setGeolocation({ latitude: lat, longitude: lng, accuracy });
}

test('denied, unavailable and approximate location each get an explanation and a retry', async ({
  page,
  context,
  user,
}) => {
  await context.grantPermissions([]);
  await signIn(page, user, '/walks');
  await expect(page.getByRole('heading', { name: 'Location is not allowed' })).toBeVisible();
  await expect(page.getByText(/Open the site settings/)).toBeVisible();
  await pressButton(page, 'Try again');
  await expect(page.getByText('Precise location is still not available.')).toBeVisible();

  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(null);
  await pressButton(page, 'Try again');
  await expect(page.getByRole('heading', { name: 'Location is turned off' })).toBeVisible();

  await setAccuracy(context, 2_000);
  await pressButton(page, 'Try again');
  await pressButton(page, 'Start walk');
  await expect(page.getByRole('heading', { name: 'Your location is approximate' })).toBeVisible();
  await setAccuracy(context, 5);
  await expect(page.getByText('Recording')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeHidden();

  await pressButton(page, 'Stop');
  await pressButton(page.getByRole('dialog', { name: 'Save a walk with no distance?' }), 'Discard');
  await expect(page.getByText('No walks yet')).toBeVisible();
});

test('a walk survives reloads and other screens, then syncs, exports and is deleted', async ({
  page,
  context,
  user,
}) => {
  await context.grantPermissions(['geolocation']);
  await setAccuracy(context, 80);
  await installPositionSimulator(page);
  await signIn(page, user, '/walks');
  await pressButton(page, 'Start walk');
  await expect(page.getByText('Waiting for GPS…')).toBeVisible();

  const stepOptions = { stepM: 100, stepMs: 60_000 };
  const fixes = buildFixes(12, { ...stepOptions, startMs: Date.now() + 60_000 });
  await deliverFixes(page, fixes.slice(0, 7));
  await expect(page.getByTestId('live-distance')).toHaveText('0.60 km');
  await expect(page.getByRole('img', { name: 'Map of the route' })).toBeVisible();
  await page.goto('/more');
  await waitForWatchCount(page, 1);
  // SQLite's worker receives no more statements, so these fixes are still queued at the reload.
  await page.evaluate(() => (Worker.prototype.postMessage = () => undefined));
  await deliverFixes(page, fixes.slice(7));
  await page.reload();
  await activateWithKeyboard(page.getByRole('link', { name: /Walk in progress/ }));
  await pressButton(page, 'Pause');
  await waitForWatchCount(page, 0);

  await page.reload();
  await expect(page.getByTestId('live-distance')).toHaveText('1.20 km');
  await pressButton(page, 'Resume');
  await deliverFixes(page, buildFixes(3, { ...stepOptions, startM: 1_500, startMs: fixes.at(-1).t + 60_000 }));
  await expect(page.getByTestId('live-distance')).toHaveText('1.50 km');
  expect(await user.pullRecords('walks')).toEqual([]);
  await pressButton(page, 'Stop');
  await expect(page.getByTestId('walk-distance')).toHaveText('1.50 km');
  await expect(page.getByTestId('scale-bar').filter({ visible: true })).toHaveText('500 m');
  await expect.poll(() => user.pullRecords('walks')).toMatchObject([{ distanceM: 1_500 }]);

  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Export as GPX')]);
  const segmentLengths = await page.evaluate(
    (gpx) =>
      [...new DOMParser().parseFromString(gpx, 'text/xml').querySelectorAll('gpx > trk > trkseg')].map(
        (segment) => segment.childElementCount,
      ),
    readFileSync(await download.path(), 'utf8'),
  );
  expect(segmentLengths).toEqual([13, 4]);

  await pressButton(page, 'Back');
  await expect(page.getByTestId('week-distance')).toHaveText('1.50 km');
  await expect(page.getByRole('heading', { name: /\d{4} · 1\.50\skm/ })).toBeVisible();
  await activateWithKeyboard(page.getByTestId('walk-row'));
  await pressButton(page, 'Delete');
  await pressButton(page.getByRole('dialog', { name: 'Delete this walk?' }), 'Delete');
  await expect(page.getByText('No walks yet')).toBeVisible();
  await expect.poll(() => user.pullRecords('walks')).toMatchObject([{ deleted: true, points: [], previewPoints: [] }]);
});
