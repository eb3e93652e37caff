import { computeDistanceM, type Coordinates } from './route';
import type { WalkPoint } from './walk';

export interface LocationFix extends Coordinates {
  /** Epoch milliseconds. */
  t: number;
  accuracyM: number;
  /** The receiver's own measurement, where it reports one. */
  speedMPerS?: number;
}

const MAX_ACCURACY_M = 30;
const MAX_SPEED_M_PER_MS = 15_000 / 3_600_000;
/** Above the drift of a stationary receiver that has a good signal. */
const MIN_DISPLACEMENT_M = 8;
/** Consecutive jumps that return to the track within this time are outliers, not a ride. */
const MAX_OUTLIER_RUN_MS = 10_000;
/** A shorter jump can be position error. */
const MIN_RIDE_DISTANCE_M = 2 * MAX_ACCURACY_M;
/** Above the distance that a bus covers under walking speed while it brakes for a stop and pulls away. */
const MIN_DISPLACEMENT_AFTER_RIDE_M = 30;
/** A receiver is stationary once it has gained no distance for this long and for this many fixes. */
const MIN_STATIONARY_DURATION_MS = 15_000;
const MIN_STATIONARY_FIX_COUNT = 5;
/** Above the drift of a stationary receiver that has a poor signal, whatever accuracy it reports. */
const MIN_STATIONARY_DISPLACEMENT_M = 30;
/** The reported speed comes from the Doppler shift, which does not drift with the position. */
const MIN_MOVING_SPEED_M_PER_S = 0.8;
const MAX_PENDING_FIX_COUNT = 6;
/** A fix adds the pending fixes too, and the anchor when it starts a segment. */
export const MAX_POINT_COUNT_PER_FIX = MAX_PENDING_FIX_COUNT + 2;

/** A run of consecutive fixes above walking speed. */
interface Jump {
  /** The fix before the run. */
  originFix: LocationFix;
  fixCount: number;
}

/** Everything that the filter remembers. Its size does not depend on the length of the track. */
export interface TrackState {
  /** The last accurate fix. */
  previousFix: LocationFix;
  /** The fix from which displacement is measured. */
  anchorFix: LocationFix;
  /** False until the segment that starts at `anchorFix` has gained distance. */
  isAnchorRecorded: boolean;
  /** True from the end of a ride until the track gains distance again. */
  isAfterRide: boolean;
  /** The fixes since the track last gained distance. Absent while there are none. */
  idleRun?: { startedAtMs: number; fixCount: number };
  /** The steps away from `anchorFix` that count only if the track goes on to the minimum displacement. */
  pendingFixes?: LocationFix[];
  jump: Jump | null;
}

interface TrackStep {
  state: TrackState | null;
  addedDistanceM: number;
  addedPoints: WalkPoint[];
}

function isAccurateFix({ lat, lng, t, accuracyM }: LocationFix): boolean {
  return accuracyM > 0 && accuracyM <= MAX_ACCURACY_M && Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && t >= 0;
}

function isWalkingSpeed(from: LocationFix, to: LocationFix): boolean {
  return computeDistanceM(from, to) <= MAX_SPEED_M_PER_MS * (to.t - from.t);
}

/** Six decimals are about 0.1 m. */
function toWalkPoint({ lat, lng, t }: LocationFix): WalkPoint {
  return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)), t: Math.round(t) };
}

function startSegment(fix: LocationFix): TrackState {
  return { previousFix: fix, anchorFix: fix, isAnchorRecorded: false, isAfterRide: false, jump: null };
}

function createEmptyStep(state: TrackState | null): TrackStep {
  return { state, addedDistanceM: 0, addedPoints: [] };
}

function isStationary({ idleRun, previousFix }: TrackState, { speedMPerS = 0 }: LocationFix): boolean {
  if (!idleRun || speedMPerS >= MIN_MOVING_SPEED_M_PER_S) return false;
  return (
    idleRun.fixCount >= MIN_STATIONARY_FIX_COUNT && previousFix.t - idleRun.startedAtMs >= MIN_STATIONARY_DURATION_MS
  );
}

function getMinStepM(from: LocationFix, to: LocationFix): number {
  return Math.max(MIN_DISPLACEMENT_M, from.accuracyM, to.accuracyM);
}

function getMinDisplacementM(state: TrackState, fix: LocationFix): number {
  if (state.isAfterRide) return MIN_DISPLACEMENT_AFTER_RIDE_M;
  if (isStationary(state, fix)) return MIN_STATIONARY_DISPLACEMENT_M;
  return getMinStepM(state.anchorFix, fix);
}

/** Drift comes back toward the anchor, which discards the steps that led farther than `displacementM` from it. */
function listPendingFixes({ anchorFix, pendingFixes = [] }: TrackState, displacementM: number): LocationFix[] {
  return pendingFixes.filter((fix) => computeDistanceM(anchorFix, fix) < displacementM);
}

function extendIdleRun(state: TrackState, pendingFixes: LocationFix[], fix: LocationFix): TrackState {
  const { anchorFix, idleRun = { startedAtMs: anchorFix.t, fixCount: 0 } } = state;
  const lastFix = pendingFixes.at(-1) ?? anchorFix;
  const isStep = computeDistanceM(lastFix, fix) >= getMinStepM(lastFix, fix);
  return {
    ...state,
    previousFix: fix,
    idleRun: { ...idleRun, fixCount: idleRun.fixCount + 1 },
    pendingFixes: isStep && pendingFixes.length < MAX_PENDING_FIX_COUNT ? [...pendingFixes, fix] : pendingFixes,
    jump: null,
  };
}

function extendSegment(state: TrackState, fix: LocationFix): TrackStep {
  const { anchorFix, isAnchorRecorded } = state;
  const displacementM = computeDistanceM(anchorFix, fix);
  const pendingFixes = listPendingFixes(state, displacementM);
  if (displacementM < getMinDisplacementM(state, fix)) return createEmptyStep(extendIdleRun(state, pendingFixes, fix));

  const startPoints = isAnchorRecorded ? [] : [{ ...toWalkPoint(anchorFix), isSegmentStart: true }];
  const addedFixes = [...pendingFixes, fix];
  return {
    state: { ...startSegment(fix), isAnchorRecorded: true },
    addedDistanceM: addedFixes.reduce(
      (totalM, addedFix, index) => totalM + computeDistanceM(addedFixes[index - 1] ?? anchorFix, addedFix),
      0,
    ),
    addedPoints: [...startPoints, ...addedFixes.map(toWalkPoint)],
  };
}

/** Whether `fix` is back on the track that `jump` left, so that the run up to `lastJumpFix` was outliers. */
function isOutlierRun({ originFix, fixCount }: Jump, lastJumpFix: LocationFix, fix: LocationFix): boolean {
  if (!isWalkingSpeed(originFix, fix)) return false;
  if (fix.t - originFix.t <= MAX_OUTLIER_RUN_MS) return true;
  // A ride without signal is a single jump too, but the track continues from its far end.
  const continuesFromJump =
    isWalkingSpeed(lastJumpFix, fix) && computeDistanceM(lastJumpFix, fix) < computeDistanceM(originFix, fix);
  return fixCount === 1 && !(continuesFromJump && computeDistanceM(originFix, lastJumpFix) >= MIN_RIDE_DISTANCE_M);
}

function startSegmentAfterJump(
  { previousFix, isAfterRide, idleRun }: TrackState,
  { originFix, fixCount }: Jump,
): TrackState {
  const isTrackedRide = fixCount > 1 && computeDistanceM(originFix, previousFix) >= MIN_RIDE_DISTANCE_M;
  return { ...startSegment(previousFix), isAfterRide: isAfterRide || isTrackedRide, idleRun };
}

/** Applies the accuracy, speed and displacement filters to one `fix`. A null `state` starts a segment. */
export function filterFix(state: TrackState | null, fix: LocationFix): TrackStep {
  if (!isAccurateFix(fix)) return createEmptyStep(state);
  if (!state) return createEmptyStep(startSegment(fix));
  const { previousFix, jump } = state;
  if (fix.t <= previousFix.t) return createEmptyStep(state);

  if (jump && isOutlierRun(jump, previousFix, fix)) return extendSegment(state, fix);
  if (isWalkingSpeed(previousFix, fix)) return extendSegment(jump ? startSegmentAfterJump(state, jump) : state, fix);
  return createEmptyStep({
    ...state,
    previousFix: fix,
    jump: { originFix: jump?.originFix ?? previousFix, fixCount: (jump?.fixCount ?? 0) + 1 },
  });
}

/** Returns the meters that `fixes` cover after filtering. */
export function computeTrackDistance(fixes: readonly LocationFix[]): number {
  let state: TrackState | null = null;
  let distanceM = 0;
  for (const fix of fixes) {
    const step = filterFix(state, fix);
    state = step.state;
    distanceM += step.addedDistanceM;
  }
  return distanceM;
}
