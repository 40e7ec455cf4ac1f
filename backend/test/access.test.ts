import { sql } from 'kysely';
import { beforeAll, describe, expect, test } from 'vitest';
import { OPERATOR_KEY } from '../../testing/server-process';
import { caller, DAY, HOUR, newBooking, newParticipant, ok, PASSWORD, programme } from './support/client';
import { START, useServer } from './support/test-server';

const server = useServer();
let mine, neighbour, stranger;

/** Leaves a row of this account in every table that can hold one. */
async function useEverything(participant, facility, participantRef) {
  await ok(participant.put('/prefs', { enabled: true, reminderHours: 24, changes: true, messages: true }));
  const deviceToken = `device-${participant.email}`;
  server.relay.errorsByToken.set(deviceToken, 'busy');
  await ok(participant.post('/devices', { token: deviceToken, platform: 'ios' }));
  const message = await ok(facility.post('/facility/messages', { title: 'Hallo', body: 'Text', participantRef }));
  await ok(participant.post(`/messages/${message.id}/read`));
  const withdrawn = await ok(facility.post('/facility/messages', { title: 'Irrtum', body: 'Text', participantRef }));
  await ok(facility.delete(`/facility/messages/${withdrawn.id}`));
  await ok(participant.post('/calendar'));
  const erased = `erased-${participantRef}`;
  await facility.write({ programmes: [programme(erased, erased)] });
  await ok(participant.post('/links', { code: (await facility.issueCode(erased)).code }));
  await ok(facility.delete(`/facility/participants/${erased}`));
  const [{ id }] = await participant.appointments();
  await ok(participant.post(`/appointments/${id}/reschedule`, { slotId: (await facility.slot('S1')).id }));
  await ok(caller(server.url).post('/auth/request-reset', { email: participant.email }));
  await server.runJobs();
  const { id: accountId } = await ok(participant.get('/account'));
  const [session] = await server.query(`select id from session where account_id = '${accountId}'`);
  const [link] = await server.query(`select participant_id from link where account_id = '${accountId}'`);
  return {
    participant,
    facility,
    accountId,
    deviceToken,
    sessionId: session.id,
    participantId: link.participant_id,
    appointmentId: id,
  };
}

async function newHousehold() {
  const { facility, participant } = await newBooking(server, START + 5 * HOUR, { rescheduleDeadlineHours: 0 });
  await facility.edit('appointments', 'A', { slotRef: 'S2' });
  return useEverything(participant, facility, 'P');
}

beforeAll(async () => {
  mine = await newHousehold();
  stranger = await newHousehold();
  await mine.facility.write({
    programmes: [programme('W', 'Q')],
    appointments: [{ ref: 'B', programmeRef: 'W', slotRef: 'S2' }],
  });
  neighbour = await useEverything(await newParticipant(server, [mine.facility, 'Q']), mine.facility, 'Q');
});

/** Runs one statement after `enter`, looks at the outcome as the owner, and rolls back. Undefined if it was refused. */
async function attempt(enter, statement, inspect = async (result, _run) => result.rows) {
  const tx = await server.db.withoutPlugins().startTransaction().execute();
  const run = (text) => sql.raw(text).execute(tx);
  try {
    await run(enter);
    const result = await run(statement).catch((error) => {
      if (error.code !== '42501') throw error;
    });
    return result && (await inspect(result, run));
  } finally {
    await tx.rollback().execute();
  }
}

/** How many of a table's rows are this identity's, written without the policies. */
function ownRows(table, role) {
  const { accountId, participantId, facility } = mine;
  const byFacility = `facility_id = '${facility.id}'`;
  const conditions = { facility: `id = '${facility.id}'`, slot: byFacility };
  const add = (tables, condition) => tables.split(' ').forEach((name) => (conditions[name] = condition));
  if (role === 'facility') {
    add(
      'facility_private participant programme appointment participant_change message app_code erased_mark',
      byFacility,
    );
  } else {
    add(
      'programme appointment appointment_change participant_change message withdrawn_message',
      `participant_id = '${participantId}'`,
    );
    add(
      'session link message_read notification_prefs device_token reminder calendar ended_link',
      `account_id = '${accountId}'`,
    );
    Object.assign(conditions, {
      account: `id = '${accountId}'`,
      participant: `id = '${participantId}'`,
      appointment_seen: `link_id in (select id from link where account_id = '${accountId}')`,
      app_code: `redeemed_by = '${accountId}'`,
    });
  }
  return conditions[table] ?? 'false';
}

const countOf = async (table, condition) =>
  (await server.query(`select count(*)::int as n from ${table} where ${condition}`))[0].n;

describe.each(['participant', 'facility'])('under the %s role', (role) => {
  const enter = () =>
    role === 'facility'
      ? `select enter_as_facility('${mine.facility.id}')`
      : `select enter_as_participant('${mine.sessionId}')`;

  test('a bare SELECT on every table sees its own rows and no others', async () => {
    for (const table of await server.tables()) {
      expect(
        await countOf(table, `not coalesce(${ownRows(table, role)}, false)`),
        `${table} needs a stranger's row`,
      ).toBeGreaterThan(0);
      const seen = await attempt(enter(), `select count(*)::int as n from ${table}`);
      expect([table, seen?.[0].n ?? 0]).toEqual([table, await countOf(table, ownRows(table, role))]);
    }
    expect(await attempt(enter(), 'select from push_audience')).toBeUndefined();
    expect(await attempt(enter(), 'select id from shown_appointment')).toEqual(
      role === 'participant' ? [{ id: mine.appointmentId }] : undefined,
    );
  });

  test("a bare UPDATE of any column, or DELETE, on every table reaches nobody else's rows", async () => {
    let allowed = 0;
    for (const table of await server.tables()) {
      const own = await countOf(table, ownRows(table, role));
      const columns = await server.query(
        `select column_name as name from information_schema.columns where table_schema = 'public' and table_name = '${table}'`,
      );
      // Without triggers, which would refuse an update that changes nothing before its reach could be counted.
      const quietly = `alter table ${table} disable trigger user; ${enter()}`;
      for (const statement of [
        ...columns.map(({ name }) => `update ${table} set "${name}" = "${name}"`),
        `delete from ${table}`,
      ]) {
        const reached = await attempt(quietly, statement, async (result) => Number(result.numAffectedRows));
        expect([statement, reached ?? own]).toEqual([statement, own]);
        if (reached) allowed += 1;
      }
    }
    expect(allowed).toBeGreaterThan(10);
  });

  test('without an identity, no table shows a row', async () => {
    for (const table of await server.tables()) {
      expect([table, (await attempt(`set local role rehab_${role}`, `select from ${table}`)) ?? []]).toEqual([
        table,
        [],
      ]);
    }
  });
});

test("someone else's id is not found", async () => {
  for (const { appointmentId } of [neighbour, stranger]) {
    const path = `/appointments/${appointmentId}`;
    const choice = { slotId: (await mine.facility.slot('S3')).id };
    const replies = await Promise.all([
      mine.participant.get(path),
      mine.participant.get(`${path}/slots`),
      mine.participant.post(`${path}/cancel`),
      mine.participant.post(`${path}/reschedule`, choice),
      mine.participant.post(`${path}/rebook`, choice),
      mine.participant.post(`${path}/excuse`),
      mine.participant.delete(`${path}/excuse`),
    ]);
    expect(replies.map(({ code }) => code)).toEqual(Array(7).fill('not_found'));
    await ok(mine.participant.post('/appointments/seen', { seen: [{ id: appointmentId, version: 2 }] }));
    expect(await countOf('appointment_seen', `appointment_id = '${appointmentId}'`)).toBe(1);
  }
  const [message] = (await ok(neighbour.participant.get('/messages'))).messages;
  expect((await mine.participant.post(`/messages/${message.id}/read`)).code).toBe('not_found');
});

test('each kind of key opens only its own routes', async () => {
  expect((await mine.participant.get('/facility')).status).toBe(401);
  expect((await mine.facility.get('/appointments')).status).toBe(401);
  expect((await mine.facility.get('/operator/facilities')).status).toBe(401);
  expect((await caller(server.url, OPERATOR_KEY).get('/facility')).status).toBe(401);
});

test("the copy of my data has all of mine and nothing of a neighbour's", async () => {
  const copy = await ok(mine.participant.get('/account/export'));
  for (const [part, rows] of Object.entries(copy))
    if (Array.isArray(rows)) expect([part, rows.length]).toEqual([part, part === 'history' ? 2 : 1]);
  expect(JSON.stringify(copy)).toContain(mine.deviceToken);
  expect(JSON.stringify(copy)).not.toMatch(new RegExp(`argon2|${neighbour.appointmentId}`));
});

test("deleting the account leaves nothing of it in any table, and all of the facility's records", async () => {
  const untouched = await server.dump();
  const doomed = await newHousehold();
  await ok(doomed.facility.post('/facility/messages', { title: 'An alle', body: 'Text' }));
  await server.runJobs();
  const before = await server.dump();
  expect((await doomed.participant.post('/account/delete', { password: 'wrong password' })).code).toBe(
    'wrong_credentials',
  );
  await ok(doomed.participant.post('/account/delete', { password: PASSWORD }));
  const after = await server.dump();

  const facilityTables = [
    'facility',
    'facility_private',
    'participant',
    'programme',
    'slot',
    'appointment',
    'appointment_change',
    'participant_change',
    'withdrawn_message',
    'erased_mark',
    'message',
  ];
  for (const table of await server.tables()) {
    expect(before[table].length, table).toBeGreaterThan(untouched[table].length);
    if (table === 'app_code') expect(after[table]).toHaveLength(before[table].length);
    else expect([table, after[table]]).toEqual([table, (facilityTables.includes(table) ? before : untouched)[table]]);
  }
  expect(JSON.stringify(after)).not.toContain(doomed.accountId);
  server.now += DAY;
  expect(
    (await caller(server.url).post('/auth/sign-in', { email: doomed.participant.email, password: PASSWORD })).status,
  ).toBe(401);
});

test('the log holds no address, token or text', () => {
  expect(server.log.join()).toContain('Pushes were not sent');
  expect(server.log.join()).not.toMatch(/example\.org|device-|Hallo|Lindenau|eyJ/);
});
