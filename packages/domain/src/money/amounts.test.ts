import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { applyAmountEdit, formatAmount, formatAmountDraft, MAX_AMOUNT_MINOR, parseAmount, toAmountDraft } from '..';

const ARGENTINE_SEPARATORS = { decimal: ',', grouping: '.' };
const SEPARATOR_SETS = [ARGENTINE_SEPARATORS, { decimal: '.', grouping: ',' }, { decimal: ',', grouping: '\u202F' }];

const VALID_AMOUNTS = [
  ...['1.500', '1,500', '1500', '$ 1.500', 'US$1,500', '1 500', '1500 ARS'].map((text) => [text, 150_000]),
  ['4,70', 470],
  ['4.7', 470],
  ['1.234.567,89', 123_456_789],
  ['1,234,567.89', 123_456_789],
  ['1234567.89', 123_456_789],
  [',45', 45],
  ['999.999.999,99', MAX_AMOUNT_MINOR],
];

function typeKeys(keys, separators = ARGENTINE_SEPARATORS) {
  return [...keys].reduce((draft, key) => {
    const displayedText = formatAmountDraft(draft, separators);
    return applyAmountEdit(draft, key === '\b' ? displayedText.slice(0, -1) : displayedText + key, separators);
  }, '');
}

describe('parseAmount', () => {
  it.each(VALID_AMOUNTS)('reads %s as %i minor units, pasted or typed, in every region', (text, amountMinor) => {
    const drafts = SEPARATOR_SETS.flatMap((separators) => [
      typeKeys(text, separators),
      applyAmountEdit('8000', text, separators),
    ]);
    for (const draft of [text, ...drafts]) expect(parseAmount(draft)).toEqual({ ok: true, amountMinor });
  });

  it.each([
    ...['1.000.000.000', '9'.repeat(400)].map((text) => ['amount_too_large', text]),
    ...['0', '0,00', '-5', '$ -5', '−$ 5', ''].map((text) => ['amount_not_positive', text]),
    ...['1,2,3', '12abc', '0,125', '1.234.56', '1e3', '1.234,567'].map((text) => ['amount_invalid', text]),
  ])('returns %s for "%s"', (code, text) => {
    expect(parseAmount(text)).toEqual({ ok: false, code });
    expect(parseAmount(typeKeys(text))).toEqual({ ok: false, code });
  });

  it('inverts formatAmount and toAmountDraft', () => {
    const property = fc.property(
      fc.integer({ min: 1, max: MAX_AMOUNT_MINOR }),
      fc.constantFrom(...SEPARATOR_SETS),
      (amountMinor, separators) => {
        expect(parseAmount(formatAmount(amountMinor, 'USD', separators))).toEqual({ ok: true, amountMinor });
        expect(parseAmount(toAmountDraft(amountMinor))).toEqual({ ok: true, amountMinor });
      },
    );
    fc.assert(property, { seed: 1, numRuns: 1_000 });
  });
});

describe('amount drafts', () => {
  it('keeps the displayed grouping out of the draft', () => {
    expect(formatAmountDraft(typeKeys('1500'), ARGENTINE_SEPARATORS)).toBe('1.500');
    expect(typeKeys('1500\b')).toBe('150');
  });

  it('applies an edit in the middle of the grouped text', () => {
    expect(applyAmountEdit('1500', '1.2500', ARGENTINE_SEPARATORS)).toBe('12500');
    expect(applyAmountEdit('12500', '12500', ARGENTINE_SEPARATORS)).toBe('1500');
  });

  it.each([
    ['1500', '1.70', '170'],
    ['1500', '1.600', '1600'],
    ['450000', '1.000', '1000'],
    ['1555', '15555', '15555'],
    ['1500', '1.5,', '15,'],
  ])(
    'keeps the grouping out when a key typed over a selection turns %s into %s',
    (draft, editedText, expectedDraft) => {
      expect(applyAmountEdit(draft, editedText, ARGENTINE_SEPARATORS)).toBe(expectedDraft);
    },
  );
});

it('formats whole amounts without decimals and keeps the minus sign', () => {
  expect(formatAmount(-150_000, 'ARS', ARGENTINE_SEPARATORS)).toBe('−$\u00A01.500');
  expect(formatAmount(5, 'USD', ARGENTINE_SEPARATORS, { hasPlusSign: true })).toBe('+US$\u00A00,05');
});

it('joins the sign to the symbol of an amount in a sentence', () => {
  const formatInSentence = (amountMinor) =>
    formatAmount(amountMinor, 'ARS', ARGENTINE_SEPARATORS, { isInSentence: true });
  expect([-100, 100].map(formatInSentence)).toEqual(['−\u2060$\u00A01', '$\u00A01']);
});
