import closeWithGrace from 'close-with-grace';
import { createServer, type ServerDependencies } from './create-server';
import { openDatabase } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { startJobRunner } from './jobs/job-runner';

const SHUTDOWN_TIMEOUT_MS = 15_000;

export interface StartOptions extends Omit<ServerDependencies, 'database' | 'getNowMs'> {
  databaseUrl: string;
  host: string;
  port: number;
}

/** Migrates, then runs the API and the job runner until SIGINT or SIGTERM. */
export async function startServer({
  databaseUrl,
  host,
  port,
  ...options
}: StartOptions): Promise<{ url: string; dependencies: ServerDependencies }> {
  const database = openDatabase(databaseUrl, options.logger);
  const dependencies = { ...options, database, getNowMs: Date.now };
  await migrateDatabase(dependencies);
  const server = await createServer(dependencies);
  const jobRunner = await startJobRunner(dependencies);
  const url = await server.listen({ host, port });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: false }, async ({ err }) => {
    if (err) options.logger.fatal({ err }, 'Shutting down after an uncaught error');
    await Promise.all([server.close(), jobRunner.stop()]);
    await database.$client.end();
  });
  return { url, dependencies };
}

/** Ends a command with one line for the operator and no stack trace. */
export function exitWithMessage(error: unknown): never {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
