-- `written_in` is the transaction that last wrote a row. A list's cursor is compared with it.
-- `note` is the facility's word on its last write, which the history's trigger takes from here.
alter table appointment
  add column note text,
  add column written_in xid8 not null default pg_current_xact_id();
create index appointment_by_write on appointment (participant_id, written_in);

-- Written by triggers alone. It has no key to the appointment, because a removal is a change too.
create table appointment_change (
  participant_id uuid not null references participant on delete cascade,
  appointment_id uuid not null,
  version int not null,
  facility_id uuid not null,
  kind text not null
    check (kind in ('rescheduled', 'cancelled', 'rebooked', 'excused', 'excuse_withdrawn', 'edited', 'removed')),
  changed_by text not null check (changed_by in ('participant', 'facility')),
  changed_at timestamptz,
  note text,
  -- The fields that changed, as the API spells them. For a removal, `before` has all of them until it is forgotten.
  before jsonb not null,
  after jsonb not null,
  -- Set on a facility's change that could send someone to the wrong place, or keep them away.
  matters_until timestamptz,
  written_in xid8 not null default pg_current_xact_id(),
  primary key (participant_id, appointment_id, version)
);
create index removal_by_write on appointment_change (participant_id, written_in) where kind = 'removed';
create index removal_to_tell on appointment_change (participant_id) where kind = 'removed' and before <> '{}';

-- Goes with its link. A key to the appointment would make a mark wait for an import that is writing that row.
create table appointment_seen (
  link_id uuid not null references link on delete cascade,
  appointment_id uuid not null,
  version int not null,
  written_in xid8 not null default pg_current_xact_id(),
  primary key (link_id, appointment_id, version)
);
create index appointment_seen_by_write on appointment_seen (link_id, written_in);

alter table appointment_change enable row level security;
grant select on appointment_change to rehab_participant;
create policy linked on appointment_change to rehab_participant
  using (participant_id = any(array(select l.participant_id from link l)));

alter table appointment_seen enable row level security;
grant select, insert (link_id, appointment_id, version) on appointment_seen to rehab_participant;
create policy own on appointment_seen to rehab_participant using (link_id = any(array(select id from link)));

-- What can be told of existing appointments: the last move, and after it a cancellation or a facility's edit.
with known as (
  select *, coalesce(
    (status = 'cancelled' and changed_by is not null)
      or (status in ('confirmed', 'rescheduled') and changed_by = 'facility' and moved_by is distinct from 'facility'),
    false
  ) as changed_otherwise
  from appointment
  where changed_by is not null
)
insert into appointment_change (
  participant_id, appointment_id, facility_id, version, kind, changed_by, changed_at, before, after
)
  select participant_id, id, facility_id, version - changed_otherwise::int,
    case moved_by when 'participant' then 'rescheduled' else 'edited' end, moved_by, null,
    -- The earlier end was not kept. Left out, it would read as today's, on another day than its start.
    jsonb_build_object('startsAt', iso(previous_starts_at), 'endsAt', iso(previous_starts_at + (ends_at - starts_at))),
    jsonb_build_object('startsAt', iso(starts_at), 'endsAt', iso(ends_at))
  from known
  where moved_by is not null
  union all
  select participant_id, id, facility_id, version,
    case changed_by when 'participant' then 'cancelled' else 'edited' end, changed_by, updated_at,
    jsonb_build_object('status', case when moved_by is null then 'confirmed' else 'rescheduled' end, 'cancelReason', null),
    jsonb_build_object('status', status, 'cancelReason', cancel_reason)
  from known
  where status = 'cancelled'
  union all
  select participant_id, id, facility_id, version, 'edited', changed_by, updated_at, '{}', '{}'
  from known
  where changed_otherwise and status <> 'cancelled';

-- These were never a notice. Whether the others have been seen only the phones know, and they will say so.
insert into appointment_seen (link_id, appointment_id, version)
  select l.id, a.id, a.version
  from appointment a
  join link l using (participant_id)
  where a.changed_by = 'participant' or (a.moved_by is not null and a.status in ('attended', 'missed'));

drop function shown_appointments, list_appointments, list_slots;
