import {
  computeInstallmentProgress,
  findNextPosting,
  listInstallmentMonths,
  listUpcomingPostings,
  type CalendarDate,
  type InstallmentProgress,
  type RecurringRule,
  type RulePosting,
} from '@libreta/domain';
import { and, isNotNull, isNull, type SQL } from 'drizzle-orm';
import { isLive, recurringRules, selectRecords, type Reader } from '../../database';
import { defineQuery, defineRecordQuery } from '../../state';

/** `nextPosting` is null for a rule that has ended. */
export type ListedRule = RecurringRule & { nextPosting: RulePosting | null };
export type ListedPlan = ListedRule & InstallmentProgress;

export function getRuleStatus({ nextPosting }: ListedRule): 'active' | 'ended' {
  return nextPosting ? 'active' : 'ended';
}

/** A user has at most `MAX_RECURRING_RULE_COUNT` live rules. */
export function listLiveRules(reader: Reader, condition?: SQL): Promise<RecurringRule[]> {
  return selectRecords(reader, 'recurringRules', and(isLive(recurringRules), condition));
}

/** Orders the active rules by their next date, followed by the ended ones, newest first. */
function sortByNextPosting(rules: RecurringRule[], today: CalendarDate): ListedRule[] {
  return rules
    .map((rule) => ({ ...rule, nextPosting: findNextPosting(rule, today) }))
    .sort((first, second) =>
      first.nextPosting && second.nextPosting
        ? first.nextPosting.date.localeCompare(second.nextPosting.date)
        : Number(!first.nextPosting) - Number(!second.nextPosting) || second.startDate.localeCompare(first.startDate),
    );
}

export const useStoredRule = defineRecordQuery('recurringRules');

export const useRecurringOverview = defineQuery(
  'recurringOverview',
  [recurringRules],
  async ({ database }, today: CalendarDate) => {
    const rules = await listLiveRules(database.reader, isNull(recurringRules.installmentCount));
    return {
      rules: sortByNextPosting(rules, today),
      upcomingPostings: rules.flatMap((rule) => listUpcomingPostings(rule, today)),
    };
  },
);

export const useInstallmentOverview = defineQuery(
  'installmentOverview',
  [recurringRules],
  async ({ database }, today: CalendarDate) => {
    const plans = await listLiveRules(database.reader, isNotNull(recurringRules.installmentCount));
    return {
      plans: sortByNextPosting(plans, today).map((plan): ListedPlan => ({
        ...plan,
        ...computeInstallmentProgress(plan, today),
      })),
      months: listInstallmentMonths(plans, today),
    };
  },
);
