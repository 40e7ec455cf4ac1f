import {
  allowedActions,
  type Appointment,
  type AppointmentList,
  type Facility,
  type FacilityRules,
  lastSeenVersion,
  type RemovedAppointment,
} from '@rehab-sport/contract';
import { sql } from 'kysely';
import { rowsOf } from '../db/access';
import { type Db, iso } from '../db/tables';
import { notFound } from '../errors';
import type { Services } from '../services';

type Remembered = 'history' | 'seenVersions';

/** What the SQL function `appointment_memory` gives. */
type Memory = { [Part in Remembered]: [id: string, Appointment[Part]][] };

function recall(memory: Memory) {
  const [history, seenVersions] = [new Map(memory.history), new Map(memory.seenVersions)];
  return (id: string) => ({ history: history.get(id) ?? [], seenVersions: seenVersions.get(id) ?? [] });
}

/** A row of the SQL function `booking_terms`. */
interface Terms {
  id: string;
  participantRef: string;
  facility: FacilityRules & Pick<Facility, 'id' | 'address'>;
  endsAt: string;
  hasUnitsLeft: boolean;
  hasSlotForAll: boolean;
  withOwnSlot: string[];
}

interface ListHead extends Pick<AppointmentList, 'complete' | 'gone' | 'cursor'> {
  terms: Terms[];
  memory: Memory;
  removed: Omit<RemovedAppointment, Remembered>[];
}

/** A row of the view `shown_appointment`. */
export interface ShownRow extends Omit<
  Appointment,
  Remembered | 'facilityId' | 'participantRef' | 'locationAddress' | 'actions'
> {
  head: ListHead | null;
  locationAddress: string | null;
}

function toAppointment(
  row: ShownRow,
  terms: Terms | undefined,
  { history, seenVersions }: Pick<Appointment, Remembered>,
  now: number,
): Appointment {
  if (!terms) throw new Error('An appointment was read without its programme');
  const { id, status, startsAt, excused } = row;
  const { facility, hasUnitsLeft } = terms;
  const hasAlternative = terms.hasSlotForAll || terms.withOwnSlot.includes(id);
  const facts = { status, startsAt, excused, hasAlternative, hasUnitsLeft, programmeEndsAt: terms.endsAt };
  // Field by field: a spread of the driver's row takes longer than all the rest.
  return {
    id,
    programmeId: row.programmeId,
    facilityId: facility.id,
    participantRef: terms.participantRef,
    slotId: row.slotId,
    startsAt,
    endsAt: row.endsAt,
    title: row.title,
    trainerName: row.trainerName,
    locationName: row.locationName,
    locationAddress: row.locationAddress ?? facility.address,
    status,
    previousStartsAt: row.previousStartsAt,
    movedBy: row.movedBy,
    changedBy: row.changedBy,
    cancelReason: row.cancelReason,
    excused,
    excuseReason: row.excuseReason,
    updatedAt: row.updatedAt,
    version: row.version,
    history,
    seenVersions,
    actions: allowedActions(facts, facility, now),
  };
}

export function toList([first, ...rows]: ShownRow[], now: number): AppointmentList {
  if (!first?.head) throw new Error('A list was read without its head');
  const { terms, memory, removed, ...head } = first.head;
  const termsOf = new Map(terms.map((entry) => [entry.id, entry]));
  const memoryOf = recall(memory);
  return {
    appointments: rows.map((row) => toAppointment(row, termsOf.get(row.programmeId), memoryOf(row.id), now)),
    removed: removed
      .map((one) => ({ ...one, ...memoryOf(one.id) }))
      .filter((one) => lastSeenVersion(one) < one.version),
    ...head,
    serverTime: iso(now),
  };
}

export async function listAppointments(
  services: Services,
  sessionId: string,
  { from, to, cursor }: { from?: string; to?: string; cursor?: string },
) {
  const now = services.now();
  const query = 'select * from list_appointments(enter_as_participant($1), $2, $3, $4, $5)';
  return toList(await rowsOf(services.db, query, [sessionId, iso(now), from, to, cursor]), now);
}

const ONE_APPOINTMENT = `
  select a.*, to_json(t) as terms, appointment_memory(array[a.id]) as memory
  from shown_appointment a
  join booking_terms($2, $1) t on t.id = a."programmeId"
  where a.id = $1`;

export async function readAppointment(tx: Db, id: string, now: number): Promise<Appointment> {
  const [row] = await rowsOf<ShownRow & { terms: Terms; memory: Memory }>(tx, ONE_APPOINTMENT, [id, iso(now)]);
  if (!row) throw notFound('appointment');
  return toAppointment(row, row.terms, recall(row.memory)(row.id), now);
}

/** The reply as JSON text: there may be thousands of slots, and nothing here needs to look at them. */
export async function listSlots({ db, now }: Services, sessionId: string, appointmentId: string) {
  const { rows } = await sql<{ slots: string | null }>`
    select list_slots(enter_as_participant(${sessionId}), ${iso(now())}, ${appointmentId}) as slots`.execute(db);
  if (!rows[0]?.slots) throw notFound('appointment');
  return `{"slots":${rows[0].slots}}`;
}
