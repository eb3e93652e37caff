import { CalendarError, type CalendarErrorCode } from './calendar-client';

/** The OAuth endpoints give `error` as a string, and the Calendar API as an object. */
interface GoogleRequestError {
  code?: unknown;
  response?: { status: number; data?: { error?: string | { errors?: { reason?: string }[] } } | null };
}

/** Reasons that mean the same on every call, whatever the status. */
const CODES_BY_REASON = new Map<string | undefined, CalendarErrorCode>([
  ['invalid_grant', 'calendar_revoked'],
  ['admin_policy_enforced', 'calendar_revoked'],
  ['insufficientPermissions', 'calendar_revoked'],
  ['rateLimitExceeded', 'google_unavailable'],
  ['userRateLimitExceeded', 'google_unavailable'],
  ['dailyLimitExceeded', 'google_unavailable'],
  ['quotaExceeded', 'google_unavailable'],
  ['invalid_client', 'calendar_misconfigured'],
  ['accessNotConfigured', 'calendar_misconfigured'],
]);

function findErrorCode({ response }: GoogleRequestError): CalendarErrorCode | undefined {
  const error = response?.data?.error;
  if (!response || response.status >= 500 || response.status === 429) return 'google_unavailable';
  // Any other OAuth refusal, such as `deleted_client` or `redirect_uri_mismatch`, concerns the client and not the user.
  if (typeof error === 'string') {
    return error === 'invalid_token' ? undefined : (CODES_BY_REASON.get(error) ?? 'calendar_misconfigured');
  }
  // A body that is not Google's comes from a proxy, and its status says nothing about the grant or the event.
  if (!error) return 'google_unavailable';
  // By the time a 401 surfaces, the library has already repeated the call with a new access token.
  return CODES_BY_REASON.get(error.errors?.[0]?.reason) ?? (response.status === 401 ? 'calendar_revoked' : undefined);
}

/**
 * Awaits a call to Google. `outcomesByStatus` holds the statuses that have a meaning of their own on this call: an
 * error code, or null to resolve to null. The library's error is dropped, because it holds tokens and user text.
 */
export async function callGoogle<Result, Outcome extends CalendarErrorCode | null = never>(
  request: Promise<Result>,
  outcomesByStatus: Record<number, Outcome> = {},
): Promise<Result | Extract<Outcome, null>> {
  try {
    return await request;
  } catch (thrownValue) {
    const error = thrownValue as GoogleRequestError;
    const outcome = findErrorCode(error) ?? outcomesByStatus[error.response?.status ?? 0];
    if (outcome === null) return null as Extract<Outcome, null>;
    const cause = Object.assign(new Error('Google call failed'), { code: error.response?.status ?? error.code });
    throw Object.assign(new CalendarError(outcome ?? 'google_unavailable'), { cause });
  }
}
