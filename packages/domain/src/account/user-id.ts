import { v5 as createUuidV5 } from 'uuid';

const USER_ID_NAMESPACE = '6f0c7d52-3b1e-4c8a-9a57-1d2e8b40c9f3';

/** `accountIndex` counts the accounts that `googleSub` has deleted before this one. */
export function deriveUserId(googleSub: string, accountIndex: number): string {
  return createUuidV5(`${accountIndex}:${googleSub}`, USER_ID_NAMESPACE);
}
