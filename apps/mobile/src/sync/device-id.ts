import { sql } from 'drizzle-orm';
import { defineLocalValue, syncState, type LocalDatabase } from '../database';

const storedInstallationId = defineLocalValue<string>('installationId');

/**
 * Replaces the device id of a database that a system backup has copied from another `installationId`.
 * The server takes two versions of a note with one device id as consecutive edits, so a shared id would lose text.
 */
export function renewCopiedDeviceId(database: LocalDatabase, installationId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const previousId = await storedInstallationId.read(transaction);
    if (previousId === installationId) return;
    await storedInstallationId.write(transaction, installationId);
    if (previousId) await transaction.update(syncState).set({ deviceId: sql`lower(hex(randomblob(16)))` });
  });
}
