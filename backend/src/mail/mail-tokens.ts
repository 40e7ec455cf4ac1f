import { DAY_MS, HOUR_MS, type Language } from '@rehab-sport/contract';
import { sql } from 'kysely';
import { accountAt } from '../accounts/addresses';
import { type Db, iso, type MailPurpose } from '../db/tables';
import { ApiError } from '../errors';
import { keyedHash, sameSecret } from '../secrets';
import type { Services } from '../services';

const LIFETIME_MS: Record<MailPurpose, number> = { verify: DAY_MS, reset: 2 * HOUR_MS, already_registered: DAY_MS };

/** Derived from the mail's id, so that the database never holds a usable token. */
export const mailToken = ({ settings }: Services, mailId: string) =>
  `${mailId}_${keyedHash(settings.secret, 'mail', mailId)}`;

export const deadMailToken = () => new ApiError('link_invalid', 'This link has been used already or is too old.');

/** One statement whether or not the address has an account, so that both take the same time. */
export async function queueMail({ now }: Services, tx: Db, email: string, purpose: MailPurpose, language: Language) {
  await sql`
    with queued as (
      insert into mail (account_id, purpose, language, due_at, expires_at)
      select id, ${purpose}, ${language}, ${iso(now())}, ${iso(now() + LIFETIME_MS[purpose])}
      from account where id = ${accountAt(tx, email).select('id')} and not (email_verified and ${purpose === 'verify'})
      for key share
    )
    select publish('outbox', 'mail.queued', null)`.execute(tx);
}

/** Refuses a token that is forged, void or too old. A spent one stays known for as long as it would have lived. */
export async function findMailToken(services: Services, tx: Db, token: string, purpose: MailPurpose) {
  const mailId = token.split('_')[0] ?? '';
  if (!sameSecret(token, mailToken(services, mailId))) throw deadMailToken();
  return tx
    .selectFrom('mail')
    .innerJoin('account', 'account.id', 'mail.accountId')
    .select(['accountId', 'email', 'spent'])
    .where('mail.id', '=', mailId)
    .where('purpose', '=', purpose)
    .where('expiresAt', '>', iso(services.now()))
    .executeTakeFirstOrThrow(deadMailToken);
}

/** Spends a token, and with it the account's others that it makes needless. Returns the account, locked. */
export async function spendMailToken(services: Services, tx: Db, token: string, purpose: MailPurpose) {
  const { accountId, email } = await findMailToken(services, tx, token, purpose);
  await tx.selectFrom('account').select('id').where('id', '=', accountId).forNoKeyUpdate().execute();
  // Read again under the lock: another request may have spent it meanwhile.
  const { spent } = await findMailToken(services, tx, token, purpose);
  if (spent) throw deadMailToken();

  await tx
    .updateTable('mail')
    .set({ spent: true })
    .where('accountId', '=', accountId)
    .where((where) => where('purpose', '=', purpose).or('purpose', '=', 'verify'))
    .execute();
  return { id: accountId, email };
}
