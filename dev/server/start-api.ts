import { startDevelopmentServer } from './development-server';

await startDevelopmentServer();
