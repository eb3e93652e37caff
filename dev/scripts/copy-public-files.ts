import { cpSync, rmSync } from 'node:fs';

// Expo serves static files only from inside its own project, so `dev` gets a copy of the app's.
const outputDirectory = new URL('../public', import.meta.url);
rmSync(outputDirectory, { recursive: true, force: true });
cpSync(new URL('../../apps/mobile/public', import.meta.url), outputDirectory, { recursive: true });
