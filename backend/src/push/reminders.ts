import { REMINDER_HOURS } from '@rehab-sport/contract';
import { sql } from 'kysely';
import { type Db, iso } from '../db/tables';
import type { Services } from '../services';

/** Whether the appointment `a` is one to remind of. */
export const expectsHer = sql`is_open(a.status) and a.excused_at is null`;

/** `reminder` holds the start that an account was last reminded of, so each new start gives one, however often this runs. */
export async function queueReminders({ db, now }: Services) {
  const at = sql`${iso(now())}::timestamptz`;
  await sql`
    with due as (
      select hearer.account_id, a.id, a.starts_at
      from appointment a
      join push_audience hearer on hearer.participant_id = a.participant_id
      join account on account.id = hearer.account_id
      where ${expectsHer}
        and a.starts_at > ${at}
        and a.starts_at <= ${at} + interval '1 hour' * ${sql.lit(Math.max(...REMINDER_HOURS))}
        and a.starts_at <= ${at} + interval '1 hour' * hearer.reminder_hours
        and not exists (
          select from reminder r
          where (r.appointment_id, r.account_id, r.starts_at) = (a.id, hearer.account_id, a.starts_at)
        )
      -- What is being written or deleted just now is left for the next run, so that nobody else's reminder waits.
      for key share of a, account skip locked
    ), noted as (
      insert into reminder (account_id, appointment_id, starts_at)
      select distinct * from due order by 1, 2
      on conflict (appointment_id, account_id) do update set starts_at = excluded.starts_at
        where reminder.starts_at <> excluded.starts_at
      returning *
    ), told as (
      select device.session_id, noted.appointment_id, noted.starts_at
      from noted join device_token device using (account_id)
    ), overtaken as (
      delete from push using told
      where (push.session_id, push.kind, push.subject_id) = (told.session_id, 'reminder', told.appointment_id)
    ), queued as (
      insert into push (session_id, kind, subject_id, starts_at, due_at, expires_at)
      select session_id, 'reminder', appointment_id, starts_at, ${at}, starts_at from told
    )
    select publish('outbox', 'push.queued', null) from noted limit 1`.execute(db);
}

/** For a reminder that was dropped unsent: should the appointment stand again, she gets a new one. */
export async function forgetReminder(db: Db, accountId: string, appointmentId: string, startsAt: string) {
  await db
    .deleteFrom('reminder')
    .where('appointmentId', '=', appointmentId)
    .where('accountId', '=', accountId)
    .where('startsAt', '=', startsAt)
    .execute();
}
