import {
  MAX_RECORDS,
  MAX_RECORDS_BYTES,
  RECORD_KINDS,
  recordsBody,
  type RecordsOutcome,
  recordsQuery,
  recordsReply,
} from '@rehab-sport/contract/schemas';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import { writeAsFacility } from '../../db/access';
import { iso } from '../../db/tables';
import { ApiError } from '../../errors';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { type Plan, planRecords } from './plan';
import { storePlan } from './store';

/** Before validation, which would take seconds over so many. */
async function refuseTooMany({ body }: FastifyRequest) {
  const lists = Object.values(body ?? {}).filter(Array.isArray);
  if (lists.reduce((sum, list) => sum + list.length, 0) > MAX_RECORDS) {
    throw new ApiError('too_large', `One request may have at most ${MAX_RECORDS} records.`);
  }
}

function outcomeOf(plan: Plan): RecordsOutcome {
  const tallies = RECORD_KINDS.map((kind) => plan[kind]);
  return {
    created: tallies.reduce((sum, { created }) => sum + created.length, 0),
    updated: tallies.reduce((sum, { updated }) => sum + updated.length, 0),
    unchanged: tallies.reduce((sum, { unchanged }) => sum + unchanged, 0),
    kept: tallies.flatMap(({ kept }) => kept),
    skipped: [],
    warnings: [],
    peopleAffected: new Set(
      [...plan.programmes.changed(), ...plan.appointments.changed()].map((row) => row.participantId),
    ).size,
  };
}

const refsOf = ({ programmes, slots, appointments }: Plan, what: 'created' | 'updated') => ({
  programmes: programmes[what],
  slots: slots[what],
  appointments: appointments[what],
});

export function recordRoutes(api: Api, services: Services) {
  api.put(
    '/facility/records',
    {
      bodyLimit: MAX_RECORDS_BYTES,
      preValidation: refuseTooMany,
      schema: { querystring: recordsQuery, body: recordsBody, response: { 200: recordsReply } },
    },
    ({ facilityId, body, query }) =>
      writeAsFacility(services.db, facilityId, async (tx) => {
        const now = iso(services.now());
        if (query.dryRun) await sql`savepoint dry_run`.execute(tx);
        const plan = await planRecords(tx, facilityId, body, now);
        if (!query.dryRun) {
          await storePlan(tx, facilityId, plan, now);
          return outcomeOf(plan);
        }
        // Planning has created the participants that are new.
        await sql`rollback to savepoint dry_run`.execute(tx);
        return { ...outcomeOf(plan), preview: { created: refsOf(plan, 'created'), updated: refsOf(plan, 'updated') } };
      }),
  );
}
