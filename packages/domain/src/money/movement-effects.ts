import type { Currency } from './currency';
import type { MovementType } from './movement';

export interface MoneyTotals {
  balanceMinor: number;
  savingsMinor: number;
  /** Income minus expense. */
  resultMinor: number;
}

type Sign = -1 | 0 | 1;

/** The sign with which each movement type enters each total. Every total in the app derives from this table. */
export const MOVEMENT_EFFECTS: Record<MovementType, { balance: Sign; savings: Sign; result: Sign }> = {
  income: { balance: 1, savings: 0, result: 1 },
  expense: { balance: -1, savings: 0, result: -1 },
  saving: { balance: -1, savings: 1, result: 0 },
  debt: { balance: 0, savings: 0, result: 0 },
};

/** One movement, or the sum of several that share a type and a currency. */
export interface MovementAmount {
  type: MovementType;
  currency: Currency;
  amountMinor: number;
}

export function computeMoneyTotals(amounts: Iterable<MovementAmount>): Record<Currency, MoneyTotals> {
  const totals = {
    ARS: { balanceMinor: 0, savingsMinor: 0, resultMinor: 0 },
    USD: { balanceMinor: 0, savingsMinor: 0, resultMinor: 0 },
  };
  for (const { type, currency, amountMinor } of amounts) {
    const effect = MOVEMENT_EFFECTS[type];
    totals[currency].balanceMinor += effect.balance * amountMinor;
    totals[currency].savingsMinor += effect.savings * amountMinor;
    totals[currency].resultMinor += effect.result * amountMinor;
  }
  return totals;
}
