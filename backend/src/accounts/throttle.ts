import { RESEND_WAIT_SECONDS } from '@rehab-sport/contract';
import { sql } from 'kysely';
import { anyOf, type Db, iso } from '../db/tables';
import { tooManyAttempts } from '../errors';
import { keyedHash } from '../secrets';
import type { Services } from '../services';
import { emailKey } from './addresses';

const QUARTER_HOUR_MS = 15 * 60_000;

/** After `attempts` within `windowMs`, the e-mail address waits for `windowMs`. */
const LIMITS = {
  appCode: { attempts: 5, windowMs: QUARTER_HOUR_MS },
  password: { attempts: 10, windowMs: QUARTER_HOUR_MS },
  signUp: { attempts: 5, windowMs: QUARTER_HOUR_MS },
  verifyMail: { attempts: 1, windowMs: RESEND_WAIT_SECONDS * 1000 },
  resetMail: { attempts: 1, windowMs: RESEND_WAIT_SECONDS * 1000 },
};
type Limit = keyof typeof LIMITS;

const keyOf = ({ settings }: Services, limit: string, email: string) =>
  keyedHash(settings.secret, limit, emailKey(email));

/**
 * Spends one of the address's attempts, if one is left. That comes before the try itself, so that parallel guesses
 * cannot outrun the limit. `waitMs` is the time until the next attempt, and 0 while there are more.
 */
export function spendAttempt(services: Services, limit: Limit, email: string) {
  const { attempts: allowed, windowMs } = LIMITS[limit];
  const key = keyOf(services, limit, email);
  return services.db.transaction().execute(async (tx) => {
    const { attempts } = await tx
      .insertInto('throttle')
      .values({ key, attempts: [], expiresAt: iso(services.now() + windowMs) })
      .onConflict((conflict) => conflict.column('key').doUpdateSet({ key }))
      .returning('attempts')
      .executeTakeFirstOrThrow();
    const now = services.now();
    const waitMs = (attempts[allowed - 1]?.getTime() ?? -Infinity) + windowMs - now;
    if (waitMs > 0) return { granted: false, waitMs };

    const recent = attempts.filter((attempt) => attempt.getTime() > now - windowMs);
    await tx
      .updateTable('throttle')
      .set({ attempts: [...recent, new Date(now)], expiresAt: iso(now + windowMs) })
      .where('key', '=', key)
      .execute();
    return { granted: true, waitMs: recent.length + 1 < allowed ? 0 : windowMs };
  });
}

export async function spendAttemptOrRefuse(services: Services, limit: Limit, email: string) {
  const attempt = await spendAttempt(services, limit, email);
  if (!attempt.granted) throw tooManyAttempts(attempt.waitMs);
  return attempt;
}

/** The part of an error reply that names the wait which has begun, if any. */
export function waitAfter({ waitMs }: { waitMs: number }) {
  return waitMs > 0 ? { retryAfterSeconds: Math.ceil(waitMs / 1000) } : {};
}

/** For an attempt that turned out right. Earlier wrong ones still count. */
export async function refundLastAttempt(services: Services, limit: Limit, email: string) {
  await services.db
    .updateTable('throttle')
    .set({ attempts: sql`attempts[1:cardinality(attempts) - 1]` })
    .where('key', '=', keyOf(services, limit, email))
    .execute();
}

export async function resetLimits(services: Services, tx: Db, email: string, limits = Object.keys(LIMITS) as Limit[]) {
  const keys = limits.map((limit) => keyOf(services, limit, email));
  await tx.deleteFrom('throttle').where('key', '=', anyOf(keys)).execute();
}
