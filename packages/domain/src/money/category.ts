import { object, type InferType } from 'yup';
import { syncRecordFields, type EntityDefinition } from '../sync/entity-definition';
import { colorField, createEnumField, createRequiredTextField } from '../validation/fields';

export const CATEGORY_KINDS = ['expense', 'income', 'saving'] as const;
export type CategoryKind = (typeof CATEGORY_KINDS)[number];

export const categorySchema = object({
  ...syncRecordFields,
  name: createRequiredTextField(30),
  kind: createEnumField(CATEGORY_KINDS),
  color: colorField,
  icon: createRequiredTextField(40),
});
export type Category = InferType<typeof categorySchema>;

export const categoryDefinition = {
  schema: categorySchema,
  defaults: { icon: 'pricetag' },
} satisfies EntityDefinition<Category>;
