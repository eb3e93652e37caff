import { expect, it } from 'vitest';
import { buildTask } from '../../../../test/support/records';
import { completeRecord } from '../sync/entities';
import { buildCalendarEvent } from './calendar-event';

function buildEvent(fields, timeZone = 'America/Argentina/Buenos_Aires') {
  return buildCalendarEvent(completeRecord('tasks', buildTask({ syncCalendar: true, ...fields })), timeZone);
}

it('makes an untimed task an all-day event with an exclusive end', () => {
  expect(buildEvent({ date: '2027-03-10', color: '#b3432e' })).toMatchObject({
    start: { date: '2027-03-10' },
    end: { date: '2027-03-11' },
    colorId: '11',
  });
});

it("places a timed task in the user's zone, also across midnight", () => {
  expect(buildEvent({ date: '2027-12-31', time: '23:45' })).toMatchObject({
    start: { dateTime: '2028-01-01T02:45:00.000Z', timeZone: 'America/Argentina/Buenos_Aires' },
    end: { dateTime: '2028-01-01T03:15:00.000Z' },
  });
});

it('ends after its start when daylight saving skips the time', () => {
  const { start, end } = buildEvent({ date: '2027-03-28', time: '02:45' }, 'Europe/Madrid');
  expect(Date.parse(end.dateTime) - Date.parse(start.dateTime)).toBe(30 * 60_000);
});

it('escapes the notes, which Google reads as HTML', () => {
  expect(buildEvent({ notes: '<b>1 & 2</b>' }).description).toBe('&lt;b&gt;1 &amp; 2&lt;/b&gt;');
});
