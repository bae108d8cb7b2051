import { randomBytes, randomInt } from 'node:crypto';

export function randomDigits(length) {
  return String(randomInt(10 ** length)).padStart(length, '0');
}

export function randomSecret(bytes) {
  return randomBytes(bytes).toString('base64url');
}
