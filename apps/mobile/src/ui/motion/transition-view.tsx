import type { ReactNode } from 'react';
import Animated, { cubicBezier, useReducedMotion, type CSSTransitionProperties } from 'react-native-reanimated';
import { EASING_POINTS } from '../theme/tokens';
import type { TransitionViewProps } from './transition-view.types';

export { useReducedMotion };

export function TransitionView({ durationMs, style, ...props }: TransitionViewProps): ReactNode {
  const transition: CSSTransitionProperties = {
    transitionProperty: useReducedMotion() ? 'opacity' : ['opacity', 'transform'],
    transitionDuration: durationMs,
    transitionTimingFunction: cubicBezier(...EASING_POINTS),
  };
  return <Animated.View {...props} style={[style, transition]} />;
}
