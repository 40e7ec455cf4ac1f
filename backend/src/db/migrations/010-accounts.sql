-- Finds an address under either spelling of its domain.
create index account_by_spelling on account (replace(email, 'ß', 'ss'));

-- A spent mail token stays until it expires, so that its page can tell a double tap from a dead token.
alter table mail add column spent boolean not null default false;

create table calendar (
  account_id uuid primary key references account on delete cascade,
  secret_hash text not null unique,
  language text not null,
  created_at timestamptz not null
);

-- The account's notice of a link that the facility ended. Name and phone are copies, since the account may no longer
-- read the facility. Erasing the participant takes her number out.
create table ended_link (
  id uuid primary key,
  account_id uuid not null references account on delete cascade,
  facility_id uuid not null,
  participant_ref text,
  label text,
  facility_name text not null,
  facility_phone text,
  foreign key (facility_id, participant_ref) references participant (facility_id, ref)
    on delete set null (participant_ref)
);
create index ended_link_by_account on ended_link (account_id);
create index ended_link_by_participant on ended_link (facility_id, participant_ref);

alter table calendar enable row level security;
grant select (account_id, language, created_at), insert, delete on calendar to rehab_participant;
create policy own on calendar to rehab_participant using (account_id = current_account());

alter table ended_link enable row level security;
grant select, delete on ended_link to rehab_participant;
create policy own on ended_link to rehab_participant using (account_id = current_account());

-- What a cursor of the message list is compared with: new messages, read marks and withdrawals.
alter table message add column written_in xid8 not null default pg_current_xact_id();
create index message_by_write on message (facility_id, written_in);

alter table message_read add column written_in xid8 not null default pg_current_xact_id();
create index message_read_by_write on message_read (account_id, written_in);

create table withdrawn_message (
  id uuid primary key,
  facility_id uuid not null references facility,
  participant_id uuid references participant on delete cascade,
  written_in xid8 not null default pg_current_xact_id()
);
create index withdrawn_message_by_write on withdrawn_message (facility_id, written_in);

alter table withdrawn_message enable row level security;
grant select on withdrawn_message to rehab_participant;
create policy linked on withdrawn_message to rehab_participant using (
  facility_id = any(array(select l.facility_id from link l))
  and (participant_id is null or participant_id = any(array(select l.participant_id from link l)))
);
