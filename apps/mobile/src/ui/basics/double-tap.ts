import { MIN_TARGET_SIZE } from '../theme/tokens';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** The native event of a press. Only a browser sets `detail`, its click count, and `pointerType`. */
interface Press {
  pageX: number;
  pageY: number;
  detail?: number;
  pointerType?: string;
}

let previousTap = { pageX: 0, pageY: 0, timeMs: -Infinity };

/** Records `press`, and tells whether it repeats the previous one as the second tap or click of a double tap. */
export function detectDoubleTap({ pageX, pageY, detail, pointerType }: Press): boolean {
  const timeMs = performance.now();
  const distance = Math.hypot(pageX - previousTap.pageX, pageY - previousTap.pageY);
  const isNearPreviousTap = timeMs - previousTap.timeMs < DOUBLE_TAP_INTERVAL_MS && distance < MIN_TARGET_SIZE / 2;
  // The click count does not reset during a steady series of deliberate clicks, so above 2 it identifies nothing.
  const hasClickCount = detail !== undefined && detail <= 2 && pointerType !== 'touch';
  const isRepeated = hasClickCount ? detail === 2 : isNearPreviousTap;
  if (!isRepeated) previousTap = { pageX, pageY, timeMs };
  return isRepeated;
}
