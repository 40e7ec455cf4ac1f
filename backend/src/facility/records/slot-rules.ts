import type { SlotRecord } from '@rehab-sport/contract/schemas';
import { checkTimes, type MergeRules, required } from './merge';
import type { CountedSlot } from './rows';

const NEEDED = ['startsAt', 'endsAt', 'title', 'trainerName', 'locationName', 'capacity'] as const;
const IMPLIED = { bookedElsewhere: 0, cancelled: false };
const UNSET = { locationAddress: null, group: null, type: null, held: 0 };

function checked(row: CountedSlot) {
  checkTimes(row);
  return row;
}

export const slotRules: MergeRules<SlotRecord, CountedSlot> = {
  implied: IMPLIED,
  create: (given, identity) => checked({ ...identity, ...IMPLIED, ...UNSET, ...given, ...required(given, NEEDED) }),
  update: (stored, { news }) => checked({ ...stored, ...news }),
};
