import { copyFile } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from '../package.json';

await build({
  entryPoints: { main: 'src/main.ts', 'set-rate': 'src/rates/set-rate-command.ts' },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  // The domain package is TypeScript source, so it is bundled; every other dependency loads from node_modules.
  external: [...Object.keys(manifest.dependencies).filter((name) => name !== '@libreta/domain'), 'papaparse'],
});

// The food table is read on the first search, from beside the bundle.
await copyFile('src/foods/foods.generated.json', 'dist/foods.generated.json');
