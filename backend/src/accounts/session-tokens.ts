import { DAY_MS } from '@rehab-sport/contract';
import { createSigner, createVerifier } from 'fast-jwt';
import { keyedHash } from '../secrets';

export const SESSION_LIFETIME_MS = 90 * DAY_MS;

export function createSessionTokens(secret: string, now: () => number) {
  const key = keyedHash(secret, 'session', '');
  const sign = createSigner({ key, algorithm: 'HS256', noTimestamp: true });
  // Expiry is checked below, against the clock that was passed in.
  const verify = createVerifier({ key, algorithms: ['HS256'], ignoreExpiration: true });

  return {
    issue: (sessionId: string, expiresAt: number) => sign({ sid: sessionId, exp: Math.floor(expiresAt / 1000) }),

    /** The session's id, if the token is ours and has not run out. */
    read(token: string): string | undefined {
      try {
        const { sid, exp } = verify(token) as { sid: string; exp: number };
        return now() < exp * 1000 ? sid : undefined;
      } catch {
        return undefined;
      }
    },
  };
}

export type SessionTokens = ReturnType<typeof createSessionTokens>;
