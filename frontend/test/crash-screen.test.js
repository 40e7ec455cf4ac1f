import { launch, press, screen, signedInBefore } from './support/app';
import { server } from './support/server';

const mockReportCrash = jest.fn();
jest.mock('@/services/crash-reports', () => ({ reportCrash: mockReportCrash, sendsCrashReports: true }));

const CRASH_TITLE = 'Something went wrong';
const nextCard = () => screen.getByRole('button', { name: /^Next appointment, Wednesday 9 June/ });

/** React cannot draw an object, and the cache's own check does not look this deep. */
function cacheThatCrashes(spoil) {
  const sound = JSON.stringify(server.data);
  spoil(server.data, { not: 'text' });
  signedInBefore();
  server.data = JSON.parse(sound);
}

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

test('a crash is reported and shows a friendly screen, whose button leads back with the offline copy intact', async () => {
  cacheThatCrashes((data, junk) => (data.appointments[0].trainerName = junk));
  server.reachable = false;
  await launch();
  await press(/^Next appointment/);
  expect(screen.getByText(CRASH_TITLE)).toBeOnTheScreen();
  expect(mockReportCrash.mock.calls).toEqual([[expect.any(Error)]]);

  await press('Try again');
  expect(nextCard()).toBeOnTheScreen();
});

test('a cache that crashes the first screen does not lock the participant out', async () => {
  cacheThatCrashes((data, junk) => (data.appointments[0].title = junk));
  server.reachable = false;
  await launch();
  await press('Try again');
  expect(screen.getByText(CRASH_TITLE)).toBeOnTheScreen();

  server.reachable = true;
  await press('Try again');
  expect(nextCard()).toBeOnTheScreen();
});
