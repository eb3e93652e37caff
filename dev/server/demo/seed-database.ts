import { createServer } from '@libreta/server/create-server';
import { openDatabase, runWithAdvisoryLock } from '@libreta/server/database/connection';
import { migrateDatabase } from '@libreta/server/database/migrate';
import { createLogger } from '@libreta/server/logger';
import { createFakeDependencies } from '../fake-dependencies';
import { seedDemoUser } from './seed-demo-user';

/** Seeds through a temporary API on a port of its own, one process at a time, so that nobody sees a partial seed. */
export async function seedDatabase(databaseUrl: string): Promise<void> {
  const logger = createLogger('error');
  const database = openDatabase(databaseUrl, logger);
  await migrateDatabase({ database, logger });
  const server = await createServer({ ...createFakeDependencies(), database, logger, getNowMs: Date.now });
  try {
    const serverUrl = await server.listen({ host: '127.0.0.1', port: 0 });
    await runWithAdvisoryLock(database, 'seed_demo_user', () => seedDemoUser(serverUrl));
  } finally {
    await server.close();
    await database.$client.end();
  }
}
