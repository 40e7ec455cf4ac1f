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
  /** For each participant: two a week, under prescriptions of 50. Half of them lie ahead, but at most 26. */
  appointments: number;
}

const UNITS = 50;

// Ids are hashes of names, so that rows can refer to each other without a join, and are scattered as random ones are.
const script = ({ facilities, participants, appointments }: SeedSize) => `
  set session_replication_role = replica;
  create function pg_temp.id(name text) returns uuid language sql immutable
    return overlay(overlay(md5(name) placing '4' from 13) placing '8' from 17)::uuid;

  create temp table place as select pg_temp.id(gen_random_uuid()::text) as f from generate_series(1, ${facilities});
  create temp table person as
    select f, n, n / 10 as class, pg_temp.id(f || 'participant' || n) as participant,
      pg_temp.id(f || 'account' || n) as account, pg_temp.id(f || 'session' || n) as session
    from place, generate_series(0, ${participants - 1}) n;
  create temp table lesson as
    select f, class, k, (${appointments - 1} - k) / ${UNITS} as age, pg_temp.id(f || 'slot' || class || '-' || k) as slot,
      date_trunc('week', now()) + interval '1 day' * ((k / 2 - ${Math.floor((appointments - Math.min(appointments, UNITS) / 2) / 2)}) * 7 + k % 2 * 3 + class % 2)
        + interval '1 hour' * (7 + class % 12) as starts_at
    from place, generate_series(0, ${Math.ceil(participants / 10) - 1}) class, generate_series(0, ${appointments - 1}) k;
  -- Of 25 appointments, the facility has moved two and given one a new trainer, and the participant has cancelled one.
  create temp view booking as
    select *, pg_temp.id(participant || 'appointment' || k) as id, least(starts_at - interval '5 days', now()) as changed_at,
      starts_at < now() and fate is distinct from 'cancelled' as attended
    from person join lesson using (f, class),
      lateral (select ('{moved,moved,trainer,cancelled}'::text[])[(k * 7 + n) % 25 + 1] as fate) drawn;

  insert into facility (id, name, address, allows_cancel, cancel_deadline_hours, reschedule_deadline_hours)
    select f, 'Reha ' || f, 'Musterweg 4, 04177 Leipzig', true, 24, 24 from place;
  insert into facility_private select f, f from place;
  insert into participant select participant, f, 'P' || n from person;
  insert into programme
    select pg_temp.id(participant || 'programme' || age), f, participant, concat('V', n, nullif(-age, 0)), 'rehab_sport',
      '56-' || n, first_day - 20, first_day, last_day + case age when 0 then 270 else 1 end, ${UNITS}, null, null,
      'Musterkasse', 2, null, 1, '{}'
    from person
    join (select f, class, age, min(starts_at)::date as first_day, max(starts_at)::date as last_day from lesson group by 1, 2, 3) span
      using (f, class);
  insert into appointment (
    id, facility_id, participant_id, programme_id, slot_id, ref, starts_at, ends_at, title, trainer_name, location_name,
    status, previous_starts_at, moved_by, changed_by, cancel_reason, touched_by_participant, updated_at, version, last_sent
  )
    select id, f, participant, pg_temp.id(participant || 'programme' || age), slot, 'A' || n || '-' || k, starts_at,
      starts_at + interval '45 minutes', 'Rückentraining', 'Mara Beispiel', 'Halle 2',
      case when attended then 'attended' when fate = 'cancelled' then fate when fate = 'moved' then 'rescheduled' else 'confirmed' end,
      case fate when 'moved' then starts_at - interval '1 hour' end, case fate when 'moved' then 'facility' end,
      case when fate = 'cancelled' then 'participant' when attended or fate is not null then 'facility' end,
      case fate when 'cancelled' then 'illness' end, fate is not distinct from 'cancelled',
      case when attended then least(starts_at + random() * interval '1 day', now()) else changed_at end,
      1 + (fate is not null)::int + attended::int,
      jsonb_build_object('programmeRef', concat('V', n, nullif(-age, 0)), 'slotRef', 'S' || class || '-' || k, 'status', 'confirmed')
    from booking;
  insert into slot
    select slot, f, 'S' || class || '-' || k, starts_at, starts_at + interval '45 minutes', 'Rückentraining',
      'Mara Beispiel', 'Halle 2', null, 15, 0, count(*) filter (where fate is distinct from 'cancelled'), null, false, 1, '{}'
    from booking
    group by slot, f, class, k, starts_at;
  insert into message (facility_id, title, body, sent_at)
    select f, 'Hallenbad geschlossen', repeat('Bitte beachten Sie den Aushang. ', 8), now() - interval '7 days' * n
    from place, generate_series(1, 10) n;

  insert into account select account, account || '@example.org', true, '', now() from person;
  insert into session select session, account, now() + interval '90 days' from person;
  insert into link (account_id, facility_id, participant_id, created_at) select account, f, participant, now() from person;
  insert into notification_prefs select account, true, 1, true, true from person;
  insert into device_token (account_id, session_id, token, platform, language, updated_at)
    select account, session, account, 'android', 'de', now() from person`;

/** The history that led to each booking. The account has seen it, once the appointment is less than a month away. */
const HISTORY = `
  insert into appointment_change (
    participant_id, appointment_id, facility_id, version, kind, changed_by, changed_at, note, before, after
  )
    select participant, id, f, 2, case fate when 'cancelled' then fate else 'edited' end,
      case fate when 'cancelled' then 'participant' else 'facility' end, changed_at,
      case fate when 'moved' then 'Die Halle ist belegt' end,
      case fate
        when 'moved' then jsonb_build_object('startsAt', iso(starts_at - interval '1 hour'),
          'endsAt', iso(starts_at - interval '15 minutes'), 'status', 'confirmed')
        when 'trainer' then '{"trainerName": "Jörg Muster"}'
        else '{"status": "confirmed", "cancelReason": null}'
      end,
      case fate
        when 'moved' then jsonb_build_object('startsAt', iso(starts_at),
          'endsAt', iso(starts_at + interval '45 minutes'), 'status', 'rescheduled')
        when 'trainer' then '{"trainerName": "Mara Beispiel"}'
        else '{"status": "cancelled", "cancelReason": "illness"}'
      end
    from booking
    where fate is not null;
  insert into appointment_seen (link_id, appointment_id, version)
    select l.id, booking.id, 2
    from booking join link l on l.participant_id = participant
    where fate = 'cancelled' or (fate is not null and starts_at < now() + interval '1 month')`;

/** Adds invented facilities to a migrated database, straight into its tables, each participant with an account. */
export async function seed(adminUrl: string, size: SeedSize, { history = true } = {}) {
  await runSql(adminUrl, history ? `${script(size)}; ${HISTORY}` : script(size));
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
