export const CURRENCIES = ['ARS', 'USD'] as const;
export type Currency = (typeof CURRENCIES)[number];

export const CURRENCY_SYMBOLS: Record<Currency, string> = { ARS: '$', USD: 'US$' };

export function getOtherCurrency(currency: Currency): Currency {
  return currency === 'ARS' ? 'USD' : 'ARS';
}
