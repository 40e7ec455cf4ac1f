import { listHistory, listSeenMarks } from '../appointments/history';
import { listAppointments } from '../appointments/queries';
import { asParticipant } from '../db/access';
import { iso } from '../db/tables';
import { listLinks } from '../links/queries';
import { listMessages } from '../messages/queries';
import { listProgrammes } from '../programmes/queries';
import { readPrefs } from '../push/routes';
import type { Services } from '../services';
import { readAccount } from './account';

export async function exportAccount(services: Services, sessionId: string) {
  const { db } = services;
  const now = services.now();
  const { appointments } = await listAppointments(services, sessionId, {});
  const { messages } = await listMessages(db, sessionId);
  const { links, ended } = await listLinks(db, sessionId);
  return asParticipant(db, sessionId, async (tx) => ({
    exportedAt: iso(now),
    account: await readAccount(tx, sessionId),
    signIns: await tx.selectFrom('session').select('expiresAt').execute(),
    links,
    endedLinks: ended,
    redeemedCodes: await tx.selectFrom('appCode').select(['facilityId', 'redeemedAt']).execute(),
    programmes: await listProgrammes(tx, sessionId, now),
    appointments,
    history: await listHistory(tx),
    seenMarks: await listSeenMarks(tx),
    changes: await tx
      .selectFrom('participantChange')
      .select(['kind', 'changedAt', 'appointmentId', 'startsAt', 'previousStartsAt', 'cancelReason'])
      .orderBy('changedAt')
      .execute(),
    messages,
    readMarks: await tx.selectFrom('messageRead').select(['messageId', 'readAt']).execute(),
    calendars: await tx.selectFrom('calendar').select(['language', 'createdAt']).execute(),
    prefs: await readPrefs(tx, sessionId),
    devices: await tx.selectFrom('deviceToken').select(['token', 'platform', 'language', 'updatedAt']).execute(),
    reminders: await tx.selectFrom('reminder').select(['appointmentId', 'startsAt']).execute(),
  }));
}
