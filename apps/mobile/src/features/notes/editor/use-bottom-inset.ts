import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

function subscribeToKeyboard(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** The covered height at the bottom of a `Screen`, which itself ends above an open keyboard. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible()) ? 0 : bottom;
}
