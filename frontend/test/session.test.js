import { DAY_MS } from '@rehab-sport/contract';
import { happen, launch, press, screen, signedInBefore, storedToken } from './support/app';
import { disk } from './support/disk';
import { tokenLasting } from './support/records';
import { server } from './support/server';

async function launchWithToken(days) {
  const token = tokenLasting(days);
  signedInBefore({ token });
  await launch();
  return token;
}

test('a young token is left alone', async () => {
  const token = await launchWithToken(89);
  expect(storedToken()).toBe(token);
  expect(server.calls).not.toContain('POST /auth/renew');
});

test('an older token is renewed in the keychain, and the open socket uses the new one', async () => {
  const old = await launchWithToken(30);
  expect(storedToken()).toBe(tokenLasting(90));
  expect(storedToken()).not.toBe(old);
  expect([...server.sockets].map((socket) => socket.token())).toEqual([storedToken()]);
});

test('an expired token leads to Sign in with the data cleared, even offline', async () => {
  server.reachable = false;
  await launchWithToken(-1);

  expect(screen.getPathname()).toBe('/auth/sign-in');
  expect(screen.getByText('Your sign-in has ended. Please sign in again.')).toBeOnTheScreen();
  expect(screen.queryByText('Water gym', { includeHiddenElements: true })).toBeNull();
  expect(storedToken()).toBeUndefined();
  expect(disk.files.size).toBe(0);
});

test('no network is not mistaken for a dead sign-in', async () => {
  server.reachable = false;
  const token = await launchWithToken(1);
  expect(storedToken()).toBe(token);
  expect(screen.getPathname()).toBe('/');
});

test("a phone's clock that runs days ahead does not end a sign-in", async () => {
  server.clockAhead = -3 * DAY_MS;
  await launchWithToken(-1);
  expect(screen.getPathname()).toBe('/');
  expect(server.calls).toContain('POST /auth/renew');
});

test('a reply that arrives after signing out leaves nothing on the phone', async () => {
  const deliver = await server.delayRepliesTo(() => launchWithToken(30));
  await press('Settings', 'tab');
  await press('Sign out');
  await press('Sign out');
  await happen(deliver);

  expect(screen.getPathname()).toBe('/auth/welcome');
  expect(storedToken()).toBeUndefined();
  expect(disk.files.size).toBe(0);
});
