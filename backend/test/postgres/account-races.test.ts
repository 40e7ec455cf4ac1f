import pg from 'pg';
import { afterAll, afterEach, beforeAll, expect, inject, test } from 'vitest';
import { newParticipant, ok, PASSWORD, slot } from '../support/client';
import { deploy, NEXT_WEEK } from '../support/deployment';

let site;
beforeAll(async () => void (site = await deploy(inject('postgres'), 1)));
afterAll(() => site.stop());
afterEach(() => expect(site.processes[0].output()).not.toContain('"level":50'));

const GATE = 4711;
const waiting = async () =>
  (await site.query("select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'"))
    .length;

/**
 * Stops `first` in mid-transaction, once it has deleted a row of `table`, until `second` has ended or run into it.
 * Gives both outcomes.
 */
async function interleave(table, first, second) {
  const gate = new pg.Client(site.database.url);
  await gate.connect();
  await gate.query(`
    create function wait_at_gate() returns trigger language plpgsql as
      'begin perform pg_advisory_xact_lock_shared(${GATE}); return null; end';
    create trigger "A gate" after delete on ${table} for each row execute function wait_at_gate();
    select pg_advisory_lock(${GATE})`);
  const replies = [first()];
  await expect.poll(waiting).toBe(1);
  let ended = false;
  replies.push(second().finally(() => (ended = true)));
  await expect.poll(async () => ended || (await waiting()) > 1).toBe(true);

  await gate.query(`select pg_advisory_unlock(${GATE})`);
  const outcomes = (await Promise.all(replies)).map(({ status, code }) => code ?? status);
  await gate.query('drop function wait_at_gate cascade');
  await gate.end();
  return outcomes;
}

/** A participant with notifications on, and all that she or her facility might do next. */
async function newActions() {
  const { facility, people } = await site.populate(1, [slot('S', NEXT_WEEK)], () => 'S');
  const [she, carer] = [people[0], await newParticipant(site.on(0))];
  await ok(she.put('/prefs', { enabled: true, reminderHours: 3, changes: true, messages: true }));
  await ok(she.post('/devices', { token: she.id, platform: 'ios' }));
  const [redeemed] = await facility.all('codes');
  const { code } = await facility.issueCode('P0');
  const message = () => facility.post('/facility/messages', { title: 'An alle', body: 'Text' });
  const { id: messageId } = await ok(message());
  await expect.poll(() => site.query('select from push')).toEqual([]);
  return {
    links: async () => ok(she.get('/links')),
    'signing out': () => she.post('/auth/sign-out'),
    'deleting the account': () => she.post('/account/delete', { password: PASSWORD }),
    'a new token': () => she.post('/devices', { token: `new-${she.id}`, platform: 'ios' }),
    'a second code': () => she.post('/links', { code }),
    "a carer's code": () => carer.post('/links', { code }),
    'a read mark': () => she.post(`/messages/${messageId}/read`),
    'an import': () => facility.edit('slots', 'S', { trainerName: 'Jo' }).then(() => ({ status: 200 })),
    'a message': message,
    'a withdrawal': () => facility.delete(`/facility/messages/${messageId}`),
    revoking: () => facility.delete(`/facility/codes/${redeemed.id}`),
    erasure: () => facility.delete('/facility/participants/P0'),
  };
}

test.each([
  ['signing out', 'an import', 'device_token', 200],
  ['signing out', 'a message', 'device_token', 201],
  ['signing out', 'a new token', 'session', 'session_expired'],
  ['deleting the account', 'a message', 'device_token', 201],
  ['deleting the account', 'a read mark', 'account', 'session_expired'],
  ['deleting the account', 'revoking', 'account', 204],
  ['deleting the account', 'erasure', 'account', 204],
  ['erasure', "a carer's code", 'participant', 'code_invalid'],
  ['a withdrawal', 'a read mark', 'message', 'not_found'],
])('in the middle of %s, %s breaks neither', async (first, second, table, outcome) => {
  const actions = await newActions();
  expect(await interleave(table, actions[first], actions[second])).toEqual([204, outcome]);
});

test('a second code that is redeemed while the first is being revoked leaves her linked', async () => {
  const actions = await newActions();
  expect(await interleave('link', actions.revoking, actions['a second code'])).toEqual([204, 201]);
  expect(await actions.links()).toMatchObject({ links: [{ participantRef: 'P0' }], ended: [] });
});
