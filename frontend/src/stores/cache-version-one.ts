// Release 0.1.0 knew no histories, and neither rebooking nor excuses, and kept what she had seen on the phone alone.
import {
  type Account,
  type Actions,
  type Appointment,
  type AppointmentChange,
  type Facility,
  isOpen,
  type Link,
  type Message,
  type Programme,
  type RefusalReason,
} from '@rehab-sport/contract';
import { fromVersionOne } from '@/schedule/own-change';
import type { Synced } from './cache-format';
import { type Mark, type ServerData, withMarks } from './server-data';

const NEW_SETTINGS = { allowsReschedule: true, allowsRebooking: false, acceptsLateNotice: false };

interface OldAppointment extends Omit<
  Appointment,
  'history' | 'seenVersions' | 'excused' | 'excuseReason' | 'actions'
> {
  actions: Pick<Actions, 'cancel' | 'reschedule'>;
}

interface OldSynced extends Pick<Synced, 'syncedAt' | 'clockOffset'> {
  data: Required<Pick<ServerData, 'config' | 'prefs'>> & {
    account: Omit<Account, 'hasCalendar'>;
    links: (Omit<Link, 'facility'> & { facility: Omit<Facility, keyof typeof NEW_SETTINGS> })[];
    appointments: (OldAppointment | Appointment)[];
    programmes: Omit<Programme, 'unitsReportedAt'>[];
    messages: Omit<Message, 'participantRef'>[];
  };
  seenVersions: Record<string, number>;
  unsentReadMarks: string[];
  unanswered?: Parameters<typeof fromVersionOne>[0];
}

/** As much as its fields tell, just as the server's own upgrade works it out. */
function historyOf(old: OldAppointment) {
  const { status, startsAt, endsAt, previousStartsAt, movedBy, changedBy, cancelReason, updatedAt, version } = old;
  const changes: Omit<AppointmentChange, 'version' | 'note'>[] = [];
  if (movedBy && previousStartsAt) {
    const kind = movedBy === 'participant' ? 'rescheduled' : 'edited';
    const previousEnd = Date.parse(previousStartsAt) + Date.parse(endsAt) - Date.parse(startsAt);
    changes.push({
      kind,
      changedBy: movedBy,
      changedAt: null,
      before: { startsAt: previousStartsAt, endsAt: new Date(previousEnd).toISOString() },
      after: { startsAt, endsAt },
    });
  }
  if (status === 'cancelled' && changedBy) {
    const kind = changedBy === 'participant' ? 'cancelled' : 'edited';
    const before = { status: movedBy ? 'rescheduled' : 'confirmed', cancelReason: null } as const;
    changes.push({ kind, changedBy, changedAt: updatedAt, before, after: { status, cancelReason } });
  } else if (isOpen(status) && changedBy === 'facility' && movedBy !== 'facility') {
    changes.push({ kind: 'edited', changedBy, changedAt: updatedAt, before: {}, after: {} });
  }
  return changes.map((change, index) => ({ ...change, note: null, version: version - changes.length + 1 + index }));
}

function migrateAppointment(old: OldAppointment): Appointment {
  const mayBeNews = old.changedBy === 'facility' && (isOpen(old.status) || old.status === 'cancelled');
  const refused = (reason: RefusalReason) => ({ allowed: false, closesAt: old.startsAt, reason });
  return {
    ...old,
    excused: false,
    excuseReason: null,
    history: historyOf(old),
    seenVersions: mayBeNews ? [] : [old.version],
    actions: {
      ...old.actions,
      rebook: refused(old.status === 'cancelled' ? 'rebook_not_offered' : 'not_cancelled'),
      excuse: refused(isOpen(old.status) ? 'excuse_not_offered' : 'not_open'),
    },
  };
}

export function migrateVersionOne(old: OldSynced): Synced {
  const { data, syncedAt, clockOffset, seenVersions, unsentReadMarks, unanswered } = old;
  const unsentMarks = [
    ...Object.entries(seenVersions).map(([id, version]): Mark => ({ part: 'appointments', id, version })),
    ...unsentReadMarks.map((id): Mark => ({ part: 'messages', id })),
  ];
  const migrated = {
    ...data,
    links: data.links.map((link) => ({ ...link, facility: { ...NEW_SETTINGS, ...link.facility } })),
    account: { hasCalendar: false, ...data.account },
    endedLinks: [],
    // The old app stored whole what an upgraded server sent it.
    appointments: data.appointments.map((stored) => ('history' in stored ? stored : migrateAppointment(stored))),
    removed: [],
    // Their count is taken to hold all up to the last sync, so that nothing is wrongly called not covered.
    programmes: data.programmes.map((stored) => ({ unitsReportedAt: new Date(syncedAt).toISOString(), ...stored })),
    messages: data.messages.map((message) => ({ participantRef: null, ...message })),
  };
  return {
    data: withMarks(migrated, unsentMarks),
    syncedAt,
    clockOffset,
    unsentMarks,
    ownChanges: unanswered ? [fromVersionOne(unanswered)] : [],
    closedNotices: [],
  };
}
