import { auth, calendar } from '@googleapis/calendar';
import { CALENDAR_SCOPE, getErrorCode } from '@libreta/domain';
import type { ServerConfiguration } from '../configuration';
import { CalendarError, type CalendarClient, type CalendarSession } from './calendar-client';
import { callGoogle } from './google-errors';

const REQUEST_TIMEOUT_MS = 10_000;

type OAuthClient = InstanceType<typeof auth.OAuth2>;

type GoogleSettings = Pick<ServerConfiguration, keyof ServerConfiguration & `GOOGLE_${string}`>;

function createOAuthClient(settings: GoogleSettings): OAuthClient {
  return new auth.OAuth2({
    clientId: settings.GOOGLE_CLIENT_ID,
    clientSecret: settings.GOOGLE_CLIENT_SECRET,
    endpoints: {
      oauth2FederatedSignonPemCertsUrl: settings.GOOGLE_CERTIFICATES_URL,
      oauth2TokenUrl: settings.GOOGLE_TOKEN_URL,
      oauth2RevokeUrl: settings.GOOGLE_REVOCATION_URL,
    },
    forceRefreshOnFailure: true,
    // The job queue retries with backoff; the library's immediate retries would only multiply the calls.
    transporterOptions: { timeout: REQUEST_TIMEOUT_MS, retryConfig: { retry: 0 } },
  });
}

function openSession(settings: GoogleSettings, refreshToken: string): CalendarSession {
  const oauthClient = createOAuthClient(settings);
  oauthClient.setCredentials({ refresh_token: refreshToken });
  const { calendars, events } = calendar({ version: 'v3', auth: oauthClient, rootUrl: settings.GOOGLE_CALENDAR_URL });

  return {
    async createCalendar(summary, timeZone) {
      const { data } = await callGoogle(calendars.insert({ requestBody: { summary, timeZone } }));
      if (!data.id) throw new CalendarError('google_unavailable');
      return data.id;
    },
    async insertEvent(calendarId, eventId, event) {
      const request = events.insert({ calendarId, requestBody: { ...event, id: eventId } });
      return Boolean(await callGoogle(request, { 400: 'calendar_event_refused', 404: 'calendar_missing', 409: null }));
    },
    async updateEvent(calendarId, eventId, event) {
      const request = events.update({ calendarId, eventId, requestBody: { ...event, status: 'confirmed' } });
      return Boolean(await callGoogle(request, { 400: 'calendar_event_refused', 403: null, 404: null, 410: null }));
    },
    async deleteEvent(calendarId, eventId) {
      await callGoogle(events.delete({ calendarId, eventId }), { 404: null, 410: null });
    },
  };
}

export function createGoogleCalendarClient(settings: GoogleSettings): CalendarClient {
  const oauthClient = createOAuthClient(settings);
  return {
    async exchangeCode({ code, codeVerifier, redirectUri }, googleSub) {
      const request = oauthClient.getToken({ code, codeVerifier, redirect_uri: redirectUri });
      const { tokens } = await callGoogle(request).catch((error: unknown) => {
        // Here `invalid_grant` refers to the code.
        throw getErrorCode(error) === 'calendar_revoked' ? new CalendarError('calendar_code_refused') : error;
      });
      if (!tokens.id_token || !tokens.refresh_token) throw new CalendarError('calendar_code_refused');
      const ticket = await callGoogle(
        oauthClient.verifyIdToken({ idToken: tokens.id_token, audience: settings.GOOGLE_CLIENT_ID }),
      );
      if (ticket.getPayload()?.sub !== googleSub) throw new CalendarError('calendar_account_mismatch');
      if (!tokens.scope?.split(' ').includes(CALENDAR_SCOPE)) throw new CalendarError('calendar_scope_missing');
      return tokens.refresh_token;
    },
    async revokeGrant(refreshToken) {
      await callGoogle(oauthClient.revokeToken(refreshToken), { 400: null });
    },
    openSession: (refreshToken) => openSession(settings, refreshToken),
  };
}
