import { array, object, type InferType } from 'yup';
import { syncRecordFields, type EntityDefinition } from '../sync/entity-definition';
import { createEnumField, dateField, timestampField } from '../validation/fields';
import { movementSchema } from './movement';

export const RULE_FREQUENCIES = ['weekly', 'monthly', 'yearly'] as const;
export type RuleFrequency = (typeof RULE_FREQUENCIES)[number];

const movementTemplateSchema = movementSchema
  .pick(['type', 'amountMinor', 'currency', 'categoryId', 'note'])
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
});
export type RecurringRule = InferType<typeof recurringRuleSchema>;

export const recurringRuleDefinition = {
  schema: recurringRuleSchema,
  defaults: { templateChanges: [], endDate: null, lastPostedDate: null },
  serverOwnedFields: ['lastPostedDate'],
} satisfies EntityDefinition<RecurringRule>;
