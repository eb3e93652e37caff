import { EventEmitter } from 'node:events';
import pg from 'pg';
import type { ServerContext } from '../context';
import { CHANGE_CHANNEL } from './change-notifications';

const RECONNECT_DELAY_MS = 500;

/** Holds the process's one LISTEN connection, so that a waiting request holds none. */
export class ChangeListener {
  isStopped = false;
  private readonly subscriptions = new EventEmitter().setMaxListeners(0);
  private client: pg.Client | undefined;
  private reconnectTimer: NodeJS.Timeout | undefined;

  constructor(private readonly context: ServerContext) {}

  async connect(): Promise<void> {
    const logError = (error: unknown): void => this.context.logger.warn({ err: error }, 'LISTEN connection failed');
    const client = new pg.Client(this.context.database.$client.options);
    this.client = client;
    client.on('notification', ({ payload = '' }) => this.subscriptions.emit(payload));
    client.on('error', logError);
    client.once('end', () => {
      if (!this.isStopped) this.reconnectTimer = setTimeout(() => void this.connect(), RECONNECT_DELAY_MS);
    });
    try {
      await client.connect();
      await client.query(`listen ${CHANGE_CHANNEL}`);
      // Notifications sent while there was no connection are lost, so every subscriber checks again.
      this.notifyAllSubscribers();
    } catch (error) {
      logError(error);
      await client.end();
    }
  }

  /** Calls `listener` when something may have changed for `userId`. Returns the function that unsubscribes. */
  subscribe(userId: string, listener: () => void): () => void {
    this.subscriptions.on(userId, listener);
    return () => this.subscriptions.off(userId, listener);
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.reconnectTimer);
    this.notifyAllSubscribers();
    await this.client?.end();
  }

  private notifyAllSubscribers(): void {
    for (const userId of this.subscriptions.eventNames()) this.subscriptions.emit(userId);
  }
}
