import { execFileSync } from 'node:child_process';
import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { build } from 'esbuild';
import { generateSW } from 'workbox-build';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './expo-command.mjs';

// Builds the Expo project in the working directory, `apps/mobile` or `dev`, into its `dist` directory.
const OUTPUT_DIRECTORY = 'dist';
const LISTENERS_SCRIPT_NAME = 'service-worker-listeners.js';

/** Metro moves what two on-demand bundles share into a common one, which the sign-in screen has to download. */
const MAX_COMMON_BUNDLE_BYTES = 50_000;

/** Writes the `.br` and `.gz` files that the server sends in place of the original. */
async function precompressFile(filePath: string): Promise<void> {
  const content = await readFile(filePath);
  const brotliOptions = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 } };
  await writeFile(`${filePath}.br`, await promisify(zlib.brotliCompress)(content, brotliOptions));
  await writeFile(`${filePath}.gz`, await promisify(zlib.gzip)(content));
}

execFileSync(process.execPath, [EXPO_CLI_PATH, 'export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY], {
  env: { ...EXPO_ENVIRONMENT, NODE_ENV: 'production' },
  stdio: 'inherit',
});

await build({
  entryPoints: [path.join(import.meta.dirname, '../auth-callback.ts')],
  outfile: path.join(OUTPUT_DIRECTORY, 'auth/callback.js'),
  bundle: true,
  minify: true,
  alias: { 'react-native': 'react-native-web' },
  resolveExtensions: ['.web.ts', '.web.js', '.ts', '.tsx', '.js'],
  define: { __DEV__: 'false', 'process.env.EXPO_OS': '"web"', global: 'globalThis' },
});

const fileNames = await readdir(OUTPUT_DIRECTORY, { recursive: true });
const commonBundleName = fileNames.find((name) => path.basename(name).startsWith('__common-'));
const commonBundleBytes = commonBundleName ? (await stat(path.join(OUTPUT_DIRECTORY, commonBundleName))).size : 0;
if (commonBundleBytes > MAX_COMMON_BUNDLE_BYTES) {
  throw new Error(`${commonBundleName} has ${commonBundleBytes} bytes; an on-demand module imports an index file`);
}
await Promise.all(
  fileNames
    .filter((name) => /\.(js|css|wasm|ttf)$/.test(name))
    .map((name) => precompressFile(path.join(OUTPUT_DIRECTORY, name))),
);

await build({
  entryPoints: [path.join(import.meta.dirname, '../src/platform/service-worker/main.ts')],
  outfile: path.join(OUTPUT_DIRECTORY, LISTENERS_SCRIPT_NAME),
  bundle: true,
  minify: true,
});

const { warnings } = await generateSW({
  globDirectory: OUTPUT_DIRECTORY,
  globPatterns: ['**/*.{html,js,css,wasm,ttf,png,ico,webmanifest}'],
  // Replaces the default, which would skip the fonts and SQLite under `assets/…node_modules`.
  globIgnores: ['auth/**', LISTENERS_SCRIPT_NAME],
  importScripts: [LISTENERS_SCRIPT_NAME],
  dontCacheBustURLsMatching: /[0-9a-f]{32}/,
  maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/(auth|\.well-known)\//],
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  mode: 'production',
  swDest: path.join(OUTPUT_DIRECTORY, 'service-worker.js'),
});
if (warnings.length > 0) throw new Error(`The service worker is incomplete: ${warnings.join('; ')}`);
