import { array, object, type InferType } from 'yup';
import { syncRecordFields, type EntityDefinition } from '../sync/entity-definition';
import { createEnumField, createIntegerField, dateField, timestampField } from '../validation/fields';
import { movementSchema } from './movement';

export const RULE_FREQUENCIES = ['weekly', 'monthly', 'yearly'] as const;
export type RuleFrequency = (typeof RULE_FREQUENCIES)[number];

const movementTemplateSchema = movementSchema
  .pick(['amountMinor', 'currency', 'categoryId', 'note'])
  .shape({ type: createEnumField(['expense', 'income', 'saving', 'debt']) })
  .exact()
  .defined();
export type MovementTemplate = InferType<typeof movementTemplateSchema>;

const templateChangeSchema = object({
  template: movementTemplateSchema,
  /** The change applies to occurrences strictly after this date. */
  afterDate: dateField,
  updatedAt: timestampField,
})
  .exact()
  .defined();
export type TemplateChange = InferType<typeof templateChangeSchema>;

export const recurringRuleSchema = object({
  ...syncRecordFields,
  template: movementTemplateSchema,
  templateChanges: array(templateChangeSchema).defined().max(2_000),
  frequency: createEnumField(RULE_FREQUENCIES),
  startDate: dateField,
  endDate: dateField.nullable(),
  lastPostedDate: dateField.nullable(),
  /** Makes the rule an installment plan: the template's amount is the total, split among this many postings. */
  installmentCount: createIntegerField(2, 360).nullable(),
});
export type RecurringRule = InferType<typeof recurringRuleSchema>;

export const recurringRuleDefinition = {
  schema: recurringRuleSchema,
  defaults: { templateChanges: [], endDate: null, lastPostedDate: null, installmentCount: null },
  serverOwnedFields: ['lastPostedDate'],
} satisfies EntityDefinition<RecurringRule>;
