import path from 'node:path';
import { createStaticWebApp } from '@libreta/server/web/static-web-app';
import { startDevelopmentServer } from './development-server';

await startDevelopmentServer(() => Promise.resolve(createStaticWebApp(path.join(import.meta.dirname, '../dist'))));
