import { MAX_AMOUNT_MINOR } from '../limits';
import { computeImpliedRate, convertAmount, parseRate, toRateDraft } from './exchange-rate';
import { toAmountDraft } from './format-amount';
import { parseAmountOrZero } from './parse-amount';

/** The three linked fields of an exchange form. Only the two amounts are stored. */
export interface ExchangeDraft {
  usdAmount: string;
  arsAmount: string;
  rate: string;
  /** The one of the two that the user did not type last. */
  derivedField: 'arsAmount' | 'rate';
}

/** Returns `draft` with its `derivedField` computed from the other two, or empty while either is invalid. */
export function completeExchangeDraft<Draft extends ExchangeDraft>(draft: Draft): Draft {
  const usdMinor = parseAmountOrZero(draft.usdAmount);
  if (draft.derivedField === 'rate') {
    const arsMinor = parseAmountOrZero(draft.arsAmount);
    return { ...draft, rate: usdMinor && arsMinor ? toRateDraft(computeImpliedRate(usdMinor, arsMinor)) : '' };
  }
  const usdArs = parseRate(draft.rate);
  const arsMinor = usdArs ? convertAmount(usdMinor, 'USD', usdArs) : 0;
  return { ...draft, arsAmount: arsMinor > 0 && arsMinor <= MAX_AMOUNT_MINOR ? toAmountDraft(arsMinor) : '' };
}
