import fc from 'fast-check';
import { expect, it } from 'vitest';
import { MAX_AMOUNT_MINOR } from '../limits';
import { applyExchangeEdit, createExchangeDraft } from './exchange-draft';
import { combineTotals, convertAmount, parseRate, toRateDraft } from './exchange-rate';

it.each([
  ['1450,50', '1450.50'],
  ['1450.5', '1450.50'],
  ['$ 1.450,50', '1450.50'],
  ['1.450', '1450.00'],
  ['1.450,5833', '1450.5833'],
  ...['', '0', '-1450', '1450,505', '1,2,3', '1e3', '1000000000'].map((text) => [text, null]),
])('parses the rate "%s" as %s', (text, expectedRate) => {
  expect(parseRate(text)).toBe(expectedRate);
  if (expectedRate) expect(parseRate(toRateDraft(expectedRate))).toBe(expectedRate);
});

it.each([
  [20_000, 'USD', '1450', 29_000_000],
  [100, 'USD', '1.005', 101],
  [-100, 'USD', '1.005', -101],
  [MAX_AMOUNT_MINOR, 'USD', '1450.50', 145_049_999_998_550],
  [29_000_000, 'ARS', '1450', 20_000],
  [724, 'ARS', '1450', 0],
  [-725, 'ARS', '1450', -1],
])('converts %d %s at %s to %d', (amountMinor, currency, usdArs, expectedMinor) => {
  expect(convertAmount(amountMinor, currency, usdArs)).toBe(expectedMinor);
});

it('recovers the dollars from their conversion to pesos', () => {
  const property = fc.property(
    fc.integer({ min: -MAX_AMOUNT_MINOR, max: MAX_AMOUNT_MINOR }),
    fc.stringMatching(/^[1-9]\d{1,3}\.\d{4}$/),
    (usdMinor, usdArs) => convertAmount(convertAmount(usdMinor, 'USD', usdArs), 'ARS', usdArs) === usdMinor,
  );
  fc.assert(property, { seed: 1 });
});

it('refuses a combined total that is not exactly representable', () => {
  expect(() => combineTotals({ currency: 'ARS', usdArs: '999999999' }, () => MAX_AMOUNT_MINOR)).toThrow(
    expect.objectContaining({ code: 'total_too_large' }),
  );
});

it.each([
  [{ usdAmount: '200', arsAmount: '290.000' }, { rate: '1450' }],
  [{ arsAmount: '5000', usdAmount: '3' }, { rate: '1666,67' }],
  [{ rate: '1450,5', usdAmount: '200' }, { arsAmount: '290100' }],
  [{ arsAmount: '290.000', rate: '1450' }, { usdAmount: '200' }],
  [{ rate: '1450', arsAmount: '290.000' }, { usdAmount: '200' }],
  [{ usdAmount: '200', arsAmount: '290.000', rate: '1500' }, { arsAmount: '300000' }],
  [{ usdAmount: '200', rate: 'x' }, { arsAmount: '' }],
])('completes the exchange fields %j, typed in that order, with %j', (typedFields, expectedFields) => {
  const draft = Object.entries(typedFields).reduce(
    (previousDraft, edit) => applyExchangeEdit(previousDraft, ...edit),
    createExchangeDraft(),
  );
  expect(draft).toMatchObject({ ...typedFields, ...expectedFields });
});
