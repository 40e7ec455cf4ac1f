import { expect, test } from 'vitest';
import { DAY, newFacility, newParticipant, ok, openSocket } from './support/client';
import { useServer } from './support/test-server';

const server = useServer();
const send = (facility, title, participantRef?) =>
  ok(facility.post('/facility/messages', { title, body: 'Text', participantRef }));
const list = (participant, cursor?) =>
  ok(participant.get(cursor ? `/messages?${new URLSearchParams({ cursor })}` : '/messages'));

test('a message to everyone from more than 14 days before her link is not new, and a personal one says whose it is', async () => {
  const facility = await newFacility(server.url);
  await facility.issueCode('Helga');
  for (const [title, participantRef] of [['hers', 'Helga'], ['too old'], ['just in time']]) {
    server.now += 1;
    await send(facility, title, participantRef);
  }
  server.now += 14 * DAY;
  const participant = await newParticipant(server, [facility, 'Helga']);
  server.now += 30 * DAY;
  await ok(participant.post('/links', { code: (await facility.issueCode('Werner')).code }));

  expect((await list(participant)).messages).toMatchObject([
    { title: 'just in time', participantRef: null, read: false },
    { title: 'too old', participantRef: null, read: true },
    { title: 'hers', participantRef: 'Helga', read: false },
  ]);
});

test("a cursor gives only what was sent, read or withdrawn since, and nothing of a neighbour's", async () => {
  const facility = await newFacility(server.url);
  const [participant, neighbour] = [
    await newParticipant(server, [facility, 'P']),
    await newParticipant(server, [facility, 'Q']),
  ];
  const [kept, read, withdrawn] = [
    await send(facility, 'a'),
    await send(facility, 'b'),
    await send(facility, 'c', 'P'),
  ];
  const first = await list(participant);
  expect([first.complete, first.messages.length]).toEqual([true, 3]);
  const otherDevice = await openSocket(server.url, participant.token);

  server.now += 1;
  const added = await send(facility, 'd');
  await ok(participant.post(`/messages/${read.id}/read`));
  await ok(facility.delete(`/facility/messages/${withdrawn.id}`));
  await ok(neighbour.post(`/messages/${kept.id}/read`));
  await ok(facility.delete(`/facility/messages/${(await send(facility, 'e', 'Q')).id}`));

  const second = await list(participant, first.cursor);
  expect(second).toMatchObject({
    complete: false,
    messages: [
      { id: added.id, read: false },
      { id: read.id, read: true },
    ],
    gone: [withdrawn.id],
  });
  expect(await list(participant, second.cursor)).toMatchObject({ complete: false, messages: [], gone: [] });
  await expect.poll(otherDevice.types).toContain('message.read');
  expect((await participant.post(`/messages/${withdrawn.id}/read`)).code).toBe('not_found');
});

test('after a new link, or with a cursor that is none, the list is whole', async () => {
  const facility = await newFacility(server.url);
  const { id } = await send(facility, 'earlier');
  const participant = await newParticipant(server);
  const { cursor } = await list(participant);
  await ok(participant.post('/links', { code: (await facility.issueCode('P')).code }));
  for (const given of [cursor, 'no.cursor']) {
    expect(await list(participant, given)).toMatchObject({ complete: true, messages: [{ id }] });
  }
});
