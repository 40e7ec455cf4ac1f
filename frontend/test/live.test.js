import { happen, launch, press, pullToRefresh, screen, signedInBefore, wait } from './support/app';
import { cachedData, disk } from './support/disk';
import { phone } from './support/phone';
import { appointment } from './support/records';
import { refuse } from './support/refusal';
import { server } from './support/server';

beforeEach(async () => {
  signedInBefore();
  await launch();
});

const tellOfChange = () => happen(() => server.fire({ type: 'appointment.changed', id: 'water' }));
const nextCard = () => screen.getByRole('button', { name: /^Next appointment/ });

test("a facility's change shows on the open detail, untouched", async () => {
  await press(/^Next appointment/);
  server.moveAsFacility('water', '2027-06-10T12:00:00Z');
  await tellOfChange();

  expect(screen.getByText('Thursday 10 June')).toBeOnTheScreen();
  expect(screen.getByText('14:00 – 15:00')).toBeOnTheScreen();
});

test('a slow old reply never overwrites a newer one', async () => {
  server.moveAsFacility('water', '2027-06-10T12:00:00Z');
  const deliverOld = await server.delayRepliesTo(tellOfChange);
  server.moveAsFacility('water', '2027-06-11T07:00:00Z');
  await tellOfChange();
  await happen(deliverOld);

  expect(nextCard()).toHaveAccessibleName(/Friday 11 June, 09:00/);
  expect(new Set(cachedData().appointments)).toEqual(new Set(server.data.appointments));
});

test('a slow old list does not bring back what the participant has cancelled since', async () => {
  const deliverOld = await server.delayRepliesTo(tellOfChange);
  await press(/^Next appointment/);
  await press('Cancel appointment');
  await press('Yes, cancel it');
  await happen(deliverOld);

  expect(nextCard()).toHaveAccessibleName(/Back school/);
});

test('the socket closes in the background, and the foreground brings what was missed', async () => {
  const becomes = (state) => happen(() => phone.setAppState(state));
  await becomes('background');
  expect(server.sockets.size).toBe(0);
  server.cancelAsFacility('water');

  await becomes('active');
  expect(server.sockets.size).toBe(1);
  expect(nextCard()).toHaveAccessibleName(/Back school/);
});

/** The ids in each reply of a list from now on. */
function watchReplies(list) {
  const route = jest.spyOn(server.routes, `GET /${list}`);
  return () => route.mock.results.map(({ value }) => value[list].map(({ id }) => id));
}

test('events and launches fetch only what changed, and a pull fetches everything', async () => {
  const [appointments, messages] = [watchReplies('appointments'), watchReplies('messages')];
  server.moveAsFacility('water', '2027-06-10T12:00:00Z');
  server.removeAsFacility('back');
  await tellOfChange();
  server.data.messages = [{ ...server.data.messages[0], id: 'sauna' }];
  await happen(() => server.fire({ type: 'message.new', id: 'sauna' }));
  await launch();
  expect(new Set(cachedData().appointments)).toEqual(new Set(server.data.appointments));
  expect(cachedData().messages).toEqual(server.data.messages);

  await pullToRefresh();
  expect(appointments()).toEqual([['water'], [], ['water', 'heart']]);
  expect(messages()).toEqual([['sauna'], [], ['sauna']]);
});

test('a launch and an event each take one request, which brings every part that changed', async () => {
  server.calls = [];
  server.data.messages[0].title = 'Pool open again';
  server.data.links[0] = { ...server.data.links[0], label: 'Helga' };
  await launch();
  server.edit('water', 'facility', { status: 'attended' });
  server.data.programmes[0].unitsDone = 13;
  await tellOfChange();

  expect(server.calls).toEqual(['GET /sync', 'GET /sync']);
  const { appointments, ...rest } = server.data;
  expect(cachedData()).toMatchObject({ ...rest, appointments: expect.arrayContaining(appointments) });
});

test('a sync without news writes the cache only once its time has another minute', async () => {
  const written = disk.cached();
  await wait(1000);
  await happen(() => server.fire({ type: 'ready' }));
  expect(disk.cached()).toEqual(written);

  await wait(60_000);
  await happen(() => server.fire({ type: 'ready' }));
  server.reachable = false;
  await launch();
  expect(screen.getByText('Offline · updated 08:01')).toBeOnTheScreen();
});

test('messages that go on failing keep no other list out of date', async () => {
  server.routes['GET /messages'] = () => refuse('server_error');
  await launch('/programmes');
  await wait(5000);
  server.data.programmes[0].unitsDone = 13;
  await happen(() => server.fire({ type: 'ready' }));

  expect(screen.getByRole('button', { name: /13 of 50 done/ })).toBeOnTheScreen();
  expect(screen.queryByText(/^This list could not be refreshed/)).toBeNull();
});

describe.each([
  ['fail', () => refuse('server_error'), 0],
  ['hang', () => new Promise(() => undefined), 2000],
])('while messages and programmes %s', (_, answer, patience) => {
  beforeEach(() => void Object.assign(server.routes, { 'GET /messages': answer, 'GET /programmes': answer }));

  test('appointments arrive, also the very first time, and can be changed', async () => {
    signedInBefore({ cache: '' });
    await launch();
    server.moveAsFacility('water', '2027-06-10T12:00:00Z');
    await tellOfChange();
    await press(/^Next appointment, Thursday 10 June/);
    expect(screen.getByRole('button', { name: 'Cancel appointment' })).toBeEnabled();
  });

  test('a later launch brings the changed appointment, and shows no offline banner', async () => {
    server.moveAsFacility('water', '2027-06-10T12:00:00Z');
    await launch();
    await wait(patience);
    expect(nextCard()).toHaveAccessibleName(/Thursday 10 June/);
    expect(screen.queryByText(/updated/i)).toBeNull();
  });

  test('a revoked code still takes all of its data off the phone, and her export too', async () => {
    disk.files.set('cache/rehab-sport.json', JSON.stringify(server.data));
    server.revokeAsFacility('link-1');
    await happen(() => server.fire({ type: 'link.changed', id: 'link-1' }));
    await wait(patience);
    expect(disk.cached()).toEqual([expect.not.stringMatching(/Water gym|RX-56|Pool closed/)]);
  });
});

test('messages that could not be refreshed say so, and are tried again by themselves', async () => {
  await press(/^Messages/, 'tab');
  jest.spyOn(server.routes, 'GET /messages').mockImplementationOnce(() => refuse('server_error'));
  server.data.messages[0].title = 'Pool open again';
  await happen(() => server.fire({ type: 'message.new', id: 'pool' }));
  expect(screen.getByText(/^This list could not be refreshed/)).toBeOnTheScreen();

  server.calls = [];
  await wait(15_000);
  expect(server.calls).toEqual(['GET /messages']);
  expect(screen.getByText('Pool open again')).toBeOnTheScreen();
  expect(screen.queryByText(/^This list could not be refreshed/)).toBeNull();
});

test.each([
  ['by itself', () => wait(5000)],
  ['on a pull', pullToRefresh],
])('after a false "no network" on resuming, which no event takes back, the app recovers %s', async (_, recover) => {
  await happen(() => phone.setAppState('background'));
  phone.hasNetwork = false;
  await happen(() => phone.setAppState('active'));
  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();

  phone.hasNetwork = true;
  server.data.appointments.push(appointment('early', '2027-06-08T08:00:00Z', 'Lung group'));
  await recover();
  expect(screen.queryByText(/^Offline/)).toBeNull();
  expect(nextCard()).toHaveAccessibleName(/Lung group/);
});

test('a change of network opens a new socket', async () => {
  const [before] = server.sockets;
  await happen(() => phone.setNetwork(false));
  await happen(() => phone.setNetwork(true));
  expect([server.sockets.size, server.sockets.has(before)]).toEqual([1, false]);
});
