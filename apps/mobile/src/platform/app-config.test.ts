import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../../scripts/expo-command.mts';
import { COLORS } from '../ui/theme/tokens';

const { stdout } = await promisify(execFile)(
  process.execPath,
  [EXPO_CLI_PATH, 'config', '--type', 'introspect', '--json'],
  {
    cwd: path.join(import.meta.dirname, '../..'),
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_SERVER_URL: 'https://libreta.example' },
  },
);
const config = JSON.parse(stdout);
const { manifest } = config._internal.modResults.android.manifest;
const { infoPlist, entitlements } = config._internal.modResults.ios;

it('declares the widget receiver in the Android manifest, with a periodic update', () => {
  const receiver = manifest.application[0].receiver.find(({ $ }) => $['android:name'] === '.widget.Tasks');
  expect(receiver['intent-filter'][0].action).toContainEqual({
    $: { 'android:name': 'android.appwidget.action.APPWIDGET_UPDATE' },
  });
  const [, { widgets }] = config.plugins.find(([name]) => name === 'react-native-android-widget');
  expect(widgets).toMatchObject([{ name: 'Tasks', updatePeriodMillis: 1_800_000 }]);
});

it("overrides the widget library's exported image provider with a private one", () => {
  const packagePath = createRequire(import.meta.url).resolve('react-native-android-widget/package.json');
  const libraryManifest = readFileSync(path.join(packagePath, '../android/src/main/AndroidManifestNew.xml'), 'utf8');
  const [{ $: attributes }] = manifest.application[0].provider;

  expect(attributes).toMatchObject({ 'android:exported': 'false', 'tools:replace': 'android:exported' });
  expect(libraryManifest).toContain(`android:authorities="${attributes['android:authorities']}"`);
  expect(libraryManifest).toContain(`android:name=".${attributes['android:name'].split('.').at(-1)}"`);
});

it('declares only the Android permissions that a feature uses', () => {
  const permissionNames = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(permissionNames.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
});

it('declares only the iOS capabilities that a feature uses, with the location text in both languages', () => {
  expect(entitlements).toEqual({
    'com.apple.developer.associated-domains': ['applinks:libreta.example', 'webcredentials:libreta.example'],
  });
  expect(infoPlist.UIBackgroundModes).toEqual(['location']);
  // A build phase of expo-dev-launcher removes its local network text from a release build.
  expect(
    Object.keys(infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual(['NSLocalNetworkUsageDescription', 'NSLocationWhenInUseUsageDescription']);
  expect(config.locales).toEqual({
    en: { ios: { NSLocationWhenInUseUsageDescription: expect.stringContaining('walk') } },
    es: { ios: { NSLocationWhenInUseUsageDescription: expect.stringContaining('caminata') } },
  });
});

it.each([
  ['light', 'colors', COLORS.light.brandFill],
  ['dark', 'colorsNight', COLORS.dark.background],
])("gives Android's dialogs and splash screen the colors of the %s theme", (colorScheme, modName, splashColor) => {
  const { android } = config._internal.modResults;
  const colors = Object.fromEntries(android[modName].resources.color.map(({ $, _: value }) => [$.name, value]));
  expect(colors).toMatchObject({ colorAccent: COLORS[colorScheme].brandText, splashscreen_background: splashColor });
  const appTheme = android.styles.resources.style.find(({ $ }) => $.name === 'AppTheme');
  expect(appTheme.item).toContainEqual({ $: { name: 'colorAccent' }, _: '@color/colorAccent' });
});
