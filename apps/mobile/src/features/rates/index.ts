export {
  CURRENCY_SELECTIONS,
  useCurrencyOptions,
  useCurrencyViews,
  type CurrencySelection,
} from './currency-selection';
export { RateCaption } from './rate-caption';
export { RateScreen } from './rate-form';
export { RateSettingsRow } from './rate-settings-row';
export { useRateRefresh } from './use-rate-refresh';
