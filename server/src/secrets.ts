import { createHash, randomBytes } from 'node:crypto';

/** 256 random bits: too many to guess, so a plain digest of one is as safe as a slow one. */
export function randomToken(): string {
  return randomBytes(32).toString('hex');
}

export function sha256(text: string): Buffer {
  return createHash('sha256').update(text).digest();
}
