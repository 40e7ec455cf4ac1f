import { sql } from 'kysely';
import { anyOf } from '../db/tables';
import type { Outbox } from '../jobs/outbox';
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

export function mailOutbox(services: Services, sendMail: SendMail): Outbox<'mail'> {
  const { db, settings } = services;
  return {
    table: 'mail',
    only: sql`not spent`,

    async take(claim) {
      const mails = await db
        .with('claimed', () => claim)
        .selectFrom('claimed')
        .innerJoin('account', 'account.id', 'claimed.accountId')
        .select(['claimed.id', 'purpose', 'language', 'email'])
        .execute();
      return mails.map(({ id, purpose, language, email }) => {
        const url = `${settings.publicUrl}/${purpose}?token=${mailToken(services, id)}`;
        return {
          id,
          send: () => sendMail({ from: settings.mailFrom, to: email, ...MAIL_TEXTS[language][purpose](url) }),
        };
      });
    },

    // The row stays, since it is also the mail token.
    finish: (ids) => db.updateTable('mail').set({ dueAt: null }).where('id', '=', anyOf(ids)).execute(),
  };
}
