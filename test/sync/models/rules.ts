import { addDaysToDate, EPOCH_TIMESTAMP, getLaterDate, listOccurrenceDates, RULE_FREQUENCIES } from '@libreta/domain';
import {
  createRule,
  deleteFuturePostings,
  deleteRule,
  endRule,
  updateFuturePostings,
  updateRule,
} from '@libreta/mobile/src/features/recurring/mutations';
import { v5 as createUuidV5 } from 'uuid';
import { expect } from 'vitest';
import { buildTemplate } from '../../support/records';
import { chooseRecord, createRecordId } from './define-edits';

function defineRuleEdit(applyEdit, isEligible) {
  return async (edit) => {
    const rule = await chooseRecord(edit, 'recurringRules', isEligible);
    if (rule) await applyEdit(edit, rule);
  };
}

const isOpenEnded = ({ installmentCount }) => installmentCount === null;

export const RULE_EDITS = {
  createRule: ({ writer, choice, sequenceNumber }) =>
    createRule(writer, {
      id: createRecordId(sequenceNumber),
      template: buildTemplate(),
      frequency: choice % 2 ? 'weekly' : RULE_FREQUENCIES[choice % 3],
      startDate: addDaysToDate(writer.today, 10 - (choice % 45)),
      installmentCount: choice % 5 === 0 ? 3 : null,
    }),
  repriceRule: defineRuleEdit(({ writer, choice }, { id }) =>
    updateRule(writer, id, { posting: { amountMinor: choice + 1 } }),
  ),
  endOrRestartRule: defineRuleEdit(({ writer }, { id, endDate }) =>
    endDate ? updateRule(writer, id, { endDate: null }) : endRule(writer, id),
  ),
  rescheduleRule: defineRuleEdit(
    ({ writer }, { id, lastPostedDate }) =>
      updateRule(writer, id, {
        schedule: { frequency: 'weekly', startDate: addDaysToDate(getLaterDate(writer.today, lastPostedDate), 1) },
      }),
    isOpenEnded,
  ),
  changeFuturePostings: defineRuleEdit(({ writer, choice }, { id, startDate }) =>
    choice % 3
      ? updateFuturePostings(writer, id, startDate, { amountMinor: choice + 1 })
      : deleteFuturePostings(writer, id, startDate),
  ),
  deleteRule: defineRuleEdit(({ writer, choice }, { id }) => choice % 2 === 0 && deleteRule(writer, id)),
};

function expectEachOccurrenceOnce({ serverRecords, today }) {
  for (const rule of serverRecords.recurringRules) {
    const dueDates = listOccurrenceDates(rule, getLaterDate(today, rule.lastPostedDate)).slice(
      0,
      rule.installmentCount ?? undefined,
    );
    const movements = serverRecords.movements.filter(({ recurringRuleId }) => recurringRuleId === rule.id);
    const editedIds = movements.filter(({ updatedAt }) => updatedAt !== EPOCH_TIMESTAMP).map(({ id }) => id);
    const generatedDates = movements
      .filter(({ id, deleted }) => !deleted && !editedIds.includes(id))
      .map(({ date }) => date);
    expect(generatedDates.sort()).toEqual(dueDates.filter((date) => !editedIds.includes(createUuidV5(date, rule.id))));
  }
}

function expectTemplateChangesKept({ serverRecords, userWrites }) {
  for (const { record } of userWrites.filter(({ entity }) => entity === 'recurringRules')) {
    const storedRule = serverRecords.recurringRules.find(({ id }) => id === record.id);
    expect(storedRule.templateChanges).toEqual(expect.arrayContaining(record.templateChanges));
  }
}

export const RULE_INVARIANTS = [expectEachOccurrenceOnce, expectTemplateChangesKept];
