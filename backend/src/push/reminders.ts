import { REMINDER_HOURS } from '@rehab-sport/contract';
import { sql } from 'kysely';
import { iso } from '../db/tables';
import type { Services } from '../services';

/** The key of `reminder` allows one for each account, appointment and start time, however often this runs. */
export async function queueReminders({ db, now }: Services) {
  const at = sql`${iso(now())}::timestamptz`;
  await sql`
    with noted as (
      insert into reminder (account_id, appointment_id, starts_at)
      select distinct hearer.account_id, a.id, a.starts_at
      from appointment a
      join push_audience hearer on hearer.participant_id = a.participant_id
      where a.status in ('confirmed', 'rescheduled')
        and a.starts_at > ${at}
        and a.starts_at <= ${at} + interval '1 hour' * ${sql.lit(Math.max(...REMINDER_HOURS))}
        and a.starts_at <= ${at} + interval '1 hour' * hearer.reminder_hours
      order by 1, 2
      on conflict do nothing
      returning *
    ), queued as (
      insert into push (device_id, kind, subject_id, starts_at, due_at, expires_at)
      select device.id, 'reminder', noted.appointment_id, noted.starts_at, ${at}, noted.starts_at
      from noted join device_token device using (account_id)
    )
    select publish('outbox', 'push.queued', null) from noted limit 1`.execute(db);
}
