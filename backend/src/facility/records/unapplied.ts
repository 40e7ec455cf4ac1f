// Compares what each accepted record said with what the write leaves, so that no cell is dropped in silence.
import { isOpen } from '@rehab-sport/contract';
import type { AppointmentRecord, RecordKind, RecordWarning } from '@rehab-sport/contract/schemas';
import type { AppointmentRow, FacilityRecord } from '../../db/tables';
import { forEachGivingWay } from './give-way';
import { givenFields } from './merge';
import type { Tallies } from './plan';
import type { SentRecord, Tally } from './tally';

const OUTDATED = 'was changed here after your list first said this. To overrule that, edit an export';
const STAYS_CANCELLED = 'stays cancelled, as it was cancelled after your list first said otherwise. Use reopen-slot';
const NOTE_UNUSED = 'shows no note: a note goes with one change to a stored row';

interface Reading<Row, Sent> {
  /** What the row now holds, where a record spells it differently. */
  asCells(row: Row, record: Sent): Partial<Record<keyof Sent, unknown>>;
  reason?(field: string, row: Row, record: Sent): string | undefined;
}

async function unappliedOf<Row extends FacilityRecord, Sent extends SentRecord>(
  kind: RecordKind,
  tally: Tally<Row, Sent>,
  { asCells, reason }: Reading<Row, Sent>,
) {
  const warnings: RecordWarning[] = [];
  await forEachGivingWay(tally.accepted, (record) => {
    const { ref, note } = record;
    const row = tally.current(ref);
    if (!row) return;
    const warn = (field: string, message: string) => warnings.push({ kind, ref, code: 'not_applied', field, message });
    const cells = asCells(row, record);
    for (const [field, value] of Object.entries(givenFields(record))) {
      if (value !== Reflect.get(field in cells ? cells : row, field))
        warn(field, reason?.(field, row, record) ?? OUTDATED);
    }
    if (note && tally.notes.has(ref) !== (tally.fateOf(ref) === 'updated')) warn('note', NOTE_UNUSED);
  });
  return warnings;
}

function appointmentReading(slots: Tallies['slots']): Reading<AppointmentRow, AppointmentRecord> {
  return {
    asCells: (row, { programmeRef, status }) => ({
      programmeRef,
      slotRef: slots.withId(row.slotId)?.after.ref,
      // Lists call every open appointment confirmed.
      status: status === 'confirmed' && isOpen(row.status) ? status : row.status,
      cancelledBy: row.status === 'cancelled' && row.changedBy,
    }),
    reason(field, row, { status }) {
      if (field !== 'status') return undefined;
      const slot = slots.withId(row.slotId);
      if (row.status === 'cancelled' && slot?.after.cancelled)
        return `is cancelled, as its slot "${slot.after.ref}" is`;
      if (status === 'cancelled' && slot?.before.cancelled)
        return `takes place again, as its slot "${slot.after.ref}" does`;
      if (status === 'rescheduled' && row.status === 'confirmed') return 'stays confirmed, as it has no new start';
      return `stays ${row.status}, as it ${OUTDATED}`;
    },
  };
}

export const unappliedCells = async ({ programmes, slots, appointments }: Tallies) => [
  ...(await unappliedOf('programmes', programmes, {
    asCells: ({ unitsReported }, { participantRef }) => ({ participantRef, unitsDone: unitsReported }),
  })),
  ...(await unappliedOf('slots', slots, {
    asCells: () => ({}),
    reason: (field, { cancelled }) => (field === 'cancelled' && cancelled ? STAYS_CANCELLED : undefined),
  })),
  ...(await unappliedOf('appointments', appointments, appointmentReading(slots))),
];
