import type { LocationFix } from '@libreta/domain';

export type LocationProblem = 'denied' | 'disabled' | 'approximate';
export type LocationAccess = 'granted' | 'undetermined' | LocationProblem;

export type FixHandler = (fixes: LocationFix[]) => Promise<void>;

export interface WatchOptions {
  onFixes: FixHandler;
  /** Reports that updates could not start although location is allowed. */
  onStartError: () => void;
  /** What Android shows while the foreground service runs. */
  notification: { title: string; body: string };
}

export interface DeviceLocation {
  /** Never prompts. */
  getAccess(): Promise<LocationAccess>;
  /** Prompts when the system allows it, and restarts a watch that had lost its access. */
  requestAccess(): Promise<LocationAccess>;
  /** Starts updates and returns the function that detaches `onFixes`. A phone's updates go on after that. */
  watchFixes(options: WatchOptions): () => void;
  stopUpdates: () => Promise<void>;
  /** Absent in a browser, where a page cannot open the settings. */
  openSettings?: (problem: LocationProblem) => Promise<void>;
}

interface Position {
  coords: { latitude: number; longitude: number; accuracy: number | null; speed: number | null };
  timestamp: number;
}

/** An unknown accuracy becomes 0, which the track filter drops. */
export function toLocationFix({ coords, timestamp }: Position): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    t: Math.round(timestamp),
    accuracyM: coords.accuracy ?? 0,
    speedMPerS: coords.speed ?? undefined,
  };
}
