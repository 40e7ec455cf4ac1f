// The one way to write a facility's bookings or rules. However many wait for its lock, they use one connection.
import { type Expression, sql } from 'kysely';
import { notFound } from '../errors';
import type { Services } from '../services';
import { type Db, iso } from './tables';
import { type Caller, createTurns, type Patience, patienceOf } from './turns';

/** The app gives a request ten seconds, and should hear that nothing was changed. */
const PARTICIPANT_WAIT_MS = 7000;
/** Enough to outlast an import, and less than a proxy's usual minute. */
export const FACILITY_WAIT_MS = 30_000;

export type FacilityCaller = Caller & { facilityId: string };

const inTurn = createTurns();

/** `enter` takes on the caller's role, in the same round trip as the lock. */
function withLock<T>(
  db: Db,
  facilityId: string,
  patience: Patience,
  enter: () => Expression<unknown>,
  work: (tx: Db) => Promise<T>,
) {
  return inTurn(facilityId, patience, async () => {
    // While another process has the lock, the connection goes back to the pool after each short try.
    for (;;) {
      const done = await db.transaction().execute(async (tx) => {
        const { rows } = await sql<{ locked: boolean }>`
          select try_lock_facility(${facilityId}) as locked, ${enter()}`.execute(tx);
        return rows[0]?.locked ? { result: await work(tx) } : undefined;
      });
      if (done) return done.result;
      patience.check();
    }
  });
}

/** As `asFacility`, after every other write to this facility has finished. Or `facility_busy`, with nothing changed. */
export function writeAsFacility<T>({ db, now }: Services, request: FacilityCaller, work: (tx: Db) => Promise<T>) {
  const { facilityId } = request;
  const enter = () => sql`enter_as_facility(${facilityId}), set_config('rehab.now', ${iso(now())}, true)`;
  return withLock(db, facilityId, patienceOf(request, FACILITY_WAIT_MS), enter, work);
}

/** The same for a change to one of her appointments. The wait is not her doing, so deadlines go by `arrivedAt`. */
export async function writeAsParticipant<T>(
  { db, now }: Services,
  request: Caller & { sessionId: string },
  appointmentId: string,
  work: (tx: Db, arrivedAt: number) => Promise<T>,
) {
  const { sessionId } = request;
  const arrivedAt = now();
  const patience = patienceOf(request, PARTICIPANT_WAIT_MS);
  const { facilityId } = await db
    .selectNoFrom(sql<string | null>`facility_of_appointment(${sessionId}, ${appointmentId})`.as('facilityId'))
    .executeTakeFirstOrThrow();
  if (!facilityId) throw notFound('appointment');

  const enter = () => sql`enter_as_participant(${sessionId})`;
  return withLock(db, facilityId, patience, enter, (tx) => work(tx, arrivedAt));
}
