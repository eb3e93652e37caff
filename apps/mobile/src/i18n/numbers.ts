import {
  formatAmount,
  groupDigits,
  type AmountFormatOptions,
  type Currency,
  type NumberSeparators,
} from '@libreta/domain';
import { getLocales } from 'expo-localization';

const [deviceLocale] = getLocales();

/** Separators follow the device's region, whatever the app's language. */
export const NUMBER_SEPARATORS: NumberSeparators = {
  decimal: deviceLocale.decimalSeparator || ',',
  grouping: deviceLocale.digitGroupingSeparator || '.',
};

export function formatMoney(amountMinor: number, currency: Currency, options?: AmountFormatOptions): string {
  return formatAmount(amountMinor, currency, NUMBER_SEPARATORS, options);
}

/** The label of a save button: `label` alone until `amountMinor` is above zero. */
export function formatLabelWithAmount(label: string, amountMinor: number, currency: Currency): string {
  return amountMinor > 0 ? `${label} · ${formatMoney(amountMinor, currency)}` : label;
}

/** For quantities other than money, such as counts, distances and calories. */
export function formatNumber(value: number, fractionDigitCount = 0): string {
  const [integerDigits = '', fractionDigits] = value.toFixed(fractionDigitCount).split('.');
  const integer = groupDigits(integerDigits, NUMBER_SEPARATORS.grouping).replace('-', '−');
  return fractionDigits ? integer + NUMBER_SEPARATORS.decimal + fractionDigits : integer;
}
