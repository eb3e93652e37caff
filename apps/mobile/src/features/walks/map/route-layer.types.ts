import type { WalkPoint } from '@libreta/domain';
import type { Viewport } from './viewport';

export interface RouteLayerProps {
  points: WalkPoint[];
  viewport: Viewport;
  /** True when the last point is the walker's position, not the end of the route. */
  isLive?: boolean;
}
