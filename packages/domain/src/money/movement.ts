import { object, type InferType } from 'yup';
import { EPOCH_TIMESTAMP, syncRecordFields, type EntityDefinition } from '../sync/entity-definition';
import {
  amountMinorField,
  createEnumField,
  createTextField,
  currencyField,
  dateField,
  idField,
  timestampField,
} from '../validation/fields';

export const MOVEMENT_TYPES = ['expense', 'income', 'saving', 'debt'] as const;
export type MovementType = (typeof MOVEMENT_TYPES)[number];

export const movementSchema = object({
  ...syncRecordFields,
  type: createEnumField(MOVEMENT_TYPES),
  amountMinor: amountMinorField,
  currency: currencyField,
  categoryId: idField.nullable(),
  date: dateField,
  note: createTextField(200),
  recurringRuleId: idField.nullable(),
  /** The paid debt that produces this movement. */
  debtId: idField.nullable(),
  /** Orders the movements of one day. */
  createdAt: timestampField,
});
export type Movement = InferType<typeof movementSchema>;

export const movementDefinition = {
  schema: movementSchema,
  defaults: { categoryId: null, note: '', recurringRuleId: null, debtId: null, createdAt: EPOCH_TIMESTAMP },
} satisfies EntityDefinition<Movement>;
