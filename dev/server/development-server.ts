import { createLogger } from '@libreta/server/logger';
import { exitWithMessage, startServer, type StartOptions } from '@libreta/server/start-server';
import { createDatabaseIfMissing, getDatabaseUrl } from './local-postgres';
import { createStandIns } from './stand-ins';

/** Starts the real server with the stand-ins for Google. `createWebApp` runs once PostgreSQL has answered. */
export async function startDevelopmentServer(createWebApp?: () => Promise<StartOptions['webApp']>): Promise<void> {
  try {
    const databaseUrl = getDatabaseUrl();
    await createDatabaseIfMissing(databaseUrl);
    const { url } = await startServer({
      ...createStandIns(),
      databaseUrl,
      host: process.env.HOST || '127.0.0.1',
      port: Number(process.env.PORT || 3000),
      logger: createLogger(process.env.LOG_LEVEL || 'warn'),
      webApp: await createWebApp?.(),
    });
    console.log(`Libreta is running at ${url}`);
  } catch (error) {
    exitWithMessage(error);
  }
}
