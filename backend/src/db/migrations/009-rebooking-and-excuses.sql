alter table facility
  add column allows_reschedule boolean not null default true,
  add column allows_rebooking boolean not null default false,
  add column accepts_late_notice boolean not null default false;

alter table slot add column type text check (type in ('rehab_sport', 'functional_training'));

alter table appointment
  add column excused_at timestamptz,
  add column excuse_reason text check (excuse_reason in ('illness', 'time_clash', 'other'));
grant update (excused_at, excuse_reason) on appointment to rehab_participant;

alter table participant_change
  drop constraint participant_change_kind_check,
  add check (kind in ('rescheduled', 'cancelled', 'rebooked', 'excused', 'excuse_withdrawn'));

-- Counts a programme's units without reading the participant's earlier years.
create index appointment_by_programme on appointment (participant_id, programme_id, status, starts_at);
