import { createDatabaseIfMissing, getDatabaseUrl } from '@libreta/server/database/local-postgres';
import { createLogger } from '@libreta/server/logger';
import { exitWithMessage, startServer, type StartOptions } from '@libreta/server/start-server';
import { seedDatabase } from './demo/seed-database';
import { FAKE_CALENDAR_PATH, registerFakeCalendarPage } from './fake-calendar-page';
import { createFakeDependencies } from './fake-dependencies';

/** Starts the real server with the stand-ins for Google. `createWebApp` runs once PostgreSQL has answered. */
export async function startDevelopmentServer(createWebApp?: () => Promise<StartOptions['webApp']>): Promise<void> {
  try {
    const databaseUrl = getDatabaseUrl();
    await createDatabaseIfMissing(databaseUrl);
    const fakeDependencies = createFakeDependencies();
    const [webApp] = createWebApp ? await Promise.all([createWebApp(), seedDatabase(databaseUrl)]) : [];
    const { url } = await startServer({
      ...fakeDependencies,
      databaseUrl,
      host: process.env.HOST || '127.0.0.1',
      port: Number(process.env.PORT || 3000),
      logger: createLogger(process.env.LOG_LEVEL || 'warn'),
      webApp:
        webApp &&
        (async (server) => {
          registerFakeCalendarPage(server, fakeDependencies.calendarClient);
          await server.register(webApp);
        }),
    });
    console.log(`Libreta is running at ${url}`);
    if (webApp) console.log(`The fake Google Calendar is at ${url}${FAKE_CALENDAR_PATH}`);
  } catch (error) {
    exitWithMessage(error);
  }
}
