// An old list still holds the rows of an erased participant. Keyed hashes are enough to know them again.
import {
  type AppointmentRecord,
  type ProgrammeRecord,
  type Records,
  withoutLeadingZeros,
} from '@rehab-sport/contract/schemas';
import { sql } from 'kysely';
import type { Db } from '../../db/tables';
import { keyedHash } from '../../secrets';
import { batchesOf } from './give-way';
import type { SentRecord } from './tally';

type Prescription = Pick<ProgrammeRecord, 'participantRef' | 'prescriptionNo' | 'issuedOn'>;

export function erasureMarks(secret: string, facilityId: string) {
  const mark = (...parts: string[]) =>
    keyedHash(secret, 'erased', JSON.stringify([facilityId, ...parts.map(withoutLeadingZeros)]));
  return {
    facilityId,
    programme: (ref: string) => mark('programme', ref),
    appointment: (ref: string) => mark('appointment', ref),
    /** Under whatever ref it comes. Numbers are used again, but not all three of these together. */
    prescription: ({ participantRef, prescriptionNo, issuedOn }: Prescription) =>
      participantRef && prescriptionNo && issuedOn && mark('prescription', participantRef, prescriptionNo, issuedOn),
  };
}

export type ErasureMarks = ReturnType<typeof erasureMarks>;

/** Before her records are deleted. */
export async function rememberErased(tx: Db, marks: ErasureMarks, participantRef: string) {
  const hers = tx.selectFrom('participant').select('id').where('ref', '=', participantRef);
  const programmes = await tx.selectFrom('programme').selectAll().where('participantId', '=', hers).execute();
  const appointments = await tx.selectFrom('appointment').select('ref').where('participantId', '=', hers).execute();
  const hashes = [
    ...programmes.flatMap((programme) => [
      marks.programme(programme.ref),
      marks.prescription({ ...programme, participantRef }),
      // The list may still say what the desk has since corrected.
      marks.prescription(programme.lastSent),
    ]),
    ...appointments.map(({ ref }) => marks.appointment(ref)),
  ];
  await sql`
    insert into erased_mark select ${marks.facilityId}, unnest(${hashes.filter(Boolean)}::text[])
    on conflict do nothing`.execute(tx);
}

/** Those whose mark is remembered. */
async function marked<Item>(tx: Db, items: Item[], markOf: (item: Item) => string | false) {
  const found: Item[] = [];
  for (const batch of batchesOf(items)) {
    const hashes = batch.map(markOf);
    const { rows } = await sql<{ hash: string | false | undefined }>`
      select hash from erased_mark where hash = any(${hashes.filter(Boolean)})`.execute(tx);
    const remembered = new Set(rows.map(({ hash }) => hash));
    found.push(...batch.filter((_, index) => remembered.has(hashes[index])));
  }
  return found;
}

interface StoredRefs {
  programmes: { has(ref: string): boolean };
  appointments: { has(ref: string): boolean };
}

/** The records of a write that belong to an erased participant. */
export async function findErased(tx: Db, marks: ErasureMarks, records: Required<Records>, stored: StoredRefs) {
  const erased = new Set<SentRecord>(
    await marked(
      tx,
      records.programmes,
      (record) => marks.prescription(record) ?? (!stored.programmes.has(record.ref) && marks.programme(record.ref)),
    ),
  );

  // An appointment goes by its programme's row. Without one, it goes by what is remembered.
  const isErasedProgramme = new Map(records.programmes.map((record) => [record.ref, erased.has(record)]));
  const undecided = records.appointments.filter(
    ({ ref, programmeRef = '' }) => !isErasedProgramme.has(programmeRef) && !stored.appointments.has(ref),
  );
  const named = new Set(undecided.flatMap(({ programmeRef }) => programmeRef ?? []));
  const reused = new Set<string>();
  for (const ref of await marked(tx, [...named], marks.programme)) {
    if (stored.programmes.has(ref)) reused.add(ref);
    else isErasedProgramme.set(ref, true);
  }
  const goesByOwnRef = ({ programmeRef }: AppointmentRecord) => !programmeRef || reused.has(programmeRef);
  const byOwnRef = await marked(tx, undecided.filter(goesByOwnRef), ({ ref }) => marks.appointment(ref));
  const byProgramme = records.appointments.filter(({ programmeRef = '' }) => isErasedProgramme.get(programmeRef));
  return new Set([...erased, ...byOwnRef, ...byProgramme]);
}
