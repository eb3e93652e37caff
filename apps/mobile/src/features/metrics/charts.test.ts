import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildArcPath, computeDonutSlices, computeValueAxis, findSliceAt } from './chart-geometry';
import { formatCompactAmount, formatShare } from './chart-labels';

it.each([
  ['no data', [], [0, 100]],
  ['one zero', [0], [0, 100]],
  ['one point', [120_000], [0, 50_000, 100_000, 150_000]],
  ['negatives', [-30_000, -90_000], [-100_000, -50_000, 0]],
  ['billions', [-1e11, 4.5e11], [-2e11, 0, 2e11, 4e11, 6e11]],
])('builds an axis for %s', (_, values, expectedTicks) => {
  expect(computeValueAxis(values).ticks).toEqual(expectedTicks);
});

it('keeps zero and every value inside an axis of at most five distinct labels', () => {
  const property = fc.property(fc.array(fc.maxSafeInteger(), { maxLength: 12 }), (values) => {
    const { ticks, normalizeValue } = computeValueAxis(values);
    expect(ticks.length).toBeLessThanOrEqual(5);
    expect(new Set(ticks.map((tick) => formatCompactAmount(tick, 'ARS', 'es', ','))).size).toBe(ticks.length);
    expect([0, ...values].map(normalizeValue).filter((position) => !(position >= 0 && position <= 1))).toEqual([]);
  });
  fc.assert(property, { seed: 1 });
});

it('draws no slice without data and a closed ring for a single positive value', () => {
  expect(computeDonutSlices([0, 0, 0], 0.01)).toEqual([]);
  expect(computeDonutSlices([0, 5, -9], 0.01)).toEqual([{ index: 1, startTurn: 0, endTurn: 1 }]);
  expect(buildArcPath(10, 0, 1)).toBe('M 0.00 -10.00 A 10 10 0 0 1 0.00 10.00 A 10 10 0 0 1 -0.00 -10.00');
});

it('keeps a slice of one cent visible beside billions', () => {
  expect(computeDonutSlices([1, 5e11], 0.01)[0].endTurn).toBeCloseTo(0.01, 3);
});

it('finds slices clockwise from the top, and none in the center', () => {
  const slices = computeDonutSlices([1, 2, 1], 0.01);
  const findIndex = (x, y) => findSliceAt(slices, { x, y }, 10)?.index;
  expect([findIndex(20, -20), findIndex(0, 20), findIndex(-20, -20), findIndex(1, 1)]).toEqual([0, 1, 2, undefined]);
});

it.each([
  [0, 'en', '$ 0'],
  [470, 'es', '$ 4,7'],
  [-5_000_000, 'es', '−$ 50 mil'],
  [99_999_999, 'en', '$ 1M'],
  [1.5e11, 'en', '$ 1,5B'],
  [1.5e11, 'es', '$ 1,5 mil M'],
])('abbreviates %d minor units in %s as %s', (amountMinor, language, expectedText) => {
  expect(formatCompactAmount(amountMinor, 'ARS', language, ',').replace(/\s/g, ' ')).toBe(expectedText);
});

it('never rounds a partial share to 0 or 100', () => {
  expect([1, 500, 999, 1_000].map((part) => formatShare(part, 1_000))).toEqual(['<1', '50', '>99', '100']);
});
