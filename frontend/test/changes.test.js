import { happen, launch, press, screen, signedInBefore } from './support/app';
import { haptics } from './support/phone';
import { server } from './support/server';

beforeEach(async () => {
  signedInBefore();
  await launch();
  await press(/^Next appointment/);
});

const stored = () => server.data.appointments.find(({ id }) => id === 'water');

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
  expect(server.calls).not.toContain('cancel');
});
