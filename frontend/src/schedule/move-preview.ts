import { allowedActions, type Programme, type Slot } from '@rehab-sport/contract';
import { t } from '@/i18n';
import { ACTION_NAMES, cutOff, deadlineLines } from './action-texts';
import { germanClock, weekBounds, weekOf } from '@/utils/calendar';
import { type Booking, overlap } from './bookings';

interface Situation {
  bookings: Booking[];
  programme: Programme | undefined;
  zone: string;
  now: number;
}

/** What a move would mean: the new cut-off, and what deserves a second thought without forbidding it. */
export function previewMove(booking: Booking, slot: Slot, { bookings, programme, zone, now }: Situation) {
  const target = { start: Date.parse(slot.startsAt), end: Date.parse(slot.endsAt) };
  const actions = allowedActions(
    { status: 'rescheduled', startsAt: slot.startsAt, hasAlternative: true },
    booking.link.facility,
    now,
  );
  const others = bookings.filter(({ id, status }) => id !== booking.id && status !== 'cancelled');
  const warnings: string[] = [];

  const [late, alsoLate] = ACTION_NAMES.filter((name) => actions[name].reason === 'deadline_passed');
  if (late) warnings.push(t(alsoLate ? 'move.tooLateForBoth' : `move.tooLate_${late}`));

  for (const { title, start, link } of others.filter((other) => overlap(other, target))) {
    warnings.push(t('move.overlap', { title, clock: germanClock(start), facility: link.title }));
  }

  const { from, to } = weekBounds(weekOf(target.start, zone), zone);
  const sessions =
    1 +
    others.filter(({ programmeId, start }) => programmeId === booking.programmeId && start >= from && start < to)
      .length;
  if (programme && sessions > programme.perWeek)
    warnings.push(t('move.tooMany', { sessions, perWeek: programme.perWeek }));

  const lines = deadlineLines(actions, now);
  const closeTogether = lines.length === 1 && actions.cancel.allowed && actions.reschedule.allowed;
  return { warnings, cutOffs: closeTogether ? [t('move.again', { when: cutOff(actions, 'cancel', now) })] : lines };
}
