import { sql } from 'kysely';
import { EVENT_CHANNEL } from '../db/engine';
import type { Db } from '../db/tables';
import type { HubEvent, Topic } from './hub';

export type Announcement = HubEvent & { topic: Topic };

/** Goes out when the transaction commits. Of several events of one type for one topic, one is enough. */
export async function publish(tx: Db, announcements: Announcement[]) {
  const distinct = new Map(announcements.map((event) => [`${event.topic} ${event.type}`, JSON.stringify(event)]));
  if (distinct.size === 0) return;
  await sql`select count(pg_notify(${EVENT_CHANNEL}, payload)) from unnest(${[...distinct.values()]}::text[]) payload`.execute(
    tx,
  );
}
