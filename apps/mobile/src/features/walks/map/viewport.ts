import { EARTH_RADIUS_M, toRadians, type Coordinates } from '@libreta/domain';

/** The latitude at which the Web Mercator square ends. */
const MAX_LATITUDE = 85.05;
/** The shorter side of a view covers at least this, so that a short route is not magnified into noise. */
const MIN_EXTENT_M = 120;
const GOOGLE_TILE_SIZE = 256;

export interface Size {
  width: number;
  height: number;
}

/** A north-up Web Mercator view. Lengths are in layout points. */
export interface Viewport extends Size {
  center: Coordinates;
  /** The length of one radian of longitude. */
  scale: number;
  metersPerPoint: number;
  projectPoint(coordinates: Coordinates): { x: number; y: number };
}

function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

function wrapLongitude(lng: number): number {
  return ((lng + 540) % 360) - 180;
}

function toMercatorY({ lat }: Coordinates): number {
  return Math.asinh(Math.tan(toRadians(Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)))));
}

function measureRange(values: number[]): { middle: number; extent: number } {
  const minValue = Math.min(...values);
  const maxValue = Math.max(...values);
  return { middle: (minValue + maxValue) / 2, extent: maxValue - minValue };
}

/** Returns the closest view that shows all of `points`, which must not be empty, `padding` away from its edges. */
export function fitViewport(points: readonly Coordinates[], { width, height }: Size, padding: number): Viewport {
  // Longitudes are relative to the first point, so that a route across the antimeridian stays in one piece.
  const originLng = points[0]?.lng ?? 0;
  const toMercatorX = ({ lng }: Coordinates): number => toRadians(wrapLongitude(lng - originLng));
  const xRange = measureRange(points.map(toMercatorX));
  const yRange = measureRange(points.map(toMercatorY));
  const centerLatRadians = Math.atan(Math.sinh(yRange.middle));
  const metersPerRadian = EARTH_RADIUS_M * Math.cos(centerLatRadians);
  const minExtent = MIN_EXTENT_M / metersPerRadian;
  const scale = Math.min(
    Math.max(1, width - 2 * padding) / Math.max(xRange.extent, minExtent),
    Math.max(1, height - 2 * padding) / Math.max(yRange.extent, minExtent),
  );
  return {
    width,
    height,
    scale,
    center: { lat: toDegrees(centerLatRadians), lng: wrapLongitude(originLng + toDegrees(xRange.middle)) },
    metersPerPoint: metersPerRadian / scale,
    projectPoint: (point) => ({
      x: width / 2 + (toMercatorX(point) - xRange.middle) * scale,
      y: height / 2 - (toMercatorY(point) - yRange.middle) * scale,
    }),
  };
}

/** Returns the longest distance of 1, 2 or 5 times a power of ten that fits in `maxWidth`. */
export function chooseScaleBar({ metersPerPoint }: Viewport, maxWidth: number): { distanceM: number; width: number } {
  const maxDistanceM = metersPerPoint * maxWidth;
  const magnitude = 10 ** Math.floor(Math.log10(maxDistanceM));
  const distanceM = magnitude * ([5, 2].find((factor) => factor * magnitude <= maxDistanceM) ?? 1);
  return { distanceM, width: distanceM / metersPerPoint };
}

export function getGoogleZoom({ scale }: Viewport): number {
  return Math.log2((2 * Math.PI * scale) / GOOGLE_TILE_SIZE);
}

/** expo-maps asks MapKit to fit a region of `360 / 2 ** zoom` degrees in both latitude and longitude. */
export function getAppleZoom({ scale, width, height, center }: Viewport): number {
  return Math.log2((2 * Math.PI * scale) / Math.min(width, height * Math.cos(toRadians(center.lat))));
}
