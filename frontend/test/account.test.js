import { happen, launch, press, screen, signedInBefore, signInOnScreen, type, wait } from './support/app';
import { disk } from './support/disk';
import { phone } from './support/phone';
import { PASSWORD } from './support/records';
import { refuse } from './support/refusal';
import { server } from './support/server';

const DELETED = 'Your account has been deleted.';
const ENDED = 'Your sign-in has ended. Please sign in again.';
const UNREACHABLE = 'The server cannot be reached. Please try again in a moment.';

function open(address) {
  signedInBefore();
  return launch(address);
}

describe('signing in', () => {
  beforeEach(() => launch('/auth/sign-in'));

  test('tells no network from no server, aloud too, and notices a network that returns without an event', async () => {
    await press('Sign in');
    expect(phone.spoken).toContain('Please enter your password.');

    await happen(() => phone.setNetwork(false));
    await signInOnScreen();
    expect(phone.spoken.slice(-2)).toEqual(['Offline', expect.stringMatching(/^You are offline/)]);

    phone.hasNetwork = true;
    server.reachable = false;
    await press('Sign in');
    expect(screen.getByText(UNREACHABLE)).toBeOnTheScreen();
    expect(phone.spoken.at(-1)).toBe(UNREACHABLE);
  });

  test('unverified counts down to the next mail, and after a restart explains the password and offers ways on', async () => {
    const signIn = jest.spyOn(server.routes, 'POST /auth/sign-in');
    signIn.mockImplementationOnce(() => refuse('email_unverified', 'Confirm it first.', { retryAfterSeconds: 40 }));
    await signInOnScreen();
    expect(screen.getByRole('button', { name: 'Resend in 40 s' })).toBeDisabled();

    await launch();
    expect(screen.getByText(/^The one you chose for this app/)).toBeOnTheScreen();
    await press('Forgot password');
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('erika@example.org');
    await press('Back');
    await press('Sign in');
    expect(screen.getPathname()).toBe('/auth/sign-in');

    await launch();
    await type('Password', PASSWORD);
    await press("I've verified");
    expect(screen.getPathname()).toBe('/');
    expect(signIn.mock.calls.map(([{ body }]) => body.recheck)).toEqual([undefined, true]);
  });
});

describe('deleting the account', () => {
  const ROUTE = 'POST /account/delete';
  const submit = () => press('Delete my account');

  beforeEach(async () => {
    await open('/account/delete');
    await type('Password', PASSWORD);
    await type('Type DELETE to confirm', 'DELETE');
  });

  function expectOnlyToldOf(ending) {
    expect(screen.getByText(ending)).toBeOnTheScreen();
    expect(new Set(phone.spoken.filter((text) => text === DELETED || text === ENDED))).toEqual(new Set([ending]));
    expect(disk.cached()).toEqual([]);
  }

  test('is confirmed when the socket closes before the reply comes', async () => {
    const deliver = await server.delayRepliesTo(submit);
    await happen(server.dropSockets);
    await happen(deliver);
    expectOnlyToldOf(DELETED);
  });

  test('is confirmed when the reply is lost', async () => {
    server.loseReplyTo(ROUTE);
    await submit();
    expectOnlyToldOf(DELETED);
  });

  test('is confirmed when she closed the app before the reply', async () => {
    await server.delayRepliesTo(submit);
    await launch();
    expectOnlyToldOf(DELETED);
  });

  test('is not claimed when the sign-in had ended before', async () => {
    server.sessionEnded = true;
    await submit();
    expectOnlyToldOf(ENDED);
  });

  test('is not claimed when the request never arrived, and the sign-in ends later', async () => {
    server.reachable = false;
    await submit();
    expect(screen.getByText(UNREACHABLE)).toBeOnTheScreen();
    await wait(61_000);
    server.reachable = true;
    await wait(5000);
    server.sessionEnded = true;
    await happen(server.dropSockets);
    expectOnlyToldOf(ENDED);
  });
});

test('removing a facility again after a lost reply is a success', async () => {
  await open('/account/facilities');
  await press('Remove');
  server.loseReplyTo('DELETE /links/:id');
  await press('Remove');
  expect(screen.getByText(UNREACHABLE)).toBeOnTheScreen();

  await press('Remove');
  expect(screen.getPathname()).toBe('/account/facilities');
  expect(screen.queryByText(/Reha am Park/)).toBeNull();
});

test('the calendar is off until she asks, shows its address once, and can be renewed and ended', async () => {
  const address = () => screen.queryByText(/^https:.*ics$/)?.props.children;
  await open('/account/calendar');
  expect(screen.getByText(/provider will see these times, and may be hours behind/)).toBeOnTheScreen();
  expect(server.calls).not.toContain('POST /calendar');

  await press('Calendar subscription', 'switch');
  const first = address();
  phone.openUrl.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
  await press('Open in my calendar');
  expect(phone.openUrl.mock.calls).toEqual([[first.replace('https', 'webcal')]]);
  expect(screen.getByText('No calendar app opened.')).toBeOnTheScreen();

  await launch('/account/calendar');
  expect(address()).toBeUndefined();
  await press('Get a new address');
  expect([first, undefined]).not.toContain(address());

  await press('Calendar subscription', 'switch');
  expect([address(), server.data.account.hasCalendar]).toEqual([undefined, false]);
});

test('privacy info names the operator', async () => {
  server.data.config.operatorName = 'Sportbund Musterstadt e. V.';
  await launch('/legal/privacy');
  expect(screen.getByText('Operator: Sportbund Musterstadt e. V.')).toBeOnTheScreen();
});
