import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../../scripts/expo-command.mts';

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
  expect(config.locales).toEqual({
    en: { ios: { NSLocationWhenInUseUsageDescription: expect.stringContaining('walk') } },
    es: { ios: { NSLocationWhenInUseUsageDescription: expect.stringContaining('caminata') } },
  });
});
