import { useSyncExternalStore } from 'react';
import { Keyboard, Platform, type KeyboardEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { UseKeyboardHeight } from './keyboard.types';
import { createLocalChannel } from './local-channel';

const IS_IOS = Platform.OS === 'ios';

const heightChannel = createLocalChannel<void>();
let reportedHeight = 0;

function setReportedHeight(height: number, event: KeyboardEvent): void {
  if (height === reportedHeight) return;
  reportedHeight = height;
  Keyboard.scheduleLayoutAnimation(event);
  heightChannel.publish();
}

// Tracked at module scope, because a view that mounts while the keyboard is open receives no event.
Keyboard.addListener(IS_IOS ? 'keyboardWillShow' : 'keyboardDidShow', (event) =>
  setReportedHeight(event.endCoordinates.height, event),
);
Keyboard.addListener(IS_IOS ? 'keyboardWillHide' : 'keyboardDidHide', (event) => setReportedHeight(0, event));

export const useKeyboardHeight: UseKeyboardHeight = () => {
  const { bottom } = useSafeAreaInsets();
  const height = useSyncExternalStore(heightChannel.subscribe, () => reportedHeight);
  if (height <= 0) return 0;
  // Android reports the height above the navigation bar, and does not resize an edge-to-edge window.
  return IS_IOS ? height : height + bottom;
};
