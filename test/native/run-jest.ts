import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { startTemporaryServer } from '../support/server-process';

// The native screens talk to the real API, which runs beside Jest for the length of the run.
const { url, stopServer } = await startTemporaryServer('dev/server/start-api.ts');
const jestPath = createRequire(import.meta.url).resolve('jest/bin/jest');
const jestProcess = spawn(process.execPath, [jestPath, ...process.argv.slice(2)], {
  cwd: 'apps/mobile',
  env: { ...process.env, TEST_SERVER_URL: url },
  stdio: 'inherit',
});
const [exitCode] = await once(jestProcess, 'exit');
await stopServer();
process.exitCode = exitCode ?? 1;
