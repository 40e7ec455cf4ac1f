import type { Appointment, CancelReason, Programme } from '@rehab-sport/contract';
import type { FacilitySettings } from '@rehab-sport/contract/schemas';
import type { Generated } from 'kysely';

export interface Identified {
  id: Generated<string>;
}

export interface FacilityRecord {
  id: string;
  facilityId: string;
  ref: string;
  version: number;
  lastSent: Record<string, unknown>;
}

export interface SlotDetails {
  startsAt: string;
  endsAt: string;
  title: string;
  trainerName: string;
  locationName: string;
  locationAddress: string | null;
}

export interface ProgrammeRow extends FacilityRecord {
  participantId: string;
  type: Programme['type'];
  prescriptionNo: string;
  issuedOn: string;
  validFrom: string;
  validUntil: string;
  unitsApproved: number | null;
  unitsReported: number | null;
  unitsReportedAt: string | null;
  costBearer: string;
  perWeek: number;
  group: string | null;
}

export interface SlotRow extends FacilityRecord, SlotDetails {
  capacity: number;
  bookedElsewhere: number;
  group: string | null;
  cancelled: boolean;
}

export interface AppointmentRow extends FacilityRecord, SlotDetails {
  participantId: string;
  programmeId: string;
  slotId: string | null;
  status: Appointment['status'];
  previousStartsAt: string | null;
  movedBy: Appointment['movedBy'];
  changedBy: Appointment['changedBy'];
  cancelReason: CancelReason | null;
  touchedByParticipant: boolean;
  updatedAt: string;
}

export interface BookingTables {
  facility: Identified &
    Omit<FacilitySettings, 'phonePublic' | 'expiryWarnDays'> & {
      phonePublic: string | null;
      expiryWarnDays: Generated<number>;
    };
  programme: ProgrammeRow;
  slot: SlotRow & { held: Generated<number> };
  appointment: AppointmentRow;
}
