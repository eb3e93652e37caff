import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildTask } from '../../../../test/support/records';
import { addDaysToDate, listOccurrenceDates } from '../dates';
import { completeRecord, EPOCH_TIMESTAMP } from '../sync';
import { getReminderEpochMs, listMonthWeeks, produceNextTasks, projectOccurrences } from '.';

function createTask(fields) {
  return completeRecord('tasks', buildTask(fields), undefined);
}

function produceSuccessor(task, closedDate = task.date) {
  return produceNextTasks({ ...task, status: 'done', completedAt: `${closedDate}T15:00:00.000Z`, closedDate })[0];
}

describe('produceNextTasks', () => {
  it.each([
    ['daily', '2027-03-15', '2027-03-16'],
    ['daily', '2027-03-20', '2027-03-20'],
    ['weekly', '2027-03-01', '2027-03-22'],
    ['weekly', '2027-03-22', '2027-03-22'],
    ['weekly', '2027-03-23', '2027-03-29'],
    ['monthly', '2027-05-16', '2027-06-15'],
  ])('dates the successor of a %s task of 15 March completed on %s at %s', (repeat, closedDate, expectedDate) => {
    expect(produceSuccessor(createTask({ repeat }), closedDate)).toMatchObject({
      date: expectedDate,
      status: 'open',
      updatedAt: EPOCH_TIMESTAMP,
    });
  });

  it('returns to day 31 after a shorter month', () => {
    const february = produceSuccessor(createTask({ repeat: 'monthly', date: '2027-01-31' }));
    const march = produceSuccessor(february);
    expect([february.date, march.date, produceSuccessor(march).date]).toEqual([
      '2027-02-28',
      '2027-03-31',
      '2027-04-30',
    ]);
  });

  it('dates a completion at 22:30 in Buenos Aires on that day when closedDate is absent', () => {
    const task = createTask({ repeat: 'daily', status: 'done', completedAt: '2027-04-01T01:30:00.000Z' });
    expect(produceNextTasks(task)).toMatchObject([{ date: '2027-03-31' }]);
  });

  it('does not pass on the calendar event', () => {
    const task = createTask({ repeat: 'daily', syncCalendar: true, calendarEventId: 'abcde' });
    expect(produceSuccessor(task)).toMatchObject({ syncCalendar: true, calendarEventId: null });
  });

  it.each([
    ['an open task', { repeat: 'daily' }],
    ['a task that does not repeat', { status: 'done' }],
    ['a stopped series', { repeat: 'daily', deleted: true }],
    ['a restored task that still has skippedAt', { repeat: 'daily', skippedAt: '2027-03-15T15:00:00.000Z' }],
    ['the last supported date', { repeat: 'daily', status: 'done', date: '2100-12-31' }],
  ])('produces nothing for %s', (_, fields) => {
    expect(produceNextTasks(createTask(fields))).toEqual([]);
  });

  it('agrees with a linear search of the series for any sequence of early and late completions', () => {
    const property = fc.property(
      fc.constantFrom('daily', 'weekly', 'monthly'),
      fc.nat(430).map((dayCount) => addDaysToDate('2027-01-01', dayCount)),
      fc.array(fc.integer({ min: -10, max: 40 }), { minLength: 1, maxLength: 4 }),
      (repeat, startDate, delaysDays) => {
        const seriesDates = listOccurrenceDates({ frequency: repeat, startDate }, addDaysToDate(startDate, 300));
        let task = createTask({ repeat, date: startDate });
        for (const delayDays of delaysDays) {
          const closedDate = addDaysToDate(task.date, delayDays);
          const expectedDate = seriesDates.find((date) => date > task.date && date >= closedDate);
          task = produceSuccessor(task, closedDate);
          expect(task.date).toBe(expectedDate);
        }
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

it.each([
  ['2027-02-10', '2027-02-01', '2027-02-28', 4],
  ['2027-01-07', '2026-12-28', '2027-01-31', 5],
  ['2027-08-31', '2027-07-26', '2027-09-05', 6],
])('covers the month of %s from Monday %s to Sunday %s', (date, firstDate, lastDate, weekCount) => {
  const weeks = listMonthWeeks(date);
  expect([weeks[0][0], weeks.at(-1)[6], weeks.length]).toEqual([firstDate, lastDate, weekCount]);
});

it.each([
  ['2027-03-31', '22:30', 'America/Argentina/Buenos_Aires', '2027-04-01T01:30Z'],
  ['2027-03-27', null, 'Europe/Madrid', '2027-03-27T08:00Z'],
  ['2027-03-28', null, 'Europe/Madrid', '2027-03-28T07:00Z'],
])('places a reminder of %s at time %s in %s at %s', (date, time, timeZone, expectedInstant) => {
  expect(getReminderEpochMs(date, time, timeZone)).toBe(Date.parse(expectedInstant));
});

it.each(['daily', 'weekly', 'monthly'])(
  'projects the occurrences that completing a %s task on time produces',
  (repeat) => {
    const editedTask = {
      ...produceSuccessor(createTask({ repeat, date: '2026-12-31' })),
      title: 'Edited',
      time: '10:00',
    };
    const successors = [produceSuccessor(editedTask)];
    while (successors.length < 4) successors.push(produceSuccessor(successors.at(-1)));
    expect(projectOccurrences(editedTask, { startDate: '2026-12-01', endDate: successors[3].date })).toMatchObject(
      successors.map(({ date, title, time }) => ({ date, title, time })),
    );
  },
);
