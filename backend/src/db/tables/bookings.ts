import type { Appointment, AppointmentChange, CancelReason, Facility, Programme } from '@rehab-sport/contract';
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
  /** What `facility plan` remembers about the record. */
  planned: string | null;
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
  type?: Programme['type'] | null;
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
  /** Its slot's cancelling took it out, so reopening the slot may bring it back. */
  cancelledWithSlot?: boolean;
  /** Only the participant sets these: the database ignores what a facility writes to them. */
  excusedAt?: string | null;
  excuseReason?: CancelReason | null;
  /** The facility's word on this write, or null. The database copies it into the history. */
  note?: string | null;
}

type DefaultedSetting = 'expiryWarnDays' | 'allowsReschedule' | 'allowsRebooking' | 'acceptsLateNotice';

export interface BookingTables {
  facility: Identified &
    Omit<Facility, 'id' | DefaultedSetting> & { [Key in DefaultedSetting]: Generated<Facility[Key]> };
  programme: ProgrammeRow;
  slot: SlotRow & { held: Generated<number> };
  appointment: AppointmentRow;
  appointmentChange: AppointmentChange & {
    participantId: string;
    appointmentId: string;
    facilityId: string;
    mattersUntil: string | null;
  };
  appointmentSeen: { linkId: string; appointmentId: string; version: number };
}
