import { germanDate, SLOT_DETAILS } from '@rehab-sport/contract';
import {
  appointmentPage,
  appointmentPageQuery,
  type AppointmentPageQuery,
  PAGE_SIZE,
  type PageQuery,
  pageQuery,
  programmePage,
  slotPage,
  timeReply,
} from '@rehab-sport/contract/schemas';
import { type SelectQueryBuilder, sql } from 'kysely';
import { asFacility } from '../db/access';
import { iso } from '../db/tables';
import type { Api } from '../http/api';
import { type ShownProgramme, withStanding } from '../programmes/queries';
import type { Services } from '../services';

/** A programme is in a period if its validity overlaps it. */
function periodFilters(table: 'programme' | 'slot' | 'appointment', { from, to }: PageQuery) {
  if (table === 'programme') {
    return [
      from && sql`valid_until >= ${germanDate(Date.parse(from))}`,
      to && sql`valid_from <= ${germanDate(Date.parse(to) - 1)}`,
    ];
  }
  const startsAt = sql.ref(`${table}.startsAt`);
  return [from && sql`${startsAt} >= ${from}`, to && sql`${startsAt} < ${to}`];
}

/** A column that a writer may leave out is still there when read. */
type Whole<Row> = { [Key in keyof Row]: Exclude<Row[Key], undefined> };

/** Pages by `ref`, which never changes, so no record is skipped or repeated while others are written. */
async function readPage<Tables, From extends keyof Tables, Row extends { ref: string }>(
  table: 'programme' | 'slot' | 'appointment',
  select: SelectQueryBuilder<Tables, From, Row>,
  query: AppointmentPageQuery,
) {
  const ref = sql.ref(`${table}.ref`);
  const filters = [
    sql`${ref} > ${query.after ?? ''}`,
    query.ref && sql`${ref} = ${query.ref}`,
    query.slotRef && sql`slot_id = (select id from slot where slot.ref = ${query.slotRef})`,
    ...periodFilters(table, query),
  ];
  const rows = await select
    .select(sql<string | null>`planned`.as('planned'))
    .where(sql<boolean>`${sql.join(filters.filter(Boolean), sql` and `)}`)
    .orderBy(ref)
    .limit(sql.lit(PAGE_SIZE))
    .execute();
  return {
    rows: rows as Whole<(typeof rows)[number]>[],
    next: rows[PAGE_SIZE - 1]?.ref ?? null,
  };
}

export function listRoutes(api: Api, { db, now }: Services) {
  api.get('/facility/time', { schema: { response: { 200: timeReply } } }, async () => ({ serverTime: iso(now()) }));

  api.get(
    '/facility/programmes',
    { schema: { querystring: pageQuery, response: { 200: programmePage } } },
    ({ facilityId, query }) =>
      asFacility(db, facilityId, async (tx) => {
        const select = tx
          .selectFrom('programme')
          .select(['ref', 'version', 'unitsReported'])
          .select(
            sql<ShownProgramme>`(select to_json(p) from shown_programme p where p.id = programme.id)`.as('shown'),
          );
        const { rows, next } = await readPage('programme', select, query);
        const programmes = rows.map(({ shown, ...record }) => ({ ...shown, ...record }));
        return { programmes: withStanding(programmes, now()), next };
      }),
  );

  api.get(
    '/facility/slots',
    { schema: { querystring: pageQuery, response: { 200: slotPage } } },
    ({ facilityId, query }) =>
      asFacility(db, facilityId, async (tx) => {
        const select = tx
          .selectFrom('slot')
          .select([
            'id',
            'ref',
            'version',
            ...SLOT_DETAILS,
            'capacity',
            'bookedElsewhere',
            'group',
            'type',
            'cancelled',
          ])
          .select(sql<number>`held + booked_elsewhere`.as('booked'));
        const { rows, next } = await readPage('slot', select, query);
        return { slots: rows, next };
      }),
  );

  api.get(
    '/facility/appointments',
    { schema: { querystring: appointmentPageQuery, response: { 200: appointmentPage } } },
    ({ facilityId, query }) =>
      asFacility(db, facilityId, async (tx) => {
        const select = tx
          .selectFrom('appointment')
          .select(['id', 'ref', 'version', 'facilityId', 'programmeId', 'slotId', ...SLOT_DETAILS, 'status'])
          .select(['previousStartsAt', 'movedBy', 'changedBy', 'cancelReason', 'excuseReason', 'updatedAt'])
          .select([
            sql<string>`(select ref from participant where id = participant_id)`.as('participantRef'),
            sql<string>`(select ref from programme where id = programme_id)`.as('programmeRef'),
            sql<string | null>`(select ref from slot where id = slot_id)`.as('slotRef'),
            sql<boolean>`excused_at is not null`.as('excused'),
            sql<string | null>`case when status = 'cancelled' then cancel_note(participant_id, id) end`.as(
              'cancelNote',
            ),
          ]);
        const { rows, next } = await readPage('appointment', select, query);
        return { appointments: rows, next };
      }),
  );
}
