import { execFileSync } from 'node:child_process';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './expo-command.mjs';

// Hermes ships no compiler for Linux on Arm.
const bytecodeOptions = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
const exportOptions = ['--platform', 'android', '--platform', 'ios', '--output-dir', '.expo/phone-bundles'];
execFileSync(process.execPath, [EXPO_CLI_PATH, 'export', ...exportOptions, ...bytecodeOptions], {
  env: EXPO_ENVIRONMENT,
  stdio: 'inherit',
});
