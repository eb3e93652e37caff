import { MAX_AMOUNT_MINOR } from '../limits';
import { computeImpliedRate, convertAmount, parseRate, toRateDraft } from './exchange-rate';
import { toAmountDraft } from './format-amount';
import { parseAmountOrZero } from './parse-amount';

export type ExchangeField = 'usdAmount' | 'arsAmount' | 'rate';

/** The three linked fields of an exchange form. Only the two amounts are stored. */
export interface ExchangeDraft extends Record<ExchangeField, string> {
  /** The field that is computed from the other two. */
  derivedField: ExchangeField;
}

/** Returns the text of the `derivedField` of `draft`; it is empty while either other field is invalid. */
function computeDerivedText({ usdAmount, arsAmount, rate, derivedField }: ExchangeDraft): string {
  const amountsMinor = { USD: parseAmountOrZero(usdAmount), ARS: parseAmountOrZero(arsAmount) };
  if (derivedField === 'rate') {
    return amountsMinor.USD && amountsMinor.ARS
      ? toRateDraft(computeImpliedRate(amountsMinor.USD, amountsMinor.ARS))
      : '';
  }
  const usdArs = parseRate(rate);
  const sourceCurrency = derivedField === 'arsAmount' ? 'USD' : 'ARS';
  const convertedMinor = usdArs ? convertAmount(amountsMinor[sourceCurrency], sourceCurrency, usdArs) : 0;
  return convertedMinor > 0 && convertedMinor <= MAX_AMOUNT_MINOR ? toAmountDraft(convertedMinor) : '';
}

/** Dollars that the user typed are never overwritten. */
function selectDerivedField(draft: ExchangeDraft, editedField: ExchangeField): ExchangeField {
  const isUsdDerived = draft.derivedField === 'usdAmount';
  if (editedField === 'usdAmount') return isUsdDerived ? 'rate' : draft.derivedField;
  const otherField = editedField === 'rate' ? 'arsAmount' : 'rate';
  return isUsdDerived || (draft.usdAmount === '' && draft[otherField] !== '') ? 'usdAmount' : otherField;
}

/** Returns `draft` with `text` in `editedField`, and one of the other two fields recomputed. */
export function applyExchangeEdit(draft: ExchangeDraft, editedField: ExchangeField, text: string): ExchangeDraft {
  const derivedField = selectDerivedField(draft, editedField);
  const editedDraft = { ...draft, [editedField]: text, derivedField };
  return { ...editedDraft, [derivedField]: computeDerivedText(editedDraft) };
}

/** Returns the draft of a stored exchange, or an empty one without the amounts. */
export function createExchangeDraft(usdMinor?: number, arsMinor?: number | null): ExchangeDraft {
  const [usdAmount = '', arsAmount = ''] = [usdMinor, arsMinor].map((amountMinor) =>
    amountMinor ? toAmountDraft(amountMinor) : '',
  );
  const draft = { usdAmount, arsAmount, rate: '', derivedField: 'rate' } as const;
  return { ...draft, rate: computeDerivedText(draft) };
}
