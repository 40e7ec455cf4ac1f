import { isOpen } from '@rehab-sport/contract';
import { sameWords } from '../sheets/cells';
import { refusal } from '../sheets/problems';
import { problemAt } from '../sheets/read-lists';
import { appointmentRecords } from './appointments';
import { asBooking } from './bookings';
import { chooseSlots } from './choose-slots';
import { type ClubRows, joinLists } from './club';
import { groupBy, sortedBy } from './collections';
import type { Period } from './period';
import { isFollowUp, planProgrammes, type Prescription } from './programmes';
import { planSlots, type SlotMemory } from './slots';
import { recall, type Stored } from './stored';

/** A misspelt place would close nothing. */
function unknownPlaces({ courses, closures = [] }: ClubRows, stored: Stored, period: Period) {
  const places = [
    ...new Set([...courses.map(({ fields }) => fields), ...stored.slots].map(({ locationName }) => locationName)),
  ];
  return closures.flatMap((entry) => {
    const { from, to = from, locationName } = entry.fields;
    const matters = locationName && from <= period.to && to >= period.from;
    return matters && !places.some((place) => sameWords(place, locationName))
      ? [
          problemAt(entry, {
            field: 'locationName',
            cause: `"${locationName}" is no place of the timetable; leave it blank to close them all`,
          }),
        ]
      : [];
  });
}

/** Oldest first. A follow-up that names no course goes on with those of the prescription before it. */
function inSequence(prescriptions: Prescription[]) {
  const sequence: Prescription[] = [];
  for (const next of sortedBy(prescriptions, ({ validFrom, ref }) => validFrom + ref)) {
    const before = next.courses.length > 0 ? undefined : sequence.findLast((earlier) => isFollowUp(next, earlier));
    sequence.push(before ? { ...next, courses: before.courses } : next);
  }
  return sequence;
}

/** Programmes with appointments ahead, of which the member list says nothing. */
function leftOut(prescriptions: Prescription[], stored: Stored, period: Period) {
  const listed = new Set(prescriptions.map(({ ref }) => ref));
  const ahead = groupBy(
    stored.appointments.filter(({ status, startsAt }) => isOpen(status) && !period.isBefore(startsAt)),
    ({ programmeRef }) => programmeRef,
  );
  return stored.programmes.flatMap(({ ref, participantRef, prescriptionNo }) => {
    const appointments = ahead.get(ref)?.length;
    return appointments && !listed.has(ref) ? [{ ref, participantRef, prescriptionNo, appointments }] : [];
  });
}

const naming = ({ ref, participantRef, prescriptionNo }: Prescription) => ({ ref, participantRef, prescriptionNo });

/** From the lists and what is stored: the records to write, and what the desk should know. Reads and writes nothing. */
export function makePlan(rows: ClubRows, stored: Stored, period: Period) {
  const club = joinLists(rows, new Set(stored.slots.map((slot) => recall<SlotMemory>(slot)?.course)));
  const { slots, problems: timeProblems } = planSlots(
    club.courses,
    rows.closures?.map(({ fields }) => fields),
    stored,
    period,
  );
  const problems = [...club.problems, ...timeProblems, ...unknownPlaces(rows, stored, period)];
  if (problems.length > 0) throw refusal(problems);

  const programmes = planProgrammes(club.members, stored.programmes, period.now);
  const slotsByRef = new Map(slots.map((slot) => [slot.ref, slot]));
  const offers = groupBy(
    slots.filter(({ isOffered }) => isOffered),
    ({ course = '' }) => course,
  );
  const storedAppointments = groupBy(stored.appointments, ({ participantRef }) => participantRef);
  const storedProgrammes = groupBy(stored.programmes, ({ participantRef }) => participantRef);
  const takenRefs = new Set(stored.appointments.map(({ ref }) => ref));

  const people = [...groupBy(programmes, ({ participantRef }) => participantRef)].map(([participantRef, hers]) => {
    const prescriptions = inSequence(hers);
    const bookings = (storedAppointments.get(participantRef) ?? []).map((appointment) =>
      asBooking(appointment, prescriptions, slotsByRef),
    );
    const courses = [...new Set(prescriptions.flatMap((prescription) => prescription.courses))];
    const offered = sortedBy(
      courses.flatMap((course) => offers.get(course) ?? []),
      ({ startsAt, ref }) => startsAt + ref,
    );
    const { chosen, lastDays, clashes } = chooseSlots(prescriptions, offered, bookings, period.now);

    const known = [...prescriptions, ...(storedProgrammes.get(participantRef) ?? [])];
    const isFollowedUp = (prescription: Prescription, lastDay: string) =>
      known.some(
        (other) => other.ref !== prescription.ref && isFollowUp(other, prescription) && other.validUntil > lastDay,
      );
    return {
      ...appointmentRecords(chosen, bookings, takenRefs),
      ending: lastDays
        .filter(
          ({ prescription, lastDay }) =>
            prescription.courses.length > 0 && lastDay <= period.to && !isFollowedUp(prescription, lastDay),
        )
        .map(({ prescription, ...end }) => ({ ...naming(prescription), ...end })),
      clashes: clashes.map(({ ref, startsAt }) => ({ participantRef, slotRef: ref, startsAt })),
      withoutCourse: courses.some((course) => club.courses.has(course)) ? [] : [participantRef],
      atOdds: bookings.filter(
        (booking) =>
          booking.isChangedByHand &&
          booking.isOfFormerCourse &&
          isOpen(booking.status) &&
          period.includes(booking.startsAt),
      ),
    };
  });

  const plannedLater = slots.filter(
    ({ course, keptAs, startsAt }) => course && keptAs === 'outside the period' && !period.isBefore(startsAt),
  );
  return {
    records: {
      programmes,
      slots: slots.flatMap(({ record, source }) => (record ? [{ record, source }] : [])),
      appointments: people.flatMap(({ records }) => records),
    },
    unchangedAppointments: people.reduce((sum, { unchanged }) => sum + unchanged, 0),
    findings: {
      ending: sortedBy(
        people.flatMap(({ ending }) => ending),
        ({ lastDay }) => lastDay,
      ),
      leftOut: leftOut(programmes, stored, period),
      withoutCourse: people.flatMap(({ withoutCourse }) => withoutCourse),
      clashes: people.flatMap(({ clashes }) => clashes),
      atOdds: [...slots.filter(({ isAtOdds }) => isAtOdds), ...people.flatMap(({ atOdds }) => atOdds)].map(
        ({ ref, startsAt }) => ({ ref, startsAt }),
      ),
      plannedUntil: plannedLater
        .map(({ startsAt }) => startsAt)
        .sort()
        .at(-1),
    },
  };
}
