export const CURRENCIES = ['ARS', 'USD'] as const;
export type Currency = (typeof CURRENCIES)[number];

export const CURRENCY_SYMBOLS: Record<Currency, string> = { ARS: '$', USD: 'US$' };

export function getOtherCurrency(currency: Currency): Currency {
  return currency === 'ARS' ? 'USD' : 'ARS';
}

export interface CurrencyAmount {
  currency: Currency;
  amountMinor: number;
}

/** Returns one total for each currency that `amounts` contains. */
export function sumByCurrency(amounts: readonly CurrencyAmount[]): CurrencyAmount[] {
  return CURRENCIES.map((currency) => ({
    currency,
    amountMinor: amounts.reduce((total, amount) => total + (amount.currency === currency ? amount.amountMinor : 0), 0),
  })).filter(({ amountMinor }) => amountMinor > 0);
}
