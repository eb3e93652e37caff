import { createRequire } from 'node:module';
import path from 'node:path';

/** The package root; the same path whether this module runs from `src` or bundled in `dist`. */
export const SERVER_DIRECTORY = path.dirname(createRequire(import.meta.url).resolve('@libreta/server/package.json'));
