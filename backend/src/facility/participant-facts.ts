// For queries that select from `participant`.
import { sql } from 'kysely';

export const isLinked = sql<boolean>`participant.id in (select linked_participants())`;
export const hasProgramme = sql<boolean>`exists (select from programme where participant_id = participant.id)`;
export const hasUnusedCode = sql<boolean>`participant.id in (select participant_id from app_code where status = 'issued')`;
