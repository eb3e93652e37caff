import { MAX_WALK_POINT_COUNT } from '../limits';
import { filterFix, MAX_POINT_COUNT_PER_FIX, type LocationFix, type TrackState } from './track-filter';
import type { WalkPoint } from './walk';

/** A longer time without any fix, as when the app stays closed, counts as a pause. */
const MAX_SIGNAL_GAP_MS = 15 * 60_000;
const SIGNAL_TIMEOUT_MS = 30_000;
/** A position this coarse comes from an approximate-location grant or from the network alone. */
const APPROXIMATE_ACCURACY_M = 500;
const MIN_PACE_DISTANCE_M = 50;

/** The time from a start or resume to the next pause. */
interface RecordingInterval {
  startedAtMs: number;
  /** The last fix received, whatever its accuracy. */
  lastFix: LocationFix | null;
  track: TrackState | null;
}

/** The walk in progress. Its times come from the device's clock, like those of its fixes. */
export interface ActiveWalk {
  id: string;
  startedAtMs: number;
  distanceM: number;
  pointCount: number;
  segmentCount: number;
  /** The total duration of the intervals that have ended. */
  completedDurationMs: number;
  /** Null while the walk is paused. */
  interval: RecordingInterval | null;
}

export type RecordingStatus = 'paused' | 'waiting' | 'approximate' | 'recording';

function getLastSignalMs({ lastFix, startedAtMs }: RecordingInterval): number {
  return lastFix?.t ?? startedAtMs;
}

export function hasReachedPointLimit({ pointCount }: ActiveWalk): boolean {
  return pointCount + MAX_POINT_COUNT_PER_FIX > MAX_WALK_POINT_COUNT;
}

export function getElapsedMs({ completedDurationMs, interval }: ActiveWalk, nowMs: number): number {
  if (!interval) return completedDurationMs;
  const lastSignalMs = getLastSignalMs(interval);
  const endMs = nowMs - lastSignalMs > MAX_SIGNAL_GAP_MS ? lastSignalMs : Math.max(nowMs, lastSignalMs);
  return completedDurationMs + endMs - interval.startedAtMs;
}

export function pauseWalk(walk: ActiveWalk, nowMs: number): ActiveWalk {
  return { ...walk, completedDurationMs: getElapsedMs(walk, nowMs), interval: null };
}

export function resumeWalk(walk: ActiveWalk, nowMs: number): ActiveWalk {
  if (walk.interval || hasReachedPointLimit(walk)) return walk;
  return { ...walk, interval: { startedAtMs: nowMs, lastFix: null, track: null } };
}

export function createActiveWalk(id: string, nowMs: number): ActiveWalk {
  const totals = { distanceM: 0, pointCount: 0, segmentCount: 0, completedDurationMs: 0 };
  return resumeWalk({ id, startedAtMs: nowMs, ...totals, interval: null }, nowMs);
}

/** Ignores `fix` while paused and when it predates the last one. The walk pauses at the point limit. */
export function addFixToWalk(walk: ActiveWalk, fix: LocationFix): { walk: ActiveWalk; addedPoints: WalkPoint[] } {
  const { interval } = walk;
  if (!interval || fix.t < getLastSignalMs(interval)) return { walk, addedPoints: [] };
  if (fix.t - getLastSignalMs(interval) > MAX_SIGNAL_GAP_MS) {
    return addFixToWalk(resumeWalk(pauseWalk(walk, fix.t), fix.t), fix);
  }
  const { state, addedDistanceM, addedPoints } = filterFix(interval.track, fix);
  const updatedWalk = {
    ...walk,
    distanceM: walk.distanceM + addedDistanceM,
    pointCount: walk.pointCount + addedPoints.length,
    segmentCount: walk.segmentCount + (addedPoints[0]?.isSegmentStart ? 1 : 0),
    interval: { ...interval, lastFix: fix, track: state },
  };
  return { walk: hasReachedPointLimit(updatedWalk) ? pauseWalk(updatedWalk, fix.t) : updatedWalk, addedPoints };
}

export function getRecordingStatus({ interval }: ActiveWalk, nowMs: number): RecordingStatus {
  if (!interval) return 'paused';
  const { track, lastFix } = interval;
  if (track && nowMs - track.previousFix.t <= SIGNAL_TIMEOUT_MS) return 'recording';
  return !track && lastFix && lastFix.accuracyM >= APPROXIMATE_ACCURACY_M ? 'approximate' : 'waiting';
}

/** Returns seconds per kilometer, or null while `distanceM` is too short to give a meaningful value. */
export function computePace(distanceM: number, durationS: number): number | null {
  return distanceM < MIN_PACE_DISTANCE_M ? null : Math.round((durationS * 1_000) / distanceM);
}
