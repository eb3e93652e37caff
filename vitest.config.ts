import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // `.test.tsx` files render native screens under Jest, and `.spec.ts` files run in Playwright.
    include: ['{apps/mobile/src,packages,server,dev,test}/**/*.test.ts'],
    testTimeout: 120_000,
    hookTimeout: 60_000,
    // Modules load once per worker; every file has its own databases.
    isolate: false,
  },
});
