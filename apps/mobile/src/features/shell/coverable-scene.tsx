import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { PausableStore } from '../../state/pausable-store';

/**
 * Hides a covered screen in a browser and keeps its layout. Under `display: none` a virtualized list measures its
 * rows as zero high, and so draws all of them and loads further pages. A screen that starts covered, as Home does
 * under a deep link, mounts when it first shows.
 */
export function CoverableScene({ isCovered, children }: PropsWithChildren<{ isCovered: boolean }>): ReactNode {
  const [hasShown, setHasShown] = useState(!isCovered);
  if (!hasShown && isCovered) return null;
  if (!hasShown) setHasShown(true);
  return (
    <View style={{ flex: 1, visibility: isCovered ? 'hidden' : undefined }}>
      <PausableStore isPaused={isCovered}>{children}</PausableStore>
    </View>
  );
}
