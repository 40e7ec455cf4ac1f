import { type AppointmentStatus, isOpen, SLOT_DETAILS } from '@rehab-sport/contract';
import type { AppointmentRecord } from '@rehab-sport/contract/schemas';
import type { AppointmentRow, FacilityRecord, ProgrammeRow, SlotRow } from '../../db/tables';
import {
  checkTimes,
  type Edit,
  type FieldsOf,
  isByPlan,
  isChange,
  type MergeRules,
  pick,
  RecordFault,
  required,
} from './merge';
import type { Tally } from './tally';

type Fields = FieldsOf<AppointmentRecord>;

const OWN_DETAILS_NEEDED = ['startsAt', 'endsAt', 'title', 'trainerName', 'locationName'] as const;
const OUT_WITH_SLOT = { status: 'cancelled', cancelledWithSlot: true } as const;

const sameStanding = (a: AppointmentStatus, b: AppointmentStatus) => a === b || (isOpen(a) && isOpen(b));

export const placeIn = (slot: SlotRow) => ({ slotId: slot.id, ...pick(slot, SLOT_DETAILS) });

function find<Row extends FacilityRecord>(tally: Tally<Row>, ref: string, field: string) {
  const row = tally.current(ref);
  if (row) return row;
  throw new RecordFault(tally.faulty.has(ref) ? [] : [field], tally.spellings.faultOf(ref) ?? `"${ref}" is not known`);
}

/** Only an open appointment follows its slot, and only in what the slot changed. */
export function followSlot(row: AppointmentRow, slot: { before: SlotRow; after: SlotRow } | undefined): AppointmentRow {
  if (!slot || !isOpen(row.status)) return row;
  const { before, after } = slot;
  const changedDetails = SLOT_DETAILS.filter((field) => after[field] !== before[field]);
  return { ...row, ...pick(after, changedDetails), ...(after.cancelled && OUT_WITH_SLOT) };
}

/** Records who changed it, and from when. */
export function asFacilityChange(before: AppointmentRow, draft: AppointmentRow, now: string): AppointmentRow {
  if (!isChange(before, draft)) return draft;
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

/** She told the desk, so it counts as if she had cancelled in the app. */
function asHerCancellation(row: AppointmentRow, { cancelReason }: Fields, now: string) {
  const hers: AppointmentRow = {
    ...row,
    changedBy: 'participant',
    cancelReason: cancelReason ?? row.cancelReason,
    touchedByParticipant: true,
    cancelledWithSlot: false,
  };
  return isChange(row, hers) ? { ...hers, updatedAt: now } : row;
}

export function appointmentRules(
  programmes: Tally<ProgrammeRow>,
  slots: Tally<SlotRow>,
  now: string,
): MergeRules<AppointmentRecord, AppointmentRow> {
  const slotOf = ({ slotRef }: Fields) => (slotRef ? find(slots, slotRef, 'slotRef') : undefined);
  const programmeOf = (programmeRef: string) => find(programmes, programmeRef, 'programmeRef');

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

  function withPlace(stored: AppointmentRow, news: Fields): AppointmentRow {
    const newSlot = slotOf(news);
    if (newSlot && newSlot.id !== stored.slotId) return { ...stored, ...placeIn(newSlot) };
    const ownDetails = SLOT_DETAILS.filter((field) => news[field] !== undefined);
    const draft = { ...stored, ...pick(news, ownDetails) };
    return draft.startsAt === stored.startsAt && draft.endsAt === stored.endsAt ? draft : { ...draft, slotId: null };
  }

  function draftFrom(stored: AppointmentRow, { news, deliberate, byPlan }: Edit<AppointmentRecord>): AppointmentRow {
    const draft = withPlace(stored, news);
    const leavesSlot = draft.slotId !== stored.slotId;
    const asked = news.status;
    if (asked && (deliberate || !sameStanding(asked, stored.status))) draft.status = asked;
    const isReplaced = (deliberate && draft.startsAt !== stored.startsAt) || (stored.cancelledWithSlot && leavesSlot);
    if (stored.status === 'cancelled' && !asked && isReplaced) draft.status = 'rescheduled';
    if (draft.status !== 'cancelled' || leavesSlot || (asked && (byPlan || !deliberate)))
      draft.cancelledWithSlot = false;

    const slot = slots.withId(draft.slotId);
    const keepsItsPlace = !leavesSlot && isOpen(stored.status);
    if (!slot || !isOpen(draft.status) || keepsItsPlace) return followSlot(draft, slot);

    // It takes a place anew, so it gets the slot as that is now.
    if (!slot.after.cancelled) return { ...draft, ...placeIn(slot.after) };
    if (deliberate) throw new RecordFault(['slotRef'], `"${slot.after.ref}" is cancelled`);
    return { ...draft, ...OUT_WITH_SLOT };
  }

  return {
    implied: { status: 'confirmed' },

    check(record, stored) {
      const ownDetails = SLOT_DETAILS.filter((field) => record[field] !== undefined);
      if (record.slotRef && ownDetails.length > 0)
        throw new RecordFault(ownDetails, 'must be left out where a slot is named');
      if (record.cancelledBy && record.status !== 'cancelled')
        throw new RecordFault(['cancelledBy'], 'needs the status cancelled');
      if (record.cancelReason && !record.cancelledBy)
        throw new RecordFault(['cancelReason'], "is only for a participant's cancellation");

      const programme = stored && record.programmeRef ? programmeOf(record.programmeRef) : undefined;
      // The plan hands an appointment over when her follow-up prescription begins earlier or later.
      const isHandedOver = isByPlan(record) && programme?.participantId === stored?.participantId;
      if (programme && programme.id !== stored?.programmeId && !isHandedOver) {
        throw new RecordFault(
          ['programmeRef'],
          'differs from the stored one: an appointment never changes its programme',
        );
      }
    },

    create(given, identity) {
      const programme = programmeOf(required(given, ['programmeRef']).programmeRef);
      const slot = slotOf(given);
      const place = slot
        ? placeIn(slot)
        : { slotId: null, locationAddress: given.locationAddress ?? null, ...required(given, OWN_DETAILS_NEEDED) };
      checkTimes(place);
      const asked = given.status ?? 'confirmed';
      const cancelledWithSlot = Boolean(slot?.cancelled) && isOpen(asked);
      const status = cancelledWithSlot ? 'cancelled' : asked;
      const row: AppointmentRow = {
        programmeId: programme.id,
        participantId: programme.participantId,
        status,
        cancelledWithSlot,
        changedBy: status === 'cancelled' ? 'facility' : null,
        previousStartsAt: null,
        movedBy: null,
        cancelReason: null,
        touchedByParticipant: false,
        updatedAt: now,
        ...identity,
        ...place,
      };
      return given.cancelledBy ? asHerCancellation(row, given, now) : row;
    },

    update(stored, edit) {
      const { given, news, deliberate } = edit;
      if (!deliberate && stored.touchedByParticipant && wouldUndoParticipant(stored, given)) return 'kept';
      const draft = draftFrom(stored, edit);
      checkTimes(draft);
      const row = asFacilityChange(stored, draft, now);
      // Only now, since which prescription pays is nothing to tell her about.
      if (given.programmeRef) row.programmeId = programmeOf(given.programmeRef).id;
      const isHers = given.cancelledBy && (news.status ?? news.cancelledBy ?? news.cancelReason);
      return isHers && row.status === 'cancelled' ? asHerCancellation(row, given, now) : row;
    },
  };
}
