// Starts the real routes from nothing, as a phone does, and works them as a person does.
import { dirname } from 'node:path';
import { NOTHING_SYNCED, serialiseCache } from '@/stores/cache-format';
import { CACHE_FILE, disk } from './disk';
import { connectReactNative, phone } from './phone';
import { PASSWORD, tokenLasting } from './records';
import { server } from './server';

// The library is loaded anew inside each test, where it may not add hooks.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';

export const APP_FOLDER = dirname(require.resolve('../../app/_layout'));

let library;
let running;

/** The testing library's queries, for the app that is running now. */
export const screen = new Proxy({}, { get: (_, name) => running[name] });

export const storedToken = () => JSON.parse(phone.keychain.get('session')).state.token;

/** Leaves what an earlier sign-in and sync would have left on the phone. */
export function signedInBefore({ token = tokenLasting(90), cache } = {}) {
  const synced = { ...NOTHING_SYNCED, data: server.data, syncedAt: Date.now() };
  phone.keychain.set('session', JSON.stringify({ version: 1, state: { token, owedSignOuts: [] } }));
  disk.files.set(CACHE_FILE, cache ?? serialiseCache(synced));
}

export const wait = (ms) => library.act(() => jest.advanceTimersByTimeAsync(ms));

/** Lets the app take in `event`. It takes several rounds, since effects that set timers run only as each one ends. */
export async function happen(event) {
  await library.act(async () => void event?.());
  for (let round = 0; round < 3; round++) await wait(20);
}

export function quit() {
  running?.unmount();
  running = undefined;
  jest.clearAllTimers();
}

export async function launch(initialUrl = '/') {
  quit();
  jest.resetModules();
  library = require('expo-router/testing-library');
  connectReactNative(require('react-native'));
  running = library.renderRouter(APP_FOLDER, { initialUrl });
  await happen();
}

export const press = (name, role = 'button') => happen(() => library.fireEvent.press(screen.getByRole(role, { name })));

export const fire = (element, event, ...values) => happen(() => library.fireEvent(element, event, ...values));

export const type = (label, text) => fire(screen.getByLabelText(label), 'changeText', text);

export function pullToRefresh() {
  const lists = screen.UNSAFE_getAllByType(require('react-native').RefreshControl);
  return happen(lists.at(-1).props.onRefresh);
}

export async function signInOnScreen() {
  await type('E-mail', server.data.account.email);
  await type('Password', PASSWORD);
  await press('Sign in');
}

afterEach(quit);
