import type { WalkPoint } from './walk';

export type Coordinates = Pick<WalkPoint, 'lat' | 'lng'>;

export const EARTH_RADIUS_M = 6_371_008.8;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the haversine distance. */
export function computeDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Splits `points` into the runs that a line joins. */
export function splitIntoSegments(points: readonly WalkPoint[]): WalkPoint[][] {
  const segments: WalkPoint[][] = [];
  for (const point of points) {
    const segment = segments.at(-1);
    if (segment && !point.isSegmentStart) segment.push(point);
    else segments.push([point]);
  }
  return segments;
}

/**
 * Returns at most `maxCount` evenly spaced indexes below `pointCount`, the first and the last included.
 * The stride is a power of two, so a growing route keeps the points that it already showed.
 */
export function listSampleIndexes(pointCount: number, maxCount: number): number[] {
  if (pointCount === 0) return [];
  const lastIndex = pointCount - 1;
  const stride = 2 ** Math.max(0, Math.ceil(Math.log2(lastIndex / (maxCount - 1))));
  return [...Array.from({ length: Math.ceil(lastIndex / stride) }, (_, index) => index * stride), lastIndex];
}

/** Reduces `points` to at most `maxCount`, without joining two segments. */
export function sampleRoute(points: readonly WalkPoint[], maxCount: number): WalkPoint[] {
  const indexes = listSampleIndexes(points.length, maxCount);
  return indexes.flatMap((pointIndex, sampleIndex) => {
    const coveredPoints = points.slice((indexes[sampleIndex - 1] ?? -1) + 1, pointIndex + 1);
    const isSegmentStart = coveredPoints.some((point) => point.isSegmentStart);
    return coveredPoints.slice(-1).map((point) => (isSegmentStart ? { ...point, isSegmentStart } : point));
  });
}
