import { asParticipant } from '../db/access';
import { iso } from '../db/tables';
import { ApiError } from '../errors';
import type { Services } from '../services';
import { checkPassword, wrongCredentials } from './passwords';
import { SESSION_LIFETIME_MS } from './session-tokens';

export async function signIn(services: Services, email: string, password: string) {
  const { id, emailVerified, passwordHash } = await checkPassword(services, email, password);
  if (!emailVerified) throw new ApiError('email_unverified', 'Please confirm your e-mail address first.');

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
export async function renewSession({ db, now, tokens }: Services, sessionId: string) {
  const expiresAt = now() + SESSION_LIFETIME_MS;
  await asParticipant(db, sessionId, (tx) =>
    tx
      .updateTable('session')
      .set({ expiresAt: iso(expiresAt) })
      .where('id', '=', sessionId)
      .execute(),
  );
  return tokens.issue(sessionId, expiresAt);
}

export async function signOut({ db }: Services, sessionId: string) {
  await asParticipant(db, sessionId, (tx) => tx.deleteFrom('session').where('id', '=', sessionId).execute());
}
