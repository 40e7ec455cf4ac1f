import { describe, expect, test } from 'vitest';
import { DAY, newBooking, newFacility, newParticipant, ok, openSocket, programme } from './support/client';
import { START, useServer } from './support/test-server';

const server = useServer();
const MINUTE = 60_000;
const guess = (participant, code = 'ZZZZZZZZ') => participant.post('/links', { code });

test('a code links once, however it is typed, and is stored only as a hash', async () => {
  const facility = await newFacility(server.url);
  await facility.write({ programmes: [programme('V1', '007'), programme('V2', '007'), programme('V3', '008')] });
  const { id, code } = await facility.issueCode('007');
  expect(code).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
  expect(JSON.stringify(await server.dump())).not.toContain(code);

  const [first, second] = [await newParticipant(server), await newParticipant(server)];
  expect(await guess(first, ` ${code.slice(0, 4).toLowerCase()}–${code.slice(4)} `)).toMatchObject({
    status: 201,
    body: { programmeCount: 2, link: { participantRef: '007', facility: { name: 'Reha Lindenau' } } },
  });
  expect(await facility.all('codes')).toMatchObject([{ id, status: 'redeemed' }]);
  expect(await guess(second, code)).toMatchObject({ status: 409, code: 'code_used' });
  expect((await ok(second.get('/links'))).links).toEqual([]);
});

test('of many who enter one code at once, one is linked', async () => {
  const { code } = await (await newFacility(server.url)).issueCode('P');
  const participants = await Promise.all(Array.from({ length: 6 }, () => newParticipant(server)));
  const replies = await Promise.all(participants.map((participant) => guess(participant, code)));
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409, 409, 409]);
});

test('after five wrong codes in 15 minutes the account waits 15 minutes, even with a right code', async () => {
  const { code } = await (await newFacility(server.url)).issueCode('P');
  const participant = await newParticipant(server);
  for (let wrong = 0; wrong < 5; wrong++) {
    server.now += 3 * MINUTE;
    expect((await guess(participant, 'short')).code).toBe('invalid_input');
    const { code, body } = await guess(participant);
    expect([code, body.retryAfterSeconds]).toEqual(['code_invalid', wrong < 4 ? undefined : 900]);
  }
  expect(await guess(participant, code)).toMatchObject({ status: 429, body: { retryAfterSeconds: 900 } });
  server.now += 15 * MINUTE - 1;
  expect((await guess(participant, code)).status).toBe(429);
  server.now += 1;
  expect((await guess(participant, code)).status).toBe(201);
});

test('right codes, and wrong ones spread over more than 15 minutes, cause no wait', async () => {
  const facility = await newFacility(server.url);
  const participant = await newParticipant(server, ...['1', '2', '3', '4', '5', '6'].map((ref) => [facility, ref]));
  for (let wrong = 0; wrong < 8; wrong++) {
    expect((await guess(participant)).code).toBe('code_invalid');
    server.now += 4 * MINUTE;
  }
});

test('parallel guesses get five tries, no more', async () => {
  const participant = await newParticipant(server);
  const replies = await Promise.all(Array.from({ length: 30 }, () => guess(participant)));
  expect(replies.filter(({ status }) => status === 404)).toHaveLength(5);
  expect(replies.filter(({ status }) => status === 429)).toHaveLength(25);
});

test('revoking a code removes the link, and the code then reads as invalid', async () => {
  const { facility, id } = await newBooking(server, START + 3 * DAY);
  const issued = await facility.issueCode('P');
  const participant = await newParticipant(server);
  await ok(guess(participant, issued.code));
  expect((await (await newFacility(server.url)).delete(`/facility/codes/${issued.id}`)).status).toBe(404);
  expect(await participant.appointments()).toHaveLength(1);

  await ok(facility.delete(`/facility/codes/${issued.id}`));
  expect(await participant.appointments()).toEqual([]);
  expect((await participant.get(`/appointments/${id}`)).code).toBe('not_found');
  expect((await guess(participant, issued.code)).code).toBe('code_invalid');
});

test('unlinking keeps the booking, and the code stays used', async () => {
  const { facility, participant: other } = await newBooking(server, START + 3 * DAY);
  const { code } = await facility.issueCode('P');
  const participant = await newParticipant(server);
  const { link } = await ok(guess(participant, code));
  await ok(participant.patch(`/links/${link.id}`, { label: 'Erika' }));
  expect((await ok(participant.get('/links'))).links).toMatchObject([{ label: 'Erika' }]);
  expect((await other.delete(`/links/${link.id}`)).code).toBe('not_found');

  await ok(participant.delete(`/links/${link.id}`));
  expect(await participant.appointments()).toEqual([]);
  expect((await facility.appointment('A')).status).toBe('confirmed');
  expect((await guess(participant, code)).code).toBe('code_used');
});

test('her own code again is the same success, however often', async () => {
  const { code } = await (await newFacility(server.url)).issueCode('P');
  const participant = await newParticipant(server);
  const { body } = await guess(participant, code);
  for (let again = 0; again < 6; again++) expect(await guess(participant, code)).toMatchObject({ status: 201, body });
});

test('a link lasts while the account holds any unrevoked code for it', async () => {
  const facility = await newFacility(server.url);
  const [first, second] = [await facility.issueCode('P'), await facility.issueCode('P')];
  const participant = await newParticipant(server);
  await newParticipant(server, [facility, 'P']);
  await ok(participant.delete(`/links/${(await ok(guess(participant, first.code))).link.id}`));
  await ok(guess(participant, second.code));

  await ok(facility.delete(`/facility/codes/${first.id}`));
  expect(await ok(participant.get('/links'))).toMatchObject({ links: [{ participantRef: 'P' }], ended: [] });
  await ok(facility.delete(`/facility/codes/${second.id}`));
  expect((await ok(participant.get('/links'))).links).toEqual([]);
});

describe('a link that the facility ends', () => {
  async function linked() {
    const number = crypto.randomUUID();
    const facility = await newFacility(server.url, { phonePublic: '0341 555' });
    const participant = await newParticipant(server, [facility, number]);
    const [{ id }] = (await ok(participant.get('/links'))).links;
    await ok(participant.patch(`/links/${id}`, { label: 'Helga' }));
    return {
      id,
      number,
      facility,
      participant,
      ended: async () => (await ok(participant.get('/links'))).ended,
      revoke: async () => ok(facility.delete(`/facility/codes/${(await facility.all('codes'))[0].id}`)),
      erase: () => ok(facility.delete(`/facility/participants/${number}`)),
    };
  }

  test('leaves a notice with whom to call, until she closes it for all her devices', async () => {
    const { id, number, facility, participant, ended, revoke } = await linked();
    await revoke();
    await ok((await newParticipant(server)).delete(`/links/ended/${id}`));
    const whomToCall = { id: facility.id, name: 'Reha Lindenau', phonePublic: '0341 555' };
    expect(await ended()).toEqual([{ id, participantRef: number, label: 'Helga', facility: whomToCall }]);

    const otherDevice = await openSocket(server.url, participant.token);
    await ok(participant.delete(`/links/ended/${id}`));
    await ok(participant.delete(`/links/ended/${id}`));
    expect(await ended()).toEqual([]);
    await expect.poll(otherDevice.types).toContain('link.changed');
  });

  test('needs no notice once a new code links the same person', async () => {
    const { number, facility, participant, ended, revoke } = await linked();
    await revoke();
    await ok(guess(participant, (await facility.issueCode('Werner')).code));
    expect(await ended()).toHaveLength(1);
    await ok(guess(participant, (await facility.issueCode(number)).code));
    expect(await ended()).toEqual([]);
  });

  test.each([[['erase']], [['revoke', 'erase']]])('keeps no trace of her number after %j', async (steps) => {
    const link = await linked();
    for (const step of steps) await link[step]();
    expect(await link.ended()).toMatchObject([{ participantRef: null, facility: { name: 'Reha Lindenau' } }]);
    expect(JSON.stringify(await server.dump())).not.toContain(link.number);
  });
});
