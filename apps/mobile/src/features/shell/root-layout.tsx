import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import { use, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { COLORS, ColorSchemeContext, defineStyles, GestureRoot, useIsWideLayout } from '../../ui';
import { useReminderNavigation } from '../reminders';
import { useSearchShortcut } from '../search';
import { ScreenErrorBoundary } from './failure-screens';
import { Sidebar } from './sidebar';

/** On web a form draws its own dialog over the previous screen. */
const FORM_PRESENTATION = Platform.OS === 'web' ? 'transparentModal' : 'modal';
const MAX_MOUNTED_SCREEN_COUNT = 4;

function isFormRoute({ name }: { name: string }): boolean {
  return name.startsWith('(forms)/');
}

/** Every sidebar link adds a screen, so that Back works. Deep ones unmount, which bounds memory and live queries. */
function DepthLimit({ routeKey, children }: PropsWithChildren<{ routeKey: string }>): ReactNode {
  const isDeep = useNavigationState(({ routes }) =>
    routes.slice(0, -MAX_MOUNTED_SCREEN_COUNT).some(({ key }) => key === routeKey),
  );
  return isDeep ? null : children;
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
      <GestureRoot style={styles.layout}>
        {useIsWideLayout() && <Sidebar />}
        <View role="main" style={styles.main}>
          <Stack
            unstable_screenErrorBoundary={ScreenErrorBoundary}
            screenOptions={({ route }) => ({
              headerShown: false,
              // With an explicit `card`, iOS would draw a screen that a link opens behind an open form.
              presentation: isFormRoute(route) ? FORM_PRESENTATION : undefined,
            })}
            screenLayout={({ route, children }) =>
              Platform.OS === 'web' && !isFormRoute(route) ? (
                <DepthLimit routeKey={route.key}>{children}</DepthLimit>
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
