import { CURRENCIES, getOtherCurrency, type CurrencyView } from '@libreta/domain';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { usePreferences } from '../../state';
import type { Option } from '../../ui';
import { useRates } from './queries';
import { useTranslate } from './translations';

export const CURRENCY_SELECTIONS = [...CURRENCIES, 'total'] as const;
export type CurrencySelection = (typeof CURRENCY_SELECTIONS)[number];

export function useCurrencyOptions(): Option<CurrencySelection>[] {
  const t = useTranslate();
  return CURRENCY_SELECTIONS.map((value) => ({
    value,
    label: value === 'total' ? t('total') : value,
    subtitle: t(`${value}Description`),
  }));
}

/**
 * Returns the totals to show for `selection`, or undefined while the rate loads. `total` is one view converted to the
 * default currency or, without a rate, one view per currency.
 */
export function useCurrencyViews(selection: CurrencySelection): CurrencyView[] | undefined {
  const { defaultCurrency } = usePreferences();
  const { data: rates, error } = useRates(selection === 'total' ? undefined : skipToken);
  if (selection !== 'total') return [{ currency: selection }];
  if (rates?.appliedRate) return [{ currency: defaultCurrency, usdArs: rates.appliedRate.usdArs }];
  return rates || error ? [{ currency: defaultCurrency }, { currency: getOtherCurrency(defaultCurrency) }] : undefined;
}
