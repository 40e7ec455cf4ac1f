import type { SlotRecord } from '@rehab-sport/contract/schemas';
import type { SlotRow } from '../../db/tables';
import { checkTimes, type MergeRules, required } from './merge';

const NEEDED = ['startsAt', 'endsAt', 'title', 'trainerName', 'locationName', 'capacity'] as const;
const IMPLIED = { bookedElsewhere: 0, cancelled: false };

function checked(row: SlotRow) {
  checkTimes(row);
  return row;
}

export const slotRules: MergeRules<SlotRecord, SlotRow> = {
  implied: IMPLIED,
  create: (given, identity) =>
    checked({ ...identity, ...IMPLIED, locationAddress: null, group: null, ...given, ...required(given, NEEDED) }),
  update: (stored, { news }) => checked({ ...stored, ...news }),
};
