import type { Language } from '@rehab-sport/contract';
import type { signInBody } from '@rehab-sport/contract/schemas';
import type { z } from 'zod';
import { iso } from '../db/tables';
import { ApiError } from '../errors';
import { queueMail } from '../mail/mail-tokens';
import type { Services } from '../services';
import { writeOwnRows } from './own-rows';
import { checkPassword, wrongCredentials } from './passwords';
import { SESSION_LIFETIME_MS } from './session-tokens';
import { spendAttempt, waitAfter } from './throttle';

const unverified = (wait = {}) => new ApiError('email_unverified', 'Please confirm your e-mail address first.', wait);

export async function signIn(services: Services, given: z.infer<typeof signInBody>, language: Language) {
  const { email, password, recheck } = given;
  const { id, emailVerified, passwordHash } = await checkPassword(services, email, password);
  if (!emailVerified) {
    if (recheck) throw unverified();
    // The mail from signing up may be lost or too old.
    const attempt = await spendAttempt(services, 'verifyMail', email);
    if (attempt.granted) await queueMail(services, services.db, email, 'verify', language);
    throw unverified(waitAfter(attempt));
  }

  const expiresAt = services.now() + SESSION_LIFETIME_MS;
  // A reset that commits while the password is being checked must also stop this sign-in.
  const session = await services.db
    .insertInto('session')
    .columns(['accountId', 'expiresAt'])
    .expression(({ selectFrom, val, cast }) =>
      selectFrom('account')
        .select(['id', cast(val(iso(expiresAt)), 'timestamptz').as('expiresAt')])
        .where('id', '=', id)
        .where('passwordHash', '=', passwordHash)
        .forShare(),
    )
    .returning('id')
    .executeTakeFirst();
  if (!session) throw wrongCredentials();
  return services.tokens.issue(session.id, expiresAt);
}

/** The old token stays good until its own end, so a lost reply signs nobody out. */
export async function renewSession(services: Services, sessionId: string) {
  const expiresAt = services.now() + SESSION_LIFETIME_MS;
  await writeOwnRows(services, sessionId, (tx) =>
    tx
      .updateTable('session')
      .set({ expiresAt: iso(expiresAt) })
      .where('id', '=', sessionId)
      .execute(),
  );
  return services.tokens.issue(sessionId, expiresAt);
}

export async function signOut(services: Services, sessionId: string) {
  await writeOwnRows(services, sessionId, (tx) => tx.deleteFrom('session').where('id', '=', sessionId).execute());
}
