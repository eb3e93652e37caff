import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildFixes } from '../../../../test/support/tracks';
import { MAX_WALK_POINT_COUNT } from '../limits';
import {
  addFixToWalk,
  computePace,
  createActiveWalk,
  getElapsedMs,
  getRecordingStatus,
  pauseWalk,
  resumeWalk,
} from './active-walk';
import { formatGpx } from './gpx';
import { listSampleIndexes, sampleRoute, splitIntoSegments } from './route';

function addFixes(walk, fixes) {
  return fixes.reduce((currentWalk, fix) => addFixToWalk(currentWalk, fix).walk, walk);
}

const newWalk = createActiveWalk('id', 0);
const walkOf100M = addFixes(newWalk, buildFixes(10));

it('counts neither the time nor the distance of a pause', () => {
  const pausedWalk = addFixes(pauseWalk(walkOf100M, 100_000), buildFixes(5, { startM: 110, startMs: 110_000 }));
  const cachedFixes = buildFixes(0, { startM: 160, startMs: 160_000 });
  const fixes = [...cachedFixes, ...buildFixes(5, { startM: 400, startMs: 340_000 })];
  const walk = addFixes(resumeWalk(pausedWalk, 340_000), fixes);
  expect(walk).toMatchObject({ distanceM: expect.closeTo(150), segmentCount: 2 });
  expect(getElapsedMs(walk, 400_000)).toBe(160_000);
});

it('treats a night with the app closed as a pause', () => {
  const morningMs = 10 * 3_600_000;
  expect(getElapsedMs(walkOf100M, morningMs)).toBe(100_000);
  const walk = addFixes(walkOf100M, buildFixes(1, { startM: 9_000, startMs: morningMs }));
  expect(walk.distanceM).toBeCloseTo(110);
  expect(getElapsedMs(walk, morningMs + 10_000)).toBe(110_000);
});

it.each([10, 0.7])('pauses for good without passing the point limit, with steps of %d m', (stepM) => {
  const fixes = buildFixes(500, { stepM, stepMs: 3_000 });
  for (let remainingCount = 8; remainingCount < 20; remainingCount++) {
    const walk = addFixes({ ...newWalk, pointCount: MAX_WALK_POINT_COUNT - remainingCount }, fixes);
    expect(resumeWalk(walk, 2_000_000).interval).toBeNull();
    expect(walk.pointCount).toBeLessThanOrEqual(MAX_WALK_POINT_COUNT);
  }
});

it('reports the state of the signal', () => {
  const addFixWithAccuracy = (accuracyM) => addFixes(newWalk, [{ ...buildFixes(0)[0], accuracyM }]);
  expect(getRecordingStatus(newWalk, 0)).toBe('waiting');
  expect(getRecordingStatus(addFixWithAccuracy(60), 0)).toBe('waiting');
  expect(getRecordingStatus(addFixWithAccuracy(2_000), 0)).toBe('approximate');
  expect(getRecordingStatus(walkOf100M, 110_000)).toBe('recording');
  expect(getRecordingStatus(walkOf100M, 140_000)).toBe('waiting');
});

it('gives a pace only from 50 m on', () => {
  expect([computePace(0, 60), computePace(49, 60), computePace(2_500, 1_800)]).toEqual([null, null, 720]);
});

it('samples distinct indexes within the bound, with both ends', () => {
  const property = fc.property(
    fc.integer({ min: 1, max: 50_000 }),
    fc.integer({ min: 2, max: 600 }),
    (count, maxCount) => {
      const indexes = listSampleIndexes(count, maxCount);
      expect(indexes.length).toBeLessThanOrEqual(maxCount);
      expect([indexes[0], indexes.at(-1), new Set(indexes).size]).toEqual([0, count - 1, indexes.length]);
    },
  );
  fc.assert(property, {
    seed: 1,
    examples: [
      [1, 100],
      [100, 100],
      [101, 100],
    ],
  });
});

it('keeps a break whose own point is not sampled', () => {
  const points = buildFixes(999).map((fix, index) => ({ ...fix, isSegmentStart: index === 333 }));
  expect(splitIntoSegments(sampleRoute(points, 100))).toHaveLength(2);
});

it('writes one GPX segment per run, without exponents', () => {
  const points = [
    { lat: 1e-7, lng: -58.5, t: 0 },
    { lat: -34.6, lng: -58.4, t: 1_000, isSegmentStart: true },
  ];
  expect(formatGpx({ startedAt: '1970-01-01T00:00:00.000Z', points }).match(/(?<=<trkseg>\n).*/g)).toEqual([
    '<trkpt lat="0.000000" lon="-58.500000"><time>1970-01-01T00:00:00.000Z</time></trkpt>',
    '<trkpt lat="-34.600000" lon="-58.400000"><time>1970-01-01T00:00:01.000Z</time></trkpt>',
  ]);
});
