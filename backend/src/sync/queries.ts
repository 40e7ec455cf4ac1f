import type { PartReplies, SyncQuery, SyncReply } from '@rehab-sport/contract';
import { type ShownRow, toList } from '../appointments/queries';
import { rowsOf } from '../db/access';
import { type Db, iso } from '../db/tables';
import { type ShownProgramme, withStanding } from '../programmes/queries';

type Stored = Omit<PartReplies, 'appointments' | 'config' | 'programmes'> & { programmes: ShownProgramme[] };

/** The list's head row also carries what the SQL function `read_parts` gives. */
export type SyncRow = ShownRow & { parts: { [Name in keyof Stored]: Stored[Name] | null } | null };

export function toSync(rows: SyncRow[], now: number): SyncReply {
  const { links, programmes, messages, account, prefs } = rows[0]?.parts ?? {};
  return {
    appointments: toList(rows, now),
    ...(links && { links }),
    ...(programmes && { programmes: { programmes: withStanding(programmes, now) } }),
    ...(messages && { messages }),
    ...(account && { account }),
    ...(prefs && { prefs }),
  };
}

/** One statement, so that all parts are of one snapshot. */
export async function readSync(db: Db, sessionId: string, query: SyncQuery, now: number) {
  const statement = `
    select list.*, case when list.head is not null then read_parts(account, $4, $5) end as parts
    from enter_as_participant($1) account, list_appointments(account, $2, null, null, $3) list`;
  const values = [sessionId, iso(now), query.appointmentCursor, query.parts, query.messageCursor];
  return toSync(await rowsOf(db, statement, values), now);
}
