import { happen, launch, press, screen, signedInBefore } from './support/app';
import { CACHE_FILE, disk } from './support/disk';
import { phone } from './support/phone';
import { server } from './support/server';

beforeEach(async () => {
  signedInBefore();
  await launch();
});

const tellOfChange = () => happen(() => server.fire({ type: 'appointment.changed', id: 'water' }));
const nextCard = () => screen.getByRole('button', { name: /^Next appointment/ });

test("a facility's change shows on the open detail, untouched", async () => {
  await press(/^Next appointment/);
  server.moveAsFacility('water', '2027-06-10T12:00:00Z');
  await tellOfChange();

  expect(screen.getByText('Thursday 10 June')).toBeOnTheScreen();
  expect(screen.getByText('14:00 – 15:00')).toBeOnTheScreen();
  expect(screen.getByText('Moved from Wed 9 June, 10:00 by the facility')).toBeOnTheScreen();
});

test('a slow old reply never overwrites a newer one', async () => {
  server.moveAsFacility('water', '2027-06-10T12:00:00Z');
  const deliverOld = await server.delayRepliesTo(tellOfChange);
  server.moveAsFacility('water', '2027-06-11T07:00:00Z');
  await tellOfChange();
  await happen(deliverOld);

  expect(nextCard()).toHaveAccessibleName(/Friday 11 June, 09:00/);
  expect(JSON.parse(disk.files.get(CACHE_FILE)).synced.data).toEqual(server.data);
});

test('a slow old list does not bring back what the participant has cancelled since', async () => {
  const deliverOld = await server.delayRepliesTo(tellOfChange);
  await press(/^Next appointment/);
  await press('Cancel appointment');
  await press('Yes, cancel it');
  await happen(deliverOld);

  expect(nextCard()).toHaveAccessibleName(/Back school/);
});

test('the socket closes in the background, and the foreground brings what was missed', async () => {
  const becomes = (state) => happen(() => phone.setAppState(state));
  await becomes('background');
  expect(server.sockets.size).toBe(0);
  server.cancelAsFacility('water');

  await becomes('active');
  expect(server.sockets.size).toBe(1);
  expect(screen.getByText('Cancelled by the facility: Wed 9 June, 10:00')).toBeOnTheScreen();
});
