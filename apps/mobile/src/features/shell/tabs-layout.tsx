import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useIsWideLayout } from '../../ui';
import { CoverableScene } from './coverable-scene';
import { ScreenErrorBoundary } from './failure-screens';
import { TabBar } from './tab-bar';

export function TabsLayout(): ReactNode {
  const isWide = useIsWideLayout();
  return (
    <Tabs
      unstable_screenErrorBoundary={ScreenErrorBoundary}
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, navigation, children }) => {
        if (Platform.OS !== 'web') return children;
        // The navigator only covers the other tabs, which would leave their controls reachable by keyboard.
        const { routes, index } = navigation.getState();
        return <CoverableScene isCovered={routes[index]?.key !== route.key}>{children}</CoverableScene>;
      }}
      tabBar={(props) => !isWide && <TabBar {...props} />}
    />
  );
}
