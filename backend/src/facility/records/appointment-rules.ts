import { type AppointmentStatus, isOpen } from '@rehab-sport/contract';
import type { AppointmentRecord } from '@rehab-sport/contract/schemas';
import type { AppointmentRow, FacilityRecord, ProgrammeRow, SlotRow } from '../../db/tables';
import {
  checkTimes,
  differingKeys,
  type Edit,
  type FieldsOf,
  type MergeRules,
  pick,
  RecordFault,
  required,
  SLOT_DETAILS,
  type Tally,
} from './merge';

type Fields = FieldsOf<AppointmentRecord>;

const OWN_DETAILS_NEEDED = ['startsAt', 'endsAt', 'title', 'trainerName', 'locationName'] as const;

/** A slot as it was before this write, and as it is after. */
export type SlotChange = { before: SlotRow; after: SlotRow };

const sameStanding = (a: AppointmentStatus, b: AppointmentStatus) => a === b || (isOpen(a) && isOpen(b));

function find<Row extends FacilityRecord>(tally: Tally<Row>, ref: string, field: string) {
  const row = tally.current(ref);
  if (row) return row;
  throw new RecordFault(tally.faulty.has(ref) ? [] : [field], `"${ref}" is not known`);
}

/** Only an open appointment follows its slot, and only in what the slot changed. */
export function followSlot(row: AppointmentRow, change: SlotChange | undefined): AppointmentRow {
  if (!change || !isOpen(row.status)) return row;
  const { before, after } = change;
  const followed = {
    ...row,
    ...pick(
      after,
      SLOT_DETAILS.filter((field) => after[field] !== before[field]),
    ),
  };
  return after.cancelled ? { ...followed, status: 'cancelled' } : followed;
}

/** Records who changed it, and from when. */
export function asFacilityChange(before: AppointmentRow, draft: AppointmentRow, now: string): AppointmentRow {
  if (differingKeys(before, draft).length === 0) return before;
  const row = { ...draft, updatedAt: now };
  if (before.status !== 'cancelled' || row.status !== 'cancelled') {
    row.changedBy = 'facility';
    row.cancelReason = null;
  }
  if (row.startsAt !== before.startsAt) {
    row.previousStartsAt = before.startsAt;
    row.movedBy = 'facility';
    if (isOpen(row.status)) row.status = 'rescheduled';
  }
  return row;
}

export function appointmentRules(
  programmes: Tally<ProgrammeRow>,
  slots: Tally<SlotRow>,
  slotChanges: Map<string, SlotChange>,
  now: string,
): MergeRules<AppointmentRecord, AppointmentRow> {
  const slotOf = ({ slotRef }: Fields) => (slotRef ? find(slots, slotRef, 'slotRef') : undefined);
  const placeIn = (slot: SlotRow) => ({ slotId: slot.id, ...pick(slot, SLOT_DETAILS) });

  /** After a participant's change, a list may only repeat it, or say whether they came. */
  function wouldUndoParticipant(stored: AppointmentRow, given: Fields) {
    const slot = slotOf(given);
    const elsewhere = slot
      ? slot.id !== stored.slotId
      : (given.startsAt ?? stored.startsAt) !== stored.startsAt || (given.endsAt ?? stored.endsAt) !== stored.endsAt;
    if (elsewhere) return true;
    if (!given.status || sameStanding(given.status, stored.status)) return false;
    const isAttendance = given.status === 'attended' || given.status === 'missed';
    const namesIt = Boolean(slot ?? given.startsAt);
    return !(isAttendance && namesIt && stored.startsAt <= now && stored.status !== 'cancelled');
  }

  function draftFrom(stored: AppointmentRow, { news, deliberate }: Edit<AppointmentRecord>): AppointmentRow {
    const { programmeRef: _owner, slotRef: _slot, status: askedStatus, ...details } = news;
    const draft = { ...stored, ...details };
    const newSlot = slotOf(news);
    if (newSlot && newSlot.id !== stored.slotId) Object.assign(draft, placeIn(newSlot));
    else if (draft.startsAt !== stored.startsAt || draft.endsAt !== stored.endsAt) draft.slotId = null;

    if (askedStatus && (deliberate || !sameStanding(askedStatus, stored.status))) draft.status = askedStatus;
    const givenNewTime = deliberate && !askedStatus && draft.startsAt !== stored.startsAt;
    if (stored.status === 'cancelled' && givenNewTime) draft.status = 'rescheduled';

    const change = draft.slotId ? slotChanges.get(draft.slotId) : undefined;
    const keepsItsPlace = draft.slotId === stored.slotId && isOpen(stored.status);
    if (!change || !isOpen(draft.status) || keepsItsPlace) return followSlot(draft, change);

    // It takes a place anew, so it gets the slot as that is now.
    if (!change.after.cancelled) return { ...draft, ...placeIn(change.after) };
    if (deliberate) throw new RecordFault(['slotRef'], `"${change.after.ref}" is cancelled`);
    return { ...draft, status: 'cancelled' };
  }

  return {
    implied: { status: 'confirmed' },

    check(given, stored) {
      const ownDetails = SLOT_DETAILS.filter((field) => given[field] !== undefined);
      if (given.slotRef && ownDetails.length > 0)
        throw new RecordFault(ownDetails, 'must be left out where a slot is named');
      if (
        stored &&
        given.programmeRef &&
        find(programmes, given.programmeRef, 'programmeRef').id !== stored.programmeId
      ) {
        throw new RecordFault(
          ['programmeRef'],
          'differs from the stored one: an appointment never changes its programme',
        );
      }
    },

    create(given, identity) {
      const programme = find(programmes, required(given, ['programmeRef']).programmeRef, 'programmeRef');
      const slot = slotOf(given);
      const place = slot
        ? placeIn(slot)
        : { slotId: null, locationAddress: given.locationAddress ?? null, ...required(given, OWN_DETAILS_NEEDED) };
      checkTimes(place);
      const asked = given.status ?? 'confirmed';
      const status = slot?.cancelled && isOpen(asked) ? 'cancelled' : asked;
      return {
        ...identity,
        ...place,
        programmeId: programme.id,
        participantId: programme.participantId,
        status,
        changedBy: status === 'cancelled' ? 'facility' : null,
        previousStartsAt: null,
        movedBy: null,
        cancelReason: null,
        touchedByParticipant: false,
        updatedAt: now,
      };
    },

    update(stored, edit) {
      if (!edit.deliberate && stored.touchedByParticipant && wouldUndoParticipant(stored, edit.given)) return 'kept';
      const draft = draftFrom(stored, edit);
      checkTimes(draft);
      return asFacilityChange(stored, draft, now);
    },
  };
}
