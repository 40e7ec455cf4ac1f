-- With the participant in front, it looked no better to the planner than the other indexes that start so, and counting
-- one programme's units read all of her years. The participant is included for the policy.
drop index appointment_by_programme;
create index appointment_by_programme on appointment (programme_id, status, starts_at) include (participant_id);
