import type { Preferences } from '../account/preferences';
import type { CalendarDate } from '../dates/calendar-date';
import { getDateInTimeZone } from '../dates/time-zone';
import { CodedError } from '../errors';
import { getOtherCurrency, type Currency } from './currency';
import { parseAmount } from './parse-amount';

const MAX_FRESH_RATE_AGE_MS = 24 * 60 * 60 * 1_000;
const RATE_SCALE = 10_000n;

/** The rate that the operator set. */
export interface ExchangeRate {
  date: CalendarDate;
  /** Pesos per dollar as an exact decimal with a point and up to four decimals. */
  usdArs: string;
  fetchedAt: string;
}

export interface LatestRateResponse {
  rate: ExchangeRate | null;
}

export interface AppliedRate extends ExchangeRate {
  source: 'operator' | 'user';
  /** True once the rate is more than 24 hours old. */
  isStale: boolean;
}

/** Totals of `currency` alone or, when `usdArs` is present, of both currencies converted to `currency`. */
export interface CurrencyView {
  currency: Currency;
  usdArs?: string;
}

type OwnRateFields = Pick<Preferences, 'ownUsdArs' | 'ownRateSetAt' | 'timeZone'>;

/** Divides by a positive `divisor`, rounding half away from zero. */
function divideRounded(dividend: bigint, divisor: bigint): bigint {
  return (2n * dividend + (dividend < 0n ? -divisor : divisor)) / (2n * divisor);
}

function formatHundredths(hundredths: number | bigint): string {
  return String(hundredths).padStart(3, '0').replace(/\d\d$/, '.$&');
}

/** Returns `usdArs` for `text`, which is written like an amount or with exactly four decimals; null when invalid. */
export function parseRate(text: string): string | null {
  const [, amountText = text, extraDecimals = ''] = /^(.*[.,]\d\d)(\d\d)$/.exec(text.trim()) ?? [];
  const parsedAmount = parseAmount(amountText);
  return parsedAmount.ok ? formatHundredths(parsedAmount.amountMinor) + extraDecimals : null;
}

/** Returns the ungrouped text with which a rate field opens: no decimals, two or four. `parseRate` inverts it. */
export function toRateDraft(usdArs: string): string {
  const [integerDigits, fractionDigits = ''] = usdArs.split('.');
  return `${integerDigits},${fractionDigits.padEnd(4, '0')}`.replace(/,0000$|00$/, '');
}

/** Converts `amountMinor` from `sourceCurrency` to the other currency, rounding once, half away from zero. */
export function convertAmount(amountMinor: number, sourceCurrency: Currency, usdArs: string): number {
  const [integerDigits, fractionDigits = ''] = usdArs.split('.');
  const scaledRate = BigInt(`${integerDigits}${fractionDigits.padEnd(4, '0')}`);
  const [multiplier, divisor] = sourceCurrency === 'USD' ? [scaledRate, RATE_SCALE] : [RATE_SCALE, scaledRate];
  return Number(divideRounded(BigInt(amountMinor) * multiplier, divisor));
}

/** Returns the pesos per dollar of an exchange, to two decimals. `usdMinor` must be positive. */
export function computeImpliedRate(usdMinor: number, arsMinor: number): string {
  return formatHundredths(divideRounded(BigInt(arsMinor) * 100n, BigInt(usdMinor)));
}

/** Returns the total that `view` shows, given each currency's own. Throws `total_too_large` past 2^53 minor units. */
export function combineTotals(view: CurrencyView, getTotalMinor: (currency: Currency) => number): number {
  const otherCurrency = getOtherCurrency(view.currency);
  const convertedMinor = view.usdArs ? convertAmount(getTotalMinor(otherCurrency), otherCurrency, view.usdArs) : 0;
  const totalMinor = getTotalMinor(view.currency) + convertedMinor;
  if (!Number.isSafeInteger(totalMinor)) {
    throw new CodedError('total_too_large', `The total in currency=${view.currency} exceeds 2^53 minor units`);
  }
  return totalMinor;
}

export function getOwnRate({ ownUsdArs, ownRateSetAt, timeZone }: OwnRateFields): ExchangeRate | null {
  if (!ownUsdArs || !ownRateSetAt) return null;
  return { usdArs: ownUsdArs, fetchedAt: ownRateSetAt, date: getDateInTimeZone(Date.parse(ownRateSetAt), timeZone) };
}

/** Returns the newer of the two rates, `ownRate` on a tie, or null when there is neither. */
export function selectAppliedRate(
  operatorRate: ExchangeRate | null,
  ownRate: ExchangeRate | null,
  nowMs: number,
): AppliedRate | null {
  const rate = operatorRate && (!ownRate || operatorRate.fetchedAt > ownRate.fetchedAt) ? operatorRate : ownRate;
  if (!rate) return null;
  const isStale = nowMs - Date.parse(rate.fetchedAt) > MAX_FRESH_RATE_AGE_MS;
  return { ...rate, source: rate === ownRate ? 'user' : 'operator', isStale };
}
