import type { Category, Currency, Debt, MovementType, RecurringRule } from '@libreta/domain';
import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { syncColumns } from './columns';

export const categories = sqliteTable('categories', {
  ...syncColumns,
  name: text().notNull(),
  kind: text().$type<Category['kind']>().notNull(),
  color: text().notNull(),
  icon: text().notNull(),
});

export const movements = sqliteTable(
  'movements',
  {
    ...syncColumns,
    type: text().$type<MovementType>().notNull(),
    amountMinor: integer().notNull(),
    currency: text().$type<Currency>().notNull(),
    categoryId: text(),
    date: text().notNull(),
    note: text().notNull(),
    recurringRuleId: text(),
    debtId: text(),
    createdAt: text().notNull(),
    searchText: text().notNull(),
    counterAmountMinor: integer(),
    installmentLabel: text(),
    importId: text(),
    groupId: text(),
  },
  (table) => [
    index('movements_date').on(table.date, table.createdAt),
    index('movements_rule')
      .on(table.recurringRuleId)
      .where(sql`recurring_rule_id is not null`),
    index('movements_debt')
      .on(table.debtId)
      .where(sql`debt_id is not null`),
  ],
);

/** Sums of the live movements, kept by triggers on `movements`, so that a total costs the same at any ledger size. */
export const movementTotals = sqliteTable(
  'movement_totals',
  {
    /** `YYYY-MM`. */
    month: text().notNull(),
    type: text().$type<MovementType>().notNull(),
    currency: text().$type<Currency>().notNull(),
    /** Empty for movements without a category. */
    categoryId: text().notNull(),
    amountMinor: integer().notNull(),
    movementCount: integer().notNull(),
    counterAmountMinor: integer().notNull().default(0),
  },
  (table) => [primaryKey({ columns: [table.month, table.type, table.currency, table.categoryId] })],
);

export const recurringRules = sqliteTable('recurring_rules', {
  ...syncColumns,
  template: text({ mode: 'json' }).$type<RecurringRule['template']>().notNull(),
  templateChanges: text({ mode: 'json' }).$type<RecurringRule['templateChanges']>().notNull(),
  frequency: text().$type<RecurringRule['frequency']>().notNull(),
  startDate: text().notNull(),
  endDate: text(),
  lastPostedDate: text(),
  installmentCount: integer(),
});

export const debts = sqliteTable('debts', {
  ...syncColumns,
  direction: text().$type<Debt['direction']>().notNull(),
  counterpart: text().notNull(),
  amountMinor: integer().notNull(),
  currency: text().$type<Currency>().notNull(),
  dueDate: text(),
  status: text().$type<Debt['status']>().notNull(),
  paidAt: text(),
  paidDate: text(),
  date: text(),
  note: text().notNull(),
  searchText: text().notNull(),
});

export const budgets = sqliteTable('budgets', {
  ...syncColumns,
  categoryId: text(),
  amountMinor: integer().notNull(),
  currency: text().$type<Currency>().notNull(),
});
