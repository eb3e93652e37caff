import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildRule, buildTemplate } from '../../../../test/support/records';
import {
  applyPostingChange,
  completeRecord,
  computeInstallmentProgress,
  computePostingChange,
  findNextPosting,
  getDueStatus,
  getStopDate,
  listInstallmentMonths,
  listUpcomingPostings,
  listValidationIssues,
  MAX_AMOUNT_MINOR,
  MAX_DATE,
  produceRuleMovements,
  recurringRuleSchema,
} from '..';

const NOW = '2027-02-15T12:00:00.000Z';

function createRule(fields) {
  return completeRecord('recurringRules', buildRule(fields), undefined);
}

function createPlan(amountMinor, installmentCount, templateFields) {
  return createRule({ template: buildTemplate({ amountMinor, ...templateFields }), installmentCount });
}

function listPostedValues(rule, today, field) {
  return produceRuleMovements(rule, today).map((movement) => movement[field]);
}

it.each([
  ['monthly', ['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']],
  ['yearly', ['2024-02-29', '2025-02-28', '2026-02-28', '2027-02-28', '2028-02-29']],
])('clamps a %s rule to the end of a shorter month and returns to its day', (frequency, expectedDates) => {
  const rule = createRule({ frequency, startDate: expectedDates[0] });
  expect(listPostedValues(rule, expectedDates.at(-1), 'date')).toEqual(expectedDates);
});

it('posts 100.000 in 3 as 33.333,34, 33.333,33 and 33.333,33, and then ends', () => {
  const plan = createPlan(10_000_000, 3);
  expect(listPostedValues(plan, MAX_DATE, 'amountMinor')).toEqual([3_333_334, 3_333_333, 3_333_333]);
  expect(listPostedValues(plan, MAX_DATE, 'installmentLabel')).toEqual(['1/3', '2/3', '3/3']);
  expect(findNextPosting(plan, '2027-03-09')).toMatchObject({ date: '2027-03-10', installmentLabel: '3/3' });
  expect(findNextPosting(plan, '2027-03-10')).toBeNull();
});

it('keeps the posted and the remaining installments equal to the total on any date', () => {
  const parameters = [fc.integer({ min: 360, max: MAX_AMOUNT_MINOR }), fc.integer({ min: 2, max: 360 }), fc.nat(40)];
  const property = fc.property(...parameters, (totalMinor, installmentCount, yearOffset) => {
    const plan = createPlan(totalMinor, installmentCount);
    const today = `${2026 + yearOffset}-06-10`;
    const { postedCount, remainingAmounts } = computeInstallmentProgress(plan, today);
    const postedMovements = produceRuleMovements(plan, today);
    expect(postedMovements).toHaveLength(postedCount);
    expect([...postedMovements, ...remainingAmounts].reduce((sum, { amountMinor }) => sum + amountMinor, 0)).toBe(
      totalMinor,
    );
  });
  fc.assert(property, { seed: 1, numRuns: 30 });
});

it('sums the installments of each coming month per currency', () => {
  const plans = [createPlan(900, 3), createPlan(100, 2), createPlan(60, 2, { currency: 'USD' })];
  expect(listInstallmentMonths(plans, '2027-01-10')).toEqual([
    {
      month: '2027-02',
      installmentCount: 3,
      amounts: [
        { currency: 'ARS', amountMinor: 350 },
        { currency: 'USD', amountMinor: 30 },
      ],
    },
    { month: '2027-03', installmentCount: 1, amounts: [{ currency: 'ARS', amountMinor: 300 }] },
  ]);
});

it('refuses a plan with an installment of zero, in its template or in a change', () => {
  const templateChanges = [{ template: buildTemplate({ amountMinor: 2 }), afterDate: '2027-01-10', updatedAt: NOW }];
  for (const plan of [createPlan(2, 3), { ...createPlan(300, 3), templateChanges }]) {
    expect(listValidationIssues(recurringRuleSchema, plan)).toMatchObject([{ code: 'installment_too_small' }]);
  }
  const malformedPlan = { ...createPlan(300, 3), template: null, templateChanges: [null] };
  expect(listValidationIssues(recurringRuleSchema, malformedPlan)).toHaveLength(2);
});

it('changes only the installments that remain', () => {
  const plan = applyPostingChange(createPlan(1_000, 3), { amountMinor: 400 }, { now: NOW, today: '2027-01-15' });
  expect(listPostedValues(plan, MAX_DATE, 'amountMinor')).toEqual([334, 400, 400]);
});

it('neither reprices nor unposts an occurrence from a device whose clock is behind', () => {
  const rule = { ...createRule(), lastPostedDate: '2027-03-10' };
  const changedRule = applyPostingChange(rule, { amountMinor: 7 }, { now: NOW, today: '2027-02-15' });
  expect(listPostedValues(changedRule, '2027-04-10', 'amountMinor')).toEqual([100_000, 100_000, 100_000, 7]);
  expect(getStopDate(rule, '2027-02-15')).toBe('2027-03-10');
  expect(getStopDate({ ...rule, endDate: '2027-03-12' }, '2027-06-01')).toBe('2027-03-12');
});

it('carries only the edited fields to other postings', () => {
  const template = buildTemplate();
  expect(computePostingChange(template, template)).toEqual({});
  expect(computePostingChange(template, { ...template, note: 'Garage' })).toEqual({ note: 'Garage' });
  expect(computePostingChange(template, { ...template, type: 'saving' })).toEqual({ type: 'saving', categoryId: null });
});

it('lists the postings from tomorrow to the thirtieth day', () => {
  const rule = createRule({ startDate: '2027-03-10' });
  expect(listUpcomingPostings(rule, '2027-03-10')).toEqual([]);
  expect(listUpcomingPostings(rule, '2027-03-11')).toMatchObject([{ date: '2027-04-10' }]);
});

it('classifies a due date as overdue, soon or later', () => {
  const statuses = ['09', '10', '13', '14'].map((day) => getDueStatus(`2027-03-${day}`, '2027-03-10'));
  expect(statuses).toEqual(['overdue', 'soon', 'soon', 'later']);
});

it('sums what a repriced installment plan posted', () => {
  const template = { type: 'expense', amountMinor: 300, currency: 'ARS', categoryId: null, note: '' };
  const templateChanges = [{ template: { ...template, amountMinor: 600 }, afterDate: '2027-02-15', updatedAt: '' }];
  const plan = { template, templateChanges, frequency: 'monthly', startDate: '2027-01-10', installmentCount: 3 };
  expect(computeInstallmentProgress(plan, '2027-06-01').postedAmounts).toEqual([{ currency: 'ARS', amountMinor: 400 }]);
});
