import { mixed, object, type InferType, type MixedSchema } from 'yup';
import { MAX_WALK_POINT_COUNT } from '../limits';
import { syncRecordFields, type EntityDefinition } from '../sync/entity-definition';
import { createIntegerField, timestampField } from '../validation/fields';

export interface WalkPoint {
  lat: number;
  lng: number;
  /** Epoch milliseconds. */
  t: number;
  /** Set when no line joins this point to the previous one, as after a pause. */
  isSegmentStart?: boolean;
}

export const MAX_PREVIEW_POINT_COUNT = 100;
const MAX_EPOCH_MS = 8.64e15;

function isWalkPoint(value: unknown): value is WalkPoint {
  if (typeof value !== 'object' || value === null) return false;
  const { lat, lng, t, isSegmentStart = false, ...unknownFields } = value as Record<string, unknown>;
  const isWithin = (field: unknown, bound: number): boolean => typeof field === 'number' && Math.abs(field) <= bound;
  return (
    isWithin(lat, 90) &&
    isWithin(lng, 180) &&
    isWithin(t, MAX_EPOCH_MS) &&
    typeof isSegmentStart === 'boolean' &&
    Object.keys(unknownFields).length === 0
  );
}

/** Uses one predicate for the list because a yup schema per point takes seconds at `MAX_WALK_POINT_COUNT`. */
function createPointsField(maxPointCount: number): MixedSchema<WalkPoint[]> {
  return mixed((value): value is WalkPoint[] => Array.isArray(value) && value.every(isWalkPoint))
    .typeError('points_invalid')
    .defined()
    .test('walk_too_long', 'walk_too_long', (points) => points.length <= maxPointCount);
}

const walkSchema = object({
  ...syncRecordFields,
  startedAt: timestampField,
  endedAt: timestampField,
  distanceM: createIntegerField(0, 1_000_000_000),
  durationS: createIntegerField(0, 1_000_000_000),
  /** A reduced route for thumbnails, so that lists never load `points`. */
  previewPoints: createPointsField(MAX_PREVIEW_POINT_COUNT),
  points: createPointsField(MAX_WALK_POINT_COUNT),
});
export type Walk = InferType<typeof walkSchema>;

export const walkDefinition = { schema: walkSchema, defaults: { previewPoints: [] } } satisfies EntityDefinition<Walk>;
