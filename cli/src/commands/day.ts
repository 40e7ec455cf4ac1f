import { germanDate, isOpen } from '@rehab-sport/contract';
import type { ListedAppointment, ListedSlot } from '@rehab-sport/contract/schemas';
import type { Command } from 'commander';
import { listAll, serverNow } from '../client';
import { byStart, onDays } from '../days';
import { asOption } from '../options';
import { print, showClock, showDay, showDetails, showReason } from '../output';
import { readDate } from '../sheets/times';

/** A slot with its appointments, or one appointment at a time of its own. */
type Entry = (ListedSlot & { appointments: ListedAppointment[] }) | ListedAppointment;

const HEADINGS = ['Coming', 'Attended', 'Missed', 'Excused', 'Cancelled', 'Cancelled by you'] as const;

function headingOf({ status, excused, changedBy }: ListedAppointment): (typeof HEADINGS)[number] {
  if (isOpen(status)) return excused ? 'Excused' : 'Coming';
  if (status === 'cancelled') return changedBy === 'participant' ? 'Cancelled' : 'Cancelled by you';
  return status === 'attended' ? 'Attended' : 'Missed';
}

function withWhy({ participantRef, status, excused, excuseReason, cancelReason }: ListedAppointment) {
  if (status === 'attended') return participantRef;
  return `${participantRef}${status === 'missed' && excused ? ' excused' : ''}${showReason(cancelReason ?? excuseReason)}`;
}

function people(appointments: ListedAppointment[]) {
  return HEADINGS.flatMap((heading) => {
    const group = appointments
      .filter((appointment) => headingOf(appointment) === heading)
      .sort((a, b) => a.participantRef.localeCompare(b.participantRef, 'de', { numeric: true }));
    return group.length > 0 ? `${heading} (${group.length}): ${group.map(withWhy).join(', ')}` : [];
  });
}

function places({ cancelled, capacity, booked, bookedElsewhere }: ListedSlot) {
  if (cancelled) return 'is cancelled';
  const elsewhere = bookedElsewhere > 0 ? ` (${bookedElsewhere} booked elsewhere)` : '';
  if (booked > capacity) return `is overfull: ${booked} booked for ${capacity} places${elsewhere}`;
  return `has ${capacity - booked} of ${capacity} places free${elsewhere}`;
}

function describe(entry: Entry) {
  const isSlot = 'appointments' in entry;
  const appointments = isSlot ? entry.appointments : [entry];
  const notes = new Set(appointments.flatMap(({ cancelNote }) => (cancelNote ? `Note: ${cancelNote}` : [])));
  const lines = [
    `${entry.ref} ${isSlot ? places(entry) : 'is a single appointment'}`,
    ...people(appointments),
    ...notes,
  ];
  return [
    '',
    `${showClock(entry.startsAt)}-${showClock(entry.endsAt)}  ${showDetails(entry)}`,
    ...lines.map((line) => `  ${line}`),
  ];
}

export function addDayCommand(facility: Command) {
  const day = facility
    .command('day')
    .description("show a day's sessions: who comes, who cancelled or is excused, and the free places")
    .argument('[date]', 'default: today', asOption(readDate));
  day.action(async (given: string | undefined) => {
    const date = given ?? germanDate(await serverNow());
    const period = onDays(date);
    const [listed, appointments] = await Promise.all([listAll('slots', period), listAll('appointments', period)]);
    const slots = listed.sort(byStart).map((slot) => ({
      ...slot,
      freePlaces: slot.cancelled ? 0 : Math.max(slot.capacity - slot.booked, 0),
      appointments: appointments.filter(({ slotId }) => slotId === slot.id),
    }));
    const ownTimes = appointments.filter(({ slotId }) => !slots.some(({ id }) => id === slotId));

    const entries = [...slots, ...ownTimes].sort(byStart);
    print(day, { date, slots, ownTimes }, [
      `${showDay(period.from)}${entries.length > 0 ? '' : ': no sessions.'}`,
      ...entries.flatMap(describe),
    ]);
  });
}
