import type { PushTarget } from '@rehab-sport/contract';
import { sql } from 'kysely';
import { expectsHer } from './reminders';
import type { Wording } from './texts';

interface Subject {
  id: string;
  wording: Wording;
}

/**
 * What the push `claimed` opens, or no row if it has nothing left to tell. Decided at sending time: appointments,
 * links and preferences may have changed since it was queued.
 */
export function subjectOf(kind: PushTarget['kind'], now: string) {
  const hearer = sql`(select * from push_audience where session_id = claimed.session_id) hearer`;
  const queries = {
    reminder: sql`
      select a.id, 'reminder' as wording from ${hearer}
      join appointment a on a.participant_id = hearer.participant_id and a.id = claimed.subject_id
      where a.starts_at = claimed.starts_at and ${expectsHer}`,

    message: sql`
      select m.id, 'message' as wording from ${hearer}
      join message m on m.facility_id = hearer.facility_id
        and (m.id = claimed.subject_id or m.written_in = claimed.written_in)
      where hearer.messages and (m.participant_id is null or m.participant_id = hearer.participant_id)`,

    // Of all that the write did and that still lies ahead: the first that is called off, else changed, else added.
    change: sql`
      select id, wording from (
        select c.appointment_id, case when a.status <> 'cancelled' then 'change' else 'calledOff' end, c.matters_until
        from ${hearer}
        join appointment_change c on c.participant_id = hearer.participant_id
          and (c.appointment_id = claimed.subject_id or c.written_in = claimed.written_in)
        left join appointment a on a.id = c.appointment_id
        where hearer.changes and c.matters_until > ${now}
        union all
        select a.id, 'added', a.starts_at from ${hearer}
        join appointment a on a.participant_id = hearer.participant_id and a.written_in = claimed.written_in
        where hearer.changes and a.version = 1 and a.planned is not null and is_open(a.status) and a.starts_at > ${now}
        union all
        select ended.id, 'calledOff', null from ended_link ended join notification_prefs prefs using (account_id)
        where ended.id = claimed.subject_id and prefs.enabled and prefs.changes
      ) news (id, wording, starts_at)
      order by array_position('{calledOff,change,added}', wording), starts_at`,
  };
  return sql<Subject>`(${queries[kind]} limit 1)`;
}
