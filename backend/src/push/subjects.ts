import type { PushTarget } from '@rehab-sport/contract';
import { sql } from 'kysely';
import { expectsHer } from './reminders';

export interface Subject {
  id: string;
  calledOff: boolean;
}

/**
 * What the push `claimed` opens, or no row if it has nothing left to tell. Decided at sending time: appointments,
 * links and preferences may have changed since it was queued.
 */
export function subjectOf(kind: PushTarget['kind'], now: string) {
  const hearer = sql`(select * from push_audience where session_id = claimed.session_id) hearer`;
  const appointment = sql`appointment a on a.participant_id = hearer.participant_id and a.id = any(claimed.subject_ids)`;

  const queries = {
    reminder: sql`
      select a.id, false as called_off from ${hearer} join ${appointment}
      where a.starts_at = claimed.starts_at and ${expectsHer}`,

    message: sql`
      select m.id, false as called_off from ${hearer}
      join message m on m.id = any(claimed.subject_ids) and m.facility_id = hearer.facility_id
      where hearer.messages and (m.participant_id is null or m.participant_id = hearer.participant_id)`,

    // Of all that the write changed and that still lies ahead: the first that is called off, else the first.
    change: sql`
      select id, called_off from (
        select a.id, a.status = 'cancelled' as called_off, a.starts_at from ${hearer} join ${appointment}
        where hearer.changes and greatest(a.starts_at, a.previous_starts_at) > ${now}
        union all
        select c.appointment_id, true, c.matters_until from ${hearer}
        join appointment_change c
          on c.participant_id = hearer.participant_id and c.appointment_id = any(claimed.subject_ids)
        where hearer.changes and c.kind = 'removed' and c.matters_until > ${now}
        union all
        select ended.id, true, null from ended_link ended join notification_prefs prefs using (account_id)
        where ended.id = any(claimed.subject_ids) and prefs.enabled and prefs.changes
      ) ahead
      order by called_off desc, starts_at`,
  };
  return sql<Subject>`(${queries[kind]} limit 1)`;
}
