import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import getPort from 'get-port';
import { createTemporaryDatabase } from './temporary-database';

export const REPOSITORY_DIRECTORY = path.join(import.meta.dirname, '../..');

/** Runs the server entry `entryPath` on a free loopback port, or on `environment.PORT`, and waits for `/health`. */
export async function startServerProcess(entryPath: string, environment: Record<string, string>) {
  const port = environment.PORT ?? String(await getPort({ host: '127.0.0.1' }));
  const url = `http://127.0.0.1:${port}`;
  const loaderArguments = entryPath.endsWith('.ts') ? ['--import', 'tsx'] : [];
  const serverProcess = spawn(process.execPath, [...loaderArguments, entryPath], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, HOST: '127.0.0.1', LOG_LEVEL: 'error', ...environment, PORT: port },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const exitPromise = once(serverProcess, 'exit');
  while (!(await fetch(`${url}/health`).catch(() => null))?.ok) {
    if (serverProcess.exitCode !== null) throw new Error(`${entryPath} exited with code ${serverProcess.exitCode}`);
    await sleep(100);
  }
  const stopServer = async (signal: NodeJS.Signals = 'SIGTERM') => {
    serverProcess.kill(signal);
    return (await exitPromise)[0] as number | null;
  };
  return { url, port, pid: serverProcess.pid, stopServer };
}

/** Like `startServerProcess`, on a new database that `stopServer` drops. */
export async function startTemporaryServer(entryPath: string, environment: Record<string, string> = {}) {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  const server = await startServerProcess(entryPath, { ...environment, DATABASE_URL: databaseUrl }).catch(
    async (error) => {
      await dropDatabase();
      throw error;
    },
  );
  return { ...server, databaseUrl, stopServer: () => server.stopServer().then(dropDatabase) };
}
