import type { CalendarLinkRequest, SignInRequest } from '@libreta/domain';
import type { SqliteStorage } from '../database/sql-connection';
import type { SessionStorage } from '../platform/session-storage.types';
import type { ApiClientOptions } from '../sync/api-client';

export interface IdentityProvider {
  /** Loads what `requestCredentials` needs, so that a popup can open directly on the user's click. */
  prepare?(): void;
  /** Resolves to null when the user cancels. */
  requestCredentials(): Promise<Pick<SignInRequest, 'idToken' | 'nonceVerifier'> | null>;
}

export interface CalendarGrantProvider {
  /** Loads what `requestGrant` needs, so that a popup can open directly on the user's click. */
  prepare?(): void;
  /** Resolves to null when the user declines. */
  requestGrant(): Promise<CalendarLinkRequest | null>;
}

/** Everything that an entry point hands to the app. */
export interface AppServices extends Pick<ApiClientOptions, 'serverUrl' | 'fetch'> {
  identityProvider: IdentityProvider;
  calendarGrantProvider: CalendarGrantProvider;
  sessionStorage: SessionStorage;
  sqliteStorage: SqliteStorage;
}
