import { parseRate } from '@libreta/domain';
import { databaseVariables, readConfiguration } from '../configuration';
import { openDatabase } from '../database/connection';
import { createDatabaseIfMissing, getDatabaseUrl } from '../database/local-postgres';
import { migrateDatabase } from '../database/migrate';
import { createLogger } from '../logger';
import { exitWithMessage } from '../start-server';
import { saveRate } from './exchange-rates';

function parseRateArgument(commandArguments: string[]): string {
  const usdArs = commandArguments.length === 1 ? parseRate(commandArguments.join()) : null;
  if (usdArs) return usdArs;
  throw new Error(
    `Expected one positive number of pesos per dollar, received ${JSON.stringify(commandArguments)}. ` +
      'Usage: npm run rate:set -- 1450,50',
  );
}

/** Only the local default is created when missing, so a mistyped `DATABASE_URL` fails. */
async function resolveDatabaseUrl(): Promise<string> {
  if (process.env.DATABASE_URL) return readConfiguration(databaseVariables, process.env).DATABASE_URL;
  await createDatabaseIfMissing(getDatabaseUrl());
  return getDatabaseUrl();
}

try {
  const usdArs = parseRateArgument(process.argv.slice(2));
  const databaseUrl = await resolveDatabaseUrl();
  const logger = createLogger('error');
  const database = openDatabase(databaseUrl, logger);
  await migrateDatabase({ database, logger });
  const { date } = await saveRate(database, usdArs, Date.now());
  await database.$client.end();
  const { host, pathname } = new URL(databaseUrl);
  console.log(`Set 1 USD = ${usdArs} ARS for ${date} in ${host}${pathname}`);
} catch (error) {
  exitWithMessage(error);
}
