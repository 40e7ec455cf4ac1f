import { isOpen } from '@rehab-sport/contract';
import { appointmentRecords } from './appointments';
import { asBooking } from './bookings';
import { chooseSlots } from './choose-slots';
import { groupBy, sortedBy } from './collections';
import type { Period } from './period';
import { isFollowUp, type Prescription } from './programmes';
import type { PlannedSlot } from './slots';
import type { Stored } from './stored';

/** Oldest first. A follow-up that names no course goes on with those of the prescription before it. */
function inSequence(prescriptions: Prescription[]) {
  const sequence: Prescription[] = [];
  for (const next of sortedBy(prescriptions, ({ validFrom, ref }) => validFrom + ref)) {
    const before = next.courses.length > 0 ? undefined : sequence.findLast((earlier) => isFollowUp(next, earlier));
    sequence.push(before ? { ...next, courses: before.courses } : next);
  }
  return sequence;
}

/** Places are no limit to the plan, so each person is planned without regard to the others. */
export function personPlanner(slots: PlannedSlot[], stored: Stored, period: Period) {
  const slotsByRef = new Map(slots.map((slot) => [slot.ref, slot]));
  const offered = slots.filter(({ isOffered }) => isOffered);
  const offersByCourse = groupBy(offered, ({ course = '' }) => course);
  const storedAppointments = groupBy(stored.appointments, ({ participantRef }) => participantRef);
  const storedProgrammes = groupBy(stored.programmes, ({ participantRef }) => participantRef);
  const takenRefs = new Set(stored.appointments.map(({ ref }) => ref));

  return (participantRef: string, listed: Prescription[]) => {
    const prescriptions = inSequence(listed);
    const bookings = (storedAppointments.get(participantRef) ?? [])
      .map((appointment) => asBooking(appointment, prescriptions, slotsByRef))
      // What the plan cancelled stays so once its time has passed, though its slot may have moved on to a later day.
      .filter(({ wasCancelledByPlan, startsAt }) => !(wasCancelledByPlan && period.isBefore(startsAt)));
    const courses = [...new Set(prescriptions.flatMap((prescription) => prescription.courses))];
    const offers = courses.flatMap((course) => offersByCourse.get(course) ?? []);
    const { chosen, lastDays, clashes } = chooseSlots(prescriptions, offers, bookings, period.now);

    const known = [...prescriptions, ...(storedProgrammes.get(participantRef) ?? [])];
    const ending = lastDays.flatMap(({ prescription, lastDay, isUsedUp }) => {
      const { ref, prescriptionNo } = prescription;
      const goesOn = known.some(
        (next) => next.ref !== ref && isFollowUp(next, prescription) && next.validUntil > lastDay,
      );
      if (goesOn || lastDay > period.to || prescription.courses.length === 0) return [];
      return [{ ref, participantRef, prescriptionNo, lastDay, isUsedUp }];
    });
    const coming = bookings.filter(({ status, startsAt }) => isOpen(status) && period.includes(startsAt));
    return {
      ...appointmentRecords(chosen, bookings, takenRefs),
      participantRef,
      courses,
      ending,
      clashes: clashes.map(({ ref, startsAt }) => ({ participantRef, slotRef: ref, startsAt })),
      atOdds: coming.filter(({ isChangedByHand, isOfFormerCourse }) => isChangedByHand && isOfFormerCourse),
    };
  };
}
