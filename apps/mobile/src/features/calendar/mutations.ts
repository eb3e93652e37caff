import type { Account } from '../../state';

/** The server waits for Google before it answers. */
const LINK_TIMEOUT_MS = 45_000;

/** Asks for Google's consent and hands the grant to the server. Resolves to false when the user declines. */
export async function linkCalendar({ services, api, syncEngine }: Account): Promise<boolean> {
  const grant = await services.calendarGrantProvider.requestGrant();
  if (!grant) return false;
  await api.request('POST', '/calendar/link', { body: grant, timeoutMs: LINK_TIMEOUT_MS });
  await syncEngine.syncNow();
  return true;
}

export async function unlinkCalendar({ api, syncEngine }: Account): Promise<void> {
  await api.request('DELETE', '/calendar/link');
  await syncEngine.syncNow();
}
