import { afterEach, expect, it, vi } from 'vitest';

const { DateTimeFormat } = Intl;

/** Imports the module under an `Intl` that, like Hermes on iOS, accepts only listed names and resolves no alias. */
function importWithTimeZoneNames(deviceTimeZone, otherTimeZone) {
  vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (
    locale,
    { timeZone = deviceTimeZone, ...options } = {},
  ) {
    if (![deviceTimeZone, otherTimeZone, 'America/New_York'].includes(timeZone)) throw new RangeError(timeZone);
    const dateTimeFormat = new DateTimeFormat(locale, { ...options, timeZone });
    return Object.assign(dateTimeFormat, { resolvedOptions: () => ({ timeZone }) });
  });
  vi.resetModules();
  return import('./time-zone');
}

afterEach(() => {
  vi.restoreAllMocks();
  vi.resetModules();
});

it('reads the former name of an Argentine zone where only the current one is known', async () => {
  const timeZones = await importWithTimeZoneNames('Asia/Tokyo', 'America/Argentina/Cordoba');
  const epochMs = Date.parse('2027-03-31T22:30-03:00');
  expect(timeZones.isTimeZone('America/Cordoba')).toBe(true);
  expect(timeZones.getDateInTimeZone(epochMs, 'America/Cordoba')).toBe('2027-03-31');
  expect(timeZones.getEpochMsInTimeZone('2027-03-31', '22:30', 'America/Cordoba')).toBe(epochMs);
});

it("uses the device's zone for a stored name that the runtime does not know", async () => {
  const timeZones = await importWithTimeZoneNames('Asia/Katmandu');
  expect(timeZones.isTimeZone('Asia/Kathmandu')).toBe(false);
  expect(timeZones.getDateInTimeZone(Date.parse('2027-04-01T00:10+05:45'), 'Asia/Kathmandu')).toBe('2027-04-01');
});
