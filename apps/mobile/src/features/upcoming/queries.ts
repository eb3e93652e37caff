import {
  addDaysToDate,
  DEBT_MOVEMENT_TYPES,
  listUpcomingPostings,
  UPCOMING_DAY_COUNT,
  type CalendarDate,
  type Debt,
  type MovementAmount,
  type RulePosting,
} from '@libreta/domain';
import { lte } from 'drizzle-orm';
import { debts, recurringRules } from '../../database';
import { defineQuery } from '../../state';
import { listOpenDebts } from '../debts';
import { listLiveRules } from '../recurring';

/** A movement that a rule will post, or that paying a debt would create. */
export type UpcomingItem = MovementAmount & { id: string; date: CalendarDate } & (
    { debt: Debt } | (RulePosting & { ruleId: string; isNextPosting: boolean })
  );

/** What is due in the `UPCOMING_DAY_COUNT` days after `today`, earliest first. Overdue debts stay until paid. */
export const useUpcomingItems = defineQuery(
  'upcomingItems',
  [recurringRules, debts],
  async ({ database }, today: CalendarDate): Promise<UpcomingItem[]> => {
    const [rules, dueDebts] = await Promise.all([
      listLiveRules(database.reader),
      listOpenDebts(database.reader, lte(debts.dueDate, addDaysToDate(today, UPCOMING_DAY_COUNT))),
    ]);
    const debtItems = dueDebts.map((debt) => {
      const { id, direction, amountMinor, currency, dueDate } = debt;
      return { id, type: DEBT_MOVEMENT_TYPES[direction].payment, amountMinor, currency, date: dueDate ?? today, debt };
    });
    const ruleItems = rules.flatMap((rule) =>
      listUpcomingPostings(rule, today).map((posting, index) => ({
        ...posting,
        id: `${rule.id} ${posting.date}`,
        ruleId: rule.id,
        isNextPosting: index === 0,
      })),
    );
    return [...debtItems, ...ruleItems].sort((first, second) => first.date.localeCompare(second.date));
  },
);
