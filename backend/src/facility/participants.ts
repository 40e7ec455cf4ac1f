import { sql } from 'kysely';
import { anyOf, type Db } from '../db/tables';

/** A participant is only the facility's number for someone, and exists from its first mention. Returns ids by ref. */
export async function ensureParticipants(tx: Db, facilityId: string, refs: string[]) {
  await sql`
    insert into participant (facility_id, ref) select ${facilityId}, unnest(${refs}::text[])
    on conflict (facility_id, ref) do nothing`.execute(tx);
  const rows = await tx.selectFrom('participant').select(['ref', 'id']).where('ref', '=', anyOf(refs)).execute();
  return new Map(rows.map(({ ref, id }) => [ref, id]));
}
