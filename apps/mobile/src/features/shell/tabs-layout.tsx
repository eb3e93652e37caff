import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useIsWideLayout } from '../../ui';
import { ScreenErrorBoundary } from './failure-screens';
import { TabBar } from './tab-bar';
import { TabScene } from './tab-scene';

export function TabsLayout(): ReactNode {
  const isWide = useIsWideLayout();
  return (
    <Tabs
      unstable_screenErrorBoundary={ScreenErrorBoundary}
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => <TabScene routeKey={route.key}>{children}</TabScene>}
      tabBar={(props) => !isWide && <TabBar {...props} />}
    />
  );
}
