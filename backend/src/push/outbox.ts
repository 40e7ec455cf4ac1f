import type { PushTarget } from '@rehab-sport/contract';
import { sql } from 'kysely';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { iso } from '../db/tables';
import { claimDue, type Claimed, retryLater } from '../jobs/outbox';
import type { Services } from '../services';
import type { SendPush } from './channels';
import { pushText } from './texts';

const BATCH = 50;

/** Decided at sending time: the appointment, the link or the preferences may have changed since it was queued. */
function stillDue(kind: PushTarget['kind'], now: number) {
  const aboutAppointment = sql`
    join appointment a on a.participant_id = hearer.participant_id and a.id = claimed.subject_id`;
  const conditions = {
    reminder: sql`${aboutAppointment} and a.starts_at = claimed.starts_at and a.status in ('confirmed', 'rescheduled')`,
    change: sql`${aboutAppointment} and hearer.changes and greatest(a.starts_at, a.previous_starts_at) > ${iso(now)}`,
    message: sql`
      join message m on m.id = claimed.subject_id and m.facility_id = hearer.facility_id and hearer.messages
        and (m.participant_id is null or m.participant_id = hearer.participant_id)`,
  };
  return sql<boolean>`(
    select count(*) > 0 from push_audience hearer ${conditions[kind]} where hearer.device_id = claimed.device_id)`;
}

/** Sends one batch, and says whether more may be waiting. */
export async function sendDuePushes(services: Services, kind: PushTarget['kind'], send: SendPush) {
  const { db, log, now } = services;
  const pushes = await db
    .with('claimed', () => claimDue(services, 'push', BATCH, sql`kind = ${kind}`))
    .selectFrom('claimed')
    .innerJoin('deviceToken', 'deviceToken.id', 'claimed.deviceId')
    .select(['claimed.id', 'deviceId', 'subjectId', 'startsAt', 'sessionId', 'token', 'platform', 'language'])
    .select(stillDue(kind, now()).as('due'))
    .execute();
  if (pushes.length === 0) return false;

  const finished: string[] = [];
  const deadDevices: string[] = [];
  const failed: Claimed[] = [];
  let lastFailure: unknown;
  async function sendOne(push: (typeof pushes)[number]) {
    const payload = { kind, id: push.subjectId, ...pushText(kind, push.language, push.startsAt) };
    try {
      if (push.due && (await send({ ...push, payload })) === 'token_dead') deadDevices.push(push.deviceId);
      finished.push(push.id);
    } catch (error) {
      lastFailure = error;
      failed.push(push);
    }
  }

  const sendings = [];
  for (const push of pushes) {
    sendings.push(sendOne(push));
    // Starting a whole batch in one turn of the event loop would make requests wait for it.
    await nextTurn();
  }
  await Promise.all(sendings);

  await sql`delete from push where id = any(${finished})`.execute(db);
  if (deadDevices.length > 0) await sql`delete from device_token where id = any(${deadDevices})`.execute(db);
  if (failed.length > 0)
    log.warn({ err: lastFailure, count: failed.length }, 'Pushes were not sent, and will be tried again');
  await retryLater(services, 'push', failed);
  return pushes.length === BATCH;
}
