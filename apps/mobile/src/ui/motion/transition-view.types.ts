import type { ViewProps } from 'react-native';

/** A view whose `opacity` and `transform` animate when they change. Reduced motion keeps only the opacity. */
export interface TransitionViewProps extends ViewProps {
  durationMs: number;
}

export type UseReducedMotion = () => boolean;
