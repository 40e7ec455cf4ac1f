import { DAY_MS, HOUR_MS, type Language } from '@rehab-sport/contract';
import { sql } from 'kysely';
import { type Db, iso, type MailPurpose } from '../db/tables';
import { ApiError } from '../errors';
import { keyedHash, sameSecret } from '../secrets';
import type { Services } from '../services';

const LIFETIME_MS: Record<MailPurpose, number> = { verify: DAY_MS, reset: 2 * HOUR_MS, already_registered: DAY_MS };

/** Derived from the mail's id, so that the database never holds a usable link. */
export const mailToken = ({ settings }: Services, mailId: string) =>
  `${mailId}_${keyedHash(settings.secret, 'mail', mailId)}`;

/** One statement whether or not the address has an account, so that both take the same time. */
export async function queueMail({ now }: Services, tx: Db, email: string, purpose: MailPurpose, language: Language) {
  await sql`
    with queued as (
      insert into mail (account_id, purpose, language, due_at, expires_at)
      select id, ${purpose}, ${language}, ${iso(now())}, ${iso(now() + LIFETIME_MS[purpose])}
      from account where email = ${email} and not (email_verified and ${purpose === 'verify'})
    )
    select publish('outbox', 'mail.queued', null)`.execute(tx);
}

/** Spends a link, and with it the account's other links. Returns the account, locked. */
export async function spendMailToken(services: Services, tx: Db, token: string, purpose: MailPurpose) {
  const dead = new ApiError('link_invalid', 'This link has been used already or is too old.');
  const mailId = token.split('_')[0] ?? '';
  if (!sameSecret(token, mailToken(services, mailId))) throw dead;

  const live = tx
    .selectFrom('mail')
    .select('accountId')
    .where('mail.id', '=', mailId)
    .where('purpose', '=', purpose)
    .where('expiresAt', '>', iso(services.now()));
  const account = await tx
    .selectFrom('account')
    .select(['id', 'email'])
    .where('id', '=', live)
    .forUpdate()
    .executeTakeFirst();
  if (!account) throw dead;

  // Read again under the lock: another request may have spent the link meanwhile.
  const spent = await tx
    .deleteFrom('mail')
    .where('accountId', '=', account.id)
    .where((where) => where('purpose', '=', purpose).or('purpose', '=', 'verify'))
    .returning('id')
    .execute();
  if (!spent.some(({ id }) => id === mailId)) throw dead;
  return account;
}
