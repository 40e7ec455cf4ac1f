-- The facility's records. Each carries the facility's own `ref`, a `version`, and `last_sent`:
-- what its lists last said, so that an old list can be told from a new one.

create table facility (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  address text not null,
  phone_public text,
  allows_cancel boolean not null,
  cancel_deadline_hours int not null check (cancel_deadline_hours >= 0),
  reschedule_deadline_hours int not null check (reschedule_deadline_hours >= 0),
  expiry_warn_days int not null default 28 check (expiry_warn_days >= 0)
);

create table facility_private (
  facility_id uuid primary key references facility on delete cascade,
  key_hash text not null unique,
  change_count int not null default 0
);

create table participant (
  id uuid primary key default gen_random_uuid(),
  facility_id uuid not null references facility,
  ref text not null,
  unique (facility_id, ref),
  unique (id, facility_id)
);

create table programme (
  id uuid primary key,
  facility_id uuid not null,
  participant_id uuid not null,
  ref text not null,
  type text not null check (type in ('rehab_sport', 'functional_training')),
  prescription_no text not null,
  issued_on date not null,
  valid_from date not null,
  valid_until date not null check (valid_until >= valid_from),
  units_approved int check (units_approved > 0),
  units_reported int check (units_reported >= 0),
  units_reported_at timestamptz,
  cost_bearer text not null,
  per_week int not null,
  "group" text,
  version int not null,
  last_sent jsonb not null,
  unique (facility_id, ref),
  unique (participant_id, id, facility_id),
  foreign key (participant_id, facility_id) references participant (id, facility_id) on delete cascade
);

create table slot (
  id uuid primary key,
  facility_id uuid not null references facility,
  ref text not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  title text not null,
  trainer_name text not null,
  location_name text not null,
  location_address text,
  capacity int not null check (capacity >= 0),
  booked_elsewhere int not null check (booked_elsewhere >= 0),
  held int not null default 0 check (held >= 0),
  "group" text,
  cancelled boolean not null,
  version int not null,
  last_sent jsonb not null,
  unique (facility_id, ref),
  unique (id, facility_id)
) with (fillfactor = 85);
create index slot_by_start on slot (facility_id, starts_at);

create table appointment (
  id uuid primary key,
  facility_id uuid not null,
  participant_id uuid not null,
  programme_id uuid not null,
  slot_id uuid,
  ref text not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  title text not null,
  trainer_name text not null,
  location_name text not null,
  location_address text,
  status text not null check (status in ('confirmed', 'rescheduled', 'cancelled', 'attended', 'missed')),
  previous_starts_at timestamptz,
  moved_by text check (moved_by in ('participant', 'facility')),
  changed_by text check (changed_by in ('participant', 'facility')),
  cancel_reason text check (cancel_reason in ('illness', 'time_clash', 'other')),
  touched_by_participant boolean not null default false,
  updated_at timestamptz not null,
  version int not null,
  last_sent jsonb not null,
  unique (facility_id, ref),
  foreign key (participant_id, programme_id, facility_id)
    references programme (participant_id, id, facility_id) on delete cascade,
  foreign key (slot_id, facility_id) references slot (id, facility_id) on delete set null (slot_id)
);
create index appointment_by_participant on appointment (participant_id, starts_at);
create index appointment_by_slot on appointment (slot_id);
create index appointment_by_start on appointment (starts_at) where status in ('confirmed', 'rescheduled');

create table participant_change (
  facility_id uuid not null,
  number int not null,
  participant_id uuid not null references participant on delete cascade,
  kind text not null check (kind in ('rescheduled', 'cancelled')),
  changed_at timestamptz not null,
  appointment_id uuid not null,
  appointment_ref text not null,
  version int not null,
  starts_at timestamptz not null,
  slot_ref text,
  previous_starts_at timestamptz,
  previous_slot_ref text,
  cancel_reason text,
  primary key (facility_id, number),
  unique (participant_id, appointment_id, version)
);

create table message (
  id uuid primary key default gen_random_uuid(),
  facility_id uuid not null references facility,
  participant_id uuid,
  title text not null,
  body text not null,
  sent_at timestamptz not null,
  foreign key (participant_id, facility_id) references participant (id, facility_id) on delete cascade
);
create index message_by_facility on message (facility_id, sent_at);

-- The account's records. All of them go when the account does.

create table account (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  email_verified boolean not null default false,
  password_hash text not null,
  created_at timestamptz not null
);
create index account_unverified on account (created_at) where not email_verified;

create table session (
  id uuid primary key default gen_random_uuid(),
  account_id uuid not null references account on delete cascade,
  expires_at timestamptz not null
);
create index session_by_account on session (account_id);

create table app_code (
  id uuid primary key default gen_random_uuid(),
  code_hash text not null unique,
  facility_id uuid not null,
  participant_id uuid not null,
  status text not null default 'issued' check (status in ('issued', 'redeemed', 'revoked')),
  issued_at timestamptz not null,
  redeemed_by uuid references account on delete set null,
  redeemed_at timestamptz,
  foreign key (participant_id, facility_id) references participant (id, facility_id) on delete cascade
);
create index app_code_by_participant on app_code (facility_id, participant_id);
create index app_code_by_account on app_code (redeemed_by);

create table link (
  id uuid primary key default gen_random_uuid(),
  account_id uuid not null references account on delete cascade,
  facility_id uuid not null,
  participant_id uuid not null,
  label text,
  created_at timestamptz not null,
  unique (account_id, participant_id) include (facility_id),
  foreign key (participant_id, facility_id) references participant (id, facility_id) on delete cascade
);
create index link_by_participant on link (participant_id);
create index link_by_facility on link (facility_id);

create table message_read (
  account_id uuid not null references account on delete cascade,
  message_id uuid not null references message on delete cascade,
  read_at timestamptz not null,
  primary key (account_id, message_id)
);
create index message_read_by_message on message_read (message_id);

create table notification_prefs (
  account_id uuid primary key references account on delete cascade,
  enabled boolean not null,
  reminder_hours int not null check (reminder_hours in (1, 3, 24)),
  changes boolean not null,
  messages boolean not null
);

create table device_token (
  id uuid primary key default gen_random_uuid(),
  account_id uuid not null references account on delete cascade,
  session_id uuid not null unique references session on delete cascade,
  token text not null unique,
  platform text not null check (platform in ('ios', 'android')),
  language text not null,
  updated_at timestamptz not null
);
create index device_token_by_account on device_token (account_id);

create table reminder (
  account_id uuid not null references account on delete cascade,
  appointment_id uuid not null references appointment on delete cascade,
  starts_at timestamptz not null,
  primary key (appointment_id, account_id, starts_at)
);
create index reminder_by_account on reminder (account_id);

-- Outboxes, written in the transaction that causes the mail or push.

-- The row is also the mailed link: `due_at` is null once sent, and deleting the row voids the link.
create table mail (
  id uuid primary key default gen_random_uuid(),
  account_id uuid not null references account on delete cascade,
  purpose text not null check (purpose in ('verify', 'reset', 'already_registered')),
  language text not null,
  due_at timestamptz,
  attempts int not null default 0,
  expires_at timestamptz not null
);
create index mail_by_account on mail (account_id);
create index mail_due on mail (due_at) where due_at is not null;

create table push (
  id uuid primary key default gen_random_uuid(),
  device_id uuid not null references device_token on delete cascade,
  kind text not null check (kind in ('reminder', 'change', 'message')),
  subject_id uuid not null,
  starts_at timestamptz,
  due_at timestamptz not null,
  attempts int not null default 0,
  expires_at timestamptz not null
);
create index push_due on push (kind, due_at);
create index push_by_device on push (device_id);

create table throttle (
  key text primary key,
  attempts timestamptz[] not null,
  expires_at timestamptz not null
);
