import { isRecordId } from '@libreta/domain';
import { databaseVariables, readConfiguration } from '../configuration';
import { openDatabase } from '../database/connection';
import { migrateDatabase } from '../database/migrate';
import { createLogger } from '../logger';
import { exitWithMessage } from '../start-server';
import { finishRestore } from './finish-restore';

try {
  const deletedUserIds = process.argv.slice(2);
  const invalidIds = deletedUserIds.filter((id) => !isRecordId(id));
  if (invalidIds.length > 0) {
    throw new Error(
      `Expected the ids of deleted users, received ${JSON.stringify(invalidIds)}. ` +
        'Usage: npm run restore:finish -- [deletedUserId ...]',
    );
  }
  const databaseUrl = readConfiguration(databaseVariables, process.env).DATABASE_URL;
  const logger = createLogger('warn');
  const context = { database: openDatabase(databaseUrl, logger), logger, getNowMs: Date.now };
  await migrateDatabase(context);
  await finishRestore(context, deletedUserIds);
  await context.database.$client.end();
  const { host, pathname } = new URL(databaseUrl);
  console.log(
    `Marked ${host}${pathname} as restored. Start the API; each device uploads its records on its next sync.`,
  );
} catch (error) {
  exitWithMessage(error);
}
