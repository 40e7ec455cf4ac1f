// Replies are JSON text: the database writes most of it, and parsing it only to write it again would double the work.
import {
  type ActionFacts,
  allowedActions,
  type Appointment,
  type AppointmentList,
  type FacilityRules,
} from '@rehab-sport/contract';
import { CompiledQuery, sql } from 'kysely';
import { type Db, iso } from '../db/tables';
import { notFound } from '../errors';
import type { Services } from '../services';

/** A row of the SQL function `booking_terms`. */
interface Terms {
  programme_id: string;
  rules: FacilityRules & Pick<ActionFacts, 'programmeEndsAt'>;
  has_units_left: boolean;
  slot_for_all: boolean;
  with_own_slot: string[];
}

/** A row of the SQL function `list_appointments`. */
export type ListRow = Pick<Appointment, 'id' | 'programmeId' | 'status' | 'startsAt' | 'excused'> & { rest: string };

type ListHead = Omit<AppointmentList, 'appointments' | 'serverTime'> & { terms: Terms[] };

interface ListQuery {
  from?: string;
  to?: string;
  cursor?: string;
}

const withFields = (fields: object, objectJson: string) =>
  `${JSON.stringify(fields).slice(0, -1)},${objectJson.slice(1)}`;

function appointmentJson(
  { id, programmeId, status, startsAt, excused, rest }: ListRow,
  terms: Terms | undefined,
  now: number,
) {
  if (!terms) throw new Error('An appointment was read without its programme');
  const { rules, has_units_left: hasUnitsLeft } = terms;
  const hasAlternative = terms.slot_for_all || terms.with_own_slot.includes(id);
  const facts = { status, startsAt, excused, hasAlternative, hasUnitsLeft, programmeEndsAt: rules.programmeEndsAt };
  return withFields({ id, programmeId, status, startsAt, excused, actions: allowedActions(facts, rules, now) }, rest);
}

export function listJson([head, ...rows]: ListRow[], now: number) {
  if (!head) throw new Error('A list was read without its head');
  const { terms, ...fields } = JSON.parse(head.rest) as ListHead;
  const termsOf = new Map(terms.map((entry) => [entry.programme_id, entry]));
  const appointments = rows.map((row) => appointmentJson(row, termsOf.get(row.programmeId), now));
  return withFields({ ...fields, serverTime: iso(now) }, `{"appointments":[${appointments.join()}]}`);
}

export async function listAppointmentsJson(services: Services, sessionId: string, { from, to, cursor }: ListQuery) {
  const now = services.now();
  // What has left a period could not be told from what never was in it, so a period is always answered whole.
  const usableCursor = from || to ? null : (cursor ?? null);
  const { rows } = await services.db
    .withoutPlugins()
    .executeQuery<ListRow>(
      CompiledQuery.raw('select * from list_appointments(enter_as_participant($1), $2, $3, $4, $5)', [
        sessionId,
        iso(now),
        from ?? '-infinity',
        to ?? 'infinity',
        usableCursor,
      ]),
    );
  return listJson(rows, now);
}

export const listAppointments = async (services: Services, sessionId: string, query: ListQuery) =>
  JSON.parse(await listAppointmentsJson(services, sessionId, query)) as AppointmentList;

export async function readAppointment(tx: Db, id: string, now: number): Promise<Appointment> {
  const {
    rows: [row],
  } = await sql<ListRow & { terms: Terms }>`
    select a.*, (select to_json(t) from booking_terms(${iso(now)}, a.id) t where t.programme_id = a.programme_id) as terms
    from shown_appointments() a
    where a.id = ${id}`.execute(tx);
  if (!row) throw notFound('appointment');
  return JSON.parse(appointmentJson(row, row.terms, now)) as Appointment;
}

export async function listSlotsJson({ db, now }: Services, sessionId: string, appointmentId: string) {
  const { rows } = await sql<{ slots: string | null }>`
    select list_slots(${sessionId}, ${iso(now())}, ${appointmentId}) as slots`.execute(db);
  if (!rows[0]?.slots) throw notFound('appointment');
  return `{"slots":${rows[0].slots}}`;
}
