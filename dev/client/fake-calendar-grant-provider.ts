import type { CalendarGrantProvider } from '@libreta/mobile/src/state/services';

/** Consents at once; the dev server's fake calendar accepts any code. */
export const fakeCalendarGrantProvider: CalendarGrantProvider = {
  requestGrant: () => Promise.resolve({ code: 'test-user-code', codeVerifier: 'unused', redirectUri: 'unused' }),
};
