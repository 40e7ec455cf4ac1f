// Which of her courses' slots one person is to attend, and under which prescription.
import { dayOf } from '../sheets/times';
import type { Booking } from './bookings';
import { sortedBy } from './collections';
import { isFollowUp, type Prescription } from './programmes';
import type { PlannedSlot } from './slots';

type Span = { startsAt: string; endsAt: string };
const overlap = (a: Span, b: Span) => a.startsAt < b.endsAt && b.startsAt < a.endsAt;
const latest = (instants: string[]) => instants.reduce((a, b) => (a > b ? a : b), '');

/** The units that the plan may hand out, once all that it leaves alone is counted. */
function openAccount(prescription: Prescription, bookings: Booking[], now: string) {
  const fixed = bookings.filter(({ isOwn, programmeRef }) => !isOwn && programmeRef === prescription.ref);
  const attended = fixed.filter(({ status }) => status === 'attended');
  const holding = fixed.filter(({ status, startsAt, home, wasCancelledByPlan }) => {
    if (status === 'cancelled' || status === 'missed') {
      // Until its time has passed, the unit is kept for a replacement.
      return home && !wasCancelledByPlan && startsAt > now;
    }
    return status !== 'attended' && startsAt > prescription.countedUntil;
  });
  const done = Math.max(prescription.unitsDone, attended.length);
  return {
    prescription,
    unitsLeft: (prescription.unitsApproved ?? Infinity) - done - holding.length,
    lastUse: latest([...attended, ...holding].map((booking) => (booking.home ?? booking).startsAt)),
  };
}

type Account = ReturnType<typeof openAccount>;

/** The oldest prescription that covers the slot. A follow-up for other courses waits until the one before it has ended. */
function payerOf({ startsAt, course = '' }: PlannedSlot, accounts: Account[]) {
  const day = dayOf(startsAt);
  const valid = accounts.filter(({ prescription }) => prescription.validFrom <= day && day <= prescription.validUntil);
  const runningElsewhere = valid.filter(
    ({ prescription: { courses }, unitsLeft, lastUse }) =>
      courses.length > 0 && !courses.includes(course) && (unitsLeft > 0 || lastUse > startsAt),
  );
  return valid.find(
    ({ prescription, unitsLeft }) =>
      unitsLeft > 0 &&
      prescription.courses.includes(course) &&
      !runningElsewhere.some((other) => isFollowUp(prescription, other.prescription)),
  );
}

/** `prescriptions` come oldest first. */
export function chooseSlots(prescriptions: Prescription[], offered: PlannedSlot[], bookings: Booking[], now: string) {
  const accounts = prescriptions.map((prescription) => openAccount(prescription, bookings, now));
  const fixed = bookings.filter(({ isOwn }) => !isOwn);
  const standing = fixed.filter(({ status }) => status !== 'cancelled');
  const settled = new Set(fixed.map(({ home }) => home));
  const held = new Set(
    bookings.filter(({ isOwn, wasCancelledByPlan }) => isOwn && !wasCancelledByPlan).map(({ home }) => home),
  );
  // What she has arranged for a week holds for that week, whatever her course is by then.
  const arrangements = new Set(
    fixed.filter(({ isChangedByHand, isOfFormerCourse }) => isChangedByHand && isOfFormerCourse),
  );

  const chosen = new Map<PlannedSlot, Prescription>();
  const clashes: PlannedSlot[] = [];
  let previous: PlannedSlot | undefined;
  for (const slot of sortedBy(offered, ({ startsAt, ref }) => startsAt + ref)) {
    const payer = settled.has(slot) ? undefined : payerOf(slot, accounts);
    if (!payer) continue;
    const arrangement = held.has(slot) ? undefined : [...arrangements].find(({ home }) => home?.week === slot.week);
    const staysAsItIs = held.has(slot) && !slot.record?.startsAt && !slot.record?.endsAt;

    if (arrangement) arrangements.delete(arrangement);
    else if ((previous && overlap(previous, slot)) || (!staysAsItIs && standing.some((other) => overlap(other, slot))))
      clashes.push(slot);
    else {
      chosen.set(slot, payer.prescription);
      payer.unitsLeft -= 1;
      payer.lastUse = latest([payer.lastUse, slot.startsAt]);
      previous = slot;
    }
  }

  const lastDays = accounts.map(({ prescription, unitsLeft, lastUse }) => {
    const usedUpOn = unitsLeft > 0 ? undefined : dayOf(lastUse || now);
    const isUsedUp = usedUpOn !== undefined && usedUpOn < prescription.validUntil;
    return { prescription, isUsedUp, lastDay: isUsedUp ? usedUpOn : prescription.validUntil };
  });
  const attendedAnyway = new Set(standing.map(({ slotRef }) => slotRef));
  return { chosen, lastDays, clashes: clashes.filter(({ ref }) => !attendedAnyway.has(ref)) };
}
