import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { PausableStore } from '../../state/pausable-store';

/**
 * Hides a covered screen in a browser and keeps its layout. Under `display: none` a virtualized list measures its
 * rows as zero high, and so draws all of them and loads further pages.
 */
export function CoverableScene({ isCovered, children }: PropsWithChildren<{ isCovered: boolean }>): ReactNode {
  return (
    <View style={{ flex: 1, visibility: isCovered ? 'hidden' : undefined }}>
      <PausableStore isPaused={isCovered}>{children}</PausableStore>
    </View>
  );
}
