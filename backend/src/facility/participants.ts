// A participant is only the facility's number for someone, and exists from its first mention.
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { anyOf, type Db } from '../db/tables';
import { invalidInput } from '../errors';
import { loadSpellings } from './spellings';

export interface ParticipantRow {
  id: string;
  ref: string;
}

export const loadParticipants = (tx: Db, refs: string[]): Promise<ParticipantRow[]> =>
  tx.selectFrom('participant').select(['id', 'ref']).where('ref', '=', anyOf(refs)).execute();

export async function insertParticipants(tx: Db, facilityId: string, rows: ParticipantRow[]) {
  if (rows.length === 0) return;
  await sql`
    insert into participant (id, facility_id, ref)
    select id, ${facilityId}, ref from json_populate_recordset(null::participant, ${JSON.stringify(rows)})`.execute(tx);
}

/** Ids by ref, without those that are not known. Refuses another spelling of a known one. */
export async function findParticipants(tx: Db, refs: string[]) {
  const ids = new Map((await loadParticipants(tx, refs)).map(({ ref, id }) => [ref, id]));
  const unknown = refs.filter((ref) => !ids.has(ref));
  const spellings = await loadSpellings(tx, 'participant', 'ref', unknown);
  const faults = unknown.flatMap((ref) => spellings.admit(ref) ?? []);
  if (faults.length > 0) throw invalidInput(faults.map((message) => ({ path: ['participantRef'], message })));
  return ids;
}

/** As `findParticipants`, creating those that are not known. Needs the facility's lock. */
export async function ensureParticipants(tx: Db, facilityId: string, refs: string[]) {
  const ids = await findParticipants(tx, refs);
  const added = [...new Set(refs)].filter((ref) => !ids.has(ref)).map((ref) => ({ id: randomUUID(), ref }));
  await insertParticipants(tx, facilityId, added);
  for (const { ref, id } of added) ids.set(ref, id);
  return ids;
}
