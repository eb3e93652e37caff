import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { use, useMemo, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { COLORS, ColorSchemeContext, defineStyles, GestureRoot, useIsWideLayout } from '../../ui';
import { useReminderNavigation } from '../reminders';
import { useSearchShortcut } from '../search';
import { BackPathTracker } from './back-path-tracker';
import { ScreenErrorBoundary } from './failure-screens';
import { isFormRoute } from './navigation-routes';
import { Sidebar } from './sidebar';
import { WebScene } from './web-scene';

function getPresentation(route: { name: string }): 'transparentModal' | 'modal' | undefined {
  // On web the stack then hides nothing: `WebScene` hides covered screens, and a form draws its own dialog.
  if (Platform.OS === 'web') return 'transparentModal';
  // With an explicit `card`, iOS would draw a screen that a link opens behind an open form.
  return isFormRoute(route) ? 'modal' : undefined;
}

export function RootLayout(): ReactNode {
  const styles = useStyles();
  const colorScheme = use(ColorSchemeContext);
  const navigationTheme = useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: COLORS[colorScheme].background } };
  }, [colorScheme]);
  useReminderNavigation();
  useSearchShortcut();

  return (
    <ThemeProvider value={navigationTheme}>
      <BackPathTracker />
      <GestureRoot style={styles.layout}>
        {useIsWideLayout() && <Sidebar />}
        <View role="main" style={styles.main}>
          <Stack
            unstable_screenErrorBoundary={ScreenErrorBoundary}
            screenOptions={({ route }) => ({
              headerShown: false,
              presentation: getPresentation(route),
            })}
            screenLayout={({ route, navigation, children }) =>
              Platform.OS === 'web' ? (
                <WebScene route={route} routes={navigation.getState().routes}>
                  {children}
                </WebScene>
              ) : (
                children
              )
            }
          />
        </View>
      </GestureRoot>
    </ThemeProvider>
  );
}

const useStyles = defineStyles((colors) => ({
  layout: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  main: { flex: 1 },
}));
