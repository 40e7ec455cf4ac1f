import type { PushTarget } from '@rehab-sport/contract';
import { sql } from 'kysely';
import { anyOf, iso } from '../db/tables';
import { Undelivered } from '../jobs/delivery';
import type { Outbox } from '../jobs/outbox';
import type { Services } from '../services';
import type { SendPush } from './channels';
import { forgetReminder } from './reminders';
import { subjectOf } from './subjects';
import { pushText } from './texts';

export function pushOutbox({ db, now }: Services, kind: PushTarget['kind'], sendPush: SendPush): Outbox<'push'> {
  return {
    table: 'push',
    only: sql`kind = ${kind}`,

    async take(claim) {
      const pushes = await db
        .with('claimed', () => claim)
        .selectFrom('claimed')
        .leftJoin('deviceToken', 'deviceToken.sessionId', 'claimed.sessionId')
        .leftJoinLateral(subjectOf(kind, iso(now())).as('subject'), (join) => join.onTrue())
        .select(['claimed.id', 'claimed.sessionId', 'subjectId', 'startsAt', 'expiresAt'])
        .select(['accountId', 'token', 'platform', 'language', 'subject.id as targetId', 'wording'])
        .execute();

      async function send({
        token,
        platform,
        language,
        accountId,
        targetId,
        wording,
        ...push
      }: (typeof pushes)[number]) {
        if (!token || !platform || !language || !accountId) return;
        if (!targetId || !wording) {
          if (push.startsAt) await forgetReminder(db, accountId, push.subjectId, push.startsAt);
          return;
        }
        const text = pushText(wording, language, push.startsAt);
        if ((await sendPush({ ...push, token, platform, payload: { kind, id: targetId, ...text } })) === 'sent') return;
        await db.deleteFrom('deviceToken').where('token', '=', token).execute();
        // The device may have renewed its token meanwhile. If not, the next try finds none and drops the push.
        throw new Undelivered('failed', 'a dead token was removed');
      }
      return pushes.map((push) => ({ id: push.id, send: () => send(push) }));
    },

    finish: (ids) => db.deleteFrom('push').where('id', '=', anyOf(ids)).execute(),
  };
}
