// The real SDK, started by the app's own module. Only its transport is replaced.
const mockEnvelopes = [];

jest.mock('@sentry/react-native', () => {
  const sentry = jest.requireActual('@sentry/react-native');
  const transport = () => ({ send: async (envelope) => (mockEnvelopes.push(envelope), {}), flush: async () => true });
  return { ...sentry, init: jest.fn((options) => sentry.init({ ...options, transport })) };
});

const PRIVATE = ['erika@example.org', 'Reha am Park', 'Heart group', 'K7MP2XQ9', 'illness'];

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));

// As in a release build: else the SDK asks Metro for source lines, and replaces Promise for want of Hermes.
globalThis.__DEV__ = false;
globalThis.HermesInternal = { hasPromise: () => true, enablePromiseRejectionTracker: () => undefined };

function startWith(dsn) {
  jest.resetModules();
  process.env.EXPO_PUBLIC_SENTRY_DSN = dsn;
  return { ...require('@/services/crash-reports'), sentry: require('@sentry/react-native') };
}

afterEach(() => delete process.env.EXPO_PUBLIC_SENTRY_DSN);

test('without a DSN, Sentry is never started', () => {
  const { reportCrash, sendsCrashReports, sentry } = startWith('');
  reportCrash(new Error('unheard'));
  expect(sendsCrashReports).toBe(false);
  expect(sentry.init).not.toHaveBeenCalled();
});

test('all that is sent is the kind of error and its place, with no user content', async () => {
  const { reportCrash, sentry } = startWith('http://key@127.0.0.1:9/1');
  const [email, facility, title, code, reason] = PRIVATE;
  sentry.setUser({ email });
  sentry.setTag('facility', facility);
  sentry.setExtra('title', title);
  sentry.setContext('form', { code });
  sentry.addBreadcrumb({ message: reason });

  function drawAppointment() {
    return new TypeError(`Cannot show ${title} for ${email}`, { cause: new Error(`${facility}: ${code}`) });
  }
  reportCrash(drawAppointment());
  await jest.advanceTimersByTimeAsync(60_000);

  const items = mockEnvelopes.flatMap(([, envelopeItems]) => envelopeItems);
  expect(items.map(([{ type }]) => type)).toEqual(['event']);
  const [[, event]] = items;
  expect(event.release).toBe('1.2.3');
  const crash = event.exception.values.find(({ type }) => type === 'TypeError');
  expect(crash.stacktrace.frames.at(-1)).toMatchObject({ function: 'drawAppointment', lineno: expect.any(Number) });
  for (const content of PRIVATE) expect(JSON.stringify(mockEnvelopes)).not.toContain(content);
});
