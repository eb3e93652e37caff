import { CURRENCY_SYMBOLS, type Currency, type Language } from '@libreta/domain';

/** One suffix per power of a thousand. A Spanish "billón" is 10^12. */
const MAGNITUDE_SUFFIXES: Record<Language, string[]> = {
  en: ['', 'K', 'M', 'B', 'T'],
  es: ['', '\u00A0mil', '\u00A0M', '\u00A0mil\u00A0M', '\u00A0B'],
};

/** Abbreviates an amount to three significant digits, as `$ 1,25 M`. */
export function formatCompactAmount(
  amountMinor: number,
  currency: Currency,
  language: Language,
  decimalSeparator: string,
): string {
  const suffixes = MAGNITUDE_SUFFIXES[language];
  const majorUnits = Number(Math.abs(amountMinor).toPrecision(3)) / 100;
  const exponent = Math.min(suffixes.length - 1, Math.floor((String(Math.floor(majorUnits)).length - 1) / 3));
  const digits = String(Number((majorUnits / 1_000 ** exponent).toFixed(2))).replace('.', decimalSeparator);
  return `${amountMinor < 0 ? '−' : ''}${CURRENCY_SYMBOLS[currency]}\u00A0${digits}${suffixes[exponent]}`;
}

/** Returns the whole percentage that `part` is of `total`. Rounding never turns a part into nothing or everything. */
export function formatShare(part: number, total: number): string {
  const percent = part > 0 ? Math.round((part / total) * 100) : 0;
  if (percent === 0 && part > 0) return '<1';
  return percent === 100 && part < total ? '>99' : String(percent);
}
