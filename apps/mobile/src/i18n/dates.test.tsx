import { getDateFormatter } from './dates';
import { setLanguage } from './i18n';

it.each([
  ['es', '2027-01-06', 'ayer', 'Ayer · miércoles 6'],
  ['es', '2027-01-10', 'el 10\u00A0ene', 'Domingo 10 de enero'],
  ['en', '2027-01-07', 'today', 'Today · Thursday 7'],
  ['en', '2026-12-31', 'Dec 31, 2026', 'Thursday, December 31, 2026'],
])('in %s, formats %s within a sentence and as a title', (language, date, expectedInlineDay, expectedTitle) => {
  setLanguage(language);
  expect(getDateFormatter().formatInlineDay(date, '2027-01-07')).toBe(expectedInlineDay);
  expect(getDateFormatter().formatDayTitle(date, '2027-01-07')).toBe(expectedTitle);
});
