import { readdirSync } from 'node:fs';
import path from 'node:path';
import { expect, it } from 'vitest';
import { APP_ROUTES } from './app-routes';
import { REPOSITORY_DIRECTORY } from './server-process';

it('lists every route file of the app, and no other route', () => {
  const filePatterns = readdirSync(path.join(REPOSITORY_DIRECTORY, 'apps/mobile/app'), { recursive: true })
    .filter((filePath) => /^[^_+].*\.tsx$/.test(path.basename(filePath)))
    .map((filePath) => `/${filePath}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '').replace(/\[\w+]/g, '*') || '/');
  const listedPatterns = APP_ROUTES.map(([route]) => route.split('?')[0].replace(/:\w+/g, '*'));
  expect(new Set(listedPatterns)).toEqual(new Set(filePatterns));
});
