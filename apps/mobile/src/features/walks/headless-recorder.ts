import { openLocalDatabase } from '../../database';
import { getDatabaseName } from '../../database/sql-connection';
import type { FixHandler } from '../../platform/location.types';
import type { AppServices } from '../../state/services';
import { recordFixes } from './active-walk-store';

/** Returns the handler of fixes that arrive while the app is not mounted. It stops updates that no walk needs. */
export function createHeadlessRecorder(
  { sessionStorage, sqliteStorage }: Pick<AppServices, 'sessionStorage' | 'sqliteStorage'>,
  stopUpdates: () => Promise<void>,
): FixHandler {
  return async (fixes) => {
    const session = await sessionStorage.readSession();
    if (!session) return stopUpdates();
    const databaseName = getDatabaseName(session.user.id);
    const database = await openLocalDatabase(await sqliteStorage.openConnection(databaseName), databaseName);
    if (!(await recordFixes(database, fixes))) await stopUpdates();
  };
}
