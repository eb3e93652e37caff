import { spawn } from 'node:child_process';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import httpProxy from '@fastify/http-proxy';
import type { FastifyPluginAsync } from 'fastify';
import getPort from 'get-port';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../../apps/mobile/scripts/expo-command.mjs';
import { startDevelopmentServer } from './development-server';

/** Starts Metro, which ends with this process, and returns the plugin that serves it from the API's origin. */
async function startBundler(): Promise<FastifyPluginAsync> {
  const port = await getPort({ port: 8081 });
  const bundlerUrl = `http://localhost:${port}`;
  const hostOption = process.env.HOST ? '--lan' : '--localhost';
  const bundler = spawn(process.execPath, [EXPO_CLI_PATH, 'start', hostOption, '--port', String(port)], {
    cwd: path.join(import.meta.dirname, '..'),
    env: EXPO_ENVIRONMENT,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  // Metro's own address is left out, because the web app works only through the API's.
  bundler.stdout.on('data', (chunk: Buffer) => process.stdout.write(String(chunk).replace(/^.*Waiting on.*\n/m, '')));
  bundler.once('exit', (exitCode) => exitCode && process.exit(exitCode));
  process.once('exit', () => bundler.kill());
  while (!(await fetch(`${bundlerUrl}/status`).catch(() => null))) await sleep(200);

  return async (server) => {
    // Metro refuses requests that name another origin.
    const rewriteRequestHeaders = <Headers>(_request: unknown, headers: Headers): Headers => ({
      ...headers,
      origin: bundlerUrl,
    });
    await server.register(httpProxy, {
      upstream: bundlerUrl,
      websocket: true,
      replyOptions: { rewriteRequestHeaders },
    });
  };
}

await startDevelopmentServer(startBundler);
