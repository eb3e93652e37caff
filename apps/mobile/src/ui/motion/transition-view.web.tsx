import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EASING_POINTS } from '../theme/tokens';
import type { TransitionViewProps } from './transition-view.types';

const reducedMotionQuery = window.matchMedia('(prefers-reduced-motion: reduce)');

/** Uses the browser's own transitions, which keeps Reanimated out of the first download. */
export function TransitionView({ durationMs, style, ...props }: TransitionViewProps): ReactNode {
  const transition = {
    transitionProperty: reducedMotionQuery.matches ? 'opacity' : 'opacity, transform',
    transitionDuration: `${durationMs}ms`,
    transitionTimingFunction: `cubic-bezier(${EASING_POINTS.join(', ')})`,
  };
  return <View {...props} style={[style, transition]} />;
}
