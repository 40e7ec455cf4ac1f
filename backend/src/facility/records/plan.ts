import type {
  AppointmentRecord,
  ProgrammeRecord,
  Records,
  RecordWarning,
  SlotRecord,
} from '@rehab-sport/contract/schemas';
import type { AppointmentRow, Db, FacilityRecord, ProgrammeRow } from '../../db/tables';
import { invalidInput } from '../../errors';
import { loadParticipants, type ParticipantRow } from '../participants';
import { loadSpellings } from '../spellings';
import { appointmentRules } from './appointment-rules';
import { type ErasureMarks, findErased } from './erased';
import { bringBack, carryAlong } from './follow-slots';
import { loadInBatches, valuesOf } from './give-way';
import { mergeRecords } from './merge';
import { type Participants, programmeRules } from './programme-rules';
import { loadConcerned } from './concerned';
import { type CountedSlot, loadAppointments, loadProgrammes, loadSlots, type RecordTable } from './rows';
import { slotRules } from './slot-rules';
import { type SentRecord, Tally } from './tally';

export interface Tallies {
  programmes: Tally<ProgrammeRow, ProgrammeRecord>;
  slots: Tally<CountedSlot, SlotRecord>;
  appointments: Tally<AppointmentRow, AppointmentRecord>;
}

export interface Plan extends Tallies {
  now: string;
  newParticipants: ParticipantRow[];
  notBroughtBack: RecordWarning[];
}

async function openTally<Row extends FacilityRecord, Sent extends SentRecord>(
  tx: Db,
  table: RecordTable,
  refs: string[],
  load: (refs: string[]) => Promise<Row[]>,
) {
  const rows = await load(refs);
  const tally = new Tally<Row, Sent>(await loadSpellings(tx, table, 'ref', rows.length < refs.length ? refs : []));
  await tally.addStored(rows);
  return tally;
}

/** Loads the rows that the records name. */
async function openTallies(tx: Db, { programmes, slots, appointments }: Required<Records>): Promise<Tallies> {
  const refsOf = async (records: SentRecord[], field: 'programmeRef' | 'slotRef' | 'ref') => [
    ...(await valuesOf(appointments, field, await valuesOf(records, 'ref'))),
  ];
  return {
    programmes: await openTally(tx, 'programme', await refsOf(programmes, 'programmeRef'), (refs) =>
      loadProgrammes(tx, 'ref', refs),
    ),
    slots: await openTally(tx, 'slot', await refsOf(slots, 'slotRef'), (refs) => loadSlots(tx, 'ref', refs)),
    appointments: await openTally(tx, 'appointment', await refsOf([], 'ref'), (refs) => loadAppointments(tx, refs)),
  };
}

async function openParticipants(tx: Db, records: ProgrammeRecord[]): Promise<Participants> {
  const refs = [...(await valuesOf(records, 'participantRef'))];
  const known = await loadInBatches(refs, (batch) => loadParticipants(tx, batch));
  const idsByRef = new Map(known.map(({ ref, id }) => [ref, id]));
  const unknown = refs.filter((ref) => !idsByRef.has(ref));
  return { idsByRef, spellings: await loadSpellings(tx, 'participant', 'ref', unknown), added: [] };
}

/** Works out what a write would do, or throws with every problem in it. It only reads. */
export async function planRecords(tx: Db, marks: ErasureMarks, records: Required<Records>, now: string): Promise<Plan> {
  const tallies = await openTallies(tx, records);
  const { programmes, slots, appointments } = tallies;
  const participants = await openParticipants(tx, records.programmes);
  const numbers = [...(await valuesOf(records.programmes, 'prescriptionNo'))];
  const prescriptionNos = await loadSpellings(tx, 'programme', 'prescriptionNo', numbers);
  const stored = { programmes: programmes.stored, appointments: appointments.stored };
  const write = { facilityId: marks.facilityId, erased: await findErased(tx, marks, records, stored) };

  await mergeRecords(
    { ...write, kind: 'programmes', records: records.programmes, tally: programmes },
    programmeRules(participants, prescriptionNos, now),
  );
  await mergeRecords({ ...write, kind: 'slots', records: records.slots, tally: slots }, slotRules);
  await loadConcerned(tx, tallies);
  await mergeRecords(
    { ...write, kind: 'appointments', records: records.appointments, tally: appointments },
    appointmentRules(programmes, slots, now),
  );
  const problems = [...programmes.problems, ...slots.problems, ...appointments.problems];
  if (problems.length > 0) throw invalidInput(problems);

  await carryAlong(tallies, now);
  const notBroughtBack = await bringBack(tx, tallies, now);
  return { ...tallies, now, newParticipants: participants.added, notBroughtBack };
}
