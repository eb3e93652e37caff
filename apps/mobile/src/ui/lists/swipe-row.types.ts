import type { Action } from '../basics/buttons';
import type { IconName } from '../basics/icon';
import type { ListRowProps } from './list-row';

export interface SwipeAction extends Action {
  icon: IconName;
  /** Replaces `label` under the icon, where one word fits. */
  shortLabel?: string;
  isDestructive?: boolean;
}

/** A `ListRow` that slides left to reveal `actions`. In a recycling list, give it the record's id as its `key`. */
export interface SwipeRowProps extends Omit<ListRowProps, 'trailingControl'> {
  /** A full swipe runs the last action, so that one must confirm or offer undo. */
  actions: readonly SwipeAction[];
  onPress: () => void;
}
