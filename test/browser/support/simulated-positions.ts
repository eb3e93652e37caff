/** Makes every position watch of `page` also receive what `deliverFixes` sends, with the fixes' own timestamps. */
export function installPositionSimulator(page) {
  return page.addInitScript(`
    const watchPosition = navigator.geolocation.watchPosition.bind(navigator.geolocation);
    const clearWatch = navigator.geolocation.clearWatch.bind(navigator.geolocation);
    window.positionListeners = new Map();
    navigator.geolocation.watchPosition = (listener, ...options) => {
      const watchId = watchPosition(listener, ...options);
      positionListeners.set(watchId, listener);
      return watchId;
    };
    navigator.geolocation.clearWatch = (watchId) => {
      positionListeners.delete(watchId);
      clearWatch(watchId);
    };
  `);
}

export function waitForWatchCount(page, watchCount) {
  return page.waitForFunction((expectedCount) => window.positionListeners.size === expectedCount, watchCount);
}

export async function deliverFixes(page, fixes) {
  await waitForWatchCount(page, 1);
  await page.evaluate((fixes) => {
    for (const { lat, lng, t, accuracyM } of fixes) {
      const position = { coords: { latitude: lat, longitude: lng, accuracy: accuracyM }, timestamp: t };
      window.positionListeners.forEach((listener) => listener(position));
    }
  }, fixes);
}
