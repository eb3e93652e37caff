import type { CalendarEvent, CalendarLinkRequest } from '@libreta/domain';
import type { ServerContext } from '../context';
import { HttpError } from '../http/http-error';

/** No status is 401, because the app ends its session on that one. */
const CALENDAR_ERRORS = {
  calendar_code_refused: [400, 'Google refused code, codeVerifier or redirectUri'],
  calendar_account_mismatch: [403, 'The grant belongs to another Google account than the session'],
  calendar_scope_missing: [403, 'The grant lacks the calendar scope'],
  calendar_revoked: [403, 'Google refused access with the stored grant'],
  calendar_missing: [404, 'calendarId names no calendar'],
  calendar_event_refused: [400, 'Google refused the fields of the event'],
  calendar_misconfigured: [503, 'Google refused GOOGLE_CLIENT_ID or GOOGLE_CLIENT_SECRET, or the Calendar API is off'],
  google_unavailable: [503, 'Google did not answer, or asked for a later retry'],
} as const;

export type CalendarErrorCode = keyof typeof CALENDAR_ERRORS;

export class CalendarError extends HttpError {
  constructor(code: CalendarErrorCode) {
    const [statusCode, message] = CALENDAR_ERRORS[code];
    super(statusCode, code, message);
  }
}

/** The calls that one user's grant allows. */
export interface CalendarSession {
  /** Returns the id of a new calendar. */
  createCalendar(name: string, timeZone: string): Promise<string>;
  /** Resolves to false when `eventId` is taken, by a live or by a deleted event. */
  insertEvent(calendarId: string, eventId: string, event: CalendarEvent): Promise<boolean>;
  /** Restores a deleted event too. Resolves to false when `eventId` names no event that can be written. */
  updateEvent(calendarId: string, eventId: string, event: CalendarEvent): Promise<boolean>;
  /** Succeeds when the event is already gone. */
  deleteEvent(calendarId: string, eventId: string): Promise<void>;
}

/** Every method, those of a session included, rejects only with a `CalendarError`. */
export interface CalendarClient {
  /** Returns the refresh token of a grant that belongs to `googleSub` and holds the calendar scope. */
  exchangeCode(request: CalendarLinkRequest, googleSub: string): Promise<string>;
  /** Revokes every token that the user has given this client. Succeeds when the grant is already gone. */
  revokeGrant(refreshToken: string): Promise<void>;
  openSession(refreshToken: string): CalendarSession;
}

export interface CalendarDependencies extends ServerContext {
  calendarClient: CalendarClient;
  /** The 32 bytes that encrypt refresh tokens at rest. */
  tokenEncryptionKey: Buffer;
}
