import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { CodedError } from '@libreta/domain';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

/** Returns nonce, ciphertext and tag in base64. `googleSub` is authenticated, so the result fits no other user. */
export function encryptToken(key: Buffer, googleSub: string, token: string): string {
  const nonce = randomBytes(NONCE_BYTE_COUNT);
  const cipher = createCipheriv(ALGORITHM, key, nonce).setAAD(Buffer.from(googleSub));
  return Buffer.concat([nonce, cipher.update(token), cipher.final(), cipher.getAuthTag()]).toString('base64');
}

export function decryptToken(key: Buffer, googleSub: string, encryptedToken: string): string {
  const bytes = Buffer.from(encryptedToken, 'base64');
  const decipher = createDecipheriv(ALGORITHM, key, bytes.subarray(0, NONCE_BYTE_COUNT))
    .setAAD(Buffer.from(googleSub))
    .setAuthTag(bytes.subarray(-TAG_BYTE_COUNT));
  try {
    const ciphertext = bytes.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT);
    return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
  } catch (cause) {
    throw new CodedError('token_key_mismatch', 'TOKEN_ENCRYPTION_KEY does not decrypt the token', { cause });
  }
}
