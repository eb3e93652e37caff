import { object, type InferType } from 'yup';
import { syncRecordFields, type EntityDefinition } from '../sync/entity-definition';
import { createEnumField, createIntegerField, createListField, dateField, timestampField } from '../validation/fields';
import { movementSchema } from './movement';

export const RULE_FREQUENCIES = ['weekly', 'monthly', 'yearly'] as const;
export type RuleFrequency = (typeof RULE_FREQUENCIES)[number];

/** The types of the Movement form, which are also those that a rule can post. */
export const TEMPLATE_TYPES = ['expense', 'income', 'saving', 'debt'] as const;

const movementTemplateSchema = movementSchema
  .pick(['amountMinor', 'currency', 'categoryId', 'note'])
  .shape({ type: createEnumField(TEMPLATE_TYPES) })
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

export const installmentCountField = createIntegerField(2, 360);

/** Every installment must be at least one minor unit. The other fields of `rule` may themselves be invalid. */
function coversInstallments(
  rule: Partial<Record<'template' | 'templateChanges', unknown>>,
  installmentCount: number,
): boolean {
  type TemplateHolder = { template?: { amountMinor?: unknown } | null } | null;
  const holders = [rule, rule.templateChanges].flat() as TemplateHolder[];
  return holders
    .map((holder) => holder?.template?.amountMinor)
    .every((totalMinor) => typeof totalMinor !== 'number' || totalMinor >= installmentCount);
}

export const recurringRuleSchema = object({
  ...syncRecordFields,
  template: movementTemplateSchema,
  templateChanges: createListField(templateChangeSchema, 2_000),
  frequency: createEnumField(RULE_FREQUENCIES),
  startDate: dateField,
  endDate: dateField.nullable(),
  lastPostedDate: dateField.nullable(),
  /** Makes the rule an installment plan: the template's amount is the total, split among this many postings. */
  installmentCount: installmentCountField
    .nullable()
    .test(
      'installment_too_small',
      'installment_too_small',
      (count, { parent }) => !count || coversInstallments(parent, count),
    ),
});
export type RecurringRule = InferType<typeof recurringRuleSchema>;

export const recurringRuleDefinition = {
  schema: recurringRuleSchema,
  defaults: { templateChanges: [], endDate: null, lastPostedDate: null, installmentCount: null },
  serverOwnedFields: ['lastPostedDate'],
} satisfies EntityDefinition<RecurringRule>;
