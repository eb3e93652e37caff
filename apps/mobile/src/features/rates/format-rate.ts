import { CURRENCY_SYMBOLS, groupDigits, toRateDraft } from '@libreta/domain';
import { NUMBER_SEPARATORS } from '../../i18n';

/** Formats the pesos of one dollar, as `$ 1.450,50`. */
export function formatRate(usdArs: string): string {
  const [integerDigits = '', fractionDigits] = toRateDraft(usdArs).split(',');
  const fraction = fractionDigits ? NUMBER_SEPARATORS.decimal + fractionDigits : '';
  return `${CURRENCY_SYMBOLS.ARS}\u00A0${groupDigits(integerDigits, NUMBER_SEPARATORS.grouping)}${fraction}`;
}
