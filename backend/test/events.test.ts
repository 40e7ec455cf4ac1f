import { expect, test } from 'vitest';
import { DAY, newBooking, newParticipant, ok, openSocket, times } from './support/client';
import { START, useServer } from './support/test-server';

const server = useServer();
const book = () => newBooking(server, START + 7 * DAY);

test('a change reaches its participant and its facility, and a neighbour hears only that slots changed', async () => {
  const booking = await book();
  const neighbour = await newParticipant(server, [booking.facility, 'Q']);
  const [own, desk, other] = await Promise.all(
    [booking.participant, booking.facility, neighbour].map(({ token }) => openSocket(server.url, token)),
  );
  await ok(booking.move('S2'));
  await booking.facility.write({ slots: [{ ref: 'S2', ...times(START + 20 * DAY) }] });

  const changed = { type: 'appointment.changed', id: booking.id };
  await expect
    .poll(() => own.frames.filter(({ type }) => type !== 'slots.changed'))
    .toEqual([{ type: 'ready' }, changed, changed]);
  await expect.poll(() => desk.frames).toEqual([{ type: 'ready' }, changed, changed]);
  await expect.poll(() => [...new Set(other.types())]).toEqual(['ready', 'slots.changed']);
});

test('an open socket follows a new link, and stops at a revoked one', async () => {
  const { facility } = await book();
  const participant = await newParticipant(server);
  const socket = await openSocket(server.url, participant.token);
  const { id, code } = await facility.issueCode('P');
  const heard = () => socket.types().filter((type) => type !== 'slots.changed');
  const sendMessage = () => ok(facility.post('/facility/messages', { title: 'Hallo', body: 'Text' }));

  await ok(participant.post('/links', { code }));
  await expect.poll(heard).toEqual(['ready', 'link.changed']);
  await sendMessage();
  await ok(facility.delete(`/facility/codes/${id}`));
  await expect.poll(heard).toEqual(['ready', 'link.changed', 'message.new', 'link.changed']);
  await sendMessage();
  await ok(participant.post('/auth/sign-out'));
  expect(await socket.closed).toBe(4401);
  expect(heard()).toHaveLength(4);
});

test('new rules are announced, and a ping is answered', async () => {
  const { facility, participant } = await book();
  const { socket, types } = await openSocket(server.url, participant.token);
  await ok(facility.patch('/facility', { allowsCancel: false }));
  socket.send('{"type":"ping"}');
  await expect.poll(types).toEqual(expect.arrayContaining(['link.changed', 'pong']));
});

test('a wrong token, or a replaced key, closes the socket', async () => {
  expect(await (await openSocket(server.url, 'wrong')).closed).toBe(4401);
  const { facility } = await book();
  const desk = await openSocket(server.url, facility.token);
  await ok(facility.post('/facility/key'));
  expect(await desk.closed).toBe(4401);
});

test.each([
  '',
  'junk',
  'null',
  '[]',
  '{"token":5}',
  '{"type":"ping"}',
  '{"token":"\\u0000"}',
  Buffer.from([0xff, 0]),
  'x'.repeat(10_000),
])('junk frame %# closes that socket only', async (frame) => {
  const { socket, closed, frames } = await openSocket(server.url);
  socket.send(frame);
  await closed;
  expect(frames).toEqual([]);
  expect((await fetch(`${server.url}/api/health`)).status).toBe(200);
});
