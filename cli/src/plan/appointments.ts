// The fewest records that turn one person's appointments into the chosen ones.
import type { AppointmentRecord } from '@rehab-sport/contract/schemas';
import type { Outgoing } from '../sheets/send-records';
import type { Booking, BookingMemory } from './bookings';
import type { Prescription } from './programmes';
import type { PlannedSlot } from './slots';

const noting = (memory: BookingMemory) => ({ planned: JSON.stringify(memory) });

function placing(booking: Booking, slot: PlannedSlot, programmeRef: string): Partial<AppointmentRecord> {
  return {
    ...(booking.home !== slot && { slotRef: slot.ref }),
    ...(booking.programmeRef !== programmeRef && { programmeRef }),
    ...(booking.wasCancelledByPlan && { status: 'confirmed' }),
  };
}

function cancelling({ home, wasCancelledByPlan }: Booking): Partial<AppointmentRecord> | undefined {
  // Reopening a slot would bring it back.
  if (wasCancelledByPlan) return home?.record?.cancelled === false ? { status: 'cancelled' } : undefined;
  // It goes with its slot, which gives it the closure's note.
  return home?.cancelled ? {} : { status: 'cancelled' };
}

/** `takenRefs` has those of all stored appointments, and gains the new ones. */
export function appointmentRecords(
  chosen: Map<PlannedSlot, Prescription>,
  bookings: Booking[],
  takenRefs: Set<string>,
) {
  const own = bookings.filter(({ isOwn }) => isOwn);
  // Where there are two for a slot, the open one comes last and wins.
  const bySlot = new Map(
    own
      .toSorted((a, b) => Number(b.wasCancelledByPlan) - Number(a.wasCancelledByPlan))
      .map((booking) => [booking.home, booking]),
  );
  const kept = new Set([...chosen.keys()].map((slot) => bySlot.get(slot)));
  const spare = new Set(own.filter((booking) => !kept.has(booking)));

  /** For a new course she is told of a move, not of a cancellation beside an appointment that she never heard of. */
  function takeSpare({ week }: PlannedSlot) {
    const ofWeek = [...spare].filter(
      ({ home, isOfFormerCourse }) => home?.week === week && (isOfFormerCourse || !home?.cancelled),
    );
    const booking = ofWeek.find(({ wasCancelledByPlan }) => !wasCancelledByPlan) ?? ofWeek[0];
    if (booking) spare.delete(booking);
    return booking;
  }

  function newRef(stem: string, number = 1): string {
    const ref = `${stem}_${number}`;
    if (takenRefs.has(ref)) return newRef(stem, number + 1);
    takenRefs.add(ref);
    return ref;
  }

  const records: Outgoing<AppointmentRecord>[] = [];
  let unchanged = own.length;
  function edit({ ref, version }: Booking, fields: Partial<AppointmentRecord>, source?: Prescription['source']) {
    records.push({ record: { ...fields, ref, version }, source });
    unchanged -= 1;
  }

  for (const [slot, { ref: programmeRef, participantRef, source }] of chosen) {
    const booking = bySlot.get(slot) ?? takeSpare(slot);
    const memory = noting({ slot: slot.ref });
    if (booking) {
      const fields = placing(booking, slot, programmeRef);
      if (Object.keys(fields).length > 0) edit(booking, { ...fields, ...memory }, source);
    } else {
      records.push({
        record: { ref: newRef(`${participantRef}_${slot.week}`), programmeRef, slotRef: slot.ref, ...memory },
        source,
      });
    }
  }
  for (const booking of spare) {
    const fields = cancelling(booking);
    if (fields && booking.home) edit(booking, { ...fields, ...noting({ slot: booking.home.ref, cancelled: true }) });
  }
  return { records, unchanged };
}
