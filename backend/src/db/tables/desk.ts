import type { ListedCode, ParticipantChange } from '@rehab-sport/contract/schemas';
import type { Generated } from 'kysely';
import type { Identified } from './bookings';

export interface DeskTables {
  facilityPrivate: { facilityId: string; keyHash: string };
  participant: Identified & { facilityId: string; ref: string };
  participantChange: Omit<ParticipantChange, 'participantRef'> & { facilityId: string; participantId: string };
  message: Identified & {
    facilityId: string;
    participantId: string | null;
    title: string;
    body: string;
    sentAt: string;
  };
  appCode: Identified & {
    codeHash: string;
    facilityId: string;
    participantId: string;
    status: Generated<ListedCode['status']>;
    issuedAt: string;
    redeemedAt: string | null;
  };
}
