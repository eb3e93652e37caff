import type { Logger } from 'pino';
import type { Database } from './database/connection';

/** What every route, job and command needs. */
export interface ServerContext {
  database: Database;
  logger: Logger;
  getNowMs: () => number;
  /** Records per pull page; by default the protocol's maximum. */
  pullPageSize?: number;
}
