import { createHmac, hash, randomBytes, timingSafeEqual } from 'node:crypto';

export const randomSecret = () => randomBytes(32).toString('base64url');

/** For values that are too random to guess, such as facility keys. */
export const plainHash = (value: string) => hash('sha256', value, 'base64url');

/** For values that could be guessed from a stolen database. `use` keeps one use's hashes from serving another. */
export const keyedHash = (secret: string, use: string, value: string) =>
  createHmac('sha256', secret).update(`${use}:${value}`).digest('base64url');

export const sameSecret = (given: string, expected: string) =>
  timingSafeEqual(hash('sha256', given, 'buffer'), hash('sha256', expected, 'buffer'));
