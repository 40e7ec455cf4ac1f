import { happen, launch, press, screen, signedInBefore, wait } from './support/app';
import { haptics } from './support/phone';
import { hourFrom } from './support/records';
import { refuse } from './support/refusal';
import { server } from './support/server';

beforeEach(async () => {
  signedInBefore();
  await launch();
  await press(/^Next appointment/);
});

const CANCEL = 'POST /appointments/:id/cancel';
const stored = () => server.find('water');
const hearOfChange = () => happen(() => server.fire({ type: 'appointment.changed', id: 'water' }));

async function cancel() {
  await press('Cancel appointment');
  await press('Yes, cancel it');
}

async function chooseFriday() {
  await press('Reschedule');
  await press(/^Friday 11 June, 14:00 to 15:00/);
}

function dragSheet(translationY) {
  const { fireGestureHandler, getByGestureTestId } = require('react-native-gesture-handler/jest-utils');
  const { State } = require('react-native-gesture-handler');
  const steps = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, translationY }));
  return happen(() => fireGestureHandler(getByGestureTestId('sheet-drag'), steps));
}

test('a move shows as done, with the haptic, only once the server has agreed', async () => {
  await chooseFriday();
  const deliver = await server.delayRepliesTo(() => press('Move appointment'));
  expect(screen.getByText('Move this appointment?')).toBeOnTheScreen();
  expect(haptics.notificationAsync).not.toHaveBeenCalled();

  await happen(deliver);
  expect(stored()).toMatchObject({ slotId: 'slot-1', version: 2 });
  expect(screen.getPathname()).toBe('/');
  expect(screen.getByText('Appointment moved to Friday 11 June, 14:00')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Friday 11 June, 14:00.*Rescheduled$/ })).toBeOnTheScreen();
  expect(haptics.notificationAsync.mock.calls).toEqual([['success']]);
});

test('a cancellation sends its reason and gives the haptic', async () => {
  await press('Cancel appointment');
  await press('Illness', 'radio');
  await press('Yes, cancel it');

  expect(stored()).toMatchObject({ status: 'cancelled', cancelReason: 'illness' });
  expect(screen.getPathname()).toBe('/');
  expect(screen.getByRole('button', { name: /^Wednesday 9 June, 10:00.*Cancelled$/ })).toBeOnTheScreen();
  expect(haptics.notificationAsync.mock.calls).toEqual([['success']]);
});

test('a refused move closes the sheet without the haptic', async () => {
  await chooseFriday();
  server.slots = [];
  await press('Move appointment');

  expect(screen.getByText('Slot no longer available')).toBeOnTheScreen();
  expect(screen.getByText('No alternative slots available')).toBeOnTheScreen();
  expect(haptics.notificationAsync).not.toHaveBeenCalled();
});

test('a long drag closes the sheet and sends nothing, and a short one leaves it open', async () => {
  await press('Cancel appointment');
  await dragSheet(30);
  expect(screen.getPathname()).toBe('/appointment/water/cancel');

  await dragSheet(200);
  expect(screen.getPathname()).toBe('/appointment/water');
  expect(server.calls).not.toContain(CANCEL);
});

test('Reschedule goes from an open detail at the instant that the last alternative starts', async () => {
  server.slots = [{ ...server.slots[0], ...hourFrom(Date.now() + 90_000) }];
  await happen(() => server.fire({ type: 'slots.changed', id: 'facility-1' }));
  Object.assign(stored().actions.reschedule, { allowed: false, reason: 'no_alternative' });
  await wait(85_000);
  expect(screen.getByRole('button', { name: 'Reschedule' })).toBeOnTheScreen();

  await wait(5000);
  await happen();
  expect(screen.getByText('No alternative slots available')).toBeOnTheScreen();
});

describe('a newer server', () => {
  const message = 'Please pay the open invoice first';

  test('refuses an action for a reason of its own: it is not offered, and its words are shown', async () => {
    const { actions } = server.edit('water', 'facility', {});
    actions.cancel = { ...actions.cancel, allowed: false, reason: 'invoice_open', message };
    actions.reschedule = { ...actions.reschedule, allowed: false, reason: 'no_words_given' };
    await hearOfChange();

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByText('This is not possible in the app')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Reschedule|Cancel appointment)$/ })).toBeNull();
  });

  test('refuses a request with a code of its own: its words are shown, also after a restart', async () => {
    server.routes[CANCEL] = () => refuse('invoice_open', message);
    await cancel();
    await launch();
    expect(screen.getByText(new RegExp(`^${message}. Your appointment stands.*0341 555 0100`))).toBeOnTheScreen();
  });
});

test('a busy facility has changed nothing, and she can send it again', async () => {
  const answer = server.routes[CANCEL];
  server.routes[CANCEL] = () => refuse('facility_busy');
  await cancel();
  await press('Keep appointment');
  await wait(30_000);
  expect(screen.getByText(/^The facility is updating its plan. Nothing was changed/)).toBeOnTheScreen();
  expect(server.calls.filter((call) => call === CANCEL)).toHaveLength(1);

  server.routes[CANCEL] = answer;
  await press('Send again');
  expect(screen.getByText('Appointment cancelled: Wednesday 9 June, 10:00')).toBeOnTheScreen();
});

test('a busy facility after a lost reply is no sign that nothing was changed', async () => {
  const answer = server.routes[CANCEL];
  server.routes[CANCEL] = (request) => {
    server.routes[CANCEL] = () => refuse('facility_busy');
    answer(request);
    refuse('unavailable');
  };
  const list = server.routes['GET /appointments'];
  server.routes['GET /appointments'] = () => refuse('unavailable');
  await cancel();
  await wait(3000);
  expect(screen.getByText(/we do not know yet/)).toBeOnTheScreen();

  server.routes['GET /appointments'] = list;
  await hearOfChange();
  expect(screen.getByText('Appointment cancelled: Wednesday 9 June, 10:00')).toBeOnTheScreen();
});

test('a request that arrives after it was given up for lost, and its note closed, is told too', async () => {
  const answer = server.routes[CANCEL];
  let delayed;
  server.routes[CANCEL] = (request) => {
    delayed = request;
    refuse('unavailable');
  };
  await cancel();
  await wait(3000);
  expect(screen.queryByRole('button', { name: /^(Keep appointment|Move it instead)$/ })).toBeNull();
  await press('Close');
  expect(screen.getByText(/^Your change did not arrive/)).toBeOnTheScreen();
  await press('Close');
  expect(screen.queryByText(/^Your change did not arrive/)).toBeNull();

  answer(delayed);
  await hearOfChange();
  expect(screen.getByText('Appointment cancelled: Wednesday 9 June, 10:00')).toBeOnTheScreen();
});

describe('Away', () => {
  beforeEach(async () => {
    await launch('/away');
    await press(/^Wednesday 9 June/);
    await press(/^Tuesday 29 June/);
  });

  test('asks her to check the list again when a deadline passes', async () => {
    jest.setSystemTime(Date.parse(stored().actions.cancel.closesAt));
    await wait(60_000);
    expect(screen.queryByRole('button', { name: /^Cancel \d/ })).toBeNull();
    await press('I have checked them');
    await press('Cancel 2 appointments');
    expect(screen.getByText(/Your appointment stands: Wednesday 9 June/)).toBeOnTheScreen();
  });

  test('leads on to the first of several that were refused alike', async () => {
    server.routes[CANCEL] = () => refuse('appointment_changed');
    await press('Cancel 3 appointments');
    expect(screen.getByText('Not cancelled: 3 appointments')).toBeOnTheScreen();
    await press('Show appointment');
    expect(screen.getPathname()).toBe('/appointment/water');
  });

  test('stops when the sign-in ends', async () => {
    server.sessionEnded = true;
    await press('Cancel 3 appointments');

    expect(screen.getPathname()).toBe('/auth/sign-in');
    expect(server.calls.filter((call) => call === CANCEL)).toHaveLength(1);
  });
});
