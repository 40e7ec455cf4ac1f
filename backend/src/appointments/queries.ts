import { allowedActions, type Appointment, type AppointmentList, type FacilityRules } from '@rehab-sport/contract';
import { CompiledQuery, sql } from 'kysely';
import { type Db, iso } from '../db/tables';
import { notFound } from '../errors';
import type { Services } from '../services';

/** A row of the SQL function `shown_appointments`. */
export interface Shown extends FacilityRules {
  appointment: Omit<Appointment, 'actions'>;
  hasAlternative: boolean;
}

export function withActions(shown: Shown, now: number): Appointment {
  const { appointment, hasAlternative } = shown;
  const { status, startsAt } = appointment;
  return Object.assign(appointment, { actions: allowedActions({ status, startsAt, hasAlternative }, shown, now) });
}

export async function listAppointments(
  services: Services,
  sessionId: string,
  { from = '-infinity', to = 'infinity' }: { from?: string; to?: string },
): Promise<AppointmentList> {
  const now = services.now();
  const serverTime = iso(now);
  const { rows } = await services.db.executeQuery<{ list: Shown[] }>(
    CompiledQuery.raw('select list_appointments($1, $2, $3, $4) as list', [sessionId, serverTime, from, to]),
  );
  return { appointments: (rows[0]?.list ?? []).map((shown) => withActions(shown, now)), serverTime };
}

export async function readAppointment(tx: Db, id: string, now: number): Promise<Appointment> {
  const { rows } = await sql<{
    shown: Shown;
  }>`select shown from shown_appointments(${iso(now)}) where id = ${id}`.execute(tx);
  if (!rows[0]) throw notFound('appointment');
  return withActions(rows[0].shown, now);
}

/** The reply as JSON text: there may be thousands of slots, and nothing here needs to look at them. */
export async function listSlots({ db, now }: Services, sessionId: string, appointmentId: string) {
  const { rows } = await sql<{ slots: string | null }>`
    select list_slots(${sessionId}, ${iso(now())}, ${appointmentId}) as slots`.execute(db);
  if (!rows[0]?.slots) throw notFound('appointment');
  return `{"slots":${rows[0].slots}}`;
}
