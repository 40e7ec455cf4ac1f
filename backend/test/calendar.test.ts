import { expect, test } from 'vitest';
import { caller, DAY, newBooking, ok, openSocket, PASSWORD, programme } from './support/client';
import { START, useServer } from './support/test-server';

const server = useServer();

async function subscribe(participant, language = 'en') {
  const { url } = await ok(caller(server.url, participant.token, { 'accept-language': language }).post('/calendar'));
  const open = () => fetch(url.replace(server.services.settings.publicUrl, server.url));
  const events = async () =>
    (await (await open()).text())
      .split('BEGIN:VEVENT')
      .slice(1)
      .map((event) =>
        Object.fromEntries(
          event
            .trim()
            .split('\r\n')
            .map((line) => line.split(':')),
        ),
      );
  return { open, events, secret: /([^/]+)\.ics$/.exec(url)[1] };
}

test('an event keeps its UID through a move, with a higher SEQUENCE, and leaves when cancelled', async () => {
  const { participant, move, cancel } = await newBooking(server, START + 7 * DAY);
  const { events } = await subscribe(participant);
  const [first] = await events();
  expect(first).toMatchObject({ DTSTART: '20270608T080000Z', DTEND: '20270608T084500Z', SUMMARY: 'Appointment' });

  await ok(move('S3'));
  const moved = await events();
  expect(moved).toMatchObject([{ UID: first.UID, DTSTART: '20270610T080000Z' }]);
  expect(Number(moved[0].SEQUENCE)).toBeGreaterThan(Number(first.SEQUENCE));
  await ok(cancel());
  expect(await events()).toEqual([]);
});

test('the feed holds her times and nothing else, and the server keeps no copy of its secret', async () => {
  const { facility, participant } = await newBooking(server, START + 7 * DAY);
  await facility.write({
    programmes: [programme('W', 'Q')],
    appointments: [{ ref: 'B', programmeRef: 'W', slotRef: 'S2' }],
  });
  const { open, events, secret } = await subscribe(participant, 'de');
  const response = await open();
  expect(response.headers.get('content-type')).toBe('text/calendar; charset=utf-8');
  expect(await response.text()).not.toMatch(/reha|sport|Lindenau|Musterweg|Halle|Mara|Rücken/i);
  expect(await events()).toMatchObject([{ SUMMARY: 'Termin' }]);
  expect(JSON.stringify([await server.dump(), server.log, await ok(participant.get('/account/export'))])).not.toContain(
    secret,
  );

  await ok(facility.delete(`/facility/codes/${(await facility.all('codes'))[0].id}`));
  expect(await events()).toEqual([]);
});

test('it is off until she asks, and her other devices hear of each switch', async () => {
  const { participant } = await newBooking(server, START + 7 * DAY);
  const otherDevice = await openSocket(server.url, participant.token);
  const isOn = async () => (await ok(participant.get('/account'))).hasCalendar;
  expect(await isOn()).toBe(false);
  await subscribe(participant);
  expect(await isOn()).toBe(true);
  await ok(participant.delete('/calendar'));
  expect(await isOn()).toBe(false);
  await expect.poll(() => otherDevice.types().filter((type) => type === 'account.changed')).toHaveLength(2);
});

async function resetPassword({ email }) {
  await ok(caller(server.url).post('/auth/request-reset', { email }));
  await server.runJobs();
  await ok(caller(server.url).post('/auth/reset', { token: server.mail.to(email)[0].token, password: 'new password' }));
}

test.each([
  ['asking for a new one', subscribe],
  ['switching it off', (participant) => ok(participant.delete('/calendar'))],
  ['a password reset', resetPassword],
  ['deleting the account', (participant) => ok(participant.post('/account/delete', { password: PASSWORD }))],
])('an address ends with %s', async (_what, end) => {
  const { participant } = await newBooking(server, START + 7 * DAY);
  const { open, secret } = await subscribe(participant);
  expect((await open()).status).toBe(200);
  await end(participant);
  expect((await open()).status).toBe(404);
  expect(server.log.join()).not.toContain(secret);
});
