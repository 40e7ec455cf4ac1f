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
