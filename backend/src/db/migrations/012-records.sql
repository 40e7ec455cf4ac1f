-- What `facility plan` remembers about a record. The server does not read it.
alter table programme add column planned text;
alter table slot add column planned text;
alter table appointment
  add column planned text,
  add column cancelled_with_slot boolean not null default false;

-- Those whom a slot's cancelling took out are the last that the facility cancelled in it, all at one instant.
update appointment set cancelled_with_slot = true
where id in (
  select id
  from (
    select a.id, a.last_sent, rank() over (partition by a.slot_id order by a.updated_at desc) as recency
    from appointment a
    join slot s on s.id = a.slot_id and s.cancelled
    where a.status = 'cancelled' and a.changed_by = 'facility'
  ) cancelled
  where recency = 1 and last_sent ->> 'status' is distinct from 'cancelled'
);

-- Keyed hashes of what named an erased participant's records, so that an old list does not bring them back.
create table erased_mark (
  facility_id uuid not null references facility,
  hash text not null,
  primary key (facility_id, hash)
);
alter table erased_mark enable row level security;
grant select, insert on erased_mark to rehab_facility;
create policy own on erased_mark to rehab_facility using (facility_id = current_facility());
