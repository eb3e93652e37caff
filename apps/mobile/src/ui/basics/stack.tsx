import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '../theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the space that its siblings leave. */
  isFlexible?: boolean;
}

export function Column({ gap, isFlexible, style, ...props }: StackProps): ReactNode {
  return <View {...props} style={[gap && gapStyles[gap], isFlexible && styles.flexible, style]} />;
}

interface RowProps extends StackProps {
  isWrapping?: boolean;
  /** Pushes the first and last child to the two ends. */
  isSpread?: boolean;
}

export function Row({ isWrapping, isSpread, style, ...props }: RowProps): ReactNode {
  return <Column {...props} style={[styles.row, isWrapping && styles.wrapping, isSpread && styles.spread, style]} />;
}

const gapStyles = StyleSheet.create(Object.fromEntries(Object.entries(SPACING).map(([name, gap]) => [name, { gap }])));

const styles = StyleSheet.create({
  flexible: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
