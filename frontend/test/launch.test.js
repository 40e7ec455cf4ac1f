import versionOne from './fixtures/cache-v1.json';
import { happen, launch, press, screen, signedInBefore, wait } from './support/app';
import { CACHE_FILE, disk } from './support/disk';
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
  expect(JSON.parse(disk.files.get(CACHE_FILE)).synced.data).toEqual(server.data);
});

// The file stands for what is on people's phones. Never make it anew: a new format gets a new file beside it.
test('a version-1 cache opens whole', async () => {
  signedInBefore({ cache: JSON.stringify(versionOne) });
  server.reachable = false;
  await launch();
  expect(screen.getByText('Offline · updated Sun 6 June, 18:30')).toBeOnTheScreen();
  const moved = /^Thursday 10 June, 14:00 to 15:00, Water gym, Reha am Park · Erika, Rescheduled$/;
  await press(moved);
  expect(screen.getByText('Moved from Wed 9 June, 10:00 by the facility')).toBeOnTheScreen();
  await press('Back');

  await press('Programmes', 'tab');
  expect(screen.getByText('12 of 50 done · 38 left')).toBeOnTheScreen();
  // Its one message was read offline, so the tab has no count.
  await press('Messages', 'tab');
  expect(screen.getByText('Pool closed in July')).toBeOnTheScreen();
  await press('Settings', 'tab');
  expect(screen.getByText('erika@example.org')).toBeOnTheScreen();
});
