import type { SeenMark } from '@rehab-sport/contract';
import { sql } from 'kysely';
import type { Db } from '../db/tables';

/** Marks may arrive late: one for an appointment that has gone is dropped, and none runs ahead of the history. */
export async function markSeen(tx: Db, marks: SeenMark[]) {
  const { rows } = await sql<{ appointmentId: string }>`
    insert into appointment_seen (link_id, appointment_id, version)
      select l.id, mark.id, seen.version
      from json_to_recordset(${JSON.stringify(marks)}) mark (id uuid, version int),
        (select id, participant_id from link for key share) l,
        lateral (
          select c.version from appointment_change c
          where c.participant_id = l.participant_id and c.appointment_id = mark.id and c.version <= mark.version
          order by c.version desc limit 1
        ) seen
      on conflict do nothing
      returning appointment_id`.execute(tx);
  return rows.map(({ appointmentId }) => appointmentId);
}

export const listHistory = (tx: Db) =>
  tx
    .selectFrom('appointmentChange')
    .select(['appointmentId', 'version', 'kind', 'changedAt', 'changedBy', 'note', 'before', 'after'])
    .orderBy('appointmentId')
    .orderBy('version')
    .execute();

export const listSeenMarks = (tx: Db) =>
  tx
    .selectFrom('appointmentSeen')
    .select(['appointmentId', 'version'])
    .orderBy('appointmentId')
    .orderBy('version')
    .execute();
