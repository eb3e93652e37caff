/** Digits and capitals without 0, 1, I and O. Its 32 characters divide a byte without bias. */
const JOIN_CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const JOIN_CODE_LENGTH = 8;
const JOIN_CODE_PATTERN = new RegExp(`^[${JOIN_CODE_ALPHABET}]{${JOIN_CODE_LENGTH}}$`);

/** `getRandomBytes` must be cryptographically secure. */
export function createJoinCode(getRandomBytes: (byteCount: number) => Uint8Array): string {
  const randomBytes = getRandomBytes(JOIN_CODE_LENGTH);
  return Array.from(randomBytes, (byte) => JOIN_CODE_ALPHABET.charAt(byte % JOIN_CODE_ALPHABET.length)).join('');
}

export function isJoinCode(text: string): boolean {
  return JOIN_CODE_PATTERN.test(text);
}

/** Accepts a code in any case, with spaces or hyphens, or any text that contains an invitation link. */
export function normalizeJoinCode(text: string): string {
  return (/\/join\/(\w+)/i.exec(text)?.[1] ?? text).replace(/[\s-]/g, '').toUpperCase();
}

/** Formats as `ABCD 2345`. */
export function formatJoinCode(joinCode: string): string {
  return `${joinCode.slice(0, JOIN_CODE_LENGTH / 2)} ${joinCode.slice(JOIN_CODE_LENGTH / 2)}`;
}
