import { CURRENCY_SYMBOLS, type Currency } from './currency';

export interface NumberSeparators {
  decimal: string;
  grouping: string;
}

export interface AmountParts {
  sign: string;
  symbol: string;
  integer: string;
  /** The decimal mark and two digits; empty for a whole amount. */
  fraction: string;
}

export interface AmountFormatOptions {
  hasPlusSign?: boolean;
  /** Adds a word joiner after the sign, where Unicode otherwise allows a sentence to wrap. */
  isInSentence?: boolean;
}

export function groupDigits(digits: string, groupingSeparator: string): string {
  return digits.replace(/\B(?=(\d{3})+$)/g, groupingSeparator);
}

function splitMinorUnits(amountMinor: number, decimalSeparator: string): [integerDigits: string, fraction: string] {
  const digits = String(Math.abs(amountMinor)).padStart(3, '0');
  return [digits.slice(0, -2), digits.endsWith('00') ? '' : decimalSeparator + digits.slice(-2)];
}

export function formatAmountParts(
  amountMinor: number,
  currency: Currency,
  separators: NumberSeparators,
  { hasPlusSign = false }: AmountFormatOptions = {},
): AmountParts {
  const [integerDigits, fraction] = splitMinorUnits(amountMinor, separators.decimal);
  return {
    sign: amountMinor < 0 ? '−' : hasPlusSign && amountMinor > 0 ? '+' : '',
    symbol: CURRENCY_SYMBOLS[currency],
    integer: groupDigits(integerDigits, separators.grouping),
    fraction,
  };
}

/** Formats as `−$ 1.234,56`, with a no-break space after the symbol. */
export function formatAmount(
  amountMinor: number,
  currency: Currency,
  separators: NumberSeparators,
  options?: AmountFormatOptions,
): string {
  const { sign, symbol, integer, fraction } = formatAmountParts(amountMinor, currency, separators, options);
  const joiner = sign && options?.isInSentence ? '\u2060' : '';
  return `${sign}${joiner}${symbol}\u00A0${integer}${fraction}`;
}

/** Returns the ungrouped text with which an amount field opens; `parseAmount` inverts it. */
export function toAmountDraft(amountMinor: number): string {
  return splitMinorUnits(amountMinor, ',').join('');
}
