import { MAX_AMOUNT_MINOR } from '../limits';

type AmountErrorCode = 'amount_not_positive' | 'amount_too_large' | 'amount_invalid';
export type ParsedAmount = { ok: true; amountMinor: number } | { ok: false; code: AmountErrorCode };

const CURRENCY_MARK = /^([+\-−]?)\s*(?:US\$|U\$[SD]|AR\$|USD|ARS|\$)|(?:USD|ARS|\$)$/gi;
const DECIMAL_SUFFIX = /([.,])(\d{0,2})$/;
const INTEGER_PART = /^(?:\d*|[1-9]\d{0,2}([.,\s])\d{3}(?:\1\d{3})*)$/;

/** Removes a leading or trailing currency symbol or code and the space around it, keeping the sign. */
export function removeCurrencyMark(text: string): string {
  return text
    .trim()
    .replace(CURRENCY_MARK, '$1')
    .replace(/^([+\-−])\s+/, '$1')
    .trim();
}

/**
 * Parses an amount written in any locale. The last separator is the decimal mark when up to two digits
 * follow it, and a thousands separator when exactly three do.
 */
export function parseAmount(text: string): ParsedAmount {
  const signedText = removeCurrencyMark(text);
  const unsignedText = signedText.replace(/^[+\-−]/, '');
  const [decimalSuffix = '', decimalMark, fractionDigits = ''] = DECIMAL_SUFFIX.exec(unsignedText) ?? [];
  const integerMatch = INTEGER_PART.exec(unsignedText.slice(0, unsignedText.length - decimalSuffix.length));
  if (!integerMatch || (decimalMark && integerMatch[1] === decimalMark)) return { ok: false, code: 'amount_invalid' };

  const amountMinor = Number(integerMatch[0].replace(/\D/g, '') + fractionDigits.padEnd(2, '0'));
  if (amountMinor === 0 || /^[-−]/.test(signedText)) return { ok: false, code: 'amount_not_positive' };
  if (amountMinor > MAX_AMOUNT_MINOR) return { ok: false, code: 'amount_too_large' };
  return { ok: true, amountMinor };
}

/** Returns the minor units of `text`, or 0 while it is not a valid amount. */
export function parseAmountOrZero(text: string): number {
  const parsedAmount = parseAmount(text);
  return parsedAmount.ok ? parsedAmount.amountMinor : 0;
}
