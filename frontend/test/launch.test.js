import { happen, launch, press, screen, signedInBefore, wait } from './support/app';
import { cachedData } from './support/disk';
import { phone } from './support/phone';
import { server } from './support/server';

const NEXT_CARD = { name: /^Next appointment, Wednesday 9 June, 10:00, Water gym, Hall 2, Reha am Park/ };

test('the next appointment is drawn from the cache file before any request returns', async () => {
  signedInBefore();
  server.moveAsFacility('water', '2027-06-10T12:00:00Z');

  const deliver = await server.delayRepliesTo(launch);
  expect(server.calls).toContain('GET /appointments');
  expect(screen.getByRole('button', NEXT_CARD)).toBeOnTheScreen();

  await happen(deliver);
  expect(screen.getByRole('button', { name: /^Next appointment, Thursday 10 June, 14:00/ })).toBeOnTheScreen();
});

test('without a network, what the last run saved is shown read-only until the network returns', async () => {
  signedInBefore({ cache: '' });
  await launch();

  server.reachable = phone.hasNetwork = false;
  await launch();
  expect(screen.getByText('Offline · updated 08:00')).toBeOnTheScreen();
  await press(NEXT_CARD.name);
  expect(screen.getByRole('button', { name: 'Reschedule' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Cancel appointment' })).toBeDisabled();

  server.reachable = true;
  await happen(() => phone.setNetwork(true));
  expect(screen.queryByText(/^Offline/)).toBeNull();
  expect(screen.getByRole('button', { name: 'Reschedule' })).toBeEnabled();
});

test('a damaged cache is fetched anew', async () => {
  signedInBefore({ cache: '{"version":1,"synced":{"data":{"appoint' });
  server.reachable = false;
  await launch();
  expect(screen.getByText('That could not be loaded')).toBeOnTheScreen();

  server.reachable = true;
  await wait(5000);
  expect(screen.getByRole('button', NEXT_CARD)).toBeOnTheScreen();
  expect(cachedData()).toMatchObject(server.data);
});
