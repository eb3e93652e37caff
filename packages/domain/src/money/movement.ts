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

/** Corrections that bring the balance or the savings to what the user says they have. */
export const ADJUSTMENT_TYPES = [
  'balance_increase',
  'balance_decrease',
  'savings_increase',
  'savings_decrease',
] as const;

/** `amountMinor` is the dollars, which enter or leave the balance or the savings; `counterAmountMinor` is the pesos. */
export const EXCHANGE_TYPES = ['usd_purchase', 'usd_sale', 'usd_purchase_to_savings', 'usd_sale_from_savings'] as const;

export const MOVEMENT_TYPES = [
  'expense',
  'income',
  'saving',
  'debt',
  'withdrawal',
  ...ADJUSTMENT_TYPES,
  ...EXCHANGE_TYPES,
] as const;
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
  counterAmountMinor: amountMinorField
    .nullable()
    .test('exchange_invalid', 'exchange_invalid', (amountMinor, { parent }) => {
      const { type, currency } = parent as Record<string, unknown>;
      const isExchange = EXCHANGE_TYPES.some((exchangeType) => exchangeType === type);
      return isExchange ? amountMinor !== null && currency === 'USD' : amountMinor === null;
    }),
  /** Such as `1/3`, on a posting of an installment plan. */
  installmentLabel: createTextField(9).nullable(),
  /** The import that created this movement. */
  importId: idField.nullable(),
  /** Set on the user's share of an expense of this group. The server writes such a movement; devices only pull it. */
  groupId: idField.nullable(),
});
export type Movement = InferType<typeof movementSchema>;

export const movementDefinition = {
  schema: movementSchema,
  defaults: {
    categoryId: null,
    note: '',
    recurringRuleId: null,
    debtId: null,
    createdAt: EPOCH_TIMESTAMP,
    counterAmountMinor: null,
    installmentLabel: null,
    importId: null,
    groupId: null,
  },
  serverOwnedFields: ['groupId'],
} satisfies EntityDefinition<Movement>;
