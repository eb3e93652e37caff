import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildFixes, offsetCoordinates } from '../../../../test/support/tracks';
import { computeDistanceM } from './route';
import { computeTrackDistance } from './track-filter';

it('measures one degree of latitude, and a step across the antimeridian', () => {
  expect(computeDistanceM({ lat: -34, lng: -58 }, { lat: -35, lng: -58 })).toBeCloseTo(111_195, 0);
  expect(computeDistanceM({ lat: 0, lng: 179.9999 }, { lat: 0, lng: -179.9999 })).toBeCloseTo(22.2, 1);
});

it('adds up steps that are each below the minimum displacement', () => {
  expect(computeTrackDistance(buildFixes(600, { stepM: 1.5, stepMs: 1_000 }))).toBeCloseTo(900);
  expect(computeTrackDistance([])).toBe(0);
});

it.each([
  [30, 200],
  [30.1, 0],
  [0, 0],
  [-1, 0],
  [NaN, 0],
])('with accuracyM=%d counts %d m', (accuracyM, expectedDistanceM) => {
  const fixes = buildFixes(5, { stepM: 40, stepMs: 30_000 }).map((fix) => ({ ...fix, accuracyM }));
  expect(computeTrackDistance(fixes)).toBeCloseTo(expectedDistanceM);
});

it('counts 14.8 km/h and ignores 15.1 km/h', () => {
  expect(computeTrackDistance(buildFixes(10, { stepM: 41 }))).toBeCloseTo(410);
  expect(computeTrackDistance(buildFixes(10, { stepM: 42 }))).toBe(0);
});

it('neither adds nor loses distance for a single outlier at any index', () => {
  const fixes = buildFixes(20, { startMs: 10_000 });
  const property = fc.property(fc.nat(21), fc.integer({ min: 100, max: 100_000 }), (index, eastM) => {
    const outlier = { ...offsetCoordinates(0, eastM), t: index * 10_000 + 5_000, accuracyM: 5 };
    expect(computeTrackDistance(fixes.toSpliced(index, 0, outlier))).toBeCloseTo(200);
  });
  fc.assert(property, { seed: 1 });
});

it('bridges a short run of scattered outliers', () => {
  const fixes = buildFixes(60, { stepM: 1.5, stepMs: 1_000 }).map((fix, index) =>
    index >= 20 && index < 23 ? { ...fix, ...offsetCoordinates(0, index * 50) } : fix,
  );
  expect(computeTrackDistance(fixes)).toBeCloseTo(90);
});

it('skips a bus ride with a stop, and resumes counting after it', () => {
  const fixes = [
    ...buildFixes(30),
    ...buildFixes(10, { startM: 300, startMs: 300_000, stepM: 100 }),
    ...buildFixes(30, { startM: 1_300, startMs: 400_000, stepM: 0 }),
    ...buildFixes(10, { startM: 1_300, startMs: 700_000, stepM: 100 }),
    ...buildFixes(20, { startM: 2_300, startMs: 800_000 }),
  ];
  expect(computeTrackDistance(fixes)).toBeCloseTo(500);
});

it('gains no distance from the stops of a bus that brakes and pulls away gradually', () => {
  const computeTripDistance = (stopCount) => {
    const walkSpeeds = Array(60).fill(1.5);
    const rideSpeeds = [0, 0, 1, 2, 3, 4, 6, 8, ...Array(20).fill(9), 8, 6, 4, 3, 2, 1];
    const speeds = [...walkSpeeds, ...Array(stopCount).fill(rideSpeeds).flat(), ...walkSpeeds];
    let northM = 0;
    return computeTrackDistance(
      speeds.map((speed, index) => ({ ...offsetCoordinates((northM += speed), 0), t: index * 1_000, accuracyM: 5 })),
    );
  };
  expect(computeTripDistance(20)).toBeCloseTo(computeTripDistance(1));
  expect(Math.abs(computeTripDistance(20) - 180)).toBeLessThan(25);
});

it('skips a ride without signal, even when the next fix brings its average under 15 km/h', () => {
  const fixes = [...buildFixes(10), ...buildFixes(10, { startM: 1_390, startMs: 400_000, stepMs: 20_000 })];
  expect(computeTrackDistance(fixes)).toBeCloseTo(200);
});

it('counts 300 m across a four-minute signal gap', () => {
  expect(computeTrackDistance(buildFixes(1, { stepM: 300, stepMs: 240_000 }))).toBeCloseTo(300);
});

it('gains no distance from the drift of a stationary phone', () => {
  const fixes = buildFixes(600, { stepMs: 1_000 }).map((fix, index) => ({
    ...fix,
    ...offsetCoordinates(3 * Math.sin(index / 7), 3 * Math.cos(index / 11)),
  }));
  expect(computeTrackDistance(fixes)).toBe(0);
});

it('gains no distance in half an hour from a drift of three times the reported accuracy', () => {
  const fixes = buildFixes(1_800, { stepMs: 1_000 }).map((fix, index) => ({
    ...fix,
    ...offsetCoordinates(15 * Math.sin(index / 50), 12 * Math.sin(index / 83) + (index % 97 > 60 ? 6 : 0)),
  }));
  expect(computeTrackDistance(fixes)).toBe(0);
});

it('loses no distance to a wait at each corner', () => {
  const fixes = [0, 1, 2].flatMap((blockIndex) => {
    const blockStart = { startM: blockIndex * 103.5, stepMs: 1_000 };
    return [
      ...buildFixes(50, { ...blockStart, startMs: blockIndex * 120_000, stepM: 0 }),
      ...buildFixes(69, { ...blockStart, startMs: blockIndex * 120_000 + 51_000, stepM: 1.5 }),
    ];
  });
  expect(Math.abs(computeTrackDistance(fixes) - 310.5)).toBeLessThan(8);
});

it('keeps the corners of a walk so slow that the receiver seems stationary', () => {
  const fixes = buildFixes(1_000, { stepMs: 2_000 }).map((fix, index) => {
    const stairIndex = Math.floor(index / 80);
    const northStepCount = 40 * stairIndex + Math.min(index % 80, 40);
    return { ...fix, ...offsetCoordinates(0.7 * northStepCount, 0.7 * (index - northStepCount)) };
  });
  expect(Math.abs(computeTrackDistance(fixes) - 700)).toBeLessThan(70);
});

it('adds none of the drift of a long rest when the walk goes on', () => {
  const rest = buildFixes(1_200, { stepMs: 1_000 }).map((fix, index) => ({
    ...fix,
    ...offsetCoordinates(0, 20 * Math.sin((Math.PI * index) / 200)),
  }));
  const walk = buildFixes(100, { startMs: 1_201_000, stepM: 1.5, stepMs: 1_000 });
  expect(Math.abs(computeTrackDistance([...rest, ...walk]) - 150)).toBeLessThan(8);
});

it('counts laps of a small yard after a rest when the receiver reports a walking speed', () => {
  const laps = buildFixes(120, { startMs: 61_000, stepMs: 1_000 }).map((fix, index) => ({
    ...fix,
    ...offsetCoordinates(1.5 * (12 - Math.abs(12 - (index % 24)))),
    speedMPerS: 1.5,
  }));
  expect(computeTrackDistance([...buildFixes(60, { stepM: 0, stepMs: 1_000 }), ...laps])).toBeCloseTo(180);
});

it('ignores repeated and out-of-order fixes', () => {
  const fixes = buildFixes(10);
  expect(computeTrackDistance([...fixes.slice(0, 6), fixes[5], fixes[1], ...fixes.slice(6)])).toBeCloseTo(100);
});
