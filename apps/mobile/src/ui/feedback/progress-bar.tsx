import type { ReactNode } from 'react';
import { View } from 'react-native';
import { defineStyles, useColors } from '../theme/theme';
import { RADII, type ColorToken } from '../theme/tokens';

/** Decorative: the text beside it gives the figure. A `ratio` above 1 fills the track. */
export function ProgressBar({ ratio, color = 'brandText' }: { ratio: number; color?: ColorToken }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.bar, { backgroundColor: useColors()[color], width: `${100 * Math.min(ratio, 1)}%` }]} />
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  track: { borderRadius: RADII.pill, backgroundColor: colors.border },
  bar: { height: 4, borderRadius: RADII.pill },
}));
