import { object, type InferType } from 'yup';
import { syncRecordFields, type EntityDefinition } from '../sync/entity-definition';
import { amountMinorField, currencyField, idField } from '../validation/fields';

/** A monthly limit on the expenses of one category, or on all of them when `categoryId` is null. */
export const budgetSchema = object({
  ...syncRecordFields,
  categoryId: idField.nullable(),
  amountMinor: amountMinorField,
  currency: currencyField,
});
export type Budget = InferType<typeof budgetSchema>;

export const budgetDefinition = {
  schema: budgetSchema,
  defaults: { categoryId: null },
} satisfies EntityDefinition<Budget>;
