-- What a sync brings beside the appointments. Only the parts that are named are read.
create or replace function read_parts(account uuid, parts text[], message_cursor text) returns json
language plpgsql stable as $$
begin
  return json_build_object(
    'links', case when 'links' = any(parts) then list_links(account) end,
    'programmes', case when 'programmes' = any(parts) then list_programmes(account) end,
    'messages', case when 'messages' = any(parts) then list_messages(account, message_cursor) end,
    'account', case when 'account' = any(parts) then read_account(account) end,
    'prefs', case when 'prefs' = any(parts) then read_prefs(account) end
  );
end $$;
