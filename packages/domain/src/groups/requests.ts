import { object, type InferType } from 'yup';
import { MAX_AMOUNT_MINOR, MAX_GROUP_MEMBER_COUNT } from '../limits';
import {
  amountMinorField,
  booleanField,
  createEnumField,
  createIntegerField,
  createListField,
  createRequiredTextField,
  createStringField,
  currencyField,
  dateField,
  idField,
} from '../validation/fields';
import { isJoinCode, normalizeJoinCode } from './join-code';
import { SPLIT_MODES, TOTAL_BASIS_POINTS } from './splits';

const nameField = createRequiredTextField(60);

export const newGroupSchema = object({
  id: idField,
  name: nameField,
  currency: currencyField,
  /** The server replaces a code that is absent, malformed or taken. */
  joinCode: createRequiredTextField(64).optional(),
});
export type NewGroup = InferType<typeof newGroupSchema>;

export const groupNameSchema = newGroupSchema.pick(['name']);

export const joinRequestSchema = object({
  code: createStringField('join_code_invalid', (text) => isJoinCode(normalizeJoinCode(text))),
  /** The guest whose history the joining user takes over. */
  guestMemberId: idField.nullable().optional(),
});
export type JoinRequest = InferType<typeof joinRequestSchema>;

export const guestSchema = object({ id: idField, guestName: nameField });
export type Guest = InferType<typeof guestSchema>;

export const guestNameSchema = guestSchema.pick(['guestName']);

/** An alias has 6 to 20 letters, digits, points or hyphens; a CBU or CVU has 22 digits; empty text clears it. */
const PAYMENT_ALIAS_PATTERN = /^(?:[A-Za-z0-9.-]{6,20}|\d{22})?$/;

/** What a member sets for themselves in one group. An omitted field keeps its value. */
export const membershipSchema = object({
  paymentAlias: createStringField('payment_alias_invalid', (text) => PAYMENT_ALIAS_PATTERN.test(text)).optional(),
  countsShareAsSpending: booleanField.optional(),
  shareCategoryId: idField.nullable().optional(),
});
export type MembershipChanges = InferType<typeof membershipSchema>;

export const sharedExpenseSchema = object({
  id: idField,
  description: createRequiredTextField(200),
  amountMinor: amountMinorField,
  payerMemberId: idField,
  splitMode: createEnumField(SPLIT_MODES),
  date: dateField,
  participants: createListField(
    object({
      memberId: idField,
      shareMinor: createIntegerField(0, MAX_AMOUNT_MINOR).optional(),
      basisPoints: createIntegerField(0, TOTAL_BASIS_POINTS).optional(),
    }),
    MAX_GROUP_MEMBER_COUNT,
    'too_many_members',
  ),
});
export type SharedExpenseInput = InferType<typeof sharedExpenseSchema>;

export const expenseEditSchema = sharedExpenseSchema.omit(['id']).shape({
  /** The version that the edit started from. The edit is refused when the stored one differs. */
  version: createIntegerField(1, Number.MAX_SAFE_INTEGER).optional(),
});
export type ExpenseEdit = InferType<typeof expenseEditSchema>;

export const groupPaymentSchema = object({
  id: idField,
  fromMemberId: idField,
  toMemberId: idField.test(
    'payment_to_self',
    'payment_to_self',
    (toMemberId, { parent }) => toMemberId !== (parent as { fromMemberId: unknown }).fromMemberId,
  ),
  amountMinor: amountMinorField,
  date: dateField,
});
export type GroupPaymentInput = InferType<typeof groupPaymentSchema>;
