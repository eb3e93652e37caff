import { useNavigationState } from 'expo-router/react-navigation';
import type { PropsWithChildren, ReactNode } from 'react';
import { Platform, View } from 'react-native';

/** On web the navigator only covers the other tabs, which would leave their controls reachable by keyboard. */
export function TabScene({ routeKey, children }: PropsWithChildren<{ routeKey: string }>): ReactNode {
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.key === routeKey);
  return <View style={{ flex: 1, display: isSelected || Platform.OS !== 'web' ? 'flex' : 'none' }}>{children}</View>;
}
