import type { Preferences } from '@libreta/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, useCallback, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { getDeviceLanguage, setLanguage, useLanguage } from '../i18n/i18n';
import { browserPage } from '../platform/browser-page';
import { ColorSchemeContext } from '../ui/theme/theme';
import { COLORS } from '../ui/theme/tokens';

type AppearancePreferences = Pick<Preferences, 'theme' | 'language'>;

const CACHE_KEY = 'libreta.appearance';
const DEFAULT_PREFERENCES: AppearancePreferences = { theme: 'system', language: 'system' };

/** Applies the user's theme and language, and caches them for the first frame of the next start. */
export const ApplyAppearanceContext = createContext<(preferences: AppearancePreferences) => void>(() => undefined);

async function readCachedPreferences(): Promise<AppearancePreferences> {
  const json = await AsyncStorage.getItem(CACHE_KEY);
  return json ? (JSON.parse(json) as AppearancePreferences) : DEFAULT_PREFERENCES;
}

export function AppearanceProvider({ children }: PropsWithChildren): ReactNode {
  const [theme, setTheme] = useState<Preferences['theme']>();
  const language = useLanguage();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = !theme || theme === 'system' ? systemScheme : theme;

  const applyAppearance = useCallback((preferences: AppearancePreferences) => {
    setTheme(preferences.theme);
    setLanguage(preferences.language === 'system' ? getDeviceLanguage() : preferences.language);
    // Alerts, pickers and the keyboard follow this setting.
    if (!browserPage) Appearance.setColorScheme(preferences.theme === 'system' ? 'unspecified' : preferences.theme);
    // SQLite holds the preferences; without this copy only the first frame differs.
    AsyncStorage.setItem(CACHE_KEY, JSON.stringify(preferences)).catch(() => undefined);
  }, []);

  useEffect(() => {
    void readCachedPreferences()
      .catch(() => DEFAULT_PREFERENCES)
      .then(applyAppearance);
  }, [applyAppearance]);
  useEffect(() => {
    browserPage?.setAppearance({ language, colorScheme });
    void setBackgroundColorAsync(COLORS[colorScheme].background);
  }, [language, colorScheme]);

  if (!theme) return null;
  return (
    <ApplyAppearanceContext value={applyAppearance}>
      <ColorSchemeContext value={colorScheme}>
        <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>{children}</SafeAreaProvider>
      </ColorSchemeContext>
    </ApplyAppearanceContext>
  );
}
