-- What the facility told everyone more than 14 days before her link is there to look up, but is no news.
create or replace function shown_messages() returns table (id uuid, sent_at timestamptz, shown json)
language sql stable as $$
  select m.id, m.sent_at, row_to_json(shown)
  from message m
  join (select facility_id, min(created_at) as since from link group by 1) linked using (facility_id)
  left join participant p on p.id = m.participant_id
  left join message_read mark on mark.message_id = m.id,
  lateral (
    select m.id, m.facility_id as "facilityId", p.ref as "participantRef", m.title, m.body, iso(m.sent_at) as "sentAt",
      mark.read_at is not null or (m.participant_id is null and linked.since - m.sent_at > interval '14 days') as read
  ) shown
$$;

-- STABLE, so that the cursor and the rows are of one snapshot.
create or replace function list_messages(account uuid, given_cursor text) returns json language plpgsql stable as $$
declare
  last_read pg_snapshot := cursor_snapshot(given_cursor, 'messages');
  messages json[];
  gone uuid[] := '{}';
begin
  if last_read is null then
    messages := array(select shown from shown_messages() order by sent_at desc, id);
  else
    gone := array(select id from withdrawn_message where written_since(written_in, last_read));
    messages := array(
      select m.shown
      from (
        select id from message where written_since(written_in, last_read)
        union
        select message_id from message_read where written_since(written_in, last_read)
      ) news,
      -- Keeps the planner from reading all messages to find these few.
      lateral (select * from shown_messages() one where one.id = news.id offset 0) m
      order by m.sent_at desc, m.id
    );
  end if;
  return json_build_object(
    'messages', messages, 'gone', gone, 'complete', last_read is null, 'cursor', new_cursor('messages')
  );
end $$;

-- Not where the participant is being erased: her links go too, and with them every cursor that knew the message.
create or replace function note_withdrawn_message() returns trigger
language plpgsql security definer set search_path from current as $$
begin
  if old.participant_id is null or exists (select from participant where id = old.participant_id) then
    insert into withdrawn_message (id, facility_id, participant_id) values (old.id, old.facility_id, old.participant_id);
  end if;
  return null;
end $$;
create or replace trigger note_withdrawn after delete on message for each row execute function note_withdrawn_message();
