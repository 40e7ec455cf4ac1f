import { showDate } from '@rehab-sport/contract';
import { counted, section, showTime } from '../output';
import { countLine, unreadLines, warningLines } from '../sheets/outcome';
import { dayOf } from '../sheets/times';
import type { PlanReport } from './plan-files';

export function describePlan(report: PlanReport) {
  const { from, to, peopleAffected, preview, plannedUntil, ending, leftOut, withoutCourse, clashes, atOdds } = report;
  return [
    countLine(report),
    `${showDate(from)} to ${showDate(to)}: it ${preview ? 'would affect' : 'affects'} ${counted(peopleAffected, 'person', 'people')}.`,
    ...(plannedUntil
      ? [`An earlier plan goes on until ${showDate(dayOf(plannedUntil))}. After ${showDate(to)} it stays as it is.`]
      : []),
    ...warningLines(report),
    ...section(
      'Prescriptions that end with no follow-up',
      ending.map(
        ({ participantRef, prescriptionNo, lastDay, isUsedUp }) =>
          `${participantRef} (${prescriptionNo}): ${isUsedUp ? 'no units left after' : 'valid until'} ${showDate(lastDay)}`,
      ),
    ),
    ...section(
      'Not in the member list. Their appointments still stand; to cancel them, list the row without a course',
      leftOut.map(
        ({ participantRef, prescriptionNo, appointments }) =>
          `${participantRef} (${prescriptionNo}): ${counted(appointments, 'appointment')}`,
      ),
    ),
    ...section('In no course of the timetable', withoutCourse),
    ...section(
      'Not booked, because of another appointment at that time',
      clashes.map(({ participantRef, slotRef, startsAt }) => `${participantRef} (${slotRef}, ${showTime(startsAt)})`),
    ),
    ...section(
      'Changed by hand, so they still stand, though the lists say otherwise',
      atOdds.map(({ ref, startsAt }) => `${ref} (${showTime(startsAt)})`),
    ),
    ...unreadLines(report),
  ];
}
