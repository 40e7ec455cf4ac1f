import { runSql } from './postgres-cluster';

export interface SeededAccount {
  accountId: string;
  sessionId: string;
  email: string;
  facilityId: string;
  participantRef: string;
}

export interface SeedSize {
  facilities: number;
  /** For each facility, in classes of ten. */
  participants: number;
  /** For each participant: two a week, half of them past. */
  sessions: number;
}

// Ids are hashes of names, so that rows can refer to each other without a join, and are scattered as random ones are.
const script = ({ facilities, participants, sessions }: SeedSize) => `
  set session_replication_role = replica;
  create function pg_temp.id(name text) returns uuid language sql immutable
    return overlay(overlay(md5(name) placing '4' from 13) placing '8' from 17)::uuid;

  create temp table place as select pg_temp.id(gen_random_uuid()::text) as f from generate_series(1, ${facilities});
  create temp table person as
    select f, n, n / 10 as class, pg_temp.id(f || 'participant' || n) as participant,
      pg_temp.id(f || 'programme' || n) as programme, pg_temp.id(f || 'account' || n) as account,
      pg_temp.id(f || 'session' || n) as session
    from place, generate_series(0, ${participants - 1}) n;
  create temp table lesson as
    select f, class, k, pg_temp.id(f || 'slot' || class || '-' || k) as slot,
      date_trunc('week', now()) + interval '1 day' * ((k / 2 - ${Math.floor(sessions / 4)}) * 7 + k % 2 * 3 + class % 2)
        + interval '1 hour' * (7 + class % 12) as starts_at
    from place, generate_series(0, ${Math.ceil(participants / 10) - 1}) class, generate_series(0, ${sessions - 1}) k;

  insert into facility select f, 'Reha ' || f, 'Musterweg 4, 04177 Leipzig', null, true, 24, 24 from place;
  insert into facility_private select f, f from place;
  insert into participant select participant, f, 'P' || n from person;
  insert into programme
    select programme, f, participant, 'V' || n, 'rehab_sport', '56-' || n, current_date - 200, current_date - 180,
      current_date + 365, 50, null, null, 'Musterkasse', 2, null, 1, '{}'
    from person;
  insert into slot
    select slot, f, 'S' || class || '-' || k, starts_at, starts_at + interval '45 minutes', 'Rückentraining',
      'Mara Beispiel', 'Halle 2', null, 15, 0, least(10, ${participants} - class * 10), null, false, 1, '{}'
    from lesson;
  insert into appointment (
    id, facility_id, participant_id, programme_id, slot_id, ref, starts_at, ends_at, title, trainer_name,
    location_name, status, updated_at, version, last_sent
  )
    select gen_random_uuid(), f, participant, programme, slot, 'A' || n || '-' || k, starts_at,
      starts_at + interval '45 minutes', 'Rückentraining', 'Mara Beispiel', 'Halle 2',
      case when starts_at < now() then 'attended' else 'confirmed' end, now(), 1,
      jsonb_build_object('programmeRef', 'V' || n, 'slotRef', 'S' || class || '-' || k, 'status', 'confirmed')
    from person join lesson using (f, class);
  insert into message (facility_id, title, body, sent_at)
    select f, 'Hallenbad geschlossen', repeat('Bitte beachten Sie den Aushang. ', 8), now() - interval '7 days' * n
    from place, generate_series(1, 10) n;

  insert into account select account, account || '@example.org', true, '', now() from person;
  insert into session select session, account, now() + interval '90 days' from person;
  insert into link (account_id, facility_id, participant_id, created_at) select account, f, participant, now() from person;
  insert into notification_prefs select account, true, 1, true, true from person;
  insert into device_token (account_id, session_id, token, platform, language, updated_at)
    select account, session, account, 'android', 'de', now() from person`;

/** Adds invented facilities to a migrated database, straight into its tables, each participant with an account. */
export async function seed(adminUrl: string, size: SeedSize) {
  await runSql(adminUrl, script(size));
  await runSql(adminUrl, 'vacuum analyze');
  return runSql<SeededAccount>(
    adminUrl,
    `select a.id as "accountId", s.id as "sessionId", a.email, l.facility_id as "facilityId", p.ref as "participantRef"
     from account a
     join session s on s.account_id = a.id
     join link l on l.account_id = a.id
     join participant p on p.id = l.participant_id`,
  );
}
