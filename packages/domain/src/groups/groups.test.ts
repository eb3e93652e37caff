import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MAX_AMOUNT_MINOR } from '../limits';
import { computeNetChanges, createExpenseEntry, createPaymentEntry } from './entries';
import { createJoinCode, isJoinCode, normalizeJoinCode } from './join-code';
import { computeSettlement, deductPayment } from './settlement';
import { computeShares, computeSplitRemainder, SPLIT_MODES, splitAmountEqually } from './splits';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 300 };
const MEMBER_IDS = [...'ABCDEFGH'];

const sumValues = (values) => [...values].reduce((total, value) => total + value, 0);
const buildTransfer = (fromMemberId, toMemberId, amountMinor) => ({ fromMemberId, toMemberId, amountMinor });
const buildMembers = (nets) => nets.map((netMinor, index) => ({ id: MEMBER_IDS[index], netMinor }));

/** Generates `partCount` non-negative integers that sum to `total`. */
function generatePartition(total, partCount) {
  const length = { minLength: partCount - 1, maxLength: partCount - 1 };
  return fc.array(fc.integer({ min: 0, max: total }), length).map((offsets) => {
    const bounds = [0, ...offsets.toSorted((first, second) => first - second), total];
    return bounds.slice(1).map((bound, index) => bound - bounds[index]);
  });
}

const expenseArbitrary = fc
  .record({
    amountMinor: fc.oneof(fc.integer({ min: 1, max: 500 }), fc.integer({ min: 1, max: MAX_AMOUNT_MINOR })),
    splitMode: fc.constantFrom(...SPLIT_MODES),
    payerMemberId: fc.constantFrom(...MEMBER_IDS),
    memberIds: fc.shuffledSubarray(MEMBER_IDS, { minLength: 1 }),
  })
  .chain(({ memberIds, ...fields }) =>
    fc
      .tuple(generatePartition(fields.amountMinor, memberIds.length), generatePartition(10_000, memberIds.length))
      .map(([amounts, percentages]) => {
        const participants = memberIds.map((memberId, index) => ({
          memberId,
          shareMinor: amounts[index],
          basisPoints: percentages[index],
        }));
        return createExpenseEntry({ ...fields, description: '', participants }, MEMBER_IDS);
      }),
  );

describe('shares', () => {
  it('gives leftover minor units to the first participants', () => {
    expect(splitAmountEqually(100, 3)).toEqual([34, 33, 33]);
    expect(splitAmountEqually(10_000, 3)).toEqual([3_334, 3_333, 3_333]);
    expect(splitAmountEqually(2, 3)).toEqual([1, 1, 0]);
    expect(() => splitAmountEqually(100, 0)).toThrow(RangeError);
  });

  it('allocates percentages by largest remainder and reports what is unassigned', () => {
    const buildSplit = (percentages) => ({
      amountMinor: 100,
      splitMode: 'percent',
      participants: percentages.map((basisPoints, index) => ({ memberId: MEMBER_IDS[index], basisPoints })),
    });
    expect(computeShares(buildSplit([1_610, 4_820, 3_570])).map(({ shareMinor }) => shareMinor)).toEqual([16, 48, 36]);
    expect(computeSplitRemainder(buildSplit([3_333, 3_333, 3_333]))).toBe(1);
    expect(() => computeShares(buildSplit([3_333, 3_333, 3_333]))).toThrow('percent_sum_mismatch');
  });

  it('sums to the total in every mode', () => {
    const property = fc.property(expenseArbitrary, ({ shares, amountMinor }) => {
      expect(sumValues(shares.map(({ shareMinor }) => shareMinor))).toBe(amountMinor);
      expect(shares.every(({ shareMinor }) => Number.isInteger(shareMinor) && shareMinor >= 0)).toBe(true);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('settlement', () => {
  it('starts from nets that sum to zero and clears them in at most n − 1 transfers', () => {
    const property = fc.property(fc.array(expenseArbitrary, { maxLength: 12 }), (expenses) => {
      const nets = computeNetChanges(expenses);
      expect(sumValues(nets.values())).toBe(0);
      const settlement = computeSettlement(buildMembers(MEMBER_IDS.map((id) => nets.get(id) ?? 0)));
      expect(settlement.length).toBeLessThanOrEqual(Math.max([...nets.values()].filter(Boolean).length - 1, 0));
      const finalNets = computeNetChanges([...expenses, ...settlement.map(createPaymentEntry)]);
      expect([...finalNets.values()].filter(Boolean)).toEqual([]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('matches the largest debtor to the largest creditor, ties by join order, and deducts a paid transfer', () => {
    const settlement = computeSettlement(buildMembers([120, 110, -40, -90, -100]));
    expect(settlement).toEqual([
      buildTransfer('E', 'A', 100),
      buildTransfer('D', 'B', 90),
      buildTransfer('C', 'A', 20),
      buildTransfer('C', 'B', 20),
    ]);
    expect(deductPayment(settlement, buildTransfer('C', 'A', 20))).toEqual(settlement.toSpliced(2, 1));
    expect(deductPayment(settlement, buildTransfer('C', 'A', 21))).toBeNull();
    expect(deductPayment(settlement, buildTransfer('E', 'B', 1))).toBeNull();
  });
});

describe('join codes', () => {
  it('has 8 characters and no look-alike for any random byte', () => {
    for (let byte = 0; byte < 256; byte++) {
      const joinCode = createJoinCode((byteCount) => new Uint8Array(byteCount).fill(byte));
      expect(joinCode).toMatch(/^[^01IO]{8}$/);
      expect(isJoinCode(joinCode)).toBe(true);
    }
  });

  it.each([' abcd 2345 ', 'AbCd-2345', 'Join us: https://libreta.example/join/abcd2345?from=chat'])(
    'reads %j',
    (text) => {
      expect(normalizeJoinCode(text)).toBe('ABCD2345');
    },
  );
});
