import { getOtherCurrency, type Currency } from './currency';
import type { MovementType } from './movement';

export interface MoneyTotals {
  balanceMinor: number;
  savingsMinor: number;
  /** Income minus expense. */
  resultMinor: number;
}

type Sign = -1 | 0 | 1;

export interface MovementEffect {
  balance: Sign;
  savings: Sign;
  result: Sign;
  /** Applies to `counterAmountMinor`, in the balance of the other currency. */
  counterBalance: Sign;
}

/** The sign with which each movement type enters each total. Every total in the app derives from this table. */
export const MOVEMENT_EFFECTS: Record<MovementType, MovementEffect> = {
  income: { balance: 1, savings: 0, result: 1, counterBalance: 0 },
  expense: { balance: -1, savings: 0, result: -1, counterBalance: 0 },
  saving: { balance: -1, savings: 1, result: 0, counterBalance: 0 },
  debt: { balance: 0, savings: 0, result: 0, counterBalance: 0 },
  withdrawal: { balance: 1, savings: -1, result: 0, counterBalance: 0 },
  balance_increase: { balance: 1, savings: 0, result: 0, counterBalance: 0 },
  balance_decrease: { balance: -1, savings: 0, result: 0, counterBalance: 0 },
  savings_increase: { balance: 0, savings: 1, result: 0, counterBalance: 0 },
  savings_decrease: { balance: 0, savings: -1, result: 0, counterBalance: 0 },
  usd_purchase: { balance: 1, savings: 0, result: 0, counterBalance: -1 },
  usd_sale: { balance: -1, savings: 0, result: 0, counterBalance: 1 },
  usd_purchase_to_savings: { balance: 0, savings: 1, result: 0, counterBalance: -1 },
  usd_sale_from_savings: { balance: 0, savings: -1, result: 0, counterBalance: 1 },
};

/** One movement, or the sum of several that share a type and a currency. */
export interface MovementAmount {
  type: MovementType;
  currency: Currency;
  amountMinor: number;
  counterAmountMinor?: number | null;
}

export function computeMoneyTotals(amounts: Iterable<MovementAmount>): Record<Currency, MoneyTotals> {
  const totals = {
    ARS: { balanceMinor: 0, savingsMinor: 0, resultMinor: 0 },
    USD: { balanceMinor: 0, savingsMinor: 0, resultMinor: 0 },
  };
  for (const { type, currency, amountMinor, counterAmountMinor } of amounts) {
    const effect = MOVEMENT_EFFECTS[type];
    totals[currency].balanceMinor += effect.balance * amountMinor;
    totals[currency].savingsMinor += effect.savings * amountMinor;
    totals[currency].resultMinor += effect.result * amountMinor;
    totals[getOtherCurrency(currency)].balanceMinor += effect.counterBalance * (counterAmountMinor ?? 0);
  }
  return totals;
}
