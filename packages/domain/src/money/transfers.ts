import { v5 as createUuidV5 } from 'uuid';
import { string } from 'yup';
import { CodedError } from '../errors';
import { MAX_AMOUNT_MINOR } from '../limits';
import { ADJUSTMENT_TYPES, EXCHANGE_TYPES, type Movement, type MovementType } from './movement';
import { MOVEMENT_EFFECTS } from './movement-effects';
import { parseAmount } from './parse-amount';

// A transfer is a movement that changes the balance or the savings and leaves the month result alone.

export const TRANSFER_KINDS = ['exchange', 'withdrawal', 'adjustment'] as const;
export type TransferKind = (typeof TRANSFER_KINDS)[number];

export const TRANSFER_TYPES: Record<TransferKind, readonly MovementType[]> = {
  exchange: EXCHANGE_TYPES,
  withdrawal: ['withdrawal'],
  adjustment: ADJUSTMENT_TYPES,
};

/** The two totals that hold money. */
export const FUNDS = ['balance', 'savings'] as const;
export type Fund = (typeof FUNDS)[number];

export interface FundChange {
  fund: Fund;
  direction: 'increase' | 'decrease';
}

type TypesByFundChange = Record<Fund, Record<FundChange['direction'], MovementType>>;

const ADJUSTMENT_TYPES_BY_FUND: TypesByFundChange = {
  balance: { increase: 'balance_increase', decrease: 'balance_decrease' },
  savings: { increase: 'savings_increase', decrease: 'savings_decrease' },
};

/** The fund and the direction are those of the dollars. */
export const EXCHANGE_TYPES_BY_FUND: TypesByFundChange = {
  balance: { increase: 'usd_purchase', decrease: 'usd_sale' },
  savings: { increase: 'usd_purchase_to_savings', decrease: 'usd_sale_from_savings' },
};

/** Returns what the `amountMinor` of an adjustment or an exchange of `type` changes. */
export function getFundChange(type: MovementType): FundChange {
  const fund = MOVEMENT_EFFECTS[type].savings === 0 ? 'balance' : 'savings';
  return { fund, direction: MOVEMENT_EFFECTS[type][fund] > 0 ? 'increase' : 'decrease' };
}

/** Returns the adjustment that takes `fund` from `currentMinor` to `targetMinor`, or null when they are equal. */
export function computeAdjustment(
  fund: Fund,
  currentMinor: number,
  targetMinor: number,
): Pick<Movement, 'type' | 'amountMinor'> | null {
  const amountMinor = Math.abs(targetMinor - currentMinor);
  if (amountMinor === 0) return null;
  if (amountMinor > MAX_AMOUNT_MINOR) {
    throw new CodedError('adjustment_too_large', `The adjustment of fund=${fund} exceeds ${MAX_AMOUNT_MINOR}`);
  }
  return { type: ADJUSTMENT_TYPES_BY_FUND[fund][targetMinor > currentMinor ? 'increase' : 'decrease'], amountMinor };
}

export type Adjustment = Pick<Movement, 'type' | 'amountMinor' | 'currency' | 'date' | 'note'>;

/**
 * Derived from every field that the user sees: equal adjustments from two offline devices are one record, and different
 * ones never replace each other. `repeatIndex` separates equal adjustments that one device makes in a day.
 */
export function createAdjustmentId(userId: string, adjustment: Adjustment, repeatIndex: number): string {
  const { type, amountMinor, currency, date, note } = adjustment;
  return createUuidV5(JSON.stringify([type, amountMinor, currency, date, note, repeatIndex]), userId);
}

/** The text of the amount that a fund holds: like `amountDraftField`, and an explicit zero is valid. */
export const fundAmountDraftField = string()
  .defined()
  .test('fundAmount', (text, context) => {
    const parsedAmount = parseAmount(text);
    if (parsedAmount.ok) return true;
    if (parsedAmount.code !== 'amount_not_positive') return context.createError({ message: parsedAmount.code });
    return (text.includes('0') && !/[1-9]/.test(text)) || context.createError({ message: 'fund_amount_required' });
  });
