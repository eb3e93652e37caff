import { v5 as createUuidV5 } from 'uuid';
import { object, type InferType } from 'yup';
import type { CalendarDate } from '../dates/calendar-date';
import { getTimestampDate } from '../dates/time-zone';
import { EPOCH_TIMESTAMP, syncRecordFields, type EntityDefinition } from '../sync/entity-definition';
import {
  amountMinorField,
  createEnumField,
  createRequiredTextField,
  createTextField,
  currencyField,
  dateField,
  timestampField,
} from '../validation/fields';
import { movementDefinition, type Movement } from './movement';

export const DEBT_DIRECTIONS = ['i_owe', 'owed_to_me'] as const;
export type DebtDirection = (typeof DEBT_DIRECTIONS)[number];

export const debtSchema = object({
  ...syncRecordFields,
  direction: createEnumField(DEBT_DIRECTIONS),
  counterpart: createRequiredTextField(60),
  amountMinor: amountMinorField,
  currency: currencyField,
  dueDate: dateField.nullable(),
  status: createEnumField(['open', 'paid']),
  paidAt: timestampField.nullable(),
  /** The day of `paidAt` in the user's zone at that moment, so that travelling never moves the payment. */
  paidDate: dateField.nullable(),
  /** The day on which the debt arose. */
  date: dateField.nullable(),
  note: createTextField(200),
});
export type Debt = InferType<typeof debtSchema>;

export const debtDefinition = {
  schema: debtSchema,
  defaults: { dueDate: null, paidAt: null, paidDate: null, date: null, note: '' },
} satisfies EntityDefinition<Debt>;

/** The type of the movement when the money is lent or borrowed, and when it is paid back. The two cancel out. */
export const DEBT_MOVEMENT_TYPES = {
  i_owe: { loan: 'income', payment: 'expense' },
  owed_to_me: { loan: 'expense', payment: 'income' },
} as const;

/** The day under which `debt` is listed among the movements. */
export function getDebtDate(debt: Debt): CalendarDate {
  return debt.date ?? getTimestampDate(debt.updatedAt);
}

/** A paid debt produces one movement; an open or deleted debt produces none. */
export function produceDebtMovements(debt: Debt): Movement[] {
  if (debt.deleted || debt.status !== 'paid') return [];
  const paidAt = debt.paidAt ?? debt.updatedAt;
  return [
    {
      ...movementDefinition.defaults,
      id: createUuidV5('payment', debt.id),
      updatedAt: EPOCH_TIMESTAMP,
      deleted: false,
      type: DEBT_MOVEMENT_TYPES[debt.direction].payment,
      amountMinor: debt.amountMinor,
      currency: debt.currency,
      date: debt.paidDate ?? getTimestampDate(paidAt),
      note: debt.counterpart,
      debtId: debt.id,
      createdAt: paidAt,
    },
  ];
}
