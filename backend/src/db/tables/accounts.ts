import type { Language, PLATFORMS, Prefs, PushTarget } from '@rehab-sport/contract';
import type { Generated } from 'kysely';
import type { Identified } from './bookings';

export type MailPurpose = 'verify' | 'reset' | 'already_registered';

interface OutboxRow extends Identified {
  dueAt: string | null;
  attempts: Generated<number>;
  unanswered: Generated<number>;
  expiresAt: string;
}

export interface AccountTables {
  account: Identified & { email: string; emailVerified: Generated<boolean>; passwordHash: string; createdAt: string };
  session: Identified & { accountId: string; expiresAt: string };
  link: Identified & {
    accountId: string;
    facilityId: string;
    participantId: string;
    label: string | null;
    createdAt: string;
  };
  endedLink: {
    id: string;
    accountId: string;
    facilityId: string;
    participantRef: string | null;
    label: string | null;
    facilityName: string;
    facilityPhone: string | null;
  };
  calendar: { accountId: string; secretHash: string; language: Language; createdAt: string };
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
  mail: OutboxRow & { accountId: string; purpose: MailPurpose; language: Language; spent: Generated<boolean> };
  push: OutboxRow & { sessionId: string; kind: PushTarget['kind']; subjectId: string; startsAt: string | null };
  throttle: { key: string; attempts: Date[]; expiresAt: string };
}
