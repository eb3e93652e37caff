import { object, type InferType } from 'yup';
import { createEnumField, createRequiredTextField, createTextField } from '../validation/fields';
import { LANGUAGES, type Preferences } from './preferences';

/** `language` and `timeZone` describe the device and apply only when the account is created. */
export const signInRequestSchema = object({
  idToken: createRequiredTextField(8_192),
  nonceVerifier: createTextField(256).optional(),
  language: createEnumField(LANGUAGES).optional(),
  timeZone: createTextField(64).optional(),
});
export type SignInRequest = InferType<typeof signInRequestSchema>;

export interface User extends Pick<Preferences, 'defaultCurrency' | 'theme' | 'calendarLinked'> {
  id: string;
  displayName: string;
  createdAt: string;
}

export interface Session {
  token: string;
  user: User;
}

/** The public half of the operator's Google client, served by `GET /auth/google`. */
export interface GoogleClientSettings {
  clientId: string;
  authorizationEndpoint: string;
}
