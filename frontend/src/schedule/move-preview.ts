import { allowedActions, type Programme, type Slot } from '@rehab-sport/contract';
import { t } from '@/i18n';
import { germanClock, germanDay, weekOf } from '@/utils/calendar';
import { closeTogether, cutOff, deadlineLines, TIMED_ACTIONS } from './action-texts';
import { type Booking, overlap, samePerson } from './bookings';
import { timesOf } from './offers';

interface Situation {
  bookings: Booking[];
  programme: Programme | undefined;
  zone: string;
  now: number;
}

/** What taking a slot would mean: the new cut-off, and what deserves a second thought without forbidding it. */
export function previewMove(booking: Booking, slot: Slot, { bookings, programme, zone, now }: Situation) {
  const target = timesOf(slot);
  const actions = allowedActions(
    {
      status: 'rescheduled',
      startsAt: slot.startsAt,
      excused: false,
      hasAlternative: true,
      hasUnitsLeft: true,
      programmeEndsAt: booking.actions.rebook.closesAt,
    },
    booking.link.facility,
    now,
  );
  const week = weekOf(target.start, zone);
  const others = bookings.filter(
    (other) => other.id !== booking.id && other.status !== 'cancelled' && samePerson(other, booking),
  );
  const warnings: string[] = [];

  const [late, alsoLate] = TIMED_ACTIONS.filter((name) => actions[name].reason === 'deadline_passed');
  if (late) warnings.push(t(alsoLate ? 'move.tooLateForBoth' : `move.tooLate_${late}`));

  for (const other of others) {
    const words = () => ({ title: other.title, clock: germanClock(other.start), facility: other.link.facility.name });
    if (overlap(other, target)) warnings.push(t('move.overlap', words()));
    else if (germanDay(other.start) === germanDay(target.start)) warnings.push(t('move.sameDay', words()));
  }

  const sessions =
    1 +
    others.filter(({ programmeId, start }) => programmeId === booking.programmeId && weekOf(start, zone) === week)
      .length;
  if (programme && sessions > programme.perWeek)
    warnings.push(t('move.tooMany', { sessions, perWeek: programme.perWeek }));

  const cutOffs =
    actions.cancel.allowed && closeTogether(actions)
      ? [t('move.again', { when: cutOff(actions, 'cancel', now) })]
      : deadlineLines(actions, now);
  return { warnings, cutOffs };
}
