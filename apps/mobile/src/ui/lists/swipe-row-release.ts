export const SWIPE_ACTION_WIDTH = 76;

/** Horizontal travel after which a drag is a swipe, and no longer a press or a scroll. */
export const SWIPE_ACTIVATION_DISTANCE = 12;

/** Travel beyond the revealed actions that makes a full swipe. */
const FULL_SWIPE_DISTANCE = 44;

interface SwipeRelease {
  restingOffset: number;
  isFullSwipe: boolean;
}

/** Resolves a drag that ended at `offset`, which is negative to the left. */
export function resolveSwipeRelease(offset: number, actionCount: number): SwipeRelease {
  const openOffset = -actionCount * SWIPE_ACTION_WIDTH;
  const isFullSwipe = offset < openOffset - FULL_SWIPE_DISTANCE;
  return { isFullSwipe, restingOffset: !isFullSwipe && offset < openOffset / 2 ? openOffset : 0 };
}
