-- Sendings that may have arrived although no answer said so.
alter table mail add column unanswered int not null default 0;

-- A push waits for a session, so that it outlives a renewed token. It has no key to it: the facility's write that
-- queues it must not depend on who signs out meanwhile. Besides its subject, it stands for all that the
-- transaction `written_in` did.
alter table push
  add column unanswered int not null default 0,
  add column session_id uuid,
  add column written_in xid8,
  alter column due_at drop not null;
update push set session_id = d.session_id from device_token d where d.id = device_id;
alter table push
  drop column device_id,
  alter column session_id set not null,
  add unique (session_id, kind, written_in);

-- A change push is sent while the history says that its change matters.
update appointment_change c set matters_until = greatest(a.starts_at, a.previous_starts_at)
  from appointment a
  where a.id in (select subject_id from push where kind = 'change')
    and (c.participant_id, c.appointment_id) = (a.participant_id, a.id);

-- Only the time that the last reminder named counts. Of several, nothing says which that was, so a new one is sent.
delete from reminder where (appointment_id, account_id) in (
  select appointment_id, account_id from reminder group by 1, 2 having count(*) > 1
);
alter table reminder drop constraint reminder_pkey, add primary key (appointment_id, account_id);

drop view push_audience;
drop function queue_change_pushes, queue_message_pushes;
