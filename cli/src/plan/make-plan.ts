import { isOpen } from '@rehab-sport/contract';
import { refusal } from '../sheets/problems';
import { problemAt } from '../sheets/read-lists';
import { wordKey } from '../sheets/words';
import { type ClubRows, joinLists } from './club';
import { groupBy, sortedBy } from './collections';
import type { Period } from './period';
import { personPlanner } from './person';
import { planProgrammes, type Prescription } from './programmes';
import { planSlots, type SlotMemory } from './slots';
import { recall, type Stored } from './stored';

/** A misspelt place would close nothing. */
function unknownPlaces({ courses, closures = [] }: ClubRows, stored: Stored, period: Period) {
  const places = new Set(
    [...courses.map(({ fields }) => fields), ...stored.slots].map(({ locationName }) => wordKey(locationName)),
  );
  return closures.flatMap((entry) => {
    const { from, to = from, locationName } = entry.fields;
    if (!locationName || places.has(wordKey(locationName)) || from > period.to || to < period.from) return [];
    const cause = `"${locationName}" is not a place in the timetable; leave it blank to close them all`;
    return [problemAt(entry, { field: 'locationName', cause })];
  });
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
  const planPerson = personPlanner(slots, stored, period);
  const people = [...groupBy(programmes, ({ participantRef }) => participantRef)].map((person) =>
    planPerson(...person),
  );

  const atOdds = [...slots.filter(({ isAtOdds }) => isAtOdds), ...people.flatMap((person) => person.atOdds)];
  const withoutCourse = people.filter(({ courses }) => !courses.some((course) => club.courses.has(course)));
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
      withoutCourse: withoutCourse.map(({ participantRef }) => participantRef),
      clashes: people.flatMap(({ clashes }) => clashes),
      atOdds: atOdds.map(({ ref, startsAt }) => ({ ref, startsAt })),
      plannedUntil: plannedLater
        .map(({ startsAt }) => startsAt)
        .sort()
        .at(-1),
    },
  };
}
