import { useNavigationState } from 'expo-router/react-navigation';
import type { PropsWithChildren, ReactNode } from 'react';
import { Platform } from 'react-native';
import { CoverableScene } from './coverable-scene';

/** On web the navigator only covers the other tabs, which would leave their controls reachable by keyboard. */
export function TabScene({ routeKey, children }: PropsWithChildren<{ routeKey: string }>): ReactNode {
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.key === routeKey);
  return Platform.OS === 'web' ? <CoverableScene isCovered={!isSelected}>{children}</CoverableScene> : children;
}
