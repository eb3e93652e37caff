import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EASING_POINTS } from '../theme/tokens';
import type { TransitionViewProps, UseReducedMotion } from './transition-view.types';

const reducedMotionQuery = window.matchMedia('(prefers-reduced-motion: reduce)');

export const useReducedMotion: UseReducedMotion = () => reducedMotionQuery.matches;

/** Uses the browser's own transitions, which keeps Reanimated out of the first download. */
export function TransitionView({ durationMs, style, ...props }: TransitionViewProps): ReactNode {
  const transition = [styles.transition, useReducedMotion() && styles.fade, { transitionDuration: `${durationMs}ms` }];
  return <View {...props} style={[style, transition]} />;
}

const styles = StyleSheet.create({
  transition: {
    transitionProperty: 'opacity, transform',
    transitionTimingFunction: `cubic-bezier(${EASING_POINTS.join(', ')})`,
  },
  fade: { transitionProperty: 'opacity' },
});
