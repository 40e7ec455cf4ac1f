import { DAY_MS } from '@rehab-sport/contract';
import { readdirSync } from 'node:fs';
import {
  APP_FOLDER,
  happen,
  launch,
  press,
  screen,
  signedInBefore,
  signInOnScreen,
  storedToken,
  type,
  wait,
} from './support/app';
import { CACHE_FILE, disk } from './support/disk';
import { OS, phone } from './support/phone';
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

test('a session that the server has ended leads to Sign in, with the data cleared', async () => {
  server.sessionEnded = true;
  await launchWithToken(-1);

  expect(screen.getPathname()).toBe('/auth/sign-in');
  expect(screen.getByText('Your sign-in has ended. Please sign in again.')).toBeOnTheScreen();
  expect(screen.queryByText(/Water gym/, { includeHiddenElements: true })).toBeNull();
  expect(storedToken()).toBeUndefined();
  expect(disk.cached()).toEqual([]);
});

test("offline, a phone's clock that is a year ahead takes neither her sign-in nor her data", async () => {
  server.reachable = phone.hasNetwork = false;
  const token = await launchWithToken(90 - 365);
  await wait(10_000);
  expect(storedToken()).toBe(token);
  expect(screen.getPathname()).toBe('/');
  expect(disk.cached()).toEqual([expect.stringContaining('Water gym')]);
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
  expect(disk.cached()).toEqual([]);
});

test('signed out, every route outside auth/ and legal/ is closed', async () => {
  const addresses = readdirSync(APP_FOLDER, { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !/^(auth|legal).|_layout|\+not-found/.test(file))
    .map((file) => `/${file.replaceAll(/\(.*?\).|.?index.tsx|.tsx/g, '').replace('[id]', 'water')}`);
  // Links and bookmarks hold these.
  expect(addresses).toEqual(
    expect.arrayContaining([
      ...['/', '/programmes', '/messages', '/settings', '/add-code', '/programme/water', '/message/water'],
      ...['', '/reschedule', '/confirm-move', '/cancel'].map((page) => `/appointment/water${page}`),
      ...['facilities', 'name-link', 'remove-link', 'notifications', 'sign-out', 'delete'].map(
        (page) => `/account/${page}`,
      ),
    ]),
  );

  for (const address of addresses) {
    await launch(address);
    expect([address, screen.getPathname()]).toEqual([address, '/auth/welcome']);
  }
  await launch('/legal/privacy');
  expect(screen.getByText('What is stored')).toBeOnTheScreen();
});

test('deleting the app signs out, on the server too where the token outlives it', async () => {
  await launchWithToken(89);
  phone.deleteApp();
  server.calls = [];
  await launch();

  expect(screen.getPathname()).toBe('/auth/welcome');
  expect(server.calls).toEqual(OS === 'ios' ? ['POST /auth/sign-out'] : []);
  expect([...phone.keychain.values()].join()).not.toContain('signature');
});

test('a phone that empties the cache folder leaves her signed in', async () => {
  await launch('/auth/sign-in');
  await signInOnScreen();
  disk.files.delete(CACHE_FILE);
  await launch();
  expect(screen.getByRole('button', { name: /^Next appointment/ })).toBeOnTheScreen();
});

test('the typed address is carried to the next form without a write to the keychain', async () => {
  await launch('/auth/sign-in');
  const write = jest.spyOn(phone.keychain, 'set');
  await type('E-mail', 'erika@');
  await press('Forgot password');

  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('erika@');
  expect(write).not.toHaveBeenCalled();
});
