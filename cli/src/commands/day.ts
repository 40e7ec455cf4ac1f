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

const byNumber = new Intl.Collator('de', { numeric: true }).compare;

const comes = ({ status, excused }: ListedAppointment) => status === 'attended' || (isOpen(status) && !excused);

function standing({ status, excused, excuseReason, changedBy, cancelReason, cancelNote }: ListedAppointment) {
  if (status === 'cancelled') {
    const why = changedBy === 'participant' ? showReason(cancelReason) : ' by you';
    return `cancelled${why}${cancelNote ? `: ${cancelNote}` : ''}`;
  }
  const excuse = excused ? `excused${showReason(excuseReason)}` : undefined;
  if (isOpen(status)) return excuse ?? 'comes';
  return status === 'missed' && excuse ? `missed, ${excuse}` : status;
}

/** Those who come stand first. Each has the name of her appointment, which `move` and `cancel` ask for. */
function people(appointments: ListedAppointment[]) {
  const padded = (field: 'participantRef' | 'ref', one: ListedAppointment) =>
    one[field].padEnd(Math.max(...appointments.map((other) => other[field].length)));
  return appointments
    .toSorted((a, b) => Number(comes(b)) - Number(comes(a)) || byNumber(a.participantRef, b.participantRef))
    .map((one) => `  ${padded('participantRef', one)}  ${padded('ref', one)}  ${standing(one)}`);
}

function places({ cancelled, capacity, booked, bookedElsewhere }: ListedSlot) {
  if (cancelled) return 'is cancelled';
  const elsewhere = bookedElsewhere > 0 ? ` (${bookedElsewhere} booked elsewhere)` : '';
  if (booked > capacity) return `is overfull: ${booked} booked for ${capacity} places${elsewhere}`;
  return `has ${capacity - booked} of ${capacity} places free${elsewhere}`;
}

const describe = (entry: Entry) => [
  '',
  `${showClock(entry.startsAt)}-${showClock(entry.endsAt)}  ${showDetails(entry)}`,
  ...('appointments' in entry ? [`${entry.ref} ${places(entry)}`, ...people(entry.appointments)] : people([entry])),
];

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
