// An appointment's row may repeat its slot's date, time and details. The slot is what counts.
import { listAll } from '../client';
import { CellFault, sameWords } from './cells';
import { readEnd } from './combine-times';
import { columnName } from './header';
import { type Entry, problemAt } from './read-lists';
import { dayOf, readTimeSpan } from './times';

type Slot = Record<string, unknown>;

function agrees(slot: Slot, field: string, text: string) {
  const day = dayOf(String(slot.startsAt));
  try {
    if (field === 'day') return text === day;
    if (field === 'endsAt') return readEnd(text, day) === slot.endsAt;
    if (field !== 'startsAt') return sameWords(text, String(slot[field] ?? ''));
    const { startsAt, endsAt = slot.endsAt } = readTimeSpan(text, day);
    return startsAt === slot.startsAt && endsAt === slot.endsAt;
  } catch (fault) {
    if (fault instanceof CellFault) return false;
    throw fault;
  }
}

/** The cells that say something else than their slot. Call it once the server has accepted the rows. */
export async function cellsAtOddsWithSlot(appointments: Entry[], unstoredSlots: Entry[]) {
  const repeating = appointments.filter(({ aside }) => aside);
  if (repeating.length === 0) return [];

  const slots = new Map<unknown, Slot>((await listAll('slots')).map((slot) => [slot.ref, slot]));
  for (const { fields } of unstoredSlots) {
    const given = Object.entries(fields).filter(([, value]) => value !== undefined);
    slots.set(fields.ref, { ...slots.get(fields.ref), ...Object.fromEntries(given) });
  }

  return repeating.flatMap((entry) => {
    const slot = slots.get(entry.fields.slotRef);
    const cause = `differs from ${entry.fields.slotRef}; to apply it, empty the cell under ${columnName(entry.header, 'slotRef')}`;
    return Object.entries(entry.aside ?? {})
      .filter(([field, text]) => slot && !agrees(slot, field, text))
      .map(([field]) => problemAt(entry, { field, cause }));
  });
}
