import { openLocalDatabase } from '../database';
import type { SqliteStorage } from '../database/sql-connection';
import { postDueOccurrences } from '../sync';

const IN_MEMORY_DATABASE_NAME = ':memory:';

/**
 * Runs the first statements of a new device on a database with no file. A browser compiles each part of SQLite on its
 * first use, which would otherwise delay the first sync.
 */
export async function warmUpDatabase(storage: SqliteStorage): Promise<void> {
  const connection = await storage.openConnection(IN_MEMORY_DATABASE_NAME);
  const database = await openLocalDatabase(connection, IN_MEMORY_DATABASE_NAME);
  await postDueOccurrences({ database, getDeviceNowMs: Date.now });
}
