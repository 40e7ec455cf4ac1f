import { PARTS } from '@rehab-sport/contract';
import { expect, test } from 'vitest';
import { DAY, newBooking, newParticipant, ok, programme } from './support/client';
import { START, useServer } from './support/test-server';

const server = useServer();

const sync = (participant, query = {}) => participant.get(`/sync?${new URLSearchParams(query)}`);
const withAnyCursor = (reply) => ('cursor' in reply ? { ...reply, cursor: expect.any(String) } : reply);
const sendMessage = (facility, title, participantRef?) =>
  ok(facility.post('/facility/messages', { title, body: 'Text', participantRef }));

test("a sync gives every part as its own route does, and nothing of a neighbour's", async () => {
  const { facility, participant, move } = await newBooking(server, START + 7 * DAY);
  await facility.write({
    programmes: [programme('W', 'neighbour')],
    appointments: [{ ref: 'B', programmeRef: 'W', slotRef: 'S1' }],
  });
  const neighbour = await newParticipant(server, [facility, 'neighbour']);
  await ok(neighbour.patch('/prefs', { reminderHours: 1 }));
  await sendMessage(facility, 'For the neighbour', 'neighbour');
  await sendMessage(facility, 'For all');
  await ok(move('S2'));

  const reply = await ok(sync(participant));
  for (const part of PARTS) expect(reply[part], part).toEqual(withAnyCursor(await ok(participant.get(`/${part}`))));
  expect(JSON.stringify(reply)).not.toContain('neighbour');
  expect(reply).toMatchObject({
    account: { email: participant.email },
    prefs: { reminderHours: 3 },
    messages: { messages: [{ title: 'For all' }] },
  });
});

test('it gives only the parts asked for, and of the long lists only what changed', async () => {
  const { facility, participant, id } = await newBooking(server, START - 7 * DAY);
  await facility.write({ appointments: [{ ref: 'B', programmeRef: 'V', slotRef: 'S2' }] });
  await sendMessage(facility, 'Old');
  const { appointments, messages } = await ok(sync(participant));
  await facility.edit('appointments', 'A', { status: 'attended' });
  await sendMessage(facility, 'New');

  const cursors = { appointmentCursor: appointments.cursor, messageCursor: messages.cursor };
  const reply = await ok(sync(participant, { parts: 'programmes,messages', ...cursors }));
  expect(Object.keys(reply)).toEqual(['appointments', 'programmes', 'messages']);
  expect(reply).toMatchObject({
    appointments: { complete: false, appointments: [{ id, status: 'attended' }] },
    programmes: { programmes: [{ unitsDone: 1, remaining: 49 }] },
    messages: { complete: false, messages: [{ title: 'New' }] },
  });
});

test('an unknown part is refused, and so is an ended sign-in', async () => {
  const participant = await newParticipant(server);
  expect((await sync(participant, { parts: 'links,slots' })).code).toBe('invalid_input');
  await ok(participant.post('/auth/sign-out'));
  expect((await sync(participant)).code).toBe('session_expired');
});
