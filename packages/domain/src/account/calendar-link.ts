import { object, type InferType } from 'yup';
import { createRequiredTextField } from '../validation/fields';

/** Allows access only to calendars that the app itself created. */
export const CALENDAR_SCOPE = 'https://www.googleapis.com/auth/calendar.app.created';

/** The result of Google's authorization code flow with PKCE. */
export const calendarLinkRequestSchema = object({
  code: createRequiredTextField(2_048),
  codeVerifier: createRequiredTextField(128),
  redirectUri: createRequiredTextField(2_048),
});
export type CalendarLinkRequest = InferType<typeof calendarLinkRequestSchema>;
