import { sql } from 'kysely';
import { claimDue, type Claimed, retryLater } from '../jobs/outbox';
import type { Services } from '../services';
import { mailToken } from './mail-tokens';
import { MAIL_TEXTS } from './texts';

export interface Mail {
  from: string;
  to: string;
  subject: string;
  text: string;
}

export type SendMail = (mail: Mail) => Promise<void>;

const BATCH = 10;

/** Sends one batch, and says whether more may be waiting. */
export async function sendDueMail(services: Services, send: SendMail) {
  const { db, settings, log } = services;
  const mails = await db
    .with('claimed', () => claimDue(services, 'mail', BATCH, sql`not spent`))
    .selectFrom('claimed')
    .innerJoin('account', 'account.id', 'claimed.accountId')
    .select(['claimed.id', 'attempts', 'purpose', 'language', 'email'])
    .execute();

  const failed: Claimed[] = [];
  await Promise.all(
    mails.map(async (mail) => {
      const url = `${settings.publicUrl}/${mail.purpose}?token=${mailToken(services, mail.id)}`;
      try {
        await send({ from: settings.mailFrom, to: mail.email, ...MAIL_TEXTS[mail.language][mail.purpose](url) });
      } catch (err) {
        log.warn({ err }, 'A mail was not sent, and will be tried again');
        return void failed.push(mail);
      }
      await db.updateTable('mail').set({ dueAt: null }).where('id', '=', mail.id).execute();
    }),
  );
  await retryLater(services, 'mail', failed);
  return mails.length === BATCH;
}
