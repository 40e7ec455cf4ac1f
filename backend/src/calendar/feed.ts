import { HOUR_MS, type Language } from '@rehab-sport/contract';
import ical from 'ical-generator';
import { sql } from 'kysely';
import type { Db } from '../db/tables';
import { notFound } from '../errors';
import { plainHash } from '../secrets';

// The calendar's provider reads all of the file, so nothing in it hints at a facility, a treatment or this app.
const TEXTS: Record<Language, { name: string; title: string }> = {
  en: { name: 'My appointments', title: 'Appointment' },
  de: { name: 'Meine Termine', title: 'Termin' },
};

/** The iCalendar file of the account that this secret belongs to. */
export async function calendarFeed(db: Db, secret: string) {
  const { texts, appointments } = await db.transaction().execute(async (tx) => {
    const { language } = await tx
      .selectNoFrom(sql<Language | null>`enter_by_calendar(${plainHash(secret)})`.as('language'))
      .executeTakeFirstOrThrow();
    if (!language) throw notFound('calendar');
    const standing = tx
      .selectFrom('appointment')
      .select(['id', 'version', 'startsAt', 'endsAt', 'updatedAt'])
      .where('status', '<>', 'cancelled')
      .orderBy('startsAt')
      .orderBy('id');
    return { texts: TEXTS[language], appointments: await standing.execute() };
  });

  const events = appointments.map(({ id, version, startsAt, endsAt, updatedAt }) => ({
    id,
    sequence: version,
    start: new Date(startsAt),
    end: new Date(endsAt),
    stamp: new Date(updatedAt),
    summary: texts.title,
  }));
  return ical({ name: texts.name, ttl: HOUR_MS / 1000, events }).toString();
}
