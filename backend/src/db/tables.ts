// The tables of ./migrations as Kysely sees them. Instants and dates arrive as ISO strings.
import type {
  Appointment,
  CancelReason,
  Language,
  PLATFORMS,
  Prefs,
  Programme,
  PushTarget,
} from '@rehab-sport/contract';
import type { FacilitySettings, ListedCode, ParticipantChange } from '@rehab-sport/contract/schemas';
import { type Generated, type Kysely, sql } from 'kysely';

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

export type MailPurpose = 'verify' | 'reset' | 'already_registered';

interface Identified {
  id: Generated<string>;
}

interface OutboxRow extends Identified {
  dueAt: string | null;
  attempts: Generated<number>;
  expiresAt: string;
}

export interface Tables {
  facility: Identified &
    Omit<FacilitySettings, 'phonePublic' | 'expiryWarnDays'> & {
      phonePublic: string | null;
      expiryWarnDays: Generated<number>;
    };
  facilityPrivate: { facilityId: string; keyHash: string };
  participant: Identified & { facilityId: string; ref: string };
  programme: ProgrammeRow;
  slot: SlotRow & { held: Generated<number> };
  appointment: AppointmentRow;
  participantChange: Omit<ParticipantChange, 'participantRef'> & { facilityId: string; participantId: string };
  message: Identified & {
    facilityId: string;
    participantId: string | null;
    title: string;
    body: string;
    sentAt: string;
  };
  account: Identified & { email: string; emailVerified: Generated<boolean>; passwordHash: string; createdAt: string };
  session: Identified & { accountId: string; expiresAt: string };
  appCode: Identified & {
    codeHash: string;
    facilityId: string;
    participantId: string;
    status: Generated<ListedCode['status']>;
    issuedAt: string;
    redeemedAt: string | null;
  };
  link: Identified & {
    accountId: string;
    facilityId: string;
    participantId: string;
    label: string | null;
    createdAt: string;
  };
  messageRead: { accountId: string; messageId: string; readAt: string };
  notificationPrefs: Prefs & { accountId: string };
  deviceToken: Identified & {
    accountId: string;
    sessionId: string;
    token: string;
    platform: (typeof PLATFORMS)[number];
    language: Language;
    updatedAt: string;
  };
  reminder: { accountId: string; appointmentId: string; startsAt: string };
  mail: OutboxRow & { accountId: string; purpose: MailPurpose; language: Language };
  push: OutboxRow & { deviceId: string; kind: PushTarget['kind']; subjectId: string; startsAt: string | null };
  throttle: { key: string; attempts: Date[]; expiresAt: string };
}

export type Db = Kysely<Tables>;

export const iso = (instant: number) => new Date(instant).toISOString();

/** For `where(column, '=', anyOf(list))`: one parameter however long the list, so the statement is prepared once. */
export const anyOf = (values: readonly string[]) => sql<string>`any(${values})`;
