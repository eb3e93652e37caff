import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../../../scripts/expo-command.mts';

it('declares the widget receiver in the Android manifest, with a periodic update', async () => {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [EXPO_CLI_PATH, 'config', '--type', 'introspect', '--json'],
    { cwd: path.join(import.meta.dirname, '../../..'), env: EXPO_ENVIRONMENT },
  );
  const config = JSON.parse(stdout);
  const [application] = config._internal.modResults.android.manifest.manifest.application;
  const receiver = application.receiver.find(({ $ }) => $['android:name'] === '.widget.Tasks');
  expect(receiver['intent-filter'][0].action).toContainEqual({
    $: { 'android:name': 'android.appwidget.action.APPWIDGET_UPDATE' },
  });
  const [, { widgets }] = config.plugins.find(([name]) => name === 'react-native-android-widget');
  expect(widgets).toMatchObject([{ name: 'Tasks', updatePeriodMillis: 1_800_000 }]);
});
