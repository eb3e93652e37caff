import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withEntitlementsPlist,
  withInfoPlist,
} from 'expo/config-plugins';

// Expo loads this file without transpiling its imports, so a test compares these with the theme's tokens.
const BRAND_FILL = '#C6F12E';
const BRAND_TEXT = { light: '#4A6100', dark: '#C9E76B' };
const DARK_BACKGROUND = '#0B0C0A';

/** Paths of the server's origin that open in the phone app. */
const APP_LINK_PATHS = ['/auth/app', '/join/'];

const TASKS_WIDGET = {
  name: 'Tasks',
  label: 'Libreta',
  minWidth: '180dp',
  minHeight: '180dp',
  targetCellWidth: 4,
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
  // The shortest period that Android accepts.
  updatePeriodMillis: 30 * 60_000,
};

const LOCATION_PERMISSION_TEXTS = {
  en: 'Libreta uses your location during a walk to draw the route and measure its distance.',
  es: 'Libreta usa tu ubicación durante una caminata para dibujar el recorrido y medir la distancia.',
};

/** Permissions that Expo's template and libraries declare for features that Libreta does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

/** expo-notifications always adds the push entitlement, and expo-task-manager the `fetch` background mode. */
function removeUnusedIosCapabilities(config: ExpoConfig): ExpoConfig {
  const configWithoutPush = withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
  return withInfoPlist(configWithoutPush, (infoPlist) => {
    infoPlist.modResults.UIBackgroundModes = ['location'];
    return infoPlist;
  });
}

/** Colors Android's date and time pickers, alert buttons and selection handles, which are teal by default. */
function setAndroidAccentColor(config: ExpoConfig): ExpoConfig {
  const { Colors, Styles } = AndroidConfig;
  const name = 'colorAccent';
  const configWithLightColor = withAndroidColors(config, (colors) => {
    colors.modResults = Colors.assignColorValue(colors.modResults, { name, value: BRAND_TEXT.light });
    return colors;
  });
  const configWithColors = withAndroidColorsNight(configWithLightColor, (colors) => {
    colors.modResults = Colors.assignColorValue(colors.modResults, { name, value: BRAND_TEXT.dark });
    return colors;
  });
  return withAndroidStyles(configWithColors, (styles) => {
    const item = { add: true, parent: Styles.getAppThemeGroup(), name, value: `@color/${name}` };
    styles.modResults = Styles.assignStylesValue(styles.modResults, item);
    return styles;
  });
}

/** `appDirectory` is the path of this directory from the Expo project that uses the configuration. */
export function createAppConfig(appDirectory: string, applicationId: string): ExpoConfig {
  const { protocol, hostname: host } = new URL(process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost');
  const hasAppLinks = protocol === 'https:';
  const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;
  const assetsDirectory = `${appDirectory}/assets`;

  const config: ExpoConfig = {
    name: 'Libreta',
    slug: 'libreta',
    scheme: 'libreta',
    version: '1.0.0',
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assetsDirectory}/icon.png`,
    locales: {
      en: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_PERMISSION_TEXTS.en } },
      es: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_PERMISSION_TEXTS.es } },
    },
    // Expo removes `android.config` from the configuration that the app can read.
    extra: { hasGoogleMapsKey: Boolean(googleMapsApiKey) },
    ios: {
      bundleIdentifier: applicationId,
      // The first version whose ASWebAuthenticationSession accepts an https callback.
      deploymentTarget: '17.4',
      supportsTablet: true,
      // Even an empty list adds the entitlement, which a free Apple account cannot sign.
      associatedDomains: hasAppLinks ? [`applinks:${host}`, `webcredentials:${host}`] : undefined,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: applicationId,
      // A restored database would share its device id with the phone that it came from.
      allowBackup: false,
      permissions: [
        'android.permission.SCHEDULE_EXACT_ALARM',
        // expo-task-manager delivers locations through persisted jobs, which Android schedules only with this permission.
        'android.permission.RECEIVE_BOOT_COMPLETED',
      ],
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
      config: { googleMaps: { apiKey: googleMapsApiKey } },
      adaptiveIcon: {
        foregroundImage: `${assetsDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetsDirectory}/adaptive-icon.png`,
        backgroundColor: BRAND_FILL,
      },
      intentFilters: hasAppLinks
        ? [
            {
              action: 'VIEW',
              autoVerify: true,
              category: ['BROWSABLE', 'DEFAULT'],
              data: APP_LINK_PATHS.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
            },
          ]
        : [],
    },
    web: { output: 'single', favicon: `${assetsDirectory}/favicon.png` },
    plugins: [
      ['expo-router', { sitemap: false }],
      ['expo-localization', { supportedLocales: ['es', 'en'] }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: `${assetsDirectory}/adaptive-icon.png`,
          imageWidth: 200,
          backgroundColor: BRAND_FILL,
          dark: { image: `${assetsDirectory}/splash-icon-dark.png`, backgroundColor: DARK_BACKGROUND },
        },
      ],
      ['expo-notifications', { icon: `${assetsDirectory}/logo.png` }],
      [
        'react-native-android-widget',
        {
          fonts: ['inter-regular', 'inter-semibold'].map((name) => `${assetsDirectory}/fonts/${name}.ttf`),
          widgets: [TASKS_WIDGET],
        },
      ],
      `${appDirectory}/plugins/with-private-widget-images.ts`,
      [
        'expo-location',
        {
          locationWhenInUsePermission: LOCATION_PERMISSION_TEXTS.es,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
          isIosBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
        },
      ],
      'expo-sqlite',
      'expo-web-browser',
      '@react-native-community/datetimepicker',
    ],
  };
  return setAndroidAccentColor(removeUnusedIosCapabilities(config));
}

export default createAppConfig('.', process.env.APPLICATION_ID ?? 'ar.libreta.app');
