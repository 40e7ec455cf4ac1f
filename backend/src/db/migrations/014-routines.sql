-- From here on, functions, views and triggers are defined in ../routines. This is the digest of those last applied.
create table applied_routines (digest text not null);
alter table applied_routines enable row level security;
insert into applied_routines values ('');
