// What becomes of a participant's request while it waits for her facility's lock.
import { sql } from 'kysely';
import { once } from 'node:events';
import { request } from 'node:http';
import { expect, test } from 'vitest';
import { DAY, newBooking, ok } from '../support/client';
import { START, useServer } from '../support/test-server';

const server = useServer();
const TUESDAY = START + 7 * DAY;

/** Sends a request, and runs `meanwhile` when it is waiting. */
async function whileWaiting({ facility }, send, meanwhile) {
  const waiting = "select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'";
  const { sent } = await server.db.transaction().execute(async (tx) => {
    await sql`select lock_facility(${facility.id})`.execute(tx);
    const reply = send();
    await expect.poll(() => server.query(waiting)).toHaveLength(1);
    await meanwhile();
    return { sent: reply };
  });
  return sent;
}

test('its deadline is judged at its arrival', async () => {
  const booking = await newBooking(server, TUESDAY);
  server.now = TUESDAY - DAY - 1;
  await ok(whileWaiting(booking, booking.cancel, () => (server.now += 5000)));
  expect((await booking.shown()).status).toBe('cancelled');
});

test('it is dropped if she has hung up', async () => {
  const booking = await newBooking(server, TUESDAY);
  async function cancelAndHangUp() {
    const arrival = once(server.app.server, 'request');
    const headers = { authorization: `Bearer ${booking.participant.token}` };
    const cancel = request(`${server.url}/api/appointments/${booking.id}/cancel`, { method: 'POST', headers });
    cancel.on('error', () => undefined).end();
    const [, response] = await arrival;
    cancel.destroy();
    await once(response, 'close');
    await booking.shown();
  }
  await ok(whileWaiting(booking, () => booking.move('S2'), cancelAndHangUp));
  expect(await ok(booking.move('S3'))).toMatchObject({ status: 'rescheduled', version: 3 });
});
