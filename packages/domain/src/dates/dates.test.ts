import { expect, it } from 'vitest';
import {
  DEFAULT_TIME_ZONE,
  findPeriodKind,
  getDateInTimeZone,
  getNextOccurrenceDate,
  getPeriodRange,
  listOccurrenceDates,
} from '..';

it('dates 22:30 on 31 March in Buenos Aires as 31 March', () => {
  expect(getDateInTimeZone(Date.parse('2027-03-31T22:30:00-03:00'), DEFAULT_TIME_ZONE)).toBe('2027-03-31');
});

it.each([
  ['month', '2027-05-01', 0, '2027-05-01', '2027-05-31'],
  ['month', '2028-03-31', -1, '2028-02-01', '2028-02-29'],
  ['quarter', '2027-02-10', -1, '2026-10-01', '2026-12-31'],
  ['semester', '2027-07-01', 0, '2027-07-01', '2027-12-31'],
  ['year', '2027-12-31', 1, '2028-01-01', '2028-12-31'],
])('computes the %s of %s with offset %i', (kind, date, periodOffset, startDate, endDate) => {
  expect(getPeriodRange(kind, date, periodOffset)).toEqual({ startDate, endDate });
  expect(findPeriodKind({ startDate, endDate })).toBe(kind);
  expect(findPeriodKind({ startDate, endDate: startDate })).toBeUndefined();
});

it('clamps a monthly occurrence on day 31 to the last day of shorter months', () => {
  const dates = listOccurrenceDates({ frequency: 'monthly', startDate: '2027-01-31', endDate: null }, '2027-05-30');
  expect(dates).toEqual(['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']);
});

it('returns a yearly occurrence to 29 February in leap years', () => {
  const dates = listOccurrenceDates({ frequency: 'yearly', startDate: '2024-02-29' }, '2028-02-29');
  expect(dates).toEqual(['2024-02-29', '2025-02-28', '2026-02-28', '2027-02-28', '2028-02-29']);
});

it('includes endDate and has no occurrence after it or before startDate', () => {
  const schedule = { frequency: 'weekly', startDate: '2027-01-01', endDate: '2027-01-08' };
  expect(listOccurrenceDates(schedule, '2027-06-01')).toEqual(['2027-01-01', '2027-01-08']);
  expect(listOccurrenceDates(schedule, '2026-12-31')).toEqual([]);
  expect(getNextOccurrenceDate(schedule, '2027-01-08')).toBeNull();
});
